import {disk} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {keychain} from 'react-native-keychain';
import {locale} from 'react-native-localize';
import {local, manyAlarms} from '../../../../../packages/rules/testing/alarms';
import {
  addAlarms,
  app,
  change,
  newPhone,
  openApp,
  restartApp,
  resultsInLog,
} from '../../../testing/notifee/phone';
import {
  allowExactAlarms,
  buttonsOf,
  pressNotification,
  reboot,
  runUntil,
  swipeAway,
  system,
} from '../../../testing/notifee/system';

const isAndroid = Platform.OS === 'android';
const at = (time, day = '01') => local(`2027-03-${day}T${time}`);
const rungAt = () => system.rung.map((ring) => ring.at);
const lastRing = () => system.rung.at(-1);
const press = (title) => pressNotification(lastRing().id, title);

beforeEach(() => newPhone('2027-03-01T07:58'));
afterEach(() => jest.useRealTimers());

test('check 5: with the app closed, Snooze rings again in 10 minutes and is logged', async () => {
  await addAlarms({});
  restartApp();
  await runUntil(at('08:00'));
  expect(buttonsOf(lastRing().notification).map(({title}) => title)).toEqual([
    'Done',
    'Snooze 10 min',
  ]);
  restartApp();
  await press('Snooze 10 min');
  await runUntil(at('08:10'));
  expect(await resultsInLog()).toEqual(['snoozed']);
  await press('Done');
  await runUntil(at('08:00', '02'));
  expect(rungAt()).toEqual([at('08:00'), at('08:10'), at('08:00', '02')]);
  expect(await resultsInLog()).toEqual(['snoozed', 'done']);
});

test('with the keychain locked, Snooze and Done work, and are logged once it opens', async () => {
  await addAlarms({
    remindAgain: true,
    stock: {left: 10, perDose: 1, warnAt: 0},
  });
  const saved = disk.items.get('alarms/alarms');
  keychain.locked = true;
  restartApp();
  await runUntil(at('08:01'));
  await press('Snooze 10 min');
  await runUntil(at('08:12'));
  await press('Done');
  await runUntil(at('12:00'));
  expect(rungAt()).toEqual([at('08:00'), at('08:11')]);
  expect(disk.items.get('alarms/alarms')).toBe(saved);

  keychain.locked = false;
  await openApp();
  restartApp();
  await openApp();
  expect(await resultsInLog()).toEqual(['snoozed', 'done']);
  expect(app.currentBook().alarms[0].stock.left).toBe(9);
});

test('a snooze pressed in mid-second rings once, with the app in front', async () => {
  await addAlarms({});
  system.inFront = true;
  await runUntil(at('08:00') + 700);
  await press('Snooze 10 min');
  await runUntil(at('08:30'));
  expect(rungAt()).toEqual([at('08:00'), at('08:10:01')]);
});

test('a press on a full disk is kept until it can be saved', async () => {
  await addAlarms({});
  await runUntil(at('08:00'));
  jest.spyOn(console, 'error').mockImplementation(() => {});
  disk.full = true;
  await press('Done');
  disk.full = false;
  await openApp();
  restartApp();
  await openApp();
  expect(await resultsInLog()).toEqual(['done']);
});

test('the second reminder rings only for the dose that got no answer', async () => {
  await addAlarms({remindAgain: true}, {id: 'b', remindAgain: true});
  await runUntil(at('08:01'));
  await press('Done');
  await runUntil(at('12:00'));
  await openApp();
  const [unanswered, , again, ...further] = system.rung;
  expect([again.at, again.notification.title]).toEqual([
    at('08:15'),
    unanswered.notification.title,
  ]);
  expect(further).toEqual([]);
  expect([...system.shown.keys()]).toEqual([again.id]);
  expect(await resultsInLog()).toEqual(['done', 'missed']);
});

test('changing the time removes the old trigger and its snooze', async () => {
  await addAlarms({});
  await runUntil(at('08:00'));
  await press('Snooze 10 min');
  await change('alarmSaved', {id: 'a', times: ['09:30']});
  await runUntil(at('12:00', '02'));
  expect(rungAt()).toEqual([at('08:00'), at('09:30'), at('09:30', '02')]);
});

test('100 quick edits leave only the last, and reconciling again changes nothing', async () => {
  await addAlarms({});
  await Promise.all(
    Array.from({length: 100}, (_, index) =>
      change('alarmSaved', {id: 'a', times: [`${10 + (index % 12)}:00`]}),
    ),
  );
  const triggers = [...system.triggers.values()];
  await openApp();
  expect(
    triggers.filter(
      (entry) => system.triggers.get(entry.notification.id) !== entry,
    ),
  ).toEqual([]);
  await runUntil(at('23:59'));
  expect(rungAt()).toEqual([at('13:00')]);
});

test('after a change of zone the time of day holds, and a snooze keeps its 10 minutes', async () => {
  await addAlarms({});
  await runUntil(at('08:00'));
  await press('Snooze 10 min');
  locale.timeZone = 'America/Manaus';
  await openApp();
  await runUntil(at('12:00', '02'));
  expect(rungAt()).toEqual([at('08:00'), at('08:10'), at('09:00', '02')]);
});

test('a journey west with the app unopened loses no dose', async () => {
  await addAlarms({});
  locale.timeZone = 'America/Rio_Branco';
  await runUntil(at('09:30'));
  await openApp();
  await runUntil(at('12:00', '02'));
  // Android learns of the journey when the first alarm wakes the app.
  expect(rungAt()).toEqual([
    at(isAndroid ? '08:00' : '10:00'),
    at('10:00', '02'),
  ]);
});

describe('a dose that rang unanswered before a journey west', () => {
  const SAME_DAY_THERE = at('10:00');
  const NEXT_DAY_THERE = at('10:00', '02');
  const journey = async ({before, after}) => {
    await addAlarms({});
    await runUntil(at('08:25'));
    await before?.();
    locale.timeZone = 'America/Rio_Branco';
    await after?.();
    await runUntil(at('12:00', '02'));
    await openApp();
    return rungAt().slice(1);
  };

  test('does not ring again once the app has run there', async () => {
    expect(await journey({after: openApp})).toEqual([NEXT_DAY_THERE]);
    expect(await resultsInLog()).toEqual(['missed', 'missed']);
  });

  test('nor if its notification was swiped away', async () => {
    const before = () => swipeAway(lastRing().id);
    expect(await journey({before, after: openApp})).toEqual([NEXT_DAY_THERE]);
  });

  test("is the one that Done marks there, and not yesterday's", async () => {
    expect(await journey({after: () => press('Done')})).toEqual([
      NEXT_DAY_THERE,
    ]);
    expect(await app.readWholeLog()).toMatchObject([
      {slot: '2027-03-01T08:00', result: 'done'},
      {slot: '2027-03-02T08:00', result: 'missed'},
    ]);
  });

  test('on iOS rings again if the app never runs there, and is still one dose', async () => {
    expect(await journey({})).toEqual(
      isAndroid ? [at('08:00', '02')] : [SAME_DAY_THERE, NEXT_DAY_THERE],
    );
    expect(await resultsInLog()).toEqual(['missed', 'missed']);
  });

  test('on iOS rings again if "Clear all" left no trace of it', async () => {
    const before = () => system.shown.clear();
    expect(await journey({before, after: openApp})).toEqual(
      isAndroid ? [NEXT_DAY_THERE] : [SAME_DAY_THERE, NEXT_DAY_THERE],
    );
  });
});

test('after a journey east with the app unopened, a dose rings once', async () => {
  await addAlarms({times: ['12:00']});
  locale.timeZone = 'Europe/Lisbon';
  await runUntil(at('09:20'));
  await openApp();
  await runUntil(at('23:00'));
  expect(rungAt()).toEqual([at(isAndroid ? '09:20:05' : '09:00')]);
});

test('a launch arms what a restart disarmed, and rings the dose that is still due', async () => {
  await addAlarms({});
  reboot({toldOfBoot: false});
  await runUntil(at('08:20'));
  restartApp();
  await openApp();
  await runUntil(at('08:00', '02'));
  expect(rungAt()).toEqual([
    at(isAndroid ? '08:20' : '08:00'),
    at('08:00', '02'),
  ]);
});

test('without exact alarms it still rings, and granting them makes it punctual', async () => {
  allowExactAlarms(false);
  await addAlarms(...manyAlarms(3));
  await runUntil(at('09:00'));
  expect(rungAt()).toEqual(Array(3).fill(at(isAndroid ? '08:04' : '08:00')));
  allowExactAlarms(true);
  await openApp();
  await runUntil(at('09:00', '02'));
  expect(rungAt().slice(3)).toEqual(Array(3).fill(at('08:00', '02')));
});

test('no title or note reaches the system until the member allows it', async () => {
  await addAlarms({title: 'Sertraline <50 & up', note: 'Half a tablet'});
  expect(JSON.stringify([...system.triggers.values()])).not.toMatch(
    /Sertraline|tablet/,
  );
  await change('titlesShownSet', true);
  await runUntil(at('08:00'));
  expect(lastRing().notification).toMatchObject({
    title: `Sertraline ${isAndroid ? '&lt;50 &amp;' : '<50 &'} up · 08:00`,
    body: 'It is time. Half a tablet',
  });
});

test('a Done that leaves the stock low is followed by one refill notification', async () => {
  await addAlarms({
    times: ['08:00', '09:00'],
    stock: {left: 8, perDose: 1, warnAt: 7},
  });
  for (const time of ['08:00', '09:00']) {
    await runUntil(at(time));
    await press('Done');
  }
  await runUntil(at('12:00'));
  expect(rungAt()).toEqual([at('08:00'), at('08:01'), at('09:00')]);
  expect(system.rung[1].notification.body).toMatch(/^Running low/);
});

test('session reminders are discreet, and follow a change', async () => {
  const session = (time) => [
    {id: 's', at: at(time) - 600_000, startsAt: at(time)},
  ];
  await change('remindersSet', session('15:00'));
  await change('remindersSet', session('16:00'));
  await runUntil(at('23:00'));
  expect(rungAt()).toEqual([at('15:50')]);
  expect(lastRing().notification).toMatchObject({
    title: 'Reminder',
    body: 'You have an appointment at 16:00.',
  });
});

test('erasing the alarms leaves no trigger, notification or history', async () => {
  await addAlarms({});
  await runUntil(at('08:00', '09'));
  await openApp();
  await app.eraseAlarms();
  restartApp();
  await openApp();
  expect([system.triggers.size, system.shown.size]).toEqual([0, 0]);
  expect(await resultsInLog()).toEqual([]);
});

test('a call holds the microphone and camera through a service on Android only', async () => {
  const {
    startCallService,
    stopCallService,
  } = require('../../services/device/notifications');
  await startCallService({title: 'Call', body: 'In progress', camera: true});
  expect(system.service?.android.foregroundServiceTypes).toEqual(
    isAndroid ? [128, 64] : undefined,
  );
  await stopCallService();
  expect(system.service).toBeNull();
});
