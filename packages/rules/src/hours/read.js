import {fold} from '../text.js';

// A schedule is eight lists of [from, to] minutes: Monday to Sunday, then
// holidays (null when they are like any other day). `to` may pass midnight.
export const DAY_MINUTES = 1440;
export const HOLIDAY = 7;
export const WEEK = [0, 1, 2, 3, 4, 5, 6];

const DAY_NAMES = [
  'mo|seg|segundas?|2ª',
  'tu|ter|tercas?|3ª',
  'we|qua|quartas?|4ª',
  'th|qui|quintas?|5ª',
  'fr|sex|sextas?|6ª',
  'sa|sab|sabados?',
  'su|dom|domingos?',
];
const DAY = `(${DAY_NAMES.join('|')})(?![a-z])(?:[ -]feiras?)?\\.?`;
const TO = ' ?(?:-|ate as|ate|as|ao|a) ?';
const TIME = '(\\d\\d?)(?:[:h.](\\d\\d))? ?(?:horas?|hrs?|hs|h|min)?';
const IN_BRASILIA = /\(?horario de brasilia\)?/;

const dayNumber = (name) =>
  DAY_NAMES.findIndex((names) => new RegExp(`^(${names})$`).test(name));

const daysBetween = (first, last) =>
  WEEK.slice(0, ((last - first + 7) % 7) + 1).map((step) => (first + step) % 7);

const minutesOf = (hour, minute = 0) =>
  minute < 60 && hour * 60 + +minute <= DAY_MINUTES ? hour * 60 + +minute : NaN;

// A closing time that is not after the opening time is on the next day.
export const periodBetween = (from, to) => {
  const start = from % DAY_MINUTES;
  const end = to === DAY_MINUTES - 1 ? DAY_MINUTES : to;
  return [start, end > start ? end : end + DAY_MINUTES];
};

const readPeriod = ([text, fromHour, fromMinute, toHour, toMinute]) => {
  const from = minutesOf(fromHour, fromMinute);
  const to = minutesOf(toHour, toMinute);
  // A bare "8-6" may mean six in the evening.
  const unclear = /^[^:h.]+$/.test(text) && to <= from;
  return unclear || Number.isNaN(from + to) ? null : [periodBetween(from, to)];
};

// Each word is Days, Times, an eXception, or filler. The first match wins.
const WORDS = [
  [
    'D',
    `${DAY}${TO}${DAY}`,
    ([, a, b]) => daysBetween(dayNumber(a), dayNumber(b)),
  ],
  ['D', DAY, ([, name]) => [dayNumber(name)]],
  [
    'D',
    'todos os dias(?: da semana)?|diariamente|7 dias por semana',
    () => WEEK,
  ],
  ['D', 'dias uteis', () => WEEK.slice(0, 5)],
  ['D', '(?:fim|fins|final|finais) de semana', () => WEEK.slice(5)],
  ['D', 'ph|feriados?', () => [HOLIDAY]],
  ['T', `${TIME}${TO}${TIME}`, readPeriod],
  ['T', '24/7|24 ?(?:horas|hrs?|hs|h)(?: por dia)?', () => [[0, DAY_MINUTES]]],
  ['T', 'off|closed|fechad[oa]s?|nao abre', () => []],
  ['X', 'exceto', () => []],
  ['', '[ ,:.()/-]|(?:e|de|das|aos|n?os|nas|em|abert[oa])(?![a-z])', () => []],
].map(([kind, pattern, read]) => ({
  kind,
  pattern: new RegExp(`^(?:${pattern})`),
  read,
}));

// Neighbouring words of one kind become one group. Null at an unknown word.
const readGroups = (clause) => {
  const groups = [];
  for (let rest = clause; rest;) {
    const word = WORDS.find(({pattern}) => pattern.test(rest));
    const match = word?.pattern.exec(rest);
    const values = word?.read(match);
    if (!values) {
      return null;
    }
    const last = groups[groups.length - 1];
    if (word.kind === last?.kind) {
      // "8h às 18h, fechado 12h às 13h" is not a list of opening periods.
      if (!values.length || !last.values.length) {
        return null;
      }
      last.values = [...last.values, ...values];
    } else if (word.kind) {
      groups.push({kind: word.kind, values});
    }
    rest = rest.slice(match[0].length);
  }
  return groups;
};

// [days, periods] pairs, or null when it is unclear which times go with which days.
const readClause = (clause, isFirst) => {
  const groups = readGroups(clause);
  const shape = groups?.map(({kind}) => kind).join('');
  const values = groups?.map((group) => group.values);
  if (shape === 'DXDT') {
    return [
      [values[0], values[3]],
      [values[2], []],
    ];
  }
  const [, body, exception] = /^((?:DT)+|(?:TD)+|T)(XD)?$/.exec(shape) ?? [];
  if (!body || (body === 'T' && !isFirst)) {
    return null;
  }
  const rules = body === 'T' ? [[WEEK, values[0]]] : [];
  for (let at = 0; at + 1 < body.length; at += 2) {
    const pair = values.slice(at, at + 2);
    rules.push(body[0] === 'D' ? pair : pair.reverse());
  }
  return exception ? [...rules, [values[values.length - 1], []]] : rules;
};

const apart = (some, others) =>
  some.every(([from, to]) => others.every(([a, b]) => to <= a || b <= from));

// Reads OpenStreetMap's form, and Portuguese as people type it, into
// {schedule, timeZone}. Null unless every word is understood.
export const readOpeningHours = (text) => {
  const plain = fold(text).replace(/[–—]/g, '-');
  const clauses = plain
    .replace(IN_BRASILIA, '')
    .split(/[;|]/)
    .filter((clause) => /\w/.test(clause))
    .map((clause, index) => readClause(clause, index === 0));
  if (!clauses.length || clauses.includes(null)) {
    return null;
  }
  const schedule = [...WEEK.map(() => []), null];
  for (const rules of clauses) {
    // A later clause replaces a day's hours; within one, separate periods add up.
    const named = new Set();
    for (const [days, periods] of rules) {
      for (const day of new Set(days)) {
        const adds =
          named.has(day) && periods.length && apart(schedule[day], periods);
        schedule[day] = [...(adds ? schedule[day] : []), ...periods].sort(
          ([a], [b]) => a - b,
        );
        named.add(day);
      }
    }
  }
  return {
    schedule,
    timeZone: IN_BRASILIA.test(plain) ? 'America/Sao_Paulo' : null,
  };
};
