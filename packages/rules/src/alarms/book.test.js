import assert from 'node:assert/strict';
import {test} from 'node:test';
import {bookOf, local, momentAt} from '../../testing/alarms.js';
import {answer, takeInPresses} from './answers.js';
import {advance, nextDoses} from './book.js';
import {deleteAlarm, saveAlarm} from './edits.js';
import {needsRefill} from './stock.js';
import {dayOf, whatIsNext} from './timeline.js';

const at = (time, day = '01', zone) => momentAt(`2027-03-${day}T${time}`, zone);
const DOSE = {alarmId: 'a', slot: '2027-03-01T08:00'};
const press = (book, action, time, dose = DOSE) =>
  answer(book, {...dose, action}, at(time));
const edit = (book, changes, time) =>
  saveAlarm(book, {id: 'a', ...changes}, at(time));
const results = ({log}) => log.map(({result}) => result);
const statuses = (book, moment) =>
  dayOf(book, moment).flatMap(({wall, doses}) =>
    doses.map(({status}) => `${wall.slice(11)} ${status}`),
  );
const nextWall = (book, moment) =>
  nextDoses(book, book.alarms[0], moment, 1)[0].wall;

test('a dose is missed 60 minutes after it last rang', () => {
  const book = bookOf([{}]);
  assert.deepEqual(statuses(book, at('07:59')), ['08:00 upcoming']);
  assert.deepEqual(statuses(book, at('08:59:59')), ['08:00 due']);
  assert.deepEqual(statuses(book, at('09:00')), ['08:00 missed']);
  const snoozed = press(book, 'snooze', '08:30');
  assert.deepEqual(statuses(snoozed, at('08:39')), ['08:00 snoozed']);
  assert.deepEqual(statuses(snoozed, at('09:39')), ['08:00 due']);
  assert.deepEqual(statuses(snoozed, at('09:40')), ['08:00 missed']);
  assert.deepEqual(statuses(bookOf([{remindAgain: true}]), at('09:14')), [
    '08:00 due',
  ]);
});

test('misses are logged for days when the app never ran', () => {
  assert.deepEqual(results(advance(bookOf([{}]), at('08:30', '04'))), [
    'missed',
    'missed',
    'missed',
  ]);
});

test('the log only grows: snooze, miss, late Done and undo are all rows', () => {
  let book = press(bookOf([{}]), 'snooze', '08:01');
  book = press(press(book, 'done', '10:00'), 'undo', '10:00');
  assert.deepEqual(results(book), ['snoozed', 'missed', 'done', 'undone']);
  assert.deepEqual(statuses(book, at('10:01')), ['08:00 missed']);
});

test('a doubled press is logged once, and marks no other dose', () => {
  let book = bookOf([{}, {id: 'b'}]);
  for (const action of ['snooze', 'snooze', 'done', 'done', 'snooze']) {
    book = press(book, action, '08:01');
  }
  assert.deepEqual(results(book), ['snoozed', 'done']);
  assert.deepEqual(statuses(book, at('08:02')), ['08:00 done', '08:00 due']);
});

test('a journal read days later counts each press as of when it was made, once', () => {
  const presses = [
    {...DOSE, id: '1', action: 'done', at: local('2027-03-01T08:02')},
  ];
  const book = takeInPresses(bookOf([{}]), presses, at('07:00', '02'));
  assert.deepEqual(results(book), ['done']);
  const undone = answer(book, {...DOSE, action: 'undo'}, at('07:01', '02'));
  assert.deepEqual(
    takeInPresses(undone, presses, at('07:02', '02')).log,
    undone.log,
  );
});

test('a dose done early does not ring, unless that is undone', () => {
  const book = press(bookOf([{}]), 'done', '07:30');
  assert.equal(nextWall(book, at('07:31')), '2027-03-02T08:00');
  assert.deepEqual(results(advance(book, at('12:00'))), ['done']);
  assert.equal(nextWall(press(book, 'undo', '07:40'), at('07:41')), DOSE.slot);
});

test('editing, pausing or deleting leaves the past as it was', () => {
  const later = at('12:00', '03');
  const {log} = advance(bookOf([{}]), later);
  for (const changes of [
    {times: ['06:00']},
    {enabled: false},
    {pausedUntil: '2027-04-01'},
  ]) {
    assert.deepEqual(
      saveAlarm(bookOf([{}]), {id: 'a', ...changes}, later).log,
      log,
    );
  }
  assert.deepEqual(deleteAlarm(bookOf([{}]), 'a', later).log, log);
});

test('days when an alarm was off, or did not exist, are not misses', () => {
  const off = edit(
    bookOf([{startDate: '2027-01-01'}]),
    {enabled: false},
    '07:30',
  );
  const on = saveAlarm(off, {id: 'a', enabled: true}, at('12:00', '05'));
  assert.deepEqual(advance(on, at('13:00', '05')).log, []);
});

test('moving or renaming a dose already taken does not ask for it again today', () => {
  const taken = press(bookOf([{times: ['08:00', '20:00']}]), 'done', '08:05');
  const moved = edit(
    edit(taken, {times: ['09:00', '20:00']}, '08:30'),
    {times: ['10:00', '21:00']},
    '08:31',
  );
  assert.deepEqual(statuses(moved, at('12:00')), [
    '08:00 done',
    '21:00 upcoming',
  ]);
  assert.equal(nextWall(moved, at('23:00')), '2027-03-02T10:00');
  assert.equal(
    nextWall(edit(taken, {title: 'New'}, '08:30'), at('08:30')),
    '2027-03-01T20:00',
  );
  assert.equal(
    nextWall(edit(taken, {times: ['21:00']}, '08:30'), at('08:30')),
    '2027-03-01T21:00',
  );
  assert.equal(
    nextWall(edit(taken, {times: ['08:00', '09:00']}, '08:30'), at('08:30')),
    '2027-03-01T09:00',
  );
});

test('flying west does not repeat a dose, and flying east does not skip one', () => {
  const west = at('08:30', '01', 'America/Rio_Branco');
  const taken = advance(press(bookOf([{}]), 'done', '08:05'), west);
  assert.equal(nextWall(taken, west), '2027-03-02T08:00');
  assert.equal(taken.movedFromZone, 'America/Sao_Paulo');

  const east = at('07:30', '01', 'Europe/Lisbon');
  const {open, log} = advance(bookOf([{times: ['08:00', '09:00']}]), east);
  assert.deepEqual(
    open.map(({wall, ring}) => [wall, ring?.kind]),
    [['2027-03-01T09:00', 'late']],
  );
  assert.deepEqual(results({log}), ['missed']);
});

test('a journey adds no dose to the last day of a course that is over', () => {
  const book = bookOf([
    {repeat: 'hours', everyHours: 17, endDate: '2027-03-01'},
  ]);
  const {log} = advance(book, at('03:00', '02', 'America/Rio_Branco'));
  assert.deepEqual(
    log.map(({wall}) => wall),
    ['2027-03-01T08:00'],
  );
});

test('a dose still rings after the clock was set ahead by mistake and put back', () => {
  const book = advance(advance(bookOf([{}]), at('08:30', '20')), at('07:10'));
  assert.deepEqual(statuses(book, at('07:10')), ['08:00 upcoming']);
  assert.deepEqual(statuses(book, at('08:10')), ['08:00 due']);
});

test("last night's dose stays on Today while it waits", () => {
  const book = bookOf([{times: ['23:45']}]);
  assert.deepEqual(statuses(book, at('00:10', '02')), [
    '23:45 due',
    '23:45 upcoming',
  ]);
  assert.equal(whatIsNext(book, at('00:10', '02')).isDue, true);
});

test('stock goes down once for each Done, and comes back on undo', () => {
  const left = (book) => book.alarms[0].stock.left;
  const book = bookOf([{stock: {left: '8', perDose: '1,5', warnAt: '7'}}]);
  const taken = press(press(book, 'done', '08:01'), 'done', '08:02');
  assert.equal(left(taken), 6.5);
  assert.equal(needsRefill(book.alarms[0], at('08:00')), false);
  assert.equal(needsRefill(taken.alarms[0], at('08:03')), true);
  assert.equal(left(press(taken, 'undo', '08:03')), 8);
  const recounted = edit(
    taken,
    {stock: {left: 30, perDose: 1, warnAt: 7}},
    '08:10',
  );
  assert.equal(left(press(recounted, 'undo', '08:11')), 30);
});

test('no refill is asked for when what is left finishes the course', () => {
  const course = (left) =>
    bookOf([{courseDays: 3, stock: {left, perDose: 1, warnAt: 7}}]).alarms[0];
  assert.equal(needsRefill(course(3), at('07:00')), false);
  assert.equal(needsRefill(course(2), at('07:00')), true);
});
