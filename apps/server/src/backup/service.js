import {existsSync} from 'node:fs';
import {
  cp,
  link,
  mkdir,
  mkdtemp,
  readFile,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import {sql} from 'kysely';
import {openDatabase} from '../database/open.js';
import {findInstallation} from '../installation.js';
import {BACKUP_LOCK} from '../platform/discardedFiles.js';
import {filesFolder} from '../platform/fileStore.js';
import {createSecrets} from '../platform/secrets.js';
import {OperatorError} from '../settings.js';
import {packFolder, unpackFolder} from './archive.js';
import {runPostgresTool} from './postgresTools.js';

const FORMAT = 1;

const withStaging = async (dataDir, job) => {
  await mkdir(dataDir, {recursive: true, mode: 0o700});
  const folder = await mkdtemp(path.join(dataDir, 'backup-'));
  await mkdir(path.join(folder, 'files'));
  const inside = (name) => path.join(folder, name);
  return job({
    folder,
    dump: inside('database.dump'),
    files: inside('files'),
    manifest: inside('manifest.json'),
  }).finally(() => rm(folder, {recursive: true, force: true}));
};

// A file is on disk before its row commits, and none is erased under the lock,
// so the files linked after the dump include every one that it names.
export const backUp = ({db, files, settings}, file, passphrase) =>
  withStaging(settings.dataDir, async (staging) => {
    await db.transaction().execute(async (trx) => {
      await sql`select pg_advisory_xact_lock(${BACKUP_LOCK})`.execute(trx);
      await runPostgresTool('pg_dump', settings.databaseUrl, [
        '--format=custom',
        '--file',
        staging.dump,
      ]);
      for (const name of await files.list()) {
        await mkdir(path.dirname(path.join(staging.files, name)), {
          recursive: true,
        });
        // A refused upload takes its file away again; no row names it.
        await link(
          path.join(filesFolder(settings), name),
          path.join(staging.files, name),
        ).catch((error) => {
          if (error.code !== 'ENOENT') {
            throw error;
          }
        });
      }
    });
    const {demo, keyCheck} = await findInstallation(db);
    await writeFile(
      staging.manifest,
      JSON.stringify({format: FORMAT, demo, keyCheck}),
    );
    await packFolder(staging.folder, `${file}.partial`, passphrase);
    await rename(`${file}.partial`, file);
  });

const refuseUsedDatabase = async (settings) => {
  const {db, close} = await openDatabase(settings);
  const tables = await db.introspection
    .getTables({withInternalKyselyTables: true})
    .finally(close);
  if (tables.length > 0) {
    throw new OperatorError(
      'The database is not empty. Restore into a new one, so that nothing is overwritten.',
    );
  }
};

export const restore = async (settings, file, passphrase) => {
  await refuseUsedDatabase(settings);
  await withStaging(settings.dataDir, async (staging) => {
    await unpackFolder(file, staging.folder, passphrase);
    const {format, demo, keyCheck} = existsSync(staging.manifest)
      ? JSON.parse(await readFile(staging.manifest))
      : {};
    if (format !== FORMAT) {
      throw new OperatorError(
        `${file} is not a backup that this release can read.`,
      );
    }
    if (
      !demo &&
      keyCheck !== createSecrets(settings.secretKey ?? '').keyCheck
    ) {
      throw new OperatorError(
        'SECRET_KEY is not the key that this backup was made with, so its files would not open.',
      );
    }
    await cp(staging.files, filesFolder({...settings, demo}), {
      recursive: true,
    });
    await runPostgresTool('pg_restore', settings.databaseUrl, [
      '--single-transaction',
      '--no-owner',
      '--no-privileges',
      staging.dump,
    ]);
  });
};
