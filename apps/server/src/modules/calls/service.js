import {randomUUID} from 'node:crypto';
import {
  isCallParty,
  isMember,
  kindAnsweredBy,
  memberMaySee,
  refusalFor,
} from '@telehealth/rules/access';
import {
  CALL_MOVES,
  QUEUE_LIMIT_MS,
  RING_LIMIT_MS,
  isLiveCall,
} from '@telehealth/rules/calls';
import {Problem} from '@telehealth/rules/problems';
import {notFound, refuseOn} from '../../database/errors.js';
import {atomic} from '../../database/transaction.js';
import {markSeen} from '../desk/presence.js';
import {lockMember, lockMemberOf} from '../members/lock.js';
import {selectPending} from '../record/contacts.js';
import {iceServers} from './iceServers.js';
import {announceCall, moveCall, stopCall} from './moves.js';
import {
  findCallWith,
  findLiveCall,
  loadCall,
  selectPlacedCalls,
  showCall,
} from './queries.js';

const LISTED_CALLS = 20;

export const enqueueCall = async (context, actor, values) => {
  const createdAt = context.clock.now();
  const {id} = await context.db
    .insertInto('callRequests')
    .values({
      memberId: actor.id,
      loginId: actor.loginId,
      state: 'waiting',
      createdAt,
      missAt: new Date(+createdAt + QUEUE_LIMIT_MS),
      ...values,
    })
    .returning('id')
    .executeTakeFirst();
  return announceCall(context, id);
};

// The member's live call of this kind if `isWanted`; any other is stopped.
export const keepLiveCall = async (context, actor, kind, isWanted) => {
  await lockMember(context.db, actor.id);
  const live = await findLiveCall(context.db, actor.id, kind);
  if (!live || (memberMaySee(actor, live) && isWanted(live))) {
    return live;
  }
  const talking = live.state === 'in_call' && memberMaySee(actor, live);
  if (talking || !(await stopCall(context, live))) {
    throw new Problem('call_in_progress');
  }
  return undefined;
};

export const requestCareCall = atomic(async (context, actor) => {
  const threadId = context.db
    .selectFrom('threads')
    .select('id')
    .where((eb) => eb.and({loginId: actor.loginId, kind: 'care'}));
  return (
    (await keepLiveCall(context, actor, 'care', () => true)) ??
    enqueueCall(context, actor, {kind: 'care', threadId})
  );
});

export const listCalls = async ({db}, actor, limit = LISTED_CALLS) => {
  const calls = await selectPlacedCalls(db)
    .where(isMember(actor) ? 'memberId' : 'staffId', '=', actor.id)
    .orderBy('arrival', 'desc')
    .limit(limit)
    .execute();
  return calls.filter((call) => isCallParty(actor, call)).map(showCall);
};

const lockCall = async (db, id, mayUse) => {
  await lockMemberOf(db, 'callRequests', id);
  const call = await loadCall(db, id);
  if (!mayUse(call)) {
    throw notFound();
  }
  return call;
};

const lockOwnCall = (db, actor, id) =>
  lockCall(db, id, (call) => isCallParty(actor, call));

export const acceptCall = atomic(async (context, actor, id) => {
  const {db, clock} = context;
  const call = await lockCall(
    db,
    id,
    ({kind, reservedFor}) =>
      kind === kindAnsweredBy(actor.role) &&
      [null, actor.id].includes(reservedFor),
  );
  if (call.state === 'ringing' && call.staffId === actor.id) {
    return showCall(call);
  }
  if (call.state !== 'waiting' || call.missAt <= clock.now()) {
    throw new Problem('call_taken');
  }
  // In this order: a call that ends in between has left its pending summary.
  if (await findCallWith(db, {staffId: actor.id})) {
    throw new Problem('call_in_progress');
  }
  const pending = await selectPending(db, actor.id).execute();
  // A dropped session can be taken up again before its own summary.
  if (
    pending.some(({sessionId}) => !sessionId || sessionId !== call.sessionId)
  ) {
    throw new Problem('summary_pending');
  }
  await markSeen(context, [actor.id]);
  const ringing = await moveCall(context, call, 'accept', {
    staffId: actor.id,
    roomId: randomUUID(),
    ringUntil: new Date(+clock.now() + RING_LIMIT_MS),
  }).catch(refuseOn({calls_live_staff_key: 'call_in_progress'}));
  return showCall(ringing);
});

export const joinCall = atomic(async (context, actor, id) => {
  let call = await lockOwnCall(context.db, actor, id);
  const refusal =
    call.state !== 'in_call' && refusalFor('activeMemberOrClinical', actor);
  if (refusal) {
    throw new Problem(refusal);
  }
  if (!isLiveCall(call) || call.state === 'waiting') {
    throw new Problem(
      call.state === 'waiting' ? 'call_not_answered' : 'call_over',
    );
  }
  if (isMember(actor) && call.state === 'ringing') {
    const now = context.clock.now();
    call = await moveCall(context, call, 'join', {
      startedAt: now,
      memberSeenAt: now,
      ringUntil: null,
    });
  }
  return {...showCall(call), iceServers: iceServers(context)};
});

export const hangUp = atomic(async (context, actor, id) => {
  const call = await lockOwnCall(context.db, actor, id);
  const moved =
    !isMember(actor) && call.state === 'ringing'
      ? await moveCall(context, call, 'requeue')
      : await stopCall(context, call);
  return showCall(moved ?? call);
});

// For a login with no phone left to ring. The caller has locked the member.
export const withdrawRequests = async (context, {id, loginId}) => {
  const requests = await context.db
    .selectFrom('callRequests')
    .selectAll()
    .where((eb) => eb.and({memberId: id, loginId}))
    .where('state', 'in', CALL_MOVES.cancel.from)
    .execute();
  for (const call of requests) {
    await moveCall(context, call, 'cancel');
  }
};

// For someone who has left the service: hangs up, and passes their call-backs to everyone.
export const stopCallsOf = async (context, staff) => {
  const {db} = context;
  const live = await findCallWith(db, {staffId: staff.id});
  if (live) {
    await hangUp(context, staff, live.id);
  }
  await db
    .updateTable('callRequests')
    .set({reservedFor: null})
    .where((eb) => eb.and({reservedFor: staff.id, state: 'missed'}))
    .where('calledBackAt', 'is', null)
    .execute();
};
