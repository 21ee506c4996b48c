import {MINUTE} from '@telehealth/rules/dates';
import {freeStarts} from '@telehealth/rules/slots';
import {selectBooked} from './schedules.js';
import {announceSession} from './sessions.js';

// Books `startsAt` if the locked `schedule` has it free. Gives the session, or
// nothing; the table's constraints refuse an overlap for either person.
export const placeSession = async (
  context,
  schedule,
  {startsAt, ...values},
) => {
  const {db} = context;
  const {psychologistId, sessionMinutes} = schedule;
  const start = +startsAt;
  const booked = await selectBooked(db, start, start)
    .where('psychologistId', '=', psychologistId)
    .execute();
  if (freeStarts(schedule, booked, start, start).length === 0) {
    return undefined;
  }
  const session = await db
    .insertInto('sessions')
    .values({
      ...values,
      psychologistId,
      mode: 'booked',
      startsAt,
      endsAt: new Date(start + sessionMinutes * MINUTE),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (session) {
    announceSession(context, session);
  }
  return session;
};
