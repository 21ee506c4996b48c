import {serviceDate} from '@telehealth/rules/dates';
import {Problem, fieldProblem, invalidInput} from '@telehealth/rules/problems';
import {MEMBERS_PER_PAGE, isBirthDate} from '@telehealth/rules/schemas/members';
import {notFound, refuseOn} from '../../database/errors.js';
import {inTransaction} from '../../database/transaction.js';
import {changedFields, recordChange} from '../history/service.js';
import {hasUsedService, lockedFieldIn} from './identity.js';
import {searchMembers, selectMembers} from './lookup.js';

const refuseTaken = refuseOn({
  members_cpf_key: 'cpf_taken',
  members_card_number_key: 'card_number_taken',
});

const checkBirthDate = ({clock}, {birthDate}) => {
  if (birthDate && !isBirthDate(birthDate, serviceDate(clock.now()))) {
    throw invalidInput([{path: ['birthDate'], message: 'birth_date_invalid'}]);
  }
};

export const readForEditing = ({db}, id) =>
  selectMembers(db)
    .select((eb) => hasUsedService(eb).as('identityLocked'))
    .where('members.id', '=', id)
    .executeTakeFirstOrThrow(notFound);

// A search gives its best page and whether there are `more`; counting every
// match would slow it as the membership grows.
export const listMembers = async (context, {q, status, offset}) => {
  if (q) {
    const found = await searchMembers(context, q, {
      status,
      limit: MEMBERS_PER_PAGE + 1,
    });
    return {
      items: found.slice(0, MEMBERS_PER_PAGE),
      more: found.length > MEMBERS_PER_PAGE,
    };
  }
  const {db} = context;
  const members = db
    .selectFrom('members')
    .$if(Boolean(status), (query) => query.where('status', '=', status));
  const page = members
    .select('id')
    .orderBy('searchName')
    .orderBy('id')
    .offset(offset)
    .limit(MEMBERS_PER_PAGE);
  const [items, {total}] = await Promise.all([
    selectMembers(db)
      .where('members.id', 'in', page)
      .orderBy('searchName')
      .orderBy('members.id')
      .execute(),
    members.select(db.fn.countAll().as('total')).executeTakeFirst(),
  ]);
  return {items, total};
};

export const createMember = async (context, actor, member) => {
  checkBirthDate(context, member);
  return inTransaction(context, async (tx) => {
    const {db} = tx;
    const {id} = await db
      .insertInto('members')
      .values(member)
      .returning('id')
      .executeTakeFirst();
    await recordChange(tx, actor, {
      subject: 'member',
      subjectId: id,
      label: member.name,
      action: 'created',
    });
    return readForEditing({db}, id);
  }).catch(refuseTaken);
};

const saveMember = async (context, actor, id, changes, {despiteLock} = {}) => {
  checkBirthDate(context, changes);
  return inTransaction(context, async (tx) => {
    const {db} = tx;
    // Waits for a first access that is under way, and holds off the next.
    await db
      .selectFrom('members')
      .select('id')
      .where('id', '=', id)
      .forUpdate()
      .execute();
    const before = await readForEditing({db}, id);
    if (before.erasedAt) {
      throw new Problem('member_erased');
    }
    const locked = !despiteLock && lockedFieldIn(changes, before);
    if (locked) {
      throw fieldProblem(locked, 'identity_locked');
    }
    const fields = changedFields(before, changes);
    const after = {...before, ...changes};
    if (Object.keys(fields).length > 0) {
      await db
        .updateTable('members')
        .set(changes)
        .where('id', '=', id)
        .execute();
      await recordChange(tx, actor, {
        subject: 'member',
        subjectId: id,
        label: after.name,
        action: 'edited',
        details: {fields},
      });
    }
    tx.actors.changed([id]);
    return after;
  }).catch(refuseTaken);
};

export const editMember = (context, admin, id, changes) =>
  saveMember(context, admin, id, changes);

// For the operator's command alone: no route may lead here.
export const correctIdentity = async (context, cpf, changes) => {
  const {id} = await context.db
    .selectFrom('members')
    .select('id')
    .where('cpf', '=', cpf)
    .executeTakeFirstOrThrow(notFound);
  return saveMember(context, null, id, changes, {despiteLock: true});
};
