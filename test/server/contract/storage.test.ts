import { MS_PER_HOUR } from '@chockmark/core/time/units';
import { createMemoryStorage } from '@chockmark/dev/backend/memoryStorage';
import { openPostgresStorage } from '@chockmark/server/storage/postgres/openPostgresStorage';
import type { RateLimitBucket, ServerStorage } from '@chockmark/server/storage/storage';
import { createTemporaryDatabase } from '@chockmark/test/server/temporaryDatabase';

async function openTemporaryStorage() {
  const database = await createTemporaryDatabase();
  const storage = await openPostgresStorage(database.url);
  return { ...storage, close: () => storage.close().then(database.drop) };
}

// A duration of 0 ms creates a record that has already expired.
describe.each([
  ['memory', createMemoryStorage],
  ['PostgreSQL', openTemporaryStorage],
])('%s storage', (_name, openStorage) => {
  let storage: ServerStorage & { close?: () => Promise<void> };
  beforeAll(async () => {
    storage = await openStorage();
  });
  afterAll(() => storage?.close?.());

  it('never overwrites a share', async () => {
    expect(await storage.shares.insertShare('AAAAAAAA', '"first"')).toBe(true);
    expect(await storage.shares.insertShare('AAAAAAAA', '"second"')).toBe(false);
    const lookup = await storage.shares.findShare('AAAAAAAA', { key: 'lookup', maxCount: 1, windowMs: 0 });
    expect(lookup).toEqual({ contentJson: '"first"', retryAfterMs: null });
  });

  const reserveToken = async (bucket: RateLimitBucket, leaseMs = MS_PER_HOUR) =>
    (await storage.rateLimits.reserveToken(bucket, leaseMs)).status;

  it('starts a new window when the previous one has expired', async () => {
    const bucket = { key: 'window', maxCount: 1, windowMs: MS_PER_HOUR };
    for (const windowMs of [0, MS_PER_HOUR]) {
      expect(await reserveToken({ ...bucket, windowMs })).toBe('reserved');
      await storage.rateLimits.endReservation(bucket, true);
    }
    await storage.deleteExpiredRecords();
    expect(await reserveToken(bucket)).toBe('exhausted');
  });

  it('releases no more tokens than were reserved', async () => {
    const bucket = { key: 'release', maxCount: 1, windowMs: MS_PER_HOUR };
    await reserveToken(bucket);
    await storage.rateLimits.endReservation(bucket, false);
    await storage.rateLimits.endReservation(bucket, false);
    expect(await reserveToken(bucket)).toBe('reserved');
    expect(await reserveToken(bucket)).toBe('contended');
  });

  it('releases the expired reservation of a crashed instance', async () => {
    const bucket = { key: 'lease', maxCount: 1, windowMs: MS_PER_HOUR };
    await reserveToken(bucket, 0);
    expect(await reserveToken(bucket)).toBe('reserved');
  });

  it('takes over the expired claim of a crashed instance, but not an active claim', async () => {
    await storage.deliveries.claimDelivery('crash', 0);
    expect(await storage.deliveries.claimDelivery('crash', MS_PER_HOUR)).toBe('claimed');
    expect(await storage.deliveries.claimDelivery('crash', MS_PER_HOUR)).toBe('pending');
  });

  it('retains a sent delivery beyond its lease, even if it is released', async () => {
    await storage.deliveries.claimDelivery('sent', 0);
    await storage.deliveries.markDeliverySent('sent', MS_PER_HOUR);
    await storage.deliveries.releaseDelivery('sent');
    expect(await storage.deliveries.claimDelivery('sent', MS_PER_HOUR)).toBe('sent');
  });
});
