import {anyOf} from '../../database/anyOf.js';

const IDS_PER_QUERY = 2000;
// Whatever else is kept of a member comes through one of these.
const TRACES = ['logins', 'contacts', 'recordEntries'];

// A professional opens a record to whoever shows an ID with its CPF and birth
// date. An administrator who could change them could have it opened to themself.
export const hasUsedService = (eb) =>
  eb.or(
    TRACES.map((table) =>
      eb.exists(
        eb
          .selectFrom(table)
          .select('id')
          .whereRef(`${table}.memberId`, '=', 'members.id'),
      ),
    ),
  );

export const lockedFieldIn = (changes, member) =>
  member.identityLocked &&
  ['cpf', 'birthDate'].find(
    (field) => changes[field] && changes[field] !== member[field],
  );

// Only members with a login have an app to tell.
export const membersChanged = async ({db, actors}, ids) => {
  const signedUp = [];
  for (let at = 0; at < ids.length; at += IDS_PER_QUERY) {
    const logins = await db
      .selectFrom('logins')
      .select('memberId')
      .where('memberId', '=', anyOf(ids.slice(at, at + IDS_PER_QUERY)))
      .where('revokedAt', 'is', null)
      .execute();
    signedUp.push(...logins.map(({memberId}) => memberId));
  }
  actors.changed(signedUp);
};
