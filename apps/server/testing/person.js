import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createApi} from '@telehealth/client/api';
import {Problem} from '@telehealth/rules/problems';
import WebSocket from 'ws';

const PATIENCE_MS = 20_000;

// A bare socket that keeps every announcement, for testing the protocol itself.
export const openSocket = async (url, token) => {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api/socket`);
  const replies = new Map();
  const heard = [];
  const closed = new Promise((resolve) => socket.on('close', resolve));
  let nextId = 1;

  socket
    .on('error', () => {})
    .on('message', (bytes) => {
      const frame = JSON.parse(bytes);
      if (frame.event) {
        heard.push(frame);
        socket.emit('announcement');
      } else {
        replies.get(frame.id)?.(frame);
        replies.delete(frame.id);
      }
    });
  closed.then(() =>
    replies.forEach((settle) => settle({error: {code: 'network_unavailable'}})),
  );
  await once(socket, 'open');

  const ask = (event, data) =>
    new Promise((resolve, reject) => {
      const id = nextId++;
      replies.set(id, ({error, data: answer}) =>
        error ? reject(new Problem(error.code, error)) : resolve(answer),
      );
      socket.send(
        JSON.stringify({id, event, data}),
        (error) => error && reject(new Problem('network_unavailable')),
      );
    });

  // Takes the first such announcement, already heard or still to come.
  const next = async (event, matches = () => true) => {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
      const index = heard.findIndex(
        (frame) => frame.event === event && matches(frame.data),
      );
      if (index >= 0) {
        return heard.splice(index, 1)[0].data;
      }
      await once(socket, 'announcement', {signal}).catch(() => {
        throw new Error(`No ${event} came`);
      });
    }
  };

  if (token) {
    await ask('hello', {token});
  }
  return {
    raw: socket,
    heard,
    closed,
    ask,
    next,
    say: (threadId, text, id = randomUUID()) =>
      ask('message.send', {id, threadId, text}),
    close: () => {
      socket.close();
      return closed;
    },
  };
};

// Someone with a token: their profile, the API's verbs, and `connect` for a socket.
export const personWith = async (url, token) => {
  const api = createApi({baseUrl: url, getToken: () => token});
  return {
    ...api,
    ...(await api.get('/api/me')),
    token,
    connect: () => openSocket(url, token),
  };
};
