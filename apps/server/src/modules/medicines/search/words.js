import {readNumber} from '@telehealth/rules/presentation/strength';
import {digitsOf, fold} from '@telehealth/rules/text';

const WORD = /\d+(?:[.,]\d+)*|\p{L}+/gu;
const LINKING_WORDS = new Set(['de', 'da', 'do', 'e', 'com', 'para', 'x']);
const MAX_TERMS = 12;

export const isNumber = (word) => word[0] <= '9';

// "12,50mg" gives "12.5" and "mg", as "12.5 MG" does.
export const wordsOf = (text) =>
  (fold(text).match(WORD) ?? []).map((word) =>
    isNumber(word) ? String(readNumber(word) ?? word) : word,
  );

// The last word is kept whatever it is: it may be half typed.
export const termsOf = (query) =>
  [
    ...new Set(
      wordsOf(query).filter(
        (word, at, all) => !LINKING_WORDS.has(word) || at === all.length - 1,
      ),
    ),
  ].slice(0, MAX_TERMS);

// Scanners and spreadsheets add and drop leading zeros.
export const codeKey = (code) => digitsOf(code).replace(/^0+/, '');

export const isCode = (query) => /^(\d[ -]?){8,}$/.test(query);
