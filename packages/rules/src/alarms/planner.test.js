import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  THREE_TIMES,
  bookOf,
  local,
  manyAlarms,
  momentAt,
} from '../../testing/alarms.js';
import {DAY} from '../dates.js';
import {answer} from './answers.js';
import {doseBehind} from './notificationIds.js';
import {PLATFORM_LIMITS, planNotifications} from './planner.js';

const {android, ios} = PLATFORM_LIMITS;
const MORNING = momentAt('2027-03-01T07:00');
const plan = (book, limits, moment = MORNING) =>
  planNotifications(book, moment, limits);
const repeatsOf = ({notifications}) => notifications.map(({repeat}) => repeat);

test('open-ended alarms repeat on iOS, and are one-shots on Android', () => {
  const book = bookOf([{}, {id: 'b', repeat: 'custom', days: [2, 4]}]);
  assert.deepEqual(repeatsOf(plan(book, ios)), ['daily', 'weekly', 'weekly']);
  assert.equal(plan(book, ios).runsOutAt, null);
  assert.ok(repeatsOf(plan(book, android)).every((repeat) => !repeat));
});

test('iOS gets no repeat that would ring before the start, after the end, or for a dose done early', () => {
  const doneEarly = answer(
    bookOf([{}]),
    {alarmId: 'a', slot: '2027-03-01T08:00', action: 'done'},
    MORNING,
  );
  for (const book of [
    bookOf([{startDate: '2027-03-02'}]),
    bookOf([{pausedUntil: '2027-03-02'}]),
    doneEarly,
  ]) {
    const [first] = plan(book, ios).notifications;
    assert.deepEqual(
      [first.at, first.repeat],
      [local('2027-03-02T08:00'), undefined],
    );
    assert.deepEqual(repeatsOf(plan(book, ios, momentAt('2027-03-01T09:00'))), [
      'daily',
    ]);
  }
  assert.deepEqual(repeatsOf(plan(bookOf([{courseDays: 2}]), ios)), [
    undefined,
    undefined,
  ]);
});

test('a press on a repeat means its latest ring', () => {
  const [daily, weekly] = plan(
    bookOf([{}, {id: 'b', repeat: 'custom', days: [2]}]),
    ios,
  ).notifications;
  const slotAt = ({id}, wall) =>
    doseBehind({id, zone: MORNING.zone}, local(wall), MORNING.zone).slot;
  assert.equal(slotAt(daily, '2027-03-20T08:00'), '2027-03-20T08:00');
  assert.equal(slotAt(daily, '2027-03-20T07:59'), '2027-03-19T08:00');
  assert.equal(slotAt(weekly, '2027-03-20T12:00'), '2027-03-16T08:00');
});

for (const [platform, limits] of Object.entries(PLATFORM_LIMITS)) {
  test(`a crowded plan on ${platform} keeps the snooze, the reminder and the nearest doses`, () => {
    const moment = momentAt('2027-03-01T08:01');
    const crowded = bookOf(
      manyAlarms(30, {times: THREE_TIMES, courseDays: 60, remindAgain: true}),
    );
    const book = {
      ...answer(
        crowded,
        {alarmId: 'm0', slot: '2027-03-01T08:00', action: 'snooze'},
        moment,
      ),
      reminders: [
        {id: 's', at: moment.now + DAY, startsAt: moment.now + 2 * DAY},
      ],
    };
    const {notifications, runsOutAt} = plan(book, limits, moment);
    const ofKind = (...kinds) =>
      notifications.filter(({kind}) => kinds.includes(kind));
    const announced = ofKind('dose', 'group').flatMap(({doses}) => doses);

    assert.ok(notifications.length <= limits.pending);
    assert.deepEqual(
      ['snooze', 'renew'].map((kind) => ofKind(kind).length),
      [1, 1],
    );
    assert.equal(
      ofKind('reminder').length,
      runsOutAt > moment.now + DAY ? 1 : 0,
    );
    assert.equal(
      announced.filter(({wall}) => wall === '2027-03-01T14:00').length,
      30,
    );
    assert.ok(announced.every(({dueAt}) => dueAt < ofKind('renew')[0].at));
    assert.ok(ofKind('renew')[0].at < runsOutAt);
  });
}

test('second reminders never cost a dose its place or cause a warning', () => {
  const planned = plan(
    bookOf(manyAlarms(8, {times: THREE_TIMES, remindAgain: true})),
    ios,
  );
  assert.equal(repeatsOf(planned).filter(Boolean).length, 24);
  assert.ok(planned.notifications.some(({kind}) => kind === 'again'));
  assert.equal(planned.runsOutAt, null);
});

test('more different times than iOS can repeat end in a warning', () => {
  const alarms = manyAlarms(30).map(({id}, index) => ({
    id,
    times: ['08', '14', '20'].map((hour) => `${hour}:${index + 10}`),
  }));
  const {notifications, runsOutAt} = plan(bookOf(alarms), ios);
  assert.ok(notifications.length <= ios.pending);
  assert.ok(notifications.find(({kind}) => kind === 'renew').at < runsOutAt);
});
