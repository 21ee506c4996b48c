import assert from 'node:assert/strict';
import {test} from 'node:test';
import {describePresentation, unitPrice} from './presentation.js';

// prettier-ignore
const READABLE = {
  '500 MG COM REV CT BL AL PLAS INC X 30': '500 mg, 30 coated tablets',
  '25 MG COM CT 2 BL AL/AL X 14': '25 mg, 28 tablets',
  '150MG CAP GEL DURA CT  BL AL PLAS INC X 1': '150 mg, 1 hard capsule',
  '0.25 MG COMP. REV. CT BL AL AL X 30': '0,25 mg, 30 coated tablets',
  '1.000 MG COM LIB PROL CT BL AL AL X 30': '1000 mg, 30 tablets, prolonged release',
  '(50 + 12,50) MG COM CT BL AL AL X 90 (EMB FRAC)': '50 mg + 12,5 mg, 90 tablets, divisible pack',
  '50 MG / 850 MG COM REV CT BL AL AL X 56': '50 mg + 850 mg, 56 coated tablets',
  '250 MG/5 ML PÓ P/ SUS OR CT FR VD AMB X 150 ML + COP': '250 mg/5 ml, powder for oral suspension, 150 ml',
  '500 MG/ML SOL OR CX 50 FR PLAS GOT X 10 ML': '500 mg/ml, oral solution, drops, 50 × 10 ml',
  '25.000 UI/G CREM VAG CT BG AL X 60 G + 14 APLIC': '25.000 UI/g, vaginal cream, 60 g',
  '6 MG/ML XPE CT FR PET X 120 ML (SABOR LIMÃO)': '6 mg/ml, syrup, 120 ml, sabor limão',
};

const UNCERTAIN = {
  'no strength': 'TALQUEIRA C/ 100 G',
  'no form': '0,75 MG CT BL AL PLAS INC X 2',
  'an amount with no unit': '160 + 12,5 MG COM REV CT BL AL/AL X 30',
  'a point that reads two ways': '1.125 MG COM CT BL AL AL X 30',
  'placebos in the count': '3 MG COM REV CT BL AL AL X 24 + 4 PLACEBO',
  'two kinds of tablet': '120 MG COM REV + 500 MG COM REV CT BL AL X 60',
  'an unknown release': '20 MG CAP GEL DESINT GRAD CT BL AL AL X 30',
  'a capsule that may be for inhaling': '12 MCG CAP DURA CT BL AL X 60 + INAL',
  'boxes inside a box': '5 MG COM CX 2 CT 3 BL AL AL X 10',
  'a syrup with no volume': '5 MG/ML XPE CT FR VD AMB X 120',
  'a concentration on one amount only': '5 MG + 2 MG/ML XPE CT FR VD X 60 ML',
  'an empty pack': '5 MG COM CT BL AL AL X 0',
  'nothing at all': '',
};

for (const [written, readable] of Object.entries(READABLE)) {
  test(`reads ${written}`, () => {
    assert.equal(describePresentation(written), readable);
  });
}

for (const [doubt, written] of Object.entries(UNCERTAIN)) {
  test(`shows as written, with no unit price: ${doubt}`, () => {
    assert.equal(describePresentation(written), written);
    assert.equal(unitPrice({presentation: written}), null);
  });
}

test('speaks Portuguese', () => {
  assert.equal(
    describePresentation('20 MG CAP DURA LIB RETARD CT BL AL X 28', 'pt-BR'),
    '20 mg, 28 cápsulas duras, liberação retardada',
  );
});

test('the unit price is the discounted price over the whole box', () => {
  const priceOf = (presentation) =>
    unitPrice({presentation, maxPriceCents: 5000, discountPct: 30});
  assert.deepEqual(priceOf('5 MG COM CT 2 BL AL X 14'), {
    cents: 125,
    unit: 'unit',
  });
  assert.deepEqual(priceOf('5 MG/ML XPE CT FR X 100 ML'), {
    cents: 35,
    unit: 'ml',
  });
});
