import {kindAnsweredBy} from '@telehealth/rules/access';
import {atomic} from '../../database/transaction.js';
import {to} from '../../socket/hub.js';
import {releaseThreads} from '../chat/threads.js';
import {announceQueue} from './announce.js';

export const setDuty = atomic(async (context, staff, onDuty) => {
  const {db, clock, hub} = context;
  const kind = kindAnsweredBy(staff.role);
  if (!kind) {
    return;
  }

  await db
    .updateTable('staff')
    .set({onDuty, seenAt: clock.now()})
    .where('id', '=', staff.id)
    .execute();
  if (!onDuty) {
    await releaseThreads(context, [staff.id]);
  }
  const waiting = await db
    .selectFrom('callRequests')
    .select('memberId')
    .where((eb) => eb.and({kind, state: 'waiting'}))
    .execute();
  hub.markStale(
    waiting.flatMap(({memberId}) => to.person(memberId)),
    'availability',
  );
  hub.markStale(to.person(staff.id), 'me');
  announceQueue(context, kind);
});
