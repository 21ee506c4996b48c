import {ROLES_BY_KIND} from '@telehealth/rules/access';
import {SECOND} from '@telehealth/rules/dates';
import {anyOf} from '../../database/anyOf.js';
import {to} from '../../socket/hub.js';

export const PRESENCE_EVERY_MS = 5 * SECOND;
const COUNTS_AS_PRESENT_MS = 30 * SECOND;

// A row that is being changed is passed over, as waiting could deadlock. The
// next beat reaches it.
const stamp = (db, table, ids, values) =>
  db
    .updateTable(table)
    .set(values)
    .where(
      'id',
      'in',
      db
        .selectFrom(table)
        .select('id')
        .where('id', '=', anyOf(ids))
        .forNoKeyUpdate()
        .skipLocked(),
    )
    .execute();

export const markSeen = ({db, clock}, staffIds) =>
  stamp(db, 'staff', staffIds, {seenAt: clock.now()});

export const selectOnDuty = ({db, clock}, kind) =>
  db
    .selectFrom('staff')
    .select(['id', 'name', 'role', 'registryNumber'])
    .where('role', 'in', ROLES_BY_KIND[kind])
    .where('onDuty', '=', true)
    .where('seenAt', '>', new Date(clock.now() - COUNTS_AS_PRESENT_MS));

export const readAvailability = async (context) => {
  const anyone = async (kind) =>
    Boolean(await selectOnDuty(context, kind).limit(1).executeTakeFirst());
  return {care: await anyone('care'), psychology: await anyone('psychology')};
};

// Writes down who is connected to this process, for every process to read.
export const recordPresence = async (context, now) => {
  const {db, hub} = context;
  const desks = Object.keys(ROLES_BY_KIND).flatMap(to.desk);
  await markSeen(
    context,
    hub.peersOn(desks).map(({actor}) => actor.id),
  );

  const calls = await db
    .selectFrom('callRequests')
    .select(['id', 'memberId', 'loginId'])
    .where('state', '=', 'in_call')
    .execute();
  const attended = calls
    .filter((call) => hub.peersOn(to.memberOf(call)).length > 0)
    .map(({id}) => id);
  await stamp(db, 'callRequests', attended, {memberSeenAt: now});
};
