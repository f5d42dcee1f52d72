import type { ServerStorage } from '@chockmark/server/storage/storage';
import { type Migration, Migrator, sql } from 'kysely';
import type { Pool } from 'pg';

import {
  createPostgresDatabase,
  createPool,
  CURRENT_TIME,
  type PostgresDatabase,
  throwUnavailableError,
} from './database';
import { createDeliveryRepository } from './deliveryRepository';
import { createSchema } from './migrations/001-createSchema';
import { addTokenReservations } from './migrations/002-addTokenReservations';
import { addShareHashes } from './migrations/003-addShareHashes';
import { createRateLimitRepository } from './rateLimitRepository';
import { createShareRepository } from './shareRepository';

const MIGRATIONS: Record<string, Migration> = {
  '001-createSchema': { up: createSchema },
  '002-addTokenReservations': { up: addTokenReservations },
  '003-addShareHashes': { up: addShareHashes },
};

/** Applies pending migrations in one transaction. The migrator's lock serialises instances that start together. */
async function migrateDatabase(databaseUrl: string): Promise<void> {
  // Updating a large table, or waiting for the instance that does, takes longer than the query timeout.
  const database = createPostgresDatabase(createPool(databaseUrl, 0));
  const migrator = new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest().finally(() => database.destroy());
  if (error) throw error;
}

export interface PostgresStorage extends ServerStorage {
  close(): Promise<void>;
}

/** Connects to `databaseUrl` and applies pending migrations. */
export async function openPostgresStorage(databaseUrl: string): Promise<PostgresStorage> {
  const pool = createPool(databaseUrl);
  const database = createPostgresDatabase(pool);
  try {
    await migrateDatabase(databaseUrl);
    const { secret } = await database.selectFrom('hash_key').select('secret').executeTakeFirstOrThrow();
    return createStorage(database, pool, secret);
  } catch (cause) {
    await database.destroy();
    throw new Error('Cannot open the database at DATABASE_URL', { cause });
  }
}

function createStorage(database: PostgresDatabase, pool: Pool, hashKey: Buffer): PostgresStorage {
  return {
    hashKey,
    shares: createShareRepository(database, pool),
    rateLimits: createRateLimitRepository(database),
    deliveries: createDeliveryRepository(database),

    async checkConnection() {
      await sql`select 1`.execute(database).catch(throwUnavailableError);
    },

    async deleteExpiredRecords() {
      for (const table of ['rate_limits', 'deliveries'] as const) {
        await database
          .deleteFrom(table)
          .where('expires_at', '<=', CURRENT_TIME)
          .execute()
          .catch(throwUnavailableError);
      }
    },

    close: () => database.destroy(),
  };
}
