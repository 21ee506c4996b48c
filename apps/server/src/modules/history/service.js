import {isDeepStrictEqual} from 'node:util';

const PAGE_SIZE = 50;

// {field: {from, to}} for each field of `after` that differs from `before`.
export const changedFields = (before, after) =>
  Object.fromEntries(
    Object.entries(after)
      .filter(([field, to]) => !isDeepStrictEqual(before[field], to))
      .map(([field, to]) => [field, {from: before[field] ?? null, to}]),
  );

// Pass the change's own transaction as `db`. `subject` is the kind of thing,
// such as 'medicine'; a change to many at once has no `subjectId`. The command
// line has no `actor`.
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
  const rows = await db
    .selectFrom('changes')
    .leftJoin('staff', 'staff.id', 'changes.staffId')
    .selectAll('changes')
    .select('staff.name as staffName')
    .where('subject', '=', subject)
    .$if(Boolean(subjectId), (query) =>
      query.where('subjectId', '=', subjectId),
    )
    .$if(Boolean(before), (query) => query.where('changes.id', '<', before))
    .orderBy('changes.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const items = rows.slice(0, PAGE_SIZE);
  return {items, nextBefore: rows.length > PAGE_SIZE ? items.at(-1).id : null};
};
