import { CHECKLIST_PHASES, ITEM_KINDS } from '@chockmark/core/checklists/checklist';
import { REVIEW_REASONS } from '@chockmark/core/logbook/flight';
import fc from 'fast-check';

import { createRecordedLog } from './recordedLog';
import { createTestAircraft } from './seedDatabase';
import {
  copyDiskImage,
  createBackupFile,
  createDiskImage,
  editStoredDocument,
  launchTestRuntime,
  readDiskData,
  restoreFile,
} from './testRuntime';

const textArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('\uD83D', 'a\nb', '\uFEFF'));
const ZIP_SIGNATURES = Uint8Array.from([
  0x50, 0x4b, 3, 4, 0x50, 0x4b, 7, 8, 0x50, 0x4b, 1, 2, 0x50, 0x4b, 5, 6,
]);
const bytesArbitrary = fc.oneof(fc.uint8Array({ maxLength: 300, size: 'max' }), fc.constant(ZIP_SIGNATURES));
const createListArbitrary = (arbitrary) =>
  fc.uniqueArray(arbitrary, { selector: ({ id }) => id, maxLength: 6 });

const checklistArbitrary = fc.record({
  title: textArbitrary,
  phase: fc.constantFrom(...CHECKLIST_PHASES),
  items: fc.array(
    fc.record({ kind: fc.constantFrom(...ITEM_KINDS), challenge: textArbitrary, response: textArbitrary }),
    { maxLength: 3 },
  ),
});

const aircraftArbitrary = fc
  .record({
    id: fc.uuid(),
    tailNumber: fc.constantFrom('D-EABC', 'deabc', 'N18CB'),
    notes: textArbitrary,
    lowWing: fc.boolean(),
    manualNoticeAcknowledged: fc.boolean(),
    photoPath: fc.option(fc.uuid().map((id) => `photos/${id}.jpg`)),
    checklists: fc.array(checklistArbitrary, { maxLength: 3 }),
  })
  .map(createTestAircraft);

// Few distinct flights, so that flights with equal times occur.
const flightArbitrary = fc
  .tuple(
    fc.constantFrom(...createRecordedLog(200).filter((_, index) => index % 40 === 0)),
    fc.record({
      id: fc.uuid(),
      remarks: textArbitrary,
      manualBlockMinutes: fc.option(fc.nat(1440)),
      reviewReasons: fc.subarray([...REVIEW_REASONS]),
      trackPath: fc.option(fc.uuid().map((id) => `tracks/${id}.track`)),
    }),
  )
  .map(([flight, fields]) => ({ ...flight, ...fields }));

const airfieldArbitrary = fc
  .record({
    id: fc.uuid(),
    ident: fc.constantFrom('FARM', 'LAKE1'),
    name: textArbitrary,
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
    elevationFt: fc.option(fc.integer()),
  })
  .map((fields) => ({ ...fields, town: '', country: '', size: 'small', userAdded: true }));

const seedArbitrary = fc.record({
  aircraft: createListArbitrary(aircraftArbitrary),
  flights: createListArbitrary(flightArbitrary),
  userAirfields: createListArbitrary(airfieldArbitrary),
  settings: fc.record(
    {
      units: fc.constantFrom('nm', 'sm', 'km'),
      checkmarksEnabled: fc.boolean(),
      homeEmail: textArbitrary,
      baseFlightMinutes: fc.nat(),
      baseLandingCount: fc.nat(),
      detectionOverrides: fc.record({ takeOffSpeedKt: fc.nat(99) }, { noNullPrototype: true }),
      lastUsedAircraftId: fc.uuid(),
      introductionCompleted: fc.boolean(),
    },
    { requiredKeys: [] },
  ),
});

/** Inserts a quote into the first record of the documents that `damageIndexes` select. */
async function createCorruptDisk(seedData, fileContents, damageIndexes) {
  const paths = [...seedData.aircraft, ...seedData.flights].flatMap(
    (record) => record.photoPath ?? record.trackPath ?? [],
  );
  const files = new Map(paths.map((path, index) => [path, fileContents[index % fileContents.length]]));
  const disk = await createDiskImage(seedData, files);
  const names = (await launchTestRuntime(disk)).database.listDocumentNames();
  return damageIndexes.reduce(
    (corruptDisk, index) =>
      editStoredDocument(corruptDisk, names[index % names.length], (text) => `"${text}`),
    disk,
  );
}

it('restores a backup on an empty app as the identity, and changes nothing the second time', async () => {
  await fc.assert(
    fc.asyncProperty(
      seedArbitrary,
      fc.array(bytesArbitrary, { minLength: 1 }),
      fc.array(fc.nat(), { maxLength: 2 }),
      async (seedData, fileContents, damageIndexes) => {
        const disk = await createCorruptDisk(seedData, fileContents, damageIndexes);
        const expectedData = await readDiskData(disk);
        const backupFile = await createBackupFile(await launchTestRuntime(disk));
        const runtime = await launchTestRuntime();

        await restoreFile(runtime, backupFile);
        expect(await readDiskData(copyDiskImage(runtime.services))).toEqual(expectedData);
        expect(runtime.services.fileStore.files).toEqual(disk.files);

        expect(await restoreFile(runtime, backupFile)).toMatchObject({ hasChanges: false, differences: [] });
        expect(await readDiskData(copyDiskImage(runtime.services))).toEqual(expectedData);
      },
    ),
  );
});
