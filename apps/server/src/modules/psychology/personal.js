import {isMember, memberMaySee} from '@telehealth/rules/access';
import {ageOn, serviceDate} from '@telehealth/rules/dates';
import {fieldProblem} from '@telehealth/rules/problems';
import {ADULT_AGE, CONSENT_VERSION} from '@telehealth/rules/sessions';
import {notFound} from '../../database/errors.js';
import {personIn} from '../../database/people.js';
import {admitRead} from '../record/readLog.js';
import {announceSession, findTreatment, treatedLogin} from './sessions.js';

const needsGuardian = async ({db, clock}, memberId) => {
  const {birthDate} = await db
    .selectFrom('members')
    .select('birthDate')
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(notFound);
  return ageOn(birthDate, serviceDate(clock.now())) < ADULT_AGE;
};

// Consent, emergency contact and safety plan. Every version is kept; the latest counts.
export const latestItems = async (context, actor, memberId) => {
  const rows = await context.db
    .selectFrom('psychologyItems')
    .selectAll()
    .select(personIn('psychologyItems.staffId').as('recordedBy'))
    .where('memberId', '=', memberId)
    .orderBy('id')
    .execute();
  const items = {consent: null, emergencyContact: null, safetyPlan: null};
  for (const {kind, content, savedAt, recordedBy} of rows.filter(
    (row) => !isMember(actor) || memberMaySee(actor, row),
  )) {
    items[kind] = content && {...content, savedAt, recordedBy};
  }
  const minor = await needsGuardian(context, memberId);
  // Coming of age, a member consents for themselves.
  const consented =
    items.consent?.version === CONSENT_VERSION &&
    Boolean(items.consent.guardianName) === minor;
  return {...items, needsGuardian: minor, consentRequired: !consented};
};

export const hasConsented = async (context, actor) =>
  !(await latestItems(context, actor, actor.id)).consentRequired;

const admit = async (context, asker, memberId) => {
  const {actor} = asker;
  const allowed = isMember(actor)
    ? actor.id === memberId
    : Boolean(await findTreatment(context.db, actor.id, memberId));
  await admitRead(context, asker, {memberId, subject: 'psychology', allowed});
};

export const readPersonal = async (context, asker, memberId) => {
  await admit(context, asker, memberId);
  return latestItems(context, asker.actor, memberId);
};

// It answers with every item, so it is a read as well.
export const savePersonal = async (context, asker, memberId, kind, content) => {
  const {actor} = asker;
  await admit(context, asker, memberId);
  const loginId = isMember(actor)
    ? actor.loginId
    : await treatedLogin(context.db, actor.id, memberId);
  if (kind === 'consent') {
    const minor = await needsGuardian(context, memberId);
    if (minor && !content.guardianName) {
      throw fieldProblem('guardianName', 'guardian_required');
    }
    content = {...content, guardianName: minor ? content.guardianName : ''};
  }
  const staffId = isMember(actor) ? null : actor.id;
  await context.db
    .insertInto('psychologyItems')
    .values({
      memberId,
      loginId,
      kind,
      staffId,
      content: content && JSON.stringify(content),
      savedAt: context.clock.now(),
    })
    .execute();
  announceSession(context, {memberId, loginId, psychologistId: staffId});
  return latestItems(context, actor, memberId);
};
