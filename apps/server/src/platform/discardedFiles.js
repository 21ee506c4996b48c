import {MINUTE} from '@telehealth/rules/dates';
import {sql} from 'kysely';
import {inTransaction} from '../database/transaction.js';

// A backup holds this advisory lock, so that no file it lists is erased meanwhile.
export const BACKUP_LOCK = 7001;

// Queues files for erasing, in the transaction that drops their rows.
export const discardFiles = async ({db, clock}, ids) => {
  if (ids.length > 0) {
    await db
      .insertInto('discardedFiles')
      .values(ids.map((id) => ({id, discardedAt: clock.now()})))
      .execute();
  }
};

export const eraseDiscardedFiles = (context) =>
  context.deadlines.add(
    () =>
      inTransaction(context, async ({db, files, deadlines}) => {
        const {rows} =
          await sql`select pg_try_advisory_xact_lock(${BACKUP_LOCK}) as free`.execute(
            db,
          );
        if (rows[0].free) {
          await deadlines.forEach(
            db.selectFrom('discardedFiles').select('id'),
            async ({id}) => {
              await files.remove(id);
              await db
                .deleteFrom('discardedFiles')
                .where('id', '=', id)
                .execute();
            },
          );
        }
      }),
    {everyMs: MINUTE},
  );
