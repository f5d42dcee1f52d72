import type {
  DeliveryRepository,
  DeliveryStatus,
  RateLimitBucket,
  ServerStorage,
} from '@chockmark/server/storage/storage';
import { randomBytes } from 'node:crypto';

type ExpiringRecords<Value> = Map<string, { value: Value; expiresAtMs: number }>;

export function createMemoryStorage(): ServerStorage {
  const shares = new Map<string, string>();
  const counters: ExpiringRecords<number> = new Map();
  const deliveries: ExpiringRecords<DeliveryStatus> = new Map();

  return {
    hashKey: randomBytes(32),
    shares: {
      async insertShare(code, contentJson) {
        if (shares.has(code)) return false;
        shares.set(code, contentJson);
        return true;
      },
      findShare: async (code, missBucket) => ({
        contentJson: shares.get(code) ?? null,
        retryAfterMs: checkRateLimit(counters, missBucket, !shares.has(code)),
      }),
    },
    rateLimits: {
      consumeToken: async (bucket) => checkRateLimit(counters, bucket, true),
      async refundToken({ key }) {
        const counter = counters.get(key);
        if (counter && counter.value > 0) counter.value--;
      },
    },
    deliveries: createDeliveryRepository(deliveries),
    checkConnection: () => Promise.resolve(),
    async deleteExpiredRecords() {
      for (const records of [counters, deliveries]) {
        for (const key of records.keys()) deleteIfExpired(records, key);
      }
    },
  };
}

function checkRateLimit(
  counters: ExpiringRecords<number>,
  { key, maxCount, windowMs }: RateLimitBucket,
  shouldConsume: boolean,
): number | null {
  deleteIfExpired(counters, key);
  const { value, expiresAtMs } = counters.get(key) ?? { value: 0, expiresAtMs: Date.now() + windowMs };
  if (value >= maxCount) return expiresAtMs - Date.now();
  if (shouldConsume) counters.set(key, { value: value + 1, expiresAtMs });
  return null;
}

function createDeliveryRepository(deliveries: ExpiringRecords<DeliveryStatus>): DeliveryRepository {
  return {
    async claimDelivery(key, leaseMs) {
      deleteIfExpired(deliveries, key);
      const existingRecord = deliveries.get(key);
      if (existingRecord) return existingRecord.value;
      deliveries.set(key, { value: 'pending', expiresAtMs: Date.now() + leaseMs });
      return 'claimed';
    },
    async markDeliverySent(key, retentionMs) {
      deliveries.set(key, { value: 'sent', expiresAtMs: Date.now() + retentionMs });
    },
    async releaseDelivery(key) {
      if (deliveries.get(key)?.value === 'pending') deliveries.delete(key);
    },
  };
}

function deleteIfExpired(records: ExpiringRecords<unknown>, key: string): void {
  const record = records.get(key);
  if (record && record.expiresAtMs <= Date.now()) records.delete(key);
}
