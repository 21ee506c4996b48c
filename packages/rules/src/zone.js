import {DAY, MINUTE} from './dates.js';

// A "wall" is what a clock on the wall shows: 'YYYY-MM-DDTHH:mm'. The zone is
// always an argument, since Hermes' Date keeps the old one after a journey.

const formatters = new Map();
const offsets = new Map();

const askOffset = (instant, timeZone) => {
  try {
    if (!formatters.has(timeZone)) {
      const digits = '2-digit';
      formatters.set(
        timeZone,
        new Intl.DateTimeFormat('en-GB', {
          timeZone,
          year: 'numeric',
          month: digits,
          day: digits,
          hour: digits,
          minute: digits,
          hour12: false,
        }),
      );
    }
    const shown = formatters.get(timeZone).format(instant);
    const [day, month, year, hour, minute] = shown.match(/\d+/g).map(Number);
    return Date.UTC(year, month - 1, day, hour % 24, minute) - instant;
  } catch {
    // Hermes refuses some zone names. Alarms must ring there too.
    return -new Date(instant).getTimezoneOffset() * MINUTE;
  }
};

const sampledOffset = (instant, zone) => {
  if (!offsets.has(zone)) {
    offsets.set(zone, new Map());
  }
  const known = offsets.get(zone);
  const minute = instant / MINUTE;
  if (!known.has(minute)) {
    known.set(minute, askOffset(instant, zone));
  }
  return known.get(minute);
};

const floorTo = (instant, step) => Math.floor(instant / step) * step;

// Intl is slow, so it is asked about single minutes only on a clock-change day.
export const offsetAt = (instant, zone) => {
  const midnight = floorTo(instant, DAY);
  const offset = sampledOffset(midnight, zone);
  return offset === sampledOffset(midnight + DAY, zone)
    ? offset
    : sampledOffset(floorTo(instant, MINUTE), zone);
};

export const wallAt = (instant, zone) =>
  new Date(instant + offsetAt(instant, zone)).toISOString().slice(0, 16);

// A time that happens twice is the first; one that is skipped moves forward.
export const instantOf = (wall, zone) => {
  const asUtc = Date.parse(`${wall}:00Z`);
  const before = offsetAt(asUtc - DAY, zone);
  const after = offsetAt(asUtc + DAY, zone);
  const holds = (offset) => offsetAt(asUtc - offset, zone) === offset;
  return (
    asUtc -
    (before !== after && !holds(before) && holds(after) ? after : before)
  );
};

export const keepsOffsetForAYear = (instant, zone) =>
  Array.from({length: 18}, (_, step) => instant + (step + 1) * 21 * DAY).every(
    (later) => offsetAt(later, zone) === offsetAt(instant, zone),
  );

export const dateOf = (wall) => wall.slice(0, 10);
export const timeOf = (wall) => wall.slice(11, 16);
export const dateAt = (instant, zone) => dateOf(wallAt(instant, zone));
export const timeAt = (instant, zone) => timeOf(wallAt(instant, zone));

// Calendar dates are counted in days since 1970-01-01, a Thursday.
export const dayNumber = (date) => Date.parse(dateOf(date)) / DAY;
export const dateOfDay = (day) => dateOf(new Date(day * DAY).toISOString());
export const addDays = (date, days) => dateOfDay(dayNumber(date) + days);
export const weekdayOfDay = (day) => (((day + 4) % 7) + 7) % 7;
export const weekdayOf = (date) => weekdayOfDay(dayNumber(date));

export const monthAt = (instant, zone) => wallAt(instant, zone).slice(0, 7);
export const addMonths = (month, months) =>
  new Date(Date.UTC(month.slice(0, 4), month.slice(5) - 1 + months))
    .toISOString()
    .slice(0, 7);
export const datesOfMonth = (month) => {
  const first = dayNumber(`${month}-01`);
  const length = dayNumber(`${addMonths(month, 1)}-01`) - first;
  return Array.from({length}, (_, index) => dateOfDay(first + index));
};
