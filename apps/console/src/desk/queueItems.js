import {MINUTE} from '@telehealth/rules/dates';

export const LATE_AFTER_MS = 5 * MINUTE;

export const workPath = (type, {id}) => `/queue/${type}/${id}`;

export const ownCall = (queue) =>
  queue?.calls.find(({state}) => state !== 'waiting');

const section = (name, type, works, describe) =>
  works.map((work) => ({
    section: name,
    type,
    work,
    path: workPath(type, work),
    ...describe(work),
  }));

// The Queue as it is listed, most urgent first. An item is `waiting` until it is
// taken, and `since` is when its clock started. A call is `booked` if it is for
// one of the psychologist's own `sessions`.
export const queueItems = (queue, sessions = []) => {
  const {calls, chats, wrapUps, callBacks} = queue;
  const live = ownCall(queue);
  const describeWaitingCall = ({createdAt, sessionId}) => ({
    since: createdAt,
    waiting: true,
    booked: sessions.some(({id}) => id === sessionId),
    // Only a session that dropped can be taken up before its summary is written.
    blocked:
      Boolean(live) ||
      wrapUps.some((contact) => !sessionId || contact.sessionId !== sessionId),
  });
  return [
    section('myCall', 'call', live ? [live] : [], (call) => ({
      since:
        sessions.find(({id}) => id === call.sessionId)?.connectedAt ??
        call.startedAt ??
        call.createdAt,
    })),
    section('wrapUps', 'wrap-up', wrapUps, (contact) => ({
      since: contact.endedAt,
    })),
    section(
      'waitingCalls',
      'call',
      calls.filter((call) => call !== live),
      describeWaitingCall,
    ),
    section(
      'waitingChats',
      'chat',
      chats.filter(({owner}) => !owner),
      (chat) => ({since: chat.openedAt, waiting: true}),
    ),
    section(
      'myChats',
      'chat',
      chats.filter(({owner}) => owner),
      (chat) => ({
        since: chat.openedAt,
        unread: chat.lastSeq - chat.staffReadSeq,
      }),
    ),
    section('callBacks', 'call-back', callBacks, (call) => ({
      since: call.createdAt,
    })),
  ].flat();
};

// Off duty, only one's own work sounds.
export const isOwnWork = ({section: name, booked}) =>
  booked || name === 'myChats';

export const needsAttention = ({section: name, unread}) =>
  name === 'myChats' ? unread > 0 : name !== 'myCall';

// The section of the most urgent thing that `after` has and `before` lacked.
export const arrivalIn = (before, after) =>
  after.find((item) => {
    const earlier = before.find(({path}) => path === item.path);
    if (item.section === 'myChats') {
      // With no `earlier`, a colleague has handed it over.
      return (
        !earlier ||
        (item.unread > 0 && item.work.lastSeq > earlier.work.lastSeq)
      );
    }
    return (
      (item.waiting || item.section === 'callBacks') &&
      earlier?.section !== item.section
    );
  })?.section;
