import type { GpsFix } from '@chockmark/core/geo/fix';
import type { Flight } from '@chockmark/core/logbook/flight';
import { getBlockMinutes, getFlightMinutes } from '@chockmark/core/logbook/flightTimes';
import { MS_PER_MINUTE } from '@chockmark/core/time/units';
import { writeGpx } from '@chockmark/core/tracks/gpx';
import { createPickedFile } from '@chockmark/test/fakes/fakeFileExchange';
import { createTestFlight, type TestFlightFields } from '@chockmark/test/logbook/testFlights';
import { EDMA, EDMQ } from '@chockmark/test/scenarios/scenarioAirfields';
import { createCircuitScenario, createDeparture } from '@chockmark/test/scenarios/scenarios';
import { createTestAircraft } from '@chockmark/test/storage/seedDatabase';
import { createDiskImage, launchTestRuntime, type TestRuntime } from '@chockmark/test/storage/testRuntime';

import { undoFlightChange } from '@/features/logbook/services/flightOperations';
import { assignAircraft, importTrackItems, previewTrackFiles } from '@/features/logbook/services/trackFiles';
import type { PickedFile } from '@/services/fileExchange';
import { readFlights } from '@/storage/flightRepository';
import { readTrack } from '@/storage/trackRepository';
import { writeGarminTrackCsv, writeSkyDemonKml } from './trackFileWriters';

const START_MS = Date.UTC(2026, 3, 20, 9);
const FLEET = [createTestAircraft(), createTestAircraft({ tailNumber: 'D-EFGH' })];
const CIRCUITS = createCircuitScenario({ startTimeMs: START_MS });

const createFile = (name: string, text: string) => createPickedFile(name, new TextEncoder().encode(text));
const createGpxFile = (fixes: GpsFix[], name = 'track.gpx') => createFile(name, writeGpx('', fixes));
const getInstant = (minutes: number) => new Date(START_MS + minutes * MS_PER_MINUTE).toISOString();
const createTypedFlight = (fields: TestFlightFields) =>
  createTestFlight({ date: '2026-04-20', depIdent: 'EDMA', ...fields });
const launchLog = async (...flights: Flight[]) =>
  launchTestRuntime(await createDiskImage({ aircraft: FLEET, flights }));

async function importFiles(runtime: TestRuntime, ...files: PickedFile[]) {
  const preview = await previewTrackFiles(runtime, files);
  const items = preview.items
    .filter(({ outcome }) => outcome === 'new' || outcome === 'completed')
    .map((item) => assignAircraft(item, { defaultAircraft: FLEET[0] }));
  const change = await importTrackItems(runtime, { ...preview, items });
  return {
    ...preview,
    change,
    outcomes: preview.items.map(({ outcome }) => outcome),
    log: await readFlights(runtime.database),
  };
}

it('adds a flight once, however many files and imports show it', async () => {
  const runtime = await launchLog();
  const files = [createGpxFile(CIRCUITS.fixes), createFile('track.kml', writeSkyDemonKml(CIRCUITS.fixes))];
  const { log } = await importFiles(runtime, ...files);

  expect(log).toMatchObject([{ tailNumber: 'D-ABCD', depIdent: 'EDMA', landingCount: 3, reviewReasons: [] }]);
  expect(await importFiles(runtime, ...files)).toMatchObject({ outcomes: ['logged'], log });
});

it('gives the same entry from the GPX file that it exports', async () => {
  const runtime = await launchLog();
  const [flight] = (await importFiles(runtime, createGpxFile(CIRCUITS.fixes))).log as [Flight];
  const exportedFile = createFile(
    '2026-04-20-D-EFGH-EDMA-EDMA.gpx',
    writeGpx('', (await readTrack(runtime.services, flight.trackPath))!),
  );
  const [copy] = (await importFiles(await launchLog(), exportedFile)).log as [Flight];

  expect(copy).toMatchObject({ tailNumber: 'D-EFGH', landingCount: 3, reviewReasons: [] });
  expect([getBlockMinutes(copy), getFlightMinutes(copy)]).toEqual([
    getBlockMinutes(flight),
    getFlightMinutes(flight),
  ]);
});

it('takes the tail number that a file states, and names the cause for each unusable file', async () => {
  const { log, rejectedFiles } = await importFiles(
    await launchLog(),
    createGpxFile(CIRCUITS.fixes.slice(0, 100), 'taxi.gpx'),
    createFile('log.csv', writeGarminTrackCsv(CIRCUITS.fixes, 'N662')),
    { ...createFile('huge.kml', ''), sizeBytes: 1e9 },
  );

  expect(log).toMatchObject([{ tailNumber: 'N662', aircraftId: null }]);
  expect(rejectedFiles).toEqual([
    { name: 'taxi.gpx', message: 'This track shows no flight: it has no take-off.' },
    { name: 'huge.kml', message: 'This file is too large: 1000 MB. The limit is 40 MB.' },
  ]);
});

it('completes a typed entry without changing what the pilot stated, and can undo that', async () => {
  const stated = { blockOff: getInstant(0), blockOn: getInstant(20), landingCount: 2, remarks: 'Gusty' };
  const runtime = await launchLog(createTypedFlight(stated));
  const { log, items, change } = await importFiles(runtime, createGpxFile(CIRCUITS.fixes));

  expect(items).toMatchObject([
    { addedValues: ['take-off time', 'landing time', 'arrival', 'track'], trackedLandingCount: 3 },
  ]);
  expect(log).toMatchObject([
    { ...stated, tailNumber: 'D-EABC', arrIdent: 'EDMA', takeOff: expect.any(String) },
  ]);
  await undoFlightChange(runtime, change);
  expect(await readFlights(runtime.database)).toEqual([createTypedFlight(stated)]);
});

it.each([
  ['ended in the air', CIRCUITS.fixes.slice(0, 500)],
  ['began in the air', CIRCUITS.fixes.slice(500)],
  ['missed a landing', [...CIRCUITS.fixes.slice(0, 500), ...CIRCUITS.fixes.slice(760)]],
])('completes a recording that %s', async (_description, recordedFixes) => {
  const runtime = await launchLog();
  const [partial] = (await importFiles(runtime, createGpxFile(recordedFixes))).log;
  const { log } = await importFiles(runtime, createGpxFile(CIRCUITS.fixes));
  const points = await readTrack(runtime.services, log[0]!.trackPath);

  expect(partial?.landingCount).toBeLessThan(3);
  expect(log).toMatchObject([{ id: partial!.id, landingCount: 3, reviewReasons: [] }]);
  for (const { timeMs } of CIRCUITS.events)
    expect(points!.some(({ timestamp }) => Math.abs(timestamp - timeMs) < 5000)).toBe(true);
});

describe('a return trip', () => {
  const { fixes } = createDeparture({ startTimeMs: START_MS })
    .flyTo(EDMQ)
    .flyFullStop()
    .taxiToParking(2400)
    .taxiToRunway()
    .flyTakeOff()
    .flyTo(EDMA)
    .flyFullStop()
    .taxiToParking();

  it('completes one entry without clock times that holds both legs', async () => {
    const typed = createTypedFlight({ arrIdent: 'EDMA', manualBlockMinutes: 42, landingCount: 2 });
    const { log } = await importFiles(await launchLog(typed), createGpxFile(fixes));

    expect(log).toMatchObject([{ manualBlockMinutes: 42, viaIdents: ['EDMQ'] }]);
    expect(getFlightMinutes(log[0]!)).toBeLessThan(42);
  });

  it('adds only the leg that is missing', async () => {
    const typed = createTypedFlight({ arrIdent: 'EDMQ', manualBlockMinutes: 18 });
    expect((await importFiles(await launchLog(typed), createGpxFile(fixes))).outcomes).toEqual([
      'completed',
      'new',
    ]);
  });
});

it('offers an entry whose local times were typed as UTC as a likely duplicate', async () => {
  const runtime = await launchLog(
    createTypedFlight({ arrIdent: 'EDMA', blockOff: getInstant(120), blockOn: getInstant(140) }),
  );
  runtime.services.clock.getUtcOffsetMinutes = () => 120;
  expect((await importFiles(runtime, createGpxFile(CIRCUITS.fixes))).outcomes).toEqual(['likely-duplicate']);
});

it('stops when it is cancelled, and refuses a preview that the log has outdated', async () => {
  const runtime = await launchLog();
  const files = [createGpxFile(CIRCUITS.fixes)];
  await expect(
    previewTrackFiles(runtime, files, () => Promise.reject(new Error('cancelled'))),
  ).rejects.toThrow('cancelled');

  const preview = await importFiles(runtime, ...files);
  await expect(importTrackItems(runtime, preview)).rejects.toThrow('The log has changed');
});
