import {MINUTE} from '@telehealth/rules/dates';

export const LATE_AFTER_MS = 5 * MINUTE;

export const workPath = (type, {id}) => `/queue/${type}/${id}`;

export const ownCall = (queue) =>
  queue?.calls.find(({state}) => state !== 'waiting');

const section = (name, type, works, describe) => ({
  name,
  items: works.map((work) => ({
    section: name,
    type,
    work,
    path: workPath(type, work),
    ...describe(work),
  })),
});

// The Queue as it is listed, most urgent first. An item has `waiting` while it
// is anyone's to take, and `since` is when its clock started.
export const queueSections = (queue) => {
  const {calls, chats, wrapUps, callBacks} = queue;
  const live = ownCall(queue);
  return [
    section('myCall', 'call', live ? [live] : [], (call) => ({
      since: call.startedAt ?? call.createdAt,
    })),
    section('wrapUps', 'wrap-up', wrapUps, (contact) => ({
      since: contact.endedAt,
    })),
    section(
      'waitingCalls',
      'call',
      calls.filter((call) => call !== live),
      (call) => ({since: call.createdAt, waiting: true}),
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
  ].filter(({items}) => items.length > 0);
};

export const queueItems = (queue) =>
  queue ? queueSections(queue).flatMap(({items}) => items) : [];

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
