import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {Problem} from '@telehealth/rules/problems';
import {createFakeRtc} from '../testing/fakeRtc.js';
import {createStandInSocket} from '../testing/standInSocket.js';
import {mockTime} from '../testing/time.js';
import {
  FAIL_AFTER_MS,
  NUDGE_EVERY_MS,
  ROUND_MS,
  createCallConnection,
} from './callConnection.js';

const callId = 'call-1';
const OTHER = {member: 'staff', staff: 'member'};

// Two sides and the server between them. `delay(signal)` is how long a signal
// takes, or null to lose it.
const createRoom = (t) => {
  const room = {pass: mockTime(t), network: {up: true}, joins: 0};
  room.delay = () => 0;
  const relayTo = (side) => (data) => {
    const delay = room.delay(data.signal);
    const deliver = () => room[side]?.socket.announce('call.signal', data);
    if (delay !== null) {
      delay ? setTimeout(deliver, delay) : queueMicrotask(deliver);
    }
  };
  const post = async () => {
    if (room.over) {
      throw new Problem('call_over');
    }
    return {iceServers: [{credential: `fresh-${++room.joins}`}]};
  };
  room.enter = (side, {rtc = createFakeRtc(room.network), ...options} = {}) => {
    const socket = createStandInSocket({'call.signal': relayTo(OTHER[side])});
    const call = createCallConnection({
      api: {post},
      newId: randomUUID,
      socket,
      rtc,
      callId,
      side,
      ...options,
    });
    room[side] = {...call, socket, rtc, link: () => rtc.connections.at(-1)};
    call.start();
    return room[side];
  };
  room.connect = async () => {
    room.enter('member');
    room.enter('staff');
    await room.pass();
    return room;
  };
  room.assertBoth = (status) =>
    assert.deepEqual(
      [room.member.getState().status, room.staff.getState().status],
      [status, status],
    );
  room.breakMedia = () =>
    [room.member, room.staff].forEach((side) => side.link().become('failed'));
  return room;
};

for (const first of ['member', 'staff']) {
  test(`the member makes the one offer when ${first} comes first`, async (t) => {
    const room = createRoom(t);
    room.enter(first);
    await room.pass(1000);
    room.enter(OTHER[first]);
    await room.pass(2 * ROUND_MS);
    room.assertBoth('connected');
    assert.deepEqual(room.member.link().offers, [{iceRestart: false}]);
    assert.deepEqual(room.staff.link().offers, []);
    for (const side of [room.member, room.staff]) {
      const {camera, remoteAudio, remoteVideo} = side.getState();
      assert.equal(side.link().sending('video'), camera.getTracks()[0]);
      assert.ok(side.link().sending('audio') && remoteAudio && remoteVideo);
    }
  });

  test(`${first} can reload and rejoin, with fresh credentials`, async (t) => {
    const room = await createRoom(t).connect();
    const reloaded = room.enter(first);
    await room.pass();
    room.assertBoth('connected');
    const [abandoned] = room[OTHER[first]].rtc.connections;
    assert.equal(abandoned.connectionState, 'closed');
    assert.deepEqual(reloaded.link().configuration.iceServers, [
      {credential: 'fresh-3'},
    ]);
  });
}

test('candidates that overtake their description are all applied', async (t) => {
  const room = createRoom(t);
  room.delay = ({sdp}) => (sdp ? 500 : 0);
  await room.connect();
  await room.pass(1000);
  room.assertBoth('connected');
  assert.equal(room.member.link().offers.length, 1);
});

test('a lost answer is made good by the next round', async (t) => {
  const room = createRoom(t);
  room.delay = ({type, round}) => (type === 'answer' && round === 1 ? null : 0);
  await room.connect();
  await room.pass(ROUND_MS + NUDGE_EVERY_MS);
  room.assertBoth('connected');
});

test('a socket that is down for a minute does not end the call', async (t) => {
  const room = await createRoom(t).connect();
  room.member.socket.goOffline();
  room.staff.setMuted(true);
  await room.pass(60_000);
  room.assertBoth('connected');

  room.member.socket.goOnline();
  await room.pass();
  assert.equal(room.member.getState().peer.muted, true);
  assert.equal(room.member.rtc.connections.length, 1);
  assert.equal(room.member.link().offers.length, 1);
});

test('when both sides lose ICE, one restart goes over the new socket', async (t) => {
  const room = await createRoom(t).connect();
  room.member.socket.goOffline();
  room.breakMedia();
  await room.pass(2 * NUDGE_EVERY_MS);
  room.assertBoth('reconnecting');

  room.member.socket.goOnline();
  await room.pass(ROUND_MS);
  room.assertBoth('connected');
  assert.deepEqual(room.member.link().offers.slice(1), [{iceRestart: true}]);
  assert.deepEqual(room.staff.link().offers, []);
});

test('a link that stays down fails after the time-out, and can still recover', async (t) => {
  const room = await createRoom(t).connect();
  room.network.up = false;
  room.breakMedia();
  await room.pass(FAIL_AFTER_MS - 1);
  room.assertBoth('reconnecting');
  await room.pass(1);
  room.assertBoth('failed');

  room.network.up = true;
  await room.pass(ROUND_MS + NUDGE_EVERY_MS);
  room.assertBoth('connected');
});

test('a side that never hears from the other fails too', async (t) => {
  const room = createRoom(t);
  room.delay = () => null;
  await room.connect();
  room.assertBoth('waiting');
  await room.pass(FAIL_AFTER_MS);
  room.assertBoth('failed');
});

test('mute keeps the track, camera off frees the device, and the peer is told', async (t) => {
  const {member, staff, pass} = await createRoom(t).connect();
  member.setMuted(true);
  member.setCameraOff(true);
  member.setPaused(true);
  await pass();
  assert.equal(member.link().sending('audio').enabled, false);
  assert.equal(member.link().sending('video'), null);
  assert.equal(member.rtc.liveStreams.size, 1);
  assert.deepEqual(staff.getState().peer, {
    muted: true,
    cameraOff: true,
    paused: true,
    audioOnly: false,
  });
});

test('audio only stops the picture both ways, until the camera is back on', async (t) => {
  const {member, staff, pass} = await createRoom(t).connect();
  const pictures = () =>
    [member, staff].map((s) => !!s.link().sending('video'));
  member.setAudioOnly(true);
  await pass();
  assert.deepEqual(pictures(), [false, false]);
  member.setCameraOff(false);
  await pass();
  assert.deepEqual(pictures(), [true, true]);
});

test('flipping sends the other camera and frees the first', async (t) => {
  const {member, pass} = await createRoom(t).connect();
  const asked = [];
  member.rtc.devices.video = ({facingMode}) => asked.push(facingMode);
  member.flipCamera();
  await pass();
  assert.deepEqual(asked, ['environment']);
  assert.equal(member.rtc.liveStreams.size, 2);
  assert.equal(
    member.link().sending('video'),
    member.getState().camera.getTracks()[0],
  );
});

test('a call goes on without a camera, but waits for a microphone', async (t) => {
  const room = createRoom(t);
  const rtc = createFakeRtc();
  rtc.devices.audio = rtc.devices.video = () => Promise.reject(new Error());
  room.enter('staff');
  const member = room.enter('member', {rtc});
  await room.pass(NUDGE_EVERY_MS);
  assert.equal(member.getState().status, 'no_microphone');

  delete rtc.devices.audio;
  member.start();
  await room.pass();
  room.assertBoth('connected');
  assert.equal(member.getState().cameraFailed, true);
  assert.equal(room.staff.getState().peer.cameraOff, true);
});

for (const [how, leave] of Object.entries({
  'hanging up': ({member}) => member.close(),
  'the other side hanging up': ({member}) =>
    member.socket.announce('call.changed', {id: callId, state: 'ended'}),
  'an end that came while offline': (room) => {
    room.member.socket.goOffline();
    room.over = true;
    room.member.socket.goOnline();
  },
  'hanging up while the camera flips': ({member}) => {
    member.flipCamera();
    member.close();
  },
})) {
  test(`${how} releases everything`, async (t) => {
    const room = await createRoom(t).connect();
    leave(room);
    await room.pass(FAIL_AFTER_MS);
    await room.member.setCameraOff(false);
    assert.equal(room.member.getState().status, 'closed');
    assert.equal(room.member.link().connectionState, 'closed');
    assert.equal(room.member.rtc.liveStreams.size, 0);
  });
}

test('hanging up while the system is still asking leaves nothing open', async (t) => {
  const room = createRoom(t);
  const rtc = createFakeRtc();
  rtc.devices.audio = () => new Promise((grant) => setTimeout(grant, 1000));
  const member = room.enter('member', {rtc});
  await room.pass();
  member.close();
  await room.pass(1000);
  assert.equal(rtc.liveStreams.size, 0);
  assert.equal(room.joins, 0);
});
