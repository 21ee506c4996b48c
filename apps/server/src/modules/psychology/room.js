import {isMember} from '@telehealth/rules/access';
import {QUEUE_LIMIT_MS} from '@telehealth/rules/calls';
import {MINUTE} from '@telehealth/rules/dates';
import {Problem} from '@telehealth/rules/problems';
import {
  DEFAULT_SESSION_MINUTES,
  isLiveSession,
  lateAt,
  refusalToJoin,
} from '@telehealth/rules/sessions';
import {atomic} from '../../database/transaction.js';
import {stopCall} from '../calls/moves.js';
import {findLiveCall, showCall} from '../calls/queries.js';
import {enqueueCall, keepLiveCall} from '../calls/service.js';
import {changeThread, lockThread} from '../chat/threads.js';
import {signContact} from '../record/contacts.js';
import {hasConsented} from './personal.js';
import {
  cancelSession,
  loadSession,
  lockOwnSession,
  moveSession,
  showSession,
  updateSession,
} from './sessions.js';

// A member who joins at the last second still leaves the psychologist time to answer.
const TIME_TO_ANSWER_MS = 2 * MINUTE;

const sessionEnd = (start) =>
  new Date(+start + DEFAULT_SESSION_MINUTES * MINUTE);

// The chat opens with the room, so that no one writes where no one is reading.
const openChat = async (context, session) => {
  if (session.threadId) {
    return session.threadId;
  }
  const {memberId, loginId, psychologistId: ownerId} = session;
  const {id: threadId} = await context.db
    .insertInto('threads')
    .values({
      memberId,
      loginId,
      ownerId,
      kind: 'psychology',
      status: 'open',
      openedAt: context.clock.now(),
    })
    .returning('id')
    .executeTakeFirst();
  await updateSession(context, session, {threadId});
  return threadId;
};

const callInto = async (context, actor, session, values) => {
  const threadId = await openChat(context, session);
  const call = await enqueueCall(context, actor, {
    kind: 'psychology',
    sessionId: session.id,
    threadId,
    ...values,
  });
  await updateSession(context, session, {callRequestId: call.id});
  return call;
};

export const talkNow = atomic(async (context, actor) => {
  const live = await keepLiveCall(
    context,
    actor,
    'psychology',
    ({reservedFor, state}) => !reservedFor || state !== 'waiting',
  );
  if (live) {
    return live;
  }
  const startsAt = context.clock.now();
  const session = await context.db
    .insertInto('sessions')
    .values({
      memberId: actor.id,
      loginId: actor.loginId,
      mode: 'now',
      state: 'requested',
      startsAt,
      endsAt: sessionEnd(startsAt),
    })
    .returningAll()
    .executeTakeFirst();
  return callInto(context, actor, session);
});

// The member's call waits for their own psychologist, who accepts it like any other.
const joinAsMember = async (context, actor, session) => {
  const now = context.clock.now();
  if (session.mode === 'booked' && !(await hasConsented(context, actor))) {
    throw new Problem('consent_required');
  }
  await moveSession(context, session, 'start');
  const missAt = session.connectedAt
    ? +now + QUEUE_LIMIT_MS
    : Math.max(lateAt(session), +now + TIME_TO_ANSWER_MS);
  const call =
    (await keepLiveCall(
      context,
      actor,
      'psychology',
      ({sessionId}) => sessionId === session.id,
    )) ??
    (await callInto(context, actor, session, {
      reservedFor: session.psychologistId,
      missAt: new Date(missAt),
    }));
  return showCall(call);
};

export const joinSession = atomic(async (context, actor, id) => {
  const session = await lockOwnSession(context, actor, id);
  const live = await findLiveCall(context.db, session.memberId, 'psychology');
  let call = live?.sessionId === id ? showCall(live) : null;
  const refusal = !call && refusalToJoin(session, context.clock.now());
  if (refusal) {
    throw new Problem(refusal);
  }
  if (isMember(actor)) {
    call ??= await joinAsMember(context, actor, session);
  } else {
    await openChat(context, session);
    await updateSession(context, session, {psychologistArrived: true});
  }
  return {...showSession(await loadSession(context.db, id)), call};
});

export const endSession = atomic(async (context, actor, id, note) => {
  const {db} = context;
  const session = await lockOwnSession(context, actor, id);
  if (!session.connectedAt) {
    throw new Problem('session_not_begun');
  }
  const live = await findLiveCall(db, session.memberId, 'psychology');
  if (live?.sessionId === id) {
    await stopCall(context, live);
  }
  const contact = await db
    .selectFrom('contacts')
    .select('id')
    .where('sessionId', '=', id)
    .executeTakeFirst();
  return signContact(context, actor, contact.id, note);
});

// While the request waited, another psychologist may have taken its chat, or closed it.
const handChatTo = async (context, {threadId}, ownerId) => {
  const former = await lockThread(context.db, threadId, 'psychology');
  await changeThread(
    context,
    threadId,
    {ownerId, status: 'open'},
    former.ownerId,
  );
};

// A "now" session is whatever its first call makes of it.
const NOW_SESSION_FOLLOWS = {
  accept: async (context, session, {staffId}) => {
    await moveSession(context, session, 'confirm', {psychologistId: staffId});
    await handChatTo(context, session, staffId);
  },
  requeue: async (context, session) => {
    await moveSession(context, session, 'requeue', {psychologistId: null});
    await handChatTo(context, session, null);
  },
  join: (context, session, {startedAt}) =>
    moveSession(context, session, 'start', {
      startsAt: startedAt,
      endsAt: sessionEnd(startedAt),
    }),
  cancel: (context, session) => cancelSession(context, session, 'member'),
  miss: (context, session) => cancelSession(context, session, 'missed'),
};

export const followCall = async (context, call, moveName) => {
  const session =
    call.sessionId && (await loadSession(context.db, call.sessionId));
  if (!session || !isLiveSession(session)) {
    return;
  }
  if (!call.reservedFor) {
    await NOW_SESSION_FOLLOWS[moveName]?.(context, session, call);
  }
  const changes = {
    accept: {psychologistArrived: true},
    join: {connectedAt: session.connectedAt ?? call.startedAt},
  }[moveName];
  if (changes) {
    await updateSession(context, session, changes);
  }
};

export const finishWithSummary = async (context, {sessionId}) =>
  sessionId &&
  moveSession(context, await loadSession(context.db, sessionId), 'finish');

// A chat left over from a session is closed by hand; a live session's is not.
export const keepChatWithSession = async ({db}, thread) => {
  const session = await db
    .selectFrom('sessions')
    .selectAll()
    .where('threadId', '=', thread.id)
    .executeTakeFirst();
  if (session?.psychologistId && isLiveSession(session)) {
    throw new Problem('session_live');
  }
};
