import assert from 'node:assert/strict';
import {test} from 'node:test';
import {bookOf, livedExport, momentAt} from '../../testing/alarms.js';
import {
  readTransfer,
  splitTransfer,
  takeInTransfer,
  writeTransfer,
} from './transfer.js';

const MOMENT = momentAt('2027-03-01T12:00');
const TEXT = livedExport(
  [
    {title: 'Losartana', stock: {left: 9, perDose: 0.5, warnAt: 2}},
    {id: 'b', type: 'pressure'},
    {id: 'c', repeat: 'hours', everyHours: 8},
  ],
  10,
  MOMENT.now,
);

const spoiled = (spoil) => {
  const file = JSON.parse(TEXT);
  spoil(file);
  return JSON.stringify(file);
};
const importInto = (book) =>
  takeInTransfer(
    book,
    splitTransfer(book, readTransfer(TEXT), MOMENT.now),
    MOMENT,
  );

test('a file reads back as it was written', () => {
  const {alarms, log} = readTransfer(TEXT);
  assert.deepEqual(
    JSON.parse(writeTransfer(alarms, log, MOMENT.now)),
    JSON.parse(TEXT),
  );
});

test('a wrong file is refused, with the reason', () => {
  for (const [text, code] of [
    ['', 'alarm_file_wrong'],
    ['null', 'alarm_file_wrong'],
    ['{"alarms":[],"log":[]}', 'alarm_file_wrong'],
    [TEXT.slice(0, -9), 'alarm_file_wrong'],
    [spoiled((file) => (file.version = 2)), 'alarm_file_newer'],
    [spoiled((file) => (file.alarms[2].everyHours = 0)), 'alarm_file_damaged'],
    [
      spoiled((file) => (file.alarms[2].firstDoseAt = null)),
      'alarm_file_damaged',
    ],
    [spoiled((file) => file.alarms.push(file.alarms[0])), 'alarm_file_damaged'],
    [spoiled((file) => file.alarms.pop()), 'alarm_file_damaged'],
    [
      spoiled((file) => (file.log[0].wall = '2027-13-01T08:00')),
      'alarm_file_damaged',
    ],
  ]) {
    assert.throws(() => readTransfer(text), {code});
  }
});

test('importing twice adds nothing', () => {
  const once = importInto(bookOf([], MOMENT));
  assert.equal(once.alarms.length, 3);
  assert.deepEqual(importInto(once).alarms, once.alarms);
  assert.deepEqual(importInto(once).log, once.log);
});

test('an alarm already typed in again comes switched off', () => {
  const {alarms} = importInto(
    bookOf([{id: 'new', title: 'losartana'}], MOMENT),
  );
  assert.deepEqual(
    alarms.map(({enabled}) => enabled),
    [true, false, true, true],
  );
});
