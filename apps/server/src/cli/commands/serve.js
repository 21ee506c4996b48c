import {access, constants, mkdir} from 'node:fs/promises';
import {filesFolder} from '../../platform/fileStore.js';
import {OperatorError, readSettings} from '../../settings.js';
import {runUntilStopped} from '../runUntilStopped.js';
import {openInstallation} from '../withContext.js';

const REQUIRED = {
  DATABASE_URL:
    'a PostgreSQL address; the embedded database does not survive a power cut',
  SECRET_KEY:
    'encrypts files and staff codes; make one with `openssl rand -base64 32`',
  DATA_DIR: 'the folder for encrypted files, shared by every process',
  SERVICE_PHONE: 'the 24h number that the app dials',
  SMTP_URL: 'your mail server, for password reset codes',
  MAIL_FROM: 'the sender of those codes',
};

// Otherwise the first to learn of it would be a member with a prescription to store.
const checkFolder = (folder) =>
  mkdir(folder, {recursive: true, mode: 0o700})
    .then(() => access(folder, constants.W_OK))
    .catch(({code}) => {
      throw new OperatorError(`DATA_DIR: cannot write to ${folder} (${code})`);
    });

const serve = async () => {
  const missing = Object.entries(REQUIRED).filter(
    ([name]) => !process.env[name],
  );
  if (missing.length > 0) {
    throw new OperatorError(
      missing.map(([name, reason]) => `Set ${name}: ${reason}`).join('\n'),
    );
  }
  const settings = readSettings();
  await checkFolder(filesFolder(settings));
  await runUntilStopped(await openInstallation(settings));
};

export default (program) =>
  program
    .command('serve')
    .description('serve for real, on PostgreSQL')
    .action(serve);
