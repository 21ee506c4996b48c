import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {OperatorError} from '../settings.js';

// The password goes by the environment, where other users cannot list it.
export const runPostgresTool = (name, databaseUrl, args) => {
  const url = new URL(databaseUrl);
  const env = {
    ...process.env,
    ...(url.password && {PGPASSWORD: decodeURIComponent(url.password)}),
  };
  url.password = '';
  return promisify(execFile)(name, [...args, '--dbname', url.href], {
    env,
  }).catch((error) => {
    throw new OperatorError(
      error.code === 'ENOENT'
        ? `Install PostgreSQL's client tools: ${name} is not on the PATH.`
        : error.stderr,
    );
  });
};
