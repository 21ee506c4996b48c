import {DAY} from '../dates.js';
import {Problem} from '../problems.js';
import {advance, alarmById, nextDoses} from './book.js';
import {outcomesOf} from './log.js';
import {dosesBetween, haveSameSchedule, keepsInterval} from './schedule.js';
import {countStock} from './stock.js';
import {dateAt, dateOf, instantOf} from '../zone.js';

const nearest = (doses, {dueAt}) =>
  [...doses].sort(
    (one, other) => Math.abs(one.dueAt - dueAt) - Math.abs(other.dueAt - dueAt),
  )[0];

// Moving 08:00 to 09:00 after taking the 08:00 dose must not ask for it again.
const slotsAlreadyTaken = (book, old, alarm, {now, zone}) => {
  const isToday = ({wall}) => dateOf(wall) === dateAt(now, zone);
  const recorded = [...outcomesOf(book.log).values(), ...book.open].filter(
    ({alarmId}) => alarmId === old.id,
  );
  const before = [
    ...recorded,
    ...dosesBetween(old, now, now + DAY, zone),
  ].filter(isToday);
  const after = dosesBetween(
    {...alarm, enabled: true, skippedSlots: []},
    now - DAY,
    now + DAY,
    zone,
  ).filter(isToday);
  const notIn = (doses) => (dose) =>
    !doses.some(({slot}) => slot === dose.slot);
  const removed = before.filter(notIn(after));
  const added = after.filter(notIn(before));
  return added
    .filter((dose) => {
      const origin = nearest(removed, dose);
      return origin?.doneAt && nearest(added, origin) === dose;
    })
    .map(({slot}) => slot);
};

const firstDoseAt = (old, alarm, zone) => {
  if (!keepsInterval(alarm)) {
    return null;
  }
  const sameStart =
    old?.startDate === alarm.startDate && old.times[0] === alarm.times[0];
  return (
    (sameStart && old.firstDoseAt) ||
    instantOf(`${alarm.startDate}T${alarm.times[0]}`, zone)
  );
};

// The alarm as it would be saved; the editor previews its next times.
export const reviseAlarm = (book, changes, moment) => {
  const old = alarmById(book, changes.id);
  const alarm = {
    enabled: true,
    pausedUntil: null,
    skippedSlots: [],
    stock: null,
    ...old,
    ...changes,
  };
  if (changes.stock) {
    alarm.stock = countStock(old?.stock, changes.stock, moment.now);
  }
  alarm.firstDoseAt = firstDoseAt(old, alarm, moment.zone);
  if (old && !haveSameSchedule(old, alarm)) {
    alarm.skippedSlots = slotsAlreadyTaken(book, old, alarm, moment);
  }
  return alarm;
};

// The `changes` that the editor's input asks for, and the `next` dose after them.
// `original` is the alarm as it was when the editor opened, if there was one.
export const readEdit = (book, original, input, moment) => {
  const isRescheduled = !original || !haveSameSchedule(original, input);
  const changes = {...input, ...(isRescheduled && {enabled: true})};
  // A Done pressed while the editor was open has already lowered the count.
  if (input.stock && input.stock.left === original?.stock?.left) {
    changes.stock = {...input.stock, left: undefined};
  }
  const [next] = nextDoses(book, reviseAlarm(book, changes, moment), moment, 1);
  // Giving a running course its last day may rightly leave nothing to ring.
  if (!next && isRescheduled && (!original || input.repeat === 'once')) {
    throw new Problem('alarm_never_rings');
  }
  return {changes, next};
};

// Creates an alarm, or changes any of its fields.
export const saveAlarm = (earlier, changes, moment) => {
  const book = advance(earlier, moment);
  const old = alarmById(book, changes.id);
  const alarm = reviseAlarm(book, changes, moment);
  if (!old) {
    return {...book, alarms: [...book.alarms, alarm]};
  }
  const isPaused = alarm.pausedUntil > dateAt(moment.now, moment.zone);
  const silenced = !alarm.enabled || isPaused || !haveSameSchedule(old, alarm);
  const losesRing = ({alarmId, ring}) =>
    alarmId === alarm.id &&
    ring?.at > moment.now &&
    (silenced || (ring.kind === 'again' && !alarm.remindAgain));
  return {
    ...book,
    alarms: book.alarms.map((other) => (other === old ? alarm : other)),
    open: book.open.map((dose) =>
      losesRing(dose) ? {...dose, ring: undefined} : dose,
    ),
  };
};

// The alarm stays in the book, out of the list, so that the log keeps its title.
export const deleteAlarm = (book, id, moment) =>
  saveAlarm(book, {id, enabled: false, deleted: true, stock: null}, moment);
