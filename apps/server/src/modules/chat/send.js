import {mayReadThread, refusalToWrite} from '@telehealth/rules/access';
import {Problem} from '@telehealth/rules/problems';
import {sql} from 'kysely';
import {atomic} from '../../database/transaction.js';
import {batched} from '../../platform/batch.js';
import {showMessage} from './messages.js';
import {announceThread, audienceOf, readSeqColumn} from './threads.js';

const MAX_BATCH = 200;

const keyOf = ({threadId, id}) => threadId + id;
const columnOf = (sends, name) => sends.map(({input}) => input[name] ?? null);

// In id order, so that two processes cannot deadlock.
const lockThreads = async (db, sends) => {
  const {rows} = await sql`
    select * from threads where id = any(${columnOf(sends, 'threadId')}::uuid[])
    order by id for no key update`.execute(db);
  return new Map(rows.map((thread) => [thread.id, thread]));
};

const findAlreadySent = async (db, sends) => {
  const {rows} = await sql`
    select found.* from unnest(${columnOf(sends, 'threadId')}::uuid[], ${columnOf(sends, 'id')}::uuid[]) as asked (thread_id, id),
    lateral (select * from messages where thread_id = asked.thread_id and id = asked.id limit 1) as found`.execute(
    db,
  );
  return new Map(rows.map((message) => [keyOf(message), message]));
};

const findImages = async (db, sends) => {
  const ids = columnOf(sends, 'imageId').filter(Boolean);
  const images = ids.length
    ? await db
        .selectFrom('threadImages')
        .selectAll()
        .where('id', 'in', ids)
        .execute()
    : [];
  return new Set(images.map(keyOf));
};

const store = (db, messages, threads) =>
  sql`
    with stored as (
      insert into messages (thread_id, seq, id, sender_id, sender_name, sender_role, text, image_id, sent_at)
      select * from json_to_recordset(${JSON.stringify(messages)}) as message (
        "threadId" uuid, seq int, id uuid, "senderId" uuid, "senderName" text, "senderRole" text,
        text text, "imageId" uuid, "sentAt" timestamptz))
    update threads set status = 'open', opened_at = next."openedAt", last_seq = next."lastSeq",
      member_read_seq = next."memberReadSeq", staff_read_seq = next."staffReadSeq"
    from json_to_recordset(${JSON.stringify(threads)}) as next (
      id uuid, "openedAt" timestamptz, "lastSeq" int, "memberReadSeq" int, "staffReadSeq" int)
    where threads.id = next.id and threads.id = any(${threads.map(({id}) => id)}::uuid[])`.execute(
    db,
  );

const commitSends = atomic(async (context, sends) => {
  const {db, clock, hub} = context;
  const threads = await lockThreads(db, sends);
  const sent = await findAlreadySent(db, sends);
  const images = await findImages(db, sends);
  const sentAt = clock.now();
  const messages = [];
  const touched = new Set();
  const nowWaiting = new Set();

  const results = sends.map(
    ({input: {id, threadId, text, imageId = null}, actor, socketId}) => {
      const thread = threads.get(threadId);
      const earlier = sent.get(keyOf({threadId, id}));
      if (earlier?.senderId === actor.id && mayReadThread(actor, thread)) {
        return showMessage(earlier);
      }
      const refusal = refusalToWrite(actor, thread);
      if (
        refusal ||
        earlier ||
        (imageId && !images.has(keyOf({threadId, id: imageId})))
      ) {
        return new Problem(refusal ?? 'not_found');
      }

      if (thread.status === 'closed' || thread.lastSeq === 0) {
        Object.assign(thread, {status: 'open', openedAt: sentAt});
        nowWaiting.add(threadId);
      }
      const seq = ++thread.lastSeq;
      thread[readSeqColumn(actor)] = seq;
      const sender = {
        senderId: actor.id,
        senderName: actor.name,
        senderRole: actor.role,
      };
      const message = {
        id,
        threadId,
        seq,
        ...sender,
        text: text || null,
        imageId,
        sentAt,
      };
      messages.push(message);
      touched.add(thread);
      sent.set(keyOf(message), message);
      const shown = showMessage(message);
      hub.announce(audienceOf(thread), 'message.new', shown, socketId);
      return shown;
    },
  );

  if (messages.length > 0) {
    await store(db, messages, [...touched]);
  }
  for (const threadId of nowWaiting) {
    await announceThread(context, threadId);
  }
  return results;
});

// Messages that arrive during one commit share the next, in arrival order, so
// a busy server flushes to disk once for many of them.
export const createSender = (context) =>
  batched((sends) => commitSends(context, sends), MAX_BATCH);
