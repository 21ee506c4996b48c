import {ABSENCE_LIMIT_MS} from '@telehealth/rules/calls';
import {inTransaction} from '../../database/transaction.js';
import {endAbandonedCalls} from '../calls/deadlines.js';
import {releaseThreads} from '../chat/threads.js';
import {PRESENCE_EVERY_MS, recordPresence} from './presence.js';

// Ends the calls and frees the chats of whoever has gone. After the service
// itself was away, everyone gets the full time to come back.
export const watchAbsences = (context) => {
  const {clock, bus, deadlines} = context;
  let upSince = clock.now();
  const startOver = () => (upSince = clock.now());
  bus.on('gap', startOver);

  deadlines.add(
    (now) =>
      recordPresence(context, now).catch((error) => {
        // A sweep may regain the database before the bus does.
        startOver();
        throw error;
      }),
    {everyMs: PRESENCE_EVERY_MS},
  );
  deadlines.add(async (now) => {
    const goneSince = new Date(now - ABSENCE_LIMIT_MS);
    if (upSince <= goneSince) {
      await endAbandonedCalls(context, goneSince);
      await inTransaction(context, (tx) =>
        releaseThreads(
          tx,
          tx.db
            .selectFrom('staff')
            .select('id')
            .where('seenAt', '<=', goneSince),
        ),
      );
    }
  });
};
