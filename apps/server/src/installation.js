import {OperatorError} from './settings.js';

export const findInstallation = (db) =>
  db.selectFrom('installation').selectAll().executeTakeFirst();

// Marks a new database as demo or real, and refuses to mix the two or to run
// under a key that would not open the stored files.
export const claimInstallation = async ({db, settings, secrets}) => {
  const {keyCheck} = secrets;
  await db
    .insertInto('installation')
    .values({demo: settings.demo, keyCheck})
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const stored = await findInstallation(db);
  if (stored.demo !== settings.demo) {
    throw new OperatorError(
      stored.demo
        ? 'This is a demo database, with public passwords. Point DATABASE_URL at another.'
        : 'This database holds real data, so the demo will not use it.',
    );
  }
  if (stored.keyCheck !== keyCheck) {
    throw new OperatorError(
      'SECRET_KEY is not the key that this database and its files were made with.',
    );
  }
};
