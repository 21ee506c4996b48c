import {selectOnDuty} from './presence.js';

// How much is waiting in one kind's Queue, and since when.
export const readQueueLevels = async (context, kind) => {
  const {db} = context;
  const level = (table, since) =>
    db
      .selectFrom(table)
      .select([db.fn.countAll().as('count'), db.fn.min(since).as('since')])
      .where('kind', '=', kind);
  const calls = level('callRequests', 'createdAt');
  const [chat, call, callBack] = await Promise.all(
    [
      level('threads', 'openedAt')
        .where('status', '=', 'open')
        .where('ownerId', 'is', null)
        .where('lastSeq', '>', 0),
      calls.where('state', '=', 'waiting'),
      calls.where('state', '=', 'missed').where('calledBackAt', 'is', null),
    ].map((query) => query.executeTakeFirst()),
  );
  return {
    waiting: {chat, call, callBack},
    onDuty: (await selectOnDuty(context, kind).execute()).length,
  };
};
