import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  readCents,
  readCode,
  readDate,
  readPercent,
  readReais,
  readText,
  readYesNo,
} from './cells.js';

const outcomeOf = (read, cell) => {
  try {
    return read(cell);
  } catch (fault) {
    return fault.code;
  }
};

const reads = (name, read, cases) =>
  test(name, () => {
    for (const [expected, ...cells] of cases) {
      cells.forEach((cell) =>
        assert.equal(outcomeOf(read, cell), expected, String(cell)),
      );
    }
  });

reads('prices are read in either style, and never guessed', readReais, [
  [
    943,
    '9,43',
    '9.43',
    9.43,
    9.430000000000001,
    ' R$ 9,43 ',
    '9,43*',
    '9.43E+00',
    '9.4300',
  ],
  [123450, '1.234,50', '1,234.50', '1 234,5', 'R$\u00a01.234,50', 1234.5],
  ['cell_ambiguous_amount', '1.234', '1,234'],
  ['cell_became_date', new Date('2025-04-30'), '30/04/2025', '12/mai'],
  ['price_invalid', '-3,00', 'about 9', '1.23.4', 1.234, 'NaN'],
  ['cell_lost_digits', '1,18E+03'],
  ['cell_error', '#DIV/0!', '#N/D'],
]);

reads('cents are whole', readCents, [
  [5000, '5000', 5000, '5000.0'],
  ['cell_not_cents', '50,00', '5.000', 50.5],
]);

reads('a fraction is not taken for a percentage', readPercent, [
  [30, '30', '30%', '30,00 %', 30],
  ['discount_invalid', 0.3, '0,3', '-5'],
]);

reads('dates are day first, ISO or Excel’s', readDate, [
  [
    '1990-05-10',
    '10/05/1990',
    '10.5.1990',
    '1990-05-10',
    '1990/5/10',
    '10051990',
    '19900510',
  ],
  [
    '1990-05-10',
    33003,
    '33003',
    new Date('1990-05-10'),
    '10/05/1990 00:00:00',
    '1990-05-10T00:00:00Z',
  ],
  ['1990-05-10', '10-mai-1990', '10 de maio de 1990', 'May 10, 1990'],
  ['cell_short_year', '10/05/90'],
  ['date_invalid', '31/02/1990', '1990', '05/1990', '10 xyz 1990'],
]);

reads(
  'a file with month-first dates keeps only its certain ones',
  (cell) => readDate(cell, {hasMonthFirstDates: true}),
  [
    ['cell_month_first', '05/10/1990', '12/31/2027'],
    ['1990-05-05', '05/05/1990', '1990-05-05'],
  ],
);

reads('a code that a spreadsheet rounded is refused', readCode, [
  [
    '505113100020405',
    505113100020405,
    '="505113100020405"',
    '505113100020405.0',
  ],
  ['7897337705905', '7.897.337.705.905', '7,897337705905E+12'],
  ['cell_lost_digits', '5,05113E+14', 7000123456780000],
]);

reads('text loses an export’s apostrophe, and damage is reported', readText, [
  ['=1+1', "'=1+1"],
  ["'Tis", "'Tis"],
  ['João', 'Joa\u0303o', '\u200bJoão\u00a0'],
  ['cell_garbled', 'Jo\ufffdo', 'JoÆo', 'Jo‹o', 'a\0b'],
]);

reads('yes and no are read in both languages', readYesNo, [
  [true, 'Sim', 'TRUE', 1, 'VERDADEIRO'],
  [false, 'Não', 'nao', 0, 'FALSO'],
  ['cell_not_yes_no', 'talvez'],
]);
