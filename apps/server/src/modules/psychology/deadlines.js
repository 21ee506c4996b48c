import {LIVE_CALL_STATES} from '@telehealth/rules/calls';
import {MINUTE, SECOND} from '@telehealth/rules/dates';
import {LATE_LIMIT_MS} from '@telehealth/rules/sessions';
import {renewSeries} from './series.js';
import {cancelSession, moveSession} from './sessions.js';

const HEARTBEAT_MS = 10 * SECOND;
const OUTAGE_MS = MINUTE;

const bookedIn = (db, states) =>
  db
    .selectFrom('sessions')
    .selectAll('sessions')
    .where('mode', '=', 'booked')
    .where('state', 'in', states);

// On starting, and on regaining the database, marks the sessions that fell in
// the time since any process was last alive.
const heartbeatOf = ({db}) => {
  let beatAt = null;
  return async (now) => {
    if (beatAt && now - beatAt < HEARTBEAT_MS) {
      return;
    }
    const interrupted = !beatAt;
    beatAt = null;
    const {aliveAt} = await db
      .selectFrom('installation')
      .select('aliveAt')
      .executeTakeFirst();
    if (interrupted && aliveAt && now - aliveAt > OUTAGE_MS) {
      await db
        .updateTable('sessions')
        .set({serviceWasDown: true})
        .where('state', 'in', ['confirmed', 'in_progress'])
        .where((eb) =>
          eb.between('startsAt', new Date(aliveAt - LATE_LIMIT_MS), now),
        )
        .execute();
    }
    await db.updateTable('installation').set({aliveAt: now}).execute();
    beatAt = now;
  };
};

const settleUnmet = (context, session) => {
  const attended =
    session.psychologistArrived ||
    (session.state === 'confirmed' && session.seenAt >= session.startsAt);
  if (session.serviceWasDown || !attended) {
    return cancelSession(
      context,
      session,
      session.serviceWasDown ? 'service_down' : 'psychologist_absent',
    );
  }
  return session.state === 'confirmed'
    ? moveSession(context, session, 'noShow')
    : cancelSession(context, session, 'not_connected');
};

const applySessionDeadlines = async (context, now) => {
  const {db, deadlines} = context;
  await deadlines.forEach(
    bookedIn(db, ['requested']).where('startsAt', '<=', now),
    (session) => cancelSession(context, session, 'expired'),
  );
  const unmet = bookedIn(db, ['confirmed', 'in_progress'])
    .innerJoin('staff', 'staff.id', 'psychologistId')
    .select('seenAt')
    .where('startsAt', '<=', new Date(now - LATE_LIMIT_MS))
    .where('connectedAt', 'is', null)
    .where(({not, exists, selectFrom}) =>
      not(
        exists(
          selectFrom('callRequests as call')
            .select('call.id')
            .whereRef('call.id', '=', 'sessions.callRequestId')
            .where('call.state', 'in', LIVE_CALL_STATES),
        ),
      ),
    );
  await deadlines.forEach(unmet, (session) => settleUnmet(context, session));
};

export const watchSessionDeadlines = (context) => {
  const beat = heartbeatOf(context);
  // One step, so that no one is judged absent before an outage is marked.
  context.deadlines.add(async (now) => {
    await beat(now);
    await applySessionDeadlines(context, now);
  });
  context.deadlines.add((now) => renewSeries(context, now), {everyMs: MINUTE});
};
