import {isMember} from '@telehealth/rules/access';
import {Problem} from '@telehealth/rules/problems';
import {sql} from 'kysely';
import {notFound} from '../../database/errors.js';
import {personIn} from '../../database/people.js';

const LISTED_READS = 200;

export const isSealed = async (db, memberId) => {
  const {erasedAt} = await db
    .selectFrom('members')
    .select('erasedAt')
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(notFound);
  return erasedAt !== null;
};

export const refuseSealed = async ({db}, memberId) => {
  if (await isSealed(db, memberId)) {
    throw new Problem('record_sealed');
  }
};

// The gate for every read of health content: refuses unless `allowed`, and logs
// what staff read or were refused. `asker` is {actor, ip}, as a request is.
export const admitRead = async (
  context,
  {actor, ip},
  {memberId, subject, allowed},
) => {
  const sealed = !isMember(actor) && (await isSealed(context.db, memberId));
  if (!isMember(actor)) {
    await context.db
      .insertInto('recordReads')
      .values({
        memberId,
        subject,
        allowed: allowed && !sealed,
        staffId: actor.id,
        address: ip,
        readAt: context.clock.now(),
      })
      .execute();
  }
  if (sealed || !allowed) {
    throw new Problem(sealed ? 'record_sealed' : 'not_found');
  }
};

// One line for each reader and subject in an hour, since a screen reads often.
export const listReads = ({db}, actor) =>
  db
    .selectFrom('recordReads')
    .select((eb) => [
      eb.fn.max('id').as('id'),
      eb.fn.max('readAt').as('readAt'),
    ])
    .select(['subject', personIn('recordReads.staffId').as('reader')])
    .where('memberId', '=', actor.id)
    .where('allowed', '=', true)
    .$if(!actor.identityConfirmed, (query) =>
      query.where(
        'readAt',
        '>=',
        db
          .selectFrom('logins')
          .select('createdAt')
          .where('id', '=', actor.loginId),
      ),
    )
    .groupBy(['staffId', 'subject', sql`date_trunc('hour', read_at)`])
    .orderBy('id', 'desc')
    .limit(LISTED_READS)
    .execute();
