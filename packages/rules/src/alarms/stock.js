import {takeDoses, dosesAfter} from './schedule.js';

// A stock is {left, perDose, warnAt, countedAt, lowSince}.

const withLeft = (stock, left, now) => {
  // Rounded, so that thirds of a tablet don't leave 0.9999 behind.
  const rounded = Math.round(left * 100) / 100;
  const lowSince = rounded <= stock.warnAt ? (stock.lowSince ?? now) : null;
  return {...stock, left: rounded, lowSince};
};

export const unitsForDose = (stock) => Math.min(stock.perDose, stock.left);

export const takeUnits = (stock, units, now) =>
  withLeft(stock, stock.left - units, now);

// A count made after the dose already shows what is really in the box.
export const returnUnits = (stock, {units = 0, doneAt}, now) =>
  doneAt < stock.countedAt ? stock : withLeft(stock, stock.left + units, now);

// `left` is undefined when the member did not count again.
export const countStock = (earlier, {left, perDose, warnAt}, now) => {
  const isNewCount = left !== undefined || !earlier;
  const units = left ?? earlier?.left ?? 0;
  return {
    left: units,
    perDose,
    warnAt,
    countedAt: isNewCount ? now : earlier.countedAt,
    // Someone who has just typed a low count needs no notification about it.
    lowSince: units <= warnAt ? 0 : null,
  };
};

// Low, and not enough to finish the course.
export const needsRefill = (alarm, {now, zone}) => {
  if (!alarm.stock || alarm.stock.left > alarm.stock.warnAt) {
    return false;
  }
  const count = Math.floor(alarm.stock.left / alarm.stock.perDose) + 1;
  return takeDoses(dosesAfter(alarm, now, zone), {count}).length === count;
};
