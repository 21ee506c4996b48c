import assert from 'node:assert/strict';
import {test} from 'node:test';
import {formatCpf, readCpf} from './cpf.js';

test('a CPF is read with or without punctuation and spaces', () => {
  for (const typed of [
    '529.982.247-25',
    '52998224725',
    ' 529 982 247 25 ',
    '529982247/25',
  ]) {
    assert.equal(readCpf(typed), '52998224725');
  }
});

test('wrong check digits, repeated digits and letters are refused', () => {
  for (const typed of [
    '529.982.247-24',
    '11111111111',
    '5299822472',
    'a52998224725',
    '',
  ]) {
    assert.equal(readCpf(typed), null, typed);
  }
});

test('the mask follows the typing', () => {
  assert.deepEqual(['529', '5299', '5299822', '529982247259'].map(formatCpf), [
    '529',
    '529.9',
    '529.982.2',
    '529.982.247-25',
  ]);
});
