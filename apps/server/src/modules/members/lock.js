import {sql} from 'kysely';

// Whatever changes a member's calls, sessions, contacts or documents takes this
// lock before any row, so that two such changes take turns and cannot deadlock.
// It is not the member's own row, which an import may hold for a minute.
const lockOn = (memberId) =>
  sql`pg_advisory_xact_lock(hashtext('member'), hashtext(${memberId}::text))`;

export const lockMember = (db, memberId) =>
  sql`select ${lockOn(memberId)}`.execute(db);

// The same, for the member whom that row of `table` belongs to.
export const lockMemberOf = (db, table, id) =>
  db
    .selectFrom(table)
    .select(lockOn(sql.ref('memberId')).as('locked'))
    .where('id', '=', id)
    .execute();
