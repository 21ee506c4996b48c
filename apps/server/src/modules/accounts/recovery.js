import {randomInt} from 'node:crypto';
import {HOUR, MINUTE} from '@telehealth/rules/dates';
import {Problem, fieldProblem} from '@telehealth/rules/problems';
import {anyOf} from '../../database/anyOf.js';
import {inTransaction} from '../../database/transaction.js';
import {issueToken} from './actors.js';
import {loginsNamed} from './logins.js';
import {hashPassword, refuseCommonPassword} from './passwords.js';
import {confirmPassword, setPassword} from './signIn.js';
import {
  forgetWrongPasswords,
  limitRate,
  throttleGuess,
  throttleLoginGuess,
} from './throttle.js';

const CODE_MINUTES = 15;
const MAIL_LIMIT = {max: 5, windowMs: HOUR};
const PURPOSES = {
  reset: ['criar uma nova senha', 'set a new password'],
  confirm: ['confirmar este e-mail', 'confirm this e-mail address'],
};

const mailCode = async (
  {db, clock, secrets, mailer},
  {loginId, purpose, email},
) => {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    email,
    codeHash: secrets.fingerprint(code),
    expiresAt: new Date(+clock.now() + CODE_MINUTES * MINUTE),
  };
  await db
    .insertInto('emailCodes')
    .values({loginId, purpose, ...fresh})
    .onConflict((conflict) =>
      conflict.columns(['loginId', 'purpose']).doUpdateSet(fresh),
    )
    .execute();
  const [portuguese, english] = PURPOSES[purpose];
  await mailer.send({
    to: email,
    subject: 'Seu código · Your code',
    text:
      `Use o código ${code} para ${portuguese}. Ele vale por ${CODE_MINUTES} minutos. Não o informe a ninguém.\n\n` +
      `Use the code ${code} to ${english}. It lasts ${CODE_MINUTES} minutes. Do not share it with anyone.`,
  });
};

const spendCode = ({db, clock, secrets}, loginIds, purpose, code) =>
  db
    .deleteFrom('emailCodes')
    .where('loginId', '=', anyOf(loginIds))
    .where((eb) => eb.and({purpose, codeHash: secrets.fingerprint(code)}))
    .where('expiresAt', '>', clock.now())
    .returningAll()
    .executeTakeFirstOrThrow(() => fieldProblem('code', 'wrong_code'));

export const forgotPassword = async (context, {login: account}, address) => {
  await limitRate(context, {key: `mail ${account}`, ...MAIL_LIMIT});
  await limitRate(context, {key: `mail ${address}`, max: 300, windowMs: HOUR});
  const logins = await loginsNamed(context.db, account);
  // Not awaited: the answer must not show whether there was anyone to write to.
  for (const {id, recoveryEmail} of logins.filter(
    (login) => login.recoveryEmail,
  )) {
    mailCode(context, {
      loginId: id,
      purpose: 'reset',
      email: recoveryEmail,
    }).catch((err) => context.log.error({err}, 'A reset code was not sent'));
  }
};

export const resetPassword = (
  context,
  {login: typed, code, password},
  address,
) =>
  throttleLoginGuess(
    context,
    {secret: 'code', typed, address},
    async (logins) => {
      const passwordHash = await hashPassword(password);
      return inTransaction(context, async (tx) => {
        const {loginId} = await spendCode(
          tx,
          logins.map(({id}) => id),
          'reset',
          code,
        );
        const login = logins.find(({id}) => id === loginId);
        await refuseCommonPassword(password, login.cpf);
        await setPassword(tx, login, passwordHash);
        await forgetWrongPasswords(tx, loginId);
        return issueToken(tx, login);
      });
    },
  );

export const proposeRecoveryEmail = async (
  context,
  asker,
  {email, password},
) => {
  const {id: loginId} = await confirmPassword(context, asker, password);
  await limitRate(context, {key: `mail ${loginId}`, ...MAIL_LIMIT});
  await mailCode(context, {loginId, purpose: 'confirm', email}).catch((err) => {
    context.log.error({err}, 'A confirmation code was not sent');
    throw new Problem('mail_unavailable');
  });
};

export const confirmRecoveryEmail = (context, {actor, ip}, {code}) =>
  throttleGuess(
    context,
    {secret: 'code', account: `confirm ${actor.loginId}`, address: ip},
    () =>
      inTransaction(context, async (tx) => {
        const {email} = await spendCode(tx, [actor.loginId], 'confirm', code);
        await tx.db
          .updateTable('logins')
          .set({recoveryEmail: email})
          .where('id', '=', actor.loginId)
          .execute();
        await tx.db
          .deleteFrom('emailCodes')
          .where('loginId', '=', actor.loginId)
          .execute();
      }),
  );
