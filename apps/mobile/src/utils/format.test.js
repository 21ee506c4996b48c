import {applyLanguage} from '../locales';
import {formatDate, formatDateTime, formatDay, formatMonth} from './format';
import {isOlderThan} from './version';

const now = new Date(2027, 0, 6, 22, 5);

describe('with no Intl, as on some builds of Hermes', () => {
  const {Intl: original} = globalThis;
  beforeAll(() => delete globalThis.Intl);
  afterAll(() => Object.assign(globalThis, {Intl: original}));

  test.each([
    [
      'en',
      '06/01/2027 at 22:05',
      'January 2027',
      ['Today', 'Tomorrow', 'Saturday, 9 January', '30 December 2026'],
    ],
    [
      'pt',
      '06/01/2027 às 22:05',
      'Janeiro de 2027',
      ['Hoje', 'Amanhã', 'Sábado, 9 de janeiro', '30 de dezembro de 2026'],
    ],
  ])('dates are written in %s', (language, dateTime, month, days) => {
    applyLanguage(language);
    expect(formatDateTime(now)).toBe(dateTime);
    expect(formatMonth(now)).toBe(month);
    expect(
      ['2027-01-06', '2027-01-07', '2027-01-09', '2026-12-30'].map((day) =>
        formatDay(day, now),
      ),
    ).toEqual(days);
  });

  test('a calendar date keeps its day, even one with no midnight in São Paulo', () => {
    expect(formatDate('1985-11-02')).toBe('02/11/1985');
  });
});

test.each([
  ['0.9.0', '0.10.0', true],
  ['1.2.3', '1.2.4', true],
  ['1.2.3', '1.2.3', false],
  ['2.0.0', '1.9.9', false],
  ['1.2.0', '1.2', false],
  ['1.2.0', 'latest', false],
])('version %s older than %s: %s', (version, minimum, older) => {
  expect(isOlderThan(version, minimum)).toBe(older);
});
