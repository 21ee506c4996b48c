import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

export const root = path.dirname(import.meta.dirname);

export const run = async (command, args, {cwd = '.', env} = {}) => {
  const child = spawn(command, args, {
    cwd: path.resolve(root, cwd),
    stdio: 'inherit',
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
  const stop = (signal) => child.kill(signal);
  process.on('SIGTERM', stop).on('SIGINT', stop);
  const [code] = await once(child, 'exit');
  process.off('SIGTERM', stop).off('SIGINT', stop);
  if (code !== 0) {
    throw new Error(`Failed: ${command} ${args.join(' ')}`);
  }
};
