import {hash, randomBytes} from 'node:crypto';
import {DAY, HOUR, MINUTE} from '@telehealth/rules/dates';
import {LRUCache} from 'lru-cache';

// A token lapses after this long unused.
const idleLimitMs = (isStaff) => (isStaff ? 16 * HOUR : 180 * DAY);

export const hashToken = (token) => hash('sha256', token, 'base64url');

export const issueToken = async ({db, clock}, login) => {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(+clock.now() + idleLimitMs(login.staffId));
  await db
    .insertInto('tokens')
    .values({hash: hashToken(token), loginId: login.id, expiresAt})
    .execute();
  return {token};
};

const loadPerson = async (db, tokenHash, now) => {
  const row = await db
    .selectFrom('tokens')
    .innerJoin('logins', 'logins.id', 'tokens.loginId')
    .leftJoin('members', 'members.id', 'logins.memberId')
    .leftJoin('staff', 'staff.id', 'logins.staffId')
    .select([
      'loginId',
      'memberId',
      'staffId',
      'expiresAt',
      'identityConfirmedAt',
      'status',
      'role',
    ])
    .select((eb) => eb.fn.coalesce('members.name', 'staff.name').as('name'))
    .where('hash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
  if (!row) {
    return null;
  }
  const expiresAt = new Date(+now + idleLimitMs(row.staffId));
  if (expiresAt - row.expiresAt > idleLimitMs(row.staffId) / 20) {
    await db
      .updateTable('tokens')
      .set({expiresAt})
      .where('hash', '=', tokenHash)
      .execute();
  }
  const {loginId, name, status} = row;
  return row.staffId
    ? {id: row.staffId, role: row.role, name, loginId}
    : {
        id: row.memberId,
        role: 'member',
        name,
        loginId,
        status,
        identityConfirmed: row.identityConfirmedAt !== null,
      };
};

// Turns a token into the actor of the access policy, from a short-lived cache.
export const createActors = ({db, bus, clock}) => {
  const cache = new LRUCache({max: 50_000});
  const sources = [(tokenHash, now) => loadPerson(db, tokenHash, now)];
  let changes = 0;

  bus.on('people.changed', (ids) => {
    changes++;
    const changed = new Set(ids);
    [...cache.entries()]
      .filter(([, {actor}]) => changed.has(actor.id))
      .forEach(([tokenHash]) => cache.delete(tokenHash));
  });
  bus.on('gap', () => {
    changes++;
    cache.clear();
  });

  const find = async (token) => {
    const tokenHash = hashToken(token);
    const now = clock.now();
    const cached = cache.get(tokenHash);
    if (cached && now - cached.loadedAt < MINUTE) {
      return cached.actor;
    }
    const changesBefore = changes;
    for (const load of sources) {
      const actor = await load(tokenHash, now);
      if (actor) {
        // What was read while someone changed may already be out of date.
        if (changes === changesBefore) {
          cache.set(tokenHash, {actor, loadedAt: now});
        }
        return actor;
      }
    }
    return null;
  };

  return {
    find,
    // Another kind of credential: `load(tokenHash, now)` gives an actor or null.
    addSource: (load) => sources.push(load),
    // Call after committing a change to these people or their tokens. Every
    // process forgets them, and their sockets are checked again.
    changed: (ids) => bus.publish('people.changed', ids),
  };
};
