import {spawn, spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {homedir} from 'node:os';
import path from 'node:path';

const PARENT_CHECK_MS = 200;

const [major, minor] = process.versions.node.split('.').map(Number);
const isModern = major > 22 || (major === 22 && minor >= 13);
const prefix = path.join(homedir(), '.cache', 'telehealth', 'node24');
const node = path.join(prefix, 'bin', 'node');

const installNode = () => {
  console.error('Fetching Node.js 24…');
  const {status} = spawnSync(
    'micromamba',
    ['create', '-y', '-q', '-p', prefix, '-c', 'conda-forge', 'nodejs=24'],
    {stdio: ['ignore', 2, 2]},
  );
  if (status !== 0) {
    console.error(
      `Install Node.js 22.13 or newer (this is ${process.version}), or micromamba to fetch it.`,
    );
    process.exit(1);
  }
};

// npm hands a signal only to the shell that it runs us in, which dies without
// passing it on. So losing that parent counts as being told to stop.
const stopWithParent = () => {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid !== parent) {
      clearInterval(watch);
      process.kill(process.pid, 'SIGTERM');
    }
  }, PARENT_CHECK_MS).unref();
};

// Runs `main` here if this Node is new enough, else the same command on Node 24.
export const launch = async (main) => {
  if (process.env.npm_command) {
    stopWithParent();
  }
  if (isModern) {
    return main();
  }
  if (!existsSync(node)) {
    installNode();
  }
  const child = spawn(node, process.argv.slice(1), {
    stdio: 'inherit',
    env: {
      ...process.env,
      PATH: path.dirname(node) + path.delimiter + process.env.PATH,
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => child.kill(signal));
  }
  child.on('exit', (code) => process.exit(code ?? 1));
};
