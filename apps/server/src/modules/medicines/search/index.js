import {buildIndex} from './build.js';
import {STATUSES, createRanker} from './rank.js';
import {createTermMatcher} from './terms.js';
import {codeKey, isCode, isNumber, isTelling, termsOf} from './words.js';

const INDEXED_FIELDS = [
  'name',
  'activeIngredient',
  'presentation',
  'laboratory',
  'ggrem',
  'barcodes',
];

// Worth searching for by itself: a known name, or too long to match by chance.
const mayNameAMedicine = (index) => (term) =>
  !isNumber(term) &&
  isTelling(term) &&
  (term.length >= 7 ||
    (term.length >= 3 && index.words.get(term)?.inNames > 0));

// Ways to read the query, strictest first: the first that finds anything is
// used, so that a look-alike is never listed among real matches.
function* attempts(index, terms, match) {
  yield {terms: terms.map(match.exact), near: false};
  const [first, second, ...rest] = terms;
  if (second && !isNumber(first) && !isNumber(second)) {
    yield {terms: [first + second, ...rest].map(match.exact), near: true};
  }
  yield {terms: terms.map(match.close), near: true};
  yield {terms: terms.map(match.near), near: true};
  // A strength that isn't made, or a prescription's "tomar 1 ao dia".
  const shorter = [...terms];
  while (shorter.pop() && shorter.some(mayNameAMedicine(index))) {
    yield {terms: shorter.map(match.exact), near: true};
    yield {terms: shorter.map(match.close), near: true};
    yield {terms: shorter.map(match.near), near: true};
  }
}

export const createSearchIndex = async (medicines) => {
  const index = await buildIndex(medicines);
  const match = createTermMatcher(index);
  const ranker = createRanker(index);
  const medicineAt = (row) => index.medicines[row];

  const find = (query, options, wanted) => {
    const shownOf = (rows) => {
      const shown = rows.filter((row) => options.shows[index.active[row]]);
      return {rows: shown.slice(0, wanted), total: shown.length, near: false};
    };
    if (!query) {
      return shownOf([...index.medicines.keys()]);
    }
    if (isCode(query)) {
      return shownOf(index.rowsByCode.get(codeKey(query)) ?? []);
    }
    const typed = termsOf(query);
    for (const {terms, near} of typed.length
      ? attempts(index, typed, match)
      : []) {
      const {rows, total} = ranker.best(terms, options, wanted);
      if (total > 0) {
        return {rows, total, near};
      }
    }
    return shownOf([]);
  };

  return {
    // `anyField` lets a laboratory or form match by itself.
    search: ({
      q,
      offset = 0,
      limit = 20,
      status = 'active',
      anyField = false,
    }) => {
      const end = offset + limit;
      const {rows, total, near} = find(
        q,
        {shows: STATUSES[status], anyField},
        end,
      );
      return {
        items: rows.slice(offset).map(medicineAt),
        nearMatch: near,
        total,
        nextOffset: end < total ? end : null,
      };
    },

    equivalents: (key) =>
      (index.rowsByEquivalence.get(key) ?? [])
        .map(medicineAt)
        .filter(({active}) => active),

    // Takes in a new price or status. False if the index must be rebuilt.
    replace: (medicine) => {
      const row = index.rowsById.get(medicine.id);
      const old = index.medicines[row];
      const fits =
        old !== undefined &&
        INDEXED_FIELDS.every(
          (field) => String(old[field]) === String(medicine[field]),
        );
      if (fits) {
        index.medicines[row] = medicine;
        ranker.setActive(row, medicine.active);
      }
      return fits;
    },
  };
};
