import { createTestFlight } from '@chockmark/test/logbook/testFlights';

import { deleteEntries } from '@/features/flight-log/services/entryOperations';
import { FILE_SWEEP_DELAY_MS, FILE_SWEEP_INTERVAL_MS, scheduleFileSweep } from '@/storage/fileSweep';
import { createTestAircraft } from './seedDatabase';
import { createDiskImage, editStoredDocument, launchPhone, startFlight } from './testPhone';

const aircraft = createTestAircraft({ photoPath: 'photos/used.jpg' });
const flight = createTestFlight({ trackPath: 'tracks/used.track' });
const ORPHANED_PATHS = ['photos/orphan.jpg', 'tracks/orphan.track'];
const ALL_PATHS = [aircraft.photoPath, flight.trackPath, 'outbox/mail.json', ...ORPHANED_PATHS];

function createDisk() {
  const files = new Map(ALL_PATHS.map((path) => [path, new Uint8Array(1)]));
  return createDiskImage({ aircraft: [aircraft], flights: [flight] }, files);
}

/** Returns the removed paths. `runOperation` runs between the launch and the sweep. */
async function runSweep(phone, runOperation = async () => undefined) {
  let isFinished = false;
  void scheduleFileSweep(phone.database, phone.services).then(() => (isFinished = true));
  await runOperation();
  while (!isFinished) {
    phone.services.clock.advanceTime(FILE_SWEEP_DELAY_MS / 10);
    await new Promise(setImmediate);
  }
  return ALL_PATHS.filter((path) => !phone.services.fileStore.files.has(path));
}

it('removes only the photos and tracks without a record, at most once per interval', async () => {
  const phone = await launchPhone(await createDisk());
  expect(await runSweep(phone)).toEqual(ORPHANED_PATHS);
  for (const path of ORPHANED_PATHS) phone.services.fileStore.files.set(path, new Uint8Array(1));
  expect(await runSweep(phone)).toEqual([]);
  phone.services.clock.advanceTime(FILE_SWEEP_INTERVAL_MS);
  expect(await runSweep(phone)).toEqual(ORPHANED_PATHS);
});

it.each([
  ['flights/2026-10', ['photos/orphan.jpg']],
  ['aircraft', ['tracks/orphan.track']],
])('keeps every file that an unreadable record in %s may refer to', async (name, expectedPaths) => {
  const disk = editStoredDocument(await createDisk(), name, (text) => text.slice(0, 20));
  expect(await runSweep(await launchPhone(disk))).toEqual(expectedPaths);
});

it('removes nothing while a deletion can be undone', async () => {
  const phone = await launchPhone(await createDisk());
  expect(await runSweep(phone, () => deleteEntries(phone, [flight]))).toEqual([]);
});

it('removes nothing during a flight', async () => {
  const phone = await launchPhone(await createDisk());
  expect(await runSweep(phone, () => startFlight(phone, aircraft.id))).toEqual([]);
});

it('removes nothing if a month cannot be read', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const phone = await launchPhone(await createDisk());
  const { keyValueStore } = phone.services;
  const { getItem } = keyValueStore;
  keyValueStore.getItem = (key) =>
    key.includes('flights/') ? Promise.reject(new Error('I/O error')) : getItem(key);
  expect(await runSweep(phone)).toEqual([]);
});
