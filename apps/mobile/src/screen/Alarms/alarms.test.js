import {disk} from '@react-native-async-storage/async-storage';
import {turnDialTo} from '@react-native-community/datetimepicker';
import {documentPicker} from '@react-native-documents/picker';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {alarmOf, local} from '../../../../../packages/rules/testing/alarms';
import {
  allowExactAlarms,
  pressNotification,
  resetSystem,
  runUntil,
  system,
} from '../../../testing/notifee/system';
import {expectText, openRoute, renderApp} from '../../../testing/render';
import '../../background/alarms';
import {openStore} from '../../store';
import {alarmSaved} from '../../store/alarms';
import {changeAlarms, eraseAlarms} from '../../store/alarms/actions';
import {currentBook} from '../../store/alarms/sync';
import {ROUTES} from '../../variables/routes';

const isAndroid = Platform.OS === 'android';
const press = async (name, role = 'button') => {
  const control = await screen.findByRole(role, {name});
  await act(async () => {
    fireEvent.press(control);
  });
};
const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const moveTo = (time) =>
  act(async () => {
    await runUntil(local(`2027-03-01T${time}`));
    await jest.advanceTimersByTimeAsync(10_000);
  });

const openAlarms = async (alarms = [], options) => {
  await openStore();
  for (const alarm of alarms) {
    await changeAlarms(alarmSaved(alarmOf(alarm)));
  }
  await renderApp({member: null, route: ROUTES.ALARMS, ...options});
};

beforeEach(async () => {
  jest.useFakeTimers({now: local('2027-03-01T07:58'), advanceTimers: true});
  disk.full = false;
  const {channels, categories} = system;
  Object.assign(resetSystem(), {channels, categories});
  await openStore();
  await eraseAlarms();
});

test('check 5: an alarm made in the editor rings, snoozes, rings again and is logged', async () => {
  await openAlarms();
  await press('Add alarm');
  type('Title', 'Losartan');
  await press('Time');
  act(() => turnDialTo('08:00'));
  await expectText('Every day at 08:00');
  await expectText('Tomorrow at 08:00');
  await press('Save');
  await expectText('Later today');

  await moveTo('08:00');
  await act(() => pressNotification(system.rung[0].id, 'Snooze 10 min'));
  await expectText('Snoozed until 08:10');
  await moveTo('08:11');
  expect(
    system.rung.map(({at}) => Math.floor((at - system.rung[0].at) / 60_000)),
  ).toEqual([0, 10]);
  await press('Log', 'radio');
  await expectText('snoozed');
});

test('each dose of a group has its own Done, with late Done and undo', async () => {
  await openAlarms([{title: 'Losartan'}, {id: 'b', title: 'Metformin'}], {
    member: {status: 'suspended'},
  });
  await moveTo('08:02');
  await press('Snooze 10 min: Losartan, 08:00');
  await expectText('Snoozed until 08:12');
  expect(
    screen.getByRole('button', {name: 'Snooze 10 min: Losartan, 08:00'}),
  ).toBeDisabled();
  await press('Done: Losartan, 08:00');
  await expectText('Done at 08:02');
  await expectText('Due now');
  await moveTo('09:30');
  await expectText('Missed');
  await press('Done: Metformin, 08:00');
  await expectText('Done at 09:30');
  await press('Undo: Losartan, 08:00');
  await press('Mark as not done');
  await expectText('1 of 2 done');
});

test('a pressure alarm takes the reading on Done, and its history shows it', async () => {
  await openAlarms([{title: 'Pressure', type: 'pressure'}]);
  await moveTo('08:02');
  await press('Done: Pressure, 08:00');
  type('Top number (SYS)', '12');
  type('Bottom number (DIA)', '82');
  await press('Save reading');
  await expectText(/from 50 to 300/);
  type('Top number (SYS)', '128');
  await press('Save reading');
  await expectText('128/82 mmHg');
  await openRoute(ROUTES.ALARM_HISTORY, {id: 'a'});
  await press('Monday, 1 March: 1 of 1 done');
  await expectText('08:00 · Done at 08:02 · 128/82 mmHg');
});

test('the editor puts errors beside their fields, and a failed save loses nothing', async () => {
  await openAlarms([], {route: ROUTES.ALARM_EDITOR});
  await press('Custom days', 'radio');
  await press('Until a date', 'radio');
  await press('Save');
  await expectText('Choose a date.');
  await expectText('Say what the alarm is for.');
  await expectText('Choose at least one day.');

  type('Title', 'Amoxicillin');
  await press('Every few hours', 'radio');
  await press('For some days', 'radio');
  await expectText(
    'Every 8 hours, starting at 08:00, for 7 days, from 01/03/2027',
  );
  jest.spyOn(console, 'error').mockImplementation(() => {});
  disk.full = true;
  await press('Save');
  await expectText(/^The phone could not save this/);
  disk.full = false;
  await press('Save');
  await expectText('Saved. Next: Today at 08:00');
  expect(currentBook().alarms).toMatchObject([{everyHours: 8, courseDays: 7}]);
});

test('a Done pressed while the editor is open is not lost from the stock', async () => {
  await openAlarms([{stock: {left: 20, perDose: 1, warnAt: 2}}], {
    route: ROUTES.ALARM_EDITOR,
    params: {id: 'a'},
  });
  await moveTo('08:00');
  await act(() => pressNotification(system.rung[0].id, 'Done'));
  type('Title', 'Renamed');
  await press('Save');
  expect(currentBook().alarms).toMatchObject([
    {title: 'Renamed', stock: {left: 19}},
  ]);
});

test('the list shows title, type, time and repeat, and its switch silences the alarm', async () => {
  await openAlarms([{title: 'Knee', type: 'dressing', repeat: 'weekdays'}], {
    params: {tab: 'list'},
  });
  await expectText('Dressing');
  await expectText('Monday to Friday at 08:00');
  await press('Knee', 'switch');
  await expectText('Off');
  await waitFor(() => expect(system.triggers.size).toBe(0));
});

test('Home shows the next alarm, and the list a banner until notifications are allowed', async () => {
  system.allowed = false;
  await openAlarms([{title: 'Losartan'}], {member: {}, route: null});
  await expectText('Today at 08:00');
  await openRoute(ROUTES.ALARMS);
  await expectText('Your alarms cannot ring until you allow them.');
  system.grantsWhenAsked = true;
  await press('Allow notifications');
  await waitFor(() =>
    expect(screen.queryByText('Notifications are off')).toBeNull(),
  );
});

test('triggers that the system refuses are not passed over in silence', async () => {
  system.refusesTriggers = true;
  await openAlarms([{}]);
  await expectText('Some alarms could not be set');
  system.refusesTriggers = false;
  await press('Try again');
  await waitFor(() =>
    expect(screen.queryByText('Some alarms could not be set')).toBeNull(),
  );
  expect(system.triggers.size).toBeGreaterThan(0);
});

test('"Will my alarms ring?" rings a test, and on Android leads to each fix', async () => {
  allowExactAlarms(false);
  Object.assign(system, {channelBlocked: true, batteryRestricted: true});
  await openAlarms([], {route: ROUTES.ALARM_SETTINGS});
  await expectText('Notifications are on');
  expect(
    screen.queryAllByRole('button', {
      name: 'Ring a test alarm',
      disabled: true,
    }),
  ).toHaveLength(isAndroid ? 1 : 0);
  system.channelBlocked = false;
  for (const fix of isAndroid
    ? ['Unblock alarms', 'Allow exact alarms', 'Open battery settings']
    : []) {
    await press(fix);
  }
  expect(system.settingsOpened).toEqual(
    isAndroid ? ['alarms', 'exact alarms', 'battery'] : [],
  );
  await press('Ring a test alarm');
  await moveTo('08:05');
  expect(system.rung.map(({notification}) => notification.title)).toEqual([
    'Test alarm',
  ]);
});

test('on Android, the first alarm explains exact alarms and offers their setting', async () => {
  allowExactAlarms(false);
  await openAlarms([], {route: ROUTES.ALARM_EDITOR});
  type('Title', 'Losartan');
  await press('Save');
  await expectText(/^Saved/);
  expect(screen.queryAllByText('Alarms may be late').length > 0).toBe(
    isAndroid,
  );
});

test('a wrong file is refused and changes nothing', async () => {
  await openAlarms([{}], {route: ROUTES.ALARM_SETTINGS});
  const {alarms, log} = currentBook();
  documentPicker.next = {
    name: 'list.json',
    type: 'application/json',
    content: '{"alarms": []}',
  };
  await press('Import alarms');
  await expectText(/^This is not an alarms file/);
  expect(currentBook()).toMatchObject({alarms, log});
});
