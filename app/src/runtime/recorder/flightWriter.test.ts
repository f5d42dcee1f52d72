import { DEFAULT_START_TIME_MS } from '@chockmark/test/fakes/manualClock';
import { startTestRecording } from '@chockmark/test/recording/recorderHarness';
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
  const harness = await startTestRecording();
  const flight = createDeparture({ startTimeMs: DEFAULT_START_TIME_MS }).flyCircuit().flyFullStop();
  let deliveredCount = 0;
  async function continueFlight(extendTrack) {
    const { fixes } = extendTrack(flight).buildScenario();
    await harness.services.location.replayFixes(fixes.slice(deliveredCount), 30);
    deliveredCount = fixes.length;
    return harness.readLoggedFlights();
  }
  const [storedFlight] = await continueFlight(taxiAgain);
  return { harness, storedFlight, continueFlight };
}

function addMinute(instant) {
  return new Date(Date.parse(instant) + 60_000).toISOString();
}

it('extends the flight of a leg that continues after a hold and replaces its track', async () => {
  const { harness, storedFlight, continueFlight } = await logCircuit();
  const flights = await continueFlight(flyAgain);
  expect(flights).toMatchObject([{ id: storedFlight.id, takeOff: storedFlight.takeOff, landingCount: 2 }]);
  expect(flights[0].landing > storedFlight.blockOn).toBe(true);
  expect(await harness.services.fileStore.listFiles('tracks')).toEqual([flights[0].trackPath]);
});

it('keeps edited fields and adds further landings to an edited count', async () => {
  const { harness, storedFlight, continueFlight } = await logCircuit();
  const changes = { remarks: 'Check ride', tailNumber: 'D-EFGH', blockOff: addMinute(storedFlight.blockOff) };
  await harness.changeFlight(storedFlight, { ...changes, landingCount: 3 });
  const flights = await continueFlight(flyAgain);
  expect(flights).toMatchObject([{ ...changes, landingCount: 4, editedByHand: true }]);
  expect(flights[0].events).toHaveLength(4);
});

it('keeps an edited block-on and date when the aircraft only taxis again', async () => {
  const { harness, storedFlight, continueFlight } = await logCircuit();
  const changes = { blockOn: addMinute(storedFlight.blockOn), date: '2026-04-30' };
  await harness.changeFlight(storedFlight, changes);
  expect(await continueFlight(taxiAgain)).toMatchObject([changes]);
});

it('logs further flying separately after the pilot has edited the arrival', async () => {
  const { harness, storedFlight, continueFlight } = await logCircuit();
  await harness.changeFlight(storedFlight, { blockOn: addMinute(storedFlight.blockOn) });
  const [editedFlight] = await harness.readLoggedFlights();
  await continueFlight(flyAgain);
  const flights = await continueFlight(flyAgain);
  expect(flights).toMatchObject([editedFlight, { depIdent: 'EDMA', arrIdent: 'EDMA', landingCount: 2 }]);
  const { blockOff, takeOff, landing, blockOn } = flights[1];
  const times = [editedFlight.blockOn, blockOff, takeOff, landing, blockOn];
  expect(times).toEqual([...new Set(times)].sort());
});

it('keeps the stored track of a leg that continues after a hold if the recording file is lost', async () => {
  const { harness, storedFlight, continueFlight } = await logCircuit();
  const { services } = harness;
  const earlierPoints = await readTrack(services, storedFlight.trackPath);
  for (const path of await services.fileStore.listFiles('recordings'))
    await services.fileStore.removeFile(path);
  const [{ trackPath }] = await continueFlight(flyAgain);
  const points = await readTrack(services, trackPath);
  expect(points.slice(0, earlierPoints.length)).toEqual(earlierPoints);
  expect(points.length).toBeGreaterThan(earlierPoints.length);
});

it('does not restore a deleted flight, but logs further flying', async () => {
  const { harness, storedFlight, continueFlight } = await logCircuit();
  await harness.changeFlight(storedFlight, null);
  expect(await continueFlight(taxiAgain)).toEqual([]);
  expect(await continueFlight(flyAgain)).toMatchObject([{ landingCount: 1 }]);
});

it('logs a new leg after a long stop, also if the aircraft has been deleted', async () => {
  const { harness, storedFlight, continueFlight } = await logCircuit();
  await harness.runtime.database.runTransaction((transaction) =>
    transaction.writeRecords(aircraftDocument, []),
  );
  expect(await continueFlight((flight) => flyAgain(flight.stopFor(900)))).toMatchObject([
    storedFlight,
    { tailNumber: 'D-ABCD', landingCount: 1, reviewReasons: ['aircraft-unconfirmed'] },
  ]);
});

it('continues the second part of a split flight, with its own route, distance and track', async () => {
  const { harness, storedFlight, continueFlight } = await logCircuit();
  await continueFlight(flyTo(EDMQ));
  await splitStoredFlight(harness.runtime, storedFlight, 1);
  const [first, second] = await harness.readLoggedFlights();
  const earlierPoints = await readTrack(harness.services, second.trackPath);

  const flights = await continueFlight(flyTo(EDMA));
  expect(flights).toMatchObject([
    first,
    { blockOff: second.blockOff, viaIdents: ['EDMQ'], arrIdent: 'EDMA', landingCount: 2 },
  ]);
  expect(flights[1].distanceNm).toBeGreaterThan(second.distanceNm + 15);
  const points = await readTrack(harness.services, flights[1].trackPath);
  expect(points.slice(0, earlierPoints.length)).toEqual(earlierPoints);
  expect(await harness.recorder.endRecording()).toMatchObject([{ id: second.id }]);
});

it('ends the recording at the flight into which its last leg was merged', async () => {
  const { harness, storedFlight, continueFlight } = await logCircuit();
  const legs = await continueFlight((flight) => flyAgain(flight.stopFor(900)));
  await mergeStoredFlights(harness.runtime, legs, { includesStop: true });
  expect(await continueFlight(flyAgain)).toMatchObject([
    { id: storedFlight.id, blockOff: storedFlight.blockOff, landingCount: 3, reviewReasons: [] },
  ]);
  expect(await harness.recorder.endRecording()).toMatchObject([{ id: storedFlight.id }]);
});

it('asks for the departure of further flying from an unlisted airfield that the pilot has named', async () => {
  const { harness, continueFlight } = await logCircuit();
  const [storedFlight] = await continueFlight(flyTo({ lat: 48.62, lon: 11.8, elevationFt: 1550 }));
  await harness.changeFlight(storedFlight, { arrName: 'South Farm', reviewReasons: [] });
  expect(await continueFlight(flyTo(EDMA))).toMatchObject([
    { arrName: 'South Farm', reviewReasons: [] },
    { depIdent: null, arrIdent: 'EDMA', reviewReasons: ['unlisted-airfield', 'aircraft-unconfirmed'] },
  ]);
});

it('asks to confirm the aircraft once per recording', async () => {
  const { continueFlight } = await logCircuit();
  const flights = await continueFlight((flight) => flyAgain(flyAgain(flight.stopFor(400)).stopFor(400)));
  expect(flights.map(({ reviewReasons }) => reviewReasons)).toEqual([[], ['aircraft-unconfirmed'], []]);
});

it('corrects the flight after an undone block-on, and removes it once its take-off is undone', async () => {
  const harness = await startTestRecording();
  const recordTap = async (tapType) => {
    await harness.advanceTime(600_000);
    await harness.recorder.recordTap(tapType);
  };
  for (const tapType of ['take-off', 'landing', 'block-on']) await recordTap(tapType);
  await harness.recorder.undoTap();
  await recordTap('block-on');
  expect(await harness.readLoggedFlights()).toMatchObject([{ blockOn: '2026-05-02T09:40:00.000Z' }]);

  for (let count = 0; count < 3; count++) await harness.recorder.undoTap();
  expect(await harness.readLoggedFlights()).toEqual([]);
});
