import {setImmediate as nextTurn} from 'node:timers/promises';
import {equivalenceKey, ingredientsOf} from '@telehealth/rules/equivalence';
import {fold} from '@telehealth/rules/text';
import {
  FIELDS,
  FIELD_SLOTS,
  analysePresentation,
  fieldsByWord,
} from './fields.js';
import {soundOf} from './spelling.js';
import {createTrie} from './trie.js';
import {codeKey, isNumber, isTelling, wordsOf} from './words.js';

const SLICE_MS = 5;

const addTo = (map, key, value) =>
  map.get(key)?.push(value) ?? map.set(key, [value]);

// Names and presentations repeat, so each is analysed once.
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

const addWords = (index, row, fields) => {
  for (const [text, field] of fields) {
    if (!index.words.has(text)) {
      index.words.set(text, {
        id: index.words.size,
        text,
        rows: [],
        detailRows: [],
        inNames: 0,
      });
    }
    const word = index.words.get(text);
    (field === FIELDS.detail ? word.detailRows : word.rows).push(
      row * FIELD_SLOTS + field,
    );
    word.inNames += field <= FIELDS.ingredient ? 1 : 0;
    index.rowWords.push(word.id * FIELD_SLOTS + field);
  }
  index.rowStarts.push(index.rowWords.length);
};

const addRow = (index, medicine, analyse) => {
  const row = index.medicines.push(medicine) - 1;
  const name = analyse.words(medicine.name);
  const presentation = analyse.presentation(medicine.presentation);
  addWords(
    index,
    row,
    fieldsByWord({
      name,
      presentation,
      ingredient: analyse.words(medicine.activeIngredient),
      laboratory: analyse.words(medicine.laboratory),
    }),
  );
  // Plain products come before combinations and line extensions.
  index.extras[row] =
    Math.min(name.filter(isTelling).length, 3) +
    Math.min(analyse.ingredients(medicine.activeIngredient).length, 2);
  index.active[row] = medicine.active;
  index.rowsById.set(medicine.id, row);
  const codes = [...medicine.barcodes, medicine.ggrem].filter(Boolean);
  new Set(codes.map(codeKey)).forEach((code) =>
    addTo(index.rowsByCode, code, row),
  );
  const key = equivalenceKey(medicine, presentation.reading);
  if (key) {
    addTo(index.rowsByEquivalence, key, row);
  }
};

// By name, then strength, then price.
const inDisplayOrder = async (medicines, analyse) => {
  const byName = new Map();
  await inSlices(medicines, (medicine) => {
    const {order} = analyse.presentation(medicine.presentation);
    addTo(byName, analyse.name(medicine.name), {medicine, order});
  });
  const ordered = [];
  await inSlices([...byName.keys()].sort(), (name) =>
    byName
      .get(name)
      .sort(
        (a, b) =>
          a.order - b.order ||
          a.medicine.discountedPriceCents - b.medicine.discountedPriceCents,
      )
      .forEach(({medicine}) => ordered.push(medicine)),
  );
  return ordered;
};

// An inverted index: each word lists its rows, and each row its words. Rows are
// numbered in the order in which equally good matches are shown.
export const buildIndex = async (medicines) => {
  const index = {
    medicines: [],
    active: new Uint8Array(medicines.length),
    extras: new Uint8Array(medicines.length),
    words: new Map(),
    rowWords: [],
    rowStarts: [0],
    rowsById: new Map(),
    rowsByCode: new Map(),
    rowsByEquivalence: new Map(),
    wordsBySound: new Map(),
    numbers: createTrie(),
    spellings: createTrie(),
    sounds: createTrie(),
  };
  const analyse = {
    name: once(fold),
    words: once(wordsOf),
    ingredients: once(ingredientsOf),
    presentation: once(analysePresentation),
  };
  await inSlices(await inDisplayOrder(medicines, analyse), (medicine) =>
    addRow(index, medicine, analyse),
  );
  await inSlices(index.words.values(), (word) => {
    if (!isNumber(word.text)) {
      addTo(index.wordsBySound, soundOf(word.text), word);
    }
  });
  await inSlices([...index.words.keys()].sort(), (text) =>
    (isNumber(text) ? index.numbers : index.spellings).add(text),
  );
  await inSlices([...index.wordsBySound.keys()].sort(), index.sounds.add);
  return index;
};
