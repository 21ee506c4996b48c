import {Problem, fieldProblem} from '@telehealth/rules/problems';
import {Secret, TOTP} from 'otpauth';

export const newTotp = (email) =>
  new TOTP({issuer: 'Telehealth Guidance', label: email, secret: new Secret()});

// Each code works once.
export const checkTotp = async ({db, clock, secrets}, login, token) => {
  if (!token) {
    throw new Problem('totp_required');
  }
  const totp = new TOTP({secret: secrets.unseal(login.totpSecret)});
  const timestamp = +clock.now();
  const drift = totp.validate({token, timestamp, window: 1});
  const totpStep = totp.counter({timestamp}) + drift;
  const fresh =
    drift !== null &&
    (await db
      .updateTable('logins')
      .set({totpStep})
      .where('id', '=', login.id)
      .where('totpStep', '<', totpStep)
      .returning('id')
      .executeTakeFirst());
  if (!fresh) {
    throw fieldProblem('totp', 'wrong_code');
  }
};
