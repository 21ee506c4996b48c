import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE} from '@telehealth/rules/dates';
import {NOTE, act, connectCall} from '../../../testing/calls.js';
import {personWith} from '../../../testing/person.js';
import {
  onSession,
  psychologySetUp,
  sessionsOf,
  talkNow,
} from '../../../testing/sessions.js';

const personalOf = ({id}) => `/api/members/${id}/psychology`;

test('ringing a "now" request gives a psychologist no hold on the member', async (t) => {
  const {member, psychologist, book} = await psychologySetUp(t);
  const call = await talkNow(member);
  const bookNext = () => book({memberId: member.id}, psychologist);
  await act(psychologist, call, 'accept');
  await assert.rejects(bookNext(), {code: 'session_not_begun'});
  await assert.rejects(
    psychologist.put(`${personalOf(member)}/safety-plan`, {}),
    {code: 'session_not_begun'},
  );
  await act(psychologist, call, 'hang-up');
  await assert.rejects(psychologist.get(personalOf(member)), {
    code: 'not_found',
  });
  await connectCall(member, psychologist, call);
  assert.equal((await bookNext()).state, 'confirmed');
});

test('a "now" session has an open chat even if a colleague closed it during the wait', async (t) => {
  const {server, member, psychologist} = await psychologySetUp(t);
  const colleague = await server.as('psychologist2');
  const call = await talkNow(member);
  const phone = await member.connect();
  await phone.say(call.threadId, 'Waiting');
  await colleague.post(`/api/threads/${call.threadId}/claim`);
  await colleague.post(`/api/threads/${call.threadId}/close`, {
    ...NOTE,
    lastSeq: 1,
  });
  await connectCall(member, psychologist, call);
  assert.equal((await phone.say(call.threadId, 'My microphone is off')).seq, 2);
});

test('words that an absent psychologist has not read go to the Queue, once the session is off', async (t) => {
  const {server, member, psychologist, bookConfirmed, consent, at} =
    await psychologySetUp(t);
  const session = await bookConfirmed();
  await consent();
  await psychologist.put('/api/me/duty', {onDuty: true});
  await at(0);
  const {threadId} = await onSession(member, session, 'join');
  await (await member.connect()).say(threadId, 'I am not well');
  const colleague = await server.as('psychologist2');
  const offered = async () =>
    (await colleague.get('/api/queue')).chats.map(({id}) => id);
  await at(14 * MINUTE);
  assert.deepEqual(await offered(), []);
  await at(15 * MINUTE);
  await at(16 * MINUTE);
  assert.deepEqual(await offered(), [threadId]);
});

test('a safety plan reaches the login in the session, not one revoked that has later bookings', async (t) => {
  const {server, member, psychologist, bookConfirmed} =
    await psychologySetUp(t);
  await bookConfirmed();
  await server.advance(MINUTE);
  await psychologist.post(`/api/members/${member.id}/revoke-login`);
  const {token} = await server.anonymous.post('/api/auth/first-access', {
    ...member,
    password: 'a whole new login',
  });
  const returned = await personWith(server.url, token);
  await connectCall(returned, psychologist, await talkNow(returned));
  await psychologist.put(`${personalOf(member)}/safety-plan`, {coping: 'Walk'});
  assert.equal(
    (await returned.get(personalOf(member))).safetyPlan.coping,
    'Walk',
  );
});

test('a sealed record is sealed from the treating psychologist too, who can still sign', async (t) => {
  const {server, member, psychologist} = await psychologySetUp(t);
  const call = await connectCall(member, psychologist, await talkNow(member));
  await act(member, call, 'hang-up');
  await member.post('/api/me/deletion-request');
  await (
    await server.as('admin')
  ).post(`/api/deletion-requests/${member.loginId}/carry-out`);

  await assert.rejects(
    psychologist.delete(`${personalOf(member)}/emergency-contact`),
    {code: 'record_sealed'},
  );
  assert.deepEqual(
    await server.context.db
      .selectFrom('recordReads')
      .select('allowed')
      .where('memberId', '=', member.id)
      .execute(),
    [{allowed: false}],
  );
  const listed = async () =>
    (await sessionsOf(psychologist)).some(({id}) => id === call.sessionId);
  assert.equal(await listed(), true);
  await onSession(psychologist, {id: call.sessionId}, 'end', NOTE);
  assert.equal(await listed(), false);
});

test('a safety note added to a repeated summary is refused, not dropped', async (t) => {
  const {member, psychologist} = await psychologySetUp(t);
  const {sessionId: id} = await connectCall(
    member,
    psychologist,
    await talkNow(member),
  );
  const end = (more) =>
    onSession(psychologist, {id}, 'end', {...NOTE, ...more});
  assert.deepEqual(await end(), await end());
  await assert.rejects(end({safetyNote: 'At risk'}), {code: 'summary_signed'});
});
