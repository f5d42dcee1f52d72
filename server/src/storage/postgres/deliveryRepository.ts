import type { DeliveryRepository } from '@chockmark/server/storage/storage';

import { createExpiryTime, CURRENT_TIME, type PostgresDatabase, throwUnavailableError } from './database';

export function createDeliveryRepository(database: PostgresDatabase): DeliveryRepository {
  return {
    async claimDelivery(key, leaseMs) {
      const claim = { status: 'pending', expires_at: createExpiryTime(leaseMs) } as const;
      const claimedRow = await database
        .insertInto('deliveries')
        .values({ key, ...claim })
        .onConflict((conflict) =>
          conflict.column('key').doUpdateSet(claim).where('deliveries.expires_at', '<=', CURRENT_TIME),
        )
        .returning('key')
        .executeTakeFirst()
        .catch(throwUnavailableError);
      if (claimedRow) return 'claimed';

      const existingRow = await database
        .selectFrom('deliveries')
        .select('status')
        .where('key', '=', key)
        .executeTakeFirst()
        .catch(throwUnavailableError);
      // The row is absent if its owner released it between the two queries. The client's retry then claims it.
      return existingRow?.status ?? 'pending';
    },

    async markDeliverySent(key, retentionMs) {
      await database
        .updateTable('deliveries')
        .set({ status: 'sent', expires_at: createExpiryTime(retentionMs) })
        .where('key', '=', key)
        .execute()
        .catch(throwUnavailableError);
    },

    async releaseDelivery(key) {
      await database
        .deleteFrom('deliveries')
        .where('key', '=', key)
        .where('status', '=', 'pending')
        .execute()
        .catch(throwUnavailableError);
    },
  };
}
