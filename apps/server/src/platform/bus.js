import {randomUUID} from 'node:crypto';
import {EventEmitter} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import pg from 'pg';
import {batched} from './batch.js';

const CHANNEL = 'telehealth';
// NOTIFY takes under 8,000 bytes, and a code point is at most four.
const PIECE = /.{1,1900}/gsu;
const RETRY_MS = 500;

// Tells this process at once, and the others through LISTEN/NOTIFY. The local
// topic `gap` means that events may have been missed: drop what is cached.
export const openBus = async ({databaseUrl}, log) => {
  const local = new EventEmitter().setMaxListeners(0);
  const origin = randomUUID();
  let client;
  let closed = false;
  let assembled = '';

  // The pieces of one statement arrive together and in order.
  const receive = ({payload}) => {
    const [, sender, remaining, piece] =
      /^(\S+) (\d+) (.*)$/s.exec(payload) ?? [];
    if (!sender || sender === origin) {
      return;
    }
    assembled += piece;
    if (remaining === '0') {
      const events = JSON.parse(assembled);
      assembled = '';
      events.forEach(([topic, data]) => local.emit(topic, data));
    }
  };

  const connect = async () => {
    const next = new pg.Client({
      connectionString: databaseUrl,
      keepAlive: true,
    });
    next.on('error', () => {}).on('notification', receive);
    await next.connect();
    await next.query(`set synchronous_commit = off; listen ${CHANNEL}`);
    client = next.once('end', reconnect);
  };

  const reconnect = async () => {
    client = null;
    assembled = '';
    while (!closed && !client) {
      await sleep(RETRY_MS);
      await connect().catch(() => log.warn('The event connection is down'));
    }
    if (closed) {
      await client?.end();
    } else {
      publish('gap');
    }
  };

  const notify = batched(async (events) => {
    const pieces = JSON.stringify(events).match(PIECE);
    await client?.query(
      'select pg_notify($1, piece) from unnest($2::text[]) piece',
      [
        CHANNEL,
        pieces.map(
          (piece, index) => `${origin} ${pieces.length - 1 - index} ${piece}`,
        ),
      ],
    );
  });

  let lastSent;
  const publish = (topic, data) => {
    local.emit(topic, data);
    if (client) {
      lastSent = notify([topic, data]).catch((err) =>
        log.warn({err}, 'An event was not shared'),
      );
    }
  };

  if (databaseUrl) {
    await connect();
  }
  return {
    publish,
    on: (topic, listener) => local.on(topic, listener),
    close: async () => {
      closed = true;
      await lastSent;
      await client?.off('end', reconnect).end();
    },
  };
};
