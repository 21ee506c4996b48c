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
const startPGlite = async () => {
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

// Replica mode lifts foreign keys and append-only triggers.
const EMPTY_EVERY_TABLE = `do $$
  declare name text;
  begin
    set local session_replication_role = replica;
    for name in select tablename from pg_tables
      where schemaname = 'public' and tablename not like 'kysely%'
    loop
      execute format('delete from %I', name);
    end loop;
  end $$`;

const IDLE_LIMIT_MS = 1000;
const idle = [];

const schemaSize = async (pglite) =>
  (await pglite.query('select count(*) from pg_depend')).rows[0].count;

// Even the copy takes a second to load, so a dropped database is emptied and
// kept a moment for the next test, unless its schema was added to.
export const createMemoryDatabase = async () => {
  const {db, pglite, close, expiry} = idle.pop() ?? (await startPGlite());
  clearTimeout(expiry);
  const migratedSize = await schemaSize(pglite);
  return {
    database: {db, close: async () => {}},
    drop: async () => {
      if ((await schemaSize(pglite)) !== migratedSize) {
        return close();
      }
      await pglite.exec(EMPTY_EVERY_TABLE);
      const closeOldest = () => idle.shift().close();
      idle.push({
        db,
        pglite,
        close,
        expiry: setTimeout(closeOldest, IDLE_LIMIT_MS),
      });
    },
  };
};
