import {DAY} from '../dates.js';
import {advance, alarmById, closeMissed} from './book.js';
import {SNOOZE_FOR, doseOf, outcomesOf} from './log.js';
import {doseKey, dosesBetween} from './schedule.js';
import {returnUnits, takeUnits, unitsForDose} from './stock.js';

const findDose = (book, target, {now, zone}) => {
  const key = doseKey(target);
  const isTarget = (dose) => doseKey(dose) === key;
  const alarm = alarmById(book, target.alarmId);
  const open = book.open.find(isTarget);
  const outcome = outcomesOf(book.log.filter(isTarget)).get(key);
  const dose =
    alarm &&
    (open ??
      outcome ??
      dosesBetween(alarm, now - DAY, now + DAY, zone).find(isTarget));
  return dose && {...outcome, ...doseOf(dose), ring: open?.ring};
};

// Rows of one dose never share an instant, so their order survives a merge.
const append = (book, dose, row, at) => ({
  ...book,
  log: [
    ...book.log,
    {...doseOf(dose), ...row, at: Math.max(at, (dose.lastAt ?? 0) + 1)},
  ],
});

const withOpen = (book, dose, ...replacement) => ({
  ...book,
  open: [
    ...book.open.filter((other) => doseKey(other) !== doseKey(dose)),
    ...replacement,
  ],
});

const withStock = (book, {alarmId}, change) => ({
  ...book,
  alarms: book.alarms.map((alarm) =>
    alarm.id === alarmId && alarm.stock
      ? {...alarm, stock: change(alarm.stock)}
      : alarm,
  ),
});

// Each does nothing when repeated, so a doubled press is logged once.
const ANSWERS = {
  done: (book, dose, {at}, now) => {
    if (dose.doneAt) {
      return book;
    }
    const {stock} = alarmById(book, dose.alarmId);
    const units = stock && unitsForDose(stock);
    const logged = append(
      book,
      dose,
      {result: 'done', ...(stock && {units})},
      at,
    );
    return withStock(withOpen(logged, dose), dose, (old) =>
      takeUnits(old, units, now),
    );
  },
  snooze: (book, dose, {at}) => {
    if (dose.doneAt || (dose.ring?.kind === 'snooze' && dose.ring.at > at)) {
      return book;
    }
    const ring = {kind: 'snooze', at: at + SNOOZE_FOR};
    return withOpen(append(book, dose, {result: 'snoozed'}, at), dose, {
      ...doseOf(dose),
      ring,
    });
  },
  undo: (book, dose, {at}, now) => {
    if (!dose.doneAt) {
      return book;
    }
    const logged = append(book, dose, {result: 'undone'}, at);
    const reopened =
      dose.dueAt <= at
        ? closeMissed(withOpen(logged, dose, doseOf(dose)), at)
        : logged;
    return withStock(reopened, dose, (old) => returnUnits(old, dose, now));
  },
  measure: (book, dose, {at, reading}) =>
    dose.doneAt ? append(book, dose, {result: 'measured', reading}, at) : book,
};

// `press` is {action, alarmId, slot, reading?}. One taken from the journal also
// has `at`, and is applied as of then: a Done in time never shows as missed.
export const answer = (book, press, moment) => {
  const at = Math.min(press.at ?? moment.now, moment.now);
  const then = {...moment, now: at, zone: press.zone ?? moment.zone};
  const current = press.at < book.seenAt ? book : advance(book, then);
  const dose = findDose(current, press, then);
  return dose
    ? ANSWERS[press.action](current, dose, {...press, at}, moment.now)
    : current;
};

// The journal is emptied only after the book is saved, so it may be read twice.
export const takeInPresses = (book, presses, moment) => {
  const fresh = presses
    .filter(({id}) => !book.takenPresses.includes(id))
    .sort((one, other) => one.at - other.at);
  const answered = fresh.reduce(
    (current, press) => answer(current, press, moment),
    book,
  );
  return {
    ...advance(answered, moment),
    takenPresses: presses.map(({id}) => id),
  };
};
