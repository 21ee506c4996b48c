import {isMember, memberMaySee} from '@telehealth/rules/access';
import {DAY, MINUTE} from '@telehealth/rules/dates';
import {
  DEFAULT_SESSION_MINUTES,
  LIVE_SESSION_STATES,
} from '@telehealth/rules/sessions';
import {
  BOOKING_HORIZON_MS,
  BOOKING_NOTICE_MS,
  freeStarts,
  withinWorkingHours,
} from '@telehealth/rules/slots';
import {atomic} from '../../database/transaction.js';
import {listSessions} from './sessions.js';

const NO_HOURS = {
  profile: '',
  timeZone: 'America/Sao_Paulo',
  sessionMinutes: DEFAULT_SESSION_MINUTES,
  gapMinutes: 10,
  weekly: [],
  daysOff: [],
};

const selectSchedules = (db) =>
  db
    .selectFrom('psychologistSchedules')
    .innerJoin('staff', 'staff.id', 'psychologistId')
    .selectAll('psychologistSchedules')
    .where('removedAt', 'is', null);

// Locked, so that bookings and changes of hours take turns.
export const lockSchedule = (db, psychologistId) =>
  selectSchedules(db)
    .where('psychologistId', '=', psychologistId)
    .forUpdate('psychologistSchedules')
    .executeTakeFirst();

export const selectBooked = (db, from, to) =>
  db
    .selectFrom('sessions')
    .select(['psychologistId', 'startsAt', 'endsAt'])
    .where('mode', '=', 'booked')
    .where('state', 'in', LIVE_SESSION_STATES)
    .where('startsAt', '>', new Date(from - DAY))
    .where('startsAt', '<', new Date(to + DAY))
    .orderBy('startsAt');

// Bookings are never dropped by a change of hours; `outside` names those left beyond them.
export const readSchedule = async (context, actor) => {
  const stored = await selectSchedules(context.db)
    .where('psychologistId', '=', actor.id)
    .executeTakeFirst();
  const schedule = stored ?? {psychologistId: actor.id, ...NO_HOURS};
  const upcoming = await listSessions(context, actor, {
    from: context.clock.now(),
  });
  const outside = upcoming.filter(
    (session) =>
      session.mode === 'booked' &&
      LIVE_SESSION_STATES.includes(session.state) &&
      !withinWorkingHours(schedule, session),
  );
  return {...schedule, outside};
};

export const saveSchedule = atomic(async (context, actor, schedule) => {
  const row = {
    ...schedule,
    weekly: JSON.stringify(schedule.weekly),
    daysOff: JSON.stringify(schedule.daysOff),
  };
  await context.db
    .insertInto('psychologistSchedules')
    .values({psychologistId: actor.id, ...row})
    .onConflict((conflict) =>
      conflict.column('psychologistId').doUpdateSet(row),
    )
    .execute();
  return readSchedule(context, actor);
});

const lastPsychologistOf = async (db, actor) => {
  const last = await db
    .selectFrom('sessions')
    .selectAll()
    .where((eb) => eb.and({memberId: actor.id, state: 'done'}))
    .orderBy('startsAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last && memberMaySee(actor, last) ? last.psychologistId : null;
};

export const listPsychologists = async ({db}, actor) => {
  const lastId = await lastPsychologistOf(db, actor);
  return selectSchedules(db)
    .clearSelect()
    .select([
      'id',
      'name',
      'role',
      'registryNumber',
      'profile',
      'sessionMinutes',
    ])
    .select((eb) => eb('id', 'is not distinct from', lastId).as('lastSeen'))
    .orderBy('lastSeen', 'desc')
    .orderBy('name')
    .execute();
};

export const bookingWindow = (now) => ({
  earliest: +now + BOOKING_NOTICE_MS,
  latest: +now + BOOKING_HORIZON_MS,
});

// Each free time appears once. With no psychologist named it goes to the one
// the member saw last, or else to the least booked.
export const listSlots = async ({db, clock}, actor, query) => {
  const {earliest, latest} = bookingWindow(clock.now());
  const from = Math.max(earliest, query.from ?? 0);
  const to = Math.min(latest, query.to ?? Infinity);
  const wanted = isMember(actor) ? query.psychologistId : actor.id;
  const ofWanted = (builder) =>
    wanted ? builder.where('psychologistId', '=', wanted) : builder;
  const [schedules, booked, ownSessions, lastId] = await Promise.all([
    ofWanted(selectSchedules(db)).orderBy('psychologistId').execute(),
    ofWanted(selectBooked(db, from, to)).execute(),
    selectBooked(db, from, to).where('memberId', '=', actor.id).execute(),
    lastPsychologistOf(db, actor),
  ]);

  const bookedWith = Map.groupBy(booked, (session) => session.psychologistId);
  const load = ({psychologistId}) =>
    psychologistId === lastId
      ? -1
      : (bookedWith.get(psychologistId)?.length ?? 0);
  const slots = new Map();
  for (const schedule of schedules.sort((a, b) => load(a) - load(b))) {
    const {psychologistId, sessionMinutes} = schedule;
    for (const start of freeStarts(
      schedule,
      bookedWith.get(psychologistId) ?? [],
      from,
      to,
    )) {
      const end = start + sessionMinutes * MINUTE;
      if (
        !slots.has(start) &&
        !ownSessions.some((own) => own.startsAt < end && start < own.endsAt)
      ) {
        slots.set(start, {
          startsAt: new Date(start),
          endsAt: new Date(end),
          psychologistId,
        });
      }
    }
  }
  return [...slots.values()].sort((a, b) => a.startsAt - b.startsAt);
};
