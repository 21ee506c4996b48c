import assert from 'node:assert/strict';
import {test} from 'node:test';
import {mockTime} from '../testing/time.js';
import {
  ANSWER_WITHIN_MS,
  HEARTBEAT_MS,
  LONGEST_BACKOFF_MS,
  createSocket,
  socketUrl,
} from './socket.js';

const setUp = async (t) => {
  const pass = mockTime(t);
  const wires = [];
  const server = {reachable: true, answer: () => ({data: {serverTime: 7}})};
  const heard = [];
  const openWebSocket = () => {
    const wire = {
      openedAt: Date.now(),
      frames: [],
      close: () => (wire.closed = true),
      send: async (text) => {
        const frame = JSON.parse(text);
        wire.frames.push(frame);
        const reply = await server.answer(frame);
        if (reply) {
          wire.onmessage?.({data: JSON.stringify({id: frame.id, ...reply})});
        }
      },
    };
    wires.push(wire);
    queueMicrotask(() =>
      server.reachable ? wire.onopen?.() : wire.onclose?.({code: 1006}),
    );
    return wire;
  };
  const socket = createSocket({
    getToken: () => 'token',
    onSignedOut: () => heard.push('signed out'),
    onServerTime: (time) => (server.timeHeard = time),
    openWebSocket,
  });
  socket.on('connected', () => heard.push('connected'));
  socket.start();
  t.after(socket.stop);
  await pass();
  return {socket, wires, server, heard, pass};
};

test('the address follows the scheme of the server, and holds no token', () => {
  assert.equal(socketUrl('https://a.example'), 'wss://a.example/api/socket');
});

test('hello comes first, and sets the clock', async (t) => {
  const {socket, wires, server, heard} = await setUp(t);
  assert.deepEqual(wires[0].frames, [
    {id: 1, event: 'hello', data: {token: 'token'}},
  ]);
  assert.equal(socket.getState().status, 'online');
  assert.equal(server.timeHeard, 7);
  assert.deepEqual(heard, ['connected']);
});

test('a refusal rejects with its code and keeps the link', async (t) => {
  const {socket, server} = await setUp(t);
  server.answer = () => ({error: {code: 'chat_closed'}});
  await assert.rejects(socket.request('typing', {}), {code: 'chat_closed'});
  assert.ok(socket.isOnline());
});

test('the heartbeat notices a link that swallows traffic, with no close event', async (t) => {
  const {socket, wires, server, heard, pass} = await setUp(t);
  const {answer} = server;
  server.answer = () => null;
  await pass(HEARTBEAT_MS + ANSWER_WITHIN_MS);
  assert.equal(socket.getState().status, 'offline');
  assert.ok(wires[0].closed);

  server.answer = answer;
  await pass(1000);
  assert.deepEqual(heard, ['connected', 'connected']);
});

test('a request that gets no answer fails as no network', async (t) => {
  const {socket, server, pass} = await setUp(t);
  server.answer = () => null;
  const outcome = assert.rejects(socket.request('typing', {}), {
    code: 'network_unavailable',
  });
  await pass(ANSWER_WITHIN_MS);
  await outcome;
});

test('attempts back off with jitter up to a limit, and can be hurried', async (t) => {
  const {socket, wires, server, pass} = await setUp(t);
  server.reachable = false;
  wires[0].onclose({code: 1012});
  await pass(15 * LONGEST_BACKOFF_MS);
  const waits = wires.slice(1).map((w, i) => w.openedAt - wires[i].openedAt);
  const longest = waits.slice(5);
  assert.ok(waits[0] <= 1000);
  assert.ok(Math.min(...longest) >= LONGEST_BACKOFF_MS / 2);
  assert.ok(Math.max(...longest) <= LONGEST_BACKOFF_MS);
  assert.ok(new Set(longest).size > 1);

  server.reachable = true;
  socket.reconnectNow();
  await pass();
  assert.ok(socket.isOnline());
});

for (const [how, end] of Object.entries({
  'close code 4401': ({wires}) => wires[0].onclose({code: 4401}),
  'a refused hello': ({socket, server}) => {
    server.answer = () => ({error: {code: 'not_signed_in'}});
    socket.markOffline();
    socket.reconnectNow();
  },
})) {
  test(`${how} signs out once and stops trying`, async (t) => {
    const world = await setUp(t);
    end(world);
    await world.pass();
    const attempts = world.wires.length;
    await world.pass(2 * LONGEST_BACKOFF_MS);
    assert.deepEqual(world.heard, ['connected', 'signed out']);
    assert.equal(world.wires.length, attempts);
  });
}
