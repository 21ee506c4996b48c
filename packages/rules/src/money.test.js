import assert from 'node:assert/strict';
import {test} from 'node:test';
import * as fc from 'fast-check';
import {
  MAX_PRICE_CENTS,
  discountedPriceCents,
  formatMoney,
  readMoney,
  savingCents,
} from './money.js';

test('5,000 cents at 30% is exactly "R$ 35,00"', () => {
  const medicine = {maxPriceCents: 5000, discountPct: 30};
  assert.equal(formatMoney(discountedPriceCents(medicine)), 'R$ 35,00');
  assert.equal(savingCents(medicine), 1500);
});

test('half a cent rounds up', () => {
  assert.equal(
    discountedPriceCents({maxPriceCents: 1005, discountPct: 90}),
    101,
  );
});

test('thousands are grouped with points', () => {
  assert.equal(formatMoney(123456789), 'R$ 1.234.567,89');
  assert.equal(formatMoney(5), 'R$ 0,05');
});

test('reads amounts with either decimal mark', () => {
  const cases = {35: 3500, '9,4': 940, 9.43: 943, '1,234.56': 123456};
  for (const [text, cents] of Object.entries(cases)) {
    assert.equal(readMoney(text), cents);
  }
});

test('refuses what is not plainly an amount', () => {
  for (const text of ['', '-5', '1.234', '1,2,3', '1e3', '99999999999']) {
    assert.equal(readMoney(text), null, text);
  }
});

test('reads back whatever it formats', async () => {
  await fc.assert(
    fc.property(
      fc.nat(MAX_PRICE_CENTS),
      (cents) => readMoney(formatMoney(cents)) === cents,
    ),
  );
});
