import assert from 'node:assert/strict';
import {test} from 'node:test';
import * as fc from 'fast-check';
import {createSearchIndex} from './index.js';
import {least} from './rank.js';
import {MAX_TYPED_LENGTH, editDistance, nearTo} from './spelling.js';
import {createTrie, startingWith} from './trie.js';

const medicine = (name, activeIngredient, strength, more) => ({
  id: `${name} ${strength}`,
  name,
  activeIngredient,
  presentation: `${strength} COM REV CT BL AL PLAS INC X 30`,
  laboratory: 'Laboratório Ipê',
  barcodes: [],
  active: true,
  ...more,
});
const generic = (name, strength, more) => medicine(name, name, strength, more);

const index = await createSearchIndex([
  generic('LOSARTANA POTÁSSICA', '100 MG'),
  generic('LOSARTANA POTÁSSICA', '50 MG', {barcodes: ['0789600476770']}),
  medicine('ALVAPRESS', 'LOSARTANA POTÁSSICA', '50 MG'),
  medicine(
    'LOSARTANA + HIDROCLOROTIAZIDA',
    'HIDROCLOROTIAZIDA; LOSARTANA',
    '50 MG + 12,5 MG',
  ),
  generic('DIPIRONA SÓDICA', '1 G'),
  generic('DIPIRONA SÓDICA', '500 MG'),
  generic('DIPIRONA SÓDICA', '500 MG/ML', {
    presentation: '500 MG/ML SOL OR CT FR GOT X 20 ML',
  }),
  generic('AMOXICILINA', '500 MG'),
  generic('PREDNISONA', '5 MG'),
  generic('PREDNISONA', '20 MG'),
  generic('PREDNISOLONA', '40 MG'),
  generic('CLORIDRATO DE SERTRALINA', '50 MG'),
  medicine('NEO SORAL', 'CLORETO DE SÓDIO', '9 MG'),
  generic('RANITIDINA', '150 MG', {active: false}),
]);

const found = (q, options) => {
  const {items, nearMatch} = index.search({q, ...options});
  return items.map(({id}) => (nearMatch ? `~${id}` : id));
};

const BEST_MATCHES = {
  'dipirona 500': 'DIPIRONA SÓDICA 500 MG',
  'DIPIRONA sodica 1000mg': 'DIPIRONA SÓDICA 1 G',
  'dipirona gotas': 'DIPIRONA SÓDICA 500 MG/ML',
  'losartana 12.5': 'LOSARTANA + HIDROCLOROTIAZIDA 50 MG + 12,5 MG',
  se: 'CLORIDRATO DE SERTRALINA 50 MG',
  neosoral: 'NEO SORAL 9 MG',
  789600476770: 'LOSARTANA POTÁSSICA 50 MG',
  'losartana potasica': '~LOSARTANA POTÁSSICA 50 MG',
  amoxilina: '~AMOXICILINA 500 MG',
  amocsisilina: '~AMOXICILINA 500 MG',
  amochic: '~AMOXICILINA 500 MG',
  dipriona: '~DIPIRONA SÓDICA 500 MG',
  'alva press': '~ALVAPRESS 50 MG',
  'losartana 100mg tomar 1 ao dia': '~LOSARTANA POTÁSSICA 100 MG',
};

for (const [q, best] of Object.entries(BEST_MATCHES)) {
  test(`"${q}" finds ${best} first`, () => {
    assert.equal(found(q)[0], best);
  });
}

test('the name comes before a combination, and that before the ingredient', () => {
  assert.deepEqual(found('losartana 50'), [
    'LOSARTANA POTÁSSICA 50 MG',
    'LOSARTANA + HIDROCLOROTIAZIDA 50 MG + 12,5 MG',
    'ALVAPRESS 50 MG',
  ]);
});

test('a real name never brings its look-alike, even for a strength it lacks', () => {
  assert.deepEqual(found('prednisona'), [
    'PREDNISONA 5 MG',
    'PREDNISONA 20 MG',
  ]);
  assert.deepEqual(found('prednisona 40 mg'), [
    '~PREDNISONA 5 MG',
    '~PREDNISONA 20 MG',
  ]);
  assert.deepEqual(found('prednisolona 5 mg'), ['~PREDNISOLONA 40 MG']);
});

test('a strength is not a pack size', () => {
  assert.deepEqual(found('amoxicilina 30 mg'), ['~AMOXICILINA 500 MG']);
});

test('nonsense, packaging and an unknown barcode find nothing', () => {
  for (const q of [
    'xyzqwk',
    'zzzzzz',
    '%%',
    '💊💊',
    'plas',
    'zzzz 500',
    'cloridrato de xyzzy',
    '789600476771',
  ]) {
    assert.deepEqual(found(q), [], q);
  }
});

test('only the administrator finds inactive medicines, or a whole laboratory', () => {
  assert.deepEqual([...found('ranitidina'), ...found('ipe')], []);
  assert.deepEqual(found('ipe', {status: 'inactive', anyField: true}), [
    'RANITIDINA 150 MG',
  ]);
});

test('pages join up with no gap or repeat', () => {
  const pages = [0, 3].map((offset) =>
    index.search({q: 'lo', offset, limit: 3}),
  );
  assert.deepEqual(
    pages.flatMap(({items}) => items.map(({id}) => id)),
    found('lo'),
  );
  assert.deepEqual(
    pages.map(({total, nextOffset}) => [total, nextOffset]),
    [
      [4, 3],
      [4, null],
    ],
  );
});

test('a search leaves nothing behind for the next', async () => {
  const before = found('losartana');
  const typed = fc.array(
    fc.oneof(fc.string(), fc.constantFrom('lo', 'dipirna', '50', 'mg')),
  );
  await fc.assert(
    fc.property(typed, (words) => {
      found(words.join(' '));
      assert.deepEqual(found('losartana'), before);
    }),
  );
});

// The textbook table, with a swap of neighbours as one edit.
const editsBetween = (a, b) => {
  const table = [];
  for (let i = 0; i <= a.length; i++) {
    table[i] = [];
    for (let j = 0; j <= b.length; j++) {
      const swapped = j > 1 && a[i - 1] === b[j - 2] && a[i - 2] === b[j - 1];
      table[i][j] =
        i && j
          ? Math.min(
              table[i - 1][j] + 1,
              table[i][j - 1] + 1,
              table[i - 1][j - 1] + (a[i - 1] === b[j - 1] ? 0 : 1),
              swapped ? table[i - 2][j - 2] + 1 : Infinity,
            )
          : i + j;
    }
  }
  return table[a.length][b.length];
};

test('edits are counted as the textbook counts them, up to the longest word', async () => {
  const word = fc.string({
    unit: fc.constantFrom(...'abcß'),
    minLength: 1,
    maxLength: MAX_TYPED_LENGTH,
    size: 'max',
  });
  await fc.assert(
    fc.property(word, word, fc.nat(20), (typed, other, most) =>
      assert.equal(
        editDistance(typed, other, most),
        Math.min(editsBetween(typed, other), most + 1),
      ),
    ),
    {numRuns: 2000},
  );
});

test('the trie finds what comparing every word finds', async () => {
  const word = fc.stringMatching(/^[abc]{1,7}$/);
  const limits = {whole: 2, start: 1};
  await fc.assert(
    fc.property(fc.uniqueArray(word, {maxLength: 60}), word, (words, typed) => {
      const isNear = (text) =>
        editsBetween(typed, text) <= limits.whole ||
        [...text].some(
          (_, at) => editsBetween(typed, text.slice(0, at + 1)) <= limits.start,
        );
      const sorted = words.toSorted();
      const trie = createTrie();
      sorted.forEach(trie.add);
      assert.deepEqual(
        startingWith(trie, typed),
        sorted.filter((text) => text.startsWith(typed)),
      );
      assert.deepEqual(
        nearTo(trie, typed, limits).map(({text}) => text),
        sorted.filter(isNear),
      );
    }),
  );
});

test('picking the least equals sorting', async () => {
  await fc.assert(
    fc.property(
      fc.array(fc.nat(), {maxLength: 400}),
      fc.integer({min: 1, max: 300}),
      (numbers, count) =>
        assert.deepEqual(
          least(numbers, count),
          numbers.toSorted((a, b) => a - b).slice(0, count),
        ),
    ),
  );
});

test('building a large index lets other work run', async () => {
  let turns = 0;
  const ticker = setInterval(() => turns++, 0);
  await createSearchIndex(
    Array.from({length: 20_000}, (_, at) =>
      generic(`NOME ${at}`, `${at + 1} MG`),
    ),
  );
  clearInterval(ticker);
  assert.ok(turns > 5);
});

test('a beginning that very many share is paged in order, and follows a deactivation', async () => {
  const many = Array.from({length: 600}, (_, at) => ({
    id: String(at),
    name: 'Dipirona',
    activeIngredient: 'Dipirona',
    presentation: '500 MG COM X 10',
    laboratory: '',
    barcodes: [],
    discountedPriceCents: 1000 + at,
    active: true,
  }));
  const broad = await createSearchIndex(many);
  const secondPage = (status) => {
    const {items, total} = broad.search({q: 'di', offset: 2, limit: 2, status});
    return [items.map(({id}) => id), total];
  };
  assert.deepEqual(secondPage(), [['2', '3'], 600]);
  broad.replace({...many[0], active: false});
  assert.deepEqual(secondPage(), [['3', '4'], 599]);
  assert.deepEqual(secondPage('inactive'), [[], 1]);
});
