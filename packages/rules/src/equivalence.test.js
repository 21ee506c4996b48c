import assert from 'node:assert/strict';
import {test} from 'node:test';
import {cheaperThan, equivalenceKey} from './equivalence.js';
import {readPresentation} from './presentation.js';

const BOX = 'CT BL AL AL X 30';
const METFORMIN = {
  name: 'CLORIDRATO DE METFORMINA',
  activeIngredient: 'CLORIDRATO DE METFORMINA',
  presentation: `1 G COM REV ${BOX}`,
};
const keyOf = (changes) => {
  const medicine = {...METFORMIN, ...changes};
  return equivalenceKey(medicine, readPresentation(medicine.presentation));
};

test('brand, box and the way a strength is written make no difference', () => {
  assert.ok(keyOf());
  assert.equal(
    keyOf({
      name: 'Marca',
      activeIngredient: 'Cloridrato de metformina',
      presentation: '1.000 MG COM REV CT 2 BL AL X 7',
    }),
    keyOf(),
  );
  assert.equal(
    keyOf({presentation: '250 MG/5 ML SUS OR CT FR X 60 ML'}),
    keyOf({presentation: '50 MG/ML SUS OR CT FR X 150 ML'}),
  );
});

test('ingredient, strength, form and release each make a different medicine', () => {
  const keys = [
    {},
    {activeIngredient: 'METFORMINA'},
    {presentation: `1 MG COM REV ${BOX}`},
    {presentation: `1 G COM MAST ${BOX}`},
    {presentation: `1 G COM REV LIB PROL ${BOX}`},
    {presentation: `1 G COM REV LIB RETARD ${BOX}`},
  ].map(keyOf);
  assert.equal(new Set(keys.filter(Boolean)).size, keys.length);
});

const IN_DOUBT = {
  'a release type that only the name gives': {name: 'MARCA XR'},
  'an unreadable presentation': {presentation: '1 G C/30 COMPRIMIDOS'},
  'an unnamed ingredient': {
    activeIngredient: 'Produtos sem substância específica',
  },
  'two ingredients and one strength': {
    activeIngredient: 'METFORMINA; GLIBENCLAMIDA',
  },
  'a syrup with no concentration': {presentation: '100 MG XPE CT FR X 60 ML'},
  'an injection': {presentation: '5 MG/ML SOL INJ CT AMP X 2 ML'},
  'a brand that does not say which strength is whose': {
    name: 'MARCA',
    activeIngredient: 'ANLODIPINO; RAMIPRIL',
    presentation: `5 MG + 10 MG COM ${BOX}`,
  },
};

for (const [doubt, changes] of Object.entries(IN_DOUBT)) {
  test(`nothing stands in for ${doubt}`, () => {
    assert.equal(keyOf(changes), null);
  });
}

test('a generic combination pairs each strength with its ingredient', () => {
  const combination = (name, strengths) =>
    keyOf({
      name,
      activeIngredient: 'ANLODIPINO; RAMIPRIL',
      presentation: `${strengths} COM ${BOX}`,
    });
  const key = combination('ANLODIPINO + RAMIPRIL', '5 MG + 10 MG');
  assert.equal(combination('RAMIPRIL + ANLODIPINO', '10 MG + 5 MG'), key);
  assert.notEqual(combination('RAMIPRIL + ANLODIPINO', '5 MG + 10 MG'), key);
});

test('cheaper means for each unit, after the discount', () => {
  const box = (count, maxPriceCents, discountPct = 0) => ({
    presentation: `5 MG COM CT BL AL X ${count}`,
    maxPriceCents,
    discountPct,
  });
  const [small, same, large, discounted] = [
    box(10, 1500),
    box(60, 6000),
    box(60, 5400),
    box(30, 4000, 50),
  ];
  assert.deepEqual(
    cheaperThan(box(30, 3000), [small, same, large, discounted]),
    [discounted, large],
  );
});
