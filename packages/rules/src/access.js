// The one access policy. An actor is {id, role}; a member also has `loginId`,
// `status` and `identityConfirmed`.
export const STAFF_ROLES = [
  'nurse',
  'doctor',
  'psychologist',
  'editor',
  'admin',
];

// Who answers each kind of chat and call.
export const ROLES_BY_KIND = {
  care: ['nurse', 'doctor'],
  psychology: ['psychologist'],
};
const CLINICAL_ROLES = Object.values(ROLES_BY_KIND).flat();

export const kindAnsweredBy = (role) =>
  Object.keys(ROLES_BY_KIND).find((kind) => ROLES_BY_KIND[kind].includes(role));

// Every route and socket event names one of these. `active` turns away a
// member whose status is not active.
export const ACCESS_RULES = {
  anyone: {open: true},
  signedIn: {roles: ['member', ...STAFF_ROLES]},
  member: {roles: ['member']},
  activeMember: {roles: ['member'], active: true},
  memberOrClinical: {roles: ['member', ...CLINICAL_ROLES]},
  activeMemberOrClinical: {roles: ['member', ...CLINICAL_ROLES], active: true},
  memberOrPsychologist: {roles: ['member', 'psychologist']},
  activeMemberOrPsychologist: {roles: ['member', 'psychologist'], active: true},
  staff: {roles: STAFF_ROLES},
  clinical: {roles: CLINICAL_ROLES},
  clinicalOrAdmin: {roles: [...CLINICAL_ROLES, 'admin']},
  psychologist: {roles: ['psychologist']},
  editor: {roles: ['editor']},
  admin: {roles: ['admin']},
  counter: {roles: ['counter']},
  priceReader: {roles: ['member', 'counter', ...STAFF_ROLES]},
};

export const isMember = (actor) => actor.role === 'member';
export const isClinical = (actor) => CLINICAL_ROLES.includes(actor.role);

// The problem code that refuses this actor, or null.
export const refusalFor = (ruleName, actor) => {
  const rule = ACCESS_RULES[ruleName];
  if (rule?.open) {
    return null;
  }
  if (!actor) {
    return 'not_signed_in';
  }
  if (!rule?.roles.includes(actor.role)) {
    return 'forbidden';
  }
  return rule.active && isMember(actor) && actor.status !== 'active'
    ? 'membership_inactive'
    : null;
};

// A CPF and birth date are easy to learn, so until its photo ID is confirmed a
// login sees only what it started itself.
export const memberMaySee = (actor, {memberId, loginId}) =>
  isMember(actor) &&
  actor.id === memberId &&
  (actor.identityConfirmed || actor.loginId === loginId);

export const mayOpenRecord = (actor, memberId) =>
  isClinical(actor) || (isMember(actor) && actor.id === memberId);

// For a record entry, a document or a contact.
export const mayReadRecordItem = (actor, item) =>
  isClinical(actor) || memberMaySee(actor, item);

// Other clinical staff learn only that a psychology contact took place.
export const mayReadContactNotes = (actor, contact) =>
  mayReadRecordItem(actor, contact) &&
  (contact.channel !== 'psychology' ||
    isMember(actor) ||
    actor.id === contact.staffId);

export const mayReadThread = (actor, thread) => {
  if (isMember(actor)) {
    return memberMaySee(actor, thread);
  }
  return thread.kind === 'care'
    ? kindAnsweredBy(actor.role) === 'care'
    : actor.id === thread.ownerId;
};

// The problem code that stops this actor writing in the thread, or null.
export const refusalToWrite = (actor, thread) => {
  if (!thread || !mayReadThread(actor, thread)) {
    return 'not_found';
  }
  // A member's message reopens the care chat; a session's chat ends with it.
  if (
    thread.status === 'closed' &&
    !(isMember(actor) && thread.kind === 'care')
  ) {
    return 'chat_closed';
  }
  return isMember(actor) || thread.ownerId === actor.id
    ? null
    : 'chat_not_yours';
};

export const isCallParty = (actor, call) =>
  isMember(actor) ? memberMaySee(actor, call) : actor.id === call.staffId;
