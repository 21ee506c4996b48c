import {digitsOf, fold} from '@telehealth/rules/text';
import {sql} from 'kysely';
import {notFound} from '../../database/errors.js';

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

const matching = (text) => (eb) => {
  const digits = digitsOf(text);
  if (digits) {
    return eb.or([
      eb('cpf', '=', digits),
      eb('cardNumber', 'in', [digits, text]),
      eb('phoneTail', '=', digits.slice(-8)),
    ]);
  }
  const prefixes = (fold(text).match(/[a-z]+/g) ?? []).map(
    (word) => `${word}:*`,
  );
  return sql`to_tsvector('simple', search_name) @@ to_tsquery('simple', ${prefixes.join(' & ')})`;
};

// By the start of any of their names, or by CPF, card number or phone.
export const searchMembers = ({db}, text) =>
  selectMembers(db)
    .where(matching(text))
    .orderBy('searchName')
    .limit(RESULT_LIMIT)
    .execute();
