import type { RateLimitRepository, TokenReservation } from '@chockmark/server/storage/storage';
import { sql } from 'kysely';

import { type PostgresDatabase, throwUnavailableError } from './database';

export function createRateLimitRepository(database: PostgresDatabase): RateLimitRepository {
  return {
    reserveToken: ({ key, maxCount, windowMs }, leaseMs) =>
      database
        .selectFrom(
          sql<TokenReservation>`reserve_token(${key}, ${maxCount}, ${windowMs}, ${leaseMs})`.as(
            'reservation',
          ),
        )
        .selectAll()
        .executeTakeFirstOrThrow()
        .catch(throwUnavailableError),

    async endReservation({ key }, isConsumed) {
      await database
        .updateTable('rate_limits')
        .set({
          reserved_count: sql`greatest(reserved_count - 1, 0)`,
          event_count: sql`event_count + ${Number(isConsumed)}`,
        })
        .where('key', '=', key)
        .execute()
        .catch(throwUnavailableError);
    },
  };
}
