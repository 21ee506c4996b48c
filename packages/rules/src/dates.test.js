import assert from 'node:assert/strict';
import {test} from 'node:test';
import {cardStanding} from './card.js';
import {ageOn, maskTypedDate, readCalendarDate} from './dates.js';

test('a typed date is day first, and stays the same calendar day', () => {
  for (const typed of [
    '05/10/1975',
    '5/10/1975',
    '05101975',
    '5.10.1975',
    ' 1975-10-05 ',
  ]) {
    assert.equal(readCalendarDate(typed), '1975-10-05');
  }
  for (const typed of [
    '31/02/2024',
    '10/13/1975',
    '05/10/75',
    '0000-01-01',
    '',
  ]) {
    assert.equal(readCalendarDate(typed), null, typed);
  }
});

test('the mask adds slashes, and zeros for those who type their own', () => {
  assert.deepEqual(
    ['0', '051', '5/', '5/1/1975', '051019759'].map(maskTypedDate),
    ['0', '05/1', '05', '05/01/1975', '05/10/1975'],
  );
});

test('age turns on the birthday', () => {
  assert.deepEqual(
    ['2028-05-09', '2028-05-10'].map((date) => ageOn('2010-05-10', date)),
    [17, 18],
  );
});

test('a card is good through its last day in Brasília', () => {
  const card = {status: 'active', cardValidUntil: '2030-12-31'};
  assert.equal(cardStanding(card, new Date('2031-01-01T02:59:59Z')), 'valid');
  assert.equal(cardStanding(card, new Date('2031-01-01T03:00:00Z')), 'expired');
  assert.equal(cardStanding({...card, status: 'suspended'}, 0), 'inactive');
});
