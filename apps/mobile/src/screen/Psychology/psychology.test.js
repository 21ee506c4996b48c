import {screen, waitFor} from '@testing-library/react-native';
import {DAY, HOUR, MINUTE, SECOND} from '@telehealth/rules/dates';
import {Problem} from '@telehealth/rules/problems';
import {viewer} from '../../../testing/fakes/react-native-blob-util';
import {resetPermissions} from '../../../testing/fakes/react-native-permissions';
import {webrtc} from '../../../testing/fakes/react-native-webrtc';
import {system} from '../../../testing/notifee/system';
import {expectText, fillIn, press, renderApp} from '../../../testing/render';
import {MEMBER, server} from '../../../testing/server';
import {noteServerTime, serverNow} from '../../services/clock';
import {socket} from '../../services/socket';
import {formatDay, formatTime} from '../../utils/format';
import {ROUTES} from '../../variables/routes';

const PERSONAL = `/api/members/${MEMBER.id}/psychology`;
const HELENA = {
  id: 'helena',
  name: 'Helena Duarte',
  role: 'psychologist',
  registryNumber: 'CRP 06/3',
  sessionMinutes: 50,
  lastSeen: true,
};

const instantIn = (ms) => new Date(Date.now() + ms).toISOString();
const sessionIn = (ms, changes) => ({
  id: 's1',
  mode: 'booked',
  state: 'confirmed',
  startsAt: instantIn(ms),
  endsAt: instantIn(ms + 50 * MINUTE),
  psychologistId: HELENA.id,
  psychologist: HELENA,
  ...changes,
});

const announce = (...items) => {
  server.on('GET /api/sessions', {items});
  socket.announce('stale', {what: 'sessions'});
};

const openWith = (...sessions) => {
  announce(...sessions);
  return renderApp({route: ROUTES.PSYCHOLOGY});
};

const findButton = (name) => screen.findByRole('button', {name});
const bodiesSentTo = (route) => server.sentTo(route).map(({body}) => body);

beforeEach(() => {
  resetPermissions();
  server.on('GET /api/availability', {care: true, psychology: false});
  server.on('GET /api/psychologists', {items: [HELENA]});
  server.on(`GET ${PERSONAL}`, {consentRequired: false});
});

afterEach(() => jest.restoreAllMocks());

test('Cancel closes and Join opens by the server’s clock, with no refresh', async () => {
  const session = sessionIn(DAY);
  await openWith(session);
  await expectText('No psychologist is on duty right now');
  expect(await findButton('Cancel')).toBeEnabled();
  // From here the phone's clock stands still, a day behind the server's.
  server.reachable = false;
  jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  const stateAt = async (before, name, matcher) => {
    noteServerTime(new Date(session.startsAt) - before);
    await waitFor(() => expect(screen.getByRole('button', {name}))[matcher]());
  };
  await stateAt(2 * HOUR - SECOND, 'Cancel', 'toBeDisabled');
  await expectText(/up to 2 hours before it starts/);
  await stateAt(2 * HOUR, 'Cancel', 'toBeEnabled');
  await stateAt(10 * MINUTE, 'Join', 'toBeEnabled');
  await stateAt(10 * MINUTE + SECOND, 'Join', 'toBeDisabled');
  expect(serverNow() - Date.now()).toBeGreaterThan(23 * HOUR);
});

test('reminders follow the sessions, and name neither psychology nor anyone', async () => {
  const pending = () => [...system.triggers.values()];
  const session = sessionIn(DAY, {state: 'requested'});
  await openWith(session);
  await expectText('Requested');
  expect(pending()).toEqual([]);

  announce({...session, state: 'confirmed'});
  await waitFor(() => expect(pending()).toHaveLength(2));
  expect(JSON.stringify(pending())).not.toMatch(/psycholog|Helena/i);

  const cancellation = {cancelReason: 'psychologist', cancelNote: 'I am ill'};
  announce({...session, state: 'cancelled', ...cancellation});
  await waitFor(() => expect(pending()).toEqual([]));
  await press(/Cancelled/);
  await expectText('I am ill');
});

test('a session goes to the calendar as a plain appointment', async () => {
  const span = {
    startsAt: '2099-03-05T17:00:00Z',
    endsAt: '2099-03-05T17:50:00Z',
  };
  await openWith(sessionIn(0, span));
  await press(/Confirmed/);
  await press('Add to calendar');
  await waitFor(() => expect(viewer.opened).toHaveLength(1));
  expect(viewer.opened[0].text).toContain(
    'DTSTART:20990305T170000Z\r\nDTEND:20990305T175000Z\r\nSUMMARY:Appointment',
  );

  viewer.hasViewer = false;
  await press('Add to calendar');
  await expectText('No calendar app could take the appointment');
});

test('a weekly request starts with the last psychologist, and its retry is the same request', async () => {
  const slot = sessionIn(3 * DAY);
  server.on('GET /api/sessions/slots', {items: [sessionIn(DAY), slot]});
  server.on('POST /api/sessions', new Problem('network_unavailable'));
  await openWith();
  await press('Book a session');
  await expectText('You saw them last');
  await press(formatDay(slot.startsAt), 'radio');
  await waitFor(() =>
    expect(
      screen.getByRole('radio', {name: formatDay(slot.startsAt)}),
    ).toBeChecked(),
  );
  await press(formatTime(slot.startsAt), 'radio');
  await press(/^Helena Duarte/);
  await press(/^First available/, 'radio');
  await screen.findByRole('button', {name: /^First available/});
  await screen.findByRole('radio', {
    name: formatDay(slot.startsAt),
    checked: true,
  });
  await press('Repeat every week', 'switch');
  await screen.findByRole('switch', {checked: true});
  await press('Request this time');
  await expectText('Network unavailable');

  server.on('POST /api/sessions', {...slot, skipped: ['2099-03-05T12:00:00Z']});
  await press('Request this time');
  await expectText(/These weeks are not free: 05\/03\/2099/);
  const [first, second] = bodiesSentTo('POST /api/sessions');
  expect(second).toEqual(first);
  expect(first).toEqual({
    id: expect.any(String),
    startsAt: slot.startsAt,
    psychologistId: HELENA.id,
    weekly: true,
  });
});

test('a new time that someone else wins leaves the list, and says so', async () => {
  const slot = sessionIn(3 * DAY);
  server.on('GET /api/sessions/slots', {items: [slot]});
  server.on('POST /api/sessions/s1/reschedule', () => {
    server.on('GET /api/sessions/slots', {items: []});
    return new Problem('slot_taken');
  });
  await openWith(sessionIn(DAY));
  await press(/Confirmed/);
  await press('Reschedule');
  await press(formatTime(slot.startsAt), 'radio');
  await press('Request this time');
  await expectText('This time is no longer free. Choose another.');
  await expectText(/No free times/);
  await expectText(/You keep your time/);
});

test('a series can be ended inside the 2 hours, leaving that session', async () => {
  server.on('POST /api/sessions/s1/cancel', {});
  await openWith(sessionIn(HOUR, {seriesId: 'series'}));
  await press(/Confirmed · weekly/);
  await press('End the weekly series');
  await expectText(/This session stays/);
  await press('Cancel all weekly sessions');
  await expectText('Weekly series ended');
  expect(bodiesSentTo('POST /api/sessions/s1/cancel')).toEqual([
    {scope: 'series'},
  ]);
});

test('a minor’s guardian consents before the devices are tried', async () => {
  server.on(`GET ${PERSONAL}`, {consentRequired: true, needsGuardian: true});
  server.on(`PUT ${PERSONAL}/consent`, ({body: {guardianName}}) =>
    guardianName
      ? {consentRequired: false}
      : new Problem('guardian_required', {
          fields: {guardianName: 'guardian_required'},
        }),
  );
  await openWith(sessionIn(5 * MINUTE));
  await press('Join');
  await press('I agree');
  await expectText(/enter the guardian’s name/);
  expect(webrtc.capturing.size).toBe(0);

  await fillIn({'Guardian’s full name': 'Lúcia Souza'});
  await press('I agree');
  await expectText('Say something to try the microphone');
  await screen.findByTestId('preview-video');
  await press('Back');
  await waitFor(() => expect(webrtc.capturing.size).toBe(0));
});

test('an emergency contact needs a whole phone number', async () => {
  server.on(`PUT ${PERSONAL}/emergency-contact`, ({body}) => ({
    emergencyContact: body,
  }));
  await openWith();
  await press(/^Emergency contact/);
  await fillIn({Name: 'Lúcia', 'Phone, with area code': '9000-0199'});
  await press('Save');
  await expectText('Enter the phone number with its area code');
  await fillIn({'Phone, with area code': '(11) 90000-0199'});
  await press('Save');
  await expectText('Emergency contact saved');
});

test('the safety plan reads offline, and for an inactive member', async () => {
  server.on(`GET ${PERSONAL}`, {
    safetyPlan: {coping: 'Breathe.', recordedBy: HELENA, savedAt: instantIn(0)},
  });
  await renderApp({member: {status: 'suspended'}});
  await waitFor(() => expect(server.sentTo(`GET ${PERSONAL}`)).not.toEqual([]));
  server.reachable = false;
  await press(/^Psychology/);
  await expectText('Membership inactive');
  expect(screen.queryByText('Talk now')).toBeNull();
  await press(/^My safety plan/);
  await expectText('Breathe.');
});

test('a session that is not in the list leads to those that are', async () => {
  announce();
  await renderApp({route: ROUTES.SESSION, params: {id: 'gone'}});
  await expectText('This session is no longer in your list');
  await press('My sessions');
  await expectText('No upcoming sessions');
});
