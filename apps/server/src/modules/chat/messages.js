import {
  isMember,
  mayReadThread,
  refusalToWrite,
} from '@telehealth/rules/access';
import {Problem} from '@telehealth/rules/problems';
import {to} from '../../socket/hub.js';
import {admitRead} from '../record/readLog.js';
import {loadThread} from './threads.js';

export const showMessage = ({imageId, ...message}) => ({
  ...message,
  imageUrl: imageId && `/api/threads/${message.threadId}/images/${imageId}`,
  state: 'sent',
});

export const threadToRead = async (context, asker, id) => {
  const thread = await loadThread(context.db, id);
  await admitRead(context, asker, {
    memberId: thread.memberId,
    subject: 'chat',
    allowed: mayReadThread(asker.actor, thread),
  });
  return thread;
};

export const threadToWrite = async ({db}, actor, id) => {
  const thread = await loadThread(db, id);
  const refusal = refusalToWrite(actor, thread);
  if (refusal) {
    throw new Problem(refusal);
  }
  return thread;
};

const selectMessages = (db, threadId) =>
  db
    .selectFrom('messages')
    .selectAll()
    .where('threadId', '=', threadId)
    .orderBy('seq');

// Sequence numbers have no gaps, so a page is a range of them.
export const pageMessages = async (
  context,
  asker,
  id,
  {after, before, limit},
) => {
  const {lastSeq} = await threadToRead(context, asker, id);
  const ceiling = Math.min(lastSeq, (before ?? Infinity) - 1);
  const floor = after ?? ceiling - limit;
  const messages = await selectMessages(context.db, id)
    .where('seq', '>', floor)
    .where('seq', '<=', Math.min(ceiling, floor + limit))
    .execute();
  return {items: messages.map(showMessage), lastSeq};
};

export const exportChats = async ({db}, actor) => {
  const threads = await db
    .selectFrom('threads')
    .selectAll()
    .where('memberId', '=', actor.id)
    .where('lastSeq', '>', 0)
    .execute();
  return Promise.all(
    threads
      .filter((thread) => mayReadThread(actor, thread))
      .map(async ({id, kind}) => ({
        id,
        kind,
        messages: (await selectMessages(db, id).execute()).map(showMessage),
      })),
  );
};

export const relayTyping = async (context, actor, {threadId}) => {
  const thread = await threadToWrite(context, actor, threadId);
  const otherSide = isMember(actor)
    ? to.person(thread.ownerId)
    : to.memberOf(thread);
  context.hub.announce(otherSide, 'typing', {threadId, senderId: actor.id});
};
