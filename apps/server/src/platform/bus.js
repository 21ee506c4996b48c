import {randomUUID} from 'node:crypto';
import {EventEmitter} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {sql} from 'kysely';
import pg from 'pg';
import {KEEP_ALIVE} from '../database/open.js';
import {batched} from './batch.js';

const CHANNEL = 'telehealth';
// NOTIFY takes under 8,000 bytes, and a code point is at most four.
const PIECE = /.{1,1900}/gsu;
const RETRY_MS = 500;

// Carries [topic, data] events to this process, and to the others through
// LISTEN/NOTIFY. The topic `gap` means that some may have been missed here:
// drop what is cached.
export const openBus = async ({databaseUrl}, db, log) => {
  const local = new EventEmitter().setMaxListeners(0);
  const origin = randomUUID();
  let listener;
  let closed = false;
  let assembled = '';
  let lastPublished;

  const tellHere = (events) => events.forEach((event) => local.emit(...event));

  const tellOthers = async (events, connection = db) => {
    if (databaseUrl && events.length > 0) {
      const pieces = JSON.stringify(events)
        .match(PIECE)
        .map(
          (piece, index, all) => `${origin} ${all.length - 1 - index} ${piece}`,
        );
      await sql`select pg_notify(${CHANNEL}, piece) from unnest(${pieces}::text[]) piece`.execute(
        connection,
      );
    }
  };
  const tellOthersSoon = batched(tellOthers);

  // The pieces of one statement arrive together and in order.
  const receive = ({payload}) => {
    if (!payload.startsWith(origin)) {
      const [, remaining, piece] = /^\S+ (\d+) (.*)$/s.exec(payload);
      assembled += piece;
      if (remaining === '0') {
        const events = JSON.parse(assembled);
        assembled = '';
        tellHere(events);
      }
    }
  };

  const connect = async () => {
    const client = new pg.Client({
      connectionString: databaseUrl,
      ...KEEP_ALIVE,
    });
    client.on('error', () => {}).on('notification', receive);
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    listener = client.once('end', reconnect);
  };

  const reconnect = async () => {
    listener = null;
    assembled = '';
    while (!closed && !listener) {
      await sleep(RETRY_MS);
      await connect().catch(() => log.warn('The event connection is down'));
    }
    if (closed) {
      await listener?.off('end', reconnect).end();
    } else {
      local.emit('gap');
    }
  };

  if (databaseUrl) {
    await connect();
  }
  return {
    tellHere,
    tellOthers,
    on: (topic, onEvent) => local.on(topic, onEvent),
    publish: (...event) => {
      tellHere([event]);
      lastPublished = tellOthersSoon(event).catch((err) =>
        log.warn({err}, 'An event was not shared'),
      );
    },
    close: async () => {
      closed = true;
      await lastPublished;
      await listener?.off('end', reconnect).end();
    },
  };
};
