import {z} from 'zod';
import {calendarDate, id, optionalText, requiredText} from './fields.js';

export const DOCUMENT_KINDS = ['prescription', 'certificate'];
export const DOCUMENT_TYPES = ['image/jpeg', 'image/png', 'application/pdf'];
export const DOCUMENT_MAX_BYTES = 10 * 1024 * 1024;
export const MAX_DOCUMENTS = 200;

const details = {
  kind: z.enum(DOCUMENT_KINDS),
  title: requiredText(200),
  issuedOn: calendarDate,
  issuer: optionalText(200),
  notes: optionalText(2000),
};

export const documentInput = z.object({
  ...details,
  id: id.optional(),
  issuer: details.issuer.default(''),
  notes: details.notes.default(''),
});
export const documentChanges = z.object(details).partial();
