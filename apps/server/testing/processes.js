import {execFile, spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {promisify} from 'node:util';
import {openInstallation} from '../src/cli/withContext.js';
import {issueToken} from '../src/modules/accounts/actors.js';
import {readSettings} from '../src/settings.js';
import {createPostgresDatabase} from './database.js';

const BIN = path.resolve(import.meta.dirname, '../../../bin/telehealth.js');

export const telehealth = (args, env) =>
  promisify(execFile)(process.execPath, [BIN, ...args], {
    env: {...process.env, ...env},
    maxBuffer: Infinity,
  });

// Starts a command and waits for the line that gives its address.
export const startListening = async (args, options) => {
  const child = spawn(process.execPath, args, {
    stdio: ['ignore', 'pipe', 'inherit'],
    ...options,
  });
  const exited = once(child, 'exit');
  const output = [];
  const url = await new Promise((resolve, reject) => {
    exited.then(() =>
      reject(new Error(`${args.join(' ')} ended:\n${output.join('\n')}`)),
    );
    createInterface({input: child.stdout}).on('line', (line) => {
      output.push(line);
      const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(line) ?? [];
      if (address) {
        resolve(address);
      }
    });
  });
  const stop = async (signal) => {
    child.kill(signal);
    return (await exited)[0];
  };
  return {url, pid: child.pid, output, stop};
};

export const startTelehealth = (command, env) =>
  startListening([BIN, ...command.split(' ')], {
    env: {...process.env, PORT: '0', ...env},
  });

// Signed-in people, made directly and in bulk: {id, loginId, token, threadId}.
const addMembers = async (context, count) => {
  const {db, clock} = context;
  const people = [];
  for (let added = 0; added < count; added += 1000) {
    const rows = Array.from({length: Math.min(1000, count - added)}, () => {
      const key = randomBytes(8).toString('hex');
      return {
        cpf: key,
        cardNumber: key,
        name: `Member ${key}`,
        birthDate: '1970-01-01',
        planName: 'Test',
        cardValidUntil: '2099-12-31',
        status: 'active',
      };
    });
    const insert = (table, values) =>
      db.insertInto(table).values(values).returningAll().execute();
    const members = await insert('members', rows);
    const logins = await insert(
      'logins',
      members.map(({id}) => ({
        memberId: id,
        passwordHash: '',
        createdAt: clock.now(),
      })),
    );
    const threads = await insert(
      'threads',
      logins.map(({id, memberId}) => ({
        memberId,
        loginId: id,
        kind: 'care',
        status: 'closed',
      })),
    );
    const signIn = async ({id: threadId, memberId, loginId}) => ({
      id: memberId,
      loginId,
      threadId,
      ...(await issueToken(context, {id: loginId})),
    });
    people.push(...(await Promise.all(threads.map(signIn))));
  }
  return people;
};

const addStaff = async (context, role) => {
  const {db, clock} = context;
  const name = `${role}-${randomBytes(4).toString('hex')}`;
  const {id} = await db
    .insertInto('staff')
    .values({name, role, email: `${name}@example.com`})
    .returning('id')
    .executeTakeFirst();
  const login = await db
    .insertInto('logins')
    .values({staffId: id, passwordHash: '', createdAt: clock.now()})
    .returningAll()
    .executeTakeFirst();
  return {id, ...(await issueToken(context, login))};
};

// The settings of a real installation, on a new database and folder.
export const realSettings = async (postgresUrl) => {
  const database = await createPostgresDatabase(postgresUrl);
  const env = {
    DATABASE_URL: database.url,
    DATA_DIR: await mkdtemp(path.join(tmpdir(), 'telehealth-')),
    SECRET_KEY: randomBytes(32).toString('base64'),
    SERVICE_PHONE: '0800 000 0000',
    SMTP_URL: 'smtp://127.0.0.1:9',
    MAIL_FROM: 'care@example.com',
  };
  const remove = async () => {
    await database.drop();
    await rm(env.DATA_DIR, {recursive: true});
  };
  return {env, remove};
};

// A real installation with no demo data. `serve` starts a `telehealth serve`
// process on it, and `context` reaches its database from this one.
export const createInstallation = async (postgresUrl) => {
  const {env, remove} = await realSettings(postgresUrl);
  const context = await openInstallation({
    ...readSettings(env),
    logLevel: 'silent',
  });
  const servers = [];
  return {
    env,
    context,
    addMembers: (count) => addMembers(context, count),
    addStaff: (role) => addStaff(context, role),
    serve: async (changes) =>
      servers[
        servers.push(await startTelehealth('serve', {...env, ...changes})) - 1
      ],
    stop: async () => {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      await context.close();
      await remove();
    },
  };
};

// An installation that ends with the node:test test `t`.
export const installationFor = async (t) => {
  const installation = await createInstallation();
  t.after(installation.stop);
  return installation;
};
