import { type DeliveryStatus, StorageUnavailableError } from '@chockmark/server/storage/storage';
import { Kysely, PostgresDialect, type RawBuilder, sql } from 'kysely';
import { Pool } from 'pg';

interface Tables {
  shares: { code: string; content: string; content_hash: Buffer | null };
  rate_limits: { key: string; event_count: number; reserved_count: number; expires_at: Date };
  deliveries: { key: string; status: DeliveryStatus; expires_at: Date };
  hash_key: { secret: Buffer };
}
export type PostgresDatabase = Kysely<Tables>;

/** Their sum is below the app's timeout of 10 s, so an unresponsive database still yields a 503. */
const CONNECTION_TIMEOUT_MS = 4000;
const QUERY_TIMEOUT_MS = 5000;

/** Expiry uses the database's clock, which all instances share. */
export const CURRENT_TIME = sql<Date>`now()`;

export function createExpiryTime(durationMs: number): RawBuilder<Date> {
  return sql`now() + ${durationMs} * interval '1 millisecond'`;
}

/** A `queryTimeoutMs` of 0 disables the timeout. */
export function createPool(databaseUrl: string, queryTimeoutMs = QUERY_TIMEOUT_MS): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    // In pipeline mode pg closes the connection of a timed-out query. Otherwise the pool would keep reusing it.
    pipeline: true,
  });
  // An 'error' event without a listener terminates the process. The pool discards a broken connection by
  // itself, and the query that was using it rejects.
  const ignoreError = (): void => undefined;
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}

/** Destroying the database ends `pool`. */
export function createPostgresDatabase(pool: Pool): PostgresDatabase {
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

/** Rejection handler for queries. Their input is validated, so a failure is never the client's fault. */
export function throwUnavailableError(cause: unknown): never {
  throw new StorageUnavailableError('Database query failed', { cause });
}
