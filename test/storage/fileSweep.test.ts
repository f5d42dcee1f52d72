import { createTestFlight } from '@chockmark/test/logbook/testFlights';

import { deleteFlights } from '@/features/logbook/services/flightOperations';
import { FILE_SWEEP_DELAY_MS, FILE_SWEEP_INTERVAL_MS, scheduleFileSweep } from '@/storage/fileSweep';
import { createTestAircraft } from './seedDatabase';
import { createDiskImage, editStoredDocument, launchTestRuntime, startRecording } from './testRuntime';

const aircraft = createTestAircraft({ photoPath: 'photos/used.jpg' });
const flight = createTestFlight({ trackPath: 'tracks/used.track' });
const ORPHANED_PATHS = ['photos/orphan.jpg', 'tracks/orphan.track'];
const ALL_PATHS = [aircraft.photoPath, flight.trackPath, 'outbox/mail.json', ...ORPHANED_PATHS];

function createDisk() {
  const files = new Map(ALL_PATHS.map((path) => [path, new Uint8Array(1)]));
  return createDiskImage({ aircraft: [aircraft], flights: [flight] }, files);
}

/** Returns the removed paths. `runOperation` runs between the launch and the sweep. */
async function runSweep(runtime, runOperation = async () => undefined) {
  let isFinished = false;
  void scheduleFileSweep(runtime.database, runtime.services).then(() => (isFinished = true));
  await runOperation();
  while (!isFinished) {
    runtime.services.clock.advanceTime(FILE_SWEEP_DELAY_MS / 10);
    await new Promise(setImmediate);
  }
  return ALL_PATHS.filter((path) => !runtime.services.fileStore.files.has(path));
}

it('removes only the photos and tracks without a record, at most once per interval', async () => {
  const runtime = await launchTestRuntime(await createDisk());
  expect(await runSweep(runtime)).toEqual(ORPHANED_PATHS);
  for (const path of ORPHANED_PATHS) runtime.services.fileStore.files.set(path, new Uint8Array(1));
  expect(await runSweep(runtime)).toEqual([]);
  runtime.services.clock.advanceTime(FILE_SWEEP_INTERVAL_MS);
  expect(await runSweep(runtime)).toEqual(ORPHANED_PATHS);
});

it.each([
  ['flights/2026-10', ['photos/orphan.jpg']],
  ['aircraft', ['tracks/orphan.track']],
])('keeps every file that an unreadable record in %s may refer to', async (name, expectedPaths) => {
  const disk = editStoredDocument(await createDisk(), name, (text) => text.slice(0, 20));
  expect(await runSweep(await launchTestRuntime(disk))).toEqual(expectedPaths);
});

it('removes nothing while a deletion can be undone', async () => {
  const runtime = await launchTestRuntime(await createDisk());
  expect(await runSweep(runtime, () => deleteFlights(runtime, [flight]))).toEqual([]);
});

it('removes nothing during a flight', async () => {
  const runtime = await launchTestRuntime(await createDisk());
  expect(await runSweep(runtime, () => startRecording(runtime, aircraft.id))).toEqual([]);
});

it('removes nothing if a month cannot be read', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const runtime = await launchTestRuntime(await createDisk());
  const { keyValueStore } = runtime.services;
  const { getItem } = keyValueStore;
  keyValueStore.getItem = (key) =>
    key.includes('flights/') ? Promise.reject(new Error('I/O error')) : getItem(key);
  expect(await runSweep(runtime)).toEqual([]);
});

it.each([
  ['an empty store', async () => new Map()],
  ['a store that was set up again', async () => (await createDiskImage({ aircraft: [aircraft] })).entries],
])('removes nothing on %s', async (_name, createEntries) => {
  const disk = { ...(await createDisk()), entries: await createEntries() };
  expect(await runSweep(await launchTestRuntime(disk))).toEqual([]);
});
