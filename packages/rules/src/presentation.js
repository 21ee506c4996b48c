import {readNumber, readStrengths} from './presentation/strength.js';
import {
  ACCESSORIES,
  BOXES,
  CONTAINERS,
  DROPPERS,
  FILLERS,
  FORMS,
  MATERIALS,
  RELEASES,
  SPELLINGS,
} from './presentation/vocabulary.js';
import {discountedPriceCents} from './money.js';
import {fold} from './text.js';

const FORM_BY_WORDS = new Map(
  Object.entries(FORMS).flatMap(([form, {written}]) =>
    written.map((words) => [words, form]),
  ),
);
const FIRST_WORDS = new Set(
  [...FORM_BY_WORDS.keys()].map((words) => words.split(' ')[0]),
);
const PACK_NOTE = / ?\( ?emb\.? ?(frac|mult|hosp)[a-z. ]*\)$/;
const FLAVOUR = /\s*\((sabor [^()\d]+)\)\s*$/i;
const PACK = /^(.+) x ?([\d.,]+) ?(ml|g)?((?: ?\+ ?[a-z\d ]+)*)$/;

const spell = (word) => SPELLINGS.get(word) ?? word;
const isPackaging = (word) => BOXES.has(word) || CONTAINERS.has(word);
const isCount = (word) => /^[1-9]\d*$|^0[1-9]$/.test(word);

const readForm = (words) => {
  const text = words
    .filter((word) => !FILLERS.has(word))
    .map(spell)
    .join(' ');
  const [release = null, {written = ''} = {}] =
    Object.entries(RELEASES).find(([, one]) => one.written.test(text)) ?? [];
  const form = FORM_BY_WORDS.get(text.replace(written, ''));
  return form ? {form, release} : null;
};

// "ct 2 bl al plas inc": a box of two blisters, and what they are made of.
const readPackaging = (text) => {
  const words = text.split(/[ /]+/);
  const counts = words.filter(isCount);
  const countAt = words.indexOf(counts[0]);
  const isKnown = (word) =>
    isCount(word) ||
    isPackaging(word) ||
    MATERIALS.has(word) ||
    DROPPERS.has(word);
  const countsContainers =
    counts.length === 0 ||
    (counts.length === 1 && CONTAINERS.has(words[countAt + 1]));
  return words.every(isKnown) && countsContainers
    ? {
        containers: Number(counts[0] ?? 1),
        drops: words.some((word) => DROPPERS.has(word)),
      }
    : null;
};

const areAccessories = (extras) =>
  extras
    .split('+')
    .slice(1)
    .map((extra) => extra.trim().replace(/^\d+ /, '').split(' '))
    .every((words) => words.every((word) => ACCESSORIES.has(word)));

const readPack = (text, counted) => {
  const [, packagingText, sizeText, unit = null, extras] =
    PACK.exec(text) ?? [];
  const packaging = packagingText && readPackaging(packagingText);
  const size = packaging && readNumber(sizeText);
  const fitsForm = counted
    ? !unit && !extras && Number.isInteger(size)
    : Boolean(unit);
  return size && fitsForm && areAccessories(extras)
    ? {...packaging, size, unit}
    : null;
};

// The price list writes strength, form, packaging, "X" and size:
// "500 MG COM REV CT BL AL PLAS INC X 30". Null unless every word is understood.
export const readPresentation = (written) => {
  const text = fold(written.replace(FLAVOUR, ''));
  const words = text
    .replace(PACK_NOTE, '')
    .replace(/([a-z])\./g, '$1 ')
    .trim()
    .split(/ +/);
  const formAt = words.findIndex((word) => FIRST_WORDS.has(spell(word)));
  const packAt = words.findIndex(isPackaging);
  if (formAt < 1 || packAt <= formAt) {
    return null;
  }
  const strengths = readStrengths(words.slice(0, formAt).join(' '));
  const form = readForm(words.slice(formAt, packAt));
  const pack =
    form && readPack(words.slice(packAt).join(' '), FORMS[form.form].counted);
  return strengths && pack
    ? {
        strengths,
        ...form,
        ...pack,
        packNote: PACK_NOTE.exec(text)?.[1] ?? null,
        flavour: FLAVOUR.exec(written)?.[1].toLowerCase() ?? null,
      }
    : null;
};

const PACK_NOTES = {
  frac: ['divisible pack', 'embalagem fracionável'],
  mult: ['multipack', 'embalagem múltipla'],
  hosp: ['hospital pack', 'embalagem hospitalar'],
};
const DROPS = ['drops', 'gotas'];

// Numbers keep the Brazilian marks in both languages, as on the box.
const formatNumber = (number) =>
  number >= 10_000 && Number.isInteger(number)
    ? String(number).replace(/\B(?=(\d{3})+$)/g, '.')
    : String(number).replace('.', ',');

const formatStrength = ({amount, unit, perAmount, perUnit}) => {
  const suffix = {ui: ' UI', '%': '%'}[unit] ?? ` ${unit}`;
  const per = perAmount === 1 ? '' : `${formatNumber(perAmount)} `;
  return formatNumber(amount) + suffix + (perUnit ? `/${per}${perUnit}` : '');
};

const formatPack = ({form, containers, size, unit, drops}, languageAt) => {
  const {names, counted} = FORMS[form];
  if (counted) {
    const count = containers * size;
    return [`${count} ${names[2 * languageAt + (count === 1 ? 0 : 1)]}`];
  }
  const several = containers > 1 ? `${containers} × ` : '';
  return [
    names[languageAt],
    drops && form.startsWith('oral') && DROPS[languageAt],
    `${several}${formatNumber(size)} ${unit}`,
  ];
};

export const formatReading = (reading, language) => {
  const languageAt = language.startsWith('pt') ? 1 : 0;
  return [
    reading.strengths.map(formatStrength).join(' + '),
    ...formatPack(reading, languageAt),
    RELEASES[reading.release]?.names[languageAt],
    PACK_NOTES[reading.packNote]?.[languageAt],
    reading.flavour,
  ]
    .filter(Boolean)
    .join(', ');
};

// "500 mg, 30 coated tablets", or the text as written.
export const describePresentation = (written, language = 'en') => {
  const reading = readPresentation(written);
  return reading ? formatReading(reading, language) : written;
};

// The discounted price of one tablet, ml or gram, unrounded: {cents, unit}.
export const unitPrice = (medicine) => {
  const reading = readPresentation(medicine.presentation);
  return (
    reading && {
      cents:
        discountedPriceCents(medicine) / (reading.containers * reading.size),
      unit: reading.unit ?? 'unit',
    }
  );
};
