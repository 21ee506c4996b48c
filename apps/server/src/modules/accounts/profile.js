import {isMember} from '@telehealth/rules/access';

const memberProfile = (db, {loginId}) =>
  db
    .selectFrom('logins')
    .innerJoin('members', 'members.id', 'logins.memberId')
    .innerJoin('threads', (join) =>
      join.onRef('threads.loginId', '=', 'logins.id').on('kind', '=', 'care'),
    )
    .select([
      'name',
      'cpf',
      'birthDate',
      'email',
      'phone',
      'members.status',
      'recoveryEmail',
      'deletionRequestedAt',
    ])
    .select(['logins.id as loginId', 'threads.id as careThreadId'])
    .select((eb) =>
      eb('identityConfirmedAt', 'is not', null).as('identityConfirmed'),
    )
    .where('logins.id', '=', loginId);

const staffProfile = (db, {id}) =>
  db
    .selectFrom('staff')
    .select(['name', 'email', 'registryNumber', 'onDuty'])
    .where('id', '=', id);

export const readProfile = async ({db}, actor) => ({
  id: actor.id,
  role: actor.role,
  ...(await (isMember(actor) ? memberProfile : staffProfile)(
    db,
    actor,
  ).executeTakeFirst()),
});

export const readCard = async ({db, clock}, actor) => ({
  ...(await db
    .selectFrom('members')
    .select(['name', 'cardNumber', 'planName', 'cardValidUntil', 'status'])
    .where('id', '=', actor.id)
    .executeTakeFirst()),
  checkedAt: clock.now(),
});
