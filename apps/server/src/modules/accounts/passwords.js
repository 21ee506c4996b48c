import {hash, verify} from '@node-rs/argon2';
import {fieldProblem} from '@telehealth/rules/problems';

const COMMON_PASSWORD_COUNT = 3000;

// Keyboards differ in how they encode an accented letter.
export const hashPassword = (password) => hash(password.normalize());

// With no hash it takes as long, so that timing tells nothing of who has a login.
export const passwordMatches = (passwordHash, password) =>
  passwordHash
    ? verify(passwordHash, password.normalize())
    : hashPassword(password).then(() => false);

let common;

export const refuseCommonPassword = async (password, cpf) => {
  const {dictionary} = await import('@zxcvbn-ts/language-common');
  common ??= new Set(
    dictionary['passwords-common']
      .filter((word) => word.length >= 8)
      .slice(0, COMMON_PASSWORD_COUNT),
  );
  if (
    common.has(password.toLowerCase()) ||
    password.replace(/[.-]/g, '') === cpf
  ) {
    throw fieldProblem('password', 'password_too_common');
  }
};
