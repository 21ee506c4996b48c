import {z} from 'zod';
import {calendarDate, id, optionalText, requiredText} from './fields.js';

export const ENTRY_KINDS = ['medicine', 'vaccine', 'exam'];
export const SELF_REPORTED_KINDS = ['vaccine', 'exam'];

export const entryInput = z.object({
  kind: z.enum(ENTRY_KINDS),
  name: requiredText(200),
  date: calendarDate,
  detail: optionalText(2000).default(''),
});
export const newEntryInput = entryInput.extend({id: id.optional()});
