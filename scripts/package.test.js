import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {mkdtemp, readdir, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {promisify} from 'node:util';
import {startListening} from '../apps/server/testing/processes.js';
import {requireProgram} from './install.js';
import {root} from './shell.js';

const env = {...process.env, PORT: '0', DATA_DIR: 'data', DATABASE_URL: ''};

const output = async (cwd, command, ...args) =>
  (await promisify(execFile)(command, args, {cwd, env})).stdout;

const installPacked = async (folder) => {
  const [{filename}] = JSON.parse(
    await output(
      root,
      'npm',
      'pack',
      '--json',
      '--silent',
      '--pack-destination',
      folder,
    ),
  );
  await writeFile(path.join(folder, 'package.json'), '{}');
  await output(folder, 'npm', 'install', '--prefer-offline', `./${filename}`);
};

test(
  'the packed product, installed elsewhere',
  {timeout: 600_000},
  async (t) => {
    const folder = await mkdtemp(path.join(tmpdir(), 'telehealth-'));
    t.after(() => rm(folder, {recursive: true, maxRetries: 10}));
    await installPacked(folder);
    const telehealth = (...args) =>
      output(folder, 'npx', '--no', 'telehealth', ...args);

    await t.test('holds no React Native, build tools or tests', async () => {
      const modules = path.join(folder, 'node_modules');
      const files = await readdir(modules, {recursive: true});
      const matching = (pattern) => files.filter((file) => pattern.test(file));
      assert.deepEqual(
        matching(
          /(^|\/)(react|react-native|expo|vite|eslint|playwright)\/package\.json$/,
        ),
        [],
      );
      assert.deepEqual(
        matching(
          /^telehealth-guidance\/(apps|scripts|.*@telehealth)\/.*(\.test\.js|\/testing)$/,
        ),
        [],
      );
    });

    await t.test('imports its own export', async () => {
      await writeFile(
        path.join(folder, 'list.csv'),
        await telehealth('export', 'medicines'),
      );
      const {unchanged, ...rest} = JSON.parse(
        await telehealth('import', 'medicines', 'list.csv', '--json'),
      );
      assert.ok(unchanged > 0);
      assert.deepEqual(rest, {created: 0, updated: 0, skipped: 0, errors: []});
    });

    await t.test('serves its pages and API until npx is stopped', async () => {
      const demo = await startListening(
        [await requireProgram('npx'), '--no', 'telehealth', 'demo'],
        {
          cwd: folder,
          env,
        },
      );
      const get = async (address) => {
        const response = await fetch(new URL(address, demo.url));
        assert.equal(response.status, 200, address);
        return {headers: response.headers, text: await response.text()};
      };
      try {
        for (const page of ['/app/', '/console/', '/counter/']) {
          const [, address] = /<script[^>]* src="([^"]+)"/.exec(
            (await get(page)).text,
          );
          const script = await get(address);
          assert.match(script.headers.get('content-type'), /javascript/);
          assert.match(script.headers.get('content-encoding'), /^(br|gzip)$/);
          for (const [, font] of script.text.matchAll(
            /"(\/app\/assets\/[^"]+\.ttf)"/g,
          )) {
            await get(font);
          }
        }
        const signIn = await fetch(`${demo.url}/api/auth/sign-in`, {
          method: 'POST',
          headers: {'content-type': 'application/json'},
          body: JSON.stringify({
            login: 'member@example.com',
            password: 'demo-password',
          }),
        });
        assert.ok((await signIn.json()).token);
      } finally {
        await demo.stop('SIGTERM');
      }
      while (await fetch(demo.url).then(Boolean, () => false)) {
        await sleep(100, null, {signal: t.signal});
      }
    });
  },
);
