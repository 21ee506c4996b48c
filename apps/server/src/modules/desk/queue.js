import {ROLES_BY_KIND, kindAnsweredBy} from '@telehealth/rules/access';
import {memberIn} from '../../database/people.js';
import {selectCalls, showCall} from '../calls/queries.js';
import {selectThreads, showThread} from '../chat/threads.js';
import {selectPending, showContact} from '../record/contacts.js';
import {announceQueue} from './announce.js';
import {selectOnDuty} from './presence.js';

export const readQueue = async (context, actor) => {
  const {db} = context;
  const kind = kindAnsweredBy(actor.role);
  const freeOrMine = (column) => (eb) =>
    eb(column, 'is', null).or(column, '=', actor.id);
  const callsOfKind = selectCalls(db)
    .select(memberIn('callRequests.memberId').as('member'))
    .where('kind', '=', kind)
    .orderBy('arrival');

  const [chats, waiting, mine, missed, wrapUps, colleagues] = await Promise.all(
    [
      selectThreads(db)
        .select(memberIn('threads.memberId').as('member'))
        .where((eb) => eb.and({kind, status: 'open'}))
        .where('lastSeq', '>', 0)
        .where(freeOrMine('ownerId'))
        .orderBy('openedAt'),
      callsOfKind
        .where('state', '=', 'waiting')
        .where(freeOrMine('reservedFor')),
      callsOfKind
        .where('staffId', '=', actor.id)
        .where('state', 'in', ['ringing', 'in_call']),
      callsOfKind
        .where('state', '=', 'missed')
        .where('calledBackAt', 'is', null)
        .where(freeOrMine('reservedFor')),
      selectPending(db, actor.id)
        .select(memberIn('contacts.memberId').as('member'))
        .orderBy('startedAt'),
      selectOnDuty(context, kind).where('id', '!=', actor.id).orderBy('name'),
    ].map((query) => query.execute()),
  );

  let place = 0;
  const unplaced = (call) => showCall({...call, queuePos: 0});
  return {
    chats: chats.map(showThread),
    calls: [
      ...mine.map(unplaced),
      ...waiting.map((call) =>
        showCall({...call, queuePos: call.reservedFor ? 1 : ++place}),
      ),
    ],
    callBacks: missed.map(unplaced),
    wrapUps: wrapUps.map((contact) => showContact(actor, contact)),
    colleagues,
  };
};

// An erased member can be neither answered nor called back.
export const clearFromQueue = async (context, memberId) => {
  const {db, clock} = context;
  await db
    .updateTable('threads')
    .set({status: 'closed'})
    .where('memberId', '=', memberId)
    .execute();
  await db
    .updateTable('callRequests')
    .set({calledBackAt: clock.now()})
    .where((eb) => eb.and({memberId, state: 'missed'}))
    .execute();
  Object.keys(ROLES_BY_KIND).forEach((kind) => announceQueue(context, kind));
};
