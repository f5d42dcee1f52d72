import { getFlightState } from '@chockmark/core/recording/recordingState';
import { flushPromises } from '@chockmark/test/fakes/flushPromises';
import { DEFAULT_START_TIME_MS } from '@chockmark/test/fakes/manualClock';
import { createTestFlight } from '@chockmark/test/logbook/testFlights';
import { createCircuitScenario } from '@chockmark/test/scenarios/scenarios';

import { createRuntime } from '@/runtime/runtime';
import { changeFlights, selectMonthlyTotals } from '@/storage/flightRepository';
import { updateSettings } from '@/storage/settingsRepository';
import { createSnapshot } from '@/storage/snapshot';
import { createTestAircraft } from './seedDatabase';
import {
  copyDiskImage,
  createDiskImage,
  createDiskServices,
  launchTestRuntime,
  readDiskData,
} from './testRuntime';

const aircraft = createTestAircraft();
const marchFlight = createTestFlight({ id: 'march', date: '2026-03-31', remarks: 'Föhn ✈️' });
const aprilFlight = createTestFlight({ id: 'april', date: '2026-04-01', landingCount: 3 });

const wipeDatabase = (disk) => ({ ...disk, entries: new Map() });

function rejectWrite() {
  throw new Error('database or disk is full');
}

function interceptWrites(services, beforeWrite) {
  services.keyValueStore.beforeWrite = services.replicaStore.beforeWrite = beforeWrite;
}

async function synchronizeDisk(disk) {
  const { database, services } = await launchTestRuntime(disk);
  await database.synchronizeReplica();
  await flushPromises();
  return copyDiskImage(services);
}

/** Removes one document, and changes two others. */
async function moveFlight({ database }) {
  await database.runTransaction(async (transaction) => {
    await changeFlights(transaction, {
      removed: [marchFlight],
      added: [{ ...marchFlight, date: '2026-04-02' }],
    });
    await updateSettings(transaction, { units: 'km' });
  });
  await flushPromises();
}

async function changeUnits({ database }, units = 'sm') {
  await database.runTransaction((transaction) => updateSettings(transaction, { units }));
  await flushPromises();
}

/** Returns the disk before each write of `runOperation`, and after the last one. */
async function recordDiskImages(initialDisk, runOperation) {
  const services = createDiskServices(initialDisk);
  const images = [];
  interceptWrites(services, () => void images.push(copyDiskImage(services)));
  const runtime = createRuntime(services);
  await runtime.waitUntilReady();
  await runOperation(runtime);
  return [...images, copyDiskImage(services)];
}

let disk;
let data;

beforeAll(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  disk = await synchronizeDisk(
    await createDiskImage({ aircraft: [aircraft], flights: [marchFlight, aprilFlight] }),
  );
  data = await readDiskData(disk);
});

it('recovers every record and total of a wiped database', async () => {
  const [original, recovered] = await Promise.all([disk, wipeDatabase(disk)].map(launchTestRuntime));
  expect(data.flights).toHaveLength(2);
  expect(await createSnapshot(recovered.database)).toEqual(data);
  expect(selectMonthlyTotals(recovered.database.store.getState())).toEqual(
    selectMonthlyTotals(original.database.store.getState()),
  );
  expect(await readDiskData({ ...copyDiskImage(recovered.services), replicaFiles: new Map() })).toEqual(data);
});

it('reports a recovery at every launch until it is dismissed', async () => {
  const hasNotice = async (image) =>
    (await launchTestRuntime(image)).database.store.getState().hasRecoveryNotice;
  expect([await hasNotice(undefined), await hasNotice(disk)]).toEqual([false, false]);
  const { database, services } = await launchTestRuntime(wipeDatabase(disk));
  expect(await hasNotice(copyDiskImage(services))).toBe(true);
  await database.dismissRecoveryNotice();
  expect(await hasNotice(copyDiskImage(services))).toBe(false);
});

it('survives a crash, and a second wipe, at any write of the recovery', async () => {
  const images = await recordDiskImages(wipeDatabase(disk), flushPromises);
  expect(images.length).toBeGreaterThan(10);
  for (const image of [...images, ...images.map(wipeDatabase)]) {
    expect(await readDiskData(image)).toEqual(data);
    expect(await readDiskData(wipeDatabase(await synchronizeDisk(image)))).toEqual(data);
  }
});

it.each([moveFlight, changeUnits])(
  '%p: a crash at any write leaves a whole replica, which the next launch updates',
  async (runOperation) => {
    const images = await recordDiskImages(disk, runOperation);
    const newData = await readDiskData(images.at(-1));
    expect(newData).not.toEqual(data);
    expect(await readDiskData(wipeDatabase(images.at(-1)))).toEqual(newData);
    for (const image of images) {
      expect([data, newData]).toContainEqual(await readDiskData(wipeDatabase(image)));
      expect(await readDiskData(wipeDatabase(await synchronizeDisk(image)))).toEqual(
        await readDiskData(image),
      );
    }
  },
);

it.each([moveFlight, changeUnits])(
  '%p: loses nothing if the database is wiped while the app runs',
  async (runOperation) => {
    const expectedData = await readDiskData((await recordDiskImages(disk, runOperation)).at(-1));
    const runtime = await launchTestRuntime(disk);
    runtime.services.keyValueStore.entries.clear();
    await runOperation(runtime);
    await runtime.database.synchronizeReplica();
    expect(await createSnapshot(runtime.database)).toEqual(expectedData);
    expect(await readDiskData(copyDiskImage(runtime.services))).toEqual(expectedData);
  },
);

it.each([/\.jsonl$/, /index/])(
  'uses the previous generation if a power cut truncated the new files %p',
  async (pathPattern) => {
    const replicaFiles = new Map((await recordDiskImages(disk, changeUnits)).at(-1).replicaFiles);
    for (const [path, bytes] of replicaFiles) {
      if (!disk.replicaFiles.has(path) && pathPattern.test(path))
        replicaFiles.set(path, bytes.subarray(0, 9));
    }
    expect(await readDiskData(wipeDatabase({ ...disk, replicaFiles }))).toEqual(data);
  },
);

it('recovers into memory on a full disk', async () => {
  const services = createDiskServices(wipeDatabase(disk));
  interceptWrites(services, rejectWrite);
  const { database, waitUntilReady } = createRuntime(services);
  await waitUntilReady();
  expect(await createSnapshot(database)).toEqual(data);
  expect(database.store.getState()).toMatchObject({ hasRecoveryNotice: true, hasUnsavedChanges: true });
});

it('fails to open, instead of opening empty, if the replica cannot be read', async () => {
  const services = createDiskServices(wipeDatabase(disk));
  services.replicaStore.readFile = () => Promise.reject(new Error('I/O error'));
  await expect(createRuntime(services).waitUntilReady()).rejects.toThrow('I/O error');
  expect(services.keyValueStore.entries.size).toBe(0);
});

it('writes a failed update with the next one, and keeps two generations', async () => {
  const runtime = await launchTestRuntime(disk);
  const { replicaStore } = runtime.services;
  replicaStore.beforeWrite = rejectWrite;
  await moveFlight(runtime);
  expect(runtime.database.store.getState().hasUnsavedChanges).toBe(false);
  replicaStore.beforeWrite = null;
  for (const units of ['sm', 'nm', 'km']) await changeUnits(runtime, units);
  expect(await readDiskData(wipeDatabase(copyDiskImage(runtime.services)))).toEqual(
    await createSnapshot(runtime.database),
  );
  // Two indexes and the previous settings.
  expect(replicaStore.files.size).toBe(runtime.database.listDocumentNames().length + 3);
});

it('touches the replica neither at launch nor in flight', async () => {
  const services = createDiskServices(disk);
  const spies = ['listFiles', 'readFile', 'writeFile', 'removeFile'].map((name) =>
    jest.spyOn(services.replicaStore, name),
  );
  const countReplicaCalls = () => spies.flatMap((spy) => spy.mock.calls).length;
  const { airfields, recorder, waitUntilReady } = createRuntime(services);
  await waitUntilReady();
  await airfields.loadIndex();
  expect(countReplicaCalls()).toBe(0);

  await recorder.startRecording(aircraft.id);
  await flushPromises();
  const callCount = countReplicaCalls();
  const { fixes, blockOnMs } = createCircuitScenario({
    startTimeMs: DEFAULT_START_TIME_MS,
    touchAndGoCount: 1,
  });
  await services.location.replayFixes(
    fixes.filter(({ timestamp }) => timestamp <= blockOnMs),
    5,
  );
  expect(getFlightState(recorder.store.getState().recording)).toBe('taxiIn');
  expect(countReplicaCalls()).toBe(callCount);
});
