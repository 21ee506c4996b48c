import {performance} from 'node:perf_hooks';
import {dayOf} from '@telehealth/rules/alarms/timeline';
import {
  HEAVY_USE,
  ZONE,
  livedExport,
} from '../../../packages/rules/testing/alarms';
import {disk} from './fakes/@react-native-async-storage/async-storage';
import {keychain} from './fakes/react-native-keychain';
import {app, newPhone, openApp, restartApp} from './notifee/phone';

// Run by bench/alarms.bench.js: Jest is only how the phone's code is loaded here.

const ROUNDS = 15;
const today = () => dayOf(app.currentBook(), {now: Date.now(), zone: ZONE});

const phoneAfter = async (days) => {
  await newPhone('2027-03-01T12:00');
  await app.importAlarms(livedExport(HEAVY_USE, days, Date.now()));
  return {disk: new Map(disk.items), keychain: new Map(keychain.items)};
};

const timeOn = async (phone) => {
  disk.items = new Map(phone.disk);
  keychain.items = new Map(phone.keychain);
  restartApp();
  const {openStore} = require('../src/store');
  const times = {};
  for (const [name, job] of Object.entries({
    'Open the store, then Today': () => openStore().then(today),
    'First reconcile of a run': app.syncAlarms,
    Today: today,
    Reconcile: app.syncAlarms,
  })) {
    const start = performance.now();
    await job();
    times[name] = performance.now() - start;
  }
  await openApp();
  return times;
};

test('five years of log against one month', async () => {
  const phones = [await phoneAfter(30), await phoneAfter(5 * 365 + 1)];
  const runs = [[], []];
  // Turn about, so that a busy machine slows both alike.
  for (let round = 0; round < 2 * ROUNDS; round += 1) {
    runs[round % 2].push(await timeOn(phones[round % 2]));
  }
  const median = (times, name) =>
    times.map((run) => run[name]).sort((one, other) => one - other)[
      (ROUNDS - 1) / 2
    ];
  const megabytes = (phone) =>
    ([...phone.disk.values()].join('').length / 2 ** 20).toFixed(2);
  const results = Object.keys(runs[0][0]).map((name) => [
    name,
    ...runs.map((times) => median(times, name)),
  ]);

  process.stdout.write(
    [
      `30 alarms, 3 doses a day. Stored: ${phones.map(megabytes).join(' MB after a month, ')} MB after five years.`,
      ...results.map(
        ([name, month, years]) =>
          `${name.padEnd(28)} ${month.toFixed(1)} ms → ${years.toFixed(1)} ms (${(years / month).toFixed(2)}×)`,
      ),
      '',
    ].join('\n'),
  );
  expect(results.filter(([, month, years]) => years > 2 * month)).toEqual([]);
}, 600_000);
