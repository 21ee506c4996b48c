import {isCallParty, isMember} from '@telehealth/rules/access';
import {Problem} from '@telehealth/rules/problems';
import {notFound} from '../../database/errors.js';
import {to} from '../../socket/hub.js';

const callInProgress = async (db, actor, id, problemCode) => {
  const call = await db
    .selectFrom('callRequests')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!call || !isCallParty(actor, call)) {
    throw notFound();
  }
  if (call.state !== 'in_call') {
    throw new Problem(problemCode);
  }
  return call;
};

export const relaySignal = async ({db, hub}, actor, {callId, signal}) => {
  const call = await callInProgress(db, actor, callId, 'call_over');
  hub.announce(
    isMember(actor) ? to.person(call.staffId) : to.memberOf(call),
    'call.signal',
    {callId, signal},
  );
};

// Confirms the login that is on this call, and no later one.
export const confirmIdentity = async ({db, clock, actors, hub}, actor, id) => {
  const {loginId, memberId} = await callInProgress(
    db,
    actor,
    id,
    'identity_needs_video',
  );
  await db
    .updateTable('logins')
    .set({identityConfirmedAt: clock.now(), identityConfirmedBy: actor.id})
    .where('id', '=', loginId)
    .where('identityConfirmedAt', 'is', null)
    .execute();
  actors.changed([memberId]);
  hub.markStale(to.person(memberId), 'record');
};
