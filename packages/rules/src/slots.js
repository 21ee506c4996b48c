import {dateAt, dateOfDay, dayNumber, instantOf, weekdayOfDay} from './zone.js';
import {DAY, HOUR, MINUTE} from './dates.js';

export const BOOKING_NOTICE_MS = HOUR;
export const BOOKING_HORIZON_MS = 35 * DAY;
// Further than anyone else may book, so that a series keeps its hour.
export const SERIES_HORIZON_MS = 56 * DAY;

const minutesOf = (time) => time.slice(0, 2) * 60 + Number(time.slice(3));

// The working periods, as [start, end] instants in order, of the days from `from` to `to`.
const periodsBetween = ({weekly, daysOff, timeZone}, from, to) => {
  const hours = [...weekly].sort((a, b) => a.from.localeCompare(b.from));
  const periods = [];
  const lastDay = dayNumber(dateAt(to, timeZone));
  for (let day = dayNumber(dateAt(from, timeZone)); day <= lastDay; day++) {
    const date = dateOfDay(day);
    for (const period of daysOff.includes(date) ? [] : hours) {
      if (period.weekday === weekdayOfDay(day)) {
        const start = instantOf(`${date}T${period.from}`, timeZone);
        periods.push([
          start,
          start + (minutesOf(period.to) - minutesOf(period.from)) * MINUTE,
        ]);
      }
    }
  }
  return periods;
};

export const withinWorkingHours = (schedule, {startsAt, endsAt}) =>
  periodsBetween(schedule, +startsAt, +startsAt).some(
    ([start, end]) => start <= startsAt && endsAt <= end,
  );

// The free start instants from `from` to `to` inclusive. `booked` are the
// psychologist's sessions in start order; each is kept clear by the gap.
export const freeStarts = (schedule, booked, from, to) => {
  const length = schedule.sessionMinutes * MINUTE;
  const gap = schedule.gapMinutes * MINUTE;
  const starts = [];
  let next = 0;
  for (const [opens, closes] of periodsBetween(schedule, from, to)) {
    for (let start = opens; start + length <= closes; start += length + gap) {
      while (next < booked.length && +booked[next].endsAt + gap <= start) {
        next++;
      }
      const clashes =
        next < booked.length && booked[next].startsAt < start + length + gap;
      if (!clashes && start >= from && start <= to) {
        starts.push(start);
      }
    }
  }
  return starts;
};
