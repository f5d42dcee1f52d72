/** The fixtures stand for data on pilots' phones. If a test here fails, add a migration; never change a fixture. */

import { createPickedFile } from '@chockmark/test/fakes/fakeFileExchange';
import { createManualClock } from '@chockmark/test/fakes/manualClock';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { outboxDocument, readMailContent } from '@/features/mail/store/outboxRepository';
import { createRuntime } from '@/runtime/runtime';
import { createSnapshot } from '@/storage/snapshot';
import { readTrack } from '@/storage/trackRepository';
import storageFixture from './fixtures/storage-v1.json';
import { copyDiskImage, createDiskServices, launchPhone, restoreFile } from './testPhone';
import { VERSION_1_RECORDS } from './version1Records';

const fixtureDisk = {
  entries: new Map(Object.entries(storageFixture.entries)),
  files: new Map(
    Object.entries(storageFixture.files).map(([filePath, text]) => [filePath, Buffer.from(text)]),
  ),
};

async function expectVersion1Data(disk) {
  const { database, services } = await launchPhone(disk);
  const data = await createSnapshot(database);
  expect({ ...data, checklistsByAircraftId: Object.fromEntries(data.checklistsByAircraftId) }).toMatchObject(
    VERSION_1_RECORDS,
  );
  expect([...data.unreadableLinesByDocument]).toEqual([['flights/2026-03', ['{"id":"truncated","da']]]);
  expect(database.store.getState().subtotals).toMatchObject({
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
  const phone = await launchPhone();
  await restoreFile(
    phone,
    createPickedFile('backup.zip', readFileSync(path.join(__dirname, 'fixtures/backup-v1.zip'))),
  );
  await expectVersion1Data(copyDiskImage(phone.services));
});

describe('storage format version 1', () => {
  it('opens the records and files', () => expectVersion1Data(fixtureDisk));

  it('opens the outbox', async () => {
    const { database, services } = await launchPhone(fixtureDisk);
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
    expect(recorder.store.getState().run).toMatchObject({
      detector: { flightState: 'airborne' },
      progress: { position: { checklistId: 'seed-1' }, checkmarks: { 'seed-1': { itemIds: ['seed-3'] } } },
      tankTimer: { startMs: 1793523734167 },
    });

    await recorder.endFlight();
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
