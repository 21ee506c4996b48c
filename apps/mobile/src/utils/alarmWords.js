import {addDays, dateAt, dateOf, timeAt, timeOf} from '@telehealth/rules/zone';
import {formatCalendarDate} from '@telehealth/rules/dates';
import i18n from '../locales';
import {formatAs, formatDay} from './format';

const A_SUNDAY = '2023-01-01';

const say = (key, values) => i18n.t(`alarmSchedule.${key}`, values);

export const WEEK = [0, 1, 2, 3, 4, 5, 6];
export const weekdayName = (day, pattern) =>
  formatAs(addDays(A_SUNDAY, day), pattern);
export const formatUnits = (units) =>
  String(units).replace('.', say('decimalMark'));

const listOf = (items) =>
  items.length > 1
    ? say('list', {most: items.slice(0, -1).join(', '), last: items.at(-1)})
    : items[0];

const describeSpan = ({repeat, startDate, endDate, courseDays}, today) => {
  if (repeat === 'once') {
    return [];
  }
  return [
    courseDays && say('forDays', {count: courseDays}),
    (startDate > today || courseDays) &&
      say('from', {date: formatCalendarDate(startDate)}),
    endDate && say('until', {date: formatCalendarDate(endDate)}),
  ];
};

// "Every day at 08:00 and 20:00, for 7 days, from 06/01/2027"
export const describeSchedule = (alarm, {now, zone}) =>
  [
    say(alarm.repeat, {
      ...alarm,
      count: alarm.everyHours ?? alarm.daysOn ?? undefined,
      times: listOf(alarm.times),
      days: listOf(alarm.days.map((day) => weekdayName(day, 'dddd'))),
      date: formatCalendarDate(alarm.startDate),
    }),
    ...describeSpan(alarm, dateAt(now, zone)),
  ]
    .filter(Boolean)
    .join(', ');

// "Tomorrow at 08:00"
export const describeWall = (wall, {now, zone}) =>
  i18n.t('format.dateTime', {
    date: formatDay(dateOf(wall), dateAt(now, zone)),
    time: timeOf(wall),
  });

// The time of something that happened to a dose, with its date if that differs.
export const describeInstant = (instant, {wall}, zone) =>
  dateAt(instant, zone) === dateOf(wall)
    ? timeAt(instant, zone)
    : `${timeAt(instant, zone)} (${formatCalendarDate(dateAt(instant, zone))})`;

export const describeReading = ({systolic, diastolic, pulse}) =>
  i18n.t(pulse ? 'alarmReading.withPulse' : 'alarmReading.value', {
    systolic,
    diastolic,
    pulse,
  });
