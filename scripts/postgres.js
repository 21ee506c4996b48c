import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {chownSync, mkdtempSync, rmSync} from 'node:fs';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {requireProgram} from './install.js';

const NOBODY = 65534;

export const freePort = async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
};

// A throwaway PostgreSQL on loopback. Only a `durable` one flushes to disk.
export const startPostgres = async ({durable = false} = {}) => {
  const binaries = path.dirname(await requireProgram('initdb', 'postgresql'));
  const folder = mkdtempSync(path.join(tmpdir(), 'telehealth-pg-'));
  const data = path.join(folder, 'data');
  const port = await freePort();

  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? {uid: NOBODY, gid: NOBODY} : {};
  if (user.uid) {
    chownSync(folder, NOBODY, NOBODY);
  }
  const tool = (name, ...args) =>
    promisify(execFile)(path.join(binaries, name), ['-D', data, ...args], {
      cwd: folder,
      ...user,
    });
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300 -c wal_init_zero=off -c fsync=${durable ? 'on' : 'off'}`;
  const control = (...args) =>
    tool(
      'pg_ctl',
      '-w',
      '-l',
      path.join(folder, 'log'),
      '-o',
      options,
      ...args,
    );

  await tool(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '-N',
  );
  await control('start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    restart: () => control('-m', 'immediate', 'restart'),
    stop: async () => {
      await control('-m', 'immediate', 'stop');
      rmSync(folder, {recursive: true});
    },
  };
};
