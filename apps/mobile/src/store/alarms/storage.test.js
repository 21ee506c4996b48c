import {disk} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {
  HEAVY_USE,
  livedExport,
  local,
} from '../../../../../packages/rules/testing/alarms';
import {
  addAlarms,
  app,
  newPhone,
  openApp,
  restartApp,
  resultsInLog,
} from '../../../testing/notifee/phone';

const MEGABYTE = 1024 * 1024;
// Each month is a value of its own, so one year shows what five will take.
const YEARS = process.env.ALARM_SEEDS ? 5 : 1;
const sizes = () => [...disk.items.values()].map(({length}) => length);

beforeEach(() => newPhone());
afterEach(() => jest.useRealTimers());

// The limits are Android's: 2 MB a value, and by tradition 6 MB in all.
test('30 alarms keep years of history, whole, within the limits of the storage', async () => {
  const days = Platform.OS === 'android' ? YEARS * 365 + 1 : 45;
  const file = livedExport(HEAVY_USE, days, Date.now());
  await app.importAlarms(file);
  restartApp();
  await openApp();

  expect(Math.max(...sizes())).toBeLessThan(MEGABYTE / 4);
  expect(sizes().reduce((sum, size) => sum + size)).toBeLessThan(
    (YEARS / 5) * 4 * MEGABYTE,
  );
  const {log} = JSON.parse(await app.exportAlarms());
  expect(log.length).toBeGreaterThan(days * 90);
  const asLines = (rows) =>
    rows
      .map((row) => JSON.stringify(row))
      .sort()
      .join('\n');
  expect(asLines(log) === asLines(JSON.parse(file).log)).toBe(true);
}, 300_000);

test('months of absence are logged without ever writing a value too large to read', async () => {
  await addAlarms(...HEAVY_USE);
  const written = jest.spyOn(disk.items, 'set');
  jest.setSystemTime(local('2027-07-01T07:00'));
  await openApp();
  expect(
    Math.max(...written.mock.calls.map(([, value]) => value.length)),
  ).toBeLessThan(MEGABYTE);
  written.mockRestore();
  expect(await resultsInLog()).toHaveLength(122 * 90);
});

test('a month that cannot be read is not written over, and its new rows are kept', async () => {
  await addAlarms({});
  jest.setSystemTime(local('2027-03-10T12:00'));
  await openApp();
  const month = disk.items.get('alarms/log/2027-03');
  disk.items.set('alarms/log/2027-03', 'AAAA');
  jest.setSystemTime(local('2027-03-20T12:00'));
  await openApp();
  expect(disk.items.get('alarms/log/2027-03')).toBe('AAAA');
  disk.items.set('alarms/log/2027-03', month);
  expect(await resultsInLog()).toHaveLength(20);
});
