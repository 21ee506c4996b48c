import assert from 'node:assert/strict';
import {test} from 'node:test';
import {standInFor} from '../../../testing/standIn.js';
import {DEMO_PASSWORD} from '../../demo/people.js';
import {loginsNamed} from './logins.js';
import {hashPassword} from './passwords.js';
import {changePassword, setPassword, signIn} from './signIn.js';

const EMAIL = 'member@example.com';
const NEW_PASSWORD = 'ipê amarelo 42';
const ADDRESS = '127.0.0.1';

// A context in which the password is reset just after the login has been read.
const overtakenByReset = async (context) => {
  const [login] = await loginsNamed(context.db, EMAIL);
  const reset = async ({result}) => {
    if (result.rows[0]?.passwordHash === login.passwordHash) {
      await setPassword(context, login, await hashPassword(NEW_PASSWORD));
    }
    return result;
  };
  const db = context.db.withPlugin({
    transformQuery: ({node}) => node,
    transformResult: reset,
  });
  return {...context, db};
};

test('a sign-in that a reset overtakes gets no token', async (t) => {
  const {context} = await standInFor(t);
  await assert.rejects(
    signIn(
      await overtakenByReset(context),
      {login: EMAIL, password: DEMO_PASSWORD},
      ADDRESS,
    ),
    {code: 'wrong_credentials'},
  );
});

test('a change of password that a reset overtakes leaves the reset standing', async (t) => {
  const server = await standInFor(t);
  const actor = await server.as('member');
  await assert.rejects(
    changePassword(
      await overtakenByReset(server.context),
      {actor, ip: ADDRESS},
      {currentPassword: DEMO_PASSWORD, password: 'someone else’s choice'},
      actor.token,
    ),
    {code: 'wrong_credentials'},
  );
  const {token} = await signIn(
    server.context,
    {login: EMAIL, password: NEW_PASSWORD},
    ADDRESS,
  );
  assert.ok(token);
});
