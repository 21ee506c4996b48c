import {FIELDS, FIELD_SLOTS} from './fields.js';

// By FIELDS: name's start, name, ingredient, strength, detail.
const FIELD_COSTS = [0, 3, 6, 0, 16];
const NONE = 0xffff;

// Finds the rows that hold a match for every term, with a cost for each. Its
// working arrays are reused, as a search runs to its end without yielding.
export const createRanker = (index) => {
  const {rowWords, rowStarts, extras, active} = index;
  const rowCosts = new Uint16Array(active.length).fill(NONE);
  const named = new Uint8Array(active.length);
  const wordCosts = new Uint16Array(index.words.size).fill(NONE);

  const gather = ({matches}) => {
    const rows = [];
    for (const {word, cost} of matches) {
      for (const entry of word.rows) {
        const field = entry % FIELD_SLOTS;
        const row = (entry - field) / FIELD_SLOTS;
        if (rowCosts[row] === NONE) {
          rows.push(row);
          named[row] = 0;
        }
        rowCosts[row] = Math.min(rowCosts[row], cost + FIELD_COSTS[field]);
        if (field !== FIELDS.detail) {
          named[row] = 1;
        }
      }
    }
    return rows;
  };

  const narrow = (rows, {matches}) => {
    matches.forEach(({word, cost}) => (wordCosts[word.id] = cost));
    const kept = rows.filter((row) => {
      let best = NONE;
      for (let at = rowStarts[row]; at < rowStarts[row + 1]; at++) {
        const field = rowWords[at] % FIELD_SLOTS;
        const cost = wordCosts[(rowWords[at] - field) / FIELD_SLOTS];
        if (cost !== NONE) {
          best = Math.min(best, cost + FIELD_COSTS[field]);
          if (field !== FIELDS.detail) {
            named[row] = 1;
          }
        }
      }
      rowCosts[row] = Math.min(NONE, rowCosts[row] + best);
      return best !== NONE;
    });
    matches.forEach(({word}) => (wordCosts[word.id] = NONE));
    return kept;
  };

  // Each result is cost × rows + row, so that numeric order is display order.
  return (terms, {isShown, anyField}) => {
    const [rarest, ...others] = terms.toSorted(
      (a, b) => a.rowCount - b.rowCount,
    );
    const results = [];
    for (const row of others.reduce(narrow, gather(rarest))) {
      if ((anyField || named[row]) && isShown(active[row])) {
        results.push((rowCosts[row] + extras[row]) * active.length + row);
      }
      rowCosts[row] = NONE;
    }
    return results;
  };
};

const SHORT_LIST = 200;

// The `count` least numbers, in order, without sorting the rest.
export const least = (numbers, count) => {
  if (count > SHORT_LIST) {
    return [...Float64Array.from(numbers).sort().subarray(0, count)];
  }
  const best = [];
  for (const number of numbers) {
    if (best.length < count || number < best[count - 1]) {
      let at = Math.min(best.length, count - 1);
      for (; at > 0 && best[at - 1] > number; at--) {
        best[at] = best[at - 1];
      }
      best[at] = number;
    }
  }
  return best;
};
