import type {
  DeliveryRepository,
  DeliveryStatus,
  RateLimitBucket,
  RateLimitRepository,
  ServerStorage,
} from '@chockmark/server/storage/storage';
import { randomBytes } from 'node:crypto';

interface ExpiringRecord<Value> {
  value: Value;
  expiresAtMs: number;
}
type ExpiringRecords<Value> = Map<string, ExpiringRecord<Value>>;

export function createMemoryStorage(): ServerStorage {
  const shares = new Map<string, string>();
  const codesByContent = new Map<string, string>();
  const counters: ExpiringRecords<number> = new Map();
  const reservations: ExpiringRecords<number> = new Map();
  const deliveries: ExpiringRecords<DeliveryStatus> = new Map();

  return {
    hashKey: randomBytes(32),
    shares: {
      async insertShare(code, contentJson) {
        if (shares.has(code) || codesByContent.has(contentJson)) return false;
        shares.set(code, contentJson);
        codesByContent.set(contentJson, code);
        return true;
      },
      findCode: async (contentJson) => codesByContent.get(contentJson) ?? null,
      findShare: async (code, missBucket) => ({
        contentJson: shares.get(code) ?? null,
        retryAfterMs: checkRateLimit(counters, missBucket, !shares.has(code)),
      }),
    },
    rateLimits: createRateLimitRepository(counters, reservations),
    deliveries: createDeliveryRepository(deliveries),
    checkConnection: () => Promise.resolve(),
    async deleteExpiredRecords() {
      for (const records of [counters, reservations, deliveries]) {
        for (const key of records.keys()) deleteIfExpired(records, key);
      }
    },
  };
}

/** Returns the unexpired counter of `key`, or a new one of 0 that is not stored yet. */
function readCounter(
  counters: ExpiringRecords<number>,
  key: string,
  durationMs: number,
): ExpiringRecord<number> {
  deleteIfExpired(counters, key);
  return counters.get(key) ?? { value: 0, expiresAtMs: Date.now() + durationMs };
}

function checkRateLimit(
  counters: ExpiringRecords<number>,
  { key, maxCount, windowMs }: RateLimitBucket,
  shouldConsume: boolean,
): number | null {
  const { value, expiresAtMs } = readCounter(counters, key, windowMs);
  if (value >= maxCount) return expiresAtMs - Date.now();
  if (shouldConsume) counters.set(key, { value: value + 1, expiresAtMs });
  return null;
}

function createRateLimitRepository(
  counters: ExpiringRecords<number>,
  reservations: ExpiringRecords<number>,
): RateLimitRepository {
  return {
    async reserveToken({ key, maxCount, windowMs }, leaseMs) {
      const counter = readCounter(counters, key, windowMs);
      const reservedCount = readCounter(reservations, key, leaseMs).value;
      const remainingWindowMs = counter.expiresAtMs - Date.now();
      counters.set(key, counter);
      if (counter.value >= maxCount) return { status: 'exhausted', remainingWindowMs };
      if (counter.value + reservedCount >= maxCount) return { status: 'contended', remainingWindowMs };
      reservations.set(key, { value: reservedCount + 1, expiresAtMs: Date.now() + leaseMs });
      return { status: 'reserved', remainingWindowMs };
    },
    async endReservation({ key }, isConsumed) {
      const [counter, reservation] = [counters.get(key), reservations.get(key)];
      if (reservation && reservation.value > 0) reservation.value--;
      if (counter && isConsumed) counter.value++;
    },
  };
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
