import {refusalFor} from '@telehealth/rules/access';
import {Problem, parseOrRefuse} from '@telehealth/rules/problems';
import {z} from 'zod';
import {to} from './hub.js';
import {REQUESTS_PER_SECOND} from './peer.js';

export const CLOSE = {
  signedOut: 4401,
  badFrame: 4400,
  noHello: 4408,
  restart: 1012,
};
const SOCKETS_PER_PERSON = 50;

const frameShape = z.object({
  id: z.union([z.number(), z.string().max(64)]).optional(),
  event: z.string(),
  data: z.unknown().optional(),
});
const helloInput = z.object({token: z.string()});

// Gives the function that answers one frame from a peer.
export const answerRequests = ({hub, actors, bus, clock, log, reactions}) => {
  const serverTime = () => ({serverTime: clock.now().getTime()});

  const identify = async (peer, token) => {
    const actor = await actors.find(token);
    if (!actor) {
      hub.unsubscribe(peer);
      peer.actor = null;
      setImmediate(() => peer.socket.close(CLOSE.signedOut));
    } else if (peer.socket.readyState === peer.socket.OPEN) {
      peer.token = token;
      hub.subscribe(peer, actor);
    }
    return actor;
  };

  hub.handle(
    'hello',
    {access: 'anyone', input: helloInput},
    async ({token}, peer) => {
      const actor = await identify(peer, token);
      if (!actor) {
        throw new Problem('not_signed_in');
      }
      const own = hub.peersOn(to.person(actor.id));
      if (own.length > SOCKETS_PER_PERSON) {
        own[0].socket.terminate();
      }
      await hub.connected(actor);
      return serverTime();
    },
  );
  hub.handle('ping', {access: 'signedIn'}, serverTime);

  bus.on('people.changed', (ids) => {
    for (const peer of hub.peersOn(ids.flatMap(to.person))) {
      peer.recheck = identify(peer, peer.token).then(
        (actor) =>
          actor &&
          peer.send(JSON.stringify({event: 'stale', data: {what: 'me'}})),
        () => peer.socket.terminate(),
      );
    }
  });

  const answer = async (peer, {event, data}) => {
    if (!peer.mayAskAgain()) {
      throw new Problem('too_fast', {details: {limit: REQUESTS_PER_SECOND}});
    }
    const {access, input, handler} = hub.handlers.get(event) ?? {};
    await peer.recheck;
    const refusal = handler ? refusalFor(access, peer.actor) : 'not_found';
    if (refusal) {
      throw new Problem(refusal);
    }
    return (await handler(input && parseOrRefuse(input, data), peer)) ?? {};
  };

  const asProblem = (err) => {
    if (err instanceof Problem) {
      return err;
    }
    log.error({err}, 'A socket request failed');
    return new Problem('unexpected');
  };

  return async (peer, bytes) => {
    let frame;
    try {
      frame = frameShape.parse(JSON.parse(bytes));
    } catch {
      return peer.socket.close(CLOSE.badFrame);
    }
    const askedAt = performance.now();
    const reply = await answer(peer, frame).then(
      (data) => ({id: frame.id, data}),
      (error) => ({id: frame.id, error: asProblem(error)}),
    );
    peer.send(JSON.stringify(reply));
    const name = hub.handlers.has(frame.event) ? frame.event : 'unknown';
    await reactions.run(
      'socket.answered',
      name,
      reply.error?.status ?? 200,
      performance.now() - askedAt,
    );
  };
};
