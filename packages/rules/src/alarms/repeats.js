import {DAY, HOUR, MINUTE} from '../dates.js';
import {groupBy} from './log.js';
import {notificationId} from './notificationIds.js';
import {dosesBetween, keepsInterval, rhythmOf} from './schedule.js';
import {
  addDays,
  instantOf,
  keepsOffsetForAYear,
  offsetAt,
  timeOf,
  wallAt,
  weekdayOf,
} from '../zone.js';

// iOS repeating triggers never run out, but they know only a time and a
// weekday: they can't start late, skip a dose or end.

const shifted = (wall, days) => `${addDays(wall, days)}T${timeOf(wall)}`;
const placeIn = (period, {wall}) =>
  notificationId(timeOf(wall), period === 1 ? '*' : weekdayOf(wall));

// iOS reads the time off this instant, so it must not be one a clock change moved.
const sampleInstant = (wall, period, {now, zone}) => {
  const at = instantOf(wall, zone);
  return at > now + MINUTE && wallAt(at, zone) === wall
    ? at
    : sampleInstant(shifted(wall, period), period, {now, zone});
};

// One series for each time of the alarm whose very next ring is wanted.
export const seriesOf = (alarm, moment, isWanted) => {
  const {now, zone} = moment;
  const rhythm = rhythmOf(alarm);
  if (!rhythm || (keepsInterval(alarm) && !keepsOffsetForAYear(now, zone))) {
    return [];
  }
  const {period} = rhythm;
  const offset = keepsInterval(alarm) ? offsetAt(now, zone) / MINUTE : '';
  return dosesBetween(alarm, now, now + period * DAY + 2 * HOUR, zone)
    .filter(
      (dose) =>
        isWanted(dose) && instantOf(shifted(dose.wall, -period), zone) <= now,
    )
    .map((dose) => ({
      id: notificationId('repeat', alarm.id, placeIn(period, dose), offset),
      kind: 'dose',
      at: sampleInstant(dose.wall, period, moment),
      repeat: period === 1 ? 'daily' : 'weekly',
      place: placeIn(period, dose),
      doses: [dose],
    }));
};

// Tells which doses of an alarm the repeats leave out; null if they leave none.
export const leftOutBy = (repeats, alarm) => {
  const places = repeats
    .filter(({doses}) => doses.some(({alarmId}) => alarmId === alarm.id))
    .map(({place}) => place);
  const rhythm = rhythmOf(alarm);
  if (places.length === 0) {
    return () => true;
  }
  return places.length >= rhythm.doses
    ? null
    : (dose) => !places.includes(placeIn(rhythm.period, dose));
};

// Gives up the Done buttons of the fullest moments first, until the rest fits.
export const shareRepeats = (series, room) => {
  let excess = series.length - room;
  return [...groupBy(series, ({place}) => place).values()]
    .sort((one, other) => other.length - one.length)
    .flatMap((together) => {
      if (excess <= 0 || together.length === 1) {
        return together;
      }
      excess -= together.length - 1;
      const [first] = together;
      const doses = together.flatMap((one) => one.doses);
      return {
        ...first,
        id: notificationId('group', first.place),
        kind: 'group',
        doses,
      };
    });
};
