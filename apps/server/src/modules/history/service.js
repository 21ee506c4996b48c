import {isDeepStrictEqual} from 'node:util';
import {sql} from 'kysely';

const PAGE_SIZE = 50;

// {field: {from, to}} for each field of `after` that differs from `before`.
export const changedFields = (before, after) =>
  Object.fromEntries(
    Object.entries(after)
      .filter(([field, to]) => !isDeepStrictEqual(before[field], to))
      .map(([field, to]) => [field, {from: before[field] ?? null, to}]),
  );

// Pass the change's own transaction as `db`. `subject` is the kind of thing,
// such as 'medicine'; a change to many at once has no `subjectId`, and may
// list each one's former value by id in `details.former`. The command line has
// no `actor`.
export const recordChange = (
  {db, clock},
  actor,
  {subject, subjectId = null, label, action, details = {}},
) =>
  db
    .insertInto('changes')
    .values({
      subject,
      subjectId,
      label,
      action,
      details,
      staffId: actor?.id ?? null,
      changedAt: clock.now(),
    })
    .execute();

export const listChanges = async ({db}, {subject, subjectId, before}) => {
  const former = sql`details -> 'former' -> ${subjectId ?? null}::text`;
  const rows = await db
    .selectFrom('changes')
    .leftJoin('staff', 'staff.id', 'changes.staffId')
    .select([
      'changes.id',
      'subject',
      'subjectId',
      'label',
      'action',
      'changedAt',
    ])
    .select(['staff.name as staffName', sql`details - 'former'`.as('details')])
    .where('subject', '=', subject)
    .$if(Boolean(subjectId), (query) =>
      query
        .select(former.as('former'))
        .where(
          sql`(subject_id = ${subjectId} or (subject_id is null and ${former} is not null))`,
        ),
    )
    .$if(Boolean(before), (query) => query.where('changes.id', '<', before))
    .orderBy('changes.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const items = rows.slice(0, PAGE_SIZE);
  return {items, nextBefore: rows.length > PAGE_SIZE ? items.at(-1).id : null};
};

// The history keeps that these fields were edited, but not to what.
export const forgetValues = async (db, subjectId, fields) => {
  for (const field of fields) {
    await db
      .updateTable('changes')
      .set({
        details: sql`jsonb_set(details, array['fields', ${field}], '{"from": null, "to": null}', false)`,
      })
      .where('subjectId', '=', subjectId)
      .execute();
  }
};
