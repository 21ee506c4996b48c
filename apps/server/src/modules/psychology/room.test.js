import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE, SECOND} from '@telehealth/rules/dates';
import {NOTE, act, connectCall, recordOf} from '../../../testing/calls.js';
import {
  SLOT,
  onSession,
  psychologySetUp,
  sessionsOf,
  talkNow,
} from '../../../testing/sessions.js';

test('a booked session opens at 10:00 before, survives a drop, and ends with one contact', async (t) => {
  const {server, member, psychologist, bookConfirmed, consent, at, stateOf} =
    await psychologySetUp(t);
  const session = await bookConfirmed();
  await at(-10 * MINUTE - SECOND);
  await assert.rejects(onSession(member, session, 'join'), {
    code: 'join_too_early',
  });
  await at(-10 * MINUTE);
  await onSession(psychologist, session, 'join');
  assert.equal(await stateOf(session), 'confirmed');
  await assert.rejects(onSession(member, session, 'join'), {
    code: 'consent_required',
  });
  await consent();
  const {call, state} = await onSession(member, session, 'join');
  assert.equal(state, 'in_progress');
  await assert.rejects(act(await server.as('psychologist2'), call, 'accept'), {
    code: 'not_found',
  });

  await connectCall(member, psychologist, call);
  await act(member, call, 'hang-up');
  await at(20 * MINUTE);
  await connectCall(
    member,
    psychologist,
    (await onSession(member, session, 'join')).call,
  );
  await assert.rejects(onSession(psychologist, session, 'end', {summary: ''}), {
    code: 'invalid_input',
  });
  await onSession(psychologist, session, 'end', NOTE);
  assert.equal(await stateOf(session), 'done');
  assert.deepEqual(
    (await recordOf(member)).contacts.map(({channel, summary}) => [
      channel,
      summary,
    ]),
    [['psychology', NOTE.summary]],
  );
  assert.equal(
    (await member.get(`/api/threads/${call.threadId}`)).status,
    'closed',
  );
});

const atFifteenMinutes = {
  no_show: ({psychologist}, session) =>
    onSession(psychologist, session, 'join'),
  'cancelled: psychologist_absent': async ({member, consent}, session) => {
    await consent();
    await onSession(member, session, 'join');
  },
};
for (const [outcome, arrive] of Object.entries(atFifteenMinutes)) {
  test(`one side alone gives "${outcome}" at 15:00, and not a second sooner`, async (t) => {
    const setUp = await psychologySetUp(t);
    const session = await setUp.bookConfirmed();
    await setUp.at(0);
    await arrive(setUp, session);
    await setUp.at(15 * MINUTE - SECOND);
    assert.match(await setUp.stateOf(session), /confirmed|in_progress/);
    await setUp.at(15 * MINUTE);
    assert.equal(await setUp.stateOf(session), outcome);
  });
}

test('joining at 14:59 is not a no-show', async (t) => {
  const {member, psychologist, bookConfirmed, consent, at, stateOf} =
    await psychologySetUp(t);
  const session = await bookConfirmed();
  await consent();
  await at(15 * MINUTE - SECOND);
  const {call} = await onSession(member, session, 'join');
  await at(15 * MINUTE);
  await connectCall(member, psychologist, call);
  await at(16 * MINUTE);
  assert.equal(await stateOf(session), 'in_progress');
});

test('an outage across the deadline is never a no-show, and an unconfirmed request expires', async (t) => {
  const {server, psychologist, book, bookConfirmed, at, stateOf} =
    await psychologySetUp(t);
  const session = await bookConfirmed();
  const unconfirmed = await book({startsAt: '2030-03-05T12:00:00Z'});
  await at(-5 * MINUTE);
  await onSession(psychologist, session, 'join');
  await server.restart(() => server.clock.set(Date.parse(SLOT) + 20 * MINUTE));
  assert.deepEqual(
    [await stateOf(session), await stateOf(unconfirmed)],
    ['cancelled: service_down', 'cancelled: expired'],
  );
});

test('a "now" session passes to whoever answers, and no one else can read it', async (t) => {
  const {server, member, psychologist, stateOf} = await psychologySetUp(t);
  const call = await talkNow(member);
  const session = {id: call.sessionId};
  const phone = await member.connect();
  await phone.say(call.threadId, 'I cannot sleep');
  const colleague = await server.as('psychologist2');
  await act(colleague, call, 'accept');
  await act(colleague, call, 'hang-up');
  assert.equal(await stateOf(session), 'requested');

  const outsiders = [
    colleague,
    ...(await Promise.all(
      ['nurse', 'doctor', 'editor', 'admin'].map((who) => server.as(who)),
    )),
  ];
  const sockets = await Promise.all(
    outsiders.map((outsider) => outsider.connect()),
  );
  await connectCall(member, psychologist, call);
  await psychologist.put(`/api/members/${member.id}/psychology/consent`, {
    version: 1,
  });
  await psychologist.put(`/api/sessions/${session.id}/notes`, {
    text: 'Private',
    revision: 2,
  });
  await assert.rejects(
    psychologist.put(`/api/sessions/${session.id}/notes`, {
      text: 'Stale',
      revision: 1,
    }),
    {code: 'notes_changed'},
  );
  await phone.say(call.threadId, 'Still awake');
  assert.equal(
    (await psychologist.get(`/api/threads/${call.threadId}/messages`)).items
      .length,
    2,
  );

  const refused = {code: /not_found|forbidden/};
  const secrets = [
    `/api/threads/${call.threadId}/messages`,
    `/api/sessions/${session.id}/notes`,
    `/api/members/${member.id}/psychology`,
  ];
  for (const [index, outsider] of outsiders.entries()) {
    for (const url of secrets) {
      await assert.rejects(
        outsider.get(url),
        refused,
        `${outsider.role} ${url}`,
      );
    }
    await assert.rejects(sockets[index].say(call.threadId, 'Hello'), refused);
    await assert.rejects(
      sockets[index].ask('call.signal', {callId: call.id, signal: {}}),
      refused,
    );
    await assert.rejects(outsider.post(`/api/threads/${call.threadId}/claim`), {
      code: /not_found|forbidden|chat_taken/,
    });
    assert.deepEqual(
      sockets[index].heard.filter(({event}) => event !== 'stale'),
      [],
    );
  }
  await assert.rejects(member.get(secrets[1]), refused);

  await onSession(psychologist, session, 'end', {
    ...NOTE,
    safetyNote: 'Ask about sleep',
  });
  for (const clinician of outsiders.slice(0, 3)) {
    const [{summary, guidance, confidential, safetyNote}] = (
      await recordOf(clinician, member)
    ).contacts;
    assert.deepEqual(
      [summary, guidance, confidential, safetyNote],
      [null, '', true, 'Ask about sleep'],
    );
  }
  for (const clerk of outsiders.slice(3)) {
    await assert.rejects(recordOf(clerk, member), refused);
  }
});

test('a missed "now" request leaves a call-back and its words for psychologists only', async (t) => {
  const {server, member, psychologist, stateOf} = await psychologySetUp(t);
  const call = await talkNow(member);
  await (await member.connect()).say(call.threadId, 'Is anyone there?');
  await server.advance(15 * MINUTE);
  assert.equal(await stateOf({id: call.sessionId}), 'cancelled: missed');
  assert.equal(
    JSON.stringify(await (await server.as('nurse')).get('/api/queue')).includes(
      member.id,
    ),
    false,
  );

  const {callBacks, chats} = await psychologist.get('/api/queue');
  assert.deepEqual([callBacks[0].id, chats[0].id], [call.id, call.threadId]);
  await psychologist.post(`/api/threads/${call.threadId}/claim`);
  const contact = await psychologist.post(
    `/api/threads/${call.threadId}/close`,
    {...NOTE, lastSeq: 1},
  );
  assert.equal(contact.channel, 'psychology');
});

test('"Talk now" is open to a member whose psychologist is late', async (t) => {
  const {member, bookConfirmed, consent, at} = await psychologySetUp(t);
  const session = await bookConfirmed();
  await consent();
  await at(5 * MINUTE);
  await onSession(member, session, 'join');
  const call = await talkNow(member);
  assert.notEqual(call.sessionId, session.id);
  await act(member, call, 'hang-up');
  assert.equal((await sessionsOf(member)).at(-1).cancelReason, 'member');
});

test('a minor’s consent names a guardian', async (t) => {
  const {server, member, consent} = await psychologySetUp(t);
  await server.context.db
    .updateTable('members')
    .set({birthDate: '2015-01-01'})
    .where('id', '=', member.id)
    .execute();
  await assert.rejects(consent(), {code: 'guardian_required'});
  const saved = await member.put(
    `/api/members/${member.id}/psychology/consent`,
    {version: 1, guardianName: 'A parent'},
  );
  assert.deepEqual(
    [saved.consentRequired, saved.consent.guardianName],
    [false, 'A parent'],
  );
});
