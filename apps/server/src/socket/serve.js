import {WebSocketServer} from 'ws';
import {Peer} from './peer.js';
import {CLOSE, answerRequests} from './requests.js';

const PATH = '/api/socket';
const MAX_FRAME_BYTES = 64 * 1024;
const HELLO_WITHIN_MS = 10_000;
const PING_EVERY_MS = 30_000;
const GOODBYE_WITHIN_MS = 2000;

// Browsers name the page's origin; React Native names the server's or none.
const isOwnOrigin = ({origin, req}) =>
  !origin ||
  URL.parse(origin)?.hostname ===
    URL.parse(`http://${req.headers.host}`)?.hostname;

export const serveSockets = (httpServer, context) => {
  const server = new WebSocketServer({
    server: httpServer,
    path: PATH,
    maxPayload: MAX_FRAME_BYTES,
    verifyClient: isOwnOrigin,
    clientTracking: false,
    closeTimeout: GOODBYE_WITHIN_MS,
  });
  // The HTTP server reports its own errors; `ws` only repeats them.
  server.on('error', () => {});
  const answer = answerRequests(context);
  const peers = new Set();
  const answering = new Set();
  let draining = false;

  const receive = (peer, bytes) => {
    if (!draining) {
      const answered = answer(peer, bytes).finally(() =>
        answering.delete(answered),
      );
      answering.add(answered);
    }
  };

  server.on('connection', (socket) => {
    const peer = new Peer(socket);
    peers.add(peer);
    setTimeout(
      () => peer.actor || socket.close(CLOSE.noHello),
      HELLO_WITHIN_MS,
    ).unref();
    socket
      .on('message', (bytes) => receive(peer, bytes))
      .on('pong', () => (peer.alive = true))
      .on('error', () => {})
      .on('close', () => {
        context.hub.unsubscribe(peer);
        peers.delete(peer);
      });
  });

  // Reconnecting makes each client catch up on what this process missed.
  const dismissAll = () =>
    peers.forEach(({socket}) => socket.close(CLOSE.restart));
  context.bus.on('gap', dismissAll);

  const heartbeat = setInterval(() => {
    for (const peer of peers) {
      if (peer.alive) {
        peer.alive = false;
        peer.socket.ping();
      } else {
        peer.socket.terminate();
      }
    }
  }, PING_EVERY_MS).unref();

  return {
    count: () => peers.size,
    // Answers what was already asked, then sends everyone to reconnect.
    drain: async () => {
      draining = true;
      clearInterval(heartbeat);
      server.close();
      await Promise.all(answering);
      dismissAll();
    },
  };
};
