import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {MINUTE} from '@telehealth/rules/dates';
import sharp from 'sharp';
import {NOTE, act, connectCall} from '../../../testing/calls.js';
import {standInFor} from '../../../testing/standIn.js';

const openChat = async (t) => {
  const server = await standInFor(t);
  const [member, nurse] = [
    await server.as('member2'),
    await server.as('nurse'),
  ];
  const [phone, desk] = [await member.connect(), await nurse.connect()];
  const threadId = member.careThreadId;
  const path = `/api/threads/${threadId}`;
  await phone.say(threadId, 'Hello');
  return {server, member, nurse, phone, desk, threadId, path};
};

test('a chat goes from the Queue to a nurse to the record', async (t) => {
  const {member, nurse, phone, desk, threadId, path} = await openChat(t);
  await desk.next('stale', ({what}) => what === 'queue');
  const waiting = (await nurse.get('/api/queue')).chats.find(
    ({id}) => id === threadId,
  );
  assert.equal(waiting.member.name, member.name);
  await assert.rejects(desk.say(threadId, 'Too soon'), {
    code: 'chat_not_yours',
  });

  await nurse.post(`${path}/claim`);
  assert.equal(
    (await phone.next('thread.changed', ({owner}) => owner)).owner.name,
    nurse.name,
  );
  await desk.ask('typing', {threadId});
  assert.equal((await phone.next('typing')).senderId, nurse.id);
  await desk.say(threadId, 'How can I help?');
  const reply = await phone.next('message.new');
  assert.deepEqual(
    [reply.seq, reply.text, reply.senderRole],
    [2, 'How can I help?', 'nurse'],
  );
  assert.equal((await member.get(path)).memberReadSeq, 1);
  await member.post(`${path}/read`, {seq: 99});
  assert.equal((await member.get(path)).memberReadSeq, 2);

  await assert.rejects(
    nurse.post(`${path}/close`, {summary: ' ', lastSeq: 2}),
    {fields: {summary: 'summary_required'}},
  );
  await phone.say(threadId, 'One more thing');
  await assert.rejects(
    nurse.post(`${path}/close`, {summary: 'Cough', lastSeq: 2}),
    {code: 'chat_has_news'},
  );
  await nurse.post(`${path}/close`, {summary: 'Cough', lastSeq: 3});
  await assert.rejects(
    nurse.post(`${path}/close`, {summary: 'Cough', lastSeq: 3}),
    {code: 'chat_closed'},
  );
  const {contacts} = await member.get(`/api/members/${member.id}/record`);
  assert.deepEqual(
    contacts.map(({channel, summary}) => [channel, summary]),
    [['chat', 'Cough']],
  );

  await phone.say(threadId, 'Back again');
  const reopened = await member.get(path);
  assert.deepEqual([reopened.status, reopened.owner], ['open', null]);
});

test('a message retried after a lost acknowledgement appears once, even across a restart', async (t) => {
  const {server, member, phone, threadId, path} = await openChat(t);
  const id = randomUUID();
  const copies = await Promise.all(
    [1, 2, 3, 4, 5].map(() => phone.say(threadId, 'Once', id)),
  );
  await server.restart();
  copies.push(await (await member.connect()).say(threadId, 'Changed body', id));
  copies.forEach((copy) => assert.deepEqual(copy, copies[0]));
  assert.deepEqual(
    (await member.get(`${path}/messages`)).items.map(({text}) => text),
    ['Hello', 'Once'],
  );

  const other = await server.as('member3');
  assert.equal(
    (await (await other.connect()).say(other.careThreadId, 'Elsewhere', id))
      .text,
    'Elsewhere',
  );
});

test('a burst keeps its order, and pages cover it without gaps', async (t) => {
  const {member, phone, threadId, path} = await openChat(t);
  const texts = Array.from({length: 69}, (_, index) => `<b>'${index}"\\ 🙂`);
  await Promise.all(texts.map((text) => phone.say(threadId, text)));
  const newest = await member.get(`${path}/messages`);
  const older = await member.get(`${path}/messages`, {
    before: newest.items[0].seq,
  });
  assert.deepEqual(
    [...older.items, ...newest.items].map(({text}) => text),
    ['Hello', ...texts],
  );
  const caughtUp = await member.get(`${path}/messages`, {after: 67});
  assert.deepEqual(
    [caughtUp.items.map(({seq}) => seq), caughtUp.lastSeq],
    [[68, 69, 70], 70],
  );
});

test('a bad message is refused without harming its neighbours', async (t) => {
  const {phone, threadId} = await openChat(t);
  const texts = ['a\0b', '\ud800', ' ', 'x'.repeat(4001), 'Fine'];
  const results = await Promise.allSettled(
    texts.map((text) => phone.say(threadId, text)),
  );
  assert.deepEqual(
    results.map(({reason, value}) => reason?.fields.text ?? value.seq),
    ['field_invalid', 'field_invalid', 'message_empty', 'message_too_long', 2],
  );
});

test('a photo loses its metadata, and another member can reach neither it nor the thread', async (t) => {
  const {server, member, nurse, phone, threadId, path} = await openChat(t);
  const photo = await sharp({
    create: {width: 3000, height: 2000, channels: 3, background: 'red'},
  })
    .withExif({IFD0: {Copyright: 'home address'}})
    .jpeg()
    .toBuffer();
  const {imageId} = await member.upload(
    `${path}/images`,
    {},
    new Blob([photo]),
  );
  const {imageUrl} = await phone.ask('message.send', {
    id: randomUUID(),
    threadId,
    imageId,
  });
  const seen = await sharp(
    await nurse.get(imageUrl, {}, {responseType: 'arraybuffer'}),
  ).metadata();
  assert.deepEqual([seen.width, seen.exif], [1600, undefined]);
  await assert.rejects(
    member.upload(`${path}/images`, {}, new Blob(['<svg/>'])),
    {code: 'image_unreadable'},
  );

  const stranger = await server.as('member');
  const socket = await stranger.connect();
  for (const url of [
    path,
    `${path}/messages`,
    imageUrl,
    `/api/threads/${stranger.careThreadId}/images/${imageId}`,
  ]) {
    await assert.rejects(stranger.get(url), {code: 'not_found'}, url);
  }
  await assert.rejects(socket.say(threadId, 'Intruding'), {code: 'not_found'});
  await assert.rejects(
    socket.ask('message.send', {
      id: randomUUID(),
      threadId: stranger.careThreadId,
      imageId,
    }),
    {code: 'not_found'},
  );
});

test('one of two nurses wins a claim, and can hand over only to someone on duty', async (t) => {
  const {server, nurse, path} = await openChat(t);
  const rivals = [nurse, await server.as('nurse2')];
  const claims = await Promise.allSettled(
    rivals.map((rival) => rival.post(`${path}/claim`)),
  );
  assert.deepEqual(claims.map(({reason}) => reason?.code).sort(), [
    'chat_taken',
    undefined,
  ]);
  const [winner, loser] = claims[0].value ? rivals : rivals.reverse();
  await assert.rejects(winner.post(`${path}/hand-over`, {staffId: loser.id}), {
    code: 'colleague_unavailable',
  });
  await loser.put('/api/me/duty', {onDuty: true});
  assert.equal(
    (await winner.post(`${path}/hand-over`, {staffId: loser.id})).owner.id,
    loser.id,
  );
  await loser.put('/api/me/duty', {onDuty: false});
  assert.equal((await winner.get(path)).owner, null);
});

test('a chat returns to the Queue only once its owner has been gone two minutes', async (t) => {
  const {server, member, nurse, desk, path} = await openChat(t);
  await nurse.post(`${path}/claim`);
  await server.advance(10 * MINUTE);
  assert.equal((await member.get(path)).owner.id, nurse.id);
  await desk.close();
  await server.advance(MINUTE);
  assert.equal((await member.get(path)).owner.id, nurse.id);
  await server.advance(2 * MINUTE);
  assert.equal((await member.get(path)).owner, null);
});

test('a suspension stops an open chat at once, but its history stays readable', async (t) => {
  const {server, member, phone, threadId, path} = await openChat(t);
  await server.setStatus(member, 'suspended');
  await assert.rejects(phone.say(threadId, 'Still there?'), {
    message: 'Membership inactive',
  });
  await phone.next('stale', ({what}) => what === 'me');
  assert.equal((await member.get(`${path}/messages`)).items.length, 1);
});

test('the professional of a call opens its chat, which closes with the call if no one wrote', async (t) => {
  const {server, member, nurse, phone, desk, threadId, path} =
    await openChat(t);
  const standing = async () => {
    const {status, owner} = await member.get(path);
    return [status, owner?.id];
  };
  await nurse.post(`${path}/claim`);
  await nurse.post(`${path}/close`, {...NOTE, lastSeq: 1});
  await assert.rejects(nurse.post(`${path}/claim`), {code: 'chat_closed'});
  await server.advance(MINUTE);

  const call = await member.post('/api/calls', {kind: 'care'});
  await act(nurse, call, 'accept');
  await assert.rejects((await server.as('nurse2')).post(`${path}/claim`), {
    code: 'chat_closed',
  });
  await nurse.post(`${path}/claim`);
  assert.deepEqual(await standing(), ['open', nurse.id]);
  await act(nurse, call, 'hang-up');
  assert.deepEqual(await standing(), ['closed', undefined]);

  await connectCall(member, nurse, call);
  await nurse.post(`${path}/claim`);
  await desk.say(threadId, 'I cannot hear you');
  assert.equal((await phone.next('message.new')).text, 'I cannot hear you');
  await act(member, call, 'hang-up');
  assert.deepEqual(await standing(), ['open', nurse.id]);
});
