import {z} from 'zod';
import {readCpf} from '../cpf.js';
import {calendarDate, cpf, email, readEmail, readWith} from './fields.js';

const typedPassword = z
  .string('field_required')
  .min(1, 'field_required')
  .max(200, 'field_too_long');
const newPassword = z
  .string('field_required')
  .min(8, 'password_too_short')
  .max(200, 'field_too_long');

const login = readWith(
  (text) => readCpf(text) ?? readEmail(text),
  'login_invalid',
);
const code = readWith((text) => {
  const digits = text.replace(/[\s-]/g, '');
  return /^\d{6}$/.test(digits) ? digits : null;
}, 'code_format');

export const signInInput = z.object({
  login,
  password: typedPassword,
  totp: code.optional(),
});
export const firstAccessInput = z.object({
  cpf,
  birthDate: calendarDate,
  password: newPassword,
});
export const forgotPasswordInput = z.object({login});
export const resetPasswordInput = z.object({
  login,
  code,
  password: newPassword,
});
export const changePasswordInput = z.object({
  currentPassword: typedPassword,
  password: newPassword,
});
export const recoveryEmailInput = z.object({email, password: typedPassword});
export const emailCodeInput = z.object({code});
export const unlockInput = z.object({password: typedPassword});
