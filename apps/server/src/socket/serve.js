import {randomUUID} from 'node:crypto';
import {refusalFor} from '@telehealth/rules/access';
import {Problem, parseOrRefuse} from '@telehealth/rules/problems';
import {WebSocketServer} from 'ws';
import {z} from 'zod';
import {to} from './hub.js';

const PATH = '/api/socket';
const MAX_FRAME_BYTES = 64 * 1024;
const HELLO_WITHIN_MS = 10_000;
const PING_EVERY_MS = 30_000;
const CLOSE = {signedOut: 4401, badFrame: 4400, noHello: 4408, restart: 1012};

const frameShape = z.object({
  id: z.union([z.number(), z.string().max(64)]).optional(),
  event: z.string(),
  data: z.unknown().optional(),
});
const helloInput = z.object({token: z.string()});

// Browsers name the page's origin; React Native names the server's or none.
const isOwnOrigin = ({origin, req}) =>
  !origin ||
  URL.parse(origin)?.hostname ===
    URL.parse(`http://${req.headers.host}`)?.hostname;

export const serveSockets = (httpServer, {hub, actors, bus, clock, log}) => {
  const server = new WebSocketServer({
    server: httpServer,
    path: PATH,
    maxPayload: MAX_FRAME_BYTES,
    verifyClient: isOwnOrigin,
    clientTracking: false,
  });
  // The HTTP server reports its own errors; `ws` only repeats them.
  server.on('error', () => {});
  const peers = new Set();

  const identify = async (peer, token) => {
    const actor = await actors.find(token);
    if (!actor) {
      hub.unsubscribe(peer);
      peer.actor = null;
      setImmediate(() => peer.socket.close(CLOSE.signedOut));
    } else if (peers.has(peer)) {
      peer.token = token;
      hub.subscribe(peer, actor);
    }
    return actor;
  };

  const answer = async (peer, {event, data}) => {
    if (event === 'hello') {
      const actor = await identify(peer, parseOrRefuse(helloInput, data).token);
      if (!actor) {
        throw new Problem('not_signed_in');
      }
      clearTimeout(peer.helloTimer);
      peer.helloTimer = null;
      await hub.connected(actor);
      return {serverTime: clock.now().getTime()};
    }
    const {access, input, handler} = hub.handlers.get(event) ?? {};
    await peer.recheck;
    const refusal = handler ? refusalFor(access, peer.actor) : 'not_found';
    if (refusal) {
      throw new Problem(refusal);
    }
    return (await handler(input && parseOrRefuse(input, data), peer)) ?? {};
  };

  const receive = async (peer, bytes) => {
    let frame;
    try {
      frame = frameShape.parse(JSON.parse(bytes));
    } catch {
      return peer.socket.close(CLOSE.badFrame);
    }
    let reply;
    try {
      reply = {id: frame.id, data: await answer(peer, frame)};
    } catch (err) {
      if (!(err instanceof Problem)) {
        log.error({err}, 'A socket request failed');
      }
      reply = {
        id: frame.id,
        error: err instanceof Problem ? err : new Problem('unexpected'),
      };
    }
    peer.socket.send(JSON.stringify(reply));
  };

  server.on('connection', (socket) => {
    const peer = {id: randomUUID(), socket, actor: null, alive: true};
    peer.helloTimer = setTimeout(
      () => socket.close(CLOSE.noHello),
      HELLO_WITHIN_MS,
    );
    peers.add(peer);
    socket
      .on('message', (bytes) => receive(peer, bytes))
      .on('pong', () => (peer.alive = true))
      .on('error', () => socket.terminate())
      .on('close', () => {
        clearTimeout(peer.helloTimer);
        hub.unsubscribe(peer);
        peers.delete(peer);
      });
  });

  hub.handle('ping', {access: 'signedIn'}, () => ({
    serverTime: clock.now().getTime(),
  }));

  bus.on('people.changed', (ids) => {
    for (const peer of hub.peersOn(ids.flatMap(to.person))) {
      peer.recheck = identify(peer, peer.token).then(
        (actor) =>
          actor &&
          peer.socket.send(
            JSON.stringify({event: 'stale', data: {what: 'me'}}),
          ),
        () => peer.socket.terminate(),
      );
    }
  });

  // Reconnecting makes each client catch up on what this process missed.
  const dismissAll = () =>
    peers.forEach(({socket}) => socket.close(CLOSE.restart));
  bus.on('gap', dismissAll);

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
    close: () => {
      clearInterval(heartbeat);
      server.close();
      peers.forEach(({socket}) => socket.terminate());
    },
  };
};
