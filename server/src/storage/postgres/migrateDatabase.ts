import { type Migration, Migrator } from 'kysely';

import type { Database } from './database';
import { createSchema } from './migrations/001-createSchema';

const MIGRATIONS: Record<string, Migration> = {
  '001-createSchema': { up: createSchema },
};

/** Applies pending migrations in one transaction. The migrator's lock serialises instances that start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
