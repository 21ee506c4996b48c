import {MINUTE} from '../dates.js';
import {doseKey} from './schedule.js';

// The log is append-only. A row is a dose with `at` and a `result`: done,
// snoozed, missed, undone or measured.

export const SNOOZE_FOR = 10 * MINUTE;
export const REMIND_AGAIN_AFTER = 15 * MINUTE;
export const MISSED_AFTER = 60 * MINUTE;
export const EARLY_DONE_WITHIN = 120 * MINUTE;

export const doseOf = ({alarmId, slot, wall, dueAt}) => ({
  alarmId,
  slot,
  wall,
  dueAt,
});

const EFFECTS = {
  done: ({at, units}) => ({doneAt: at, units}),
  undone: () => ({doneAt: undefined, units: undefined, reading: undefined}),
  snoozed: ({at}) => ({snoozedAt: at}),
  missed: ({at}) => ({missedAt: at}),
  measured: ({reading}) => ({reading}),
};

export const RESULTS = Object.keys(EFFECTS);

// What the rows add up to for each dose, by its key.
export const outcomesOf = (rows) => {
  const outcomes = new Map();
  for (const row of rows) {
    const key = doseKey(row);
    const earlier = outcomes.get(key) ?? doseOf(row);
    outcomes.set(key, {
      ...earlier,
      ...EFFECTS[row.result](row),
      lastAt: Math.max(row.at, earlier.lastAt ?? 0),
    });
  }
  return outcomes;
};

export const rowKey = (row) => `${doseKey(row)}|${row.result}|${row.at}`;

// Joins logs that may overlap, so that writing the same rows twice is harmless.
export const mergeRows = (...logs) =>
  [...new Map(logs.flat().map((row) => [rowKey(row), row])).values()].sort(
    (one, other) => one.at - other.at,
  );

export const monthOf = ({wall}) => wall.slice(0, 7);

export const groupBy = (items, keyOf) => {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
};
