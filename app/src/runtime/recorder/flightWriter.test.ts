import { DEFAULT_START_TIME_MS } from '@chockmark/test/fakes/manualClock';
import { startTestFlight } from '@chockmark/test/recording/recorderHarness';
import { EDMA, EDMQ } from '@chockmark/test/scenarios/scenarioAirfields';
import { createDeparture } from '@chockmark/test/scenarios/scenarios';

import { mergeStoredFlights, splitStoredFlight } from '@/features/logbook/services/flightOperations';
import { aircraftDocument } from '@/storage/aircraftRepository';
import { readTrack } from '@/storage/trackRepository';

const taxiAgain = (flight) => flight.taxiToParking();
const flyAgain = (flight) => flight.taxiToRunway().flyTakeOff().flyCircuit().flyFullStop().taxiToParking();
const flyTo = (airfield) => (flight) =>
  flight.taxiToRunway().flyTakeOff().flyTo(airfield).flyFullStop().taxiToParking();

/** Logs one circuit, and returns a function that continues its track. */
async function logCircuit() {
  const harness = await startTestFlight();
  const flight = createDeparture({ startTimeMs: DEFAULT_START_TIME_MS }).flyCircuit().flyFullStop();
  let deliveredCount = 0;
  async function continueFlight(extendTrack) {
    const { fixes } = extendTrack(flight).buildScenario();
    await harness.services.location.replayFixes(fixes.slice(deliveredCount), 30);
    deliveredCount = fixes.length;
    return harness.readEntries();
  }
  const [entry] = await continueFlight(taxiAgain);
  return { harness, entry, continueFlight };
}

function addMinute(instant) {
  return new Date(Date.parse(instant) + 60_000).toISOString();
}

it('extends the entry of a reopened leg and replaces its track', async () => {
  const { harness, entry, continueFlight } = await logCircuit();
  const entries = await continueFlight(flyAgain);
  expect(entries).toMatchObject([{ id: entry.id, takeOff: entry.takeOff, landingCount: 2 }]);
  expect(entries[0].landing > entry.blockOn).toBe(true);
  expect(await harness.services.fileStore.listFiles('tracks')).toEqual([entries[0].trackPath]);
});

it('keeps edited fields and adds further landings to an edited count', async () => {
  const { harness, entry, continueFlight } = await logCircuit();
  const changes = { remarks: 'Check ride', tailNumber: 'D-EFGH', blockOff: addMinute(entry.blockOff) };
  await harness.changeFlight(entry, { ...changes, landingCount: 3 });
  const entries = await continueFlight(flyAgain);
  expect(entries).toMatchObject([{ ...changes, landingCount: 4, editedByHand: true }]);
  expect(entries[0].events).toHaveLength(4);
});

it('keeps an edited block-on and date when the aircraft only taxis again', async () => {
  const { harness, entry, continueFlight } = await logCircuit();
  const changes = { blockOn: addMinute(entry.blockOn), date: '2026-04-30' };
  await harness.changeFlight(entry, changes);
  expect(await continueFlight(taxiAgain)).toMatchObject([changes]);
});

it('logs further flying separately after the pilot has edited the arrival', async () => {
  const { harness, entry, continueFlight } = await logCircuit();
  await harness.changeFlight(entry, { blockOn: addMinute(entry.blockOn) });
  const [editedFlight] = await harness.readEntries();
  await continueFlight(flyAgain);
  const entries = await continueFlight(flyAgain);
  expect(entries).toMatchObject([editedFlight, { depIdent: 'EDMA', arrIdent: 'EDMA', landingCount: 2 }]);
  const { blockOff, takeOff, landing, blockOn } = entries[1];
  const times = [editedFlight.blockOn, blockOff, takeOff, landing, blockOn];
  expect(times).toEqual([...new Set(times)].sort());
});

it('keeps the stored track of a reopened leg if the recording file is lost', async () => {
  const { harness, entry, continueFlight } = await logCircuit();
  const { services } = harness;
  const earlierPoints = await readTrack(services, entry.trackPath);
  for (const path of await services.fileStore.listFiles('recordings'))
    await services.fileStore.removeFile(path);
  const [{ trackPath }] = await continueFlight(flyAgain);
  const points = await readTrack(services, trackPath);
  expect(points.slice(0, earlierPoints.length)).toEqual(earlierPoints);
  expect(points.length).toBeGreaterThan(earlierPoints.length);
});

it('does not restore a deleted entry, but logs further flying', async () => {
  const { harness, entry, continueFlight } = await logCircuit();
  await harness.changeFlight(entry, null);
  expect(await continueFlight(taxiAgain)).toEqual([]);
  expect(await continueFlight(flyAgain)).toMatchObject([{ landingCount: 1 }]);
});

it('logs a new leg after a long stop, also if the aircraft has been deleted', async () => {
  const { harness, entry, continueFlight } = await logCircuit();
  await harness.runtime.database.runTransaction((transaction) =>
    transaction.writeRecords(aircraftDocument, []),
  );
  expect(await continueFlight((flight) => flyAgain(flight.stopFor(900)))).toMatchObject([
    entry,
    { tailNumber: 'D-ABCD', landingCount: 1, reviewReasons: ['aircraft-unconfirmed'] },
  ]);
});

it('continues the second part of a split entry, with its own route, distance and track', async () => {
  const { harness, entry, continueFlight } = await logCircuit();
  await continueFlight(flyTo(EDMQ));
  await splitStoredFlight(harness.runtime, entry, 1);
  const [first, second] = await harness.readEntries();
  const earlierPoints = await readTrack(harness.services, second.trackPath);

  const entries = await continueFlight(flyTo(EDMA));
  expect(entries).toMatchObject([
    first,
    { blockOff: second.blockOff, viaIdents: ['EDMQ'], arrIdent: 'EDMA', landingCount: 2 },
  ]);
  expect(entries[1].distanceNm).toBeGreaterThan(second.distanceNm + 15);
  const points = await readTrack(harness.services, entries[1].trackPath);
  expect(points.slice(0, earlierPoints.length)).toEqual(earlierPoints);
  expect(await harness.recorder.endRecording()).toMatchObject({ id: second.id });
});

it('ends the recording at the entry into which its last leg was merged', async () => {
  const { harness, entry, continueFlight } = await logCircuit();
  const legs = await continueFlight((flight) => flyAgain(flight.stopFor(900)));
  await mergeStoredFlights(harness.runtime, legs, { includesStop: true });
  expect(await continueFlight(flyAgain)).toMatchObject([
    { id: entry.id, blockOff: entry.blockOff, landingCount: 3, reviewReasons: [] },
  ]);
  expect(await harness.recorder.endRecording()).toMatchObject({ id: entry.id });
});

it('asks for the departure of further flying from an unlisted airfield that the pilot has named', async () => {
  const { harness, continueFlight } = await logCircuit();
  const [entry] = await continueFlight(flyTo({ lat: 48.62, lon: 11.8, elevationFt: 1550 }));
  await harness.changeFlight(entry, { arrName: 'South Farm', reviewReasons: [] });
  expect(await continueFlight(flyTo(EDMA))).toMatchObject([
    { arrName: 'South Farm', reviewReasons: [] },
    { depIdent: null, arrIdent: 'EDMA', reviewReasons: ['unlisted-airfield'] },
  ]);
});
