import {createHash, randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {readFile, readdir, rename, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import pg from 'pg';
import {migrate, migrationFolder} from '../src/database/migrate.js';
import {openPGlite} from '../src/database/open.js';

export const runSql = async (connectionString, text, values) => {
  const client = new pg.Client({connectionString});
  await client.connect();
  return (await client.query(text, values).finally(() => client.end())).rows;
};

export const createPostgresDatabase = async (
  serverUrl = process.env.TEST_DATABASE_URL,
) => {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(serverUrl, `create database ${name}`);
  return {
    url: Object.assign(new URL(serverUrl), {pathname: name}).href,
    drop: () => runSql(serverUrl, `drop database ${name} with (force)`),
  };
};

// Starting PGlite from nothing takes seconds, so a migrated copy is kept.
export const startPGlite = async () => {
  const hash = createHash('sha256').update(
    await readFile(new URL('../../../package.json', import.meta.url)),
  );
  for (const name of await readdir(migrationFolder)) {
    hash.update(await readFile(path.join(migrationFolder, name)));
  }
  const copy = path.join(
    tmpdir(),
    `telehealth-${hash.digest('hex').slice(0, 16)}.tar`,
  );
  if (existsSync(copy)) {
    return openPGlite({loadDataDir: new Blob([await readFile(copy)])});
  }
  const database = await openPGlite();
  await migrate(database.db);
  const partial = `${copy}.${randomUUID()}`;
  await writeFile(
    partial,
    await (await database.pglite.dumpDataDir('none')).bytes(),
  );
  await rename(partial, copy);
  return database;
};
