import assert from 'node:assert/strict';
import {test} from 'node:test';
import {Peer} from './peer.js';

test('a socket may ask 1,000 times at once, then 500 times a second', (t) => {
  let now = 0;
  t.mock.method(performance, 'now', () => now);
  const peer = new Peer({});
  const allowed = () =>
    Array.from({length: 5000}).filter(() => peer.mayAskAgain()).length;
  assert.equal(allowed(), 1000);
  now += 1000;
  assert.equal(allowed(), 500);
});

test('a client that stops reading is dropped instead of filling memory', (t) => {
  const socket = {
    bufferedAmount: 2 * 1024 * 1024,
    send: t.mock.fn(),
    terminate: t.mock.fn(),
  };
  new Peer(socket).send('frame');
  assert.deepEqual(
    [socket.send.mock.callCount(), socket.terminate.mock.callCount()],
    [0, 1],
  );
});
