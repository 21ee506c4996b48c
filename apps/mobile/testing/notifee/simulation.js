import {seededRandom} from '../../../../packages/rules/testing/alarms';
import {keychain} from '../fakes/react-native-keychain';
import {locale} from '../fakes/react-native-localize';
import {clockReading, datePlus} from './calendar';
import {expectedDoses} from './expected';
import {addAlarms, change, newPhone, openApp, restartApp} from './phone';
import {
  allowExactAlarms,
  buttonsOf,
  pressNotification,
  reboot,
  runUntil,
  system,
} from './system';

// A member's life with alarms, drawn from a seed. Doses fall on the hour and
// half hour, and things happen at :25 and :55, between one's rings and the next's.

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
// The first start meets the clocks going forward, and the second going back.
const STARTS = ['2027-03-05T07:25', '2027-10-24T07:25'];
const ZONES = [
  'America/Sao_Paulo',
  'America/Rio_Branco',
  'America/New_York',
  'Europe/Lisbon',
];
const TIMES = [
  '01:30',
  '02:30',
  '06:00',
  '08:00',
  '08:00',
  '08:00',
  '12:00',
  '14:00',
  '20:00',
  '20:00',
  '23:30',
];
const REPEATS = [
  'daily',
  'daily',
  'daily',
  'weekdays',
  'custom',
  'hours',
  'days',
  'cycle',
  'once',
];

const offsetOf = (zone) => {
  const {date, time} = clockReading(Date.now(), zone);
  return (
    Math.round((Date.parse(`${date}T${time}Z`) - Date.now()) / HOUR) * HOUR
  );
};

export const simulate = async ({seed, alarmCount, days}) => {
  const random = seededRandom(seed * 7919 + 104_729);
  const upTo = (most) => 1 + Math.floor(random() * most);
  const oneOf = (items) => items[upTo(items.length) - 1];
  const someOf = (items, most) =>
    [...new Set(Array.from({length: upTo(most)}, () => oneOf(items)))].sort();
  const inDays = (count) =>
    datePlus(clockReading(Date.now(), locale.timeZone).date, count);

  const alarms = new Map();
  const doses = new Map();
  const snoozes = [];
  const donePresses = [];
  let heard = 0;

  const prescribe = async (id) => {
    const repeat = oneOf(REPEATS);
    const ending =
      repeat === 'once'
        ? {}
        : oneOf([
            {},
            {},
            {},
            {courseDays: upTo(20)},
            {endDate: inDays(3 + upTo(40))},
          ]);
    const alarm = {
      id,
      repeat,
      times: someOf(TIMES, ['once', 'hours'].includes(repeat) ? 1 : 3),
      days: someOf([0, 1, 2, 3, 4, 5, 6], 5),
      everyHours: oneOf([4, 6, 8, 12, 36]),
      everyDays: 1 + upTo(7),
      daysOn: upTo(5),
      daysOff: upTo(4),
      // An edit starts on a later day, clear of the rule for a dose already taken today.
      startDate: inDays(alarms.has(id) ? upTo(2) : oneOf([0, 0, 0, 1, 3])),
      remindAgain: random() < 0.2,
      ...ending,
    };
    const old = alarms.get(id);
    const sameStart =
      old?.repeat === 'hours' &&
      old.startDate === alarm.startDate &&
      old.times[0] === alarm.times[0];
    alarms.set(id, {
      ...alarm,
      enabled: old?.enabled,
      startZone: sameStart ? old.startZone : locale.timeZone,
    });
    await addAlarms(alarm);
  };

  const expectDoses = (found, extra) =>
    found.forEach(
      (dose) =>
        doses.has(dose.key) ||
        doses.set(dose.key, {...dose, audible: system.allowed, ...extra}),
    );

  const revise = (changes) => {
    const id = oneOf([...alarms.keys()]);
    Object.assign(alarms.get(id), changes);
    return change('alarmSaved', {id, ...changes});
  };

  const travel = async () => {
    const from = locale.timeZone;
    locale.timeZone = oneOf(ZONES);
    const jump = offsetOf(locale.timeZone) - offsetOf(from);
    for (const alarm of [...alarms.values()].filter(
      ({repeat}) => repeat !== 'hours' && jump > 0,
    )) {
      const jumped = expectedDoses(
        alarm,
        Date.now() - jump,
        Date.now(),
        locale.timeZone,
      );
      expectDoses(jumped.slice(0, -1), {audible: false});
      expectDoses(jumped.slice(-1), {at: Date.now() + 5000});
    }
    await openApp();
  };

  const restartPhone = async (locked) => {
    const toldOfBoot = locked || random() < 0.5;
    keychain.locked = locked;
    reboot({toldOfBoot});
    restartApp();
    if (!toldOfBoot) {
      await openApp();
    }
  };

  const EVENTS = [
    () => {},
    () => {},
    () => prescribe(oneOf([...alarms.keys()])),
    () => revise({enabled: random() < 0.6}),
    () => revise({pausedUntil: inDays(upTo(5))}),
    travel,
    () => restartPhone(false),
    () => restartPhone(true),
    async () => {
      allowExactAlarms(random() < 0.5);
      restartApp();
      await openApp();
    },
    () => {
      system.allowed = false;
    },
  ];

  const unlock = async () => {
    keychain.locked = false;
    await openApp();
  };

  const react = (attention) => async () => {
    while (heard < system.rung.length) {
      const {id, notification} = system.rung[heard++];
      const isFirstRing = notification.body === 'It is time.';
      const luck = random();
      if (id === 'renew') {
        await unlock();
      } else if (
        system.shown.has(id) &&
        buttonsOf(notification).length > 0 &&
        random() < attention
      ) {
        const snoozing =
          isFirstRing && luck < 0.15 && Date.now() % (30 * MINUTE) < 5 * MINUTE;
        (snoozing ? snoozes : donePresses).push({
          title: notification.title,
          at: Date.now(),
          ring: heard,
        });
        await pressNotification(id, snoozing ? 'Snooze 10 min' : 'Done');
      }
    }
  };

  await newPhone(STARTS[seed % 2]);
  locale.timeZone = ZONES[Math.floor(seed / 2) % ZONES.length];
  await change('titlesShownSet', true);
  for (let index = 0; index < alarmCount; index += 1) {
    await prescribe(`m${index}`);
  }
  const end = Date.now() + days * 24 * HOUR;
  while (Date.now() < end) {
    const until = Date.now() + upTo(keychain.locked ? 20 : 120) * 30 * MINUTE;
    alarms.forEach((alarm) =>
      expectDoses(expectedDoses(alarm, Date.now(), until, locale.timeZone)),
    );
    await runUntil(until, react(oneOf([0, 0, 0.3, 0.9])));
    if (keychain.locked || !system.allowed) {
      system.allowed = true;
      await unlock();
    }
    if (Date.now() < end) {
      await oneOf(EVENTS)();
    }
  }
  await openApp();
  return {doses: [...doses.values()], snoozes, donePresses};
};
