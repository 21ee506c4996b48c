import {isMember} from '@telehealth/rules/access';
import {Problem, fieldProblem} from '@telehealth/rules/problems';
import {LIVE_SESSION_STATES, refusalToCancel} from '@telehealth/rules/sessions';
import {atomic} from '../../database/transaction.js';
import {lockMember} from '../members/lock.js';
import {readMember} from '../members/lookup.js';
import {placeSession} from './place.js';
import {
  bookingWindow,
  listSlots,
  lockSchedule,
  selectBooked,
} from './schedules.js';
import {bookWeeksAhead, endSeries, startSeries} from './series.js';
import {
  cancelSession,
  loadSession,
  lockOwnSession,
  moveSession,
  ownSession,
  showSession,
  treatedLogin,
} from './sessions.js';

const MAX_SINGLE_BOOKINGS = 10;
const MAX_SKIPPED_WEEKS = 2;

const liveSessions = (db, filter) =>
  db
    .selectFrom('sessions')
    .selectAll()
    .where((eb) => eb.and(filter))
    .where('state', 'in', LIVE_SESSION_STATES)
    .orderBy('startsAt');

const reloaded = async ({db}, {id}) => showSession(await loadSession(db, id));

// A member asks; a psychologist books for someone they treat, already confirmed.
const partiesOf = async (
  context,
  actor,
  {memberId, psychologistId, startsAt},
) => {
  if (isMember(actor)) {
    const [free] = psychologistId
      ? [{psychologistId}]
      : await listSlots(context, actor, {from: startsAt, to: startsAt});
    return {
      memberId: actor.id,
      loginId: actor.loginId,
      psychologistId: free?.psychologistId ?? null,
    };
  }
  const loginId = await treatedLogin(context.db, actor.id, memberId);
  return {memberId, loginId, psychologistId: actor.id};
};

const takeSlot = async (context, actor, input, seriesId) => {
  const {db, clock} = context;
  const {id, startsAt, weekly} = input;
  const {psychologistId, ...owner} = await partiesOf(context, actor, input);
  if ((await readMember(context, owner.memberId)).status !== 'active') {
    throw new Problem('membership_inactive');
  }
  const schedule = await lockSchedule(db, psychologistId);
  const {earliest, latest} = bookingWindow(clock.now());
  if (!schedule || startsAt < earliest || startsAt > latest) {
    throw new Problem('slot_taken');
  }

  const confirmed = !isMember(actor);
  const series =
    weekly &&
    (await startSeries(db, {...owner, psychologistId, startsAt, confirmed}));
  const state = confirmed ? 'confirmed' : 'requested';
  const session = await placeSession(context, schedule, {
    ...owner,
    id,
    startsAt,
    state,
    seriesId: series ? series.id : seriesId,
  });
  if (!session) {
    const own = await selectBooked(db, +startsAt, +startsAt)
      .where('memberId', '=', owner.memberId)
      .execute();
    throw new Problem(
      own.some((other) => other.startsAt <= startsAt && startsAt < other.endsAt)
        ? 'member_busy'
        : 'slot_taken',
    );
  }
  const skipped = series ? await bookWeeksAhead(context, schedule, series) : [];
  if (skipped.length > MAX_SKIPPED_WEEKS) {
    throw new Problem('series_unavailable');
  }
  return {...(await reloaded(context, session)), skipped};
};

export const bookSession = atomic(async (context, actor, input) => {
  const {db} = context;
  await lockMember(db, isMember(actor) ? actor.id : (input.memberId ?? null));
  // The same id again is a retry whose answer was lost.
  if (
    input.id &&
    (await db
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', input.id)
      .executeTakeFirst())
  ) {
    const earlier = await ownSession(context, actor, input.id);
    if (Boolean(earlier.seriesId) !== input.weekly) {
      throw new Problem('member_busy');
    }
    return {...showSession(earlier), skipped: []};
  }
  const session = await takeSlot(context, actor, input);
  const singles = await liveSessions(db, {
    memberId: session.memberId,
    mode: 'booked',
  })
    .where('seriesId', 'is', null)
    .execute();
  if (singles.length > MAX_SINGLE_BOOKINGS) {
    throw new Problem('too_many_sessions', {
      details: {limit: MAX_SINGLE_BOOKINGS},
    });
  }
  return session;
});

const refuseIf = (code) => {
  if (code) {
    throw new Problem(code);
  }
};

// One transaction: if the new slot is lost, the old one was never given up.
export const rescheduleSession = atomic(async (context, actor, id, input) => {
  const old = await lockOwnSession(context, actor, id);
  refuseIf(
    old.mode === 'now'
      ? 'session_over'
      : refusalToCancel(old, context.clock.now()),
  );
  await cancelSession(context, old, 'rescheduled');
  const psychologistId = input.psychologistId ?? old.psychologistId;
  return takeSlot(
    context,
    actor,
    {...input, psychologistId},
    psychologistId === old.psychologistId ? old.seriesId : null,
  );
});

// Confirming one week of a series confirms them all, and those still to be booked.
export const confirmSession = atomic(async (context, actor, id) => {
  const {db, clock} = context;
  const session = await lockOwnSession(context, actor, id);
  if (session.state !== 'confirmed') {
    refuseIf(
      (session.state !== 'requested' || session.startsAt <= clock.now()) &&
        'session_over',
    );
    const {seriesId} = session;
    await db
      .updateTable('sessionSeries')
      .set({confirmed: true})
      .where('id', '=', seriesId)
      .execute();
    for (const each of seriesId
      ? await liveSessions(db, {seriesId}).execute()
      : [session]) {
      await moveSession(context, each, 'confirm');
    }
  }
  return reloaded(context, session);
});

export const cancelBooking = atomic(
  async (context, actor, id, {scope, note}) => {
    const {db, clock} = context;
    const session = await lockOwnSession(context, actor, id);
    const refusal = (each) =>
      isMember(actor)
        ? refusalToCancel(each, clock.now())
        : (each.connectedAt || !LIVE_SESSION_STATES.includes(each.state)) &&
          'session_over';
    if (!isMember(actor) && !note) {
      throw fieldProblem('note', 'reason_required');
    }

    let cancellable = [session];
    if (scope === 'series' && session.seriesId) {
      await endSeries(db, session.seriesId);
      cancellable = (
        await liveSessions(db, {seriesId: session.seriesId}).execute()
      ).filter((each) => !refusal(each));
    } else if (session.state !== 'cancelled') {
      refuseIf(refusal(session));
    }
    for (const each of cancellable) {
      await cancelSession(context, each, actor.role, note);
    }
    return reloaded(context, session);
  },
);

// For someone who has left the service: frees every session not yet held.
export const cancelAllOf = async (context, person, reason) => {
  await context.db
    .updateTable('sessionSeries')
    .set({ended: true})
    .where((eb) => eb.and(person))
    .execute();
  for (const session of await liveSessions(context.db, person)
    .where('connectedAt', 'is', null)
    .execute()) {
    await cancelSession(context, session, reason);
  }
};
