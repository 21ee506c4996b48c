import {z} from 'zod';
import {TIME_ZONES} from '../places.js';
import {CONSENT_VERSION} from '../sessions.js';
import {digitsOf} from '../text.js';
import {
  calendarDate,
  id,
  instant,
  optionalText,
  requiredText,
} from './fields.js';

export const SAFETY_PLAN_PARTS = [
  'warningSigns',
  'coping',
  'distractions',
  'peopleToCall',
  'professionals',
  'saferHome',
  'reasonsToLive',
];

export const slotsInput = z.object({
  psychologistId: id.optional(),
  from: instant.optional(),
  to: instant.optional(),
});
export const agendaInput = z.object({
  memberId: id.optional(),
  from: instant.optional(),
  to: instant.optional(),
});

export const rescheduleInput = z.object({
  startsAt: instant,
  psychologistId: id.optional(),
});
export const bookingInput = rescheduleInput.extend({
  id: id.optional(),
  memberId: id.optional(),
  weekly: z.boolean().default(false),
});
export const cancelInput = z.object({
  scope: z.enum(['one', 'series']).default('one'),
  note: optionalText(500).default(''),
});
export const notesInput = z.object({
  text: z
    .string()
    .max(20_000, 'field_too_long')
    .refine((text) => !text.includes('\0'), 'field_invalid'),
  revision: z.int().min(1).max(2_000_000_000),
});

const time = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'time_invalid');
const period = z
  .object({weekday: z.int().min(0).max(6), from: time, to: time})
  .refine(({from, to}) => from < to, {
    path: ['to'],
    message: 'period_backwards',
  });
const overlap = (a, b) =>
  a !== b && a.weekday === b.weekday && a.from < b.to && b.from < a.to;

export const scheduleInput = z.object({
  profile: optionalText(400).default(''),
  timeZone: z.enum(TIME_ZONES),
  sessionMinutes: z.int().min(20).max(120),
  gapMinutes: z.int().min(0).max(120),
  weekly: z
    .array(period)
    .max(50)
    .refine(
      (periods) => !periods.some((a) => periods.some((b) => overlap(a, b))),
      'periods_overlap',
    ),
  daysOff: z.array(calendarDate).max(400),
});

export const consentInput = z.object({
  version: z.literal(CONSENT_VERSION, 'consent_outdated'),
  guardianName: optionalText(200).default(''),
});
export const emergencyContactInput = z.object({
  name: requiredText(200),
  phone: requiredText(30).refine(
    (text) => /^\+?[\d ().-]+$/.test(text) && digitsOf(text).length >= 10,
    'phone_invalid',
  ),
  relationship: optionalText(100).default(''),
});
export const safetyPlanInput = z.object(
  Object.fromEntries(
    SAFETY_PLAN_PARTS.map((part) => [part, optionalText(2000).default('')]),
  ),
);
