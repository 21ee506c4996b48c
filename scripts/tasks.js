import {availableParallelism} from 'node:os';
import {build} from './build.js';
import {findChromium} from './install.js';
import {startPostgres} from './postgres.js';
import {run} from './shell.js';

// Uses the PostgreSQL in TEST_DATABASE_URL, or starts one for the job.
const withPostgres = async (job) => {
  if (process.env.TEST_DATABASE_URL) {
    return job({});
  }
  const postgres = await startPostgres();
  try {
    await job({TEST_DATABASE_URL: postgres.url});
  } finally {
    await postgres.stop();
  }
};

const nodeTest = (args, everything, env) =>
  run(
    'node',
    [
      '--test',
      '--test-reporter=spec',
      `--test-concurrency=${availableParallelism()}`,
      ...(args.length ? args : everything),
    ],
    {env},
  );

const runStages = async (...names) => {
  for (const name of names) {
    await tasks[name]([]);
    console.log(`${name} passed, ${Math.round(process.uptime())} s in\n`);
  }
};

// Jest, Metro and the server's tests each work best in one process, as a second
// repeats the first's loading and compiling. So they run side by side.
const testEverything = async (signal) => {
  const beside = (args, options) => {
    const done = run('node', ['scripts/run.js', ...args], {
      quiet: true,
      signal,
      ...options,
    });
    // A failure is thrown where the result is awaited.
    done.catch(() => {});
    return done;
  };
  const built = beside(['build']);
  const phoneTested = beside(['test:mobile', '--runInBand']);
  const bundled = beside(['bundle'], {spare: true});
  await runStages('lint', 'test:unit', 'test:server');
  await built;
  await runStages('test:system', 'test:package');
  console.log(await phoneTested);
  await runStages('test:e2e');
  console.log(await bundled);
};

export const tasks = {
  build,
  start: async (args) => {
    await build();
    await run('node', ['bin/telehealth.js', 'demo', ...args]);
  },
  lint: async () => {
    await run('eslint', ['--max-warnings', '0', '.']);
    await run('prettier', ['--check', '--log-level', 'warn', '.']);
  },
  'test:unit': (args) =>
    nodeTest(args, ['packages/**/*.test.js', 'apps/console/src/**/*.test.js']),
  'test:server': async (args) => {
    // One process for all files, so the server's code is loaded once.
    const everything = [
      '--experimental-test-isolation=none',
      'apps/server/src/**/*.test.js',
    ];
    console.log('Server tests on PostgreSQL');
    await withPostgres((env) => nodeTest(args, everything, env));
    console.log('Server tests on PGlite');
    await nodeTest(args, everything, {TEST_DATABASE_URL: ''});
  },
  'test:system': async (args) => {
    await build();
    await withPostgres((env) =>
      nodeTest(args, ['apps/server/system/*.test.js'], env),
    );
  },
  'test:package': (args) => nodeTest(args, ['scripts/*.test.js']),
  'test:mobile': async (args) => {
    for (const PLATFORM of ['android', 'ios']) {
      await run('jest', args, {cwd: 'apps/mobile', env: {PLATFORM}});
    }
  },
  'test:e2e': async (args) => {
    const CHROMIUM = await findChromium();
    await build();
    await withPostgres((env) =>
      run('playwright', ['test', ...args], {env: {...env, CHROMIUM}}),
    );
  },
  test: () => {
    const stop = new AbortController();
    return testEverything(stop.signal).finally(() => stop.abort());
  },
  screenshots: async () => {
    const CHROMIUM = await findChromium();
    await build();
    await run(
      'playwright',
      ['test', '--config', 'scripts/screenshots.config.js'],
      {env: {CHROMIUM}},
    );
  },
  bundle: (args) => run('node', ['scripts/bundle.js', ...args]),
  bench: (args) => run('node', ['bench/index.js', ...args]),
};
