import {formatReading, readPresentation} from '@telehealth/rules/presentation';
import {strengthKey} from '@telehealth/rules/presentation/strength';
import {isLinking, isNumber, isTelling, joinUnits, wordsOf} from './words.js';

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

const STRENGTH = /^([\d.]+)(mcg|mg|ui)$/;
const AFTER_TABLETS = 1e9;

// A prescription may say 1 g where the box says 1.000 mg.
const otherWritings = ({amount, unit}) => {
  if (unit === 'g') {
    return [`${amount}g`, `${Math.round(amount * 1000)}mg`];
  }
  return unit === 'mg' && amount >= 1000 ? [`${amount / 1000}g`] : [];
};

// A presentation's searchable words, and its place among those of one name.
export const analysePresentation = (written) => {
  const reading = readPresentation(written);
  const words = wordsOf(
    reading
      ? `${formatReading(reading, 'pt')} ${formatReading(reading, 'en')}`
      : written,
  );
  const joined = joinUnits(words);
  const strengths = [
    ...joined.filter((word) => STRENGTH.test(word)),
    ...(reading?.strengths.flatMap(otherWritings) ?? []),
  ];
  return {
    reading,
    strengths: [
      ...strengths,
      ...strengths.map((word) => String(parseFloat(word))),
    ],
    // Short abbreviations are left out, or "al" would find every aluminium blister.
    details: [
      ...words,
      ...joined,
      ...wordsOf(written).filter((word) => word.length > 2),
    ],
    order: reading
      ? parseFloat(strengthKey(reading.strengths[0])) +
        (reading.unit ? AFTER_TABLETS : 0)
      : 2 * AFTER_TABLETS,
  };
};

// Each of a medicine's words with the best field that holds it.
export const fieldsByWord = ({name, ingredient, presentation, laboratory}) => {
  const fields = new Map();
  const place = (field, words) => {
    for (const word of words) {
      if (!fields.has(word)) {
        fields.set(word, isLinking(word) ? FIELDS.detail : field);
      }
    }
  };
  const telling = name.filter(isTelling);
  place(FIELDS.nameStart, telling.slice(0, 1));
  place(FIELDS.name, telling);
  // So that "neosoro" finds NEO SORO.
  if (name.length === 2 && telling.length === 2 && !name.some(isNumber)) {
    place(FIELDS.name, [name.join('')]);
  }
  place(FIELDS.ingredient, name);
  place(FIELDS.ingredient, ingredient);
  place(FIELDS.strength, presentation.strengths);
  place(FIELDS.detail, presentation.details);
  place(FIELDS.detail, laboratory);
  return fields;
};
