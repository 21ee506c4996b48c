import assert from 'node:assert/strict';
import {test} from 'node:test';
import {standInFor} from '../../../testing/standIn.js';
import {DEMO_PASSWORD} from '../../demo/people.js';

const GUESSES = {
  'sign-in': {password: 'a wrong guess'},
  'reset-password': {code: '000000', password: 'an administrator’s choice'},
};

for (const [action, guess] of Object.entries(GUESSES)) {
  test(`giving a member another e-mail address brings no new ${action} guesses`, async (t) => {
    const server = await standInFor(t);
    const [member, decoy, admin] = await Promise.all(
      ['member3', 'member2', 'admin'].map((who) => server.as(who)),
    );
    const attempt = (login) =>
      server.anonymous.post(`/api/auth/${action}`, {login, ...guess});
    for (const {id} of [decoy, member]) {
      await admin.patch(`/api/admin/members/${id}`, {email: 'new@example.com'});
    }
    for (let tried = 0; tried < 10; tried++) {
      await assert.rejects(attempt('new@example.com'), {code: /^wrong_/});
    }
    for (const {cpf} of [decoy, member]) {
      await assert.rejects(attempt(cpf), {code: 'too_many_attempts'});
    }
  });
}

test('a stranger’s guesses do not keep a nurse from unlocking her console', async (t) => {
  const server = await standInFor(t);
  const nurse = await server.as('nurse');
  const signIn = (password) =>
    server.anonymous.post('/api/auth/sign-in', {login: nurse.email, password});
  await Promise.allSettled(Array(10).fill('a wrong guess').map(signIn));
  await assert.rejects(signIn(DEMO_PASSWORD), {code: 'too_many_attempts'});
  await assert.doesNotReject(
    nurse.post('/api/me/unlock', {password: DEMO_PASSWORD}),
  );
});

test('a reset refuses the CPF as a password without spending the code, and lifts a lock', async (t) => {
  const server = await standInFor(t);
  const {cpf, email: login} = await server.as('member');
  const post = (action, body) =>
    server.anonymous.post(`/api/auth/${action}`, {login, ...body});
  await Promise.allSettled(
    Array.from({length: 10}, () => post('sign-in', GUESSES['sign-in'])),
  );
  await post('forgot-password');
  const [code] = await t.waitFor(() => /\d{6}/.exec(server.mail[0].text), {
    timeout: 10_000,
  });
  await assert.rejects(post('reset-password', {code, password: cpf}), {
    code: 'password_too_common',
  });
  await post('reset-password', {code, password: 'ipê amarelo 42'});
  assert.ok((await post('sign-in', {password: 'ipê amarelo 42'})).token);
});
