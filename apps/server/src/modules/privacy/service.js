import {HOUR} from '@telehealth/rules/dates';
import {notFound} from '../../database/errors.js';
import {atomic} from '../../database/transaction.js';
import {to} from '../../socket/hub.js';
import {revokeLogin} from '../accounts/logins.js';
import {readCard, readProfile} from '../accounts/profile.js';
import {limitRate} from '../accounts/throttle.js';
import {forgetValues} from '../history/service.js';
import {lockMemberOf} from '../members/lock.js';

const EXPORTS_AN_HOUR = 10;

// Each module adds the part that this login may see.
export const exportMyData = async (context, actor) => {
  await limitRate(context, {
    key: `export ${actor.id}`,
    max: EXPORTS_AN_HOUR,
    windowMs: HOUR,
  });
  return Object.assign(
    {
      exportedAt: context.clock.now(),
      profile: await readProfile(context, actor),
      card: await readCard(context, actor),
    },
    ...(await context.reactions.run('member.exporting', context, actor)),
  );
};

export const setDeletionRequest = async (
  {db, hub},
  actor,
  deletionRequestedAt,
) => {
  await db
    .updateTable('logins')
    .set({deletionRequestedAt})
    .where('id', '=', actor.loginId)
    .execute();
  hub.markStale(to.person(actor.id), 'me');
  hub.markStale(to.role('admin'), 'deletionRequests');
};

// A request belongs to a login, so revoking a wrongly claimed one withdraws it.
const selectRequests = (db) =>
  db
    .selectFrom('logins')
    .innerJoin('members', 'members.id', 'memberId')
    .select([
      'logins.id',
      'memberId',
      'name',
      'cpf',
      'phone',
      'deletionRequestedAt as requestedAt',
    ])
    .select((eb) =>
      eb('identityConfirmedAt', 'is not', null).as('identityConfirmed'),
    )
    .where('deletionRequestedAt', 'is not', null)
    .where('revokedAt', 'is', null);

export const listDeletionRequests = ({db}) =>
  selectRequests(db).orderBy('deletionRequestedAt').execute();

// The health record is sealed, not erased: Lei 13.787/2018 keeps it for 20 years.
export const carryOutDeletion = atomic(async (context, admin, id) => {
  const {db, clock, hub, reactions} = context;
  await lockMemberOf(db, 'logins', id);
  const {memberId} = await selectRequests(db)
    .where('logins.id', '=', id)
    .forNoKeyUpdate('logins')
    .executeTakeFirstOrThrow(notFound);
  await revokeLogin(context, {memberId}, admin.id);
  await db
    .updateTable('members')
    .set({status: 'ended', erasedAt: clock.now(), email: '', phone: ''})
    .where('id', '=', memberId)
    .execute();
  await forgetValues(db, memberId, ['email', 'phone']);
  await reactions.run('member.erased', context, memberId);
  hub.markStale(to.role('admin'), 'deletionRequests');
});
