import {setImmediate as nextTurn} from 'node:timers/promises';
import {equivalenceKey, ingredientsOf} from '@telehealth/rules/equivalence';
import {formatReading, readPresentation} from '@telehealth/rules/presentation';
import {fold} from '@telehealth/rules/text';
import {soundOf} from './spelling.js';
import {codeKey, isNumber, wordsOf} from './words.js';

// Where a word was found, best first. A match on details alone is no match.
export const FIELDS = {
  nameStart: 0,
  name: 1,
  ingredient: 2,
  strength: 3,
  detail: 4,
};
// A word or row and its field are stored as one integer.
export const FIELD_SLOTS = 8;

const SLICE_MS = 5;
const WRITTEN_STRENGTH = /([\d.,]+) ?(mcg|mg|g|ui|%)(?![a-z])/gi;
// The salt is rarely what a member remembers or a prescription stresses.
export const SALT =
  /^(de|(di|hemi)?(clorid|bromid)rato|(ace|besi|cit|fosf|fumar|hemifumar|male|mesi|nit|oxa|succin|sulf|tarta|hemitarta|valer|dipropion)[tlr]?ato)$/;

const addTo = (map, key, value) =>
  map.get(key)?.push(value) ?? map.set(key, [value]);

const once = (work) => {
  const results = new Map();
  return (text) => results.get(text) ?? results.set(text, work(text)).get(text);
};

// Calls `work` on each item, letting requests through every few milliseconds.
const inSlices = async (items, work) => {
  let sliceEnd = performance.now() + SLICE_MS;
  for (const item of items) {
    work(item);
    if (performance.now() > sliceEnd) {
      await nextTurn();
      sliceEnd = performance.now() + SLICE_MS;
    }
  }
};

const analysePresentation = (written) => {
  const reading = readPresentation(written);
  const readable = reading
    ? `${formatReading(reading, 'pt')} ${formatReading(reading, 'en')}`
    : written;
  const strengths = reading
    ? reading.strengths.flatMap(({amount, unit}) => [
        amount,
        ...(unit === 'g' ? [Math.round(amount * 1000)] : []),
        ...(unit === 'mg' && amount >= 1000 ? [amount / 1000] : []),
      ])
    : [...written.matchAll(WRITTEN_STRENGTH)].flatMap(([, one]) =>
        wordsOf(one),
      );
  return {
    reading,
    strengths: strengths.map(String),
    // Abbreviations are left out, or "al" would find every aluminium blister.
    details: [
      ...wordsOf(readable),
      ...wordsOf(written).filter((word) => isNumber(word) || word.length > 2),
    ],
  };
};

const fieldsOfWords = (name, ingredient, presentation, laboratory) => {
  const fields = new Map();
  const place = (words, field) =>
    words.forEach((word) => fields.has(word) || fields.set(word, field));
  const start = name.findIndex((word) => !SALT.test(word));
  place(name.slice(0, start + 1), FIELDS.nameStart);
  place(name, FIELDS.name);
  place(ingredient, FIELDS.ingredient);
  place(presentation.strengths, FIELDS.strength);
  place(presentation.details, FIELDS.detail);
  place(laboratory, FIELDS.detail);
  return fields;
};

const addRow = (index, medicine, analyse) => {
  const row = index.medicines.push(medicine) - 1;
  const name = analyse.words(medicine.name);
  const presentation = analyse.presentation(medicine.presentation);
  const fields = fieldsOfWords(
    name,
    analyse.words(medicine.activeIngredient),
    presentation,
    analyse.words(medicine.laboratory),
  );
  // So that "neosoro" finds NEO SORO.
  if (name.length === 2 && !name.some(isNumber) && !SALT.test(name[0])) {
    fields.set(name.join(''), FIELDS.name);
  }
  for (const [text, field] of fields) {
    const word =
      index.words.get(text) ??
      index.words
        .set(text, {id: index.words.size, text, rows: [], inNames: 0})
        .get(text);
    word.rows.push(row * FIELD_SLOTS + field);
    word.inNames += field <= FIELDS.ingredient ? 1 : 0;
    index.rowWords.push(word.id * FIELD_SLOTS + field);
  }
  index.rowStarts.push(index.rowWords.length);
  // Plain products come before combinations and line extensions.
  index.extras.push(
    Math.min(name.filter((word) => !SALT.test(word)).length, 3) +
      Math.min(analyse.ingredients(medicine.activeIngredient).length, 2),
  );
  index.active.push(medicine.active);
  index.rowsById.set(medicine.id, row);
  new Set(
    [...medicine.barcodes, medicine.ggrem].filter(Boolean).map(codeKey),
  ).forEach((code) => addTo(index.rowsByCode, code, row));
  const key = equivalenceKey(medicine, presentation.reading);
  if (key) {
    addTo(index.rowsByEquivalence, key, row);
  }
};

const byStrengthThenPrice = (analyse) => {
  const rank = ({presentation}) => {
    const {reading} = analyse.presentation(presentation);
    return reading
      ? reading.strengths[0].amount + (reading.unit ? 1e9 : 0)
      : 2e9;
  };
  return (a, b) => rank(a) - rank(b) || a.maxPriceCents - b.maxPriceCents;
};

// An inverted index over `medicines`. Rows are numbered in the order in which
// equally good matches are shown: by name, then strength, then price.
export const buildIndex = async (medicines) => {
  const index = {
    medicines: [],
    active: [],
    extras: [],
    words: new Map(),
    rowWords: [],
    rowStarts: [0],
    rowsById: new Map(),
    rowsByCode: new Map(),
    rowsByEquivalence: new Map(),
    wordsBySound: new Map(),
  };
  const analyse = {
    name: once(fold),
    words: once(wordsOf),
    ingredients: once(ingredientsOf),
    presentation: once(analysePresentation),
  };

  const byName = new Map();
  await inSlices(medicines, (medicine) => {
    analyse.presentation(medicine.presentation);
    addTo(byName, analyse.name(medicine.name), medicine);
  });
  const ordered = [];
  await inSlices([...byName.keys()].sort(), (name) =>
    byName
      .get(name)
      .sort(byStrengthThenPrice(analyse))
      .forEach((medicine) => ordered.push(medicine)),
  );
  await inSlices(ordered, (medicine) => addRow(index, medicine, analyse));
  await inSlices(index.words.values(), (word) => {
    if (!isNumber(word.text)) {
      addTo(index.wordsBySound, soundOf(word.text), word);
    }
  });
  index.sortedWords = [...index.words.keys()].sort();
  await nextTurn();
  index.sortedSounds = [...index.wordsBySound.keys()].sort();
  return index;
};
