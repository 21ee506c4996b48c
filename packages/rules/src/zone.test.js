import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  addMonths,
  datesOfMonth,
  instantOf,
  keepsOffsetForAYear,
  wallAt,
  weekdayOf,
} from './zone.js';

const NEW_YORK = 'America/New_York';
const utc = (wall, zone) => new Date(instantOf(wall, zone)).toISOString();

test('a wall time goes to its instant and back', () => {
  assert.equal(
    utc('2027-03-01T22:00', 'America/Sao_Paulo'),
    '2027-03-02T01:00:00.000Z',
  );
  assert.equal(
    utc('2027-03-01T00:00', 'Asia/Kathmandu'),
    '2027-02-28T18:15:00.000Z',
  );
  assert.equal(
    wallAt(Date.parse('2027-03-02T01:00Z'), 'America/Rio_Branco'),
    '2027-03-01T20:00',
  );
});

test('a skipped time moves forward, and a repeated one is the first', () => {
  assert.equal(
    wallAt(instantOf('2027-03-14T02:30', NEW_YORK), NEW_YORK),
    '2027-03-14T03:30',
  );
  assert.equal(utc('2027-03-14T08:00', NEW_YORK), '2027-03-14T12:00:00.000Z');
  assert.equal(utc('2027-11-07T01:30', NEW_YORK), '2027-11-07T05:30:00.000Z');
  assert.equal(
    utc('2018-11-04T00:30', 'America/Sao_Paulo'),
    '2018-11-04T03:30:00.000Z',
  );
});

test('knows which zones change their clocks', () => {
  const now = Date.parse('2027-01-01');
  assert.equal(keepsOffsetForAYear(now, 'America/Manaus'), true);
  assert.equal(keepsOffsetForAYear(now, NEW_YORK), false);
});

test('a zone that Intl refuses is read as the local one', () => {
  const noon = new Date(2027, 2, 1, 12).getTime();
  assert.equal(wallAt(noon, 'Nowhere/Unknown'), '2027-03-01T12:00');
});

test('counts in calendar months and weeks', () => {
  assert.equal(addMonths('2027-01', -2), '2026-11');
  assert.equal(datesOfMonth('2028-02').at(-1), '2028-02-29');
  assert.equal(weekdayOf('2027-03-07'), 0);
});
