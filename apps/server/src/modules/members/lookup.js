import {notFound} from '../../database/errors.js';
import {findMemberIds} from './search.js';

const RESULT_LIMIT = 20;

export const selectMembers = (db) =>
  db
    .selectFrom('members')
    .leftJoin('logins', (join) =>
      join
        .onRef('logins.memberId', '=', 'members.id')
        .on('revokedAt', 'is', null),
    )
    .select([
      'members.id',
      'name',
      'cpf',
      'birthDate',
      'email',
      'phone',
      'planName',
    ])
    .select(['cardNumber', 'cardValidUntil', 'status', 'erasedAt'])
    .select((eb) => [
      eb('logins.id', 'is not', null).as('hasLogin'),
      eb('identityConfirmedAt', 'is not', null).as('identityConfirmed'),
    ]);

export const readMember = ({db}, id) =>
  selectMembers(db)
    .where('members.id', '=', id)
    .executeTakeFirstOrThrow(notFound);

// By the start of any of their names, or by CPF, card number, phone or e-mail.
export const searchMembers = async (
  {db},
  text,
  {status, limit = RESULT_LIMIT} = {},
) => {
  const ids = await findMemberIds(db, text, {status, limit});
  const members =
    ids.length > 0
      ? await selectMembers(db).where('members.id', 'in', ids).execute()
      : [];
  return members.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
};
