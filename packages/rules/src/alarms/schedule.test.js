import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ZONE, alarmOf, bookOf, local} from '../../testing/alarms.js';
import {dosesAfter, takeDoses} from './schedule.js';

const next = (changes, count, {after = '2027-03-01T07:00', zone = ZONE} = {}) =>
  takeDoses(dosesAfter(bookOf([changes]).alarms[0], local(after), zone), {
    count,
  }).map(({wall}) => wall.slice(5).replace('T', ' '));

// 1 March 2027 is a Monday.
for (const [name, changes, expected] of [
  ['once', {repeat: 'once'}, '03-01 08:00'],
  [
    'twice a day',
    {times: ['20:00', '08:00']},
    '03-01 08:00, 03-01 20:00, 03-02 08:00, 03-02 20:00',
  ],
  [
    'on weekdays',
    {repeat: 'weekdays', startDate: '2027-03-04'},
    '03-04 08:00, 03-05 08:00, 03-08 08:00, 03-09 08:00',
  ],
  [
    'on chosen days',
    {repeat: 'custom', days: [3, 0]},
    '03-03 08:00, 03-07 08:00, 03-10 08:00, 03-14 08:00',
  ],
  [
    'every 3 days',
    {repeat: 'days', everyDays: '3'},
    '03-01 08:00, 03-04 08:00, 03-07 08:00, 03-10 08:00',
  ],
  [
    '2 days on and 3 off',
    {repeat: 'cycle', daysOn: 2, daysOff: 3},
    '03-01 08:00, 03-02 08:00, 03-06 08:00, 03-07 08:00',
  ],
  [
    'every 36 hours',
    {repeat: 'hours', everyHours: 36},
    '03-01 08:00, 03-02 20:00, 03-04 08:00, 03-05 20:00',
  ],
  ['for 2 days', {courseDays: 2}, '03-01 08:00, 03-02 08:00'],
  [
    'until a date',
    {endDate: '2027-03-03'},
    '03-01 08:00, 03-02 08:00, 03-03 08:00',
  ],
  [
    'after a pause, in step',
    {repeat: 'days', everyDays: 3, pausedUntil: '2027-03-05', courseDays: 10},
    '03-07 08:00, 03-10 08:00',
  ],
]) {
  test(`rings ${name}`, () =>
    assert.equal(next(changes, 4).join(', '), expected));
}

test('every 8 hours for 7 days is 21 doses, whenever it starts', () => {
  const doses = next(
    {repeat: 'hours', everyHours: 8, times: ['14:00'], courseDays: 7},
    99,
  );
  assert.equal(doses.length, 21);
  assert.equal(doses.at(-1), '03-08 06:00');
});

test('an alarm set for the current minute rolls forward', () => {
  assert.deepEqual(next({}, 1, {after: '2027-03-01T08:00:20'}), [
    '03-02 08:00',
  ]);
});

test('in another zone a daily alarm keeps its time, and an hourly course its interval', () => {
  const zone = 'America/Manaus';
  assert.deepEqual(next({}, 1, {zone}), ['03-01 08:00']);
  assert.deepEqual(next({repeat: 'hours', everyHours: 8}, 2, {zone}), [
    '03-01 07:00',
    '03-01 15:00',
  ]);
});

test('a schedule that makes no sense is refused at its field', () => {
  for (const [changes, field, code] of [
    [{title: '  '}, 'title', 'alarm_title_required'],
    [{times: ['08:00', '08:00']}, 'times', 'alarm_time_repeated'],
    [{times: ['24:00']}, 'times', 'alarm_time_required'],
    [{repeat: 'custom', days: []}, 'days', 'alarm_days_required'],
    [
      {repeat: 'hours', everyHours: '0'},
      'everyHours',
      'alarm_every_hours_invalid',
    ],
    [
      {repeat: 'days', everyDays: '2,5'},
      'everyDays',
      'alarm_every_days_invalid',
    ],
    [{endDate: '2027-02-28'}, 'endDate', 'alarm_ends_before_start'],
    [{startDate: '2027-02-30'}, 'startDate', 'alarm_date_required'],
    [
      {stock: {left: '', perDose: '0,5', warnAt: '7'}},
      'stock',
      'alarm_units_invalid',
    ],
  ]) {
    assert.throws(
      () => alarmOf(changes),
      ({issues}) =>
        issues.length === 1 &&
        issues[0].path[0] === field &&
        issues[0].message === code,
      code,
    );
  }
});
