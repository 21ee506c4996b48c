import {isMember} from '@telehealth/rules/access';
import {Problem, fieldProblem} from '@telehealth/rules/problems';
import {atomic} from '../../database/transaction.js';
import {withdrawRequests} from '../calls/service.js';
import {setDuty} from '../desk/duty.js';
import {lockMember} from '../members/lock.js';
import {hashToken, issueToken} from './actors.js';
import {createMemberLogin, endSignIns, liveLogins} from './logins.js';
import {
  hashPassword,
  passwordMatches,
  refuseCommonPassword,
} from './passwords.js';
import {throttleGuess, throttleLoginGuess} from './throttle.js';
import {checkTotp} from './totp.js';

// A reset may come while a password is being checked, and must have the last word.
const unlessPasswordChanged = atomic(async (context, login, work) => {
  await context.db
    .selectFrom('logins')
    .select('id')
    .where((eb) => eb.and({id: login.id, passwordHash: login.passwordHash}))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Problem('wrong_credentials'));
  return work(context);
});

export const signIn = (context, {login: typed, password, totp}, address) =>
  throttleLoginGuess(
    context,
    {secret: 'password', typed, address},
    async (candidates) => {
      const matching = [];
      for (const login of candidates.length > 0 ? candidates : [{}]) {
        if (await passwordMatches(login.passwordHash, password)) {
          matching.push(login);
        }
      }
      const [login] = matching;
      if (!login) {
        throw new Problem('wrong_credentials');
      }
      if (login.memberId && matching.length > 1) {
        throw new Problem('email_shared');
      }
      if (login.staffId && !context.settings.demo) {
        await checkTotp(context, login, totp);
      }
      return unlessPasswordChanged(context, login, (tx) =>
        issueToken(tx, login),
      );
    },
  );

export const firstAccess = (context, {cpf, birthDate, password}, address) =>
  throttleGuess(
    context,
    {secret: 'birthDate', account: cpf, address},
    async () => {
      const member = await context.db
        .selectFrom('members')
        .select('id')
        .where((eb) => eb.and({cpf, birthDate, status: 'active'}))
        .executeTakeFirst();
      if (!member) {
        throw new Problem('no_active_membership');
      }
      await refuseCommonPassword(password, cpf);
      const passwordHash = await hashPassword(password);
      return issueToken(
        context,
        await createMemberLogin(context, {memberId: member.id, passwordHash}),
      );
    },
  );

export const signOut = atomic(async (context, actor, token) => {
  const {db, actors, clock} = context;
  if (isMember(actor)) {
    await lockMember(db, actor.id);
  }
  await db.deleteFrom('tokens').where('hash', '=', hashToken(token)).execute();
  actors.changed([actor.id]);
  const elsewhere = await db
    .selectFrom('tokens')
    .select('hash')
    .where('loginId', '=', actor.loginId)
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();
  if (!elsewhere) {
    await (isMember(actor)
      ? withdrawRequests(context, actor)
      : setDuty(context, actor, false));
  }
});

// Asks for the password again, before something that a borrowed device must not do.
export const confirmPassword = (
  context,
  {actor, ip},
  password,
  field = 'password',
) =>
  throttleGuess(
    context,
    // Counted apart, so that a stranger's guesses cannot keep a console locked.
    {secret: 'password', account: `again ${actor.loginId}`, address: ip},
    async () => {
      const login = await liveLogins(context.db)
        .where('logins.id', '=', actor.loginId)
        .executeTakeFirst();
      if (!(await passwordMatches(login?.passwordHash, password))) {
        throw fieldProblem(field, 'wrong_password');
      }
      return login;
    },
  );

export const setPassword = atomic(
  async (context, login, passwordHash, keptToken) => {
    await context.db
      .updateTable('logins')
      .set({passwordHash})
      .where('id', '=', login.id)
      .where('revokedAt', 'is', null)
      .execute();
    await endSignIns(context, login, {
      exceptHash: keptToken && hashToken(keptToken),
    });
  },
);

export const changePassword = async (
  context,
  asker,
  {currentPassword, password},
  token,
) => {
  const login = await confirmPassword(
    context,
    asker,
    currentPassword,
    'currentPassword',
  );
  await refuseCommonPassword(password, login.cpf);
  const passwordHash = await hashPassword(password);
  await unlessPasswordChanged(context, login, (tx) =>
    setPassword(tx, login, passwordHash, token),
  );
};
