import {moveCall, stopCall} from './moves.js';

const callsIn = (db, states) =>
  db
    .selectFrom('callRequests')
    .selectAll('callRequests')
    .where('state', 'in', states);

export const applyCallDeadlines = async (context, now) => {
  const {db, deadlines} = context;
  // Only a call already in progress outlives the membership or the login.
  await deadlines.forEach(
    callsIn(db, ['waiting', 'ringing'])
      .innerJoin('members', 'members.id', 'callRequests.memberId')
      .innerJoin('logins', 'logins.id', 'callRequests.loginId')
      .where((eb) =>
        eb('status', '!=', 'active').or('revokedAt', 'is not', null),
      ),
    (call) => stopCall(context, call),
  );
  await deadlines.forEach(
    callsIn(db, ['ringing']).where('ringUntil', '<=', now),
    (call) => moveCall(context, call, 'requeue'),
  );
  await deadlines.forEach(
    callsIn(db, ['waiting']).where('missAt', '<=', now),
    (call) => moveCall(context, call, 'miss'),
  );
};

export const endAbandonedCalls = (context, goneSince) =>
  context.deadlines.forEach(
    callsIn(context.db, ['in_call'])
      .innerJoin('staff', 'staff.id', 'callRequests.staffId')
      .where((eb) =>
        eb('memberSeenAt', '<=', goneSince).or('seenAt', '<=', goneSince),
      ),
    (call) => moveCall(context, call, 'end'),
  );
