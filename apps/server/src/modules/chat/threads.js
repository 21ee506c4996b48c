import {
  isMember,
  kindAnsweredBy,
  mayReadThread,
} from '@telehealth/rules/access';
import {Problem} from '@telehealth/rules/problems';
import {sql} from 'kysely';
import {notFound} from '../../database/errors.js';
import {personIn} from '../../database/people.js';
import {atomic} from '../../database/transaction.js';
import {to} from '../../socket/hub.js';
import {findCallWith} from '../calls/queries.js';
import {announceQueue} from '../desk/announce.js';
import {markSeen, selectOnDuty} from '../desk/presence.js';
import {recordContact, showContact} from '../record/contacts.js';
import {refuseSealed} from '../record/readLog.js';

export const selectThreads = (db) =>
  db
    .selectFrom('threads')
    .selectAll('threads')
    .select(personIn('threads.ownerId').as('owner'));

export const showThread = ({loginId, ownerId, ...thread}) => thread;

export const audienceOf = (thread) => [
  ...to.memberOf(thread),
  ...to.person(thread.ownerId),
];

export const readSeqColumn = (actor) =>
  isMember(actor) ? 'memberReadSeq' : 'staffReadSeq';

export const loadThread = (db, id) =>
  selectThreads(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);

export const readableThread = async ({db}, actor, id) => {
  const thread = await loadThread(db, id);
  if (!mayReadThread(actor, thread)) {
    throw notFound();
  }
  return thread;
};

export const announceThread = async (context, id, formerOwnerId) => {
  const thread = await loadThread(context.db, id);
  context.hub.announce(
    [...audienceOf(thread), ...to.person(formerOwnerId)],
    'thread.changed',
    showThread(thread),
  );
  announceQueue(context, thread.kind);
  return thread;
};

export const changeThread = async (context, id, changes, formerOwnerId) => {
  await context.db
    .updateTable('threads')
    .set(changes)
    .where('id', '=', id)
    .execute();
  return showThread(await announceThread(context, id, formerOwnerId));
};

export const lockThread = (db, id, kind) =>
  db
    .selectFrom('threads')
    .selectAll()
    .where((eb) => eb.and({id, kind}))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);

const lockOwnThread = async (db, actor, id) => {
  const thread = await lockThread(db, id, kindAnsweredBy(actor.role));
  if (thread.status === 'closed') {
    throw new Problem('chat_closed');
  }
  if (thread.ownerId !== actor.id) {
    throw new Problem('chat_not_yours');
  }
  return thread;
};

// The professional of a care call may open its chat, so as to write first.
const openForCall = async (context, actor, {id, kind, memberId}) => {
  const filter = {staffId: actor.id, threadId: id};
  if (kind !== 'care' || !(await findCallWith(context.db, filter))) {
    throw new Problem('chat_closed');
  }
  await refuseSealed(context, memberId);
  return {status: 'open', openedAt: context.clock.now()};
};

export const claimThread = atomic(async (context, actor, id) => {
  const thread = await lockThread(context.db, id, kindAnsweredBy(actor.role));
  const opening =
    thread.status === 'closed' && (await openForCall(context, actor, thread));
  if (thread.ownerId && thread.ownerId !== actor.id) {
    throw new Problem('chat_taken');
  }
  await markSeen(context, [actor.id]);
  return changeThread(context, id, {...opening, ownerId: actor.id});
});

// A chat opened for a call and never used needs no summary of its own.
export const closeUnusedChat = async (context, {kind, threadId}, moveName) => {
  if (kind !== 'care' || !threadId || ['accept', 'join'].includes(moveName)) {
    return;
  }
  const {db} = context;
  const {status, ownerId, openedAt} = await lockThread(db, threadId, kind);
  const unused =
    status === 'open' &&
    !(await db
      .selectFrom('messages')
      .select('seq')
      .where('threadId', '=', threadId)
      .where('sentAt', '>=', openedAt)
      .limit(1)
      .executeTakeFirst());
  if (unused) {
    await changeThread(
      context,
      threadId,
      {status: 'closed', ownerId: null},
      ownerId,
    );
  }
};

export const handOverThread = atomic(async (context, actor, id, {staffId}) => {
  const thread = await lockOwnThread(context.db, actor, id);
  await context.reactions.run('thread.leaving', context, thread);
  if (staffId) {
    await selectOnDuty(context, thread.kind)
      .where('id', '=', staffId)
      .executeTakeFirstOrThrow(() => new Problem('colleague_unavailable'));
  }
  return changeThread(context, id, {ownerId: staffId}, actor.id);
});

export const closeThread = atomic(
  async (context, actor, id, {lastSeq, ...note}) => {
    const thread = await lockOwnThread(context.db, actor, id);
    await context.reactions.run('thread.leaving', context, thread);
    if (lastSeq < thread.lastSeq) {
      throw new Problem('chat_has_news');
    }
    const isCare = thread.kind === 'care';
    // A psychology chat keeps its owner, who alone may read it.
    await changeThread(
      context,
      id,
      {
        status: 'closed',
        ownerId: isCare ? null : actor.id,
        staffReadSeq: thread.lastSeq,
      },
      actor.id,
    );
    const contact = await recordContact(context, {
      ...note,
      memberId: thread.memberId,
      loginId: thread.loginId,
      staffId: actor.id,
      channel: isCare ? 'chat' : 'psychology',
      startedAt: thread.openedAt,
    });
    return showContact(actor, contact);
  },
);

// A psychology chat leaves its psychologist only after its session, and only if
// the member's words would otherwise go unread or it could never be closed.
const STRANDED = sql`(
  (select state from sessions where thread_id = threads.id) in ('cancelled', 'no_show')
  and (staff_read_seq < last_seq
    or (select removed_at from staff where id = threads.owner_id) is not null))`;

// Returns to the Queue the open chats of these staff (ids, or a query for them).
export const releaseThreads = async (context, staffIds) => {
  const owned = await context.db
    .selectFrom('threads')
    .select(['id', 'ownerId'])
    .where('status', '=', 'open')
    .where('ownerId', 'in', staffIds)
    .where((eb) => eb('kind', '=', 'care').or(STRANDED))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const {id, ownerId} of owned) {
    await changeThread(context, id, {ownerId: null}, ownerId);
  }
};

export const markRead = async (context, actor, id, {seq}) => {
  const thread = await readableThread(context, actor, id);
  const column = readSeqColumn(actor);
  if (isMember(actor) || thread.ownerId === actor.id) {
    await context.db
      .updateTable('threads')
      .set(column, sql`least(last_seq, ${seq})`)
      .where('id', '=', id)
      .where(column, '<', seq)
      .execute();
    context.hub.announce(
      audienceOf(thread),
      'thread.changed',
      showThread(await loadThread(context.db, id)),
    );
  }
};
