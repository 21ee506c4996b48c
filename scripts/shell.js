import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {constants, setPriority} from 'node:os';
import path from 'node:path';

export const root = path.dirname(import.meta.dirname);

// A `quiet` command's output is returned, or thrown if it fails. A `spare` one
// gets only the processor time that nothing else wants. `signal` stops it.
export const run = async (
  command,
  args,
  {cwd = '.', env, quiet, spare, signal} = {},
) => {
  const child = spawn(command, args, {
    cwd: path.resolve(root, cwd),
    signal,
    stdio: quiet ? ['ignore', 'pipe', 'pipe'] : 'inherit',
    env: {
      ...process.env,
      PATH:
        path.join(root, 'node_modules', '.bin') +
        path.delimiter +
        process.env.PATH,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      NODE_COMPILE_CACHE: path.join(root, '.cache', 'node'),
      ...env,
    },
  });
  if (spare) {
    setPriority(child.pid, constants.priority.PRIORITY_LOW);
  }
  const output = [];
  for (const stream of [child.stdout, child.stderr]) {
    stream?.on('data', (chunk) => output.push(chunk));
  }
  const stop = (name) => child.kill(name);
  process.on('SIGTERM', stop).on('SIGINT', stop);
  const [code] = await once(child, 'close');
  process.off('SIGTERM', stop).off('SIGINT', stop);
  // A build that was stopped is unfinished, though Expo then exits with 0.
  if (code !== 0 || (quiet && child.killed)) {
    throw new Error(
      `${Buffer.concat(output)}Failed: ${command} ${args.join(' ')}`,
    );
  }
  return Buffer.concat(output).toString();
};
