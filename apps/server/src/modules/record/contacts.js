import {
  kindAnsweredBy,
  mayReadContactNotes,
  mayReadRecordItem,
} from '@telehealth/rules/access';
import {Problem} from '@telehealth/rules/problems';
import {sql} from 'kysely';
import {notFound} from '../../database/errors.js';
import {personIn} from '../../database/people.js';
import {atomic} from '../../database/transaction.js';
import {to} from '../../socket/hub.js';
import {announceQueue} from '../desk/announce.js';
import {lockMember, lockMemberOf} from '../members/lock.js';
import {refuseSealed} from './readLog.js';

const ADDENDA = sql`(
  select coalesce(json_agg(json_build_object(
    'id', a.id, 'text', a.text, 'author', ${personIn('a.authorId')},
    'createdAt', to_char(a.created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
  ) order by a.created_at), '[]')
  from contact_addenda as a where a.contact_id = contacts.id)`;

const selectContacts = (db) =>
  db
    .selectFrom('contacts')
    .selectAll('contacts')
    .select([personIn('contacts.staffId').as('staff'), ADDENDA.as('addenda')]);

export const selectPending = (db, staffId) =>
  selectContacts(db)
    .where('staffId', '=', staffId)
    .where('summary', 'is', null);

export const showContact = (actor, contact) => {
  const {loginId, signedAt, ...shown} = contact;
  return mayReadContactNotes(actor, contact)
    ? {...shown, pending: !signedAt, confidential: false}
    : {
        ...shown,
        summary: null,
        guidance: '',
        addenda: [],
        pending: false,
        confidential: true,
      };
};

export const listContacts = async ({db}, actor, memberId) => {
  const contacts = await selectContacts(db)
    .where('memberId', '=', memberId)
    .orderBy('startedAt', 'desc')
    .execute();
  return contacts
    .filter((contact) => mayReadRecordItem(actor, contact))
    .map((contact) => showContact(actor, contact));
};

const loadContact = (db, id) =>
  selectContacts(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);

export const announceRecord = ({hub}, item, staffId) =>
  hub.markStale([...to.memberOf(item), ...to.person(staffId)], 'record');

const announceContact = async (context, id) => {
  const contact = await loadContact(context.db, id);
  announceRecord(context, contact, contact.staffId);
  context.hub.markStale(to.person(contact.staffId), 'queue');
  return contact;
};

// Without a summary the contact is pending. A session rejoined keeps its one contact.
export const recordContact = async (context, values) => {
  const now = context.clock.now();
  const {id} = await context.db
    .insertInto('contacts')
    .values({endedAt: now, signedAt: values.summary ? now : null, ...values})
    .onConflict((conflict) =>
      conflict.column('sessionId').doUpdateSet({endedAt: now}),
    )
    .returning('id')
    .executeTakeFirst();
  return announceContact(context, id);
};

// The same words again are a retry whose answer was lost. Other words must not be dropped.
const repeated = (actor, signed, note) => {
  if (Object.keys(note).some((field) => note[field] !== signed[field])) {
    throw new Problem('summary_signed');
  }
  return showContact(actor, signed);
};

export const logPhoneCall = atomic(
  async (context, actor, {startedAt, ...note}) => {
    const {db, clock} = context;
    await lockMember(db, note.memberId);
    await refuseSealed(context, note.memberId);
    const earlier = await selectContacts(db)
      .where('id', '=', note.id)
      .executeTakeFirst();
    if (earlier) {
      if (earlier.staffId !== actor.id || earlier.memberId !== note.memberId) {
        throw notFound();
      }
      return repeated(actor, earlier, note);
    }

    // One call back answers every request that this member missed.
    const kind = kindAnsweredBy(actor.role);
    await db
      .updateTable('callRequests')
      .set({calledBackAt: clock.now()})
      .where((eb) => eb.and({memberId: note.memberId, kind, state: 'missed'}))
      .where('calledBackAt', 'is', null)
      .execute();
    announceQueue(context, kind);
    const contact = await recordContact(context, {
      ...note,
      staffId: actor.id,
      channel: kind === 'care' ? 'phone' : 'psychology',
      startedAt: new Date(Math.min(startedAt ?? Infinity, clock.now())),
    });
    return showContact(actor, contact);
  },
);

export const signContact = atomic(
  async (context, actor, id, {summary, guidance, safetyNote}) => {
    const {db, clock, reactions} = context;
    await lockMemberOf(db, 'contacts', id);
    const mine = await selectContacts(db)
      .where('id', '=', id)
      .where('staffId', '=', actor.id)

      .executeTakeFirstOrThrow(notFound);
    if (mine.signedAt) {
      return repeated(actor, mine, {summary, guidance, safetyNote});
    }
    await db
      .updateTable('contacts')
      .set({summary, guidance, safetyNote, signedAt: clock.now()})
      .where('id', '=', id)
      .execute();
    await reactions.run('contact.signed', context, mine);
    return showContact(actor, await announceContact(context, id));
  },
);

const NEVER_WRITTEN = {
  summary:
    'Aviso do sistema: o profissional deixou o serviço sem escrever este resumo.\n' +
    'System notice: the professional left the service without writing this summary.',
  guidance: '',
  safetyNote: '',
};

// No one else was there, so no one else can write what someone who has left still owed.
export const closeUnsignedContacts = async (context, staff) => {
  for (const {id} of await selectPending(context.db, staff.id).execute()) {
    await signContact(context, staff, id, NEVER_WRITTEN);
  }
};

export const addAddendum = atomic(async (context, actor, id, {text}) => {
  const {db, clock} = context;
  const contact = await loadContact(db, id);
  if (!mayReadContactNotes(actor, contact)) {
    throw notFound();
  }
  await refuseSealed(context, contact.memberId);
  if (!contact.signedAt) {
    throw new Problem('summary_required');
  }
  await db
    .insertInto('contactAddenda')
    .values({contactId: id, authorId: actor.id, text, createdAt: clock.now()})
    .execute();
  return showContact(actor, await announceContact(context, id));
});
