import {z} from 'zod';
import {MOST_PACKS} from '../sales.js';
import {id, readWith, requiredText} from './fields.js';

const cardNumber = requiredText(64);

export const counterSignInInput = z.object({
  key: readWith((text) => {
    const key = text.replace(/\s/g, '').toUpperCase();
    return /^[A-Z0-9-]+$/.test(key) ? key : null;
  }, 'counter_key_invalid'),
});

export const cardCheckInput = z.object({cardNumber});

// The counter chooses `id`, and sends the price that the clerk quoted.
export const saleInput = z.object({
  id,
  cardNumber,
  items: z
    .array(
      z.object({
        medicineId: id,
        quantity: z.int().min(1).max(MOST_PACKS),
        discountedPriceCents: z.int().min(0),
      }),
    )
    .min(1, 'field_required')
    .max(100),
});
