import fs from 'node:fs/promises';
import path from 'node:path';
import {FileMigrationProvider, Migrator} from 'kysely/migration';

export const migrationFolder = path.join(import.meta.dirname, 'migrations');

export const migrate = async (db) => {
  const provider = new FileMigrationProvider({fs, path, migrationFolder});
  const {error} = await new Migrator({db, provider}).migrateToLatest();
  if (error) {
    throw error;
  }
};
