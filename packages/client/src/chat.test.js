import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {Problem} from '@telehealth/rules/problems';
import * as fc from 'fast-check';
import {MEMBER, createScriptedThread} from '../testing/scriptedThread.js';
import {mockTime} from '../testing/time.js';
import {SYNC_RETRY_MS, TYPING_SHOWN_MS, createChat} from './chat.js';
import {RETRY_AFTER_MS, createOutbox} from './outbox.js';

const openChat = (server, {disk = {items: []}, cached, photos} = {}) => {
  const storage = {read: () => disk.items, write: (all) => (disk.items = all)};
  const outbox = createOutbox({...server, storage, photos, newId: randomUUID});
  const chat = createChat({...server, outbox, cached});
  const stops = [outbox.start(), chat.start()];
  return {...chat, disk, kill: () => stops.forEach((stop) => stop())};
};

const setUp = async (t, {history = 0, ...options} = {}) => {
  const pass = mockTime(t);
  const server = createScriptedThread();
  server.reply(history);
  const chat = openChat(server, options);
  await pass();
  return {server, socket: server.socket, chat, pass};
};

const unsent = (chat) =>
  chat.getState().unsent.map(({text, state}) => `${text}: ${state}`);
const texts = (messages) => messages.map(({text}) => text);
const assertInStep = (chat, server) => {
  assert.deepEqual(chat.getState().messages, server.stored);
  assert.deepEqual(unsent(chat), []);
};

// The server commits the next message, and the link dies before it answers.
const loseNextAcknowledgement = ({socket, commit}) => {
  const answer = socket.script['message.send'];
  socket.script['message.send'] = (message) => {
    socket.script['message.send'] = answer;
    commit(MEMBER, message);
    socket.goOffline();
    throw new Problem('network_unavailable');
  };
};

test('a message posted while the catch-up is on its way shows once', async (t) => {
  const {server, socket, chat, pass} = await setUp(t, {history: 2});
  const {get} = server.api;
  socket.goOffline();
  server.reply();
  server.api.get = async (...request) => {
    const answer = await get(...request);
    if (answer.items && server.stored.length === 3) {
      socket.announce('message.new', server.reply()[0]);
    }
    return answer;
  };
  socket.goOnline();
  await pass();
  assert.equal(server.stored.length, 4);
  assertInStep(chat, server);
});

test('when five are dropped and the sixth arrives, the gap is fetched', async (t) => {
  const {server, socket, chat, pass} = await setUp(t, {history: 1});
  socket.announce('message.new', server.reply(6)[5]);
  await pass();
  assertInStep(chat, server);
});

test('an own acknowledgement never moves the cursor past unseen messages', async (t) => {
  const {server, chat, pass} = await setUp(t, {history: 1});
  const {get} = server.api;
  server.api.get = () => Promise.reject(new Problem('network_unavailable'));
  server.reply(3);
  chat.send({text: 'Still there?'});
  await pass();
  await chat.markRead();
  assert.deepEqual(texts(chat.getState().messages), [
    'Reply 1',
    'Still there?',
  ]);
  assert.deepEqual(server.reads, [1]);
  assert.deepEqual(texts(chat.snapshot(50).messages), ['Reply 1']);

  server.api.get = get;
  await pass(SYNC_RETRY_MS);
  assertInStep(chat, server);
});

test('announcements shuffled, repeated and lost end in the same thread', async (t) => {
  const pass = mockTime(t);
  const deliveries = fc.array(fc.nat(11), {maxLength: 30});
  await fc.assert(
    fc.asyncProperty(deliveries, async (order) => {
      const server = createScriptedThread();
      const chat = openChat(server);
      await pass();
      const messages = server.reply(12);
      [...order, 11].forEach((index) =>
        server.socket.announce('message.new', messages[index]),
      );
      await pass();
      assertInStep(chat, server);
    }),
  );
});

test('a message whose acknowledgement was lost appears once', async (t) => {
  const {server, socket, chat, pass} = await setUp(t);
  loseNextAcknowledgement(server);
  chat.send({text: 'Fever'});
  await pass();
  assert.deepEqual(unsent(chat), ['Fever: failed']);

  const bubbles = [];
  chat.subscribe((now) =>
    bubbles.push(now.messages.length + now.unsent.length),
  );
  socket.goOnline();
  await pass();
  assert.deepEqual(texts(server.stored), ['Fever']);
  assert.deepEqual(new Set(bubbles), new Set([1]));
  assertInStep(chat, server);
});

test('five retries make one message', async (t) => {
  const {server, socket, chat, pass} = await setUp(t);
  socket.goOffline();
  chat.send({text: 'Hello'});
  const [{id}] = chat.getState().unsent;
  const retryFiveTimes = () => [1, 2, 3, 4, 5].forEach(() => chat.retry(id));
  retryFiveTimes();
  socket.goOnline();
  retryFiveTimes();
  await pass();
  assert.equal(socket.requested('message.send').length, 1);
  assertInStep(chat, server);
});

test('queued messages keep their order behind a slow photo', async (t) => {
  const discarded = [];
  const photos = {
    toFile: (photo) => new Promise((done) => setTimeout(done, 3000, photo)),
    discard: (photo) => discarded.push(photo),
  };
  const {server, socket, chat, pass} = await setUp(t, {photos});
  socket.goOffline();
  chat.send({text: 'One', photo: 'rash.jpg'});
  chat.send({text: 'Two'});
  socket.goOnline();
  chat.send({text: 'Three'});
  await pass(3000);
  assert.deepEqual(texts(server.stored), ['One', 'Two', 'Three']);
  assert.equal(server.stored[0].imageUrl, '/api/images/image-1');
  assert.deepEqual(discarded, ['rash.jpg']);
});

test('a message being sent when the app is killed is "not sent", then goes', async (t) => {
  const {server, socket, chat, pass} = await setUp(t);
  const answer = socket.script['message.send'];
  socket.script['message.send'] = () => new Promise(() => {});
  chat.send({text: 'Dizzy', photo: 'pressure.jpg'});
  await pass();
  chat.kill();

  socket.script['message.send'] = answer;
  socket.goOffline();
  const reopened = openChat(server, {disk: chat.disk});
  assert.deepEqual(unsent(reopened), ['Dizzy: failed']);
  socket.goOnline();
  await pass();
  assertInStep(reopened, server);
  assert.deepEqual(server.uploads, ['pressure.jpg']);
  assert.deepEqual(chat.disk.items, []);
});

test('a send that fails after sign-out does not write itself back', async (t) => {
  const {socket, chat, pass} = await setUp(t);
  const failure = Promise.withResolvers();
  socket.script['message.send'] = () => failure.promise;
  chat.send({text: 'Private'});
  chat.kill();
  chat.disk.items = [];
  failure.reject(new Problem('network_unavailable'));
  await pass();
  assert.deepEqual(chat.disk.items, []);
});

test('a refused message says why and holds up no other', async (t) => {
  const {server, chat, pass} = await setUp(t);
  const {upload} = server.api;
  server.api.upload = () => Promise.reject(new Problem('image_unreadable'));
  chat.send({text: 'Photo', photo: 'broken.jpg'});
  chat.send({text: 'Words'});
  await pass(2 * RETRY_AFTER_MS);
  const [refused] = chat.getState().unsent;
  assert.equal(refused.refusal.code, 'image_unreadable');
  assert.deepEqual(texts(server.stored), ['Words']);

  server.api.upload = upload;
  chat.retry(refused.id);
  await pass();
  assert.deepEqual(texts(server.stored), ['Words', 'Photo']);
});

test('an upload that fails on a live socket is tried again unasked', async (t) => {
  const {server, chat, pass} = await setUp(t);
  const {upload} = server.api;
  server.api.upload = () => Promise.reject(new Problem('network_unavailable'));
  chat.send({text: 'Photo', photo: 'rash.jpg'});
  await pass();
  assert.deepEqual(unsent(chat), ['Photo: failed']);
  server.api.upload = upload;
  await pass(RETRY_AFTER_MS);
  assertInStep(chat, server);
});

test('history comes a page at a time, back to the first message', async (t) => {
  const {server, chat} = await setUp(t, {history: 120});
  assert.equal(chat.getState().messages.length, 50);
  await Promise.all([chat.loadEarlier(), chat.loadEarlier()]);
  assert.equal(chat.getState().messages.length, 100);
  await chat.loadEarlier();
  assert.equal(chat.getState().hasEarlier, false);
  assertInStep(chat, server);
});

test('a snapshot reads offline, and one far behind skips to the newest page', async (t) => {
  const {server, socket, chat, pass} = await setUp(t, {history: 30});
  const cached = chat.snapshot(10);
  chat.kill();
  socket.goOffline();
  server.reply(5000);
  const reopened = openChat(server, {cached});
  await pass();
  assert.deepEqual(reopened.getState().messages, server.stored.slice(20, 30));
  assert.equal(reopened.getState().problem.code, 'network_unavailable');

  socket.goOnline();
  await pass();
  assert.deepEqual(reopened.getState().messages, server.stored.slice(-50));
  assert.equal(reopened.getState().hasEarlier, true);
});

test('typing shows for a while, leaves the messages alone, and is told sparingly', async (t) => {
  const {server, socket, chat, pass} = await setUp(t, {history: 3});
  const {messages} = chat.getState();
  socket.announce('typing', {threadId: 'another'});
  assert.equal(chat.getState().typing, false);
  socket.announce('typing', {threadId: server.threadId});
  assert.equal(chat.getState().typing, true);
  assert.equal(chat.getState().messages, messages);
  await pass(TYPING_SHOWN_MS);
  assert.equal(chat.getState().typing, false);

  [...'typing'].forEach(chat.tellTyping);
  assert.equal(socket.requested('typing').length, 1);
});
