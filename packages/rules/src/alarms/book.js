import {DAY, MINUTE, SECOND} from '../dates.js';
import {MISSED_AFTER, REMIND_AGAIN_AFTER, doseOf, outcomesOf} from './log.js';
import {
  doseKey,
  dosesAfter,
  dosesBetween,
  keepsInterval,
  takeDoses,
} from './schedule.js';
import {offsetAt, timeOf} from '../zone.js';

// The book is all that the phone knows of alarms, except archived months.
export const EMPTY_BOOK = {
  alarms: [],
  // Doses that came due and are neither done nor missed. One that must ring
  // once more has `ring: {kind: 'again' | 'snooze' | 'late', at}`.
  open: [],
  log: [],
  // Doses up to `seenAt` are in `open` or the log, where no edit reaches them.
  seenAt: null,
  zone: null,
  movedFromZone: null,
  reminders: [],
  testAt: null,
  showTitles: false,
  takenPresses: [],
};

export const RING_SOON = 5 * SECOND;
const KEPT_IN_BOOK = 3 * DAY;
// A longer gap is a clock that was set wrong, not doses that were missed.
const LONGEST_ABSENCE = 400 * DAY;
const CATCH_UP_STEP = 14 * DAY;

export const alarmById = (book, id) =>
  book.alarms.find((alarm) => alarm.id === id);
export const listedAlarms = (book) =>
  book.alarms.filter((alarm) => !alarm.deleted);
// Names an alarm on the lock screen without telling what it is for.
export const alarmNumber = (book, id) =>
  book.alarms.findIndex((alarm) => alarm.id === id) + 1;
const lastFiring = (dose) => dose.ring?.at ?? dose.dueAt;

// Tells the doses that have still to ring from those already dealt with.
export const stillToRing = (book, now) => {
  const outcomes = outcomesOf(book.log);
  const open = new Set(book.open.map(doseKey));
  return (dose) => {
    const {doneAt, missedAt} = outcomes.get(doseKey(dose)) ?? {};
    // A miss dated in the future was written while the clock was wrong.
    return !open.has(doseKey(dose)) && !doneAt && !(missedAt <= now);
  };
};

export const nextDoses = (book, alarm, {now, zone}, count) =>
  takeDoses(dosesAfter(alarm, now, zone), {
    count,
    where: stillToRing(book, now),
  });

const asRung = (alarm) => (dose) =>
  alarm.remindAgain
    ? {...dose, ring: {kind: 'again', at: dose.dueAt + REMIND_AGAIN_AFTER}}
    : dose;

// iOS rings by the clock on the wall, and doesn't say when that clock changed.
// `rings`, the {time, at} of the notifications on show, tell where a dose rang.
const hasRung = (rings) => (dose) =>
  rings.some(
    ({time, at}) =>
      time === timeOf(dose.wall) && Math.abs(at - dose.dueAt) < MINUTE,
  );

const dosesComeDue = (
  alarm,
  after,
  oldZone,
  {now, zone, triggersFollowWallClock, rings = []},
) => {
  const shift = offsetAt(now, zone) - offsetAt(now, oldZone);
  const byOldClock = dosesBetween(alarm, after, now, oldZone);
  if (keepsInterval(alarm) || shift === 0) {
    return byOldClock.map(asRung(alarm));
  }
  if (shift < 0 && triggersFollowWallClock) {
    // What had not rung before the journey moved with the clock, and rang later.
    const before = byOldClock.filter(hasRung(rings));
    const since = dosesBetween(alarm, after - shift, now, zone).filter(
      ({slot}) => !before.some((dose) => dose.slot === slot),
    );
    return [...before, ...since].map(asRung(alarm));
  }
  // Eastward the clock jumps over doses. Only the last rings, so none is doubled.
  const jumped = shift > 0 ? dosesBetween(alarm, now - shift, now, zone) : [];
  const last = jumped
    .slice(-1)
    .map((dose) =>
      hasRung(rings)(dose)
        ? asRung(alarm)(dose)
        : {...dose, ring: {kind: 'late', at: now + RING_SOON}},
    );
  return [...byOldClock.map(asRung(alarm)), ...jumped.slice(0, -1), ...last];
};

export const closeMissed = (book, now) => {
  const isOver = (dose) => lastFiring(dose) + MISSED_AFTER <= now;
  if (!book.open.some(isOver)) {
    return book;
  }
  const outcomes = outcomesOf(book.log);
  const missed = book.open
    .filter((dose) => isOver(dose) && !outcomes.get(doseKey(dose))?.missedAt)
    .map((dose) => ({
      ...doseOf(dose),
      result: 'missed',
      at: lastFiring(dose) + MISSED_AFTER,
    }));
  return {
    ...book,
    open: book.open.filter((dose) => !isOver(dose)),
    log: [...book.log, ...missed],
  };
};

// Writes down what came due and what was missed since the book was last seen.
// Every change starts with this, which is why the past never changes.
export const advance = (book, moment) => {
  const {now, zone} = moment;
  const oldZone = book.zone ?? zone;
  const seenAt = book.seenAt ?? now;
  const after = now - seenAt > LONGEST_ABSENCE ? now - CATCH_UP_STEP : seenAt;
  const due = book.alarms
    .flatMap((alarm) => dosesComeDue(alarm, after, oldZone, moment))
    .filter(stillToRing(book, now));
  const open =
    now < seenAt ? book.open.filter(({dueAt}) => dueAt <= now) : book.open;
  const moved =
    book.alarms.length > 0 && offsetAt(now, zone) !== offsetAt(now, oldZone);
  return closeMissed(
    {
      ...book,
      open: [...open, ...due],
      seenAt: now,
      zone,
      movedFromZone: moved ? oldZone : book.movedFromZone,
    },
    now,
  );
};

// Instants on the way from `seenAt` to `now`, when the two are far apart.
export const catchUpStops = (seenAt, now) => {
  const from = seenAt && now - seenAt <= LONGEST_ABSENCE ? seenAt : now;
  const length = Math.ceil((now - from) / CATCH_UP_STEP) - 1;
  return Array.from({length}, (_, index) => from + (index + 1) * CATCH_UP_STEP);
};

export const isOldRow = (row, now) => row.dueAt < now - KEPT_IN_BOOK;

// Old rows leave the book a day's worth at a time, to keep archive writes rare.
export const rowsToArchive = (book, now) => {
  const open = new Set(book.open.map(doseKey));
  const old = book.log.filter(
    (row) => isOldRow(row, now) && !open.has(doseKey(row)),
  );
  return old.some((row) => isOldRow(row, now - DAY)) ? old : [];
};
