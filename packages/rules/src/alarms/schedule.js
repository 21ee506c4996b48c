import {DAY, HOUR} from '../dates.js';
import {
  dateAt,
  dateOf,
  dateOfDay,
  dayNumber,
  instantOf,
  wallAt,
  weekdayOfDay,
} from '../zone.js';

// A dose is {alarmId, slot, wall, dueAt}. Its slot names it for good: the wall
// time, so that 08:00 is one dose in any zone, or the UTC time in a course
// that keeps its interval.

const WORKING_DAYS = [1, 2, 3, 4, 5];

const SCHEDULE_FIELDS = [
  'repeat',
  'times',
  'days',
  'everyHours',
  'everyDays',
  'daysOn',
  'daysOff',
  'startDate',
  'endDate',
  'courseDays',
];

export const haveSameSchedule = (one, other) =>
  SCHEDULE_FIELDS.every((field) => String(one[field]) === String(other[field]));

export const keepsInterval = (alarm) => alarm.repeat === 'hours';
const isOpenEnded = (alarm) =>
  alarm.repeat !== 'once' && !alarm.endDate && !alarm.courseDays;
export const intervalSlot = (instant) =>
  `${new Date(instant).toISOString().slice(0, 16)}Z`;
export const doseKey = ({alarmId, slot}) => `${alarmId}|${slot}`;
export const byDueTime = (one, other) => one.dueAt - other.dueAt;

const RINGS_ON = {
  once: () => true,
  daily: () => true,
  weekdays: (_, day) => WORKING_DAYS.includes(weekdayOfDay(day)),
  custom: ({days}, day) => days.includes(weekdayOfDay(day)),
  days: ({everyDays}, _, sinceStart) => sinceStart % everyDays === 0,
  cycle: ({daysOn, daysOff}, _, sinceStart) =>
    sinceStart % (daysOn + daysOff) < daysOn,
};

const lastDayOf = ({repeat, startDate, endDate, courseDays}) => {
  if (repeat === 'once') {
    return dayNumber(startDate);
  }
  if (courseDays) {
    return dayNumber(startDate) + courseDays - 1;
  }
  return endDate ? dayNumber(endDate) : Infinity;
};

function* wallDoses(alarm, after, zone) {
  const start = dayNumber(alarm.startDate);
  const last = lastDayOf(alarm);
  // From yesterday, whose late dose a clock change may have pushed past midnight.
  const first = Math.max(
    start,
    dayNumber(alarm.pausedUntil ?? alarm.startDate),
    dayNumber(dateAt(after, zone)) - 1,
  );
  for (let day = first; day <= last; day += 1) {
    if (RINGS_ON[alarm.repeat](alarm, day, day - start)) {
      const date = dateOfDay(day);
      yield* alarm.times
        .map((time) => `${date}T${time}`)
        .map((wall) => ({
          alarmId: alarm.id,
          slot: wall,
          wall,
          dueAt: instantOf(wall, zone),
        }))
        .filter(({dueAt}) => dueAt > after)
        .sort(byDueTime);
    }
  }
}

function* intervalDoses(alarm, after, zone) {
  const {id, firstDoseAt, everyHours, courseDays, endDate, pausedUntil} = alarm;
  const step = everyHours * HOUR;
  // "Every 8 hours for 7 days" is 21 doses, at whatever hour it starts.
  const end = courseDays ? firstDoseAt + courseDays * DAY : Infinity;
  const resumed = pausedUntil
    ? instantOf(`${pausedUntil}T00:00`, zone) - 1
    : after;
  const past = Math.floor((Math.max(after, resumed) - firstDoseAt) / step) + 1;
  for (
    let dueAt = firstDoseAt + Math.max(past, 0) * step;
    dueAt < end;
    dueAt += step
  ) {
    const wall = wallAt(dueAt, zone);
    if (endDate && dateOf(wall) > endDate) {
      return;
    }
    yield {alarmId: id, slot: intervalSlot(dueAt), wall, dueAt};
  }
}

// Every dose later than `after`, in order. It has no end unless the alarm has.
export function* dosesAfter(alarm, after, zone) {
  if (!alarm.enabled) {
    return;
  }
  const doses = keepsInterval(alarm) ? intervalDoses : wallDoses;
  for (const dose of doses(alarm, after, zone)) {
    if (!alarm.skippedSlots?.includes(dose.slot)) {
      yield dose;
    }
  }
}

export const takeDoses = (
  doses,
  {until = Infinity, count = Infinity, where = () => true},
) => {
  const taken = [];
  for (const dose of doses) {
    if (dose.dueAt > until || taken.length >= count) {
      break;
    }
    if (where(dose)) {
      taken.push(dose);
    }
  }
  return taken;
};

export const dosesBetween = (alarm, after, until, zone) =>
  takeDoses(dosesAfter(alarm, after, zone), {until});

// How an open-ended alarm repeats by the day or week: {period in days, doses in one}.
export const rhythmOf = (alarm) => {
  const {repeat, times, days, everyHours, everyDays, daysOn, daysOff} = alarm;
  if (!isOpenEnded(alarm)) {
    return null;
  }
  if (keepsInterval(alarm)) {
    return 24 % everyHours === 0 ? {period: 1, doses: 24 / everyHours} : null;
  }
  const daysAWeek = {
    daily: 7,
    weekdays: WORKING_DAYS.length,
    custom: days.length,
    days: everyDays === 7 && 1,
    cycle: daysOn + daysOff === 7 && daysOn,
  }[repeat];
  if (daysAWeek === 7) {
    return {period: 1, doses: times.length};
  }
  return daysAWeek ? {period: 7, doses: daysAWeek * times.length} : null;
};
