import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  FAIL_AFTER_MS,
  createCallConnection,
} from '@telehealth/client/callConnection';
import {createFakeRtc} from '@telehealth/client/testing/fakeRtc';
import {createStandInSocket} from '@telehealth/client/testing/standInSocket';
import {AppState, Platform} from 'react-native';
import {
  NURSE,
  expectAnnounced,
  expectSoon,
  goBack,
  scriptCareThread,
} from '../../../testing/care';
import {
  audio,
  audioRoute,
} from '../../../testing/fakes/react-native-incall-manager';
import {
  openSettings,
  resetPermissions,
} from '../../../testing/fakes/react-native-permissions';
import {webrtc} from '../../../testing/fakes/react-native-webrtc';
import {system} from '../../../testing/notifee/system';
import {
  expectText,
  fillIn,
  openRoute,
  press,
  renderApp,
} from '../../../testing/render';
import {CONFIG, MEMBER, server} from '../../../testing/server';
import {configQuery} from '../../services/account';
import {queryClient} from '../../services/queries';
import {socket} from '../../services/socket';
import {navigationRef} from '../../utils/navigation';
import {ROUTES} from '../../variables/routes';

const isAndroid = Platform.OS === 'android';
const CALL = '/api/calls/call-1';

let call;
let nurse;

const move = (state, changes) => {
  call = {...call, state, version: call.version + 1, ...changes};
  socket.announce('call.changed', call);
  return call;
};

// The console's side, on the same negotiation code as the real one.
const nurseAccepts = () => {
  const desk = createStandInSocket({
    'call.signal': (data) => socket.announce('call.signal', data),
  });
  socket.script['call.signal'] = (data) => desk.announce('call.signal', data);
  nurse = createCallConnection({
    api: {post: async () => ({iceServers: []})},
    socket: desk,
    rtc: createFakeRtc(webrtc.network),
    newId: () => 'desk',
    callId: call.id,
    side: 'staff',
  });
  nurse.start();
  move('ringing', {staff: NURSE});
};

beforeEach(() => {
  call = null;
  webrtc.network.up = true;
  audio.headset = false;
  resetPermissions();
  scriptCareThread();
  server.on('GET /api/calls', () => ({items: call ? [call] : []}));
  server.on('POST /api/calls', ({body: {kind}}) => {
    const {careThreadId: threadId} = MEMBER;
    call = {id: 'call-1', kind, threadId, version: call?.version ?? 0};
    return move('waiting', {queuePos: 3});
  });
  server.on(`POST ${CALL}/join`, () => ({
    ...move('in_call', {startedAt: new Date().toISOString()}),
    iceServers: [],
  }));
  server.on(`POST ${CALL}/hang-up`, () =>
    move(call.state === 'in_call' ? 'ended' : 'cancelled'),
  );
});

afterEach(() => {
  nurse?.close();
  jest.useRealTimers();
  AppState.currentState = 'active';
});

const capturing = () => [...webrtc.capturing].map(({kind}) => kind).sort();

const joinQueue = async () => {
  await renderApp();
  await press('Video');
  await press('I understand');
  await expectText('You are number 3 in the queue');
};

const startCall = async () => {
  await joinQueue();
  nurseAccepts();
  await screen.findByTestId('remote-video');
};

const expectAllReleased = async () => {
  await expectSoon(capturing, []);
  await expectSoon(() => system.service, null);
  expect(audio).toMatchObject({
    inCall: false,
    ringing: false,
    screenHeld: false,
  });
};

test('a denied camera offers Settings before any queue is joined', async () => {
  resetPermissions({CAMERA: false});
  await renderApp();
  await press('Video');
  await expectText('The camera is blocked');
  await press('Open Settings');
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
  expect(server.sentTo('POST /api/calls')).toEqual([]);
});

test('with the camera denied, the member can call with sound alone', async () => {
  resetPermissions({CAMERA: false});
  await renderApp();
  await press('Video');
  await press('Call without the camera');
  await press('I understand');
  await expectText('Waiting for a professional');
  nurseAccepts();
  await screen.findByTestId('remote-video');
  expect(capturing()).toEqual(['audio']);
  await expectSoon(
    () => system.service?.android.foregroundServiceTypes.length,
    isAndroid ? 1 : undefined,
  );
});

test('a call holds the speaker, devices and service, and gives them all back', async () => {
  await startCall();
  expect(capturing()).toEqual(['audio', 'video']);
  expect(audioRoute()).toBe('speaker');
  await expectSoon(() => Boolean(system.service), isAndroid);

  await press('Speaker', 'switch');
  await expectSoon(audioRoute, 'earpiece');
  audio.headset = true;
  await press('Speaker', 'switch');
  await expectSoon(audioRoute, 'headset');

  await press('Flip camera');
  await expectSoon(
    () => [...webrtc.capturing].map(({facingMode}) => facingMode),
    [undefined, 'environment'],
  );
  await press('Mute', 'switch');
  await press('Camera off', 'switch');
  await expectSoon(capturing, ['audio']);
  expect(nurse.getState().peer).toMatchObject({muted: true, cameraOff: true});

  move('ended');
  await expectText('Call ended');
  await expectAllReleased();
});

test('away from the queue the phone rings, and the camera waits for Answer', async () => {
  await joinQueue();
  await press('Back');
  socket.announce('call.position', {id: call.id, queuePos: 1});
  await expectText('Number 1 in the queue');
  nurseAccepts();
  await expectText('Ana Lima is ready for you');
  expect(audio.ringing).toBe(true);
  expect(capturing()).toEqual([]);

  move('waiting', {staff: null, queuePos: 1});
  await expectText('You are next in the queue');
  expect(audio.ringing).toBe(false);
});

test('a slow request and a slow answer each show that they are under way', async () => {
  const request = server.hold('POST /api/calls');
  const answer = server.hold(`POST ${CALL}/join`);
  await renderApp();
  await press('Video');
  await press('I understand');
  await screen.findByRole('button', {name: 'Video', busy: true});
  request.release();
  await expectText('Waiting for a professional');
  await press('Back');
  await expectText('Tap to return');
  nurseAccepts();
  await press('Answer');
  await expectText('Connecting…');
  await expectSoon(() => audio.ringing, false);
  answer.release();
  await screen.findByTestId('remote-video');
});

test('a ringing call is neither hidden by a sheet nor closed by a save that ends behind it', async () => {
  server.on('GET /api/psychologists', {items: []});
  server.on('POST /api/me/password', '');
  const save = server.hold('POST /api/me/password');
  await joinQueue();
  await press('Back');
  await openRoute(ROUTES.PASSWORD);
  await fillIn({'Current password': 'old one', 'New password': 'long enough'});
  await press('Save new password');
  await openRoute(ROUTES.BOOK_SESSION);
  await press(/^First available/);
  await expectText('Choose a psychologist');
  nurseAccepts();
  await expectText('Ana Lima is ready for you');
  expect(
    screen.queryByText('Choose a psychologist', {includeHiddenElements: true}),
  ).toBeNull();

  save.release();
  await expectSoon(
    () => navigationRef.getRootState().routes.map(({name}) => name),
    [ROUTES.TABS, ROUTES.BOOK_SESSION, ROUTES.CALL],
  );
});

test('an update is asked for only once the call is over', async () => {
  await startCall();
  server.on('GET /api/config', {...CONFIG, minimumAppVersion: '99.0.0'});
  await queryClient.refetchQueries(configQuery);
  await press('Mute', 'switch');
  await expectText('You are muted');
  await press('Hang up');
  await expectText('Update the app');
});

test('hanging up offline stops the camera at once, and is told on reconnecting', async () => {
  await startCall();
  socket.goOffline();
  server.reachable = false;
  await press('Hang up');
  await expectText('Call ended');
  await expectAllReleased();
  expect(call.state).toBe('in_call');

  server.reachable = true;
  socket.goOnline();
  await expectSoon(() => call.state, 'ended');
});

test('a stale copy never undoes a newer state, and what was missed is fetched', async () => {
  await joinQueue();
  const stale = call;
  socket.goOffline();
  move('missed');
  socket.goOnline();
  await expectText('No one could answer');
  socket.announce('call.changed', stale);
  await press('Back');
  await screen.findByRole('button', {name: 'Video'});
  expect(screen.queryByText('Tap to return')).toBeNull();
});

test('each change is announced, and Back only minimises the call', async () => {
  await joinQueue();
  socket.announce('call.position', {id: call.id, queuePos: 2});
  await expectAnnounced('Number 2 in the queue');
  nurseAccepts();
  await screen.findByTestId('remote-video');
  await expectAnnounced('In a call with Ana Lima');
  socket.announce('message.new', {
    threadId: call.threadId,
    senderName: NURSE.name,
    senderRole: NURSE.role,
  });
  await expectAnnounced('New message from Ana Lima');
  await goBack('Minimise the call');
  await expectText('Tap to return');
  expect(capturing()).toEqual(['audio', 'video']);
  move('ended');
  await expectAnnounced('Call ended');
});

test('a request that the service cancels is shown, whatever screen is open', async () => {
  await joinQueue();
  await press('Back');
  await expectText('Tap to return');
  move('cancelled');
  await expectText('This call was cancelled');
  await expectAnnounced('This call was cancelled');
});

test('signing out leaves the queue before it gives up the token', async () => {
  await joinQueue();
  await press('Back');
  await press('More', 'tab');
  await press('Sign out');
  await expectText(/your place in its queue/);
  fireEvent.press(screen.getAllByRole('button', {name: 'Sign out'}).at(-1));
  await expectSoon(() => server.sentTo('POST /api/auth/sign-out').length, 1);
  expect(call.state).toBe('cancelled');
  expect(server.sentTo(`POST ${CALL}/hang-up`)[0].headers.Authorization).toBe(
    'Bearer test-token',
  );
});

test('with no network, Video offers the phone numbers', async () => {
  await renderApp();
  await press('Video');
  server.reachable = false;
  await press('I understand');
  await expectText(/A video call needs the internet/);
  await expectText('24h line: 0800 555 0100');
});

test('a call that cannot connect offers the chat', async () => {
  await joinQueue();
  jest.useFakeTimers();
  webrtc.network.up = false;
  nurseAccepts();
  await expectText('Connecting…');
  await jest.advanceTimersByTimeAsync(FAIL_AFTER_MS + 1000);
  await expectText('The call could not connect');
  await press('Use the chat');
  await expectText('Before you chat');
});

test('in the background the call goes on, and iOS says its camera is paused', async () => {
  await startCall();
  AppState.currentState = 'background';
  AppState.addEventListener.mock.calls
    .filter(([event]) => event === 'change')
    .forEach(([, listener]) => listener('background'));
  await press('Mute', 'switch');
  await expectSoon(() => nurse.getState().peer.muted, true);
  expect(nurse.getState().peer.paused).toBe(!isAndroid);
  expect(capturing()).toEqual(['audio', 'video']);
});
