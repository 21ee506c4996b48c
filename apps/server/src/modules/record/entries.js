import {
  isMember,
  mayOpenRecord,
  mayReadRecordItem,
} from '@telehealth/rules/access';
import {HOUR, serviceDate} from '@telehealth/rules/dates';
import {Problem, fieldProblem} from '@telehealth/rules/problems';
import {SELF_REPORTED_KINDS} from '@telehealth/rules/schemas/record';
import {notFound} from '../../database/errors.js';
import {personIn} from '../../database/people.js';
import {atomic} from '../../database/transaction.js';
import {announceRecord} from './contacts.js';
import {refuseSealed} from './readLog.js';

const selectEntries = (db) =>
  db
    .selectFrom('recordEntries')
    .selectAll()
    .select(personIn('recordEntries.authorId').as('author'))
    .where('withdrawnAt', 'is', null);

const showEntry = ({loginId, withdrawnAt, ...entry}) => entry;

export const listEntries = async ({db}, actor, memberId) => {
  const entries = await selectEntries(db)
    .where('memberId', '=', memberId)
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .execute();
  return entries
    .filter((entry) => mayReadRecordItem(actor, entry))
    .map(showEntry);
};

const ownEntry = async (context, actor, id) => {
  const entry = await selectEntries(context.db)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
  if (!mayReadRecordItem(actor, entry)) {
    throw notFound();
  }
  if (entry.authorId !== actor.id) {
    throw new Problem('entry_not_yours');
  }
  await refuseSealed(context, entry.memberId);
  return entry;
};

const checkEntry = ({clock}, actor, {kind, date}) => {
  if (isMember(actor) && !SELF_REPORTED_KINDS.includes(kind)) {
    throw fieldProblem('kind', 'entry_kind_staff_only');
  }
  // Fernando de Noronha is an hour ahead of Brasília.
  if (date > serviceDate(+clock.now() + HOUR)) {
    throw fieldProblem('date', 'date_in_future');
  }
};

export const addEntry = atomic(async (context, actor, memberId, input) => {
  if (!mayOpenRecord(actor, memberId)) {
    throw notFound();
  }
  await refuseSealed(context, memberId);
  checkEntry(context, actor, input);
  const origin = isMember(actor)
    ? {source: 'self', loginId: actor.loginId}
    : {source: 'staff'};
  const added = await context.db
    .insertInto('recordEntries')
    .values({
      ...input,
      ...origin,
      memberId,
      authorId: actor.id,
      createdAt: context.clock.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  const entry = await ownEntry(context, actor, added?.id ?? input.id);
  if (entry.memberId !== memberId) {
    throw notFound();
  }
  // The answer was lost, and the form was corrected before it was sent again.
  if (Object.keys(input).some((field) => input[field] !== entry[field])) {
    return editEntry(context, actor, entry.id, input);
  }
  announceRecord(context, entry, actor.id);
  return showEntry(entry);
});

// A withdrawn entry leaves the record's screens but stays in the database.
export const withdrawEntry = atomic(async (context, actor, id) => {
  const entry = await ownEntry(context, actor, id);
  await context.db
    .updateTable('recordEntries')
    .set({withdrawnAt: context.clock.now()})
    .where('id', '=', id)
    .execute();
  announceRecord(context, entry, actor.id);
});

// The earlier wording is kept as a withdrawn copy.
export const editEntry = atomic(async (context, actor, id, input) => {
  const {db, clock} = context;
  const {id: _, author, ...earlier} = await ownEntry(context, actor, id);
  checkEntry(context, actor, input);
  await db
    .insertInto('recordEntries')
    .values({...earlier, withdrawnAt: clock.now()})
    .execute();
  await db
    .updateTable('recordEntries')
    .set(input)
    .where('id', '=', id)
    .execute();
  announceRecord(context, earlier, actor.id);
  return showEntry({id, author, ...earlier, ...input});
});
