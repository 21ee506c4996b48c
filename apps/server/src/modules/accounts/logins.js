import {sql} from 'kysely';
import {atomic} from '../../database/transaction.js';
import {refuseOn} from '../../database/errors.js';

const MAX_SHARING_AN_EMAIL = 8;

export const liveLogins = (db) =>
  db
    .selectFrom('logins')
    .leftJoin('members', 'members.id', 'logins.memberId')
    .selectAll('logins')
    .select(['members.cpf', 'members.email'])
    .where('revokedAt', 'is', null);

// Several logins come back when a family shares an e-mail address.
export const loginsNamed = (db, cpfOrEmail) => {
  if (!cpfOrEmail.includes('@')) {
    return liveLogins(db).where('cpf', '=', cpfOrEmail).execute();
  }
  const through = (table, column) =>
    db
      .selectFrom('logins')
      .innerJoin(table, `${table}.id`, column)
      .select('logins.id')
      // Only live logins are indexed by their owner.
      .where('revokedAt', 'is', null)
      .where(`${table}.email`, '=', cpfOrEmail);
  const named = through('staff', 'staffId')
    .union(through('members', 'memberId'))
    .union(
      db
        .selectFrom('logins')
        .select('id')
        .where('recoveryEmail', '=', cpfOrEmail),
    );
  // As an array: the planner expects thousands of staff logins, and would scan.
  return liveLogins(db)
    .where('logins.id', '=', sql`any(array(${named}))`)
    .orderBy('staffId')
    .limit(MAX_SHARING_AN_EMAIL)
    .execute();
};

export const createMemberLogin = atomic(async ({db, clock}, values) => {
  const login = await db
    .insertInto('logins')
    .values({createdAt: clock.now(), ...values})
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(refuseOn({logins_member_key: 'first_access_done'}));
  await db
    .insertInto('threads')
    .values({
      memberId: login.memberId,
      loginId: login.id,
      kind: 'care',
      status: 'closed',
    })
    .execute();
  return login;
});

export const endSignIns = async (
  {db, actors},
  login,
  {exceptHash = ''} = {},
) => {
  await db
    .deleteFrom('tokens')
    .where('loginId', '=', login.id)
    .where('hash', '!=', exceptHash)
    .execute();
  actors.changed([login.memberId ?? login.staffId]);
};

// The row stays, emptied, because chats and contacts name the login that began them.
export const revokeLogin = atomic(async (context, owner, revokedBy = null) => {
  const {db, clock} = context;
  const login = await db
    .updateTable('logins')
    .set({
      revokedAt: clock.now(),
      revokedBy,
      passwordHash: '',
      recoveryEmail: null,
      totpSecret: null,
    })
    .where((eb) => eb.and(owner))
    .where('revokedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (login) {
    await db.deleteFrom('emailCodes').where('loginId', '=', login.id).execute();
    await endSignIns(context, login);
  }
});
