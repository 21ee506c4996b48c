import {DAY_MINUTES, HOLIDAY, WEEK} from './read.js';

const OSM_DAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su', 'PH'];

export const clockTime = (minutes) =>
  [Math.floor(minutes / 60) % 24, minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');

export const isAllDay = (periods) => String(periods) === `0,${DAY_MINUTES}`;

// Neighbouring days with the same hours as {first, last, periods}, then holidays.
export const runsOfDays = (schedule) => {
  const runs = [];
  for (const day of WEEK) {
    const run = runs[runs.length - 1];
    if (run && String(run.periods) === String(schedule[day])) {
      run.last = day;
    } else {
      runs.push({first: day, last: day, periods: schedule[day]});
    }
  }
  return schedule[HOLIDAY]
    ? [...runs, {first: HOLIDAY, last: HOLIDAY, periods: schedule[HOLIDAY]}]
    : runs;
};

const writePeriod = ([from, to]) =>
  `${clockTime(from)}-${to === DAY_MINUTES ? '24:00' : clockTime(to)}`;

// OpenStreetMap's form, which `readOpeningHours` reads back unchanged.
export const writeOpeningHours = (schedule) => {
  const text = runsOfDays(schedule)
    .map(({first, last, periods}) => {
      const days = [...new Set([OSM_DAYS[first], OSM_DAYS[last]])].join('-');
      return `${days} ${periods.map(writePeriod).join(',') || 'off'}`;
    })
    .join('; ');
  return text === 'Mo-Su 00:00-24:00' ? '24/7' : text;
};
