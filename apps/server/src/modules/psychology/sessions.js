import {isMember, memberMaySee} from '@telehealth/rules/access';
import {LIVE_CALL_STATES} from '@telehealth/rules/calls';
import {DAY} from '@telehealth/rules/dates';
import {SESSION_MOVES, isLiveSession} from '@telehealth/rules/sessions';
import {Problem} from '@telehealth/rules/problems';
import {sql} from 'kysely';
import {notFound} from '../../database/errors.js';
import {memberIn, personIn} from '../../database/people.js';
import {atomic} from '../../database/transaction.js';
import {to} from '../../socket/hub.js';
import {stopCall} from '../calls/moves.js';
import {changeThread, lockThread} from '../chat/threads.js';
import {lockMember, lockMemberOf} from '../members/lock.js';

const LISTED_SESSIONS = 500;

// A sealed record's sessions go too, once no summary is owed.
const NOT_SEALED = sql`(state = 'in_progress'
  or (select erased_at from members where id = sessions.member_id) is null)`;

const selectSessions = (db) =>
  db
    .selectFrom('sessions')
    .selectAll('sessions')
    .select([
      personIn('sessions.psychologistId').as('psychologist'),
      memberIn('sessions.memberId').as('member'),
    ]);

export const showSession = ({loginId, serviceWasDown, ...session}) => session;

const isParty = (actor, session) =>
  isMember(actor)
    ? memberMaySee(actor, session)
    : session.psychologistId === actor.id;

export const loadSession = (db, id) =>
  selectSessions(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);

export const ownSession = async ({db}, actor, id) => {
  const session = await loadSession(db, id);
  if (!isParty(actor, session)) {
    throw notFound();
  }
  return session;
};

export const lockOwnSession = async (context, actor, id) => {
  await lockMemberOf(context.db, 'sessions', id);
  return ownSession(context, actor, id);
};

export const listSessions = async (
  {db, clock},
  actor,
  {memberId, from, to: until},
) => {
  const earliest =
    from ?? new Date(isMember(actor) || memberId ? 0 : clock.now() - DAY);
  const sessions = await selectSessions(db)
    .where(isMember(actor) ? 'memberId' : 'psychologistId', '=', actor.id)
    .where('startsAt', '>=', earliest)
    .where(NOT_SEALED)
    .$if(Boolean(memberId), (query) => query.where('memberId', '=', memberId))
    .$if(Boolean(until), (query) => query.where('startsAt', '<', until))
    .orderBy('startsAt', 'desc')
    .$if(isMember(actor), (query) => query.limit(LISTED_SESSIONS))
    .execute();
  return sessions
    .filter((session) => isParty(actor, session))
    .map(showSession)
    .reverse();
};

export const announceSession = ({hub}, session) =>
  hub.markStale(
    [...to.memberOf(session), ...to.person(session.psychologistId)],
    'sessions',
  );

export const updateSession = async (context, session, changes) => {
  await context.db
    .updateTable('sessions')
    .set(changes)
    .where('id', '=', session.id)
    .execute();
  announceSession(context, session);
};

// A chat that holds words no summary covers stays open, in a psychologist's Queue.
const windUp = async (context, session) => {
  const call = await context.db
    .selectFrom('callRequests')
    .selectAll()
    .where('id', '=', session.callRequestId)
    .where('state', 'in', LIVE_CALL_STATES)
    .executeTakeFirst();
  if (call) {
    await stopCall(context, call);
  }
  if (session.threadId) {
    const {lastSeq} = await lockThread(
      context.db,
      session.threadId,
      'psychology',
    );
    if (session.state === 'done' || lastSeq === 0) {
      await changeThread(context, session.threadId, {status: 'closed'});
    }
  }
};

// Every state change is this one conditional update. Gives the moved session,
// or nothing if it had left the state it was read in.
export const moveSession = atomic(
  async (context, session, moveName, changes) => {
    const {from, to: state} = SESSION_MOVES[moveName];
    await lockMember(context.db, session.memberId);
    const moved = await context.db
      .updateTable('sessions')
      .set({state, ...changes})
      .where((eb) => eb.and({id: session.id, state: session.state}))
      .where('state', 'in', from)
      .returningAll()
      .executeTakeFirst();
    if (moved) {
      announceSession(context, {
        ...moved,
        psychologistId: moved.psychologistId ?? session.psychologistId,
      });
      if (!isLiveSession(moved)) {
        await windUp(context, moved);
      }
    }
    return moved;
  },
);

export const cancelSession = (
  context,
  session,
  cancelReason,
  cancelNote = '',
) => moveSession(context, session, 'cancel', {cancelReason, cancelNote});

// What makes this psychologist the member's, if anything does: a session, under
// the newest login that has one. `onlyRinging` is a "now" request not yet joined.
export const findTreatment = (db, psychologistId, memberId) =>
  db
    .selectFrom('sessions')
    .innerJoin('logins', 'logins.id', 'loginId')
    .select([
      'loginId',
      sql`mode = 'now' and connected_at is null`.as('onlyRinging'),
    ])
    .where((eb) => eb.and({psychologistId, 'sessions.memberId': memberId}))
    .where('state', 'in', ['confirmed', 'in_progress', 'done', 'no_show'])
    .orderBy('onlyRinging')
    .orderBy('logins.createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();

// The member's login that a psychologist writes or books for. Ringing is not
// enough, since the request may still go back to the queue.
export const treatedLogin = async (db, psychologistId, memberId) => {
  const treatment = await findTreatment(db, psychologistId, memberId);
  if (!treatment || treatment.onlyRinging) {
    throw new Problem(treatment ? 'session_not_begun' : 'not_found');
  }
  return treatment.loginId;
};
