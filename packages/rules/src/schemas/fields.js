import {z} from 'zod';
import {readCpf} from '../cpf.js';
import {readCalendarDate} from '../dates.js';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const optionalText = (maxLength, tooLong = 'field_too_long') =>
  z
    .string('field_required')
    .trim()
    .max(maxLength, tooLong)
    .refine((text) => !UNSTORABLE.test(text), 'field_invalid');

export const requiredText = (maxLength, missing = 'field_required') =>
  z.string(missing).trim().min(1, missing).pipe(optionalText(maxLength));

// A text field whose value is whatever `read` makes of it; null refuses it.
export const readWith = (read, problemCode) =>
  requiredText(320).transform((text, context) => {
    const value = read(text);
    if (value === null) {
      context.addIssue({code: 'custom', message: problemCode});
      return z.NEVER;
    }
    return value;
  });

export const readEmail = (text) => {
  const address = text.trim().toLowerCase();
  return z.regexes.email.test(address) ? address : null;
};

export const id = z.guid().toLowerCase();
export const idParams = z.object({id});
export const cpf = readWith(readCpf, 'cpf_invalid');
export const email = readWith(readEmail, 'email_invalid');
export const calendarDate = readWith(readCalendarDate, 'date_invalid');
export const instant = z.iso
  .datetime({offset: true})
  .regex(/^[12]/)
  .transform((text) => new Date(text));

export const oneLine = (schema) =>
  schema.transform((text) => text.replace(/\s+/g, ' '));

export const offset = z.coerce.number().int().min(0).max(10_000_000).default(0);
export const offsetQuery = z.object({offset});
export const paging = {
  offset,
  limit: z.coerce.number().int().min(1).max(100).default(20),
};
