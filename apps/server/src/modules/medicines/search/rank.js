import {FIELDS, FIELD_SLOTS} from './fields.js';

// By FIELDS: name's start, name, ingredient, strength, detail.
const FIELD_COSTS = [0, 3, 6, 0, 16];
const NONE = 0xffff;
const BROAD_TERM_ROWS = 500;

// For each status filter, whether it shows [inactive, active] rows.
export const STATUSES = {all: [1, 1], active: [0, 1], inactive: [1, 0]};

// Finds the rows that hold a match for every term, with a cost for each. Two
// letters can match a tenth of the catalogue, so it works in plain loops over
// arrays that are allocated once; a search runs to its end without yielding.
export const createRanker = ({words, rowWords, rowStarts, extras, active}) => {
  const size = active.length;
  const candidates = new Uint32Array(size);
  const results = new Float64Array(size);
  const rowCosts = new Uint16Array(size).fill(NONE);
  const named = new Uint8Array(size);
  const wordCosts = new Uint16Array(words.size).fill(NONE);
  const rowOf = (result) => result % size;
  let count = 0;

  const gather = (entries, cost) => {
    for (let at = 0; at < entries.length; at++) {
      const row = Math.floor(entries[at] / FIELD_SLOTS);
      const field = entries[at] % FIELD_SLOTS;
      if (rowCosts[row] === NONE) {
        candidates[count++] = row;
      }
      rowCosts[row] = Math.min(rowCosts[row], cost + FIELD_COSTS[field]);
      if (field !== FIELDS.detail) {
        named[row] = 1;
      }
    }
  };

  // Adds a further term's cost to a row, which becomes NONE if it lacks the term.
  const addCost = (row) => {
    let best = NONE;
    for (let at = rowStarts[row]; at < rowStarts[row + 1]; at++) {
      const cost = wordCosts[Math.floor(rowWords[at] / FIELD_SLOTS)];
      if (cost !== NONE) {
        const field = rowWords[at] % FIELD_SLOTS;
        best = Math.min(best, cost + FIELD_COSTS[field]);
        if (field !== FIELDS.detail) {
          named[row] = 1;
        }
      }
    }
    rowCosts[row] = Math.min(NONE, rowCosts[row] + best);
  };

  const narrow = ({matches}) => {
    matches.forEach(({word, cost}) => (wordCosts[word.id] = cost));
    for (let at = 0; at < count; at++) {
      if (rowCosts[candidates[at]] !== NONE) {
        addCost(candidates[at]);
      }
    }
    matches.forEach(({word}) => (wordCosts[word.id] = NONE));
  };

  const collect = ({shows, anyField}) => {
    let kept = 0;
    for (let at = 0; at < count; at++) {
      const row = candidates[at];
      if (
        rowCosts[row] !== NONE &&
        (anyField || named[row]) &&
        shows[active[row]]
      ) {
        results[kept++] = (rowCosts[row] + extras[row]) * size + row;
      }
      rowCosts[row] = NONE;
      named[row] = 0;
    }
    count = 0;
    return results.subarray(0, kept);
  };

  // Each result is cost × rows + row, so that numeric order is display order.
  // The next search overwrites them.
  const rank = (terms, options) => {
    const [rarest, ...others] = terms.toSorted(
      (a, b) => a.rowCount - b.rowCount,
    );
    for (const {word, cost} of rarest.matches) {
      gather(word.rows, cost);
      if (options.anyField || others.length > 0) {
        gather(word.detailRows, cost);
      }
    }
    others.forEach(narrow);
    return collect(options);
  };

  // For members, a beginning that thousands of rows share is put in order once.
  let orderedRows = new WeakMap();
  const isBroad = ([term, second], {shows, anyField}) =>
    !second &&
    term.rowCount > BROAD_TERM_ROWS &&
    shows === STATUSES.active &&
    !anyField;
  const rowsInOrder = (term, options) => {
    if (!orderedRows.has(term)) {
      const ranked = rank([term], options).sort();
      orderedRows.set(term, new Uint32Array(ranked.map(rowOf)));
    }
    return orderedRows.get(term);
  };

  return {
    // The first `wanted` rows in display order, and the `total` that match.
    best: (terms, options, wanted) => {
      if (isBroad(terms, options)) {
        const rows = rowsInOrder(terms[0], options);
        return {rows: [...rows.subarray(0, wanted)], total: rows.length};
      }
      const ranked = rank(terms, options);
      return {rows: least(ranked, wanted).map(rowOf), total: ranked.length};
    },
    setActive: (row, isActive) => {
      if (Boolean(active[row]) !== isActive) {
        active[row] = isActive;
        orderedRows = new WeakMap();
      }
    },
  };
};

const SHORT_LIST = 200;

// The `count` least numbers, in order, without sorting the rest.
export const least = (numbers, count) => {
  if (count > SHORT_LIST) {
    return [...Float64Array.from(numbers).sort().subarray(0, count)];
  }
  const best = [];
  for (let next = 0; next < numbers.length; next++) {
    const number = numbers[next];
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
