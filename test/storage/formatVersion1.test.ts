/** The fixtures stand for data on pilots' phones. If a test here fails, add a migration; never change a fixture. */

import { FORMAT_VERSION } from '@chockmark/core/migrations/migrateDocuments';
import { createPickedFile } from '@chockmark/test/fakes/fakeFileExchange';
import { createManualClock } from '@chockmark/test/fakes/manualClock';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { MANIFEST_KEY } from '@/constants/storageKeys';
import { outboxDocument, readMailContent } from '@/runtime/outbox/outboxRepository';
import { createRuntime } from '@/runtime/runtime';
import { selectMonthlyTotals } from '@/storage/flightRepository';
import { createDatabase, openDatabase } from '@/storage/openDatabase';
import { updateSettings } from '@/storage/settingsRepository';
import { createSnapshot } from '@/storage/snapshot';
import { readTrack } from '@/storage/trackRepository';
import storageFixture from './fixtures/storage-v1.json';
import {
  copyDiskImage,
  createDiskServices,
  launchTestRuntime,
  parseDiskFixture,
  restoreFile,
} from './testRuntime';
import { VERSION_1_RECORDS } from './version1Records';

const fixtureDisk = parseDiskFixture(storageFixture);

async function expectVersion1Data(disk) {
  const { database, services } = await launchTestRuntime(disk);
  const data = await createSnapshot(database);
  expect({ ...data, checklistsByAircraftId: Object.fromEntries(data.checklistsByAircraftId) }).toMatchObject(
    VERSION_1_RECORDS,
  );
  expect([...data.unreadableLinesByDocument]).toEqual([['flights/2026-03', ['{"id":"truncated","da']]]);
  expect(selectMonthlyTotals(database.store.getState())).toMatchObject({
    'flights/2026-10': { entryCount: 1, flightMinutes: 78, blockMinutes: 100, landingCount: 2 },
    'flights/2026-03': { entryCount: 1, missingFlightTimeCount: 1, missingBlockTimeCount: 1 },
  });
  expect(Buffer.from(await services.fileStore.readFile('photos/photo-1.jpg')).toString()).toBe('JPEG');
  expect(await readTrack(services, 'tracks/track-1.track')).toEqual([
    { timestamp: 1792253400000, lat: 48.3538, lon: 11.7861, altitudeM: 453 },
    { timestamp: 1792253405000, lat: 48.354, lon: 11.788, altitudeM: null },
  ]);
}

it('restores backup format version 1', async () => {
  const runtime = await launchTestRuntime();
  await restoreFile(
    runtime,
    createPickedFile('backup.zip', readFileSync(path.join(__dirname, 'fixtures/backup-v1.zip'))),
  );
  await expectVersion1Data(copyDiskImage(runtime.services));
});

describe('storage format version 1', () => {
  it('opens the records and files', () => expectVersion1Data(fixtureDisk));

  it('opens the outbox', async () => {
    const { database, services } = await launchTestRuntime(fixtureDisk);
    expect(await database.readRecords(outboxDocument)).toMatchObject([
      {
        id: 'id-1',
        to: 'pilot@example.com',
        flightCount: 1,
        firstDate: '2026-03-01',
        lastDate: '2026-03-01',
        status: 'queued',
        statusChangedAt: '2026-11-01T09:00:00.000Z',
        attemptCount: 0,
        failureMessage: null,
        idempotencyKey: 'id-2',
      },
    ]);
    expect(await readMailContent(services.fileStore, 'id-1')).toEqual({
      csv: 'Date,Tail number\r\n2026-03-01,N18CB',
      summary: '1 flight',
    });
  });

  it('continues the running flight, and logs it with its track', async () => {
    const services = createDiskServices(fixtureDisk, {
      clock: createManualClock(Date.parse('2026-11-01T09:03:00Z')),
    });
    const { database, recorder, waitUntilReady } = createRuntime(services);
    await waitUntilReady();
    expect(recorder.store.getState().recording).toMatchObject({
      detector: { airborne: expect.any(Object) },
      progress: { runner: { checklistId: 'seed-1', marks: { 'seed-1': { checked: ['seed-3'] } } } },
      tankTimer: { startMs: 1793523734167 },
    });

    await recorder.endRecording();
    const [flight] = (await createSnapshot(database)).flights;
    expect(flight).toMatchObject({
      tailNumber: 'D-EABC',
      depIdent: 'EDMA',
      blockOff: '2026-11-01T09:00:22.000Z',
      takeOff: '2026-11-01T09:02:14.167Z',
    });
    expect(await readTrack(services, flight.trackPath)).toContainEqual(
      expect.objectContaining({ timestamp: Date.parse('2026-11-01T09:02:00Z') }),
    );
  });
});

describe('migration from format version 1', () => {
  const getManifest = ({ entries }) => JSON.parse(entries.get(MANIFEST_KEY));
  const replaceManifest = (disk, text) => ({
    ...disk,
    entries: new Map(disk.entries).set(MANIFEST_KEY, text),
  });
  const getDocumentTexts = ({ entries }) =>
    [...entries].flatMap(([key, text]) => (key === MANIFEST_KEY ? [] : text)).sort();

  async function openDisk(disk, beforeWrite) {
    const services = createDiskServices(disk);
    services.keyValueStore.beforeWrite = () => beforeWrite?.(copyDiskImage(services));
    const database = createDatabase(services.keyValueStore, services.clock);
    await openDatabase(database);
    return { database, services, image: copyDiskImage(services) };
  }

  it('stamps the version, and writes nothing at the next launch', async () => {
    const { image } = await openDisk(fixtureDisk);
    expect(getManifest(image).formatVersion).toBe(FORMAT_VERSION);
    const beforeWrite = jest.fn();
    await openDisk(image, beforeWrite);
    expect(beforeWrite).not.toHaveBeenCalled();
  });

  it('rebuilds the monthly totals', async () => {
    const manifest = getManifest(fixtureDisk);
    manifest.documents['flights/2026-10'].summary = { entryCount: 99 };
    await expectVersion1Data(replaceManifest(fixtureDisk, JSON.stringify(manifest)));
  });

  it('gives the same documents after a crash at any write', async () => {
    const crashImages = [];
    const { image } = await openDisk(fixtureDisk, (crashImage) => void crashImages.push(crashImage));
    expect(crashImages.length).toBeGreaterThan(fixtureDisk.entries.size);
    for (const crashImage of crashImages) {
      expect(getDocumentTexts((await openDisk(crashImage)).image)).toEqual(getDocumentTexts(image));
      await expectVersion1Data(crashImage);
    }
  });

  it('gives the same documents if the manifest is lost before or after it', async () => {
    const { image } = await openDisk(fixtureDisk);
    for (const disk of [fixtureDisk, image]) {
      expect(getDocumentTexts((await openDisk(replaceManifest(disk, '{'))).image)).toEqual(
        getDocumentTexts(image),
      );
    }
  });

  it('opens on a full disk, and is stored with the next change', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const { database, services, image } = await openDisk(fixtureDisk, () => {
      throw new Error('database or disk is full');
    });
    expect(image.entries).toEqual(fixtureDisk.entries);
    expect((await createSnapshot(database)).flights).toMatchObject(VERSION_1_RECORDS.flights);

    services.keyValueStore.beforeWrite = null;
    await database.runTransaction((transaction) => updateSettings(transaction, {}));
    expect(getManifest(copyDiskImage(services)).formatVersion).toBe(FORMAT_VERSION);
    await expectVersion1Data(copyDiskImage(services));
  });
});
