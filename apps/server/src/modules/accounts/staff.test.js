import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE} from '@telehealth/rules/dates';
import {
  act,
  connectCall,
  latestCall,
  recordOf,
} from '../../../testing/calls.js';
import {
  onSession,
  psychologySetUp,
  talkNow,
} from '../../../testing/sessions.js';
import {removeStaff} from './staff.js';

test('removing a nurse ends her call, and its contact says that no summary will come', async (t) => {
  const {server, member} = await psychologySetUp(t);
  const nurse = await server.as('nurse');
  await connectCall(member, nurse);
  await removeStaff(server.context, nurse.email);

  assert.equal((await latestCall(member)).state, 'ended');
  const [{id, pending, summary}] = (await recordOf(member)).contacts;
  assert.equal(pending, false);
  assert.match(summary, /System notice/);
  const {addenda} = await (
    await server.as('doctor')
  ).post(`/api/contacts/${id}/addenda`, {text: 'Called back'});
  assert.equal(addenda.length, 1);
});

test('removing a psychologist ends the session being held, and returns a ringing request to the queue', async (t) => {
  const {server, member, psychologist, stateOf} = await psychologySetUp(t);
  const colleague = await server.as('psychologist2');
  const held = await connectCall(member, psychologist, await talkNow(member));
  await (await member.connect()).say(held.threadId, 'In confidence');
  await removeStaff(server.context, psychologist.email);
  assert.equal(await stateOf({id: held.sessionId}), 'done');
  assert.equal(
    (await member.get(`/api/threads/${held.threadId}`)).status,
    'closed',
  );
  await assert.rejects(
    colleague.get(`/api/threads/${held.threadId}/messages`),
    {code: 'not_found'},
  );

  const ringing = await act(colleague, await talkNow(member), 'accept');
  await removeStaff(server.context, colleague.email);
  assert.deepEqual(
    [(await latestCall(member)).state, await stateOf({id: ringing.sessionId})],
    ['waiting', 'requested'],
  );
});

test('a removed psychologist’s call-back and leftover chat pass to the others', async (t) => {
  const {server, member, psychologist, bookConfirmed, consent, at} =
    await psychologySetUp(t);
  const session = await bookConfirmed();
  await consent();
  await at(0);
  const {call} = await onSession(member, session, 'join');
  await (await member.connect()).say(call.threadId, 'I am here');
  await psychologist.post(`/api/threads/${call.threadId}/read`, {seq: 1});
  await at(15 * MINUTE);
  const colleague = await server.as('psychologist2');
  const offered = async () => {
    const {callBacks, chats} = await colleague.get('/api/queue');
    return [...callBacks, ...chats].map(({id}) => id);
  };
  assert.deepEqual(await offered(), []);
  await removeStaff(server.context, psychologist.email);
  assert.deepEqual(await offered(), [call.id, call.threadId]);
});
