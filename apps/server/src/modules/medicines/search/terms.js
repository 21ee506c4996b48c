import {LRUCache} from 'lru-cache';
import {MAX_TYPED_LENGTH, editDistance, nearTo, soundOf} from './spelling.js';
import {startingWith} from './trie.js';
import {isNumber, isTelling} from './words.js';

// A match's cost: the lower, the higher it is shown.
const HALF_TYPED = 12;
const HALF_TYPED_NUMBER = 20;
const EDIT = 14;
const LETTER_EDIT = 10;
const RAREST = 6;

// Among words that fit equally, the one on more products is the likelier.
const rarity = ({text, inNames}) =>
  isTelling(text)
    ? Math.max(0, RAREST - Math.floor(Math.log2(inNames + 1)))
    : RAREST;

// Short words have too many neighbours to guess at.
const editLimits = ({length}, most) => ({
  whole: Math.min(most, [4, 7, 11].filter((least) => length >= least).length),
  start: Math.min(most, [6, 10].filter((least) => length >= least).length),
  letters: Math.floor(length / 3) + 1,
});

const exactMatches = (index, term) =>
  startingWith(isNumber(term) ? index.numbers : index.spellings, term).map(
    (text) => {
      const word = index.words.get(text);
      const halfTyped = isNumber(term)
        ? HALF_TYPED_NUMBER
        : HALF_TYPED + rarity(word);
      // Two or three letters are more often a beginning than a word.
      const whole = isNumber(term) || term.length > 3 ? 0 : HALF_TYPED;
      return {word, cost: text === term ? whole : halfTyped};
    },
  );

// A real name is never taken for a misspelling: prednisona is not prednisolona.
const mayBeMisspelt = (index, term) =>
  !isNumber(term) &&
  term.length >= 3 &&
  term.length <= MAX_TYPED_LENGTH &&
  !(index.words.get(term)?.inNames > 0);

// By letters too, since one slip can change two sounds: "maxcef" as "macxef".
const neighbours = (index, term, limits) => {
  const byLetters = nearTo(index.spellings, term, limits).map((near) => ({
    ...near,
    word: index.words.get(near.text),
  }));
  const sound = soundOf(term);
  // "zzzzzz" sounds like "s", which is one edit from the start of every word.
  if (sound.length * 2 <= term.length) {
    return byLetters;
  }
  return byLetters.concat(
    nearTo(index.sounds, sound, limits).flatMap((near) =>
      index.wordsBySound.get(near.text).map((word) => ({...near, word})),
    ),
  );
};

const nearMatches = (index, term, mostEdits) => {
  const limits = editLimits(term, mostEdits);
  const costs = new Map();
  for (const {word, edits, whole} of neighbours(index, term, limits)) {
    const compared = whole ? word.text : word.text.slice(0, term.length);
    const letterEdits = editDistance(term, compared, limits.letters);
    const cost =
      edits * EDIT +
      letterEdits * LETTER_EDIT +
      (whole ? 0 : HALF_TYPED) +
      rarity(word);
    if (letterEdits <= limits.letters && !word.text.startsWith(term)) {
      costs.set(word, Math.min(cost, costs.get(word) ?? cost));
    }
  }
  return [...costs].map(([word, cost]) => ({word, cost}));
};

const withRowCount = (matches) => ({
  matches,
  rowCount: matches.reduce(
    (sum, {word}) => sum + word.rows.length + word.detailRows.length,
    0,
  ),
});

// Finds the index's words that a typed word may stand for. Only this step is
// remembered; rows, order and prices are worked out for every search.
export const createTermMatcher = (index) => {
  const remembered = (match) => {
    const cache = new LRUCache({
      max: 5000,
      memoMethod: (term) => withRowCount(match(term)),
    });
    return (term) => cache.memo(term);
  };
  const within = (edits) =>
    remembered((term) => [
      ...exactMatches(index, term),
      ...(mayBeMisspelt(index, term) ? nearMatches(index, term, edits) : []),
    ]);
  return {
    exact: remembered((term) => exactMatches(index, term)),
    close: within(1),
    near: within(3),
  };
};
