import type { RateLimitRepository } from '@chockmark/server/storage/storage';
import { sql } from 'kysely';

import { type PostgresDatabase, throwUnavailableError } from './database';

export function createRateLimitRepository(database: PostgresDatabase): RateLimitRepository {
  return {
    async consumeToken({ key, maxCount, windowMs }) {
      const { retryAfterMs } = await database
        .selectNoFrom(
          sql<number | null>`check_rate_limit(${key}, ${maxCount}, ${windowMs}, true)`.as('retryAfterMs'),
        )
        .executeTakeFirstOrThrow()
        .catch(throwUnavailableError);
      return retryAfterMs;
    },

    async refundToken({ key }) {
      await database
        .updateTable('rate_limits')
        .set({ event_count: sql`greatest(event_count - 1, 0)` })
        .where('key', '=', key)
        .execute()
        .catch(throwUnavailableError);
    },
  };
}
