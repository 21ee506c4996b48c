import {readNumber} from '@telehealth/rules/presentation/strength';
import {digitsOf, fold} from '@telehealth/rules/text';

const WORD = /\d+(?:[.,]\d+)*|\p{L}+/gu;
const UNITS = new Set(['mcg', 'mg', 'g', 'ml', 'ui']);
const LINKING_WORDS = new Set(['de', 'da', 'do', 'com', 'para']);
const SALT =
  /^((di)?cloridrato|bromidrato|acetato|besilato|citrato|dipropionato|fosfato|(hemi)?fumarato|(hemi)?tartarato|maleato|mesilato|nitrato|oxalato|succinato|sulfato|valerato)$/;
const MAX_TERMS = 12;

export const isNumber = (word) => word[0] <= '9';
export const isLinking = (word) => LINKING_WORDS.has(word);

// In "cloridrato de metformina" only the last word says which medicine it is.
export const isTelling = (word) => !isLinking(word) && !SALT.test(word);

// "12,50mg" gives "12.5" and "mg", as "12.5 MG" does.
export const wordsOf = (text) =>
  (fold(text).match(WORD) ?? []).map((word) =>
    isNumber(word) ? String(readNumber(word) ?? word) : word,
  );

// "30 mg" becomes one word, so that it doesn't find a box of 30.
export const joinUnits = (words) =>
  words.flatMap((word, at) => {
    if (isNumber(word) && UNITS.has(words[at + 1])) {
      return word + words[at + 1];
    }
    return UNITS.has(word) && at > 0 && isNumber(words[at - 1]) ? [] : word;
  });

// The last word is kept whatever it is: it may be half typed.
export const termsOf = (query) => {
  const words = joinUnits(wordsOf(query));
  const isNeeded = (word, at) =>
    at === words.length - 1 || !(isLinking(word) || /^[ex]$/.test(word));
  return [...new Set(words.filter(isNeeded))].slice(0, MAX_TERMS);
};

// Scanners and spreadsheets add and drop leading zeros.
export const codeKey = (code) => digitsOf(code).replace(/^0+/, '');

export const isCode = (query) => /^(\d[ -]?){8,}$/.test(query);
