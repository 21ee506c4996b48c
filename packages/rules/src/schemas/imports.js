import {z} from 'zod';
import {calendarDate, optionalText} from './fields.js';
import {discountPct} from './medicines.js';

export const MAX_IMPORT_MEGABYTES = 100;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROWS = 1_000_000;
export const IMPORT_KINDS = ['members', 'medicines', 'pharmacies'];

export const kindParams = z.object({kind: z.enum(IMPORT_KINDS)});

// `columns` gives a field's heading in the file, or null to leave the field out.
export const importOptions = z.object({
  sheet: optionalText(100).optional(),
  columns: z.record(optionalText(40), optionalText(200).nullable()).default({}),
  discountPct: discountPct.optional(),
  listDate: calendarDate.optional(),
});

export const applyInput = z.object({
  revision: z.int32().min(1),
  skipBadRows: z.boolean().default(false),
});
