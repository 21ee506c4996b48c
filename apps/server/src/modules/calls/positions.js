import {batched} from '../../platform/batch.js';
import {to} from '../../socket/hub.js';

// After a queue moves, each process reads it once and tells its own sockets
// whose place changed. Moves that come meanwhile share the next pass.
export const followQueuePositions = ({db, bus, hub, log}, kind) => {
  let places = new Map();

  const refresh = batched(async () => {
    const waiting = await db
      .selectFrom('callRequests')
      .select(['id', 'memberId', 'loginId'])
      .where((eb) => eb.and({kind, state: 'waiting'}))
      .where('reservedFor', 'is', null)
      .orderBy('arrival')
      .execute();
    const before = places;
    places = new Map();
    waiting.forEach((call, index) => {
      const queuePos = index + 1;
      places.set(call.id, queuePos);
      if (before.get(call.id) !== queuePos) {
        hub.announceHere(to.memberOf(call), 'call.position', {
          id: call.id,
          queuePos,
        });
      }
    });
  }, Infinity);

  bus.on('calls.moved', (movedKind) => {
    if (movedKind === kind) {
      refresh().catch((err) =>
        log.warn({err}, 'Queue positions were not sent'),
      );
    }
  });
};
