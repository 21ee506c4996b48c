import {OperatorError, readSettings} from '../../settings.js';
import {withContext} from '../withContext.js';

const MIN_PASSPHRASE_LENGTH = 12;

const prepare = async () => {
  const {BACKUP_PASSPHRASE: passphrase = '', DATABASE_URL} = process.env;
  if (!DATABASE_URL) {
    throw new OperatorError(
      'Set DATABASE_URL: backups are of PostgreSQL, not of the embedded demo database.',
    );
  }
  if (passphrase.length < MIN_PASSPHRASE_LENGTH) {
    throw new OperatorError(
      `Set BACKUP_PASSPHRASE, at least ${MIN_PASSPHRASE_LENGTH} characters long.`,
    );
  }
  return {passphrase, ...(await import('../../backup/service.js'))};
};

export default (program) => {
  program
    .command('backup <file>')
    .description(
      'write the database and files to one encrypted file, while serving',
    )
    .action(async (file) => {
      const {backUp, passphrase} = await prepare();
      await withContext((context) => backUp(context, file, passphrase));
      console.log(
        `Wrote ${file}. Restoring it needs BACKUP_PASSPHRASE and SECRET_KEY.`,
      );
    });
  program
    .command('restore <file>')
    .description('restore a backup into an empty database')
    .action(async (file) => {
      const {restore, passphrase} = await prepare();
      await restore(readSettings(), file, passphrase);
      console.log('Restored.');
    });
};
