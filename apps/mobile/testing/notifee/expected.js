import {clockReading, datePlus, instantsShowing} from './calendar';

// When a prescription's doses fall, worked out the slow and obvious way, with
// none of the product's code.

const HOUR = 3_600_000;

const isDoseDay = (alarm, date) => {
  const dayOfCourse =
    Math.round((new Date(date) - new Date(alarm.startDate)) / (24 * HOUR)) + 1;
  const weekday = new Date(date).getUTCDay();
  if (dayOfCourse < 1 || dayOfCourse > (alarm.courseDays ?? Infinity)) {
    return false;
  }
  switch (alarm.repeat) {
    case 'once':
      return dayOfCourse === 1;
    case 'weekdays':
      return weekday !== 0 && weekday !== 6;
    case 'custom':
      return alarm.days.includes(weekday);
    case 'days':
      return Number.isInteger((dayOfCourse - 1) / alarm.everyDays);
    case 'cycle': {
      const pattern = 'x'.repeat(alarm.daysOn) + '-'.repeat(alarm.daysOff);
      return pattern.repeat(dayOfCourse)[dayOfCourse - 1] === 'x';
    }
    default:
      return true;
  }
};

const byTheClock = (alarm, from, to, zone) => {
  const doses = [];
  const last = clockReading(to, zone).date;
  for (
    let date = clockReading(from, zone).date;
    date <= last;
    date = datePlus(date, 1)
  ) {
    for (const time of isDoseDay(alarm, date) ? alarm.times : []) {
      doses.push({
        name: `${date}T${time}`,
        date,
        time,
        at: instantsShowing(date, `${time}:00`, zone)[0],
      });
    }
  }
  return doses;
};

// `startZone` is where the member was when the course was set.
const byTheHour = (alarm, from, to, zone) => {
  const [first] = instantsShowing(
    alarm.startDate,
    `${alarm.times[0]}:00`,
    alarm.startZone,
  );
  const doses = [];
  const lastHour = (alarm.courseDays ?? Infinity) * 24;
  for (
    let hours = 0;
    hours < lastHour && first + hours * HOUR <= to;
    hours += alarm.everyHours
  ) {
    const at = first + hours * HOUR;
    if (at > from) {
      const {date, time} = clockReading(at, zone);
      doses.push({
        name: `${new Date(at).toISOString().slice(0, 16)}Z`,
        date,
        time: time.slice(0, 5),
        at,
      });
    }
  }
  return doses;
};

// [{key, title, time, at}] for the doses after `from`, up to and including `to`.
export const expectedDoses = (alarm, from, to, zone) =>
  (alarm.repeat === 'hours' ? byTheHour : byTheClock)(alarm, from, to, zone)
    .filter(({at}) => alarm.enabled !== false && at > from && at <= to)
    .filter(
      ({date}) =>
        date <= (alarm.endDate ?? '9999') && date >= (alarm.pausedUntil ?? ''),
    )
    .map(({name, time, at}) => ({
      key: `${alarm.id} ${name}`,
      title: `Medicine ${alarm.id}`,
      time,
      at,
    }))
    .sort((one, other) => one.at - other.at);
