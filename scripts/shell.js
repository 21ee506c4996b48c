import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

export const root = path.dirname(import.meta.dirname);

// A `quiet` command's output is shown only if it fails.
export const run = async (command, args, {cwd = '.', env, quiet} = {}) => {
  const child = spawn(command, args, {
    cwd: path.resolve(root, cwd),
    stdio: quiet ? ['ignore', 'pipe', 'pipe'] : 'inherit',
    env: {
      ...process.env,
      PATH:
        path.join(root, 'node_modules', '.bin') +
        path.delimiter +
        process.env.PATH,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
  });
  const output = [];
  for (const stream of [child.stdout, child.stderr]) {
    stream?.on('data', (chunk) => output.push(chunk));
  }
  const stop = (signal) => child.kill(signal);
  process.on('SIGTERM', stop).on('SIGINT', stop);
  const [code] = await once(child, 'close');
  process.off('SIGTERM', stop).off('SIGINT', stop);
  if (code !== 0) {
    throw new Error(
      `${Buffer.concat(output)}Failed: ${command} ${args.join(' ')}`,
    );
  }
};
