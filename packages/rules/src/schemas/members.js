import {z} from 'zod';
import {digitsOf} from '../text.js';
import {
  calendarDate,
  cpf,
  email,
  offset,
  oneLine,
  optionalText,
  readWith,
  requiredText,
} from './fields.js';

export const MEMBER_STATUSES = ['active', 'suspended', 'ended'];

export const MEMBERS_PER_PAGE = 25;

export const isBirthDate = (date, today) =>
  date >= '1900-01-01' && date <= today;

// Without the spaces and punctuation that only group it.
export const readCardNumber = (text) => {
  const number = text.replace(/[\s.\-–/]/g, '').toUpperCase();
  return /^(?=.*\d)[\dA-Z]{1,30}$/.test(number) ? number : null;
};

const status = z.enum(MEMBER_STATUSES, 'status_invalid');

export const memberInput = z.object({
  cpf,
  name: oneLine(requiredText(200)),
  birthDate: calendarDate,
  email: optionalText(320).pipe(
    z.union([z.literal(''), email], 'email_invalid'),
  ),
  phone: optionalText(60).refine(
    (text) => !text || digitsOf(text).length >= 8,
    'phone_invalid',
  ),
  planName: oneLine(requiredText(100)),
  cardNumber: readWith(readCardNumber, 'card_number_invalid'),
  cardValidUntil: calendarDate,
  status,
});

export const memberChanges = memberInput.partial();

export const memberListInput = z.object({
  q: optionalText(100).default(''),
  status: status.optional(),
  offset,
});
