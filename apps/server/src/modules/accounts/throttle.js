import {DAY, HOUR, MINUTE} from '@telehealth/rules/dates';
import {Problem} from '@telehealth/rules/problems';
import {sql} from 'kysely';
import pLimit from 'p-limit';
import {loginsNamed} from './logins.js';

const FAILURES_ALLOWED = {
  password: {max: 10, windowMs: 15 * MINUTE},
  birthDate: {max: 10, windowMs: HOUR},
  code: {max: 10, windowMs: DAY},
  // Many members share one carrier's address.
  address: {max: 300, windowMs: 15 * MINUTE},
};
const WRONG_GUESSES = [
  'wrong_credentials',
  'wrong_password',
  'wrong_code',
  'no_active_membership',
];

// One guess at a time keeps parallel guesses within the limit, and keeps
// password hashing from taking every core from chat.
const oneAtATime = pLimit(1);

const tooManyAttempts = (expiresAt, now) =>
  new Problem('too_many_attempts', {
    details: {minutes: Math.ceil((expiresAt - now) / MINUTE)},
  });

const count = ({db, clock, secrets}, {key, windowMs}) => {
  const now = clock.now();
  const lapsed = sql`attempts.expires_at <= ${now}`;
  return db
    .insertInto('attempts')
    .values({
      key: secrets.fingerprint(key),
      count: 1,
      expiresAt: new Date(+now + windowMs),
    })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${lapsed} then 1 else attempts.count + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else attempts.expires_at end`,
      }),
    )
    .returningAll()
    .executeTakeFirst();
};

// Counts one use of `key`, across all processes, and refuses those past `max`.
export const limitRate = async (context, {key, max, windowMs}) => {
  const attempts = await count(context, {key, windowMs});
  if (attempts.count > max) {
    throw tooManyAttempts(attempts.expiresAt, context.clock.now());
  }
};

const guessWithin = async (context, {secret, accounts, address}, guess) => {
  const {db, clock, secrets} = context;
  const limits = [
    ...accounts.map((account) => ({
      key: `${secret} ${account}`,
      ...FAILURES_ALLOWED[secret],
    })),
    {key: `address ${address}`, ...FAILURES_ALLOWED.address},
  ];
  const reached = await db
    .selectFrom('attempts')
    .select('expiresAt')
    .where('expiresAt', '>', clock.now())
    .where((eb) =>
      eb.or(
        limits.map(({key, max}) =>
          eb('key', '=', secrets.fingerprint(key)).and('count', '>=', max),
        ),
      ),
    )
    .executeTakeFirst();
  if (reached) {
    throw tooManyAttempts(reached.expiresAt, clock.now());
  }
  try {
    return await guess();
  } catch (error) {
    if (WRONG_GUESSES.includes(error.code)) {
      await Promise.all(limits.map((limit) => count(context, limit)));
    }
    throw error;
  }
};

// Runs `guess` unless the account or the address has guessed wrong too often.
export const throttleGuess = (context, {account, ...limit}, guess) =>
  oneAtATime(() =>
    guessWithin(context, {...limit, accounts: [account]}, guess),
  );

// The same for `guess(logins)`, at the logins that a CPF or e-mail names. It counts
// against each, so that another address for one of them brings no new guesses.
export const throttleLoginGuess = (context, {typed, ...limit}, guess) =>
  oneAtATime(async () => {
    const logins = await loginsNamed(context.db, typed);
    const accounts = logins.length > 0 ? logins.map(({id}) => id) : [typed];
    return guessWithin(context, {...limit, accounts}, () => guess(logins));
  });

export const forgetWrongPasswords = ({db, secrets}, loginId) =>
  db
    .deleteFrom('attempts')
    .where('key', '=', secrets.fingerprint(`password ${loginId}`))
    .execute();
