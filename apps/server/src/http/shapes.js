import {ROLES_BY_KIND, STAFF_ROLES} from '@telehealth/rules/access';
import {CALL_MOVES} from '@telehealth/rules/calls';
import {
  DOCUMENT_KINDS,
  DOCUMENT_TYPES,
  documentInput,
} from '@telehealth/rules/schemas/documents';
import {MEMBER_STATUSES} from '@telehealth/rules/schemas/members';
import {ENTRY_KINDS} from '@telehealth/rules/schemas/record';
import {SESSION_MOVES} from '@telehealth/rules/sessions';
import {z} from 'zod';

// What the OpenAPI document says of uploads and answers. Nothing here runs on a
// request; openapi.test.js holds it to what the server really sends.
const shape = z.looseObject;
const text = z.string();
const count = z.int().nonnegative();
const flag = z.boolean();
const id = text.meta({format: 'uuid'});
const date = text.meta({format: 'date'});
const instant = text.meta({format: 'date-time'});
const file = z.file();
const status = z.enum(MEMBER_STATUSES);

const listOf = (item) => shape({items: z.array(item)});
const pageOf = (item) =>
  listOf(item).extend({total: count, nextOffset: count.nullable()});
const statesIn = (moves) =>
  z.enum(Object.values(moves).flatMap(({from, to}) => [...from, to]));

const token = shape({token: text});
const person = shape({
  id,
  name: text,
  role: z.enum(STAFF_ROLES),
  registryNumber: text,
});

const me = z.union([
  shape({
    id,
    role: z.literal('member'),
    name: text,
    cpf: text,
    birthDate: date,
    email: text,
    phone: text,
    status,
    identityConfirmed: flag,
    recoveryEmail: text.nullable(),
    deletionRequestedAt: instant.nullable(),
    loginId: id,
    careThreadId: id,
  }),
  person.extend({email: text, onDuty: flag}),
]);

const card = shape({
  name: text,
  cardNumber: text,
  planName: text,
  cardValidUntil: date,
  status,
  checkedAt: instant,
});

const call = shape({
  id,
  memberId: id,
  kind: z.enum(Object.keys(ROLES_BY_KIND)),
  state: statesIn(CALL_MOVES),
  queuePos: count.describe('From 1 while waiting, and 0 otherwise'),
  roomId: id.nullable(),
  createdAt: instant,
  missAt: instant,
  ringUntil: instant.nullable(),
  startedAt: instant.nullable(),
  staff: person.nullable(),
  threadId: id.nullable(),
  sessionId: id.nullable(),
  version: count,
});

const medicine = shape({
  id,
  name: text,
  activeIngredient: text,
  presentation: text,
  laboratory: text,
  maxPriceCents: count,
  discountPct: count,
  discountedPriceCents: count,
  active: flag,
});

const pharmacy = shape({
  id,
  name: text,
  address: text,
  city: text,
  state: text,
  postcode: text,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  openingHours: text,
  accredited: flag,
  distanceKm: z.number().nullable().describe('Null without a position'),
  openNow: flag.nullable().describe('Null if the hours are not understood'),
});

const slot = shape({startsAt: instant, endsAt: instant, psychologistId: id});
const session = slot.extend({
  id,
  memberId: id,
  psychologistId: id.nullable(),
  psychologist: person.nullable(),
  mode: z.enum(['booked', 'now']),
  state: statesIn(SESSION_MOVES),
  seriesId: id.nullable(),
  threadId: id.nullable(),
  callRequestId: id.nullable(),
  cancelReason: text.nullable(),
  cancelNote: text,
});

const document = shape({
  id,
  memberId: id,
  kind: z.enum(DOCUMENT_KINDS),
  title: text,
  issuedOn: date,
  issuer: text,
  notes: text,
  fileUri: text,
  mime: z.enum(DOCUMENT_TYPES),
  sizeBytes: count,
  createdAt: instant,
});

const contact = shape({
  id,
  memberId: id,
  channel: z.enum(['phone', 'chat', 'video', 'psychology']),
  staffId: id,
  staff: person,
  startedAt: instant,
  endedAt: instant.nullable(),
  summary: text.nullable().describe('Null if pending or confidential'),
  guidance: text,
  safetyNote: text,
  pending: flag,
  confidential: flag,
  addenda: z.array(shape({id, text, createdAt: instant, author: person})),
});

const entry = shape({
  id,
  memberId: id,
  kind: z.enum(ENTRY_KINDS),
  name: text,
  date,
  detail: text,
  source: z.enum(['staff', 'self']),
  authorId: id,
  author: person.nullable(),
  createdAt: instant,
});

export const problem = shape({
  code: text,
  message: text,
  fields: z.record(text, text).optional(),
}).describe('A refusal or a failure');

export const FORMS = {
  'POST /api/documents': documentInput
    .extend({file})
    .describe('Send `file` last'),
  'POST /api/threads/:id/images': z.object({file}),
  'POST /api/editor/media': z.object({file}),
  'POST /api/admin/imports': z.object({file}),
};

export const ANSWERS = {
  'POST /api/auth/first-access': token,
  'POST /api/auth/sign-in': token,
  'POST /api/auth/reset-password': token,
  'GET /api/me': me,
  'GET /api/card': card,
  'POST /api/calls': call,
  'GET /api/calls': listOf(call),
  'GET /api/medicines': pageOf(medicine),
  'GET /api/pharmacies': pageOf(pharmacy),
  'GET /api/sessions/slots': listOf(slot),
  'GET /api/sessions': listOf(session),
  'POST /api/sessions': session.extend({skipped: z.array(instant)}),
  'GET /api/documents': listOf(document),
  'POST /api/documents': document,
  'GET /api/documents/:id/file': {
    description: 'The file as it was sent',
    content: Object.fromEntries(
      DOCUMENT_TYPES.map((type) => [type, {schema: file}]),
    ),
  },
  'GET /api/members/:id/record': shape({
    contacts: z.array(contact),
    entries: z.array(entry),
    limited: flag.describe('True until the login’s photo ID is confirmed'),
  }),
};
