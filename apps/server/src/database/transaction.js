const DEADLOCK = '40P01';

// Runs `work` with a context whose `db` is one transaction, and whose
// announcements wait for the commit. Inside another, it joins that one.
export const inTransaction = async (context, work, retries = 3) => {
  if (context.db.isTransaction) {
    return work(context);
  }
  const committed = [];
  const afterCommit = (action) => committed.push(action);
  const deferring = (part, ...names) => ({
    ...part,
    ...Object.fromEntries(
      names.map((name) => [
        name,
        (...args) => afterCommit(() => part[name](...args)),
      ]),
    ),
  });

  let result;
  try {
    result = await context.db.transaction().execute((db) =>
      work({
        ...context,
        db,
        afterCommit,
        hub: deferring(context.hub, 'announce', 'markStale'),
        bus: deferring(context.bus, 'publish'),
        actors: deferring(context.actors, 'changed'),
      }),
    );
  } catch (error) {
    if (error.code === DEADLOCK && retries > 0) {
      return inTransaction(context, work, retries - 1);
    }
    throw error;
  }
  await Promise.all(committed.map((action) => action()));
  return result;
};

// A service function that always runs in a transaction.
export const atomic =
  (work) =>
  (context, ...args) =>
    inTransaction(context, (tx) => work(tx, ...args));
