import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {HOUR, MINUTE, SECOND} from '@telehealth/rules/dates';
import {
  NOTE,
  act,
  connectCall,
  latestCall,
  recordOf,
} from '../../../testing/calls.js';
import {standInFor} from '../../../testing/standIn.js';
import {turnCredential} from './iceServers.js';

const setUp = async (t, env) => {
  const server = await standInFor(t, {now: '2030-03-04T12:00:00Z', env});
  return {
    server,
    member: await server.as('member2'),
    nurse: await server.as('nurse'),
  };
};
const request = (member) => member.post('/api/calls', {kind: 'care'});

test('a call rings, connects, relays signals, and waits for its summary', async (t) => {
  const {server, member, nurse} = await setUp(t);
  const [phone, desk] = [await member.connect(), await nurse.connect()];
  const call = await connectCall(member, nurse);
  assert.deepEqual(
    [call.state, call.staff.name, call.iceServers],
    ['in_call', nurse.name, []],
  );
  assert.ok(
    (await phone.next('call.changed', ({state}) => state === 'ringing')).roomId,
  );
  await desk.ask('call.signal', {callId: call.id, signal: {sdp: 'offer'}});
  assert.deepEqual((await phone.next('call.signal')).signal, {sdp: 'offer'});
  const stranger = await server.as('member3');
  await assert.rejects(
    (await stranger.connect()).ask('call.signal', {
      callId: call.id,
      signal: {},
    }),
    {code: 'not_found'},
  );

  await Promise.all([
    act(member, call, 'hang-up'),
    act(nurse, call, 'hang-up'),
  ]);
  const {contacts} = await recordOf(member);
  assert.deepEqual(
    contacts.map(({channel, pending}) => [channel, pending]),
    [['video', true]],
  );
  const next = await request(stranger);
  await assert.rejects(act(nurse, next, 'accept'), {code: 'summary_pending'});

  const [{id}] = (await nurse.get('/api/queue')).wrapUps;
  await nurse.post(`/api/contacts/${id}/summary`, NOTE);
  await assert.rejects(
    nurse.post(`/api/contacts/${id}/summary`, {summary: 'Rewritten'}),
    {code: 'summary_signed'},
  );
  await nurse.post(`/api/contacts/${id}/addenda`, {
    text: 'Left arm, not right',
  });
  const [signed] = (await recordOf(member)).contacts;
  assert.deepEqual(
    [signed.summary, signed.addenda[0].text],
    [NOTE.summary, 'Left arm, not right'],
  );
  assert.equal((await act(nurse, next, 'accept')).state, 'ringing');
});

test('two nurses accepting at once get one call, and a nurse has one at a time', async (t) => {
  const {server, member, nurse} = await setUp(t);
  const requests = await Promise.all([1, 2, 3, 4].map(() => request(member)));
  assert.equal(new Set(requests.map(({id}) => id)).size, 1);
  const rivals = [nurse, await server.as('nurse2')];
  const results = await Promise.allSettled(
    rivals.map((rival) => act(rival, requests[0], 'accept')),
  );
  assert.deepEqual(results.map(({reason}) => reason?.code).sort(), [
    'call_taken',
    undefined,
  ]);
  const winner = rivals[results.findIndex(({value}) => value)];
  await assert.rejects(
    act(winner, await request(await server.as('member3')), 'accept'),
    {code: 'call_in_progress'},
  );
});

test('the queue moves up live, and an unanswered ring keeps its place and deadline', async (t) => {
  const {server, member, nurse} = await setUp(t);
  const second = await server.as('member3');
  const phone = await second.connect();
  const call = await request(member);
  assert.equal((await request(second)).queuePos, 2);
  await act(nurse, call, 'accept');
  await phone.next('call.position', ({queuePos}) => queuePos === 1);
  await server.advance(44 * SECOND);
  assert.equal((await latestCall(member)).state, 'ringing');
  await server.advance(SECOND);
  const {state, queuePos, missAt} = await latestCall(member);
  assert.deepEqual([state, queuePos, missAt], ['waiting', 1, call.missAt]);
  assert.equal((await act(member, call, 'hang-up')).state, 'cancelled');
  assert.equal((await latestCall(second)).queuePos, 1);
});

test('a request is missed at 15 minutes, across a restart, and waits for a call back', async (t) => {
  const {server, member, nurse} = await setUp(t);
  const call = await request(member);
  await server.advance(15 * MINUTE - SECOND);
  assert.equal((await latestCall(member)).state, 'waiting');
  await server.restart(() => server.clock.set(call.missAt));
  assert.equal((await latestCall(member)).state, 'missed');

  const owed = async () =>
    (await nurse.get('/api/queue')).callBacks.some(({id}) => id === call.id);
  await server.advance(5 * HOUR);
  assert.equal(await owed(), true);
  const logged = {id: randomUUID(), memberId: member.id, ...NOTE};
  await Promise.all([
    nurse.post('/api/contacts', logged),
    nurse.post('/api/contacts', logged),
  ]);
  assert.equal(await owed(), false);
  assert.deepEqual(
    (await recordOf(nurse, member)).contacts.map(({channel}) => channel),
    ['phone'],
  );
});

test('a call outlives a restart and a dropped socket, and ends when one side is gone two minutes', async (t) => {
  const {server, member, nurse} = await setUp(t);
  await connectCall(member, nurse);
  await server.restart(() =>
    server.clock.set(+server.clock.now() + 5 * MINUTE),
  );
  const [phone] = [await member.connect(), await nurse.connect()];
  await server.advance(10 * MINUTE);
  await phone.close();
  await server.advance(2 * MINUTE - SECOND);
  assert.equal((await latestCall(member)).state, 'in_call');
  await server.advance(2 * MINUTE);
  assert.equal((await latestCall(member)).state, 'ended');
});

test('a suspension cancels a waiting request but lets a call in progress finish', async (t) => {
  const {server, member, nurse} = await setUp(t);
  const waiting = await server.as('member3');
  const call = await connectCall(member, nurse);
  await request(waiting);
  await server.setStatus(member, 'suspended');
  await server.setStatus(waiting, 'suspended');
  await server.advance(SECOND);
  assert.equal((await latestCall(waiting)).state, 'cancelled');
  assert.equal((await act(member, call, 'join')).state, 'in_call');
  await assert.rejects(request(waiting), {message: 'Membership inactive'});
});

test('someone counts as on duty only while switched on and connected', async (t) => {
  const {server, member, nurse} = await setUp(t);
  const availability = () => member.get('/api/availability');
  const desk = await nurse.connect();
  assert.deepEqual(await availability(), {care: false, psychology: false});
  await nurse.put('/api/me/duty', {onDuty: true});
  await server.advance(HOUR);
  assert.deepEqual(await availability(), {care: true, psychology: false});
  await desk.close();
  await server.advance(MINUTE);
  await server.advance(MINUTE);
  assert.equal((await availability()).care, false);
});

test('TURN credentials are issued at join and outlast the longest session', async (t) => {
  // RFC 2202, test case 2.
  assert.equal(
    Buffer.from(
      turnCredential('Jefe', 'what do ya want for nothing?'),
      'base64',
    ).toString('hex'),
    'effcdf6ae5eb2fa2d27416d5f184df9c259a7c79',
  );
  const {server, member, nurse} = await setUp(t, {
    TURN_URLS: 'turn:127.0.0.1:3478',
    TURN_SECRET: 'a secret shared with coturn',
  });
  const [relay] = (await connectCall(member, nurse)).iceServers;
  assert.equal(
    relay.username.split(':')[0] * SECOND - server.clock.now(),
    6 * HOUR,
  );
});

test('signing out of the last phone gives up the place in the queue', async (t) => {
  const {server, member, nurse} = await setUp(t);
  const tablet = await server.as('member2');
  const {id} = await request(member);
  const queued = async () =>
    (await nurse.get('/api/queue')).calls.some((call) => call.id === id);
  await tablet.post('/api/auth/sign-out');
  assert.equal(await queued(), true);
  await member.post('/api/auth/sign-out');
  assert.equal(await queued(), false);
});
