const DEADLOCK = '40P01';

// Runs `work` with a context whose `db` is one transaction. What it announces is
// heard only if it commits, and by other processes even if this one then dies.
// Inside another transaction, it joins that one. A deadlock is left possible only
// in rare work over many members or chats, such as removing a professional.
export const inTransaction = async (context, work, retries = 3) => {
  if (context.db.isTransaction) {
    return work(context);
  }
  const events = [];
  const bus = {...context.bus, publish: (...event) => events.push(event)};
  const held = {
    bus,
    hub: context.hub.through(bus),
    actors: context.actors.through(bus),
  };

  let result;
  try {
    await context.db.transaction().execute(async (db) => {
      result = await work({...context, ...held, db});
      await context.bus.tellOthers(events, db);
    });
  } catch (error) {
    if (error.code === DEADLOCK && retries > 0) {
      context.log.warn({err: error}, 'A deadlock was retried');
      return inTransaction(context, work, retries - 1);
    }
    throw error;
  }
  context.bus.tellHere(events);
  return result;
};

// A service function that always runs in a transaction.
export const atomic =
  (work) =>
  (context, ...args) =>
    inTransaction(context, (tx) => work(tx, ...args));
