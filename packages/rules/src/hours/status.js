import {getHolidays} from '@brazilian-utils/brazilian-utils/get-holidays';
import {DAY, MINUTE} from '../dates.js';
import {offsetAt, weekdayOfDay} from '../zone.js';
import {DAY_MINUTES, HOLIDAY} from './read.js';
import {clockTime} from './write.js';

const DAYS_AHEAD = 8;

const holidaysByYear = {};

// Dates are numbered by their days since 1970.
const nationalHolidays = (year) =>
  (holidaysByYear[year] ??= getHolidays(year)
    .filter(({type}) => type === 'national')
    .map(({date}) => Date.UTC(year, date.getMonth(), date.getDate()) / DAY));

// A schedule starts on Monday.
const weekdayOf = (date) => weekdayOfDay(date - 1);

// The date, and the minutes since midnight, on a wall clock in that zone.
export const wallClock = (now, timeZone) => {
  const minutes = Math.floor((+now + offsetAt(+now, timeZone)) / MINUTE);
  return {
    date: Math.floor(minutes / DAY_MINUTES),
    minutes: minutes % DAY_MINUTES,
  };
};

const periodsOn = (schedule, date) =>
  schedule[HOLIDAY] &&
  nationalHolidays(new Date(date * DAY).getUTCFullYear()).includes(date)
    ? schedule[HOLIDAY]
    : schedule[weekdayOf(date)];

// {openNow, nextChange}. `nextChange` is {inDays, weekday, time}, with Monday
// as 0, or null if nothing changes within a week.
export const openingStatus = (schedule, {date, minutes}) => {
  const changeAt = (moment) => {
    const inDays = Math.floor(moment / DAY_MINUTES);
    return inDays < DAYS_AHEAD
      ? {inDays, weekday: weekdayOf(date + inDays), time: clockTime(moment)}
      : null;
  };
  let openUntil = null;
  // Yesterday's last period may run into today.
  for (let offset = -1; offset <= DAYS_AHEAD; offset++) {
    for (const period of periodsOn(schedule, date + offset)) {
      const [from, to] = period.map((time) => time + offset * DAY_MINUTES);
      if (from > (openUntil ?? minutes)) {
        return {
          openNow: openUntil !== null,
          nextChange: changeAt(openUntil ?? from),
        };
      }
      if (to > (openUntil ?? minutes)) {
        openUntil = to;
      }
    }
  }
  return {
    openNow: openUntil !== null,
    nextChange: openUntil && changeAt(openUntil),
  };
};
