import {z} from 'zod';
import {MAX_DISCOUNT_PCT, MAX_PRICE_CENTS, readMoney} from '../money.js';
import {optionalText, paging, readWith, requiredText} from './fields.js';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

export const discountPct = z
  .int('discount_invalid')
  .min(0, 'discount_invalid')
  .max(MAX_DISCOUNT_PCT, 'discount_invalid');

const fields = {
  name: requiredText(300),
  activeIngredient: requiredText(2000),
  presentation: requiredText(1000),
  laboratory: optionalText(300),
  ggrem: z
    .string('ggrem_invalid')
    .regex(/^\d{15}$/, 'ggrem_invalid')
    .nullable(),
  barcodes: z
    .array(z.string())
    .refine(
      (codes) =>
        codes.length <= 10 && codes.every((code) => /^\d{8,14}$/.test(code)),
      'barcode_invalid',
    ),
  maxPriceCents: z
    .int('price_invalid')
    .min(1, 'price_invalid')
    .max(MAX_PRICE_CENTS, 'price_invalid'),
  discountPct,
  active: z.boolean(),
};

export const medicineSchema = z.object({
  ...fields,
  laboratory: fields.laboratory.default(''),
  ggrem: fields.ggrem.default(null),
  barcodes: fields.barcodes.default([]),
  active: fields.active.default(true),
});

export const medicineEditSchema = z.object(fields).partial();

const typedDiscount = readWith(
  (text) => (/^\d+ ?%?$/.test(text) ? parseInt(text, 10) : null),
  'discount_invalid',
).pipe(discountPct);

// The same fields as they are typed in a form.
export const medicineFormSchema = z.object({
  ...fields,
  ggrem: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(fields.ggrem),
  barcodes: z
    .string()
    .transform((text) => text.split(/[\s,;]+/).filter(Boolean))
    .pipe(fields.barcodes),
  maxPriceCents: readWith(readMoney, 'price_invalid').pipe(
    fields.maxPriceCents,
  ),
  discountPct: typedDiscount,
});

export const medicineSearchSchema = z.object({
  q: z
    .string('query_too_short')
    .trim()
    .min(MIN_QUERY_LENGTH, 'query_too_short')
    .max(MAX_QUERY_LENGTH, 'field_too_long'),
  ...paging,
});

const filterText = optionalText(MAX_QUERY_LENGTH).default('');

export const catalogueSearchSchema = z.object({
  q: filterText,
  status: z.enum(['all', 'active', 'inactive']).default('all'),
  ...paging,
});

export const DISCOUNT_GROUPINGS = ['laboratory', 'activeIngredient'];
const by = z.enum(DISCOUNT_GROUPINGS);

export const discountGroupsSchema = z.object({by, q: filterText});

export const bulkDiscountSchema = z.object({
  by,
  names: z
    .array(requiredText(2000))
    .min(1, 'field_required')
    .max(200, 'field_too_long'),
  discountPct,
});

export const bulkDiscountFormSchema = bulkDiscountSchema.extend({
  discountPct: typedDiscount,
});

export const confirmedDiscountSchema = bulkDiscountSchema.extend({
  previewKey: requiredText(100),
});
