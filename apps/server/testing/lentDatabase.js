import {migrate} from '../src/database/migrate.js';
import {openDatabase} from '../src/database/open.js';
import {createPostgresDatabase, runSql, startPGlite} from './database.js';

const IDLE_LIMIT_MS = 1000;
const SCHEMA_SIZE = 'select count(*) from pg_depend';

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

const onPostgres = async () => {
  const {url, drop} = await createPostgresDatabase();
  const {db, close} = await openDatabase({databaseUrl: url});
  await migrate(db).finally(close);
  return {url, drop, run: (text) => runSql(url, text)};
};

const inMemory = async () => {
  const {db, pglite, close} = await startPGlite();
  return {
    database: {db, close: async () => {}},
    drop: close,
    run: async (text) => (await pglite.query(text)).rows,
  };
};

const schemaSize = async ({run}) => (await run(SCHEMA_SIZE))[0].count;

const create = async () => {
  const storage = await (process.env.TEST_DATABASE_URL
    ? onPostgres()
    : inMemory());
  return {...storage, migratedSize: await schemaSize(storage)};
};

const idle = [];
let expiry;

// A throwaway PostgreSQL may already have stopped, taking them with it.
export const dropIdleDatabases = () =>
  Promise.allSettled(idle.splice(0).map(({drop}) => drop()));

// An empty, migrated database: a PostgreSQL `url` if TEST_DATABASE_URL is set,
// and a PGlite `database` otherwise. Making one costs more than most tests do,
// so one that comes back with its schema as it was is emptied and lent again.
export const borrowDatabase = async () => {
  const storage = idle.pop() ?? (await create());
  const giveBack = async () => {
    if ((await schemaSize(storage)) !== storage.migratedSize) {
      return storage.drop();
    }
    await storage.run(EMPTY_EVERY_TABLE);
    idle.push(storage);
    clearTimeout(expiry);
    expiry = setTimeout(dropIdleDatabases, IDLE_LIMIT_MS);
  };
  return {url: storage.url, database: storage.database, giveBack};
};
