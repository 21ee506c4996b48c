import assert from 'node:assert/strict';
import {once} from 'node:events';
import {text as readText} from 'node:stream/consumers';
import {test} from 'node:test';
import {DAY, MINUTE} from '@telehealth/rules/dates';
import {SMTPServer} from 'smtp-server';
import {personWith} from '../../../testing/person.js';
import {standInFor} from '../../../testing/standIn.js';
import {DEMO_PASSWORD as password} from '../../demo/people.js';
import {removeStaff} from './staff.js';

const NEWCOMER = {
  cpf: ' 111.444.777-35 ',
  birthDate: '10/05/1990',
  password: 'ipê amarelo 42',
};
const signIn = (server, login, typed = password) =>
  server.anonymous.post('/api/auth/sign-in', {login, password: typed});
const firstAccess = (server, changes) =>
  server.anonymous.post('/api/auth/first-access', {...NEWCOMER, ...changes});
const codeIn = (text) => /\d{6}/.exec(text)[0];

test('signs in by CPF or e-mail, however they are typed', async (t) => {
  const server = await standInFor(t);
  for (const login of [
    '529.982.247-25',
    '52998224725',
    ' 529 982 247 25 ',
    ' Member@Example.COM ',
  ]) {
    const member = await personWith(
      server.url,
      (await signIn(server, login)).token,
    );
    assert.equal(
      (await member.get('/api/card')).cardNumber,
      '7000123456780001',
    );
  }
  await assert.rejects(signIn(server, '529.982.247-24'), {
    fields: {login: 'login_invalid'},
  });
});

test('ASVS 6.3.8: a wrong guess says nothing of who is a member', async (t) => {
  const server = await standInFor(t);
  for (const login of ['member@example.com', 'nobody@example.com']) {
    await assert.rejects(signIn(server, login, 'not the password'), {
      code: 'wrong_credentials',
    });
  }
  const strangers = [
    {cpf: '295.379.955-93'},
    {birthDate: '1990-05-11'},
    {cpf: '12345678909', birthDate: '1978-11-02'},
  ];
  for (const changes of strangers) {
    await assert.rejects(firstAccess(server, changes), {
      message: 'No active membership found for this CPF',
    });
  }
});

test('20 parallel first accesses make one login', async (t) => {
  const server = await standInFor(t);
  const results = await Promise.allSettled(
    Array.from({length: 20}, (_, index) =>
      firstAccess(server, {password: `ipê amarelo ${index}`}),
    ),
  );
  const winner = results.findIndex(({value}) => value);
  assert.equal(
    results.filter(({reason}) => reason?.code === 'first_access_done').length,
    19,
  );
  const {token} = await signIn(
    server,
    NEWCOMER.cpf,
    `ipê amarelo ${winner}`.normalize('NFD'),
  );
  assert.equal((await personWith(server.url, token)).identityConfirmed, false);
});

test('ASVS 6.2.4: short and common passwords are refused', async (t) => {
  const server = await standInFor(t);
  const refusals = {
    '7chars!': 'password_too_short',
    12345678: 'password_too_common',
    11144477735: 'password_too_common',
  };
  for (const [weak, code] of Object.entries(refusals)) {
    await assert.rejects(firstAccess(server, {password: weak}), {
      fields: {password: code},
    });
  }
});

test('ASVS 6.3.1: guessing is throttled by account, in parallel too, without stopping a neighbour', async (t) => {
  const server = await standInFor(t);
  const guesses = await Promise.allSettled(
    Array.from({length: 15}, () =>
      signIn(server, '52998224725', 'a wrong guess'),
    ),
  );
  assert.equal(
    guesses.filter(({reason}) => reason.code === 'wrong_credentials').length,
    10,
  );
  await assert.rejects(signIn(server, '52998224725'), {
    code: 'too_many_attempts',
    details: {minutes: 15},
  });
  assert.ok(await signIn(server, 'member2@example.com'));
  await server.advance(15 * MINUTE);
  assert.ok(await signIn(server, '52998224725'));
});

test('ASVS 7.4.1-2: sign-out, staff removal and a new password end tokens and close sockets', async (t) => {
  const server = await standInFor(t);
  const endings = {
    member: (person) => person.post('/api/auth/sign-out'),
    nurse: (person) => removeStaff(server.context, person.email),
    member2: async () =>
      (await server.as('member2')).post('/api/me/password', {
        currentPassword: password,
        password: NEWCOMER.password,
      }),
    member3: async (person) =>
      (await server.as('doctor')).post(
        `/api/members/${person.id}/revoke-login`,
      ),
  };
  for (const [who, end] of Object.entries(endings)) {
    const person = await server.as(who);
    const socket = await person.connect();
    await end(person);
    assert.equal(await socket.closed, 4401, who);
    await assert.rejects(person.get('/api/me'), {code: 'not_signed_in'});
  }
});

test('a token lasts while it is used, and lapses when it is not', async (t) => {
  const server = await standInFor(t);
  const member = await server.as('member2');
  for (const days of [150, 150]) {
    await server.advance(days * DAY);
    assert.equal((await member.get('/api/me')).id, member.id);
  }
  await server.advance(181 * DAY);
  await assert.rejects(member.get('/api/me'), {code: 'not_signed_in'});
});

test('a reset code goes by SMTP to the confirmed address only, works once and ends every sign-in', async (t) => {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, {envelope}, done) => {
      const body = (await readText(stream)).split('\r\n\r\n')[1];
      smtp.emit('delivered', {
        to: envelope.rcptTo[0].address,
        code: codeIn(body),
      });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  t.after(() => smtp.close());
  const env = {
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'care@example.com',
  };
  const server = await standInFor(t, {env});
  const mailFrom = async (request) =>
    (await Promise.all([once(smtp, 'delivered'), request]))[0][0];
  const member = await server.as('member2');
  const login = member.cpf;

  const proposal = await mailFrom(
    member.post('/api/me/recovery-email', {email: 'Own@example.com', password}),
  );
  await member.post('/api/me/recovery-email/confirm', {code: proposal.code});
  await server.context.db
    .updateTable('members')
    .set({email: 'admin@example.org'})
    .where('id', '=', member.id)
    .execute();

  const socket = await member.connect();
  const {to, code} = await mailFrom(
    server.anonymous.post('/api/auth/forgot-password', {login}),
  );
  assert.equal(to, 'own@example.com');
  const reset = () =>
    server.anonymous.post('/api/auth/reset-password', {
      login,
      code,
      password: NEWCOMER.password,
    });
  assert.ok((await reset()).token);
  await assert.rejects(reset(), {code: 'wrong_code'});
  assert.equal(await socket.closed, 4401);
  assert.ok(await signIn(server, 'own@example.com', NEWCOMER.password));
});

test('a reset code expires, and an unconfirmed address gets none', async (t) => {
  const server = await standInFor(t);
  await server.anonymous.post('/api/auth/forgot-password', {
    login: 'member2@example.com',
  });
  await server.anonymous.post('/api/auth/forgot-password', {
    login: 'member@example.com',
  });
  await t.waitFor(
    () =>
      assert.deepEqual(
        server.mail.map(({to}) => to),
        ['member@example.com'],
      ),
    {timeout: 10_000},
  );
  await server.advance(15 * MINUTE);
  const reset = {
    login: 'member@example.com',
    code: codeIn(server.mail[0].text),
    password: NEWCOMER.password,
  };
  await assert.rejects(
    server.anonymous.post('/api/auth/reset-password', reset),
    {code: 'wrong_code'},
  );
});

test('a family’s shared e-mail signs in whoever the password fits', async (t) => {
  const server = await standInFor(t);
  await firstAccess(server);
  await server.context.db
    .updateTable('members')
    .set({email: 'family@example.com'})
    .execute();
  const {token} = await signIn(server, 'family@example.com', NEWCOMER.password);
  assert.equal((await personWith(server.url, token)).cpf, '11144477735');
  await assert.rejects(signIn(server, 'family@example.com'), {
    code: 'email_shared',
  });
});
