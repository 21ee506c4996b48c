import {moveCall, stopCall} from './moves.js';

const callsIn = (db, states) =>
  db
    .selectFrom('callRequests')
    .selectAll('callRequests')
    .where('state', 'in', states);

export const applyCallDeadlines = async (context, now) => {
  const {db} = context;
  for (const call of await callsIn(db, ['ringing'])
    .where('ringUntil', '<=', now)
    .execute()) {
    await moveCall(context, call, 'requeue');
  }
  for (const call of await callsIn(db, ['waiting'])
    .where('missAt', '<=', now)
    .execute()) {
    await moveCall(context, call, 'miss');
  }
  // Only a call already in progress outlives the membership or the login.
  const barred = await callsIn(db, ['waiting', 'ringing'])
    .innerJoin('members', 'members.id', 'callRequests.memberId')
    .innerJoin('logins', 'logins.id', 'callRequests.loginId')
    .where((eb) => eb('status', '!=', 'active').or('revokedAt', 'is not', null))
    .execute();
  for (const call of barred) {
    await stopCall(context, call);
  }
};

export const endAbandonedCalls = async (context, goneSince) => {
  const abandoned = await callsIn(context.db, ['in_call'])
    .innerJoin('staff', 'staff.id', 'callRequests.staffId')
    .where((eb) =>
      eb('memberSeenAt', '<=', goneSince).or('seenAt', '<=', goneSince),
    )
    .execute();
  for (const call of abandoned) {
    await moveCall(context, call, 'end');
  }
};
