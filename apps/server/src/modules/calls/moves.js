import {CALL_MOVES} from '@telehealth/rules/calls';
import {sql} from 'kysely';
import {atomic} from '../../database/transaction.js';
import {to} from '../../socket/hub.js';
import {announceQueue} from '../desk/announce.js';
import {lockMember} from '../members/lock.js';
import {recordContact} from '../record/contacts.js';
import {loadCall, showCall} from './queries.js';

export const announceCall = async (context, id, formerStaffId) => {
  const call = await loadCall(context.db, id);
  const audience = [
    ...to.memberOf(call),
    ...to.person(call.staffId ?? formerStaffId),
  ];
  context.hub.announce(audience, 'call.changed', showCall(call));
  context.bus.publish('calls.moved', call.kind);
  announceQueue(context, call.kind);
  return call;
};

const CHANGES = {requeue: {staffId: null, roomId: null, ringUntil: null}};

// Every state change is this one conditional update, so a race has one winner.
// Gives the moved call, or nothing if it had changed since it was read.
export const moveCall = atomic(async (context, call, moveName, changes) => {
  const {from, to: state} = CALL_MOVES[moveName];
  await lockMember(context.db, call.memberId);
  const moved = await context.db
    .updateTable('callRequests')
    .set({state, version: sql`version + 1`, ...CHANGES[moveName], ...changes})
    .where((eb) => eb.and({id: call.id, version: call.version}))
    .where('state', 'in', from)
    .returningAll()
    .executeTakeFirst();
  if (!moved) {
    return undefined;
  }
  if (state === 'ended') {
    const {id, memberId, loginId, staffId, sessionId, startedAt, kind} = moved;
    const channel = kind === 'care' ? 'video' : 'psychology';
    await recordContact(context, {
      memberId,
      loginId,
      staffId,
      sessionId,
      startedAt,
      channel,
      callRequestId: id,
    });
  }
  await context.reactions.run('call.moved', context, moved, moveName);
  return announceCall(context, call.id, call.staffId);
});

// Ends a call in progress, or cancels one that has not begun.
export const stopCall = (context, call) =>
  moveCall(context, call, call.state === 'in_call' ? 'end' : 'cancel');
