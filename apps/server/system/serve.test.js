import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createApi} from '@telehealth/client/api';
import {TOTP} from 'otpauth';
import {freePort} from '../../../scripts/postgres.js';
import {openSocket, personWith} from '../testing/person.js';
import {
  installationFor,
  realSettings,
  startTelehealth,
  telehealth,
} from '../testing/processes.js';
import {psychologySetUp} from '../testing/sessions.js';

const refusal = (args, env) =>
  telehealth(args, env).then(assert.fail, ({stderr}) => stderr);

test('serve names each missing or wrong setting, and never mixes real data with the demo', async (t) => {
  const {env, remove} = await realSettings();
  t.after(remove);
  assert.match(
    await refusal(['serve'], {}),
    /Set DATABASE_URL.*\nSet SECRET_KEY/,
  );
  assert.match(
    await refusal(['serve'], {...env, SECRET_KEY: 'short', PORT: 'x'}),
    /PORT: use a port.*\nSECRET_KEY: use at least 32/,
  );
  assert.match(
    await refusal(['serve'], {...env, DATA_DIR: import.meta.filename}),
    /DATA_DIR: cannot write/,
  );
  await (await startTelehealth('demo', env)).stop();
  assert.match(await refusal(['serve'], env), /This is a demo database/);

  const real = await installationFor(t);
  assert.match(await refusal(['demo'], real.env), /holds real data/);
  assert.match(
    await refusal(['serve'], {...real.env, SECRET_KEY: env.SECRET_KEY}),
    /SECRET_KEY is not the key/,
  );
});

test('the demo keeps its data through a kill, is locked to one process, and resets', async (t) => {
  const {
    env: {DATA_DIR},
    remove,
  } = await realSettings();
  const env = {DATA_DIR};
  let demo = await startTelehealth('demo', env);
  t.after(() => demo.stop().then(remove));
  const firstAccess = () =>
    createApi({baseUrl: demo.url, getToken: () => null}).post(
      '/api/auth/first-access',
      {
        cpf: '11144477735',
        birthDate: '1990-05-10',
        password: 'a first password',
      },
    );
  await firstAccess();
  assert.match(
    await refusal(['demo', '--reset'], env),
    /Another telehealth process/,
  );
  await demo.stop('SIGKILL');
  demo = await startTelehealth('demo', env);
  await assert.rejects(firstAccess(), {code: 'first_access_done'});
  await demo.stop();
  demo = await startTelehealth('demo --reset', env);
  assert.ok((await firstAccess()).token);
});

test('staff sign in with a password and a code that works once, until removed', async (t) => {
  const {env, serve} = await installationFor(t);
  const {url} = await serve();
  const {stdout} = await telehealth(
    [
      'staff',
      'add',
      'Night@example.com',
      '--name',
      'Night Nurse',
      '--role',
      'nurse',
      '--registry',
      'COREN 1',
    ],
    env,
  );
  const [, password, secret] = /Password: (\S+)\nAuthenticator key: (\S+)/.exec(
    stdout,
  );
  const signIn = (totp) =>
    createApi({baseUrl: url, getToken: () => null}).post('/api/auth/sign-in', {
      login: 'night@example.com',
      password,
      totp,
    });
  await assert.rejects(signIn(), {code: 'totp_required'});
  const code = new TOTP({secret}).generate();
  const nurse = await personWith(url, (await signIn(code)).token);
  await assert.rejects(signIn(code), {code: 'wrong_code'});

  const socket = await nurse.connect();
  await telehealth(['staff', 'remove', 'night@example.com'], env);
  assert.equal(await socket.closed, 4401);
});

test('`staff remove` cancels the psychologist’s sessions, though it runs outside any server', async (t) => {
  const {server, psychologist, bookConfirmed, stateOf} =
    await psychologySetUp(t);
  const session = await bookConfirmed();
  const {databaseUrl, dataDir} = server.context.settings;
  await telehealth(['staff', 'remove', psychologist.email], {
    DATABASE_URL: databaseUrl,
    DATA_DIR: dataDir,
  });
  assert.equal(await stateOf(session), 'cancelled: psychologist_absent');
});

test('a real server sets security headers, trusts only its proxy, reports metrics and drains', async (t) => {
  const installation = await installationFor(t);
  const METRICS_PORT = await freePort();
  const server = await installation.serve({METRICS_PORT});
  const behindNothing = await installation.serve({
    TRUSTED_PROXIES: '192.0.2.1',
  });
  const [{id, token, threadId}] = await installation.addMembers(1);
  const nurse = await installation.addStaff('nurse');

  const page = await fetch(server.url);
  assert.match(
    page.headers.get('content-security-policy'),
    /default-src 'self'/,
  );
  assert.doesNotMatch(await page.text(), /\/app\//);
  assert.equal((await fetch(`${server.url}/app/`)).status, 404);
  assert.equal(
    (await fetch(`${server.url}/healthz`)).headers.get('cache-control'),
    'no-store',
  );

  const headers = {
    authorization: `Bearer ${nurse.token}`,
    'x-forwarded-for': '198.51.100.9, 203.0.113.7',
  };
  for (const {url} of [server, behindNothing]) {
    await fetch(`${url}/api/members/${id}/record`, {headers});
  }
  const reads = await installation.context.db
    .selectFrom('recordReads')
    .select('address')
    .orderBy('id')
    .execute();
  assert.deepEqual(
    reads.map(({address}) => address),
    ['203.0.113.7', '127.0.0.1'],
  );

  const socket = await openSocket(server.url, token);
  await (
    await personWith(server.url, token)
  ).post('/api/calls', {kind: 'care'});
  const metrics = await (
    await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)
  ).text();
  assert.match(
    metrics,
    /^telehealth_queue_length\{kind="care",channel="call"\} 1$/m,
  );
  assert.match(metrics, /^telehealth_sockets 1$/m);
  assert.match(
    metrics,
    /^telehealth_request_seconds_count\{name="GET \/api\/members\/:id\/record",status="200"\} 1$/m,
  );

  const sends = Array.from({length: 300}, () =>
    socket.say(threadId, 'Sent during shutdown'),
  );
  const settled = Promise.allSettled(sends);
  await sends[0];
  assert.equal(await server.stop('SIGTERM'), 0);
  assert.equal(await socket.closed, 1012);
  const stored = await installation.context.db
    .selectFrom('messages')
    .select('id')
    .execute();
  assert.equal(
    (await settled).filter(({value}) => value).length,
    stored.length,
  );
});
