import {Platform} from 'react-native';
import {
  THREE_TIMES,
  ZONE,
  alarmOf,
  manyAlarms,
} from '../../../../../packages/rules/testing/alarms';
import {expectedDoses} from '../../../testing/notifee/expected';
import {addAlarms, app, change, newPhone} from '../../../testing/notifee/phone';
import {simulate} from '../../../testing/notifee/simulation';
import {INEXACT_DELAY, runUntil, system} from '../../../testing/notifee/system';

// ALARM_SEEDS=40 (or 41-80) runs that many lives of 90 days, in place of the short set.
const [LAST_SEED, FIRST_SEED = 1] = (process.env.ALARM_SEEDS ?? '0')
  .split('-')
  .map(Number)
  .reverse();
const LIVES = LAST_SEED
  ? Array.from(
      {length: LAST_SEED - FIRST_SEED + 1},
      (_, index) => FIRST_SEED + index,
    ).map((seed) => ({
      seed,
      alarmCount: 30 - (((seed - 1) * 7) % 30),
      days: 90,
    }))
  : [
      {seed: 4, alarmCount: 30, days: 10},
      {seed: 5, alarmCount: 12, days: 15},
      {seed: 7, alarmCount: 3, days: 30},
    ];

// Android plans afresh at every ring, so a week already turns its plan over.
const DAYS_UNOPENED = Platform.OS === 'ios' || LAST_SEED ? 90 : 8;

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const LONG_ENOUGH = 20 * MINUTE;

const ringsSaying = (words) =>
  system.rung.filter(({notification}) => words.test(notification.body));
const titleOf = ({title, time}) => `${title} · ${time}`;

// Strikes out each expected ring against what rang, going only by the words that
// the member would read. A shared notification stands for as many as it says.
const compare = (expected, rings, lateness = 0) => {
  const unclaimed = rings.flatMap(({at, notification: {title}}) =>
    Array.from({length: Number(/^(\d+) alarms/.exec(title)?.[1] ?? 1)}, () => ({
      at,
      title,
    })),
  );
  const isSilent = (matches) => (one) => {
    const index = unclaimed.findIndex(
      ({at, title}) =>
        at >= one.at && at <= one.at + lateness && matches(title, one),
    );
    return index < 0 || !unclaimed.splice(index, 1);
  };
  const silent = expected
    .filter(isSilent((title, one) => title === one.title))
    .filter(isSilent((title) => /^\d+ alarms/.test(title)));
  const dated = ({title, at}) => `${title} at ${new Date(at).toISOString()}`;
  return {silent: silent.map(dated), extra: unclaimed.map(dated)};
};

const ONCE_EACH = {silent: [], extra: []};
const announced = (doses, lateness) =>
  compare(
    doses.map((dose) => ({title: titleOf(dose), at: dose.at})),
    ringsSaying(/^It is time|time zone skipped/),
    lateness,
  );

const leaveUnopened = async (alarms, days) => {
  await newPhone();
  await change('titlesShownSet', true);
  await addAlarms(...alarms);
  const start = Date.now();
  await runUntil(start + days * DAY);
  return alarms.flatMap((one) =>
    expectedDoses({...alarmOf(one), startZone: ZONE}, start, Date.now(), ZONE),
  );
};

afterEach(() => jest.useRealTimers());

test.each(LIVES)(
  'seed $seed: $alarmCount alarms over $days days announce every dose once, and nothing else',
  async (life) => {
    const {doses, snoozes, donePresses} = await simulate(life);
    // Android without exact alarms, or iOS in the hour that a clock change repeats.
    const lateness = Platform.OS === 'android' ? INEXACT_DELAY : 60 * MINUTE;

    expect(doses.length).toBeGreaterThan(0);
    expect(
      announced(
        doses.filter(({audible}) => audible),
        lateness,
      ),
    ).toEqual(ONCE_EACH);
    expect(
      compare(
        snoozes.map(({title, at}) => ({title, at: at + 10 * MINUTE})),
        ringsSaying(/^You snoozed/),
        lateness,
      ),
    ).toEqual(ONCE_EACH);
    const ringsAfterDone = donePresses.filter(({title, at, ring}) =>
      system.rung
        .slice(ring)
        .some(
          (later) =>
            later.notification.title === title &&
            later.at > at &&
            later.at < at + 30 * MINUTE,
        ),
    );
    expect(ringsAfterDone).toEqual([]);
    expect(system.dropped).toEqual([]);

    const log = await app.readWholeLog();
    const count = (wanted) =>
      log.filter(({result}) => result === wanted).length;
    const recorded = new Set(
      [...log, ...app.currentBook().open].map(
        ({alarmId, slot}) => `${alarmId} ${slot}`,
      ),
    );
    expect([...recorded].sort()).toEqual(doses.map(({key}) => key).sort());
    expect(count('snoozed')).toBe(snoozes.length);
    expect(count('done')).toBe(donePresses.length);
  },
  LONG_ENOUGH,
);

test(
  `eight medicines three times a day ring for ${DAYS_UNOPENED} days unopened, each with its own buttons and no warning`,
  async () => {
    const doses = await leaveUnopened(
      manyAlarms(8, {times: THREE_TIMES}),
      DAYS_UNOPENED,
    );
    expect(doses).toHaveLength(8 * 3 * DAYS_UNOPENED);
    expect(announced(doses)).toEqual(ONCE_EACH);
    expect(system.rung.map(({notification}) => notification.body)).toEqual(
      doses.map(() => 'It is time.'),
    );
    expect(system.dropped).toEqual([]);
    expect(app.planStatus.get()).toEqual({runsOutAt: null});
  },
  LONG_ENOUGH,
);

test.each([
  ['every 8 hours', manyAlarms(8, {repeat: 'hours', everyHours: 8})],
  [
    'on weekdays, too many for a trigger each',
    manyAlarms(20, {repeat: 'weekdays', times: THREE_TIMES}),
  ],
])('open-ended alarms %s keep ringing unopened', async (_, alarms) => {
  const doses = await leaveUnopened(alarms, DAYS_UNOPENED);
  expect(announced(doses)).toEqual(ONCE_EACH);
  expect(ringsSaying(/no room/)).toEqual([]);
});

test('a course too long for the system warns before it runs out, where the app is not woken', async () => {
  const doses = await leaveUnopened(
    manyAlarms(2, {times: THREE_TIMES, courseDays: 25}),
    30,
  );
  const [warning, ...further] = ringsSaying(/no room/);
  expect(Boolean(warning)).toBe(Platform.OS === 'ios');
  expect(further).toEqual([]);
  expect(system.rung.at(-1).at).toBe(warning?.at ?? doses.at(-1).at);
  expect(
    announced(doses.filter(({at}) => at < (warning?.at ?? Infinity))),
  ).toEqual(ONCE_EACH);
});
