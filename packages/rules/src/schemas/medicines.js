import {z} from 'zod';
import {MAX_DISCOUNT_PCT, MAX_PRICE_CENTS} from '../money.js';
import {optionalText, requiredText} from './fields.js';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

export const discountPct = z
  .int('discount_invalid')
  .min(0, 'discount_invalid')
  .max(MAX_DISCOUNT_PCT, 'discount_invalid');

export const medicineSchema = z.object({
  name: requiredText(300),
  activeIngredient: requiredText(2000),
  presentation: requiredText(1000),
  laboratory: optionalText(300).default(''),
  ggrem: z
    .string('ggrem_invalid')
    .regex(/^\d{15}$/, 'ggrem_invalid')
    .nullable()
    .default(null),
  barcodes: z
    .array(z.string())
    .refine(
      (codes) =>
        codes.length <= 10 && codes.every((code) => /^\d{8,14}$/.test(code)),
      'barcode_invalid',
    )
    .default([]),
  maxPriceCents: z
    .int('price_invalid')
    .min(1, 'price_invalid')
    .max(MAX_PRICE_CENTS, 'price_invalid'),
  discountPct,
  active: z.boolean().default(true),
});
