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

// Call `changed` on committing a change to these people or their tokens. Every
// process forgets them, and their sockets are checked again.
const reportingOn = (bus) => ({
  changed: (ids) => bus.publish('people.changed', ids),
});

// Turns a token into the actor of the access policy, from a short-lived cache.
export const createActors = ({db, bus, clock}) => {
  const cache = new LRUCache({max: 50_000});
  const sources = [(tokenHash, now) => loadPerson(db, tokenHash, now)];
  // For each load under way, tests for whoever has changed since it began.
  const loading = new Set();

  const forget = (hasChanged) => {
    loading.forEach((changes) => changes.push(hasChanged));
    [...cache.entries()]
      .filter(([, {actor}]) => hasChanged(actor))
      .forEach(([tokenHash]) => cache.delete(tokenHash));
  };
  bus.on('gap', () => forget(() => true));
  bus.on('people.changed', (ids) => {
    const changed = new Set(ids);
    forget(({id}) => changed.has(id));
  });

  const load = async (tokenHash, now) => {
    const changes = [];
    let actor = null;
    loading.add(changes);
    try {
      for (const source of sources) {
        actor ??= await source(tokenHash, now);
      }
    } finally {
      loading.delete(changes);
    }
    if (actor && changes.some((hasChanged) => hasChanged(actor))) {
      return load(tokenHash, now);
    }
    if (actor) {
      cache.set(tokenHash, {actor, loadedAt: now});
    }
    return actor;
  };

  const actors = {
    ...reportingOn(bus),
    through: (other) => ({...actors, ...reportingOn(other)}),
    find: async (token) => {
      const tokenHash = hashToken(token);
      const now = clock.now();
      const cached = cache.get(tokenHash);
      return cached && now - cached.loadedAt < MINUTE
        ? cached.actor
        : load(tokenHash, now);
    },
    // Another kind of credential: `source(tokenHash, now)` gives an actor or null.
    addSource: (source) => sources.push(source),
  };
  return actors;
};
