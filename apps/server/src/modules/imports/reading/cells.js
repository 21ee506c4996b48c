import {DAY, isCalendarDate, readCalendarDate} from '@telehealth/rules/dates';
import {readMoney} from '@telehealth/rules/money';
import {fieldProblemCode} from '@telehealth/rules/problems';
import {digitsOf, fold} from '@telehealth/rules/text';

// A cell is a string, or from a workbook also a number or a Date. Each reader
// gives a value or throws a RowFault; none guesses.

// Not an Error, since a file may have a million and a stack is slow to make.
export class RowFault {
  constructor(code, {field, details} = {}) {
    Object.assign(this, {code, field, details});
  }
}

// Checks values by the schema that the console's form uses.
export const checkWith = (schema, values) => {
  const {data, error} = schema.safeParse(values);
  if (error) {
    const [{path, message}] = error.issues;
    throw new RowFault(fieldProblemCode(message), {field: path[0]});
  }
  return data;
};

const EXCEL_EPOCH = Date.UTC(1899, 11, 30);
const BLANK = /^[\s\-–—]*$|^\s*(null|n\/a)\s*$/i;
const SPREADSHEET_ERROR = /^#(N\/[AD]|[A-ZÚ/0]+[!?]|#+)$/;
const INVISIBLE = /[\u007f-\u009f\u200b\u200e\u200f\u00ad\ufeff]/g;
// Control codes, lost bytes, and signs inside a word where an accent once was.
const GARBLED = /(?![\t\r\n])\p{Cc}|\ufffd|\p{L}[‚ƒ†‡ˆ‰‹›¡¢£ÆŽ]\p{L}/u;
// An export puts an apostrophe before what a spreadsheet would run as a formula.
export const FORMULA = /^(?!-\d+([.,]\d+)?$)'*[=+\-@\t\r]/;

export const dateOfSerial = (serial) =>
  new Date(EXCEL_EPOCH + Math.floor(serial) * DAY);

export const isBlank = (cell) =>
  cell === undefined || (typeof cell === 'string' && BLANK.test(cell));

export const shown = (cell = '') =>
  cell instanceof Date
    ? (cell.toJSON()?.slice(0, 10) ?? '')
    : String(cell).trim();

// For quoting a cell in a report.
export const excerpt = (cell) =>
  shown(cell)
    .slice(0, 80)
    .toWellFormed()
    .replace(/\p{Cc}/gu, ' ');

export const readText = (cell) => {
  if (cell instanceof Date) {
    throw new RowFault('cell_became_date');
  }
  const text = String(cell)
    .normalize()
    .replace(INVISIBLE, '')
    .replace(/[\u00a0\u202f]/g, ' ')
    .trim()
    .replace(
      /^="(.*)"$|^"(.*)"$/s,
      (whole, forced, quoted) =>
        forced ?? (quoted.includes('"') ? whole : quoted),
    );
  if (SPREADSHEET_ERROR.test(text)) {
    throw new RowFault('cell_error');
  }
  if (GARBLED.test(text)) {
    throw new RowFault('cell_garbled');
  }
  return text[0] === "'" && FORMULA.test(text) ? text.slice(1) : text;
};

// "9.43E+00" is written out, provided that it still has its first `decimals`.
const readNumeral = (cell, decimals = 0) => {
  if (typeof cell === 'number') {
    return String(Number(cell.toPrecision(15)));
  }
  const text = readText(cell).normalize('NFKC').replace(/^'/, '');
  const [, units, fraction, exponent] =
    /^(\d)(?:[.,]|(?=E\+))(\d*)E\+?(\d+)$/i.exec(text) ?? [];
  if (!units) {
    return text;
  }
  if (fraction.length < Number(exponent) + decimals) {
    throw new RowFault('cell_lost_digits');
  }
  return String(Number(`${units}.${fraction}E${exponent}`));
};

// A number that names something. Spreadsheets keep only 15 digits of one.
export const readCode = (cell) => {
  if (typeof cell === 'number' && cell >= 1e15) {
    throw new RowFault('cell_lost_digits');
  }
  return readNumeral(cell)
    .replace(/^(\d+)[.,]0{1,2}$/, '$1')
    .replace(/^\d{1,3}([., ])\d{3}(\1\d{3}){2,}$/, digitsOf);
};

// The price list marks some prices with an asterisk.
export const readReais = (cell) => {
  const text = readNumeral(cell, 2)
    .replace(/^R\$|^BRL|R\$$|BRL$|\(?\*+\)?$/gi, '')
    .replace(/(?<=\d) (?=\d{3}\b)/g, '')
    .replace(/([.,]\d\d)0{2,}$/, '$1')
    .trim();
  // Accounting format writes zero as "R$ -".
  const cents = text === '-' ? 0 : readMoney(text);
  if (cents !== null) {
    return cents;
  }
  if (/^\d+[/-]\w+([/-]\d+)?$|^[a-z]{3}[/-]\d+$/i.test(text)) {
    throw new RowFault('cell_became_date');
  }
  throw new RowFault(
    typeof cell === 'string' && /^\d{1,3}[.,]\d{3}$/.test(text)
      ? 'cell_ambiguous_amount'
      : 'price_invalid',
  );
};

export const readCents = (cell) => {
  const digits = /^(\d+)([.,]0)?$/.exec(readNumeral(cell))?.[1];
  if (!digits) {
    throw new RowFault('cell_not_cents');
  }
  return Number(digits);
};

export const readPercent = (cell) => {
  const digits = /^(\d+)([.,]0{1,2})? ?%?$/.exec(readNumeral(cell))?.[1];
  if (!digits) {
    throw new RowFault('discount_invalid');
  }
  return Number(digits);
};

// `words` gives each value its spellings, without accents.
export const readWord = (words, problemCode) => {
  const meanings = new Map(
    words.flatMap(([value, spellings]) =>
      spellings.split(', ').map((word) => [word, value]),
    ),
  );
  return (cell) => {
    const value = meanings.get(fold(readText(cell)));
    if (value === undefined) {
      throw new RowFault(problemCode);
    }
    return value;
  };
};

export const readYesNo = readWord(
  [
    [
      true,
      'true, t, yes, y, 1, x, sim, s, verdadeiro, v, active, ativo, ativa, credenciada',
    ],
    [
      false,
      'false, f, no, n, 0, nao, falso, inactive, inativo, inativa, descredenciada',
    ],
  ],
  'cell_not_yes_no',
);

const MONTHS = [
  'jan',
  'fev|feb',
  'mar',
  'abr|apr',
  'mai|may',
  'jun',
  'jul',
  'ago|aug',
  'set|sep',
  'out|oct',
  'nov',
  'dez|dec',
].map((names) => new RegExp(`^(${names})`));
const DAY_MONTH_YEAR = /^(\d{1,2})[/.-](\d{1,2})[/.-](\d{4})$/;
const TIME_OF_DAY =
  /[T, ]+\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([AP]M|Z|[+-]\d\d:?\d\d)?$/i;

const dateFrom = (year, month, day) =>
  readCalendarDate(`${day}/${month}/${year}`);
const monthNumber = (name) => MONTHS.findIndex((month) => month.test(name)) + 1;
const withoutTime = (cell) =>
  shown(cell).replace(/^'/, '').replace(TIME_OF_DAY, '');

// Forms whose order is beyond doubt.
const DATE_FORMS = [
  [/^(\d{4})[/.-](\d{1,2})[/.-](\d{1,2})$/, dateFrom],
  [/^(19\d\d|20\d\d)(0[1-9]|1[0-2])(\d\d)$/, dateFrom],
  [/^(\d{5})([.,]\d+)?$/, (serial) => shown(dateOfSerial(serial))],
  [
    /^(\d{1,2})º?(?: de |[ /.-])([a-z]{3,9})\.?(?: de |[ /.-])(\d{4})$/,
    (day, month, year) => dateFrom(year, monthNumber(month), day),
  ],
  [
    /^([a-z]{3,9})\.? (\d{1,2}),? (\d{4})$/,
    (month, day, year) => dateFrom(year, monthNumber(month), day),
  ],
];

// The date of a cell such as 12/31/2027, which reads only with the month first.
export const onlyMonthFirst = (cell) => {
  const [, month, day, year] = DAY_MONTH_YEAR.exec(withoutTime(cell)) ?? [];
  return day > 12 ? dateFrom(year, month, day) : null;
};

// Day first. In a file that also has month-first dates, 05/10/1990 is refused.
export const readDate = (cell, {hasMonthFirstDates} = {}) => {
  const text = withoutTime(cell instanceof Date ? cell : readText(cell));
  if (isCalendarDate(text)) {
    return text;
  }
  const [, first, second] = DAY_MONTH_YEAR.exec(text) ?? [];
  if (hasMonthFirstDates && first <= 12 && Number(first) !== Number(second)) {
    throw new RowFault('cell_month_first');
  }
  const folded = fold(text);
  const [form, build] =
    DATE_FORMS.find(([pattern]) => pattern.test(folded)) ?? [];
  const date = form
    ? build(...form.exec(folded).slice(1))
    : readCalendarDate(text);
  if (!date || !isCalendarDate(date)) {
    throw new RowFault(
      /^\d{1,2}[/.-]\w{1,3}[/.-]\d\d$/.test(text)
        ? 'cell_short_year'
        : 'date_invalid',
    );
  }
  return date;
};
