import appConfig from '@chockmark/app/app.config';

import { readFlights } from '@/storage/flightRepository';
import { createRecordedLog } from './recordedLog';
import { createDiskImage, launchTestRuntime } from './testRuntime';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;
/** A restore that replaces every flight stores the old and the new keys until it commits. */
const COPY_COUNT = 2;
/** Allows for SQLite's partly filled pages and its key index. */
const SQLITE_OVERHEAD_FACTOR = 2;
const [, { maxSizeMb }] = appConfig.plugins.find(([name]) => name.includes('withAsyncStorageSize'));

it('stores 20,000 recorded flights, 3,000 of them in one month, within the row and database limits', async () => {
  const flights = createRecordedLog(20_000).map((flight, index) =>
    index < 3000 ? { ...flight, date: '1999-01-01' } : flight,
  );
  const disk = await createDiskImage({ flights });

  const rowSizes = [...disk.entries].map(([key, value]) => Buffer.byteLength(key + value));
  const totalSize = rowSizes.reduce((sum, size) => sum + size);
  expect(Math.max(...rowSizes)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
  expect(totalSize * COPY_COUNT * SQLITE_OVERHEAD_FACTOR).toBeLessThan(maxSizeMb * 1_000_000);
  expect((await readFlights((await launchTestRuntime(disk)).database)).length).toBe(20_000);
}, 90_000);
