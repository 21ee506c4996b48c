import {MINUTE} from '../dates.js';
import {intervalSlot} from './schedule.js';
import {addDays, dateOf, timeOf, wallAt, weekdayOf} from '../zone.js';

// An id says which dose a notification is about, so that a press can be
// understood while the alarms themselves are still locked away.
//   dose|ALARM|SLOT   again|…   snooze|…   late|…
//   repeat|ALARM|HH:mm|WEEKDAY or *|UTC OFFSET in minutes, for a course that keeps its interval

const DOSE_KINDS = ['dose', 'again', 'snooze', 'late'];

export const notificationId = (...parts) => parts.join('|');
export const doseNotificationId = (kind, {alarmId, slot}) =>
  notificationId(kind, alarmId, slot);
export const idsForDose = (dose) =>
  DOSE_KINDS.map((kind) => doseNotificationId(kind, dose));
export const kindOf = (id) => id.split('|')[0];

const lastRepeat = ([alarmId, time, weekday, offset], wall) => {
  const latest = addDays(dateOf(wall), time > timeOf(wall) ? -1 : 0);
  const daysBack =
    weekday === '*' ? 0 : (weekdayOf(latest) - Number(weekday) + 7) % 7;
  const slot = `${addDays(latest, -daysBack)}T${time}`;
  return {
    alarmId,
    slot: offset
      ? intervalSlot(Date.parse(`${slot}:00Z`) - offset * MINUTE)
      : slot,
  };
};

// The {alarmId, slot} of a notification on show at `at`; null if it has no single dose.
export const doseBehind = ({id, zone: plannedIn}, at, zone) => {
  const [kind, ...parts] = id.split('|');
  if (kind === 'repeat') {
    // After a journey west, today's may have rung by the old clock.
    const [, later] = [wallAt(at, plannedIn), wallAt(at, zone)].sort();
    return lastRepeat(parts, later);
  }
  return DOSE_KINDS.includes(kind) ? {alarmId: parts[0], slot: parts[1]} : null;
};
