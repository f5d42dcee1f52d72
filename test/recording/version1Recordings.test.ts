/** The fixture holds the storage that release a7dac52 left at moments of the day below, and of one with tapped times. */
import { replayFixes } from '@chockmark/core/recording/replayFixes';
import { createManualClock, DEFAULT_START_TIME_MS } from '@chockmark/test/fakes/manualClock';
import { SCENARIO_CONTEXT } from '@chockmark/test/scenarios/detectionResults';
import { EDMA, EDMQ } from '@chockmark/test/scenarios/scenarioAirfields';
import { createParkedAircraft, flyLeg } from '@chockmark/test/scenarios/scenarios';
import { createDiskServices } from '@chockmark/test/storage/testRuntime';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { RecorderHarness } from './recorderHarness';

const FIXTURES = JSON.parse(gunzipSync(readFileSync(require.resolve('./recordings-v1.json.gz'))).toString());

// Circuits, a hold of 5 minutes, a flight to EDMQ, a stop of 15 minutes, and the flight back.
const DAY = flyLeg(
  flyLeg(flyLeg(createParkedAircraft({ startTimeMs: DEFAULT_START_TIME_MS }), null, 300), EDMQ, 900),
  EDMA,
);

function summarizeFlight({
  depIdent,
  arrIdent,
  blockOff,
  takeOff,
  landing,
  blockOn,
  landingCount,
  distanceNm,
}) {
  const minutes = [blockOff, takeOff, landing, blockOn].map((time) => time?.slice(11, 16));
  return [depIdent, arrIdent, ...minutes, landingCount, Math.round(distanceNm)];
}

async function openFixture(name) {
  const { entries, nowMs } = FIXTURES[name];
  const disk = { entries: new Map(entries), files: new Map() };
  const harness = new RecorderHarness(createDiskServices(disk, { clock: createManualClock(nowMs) }));
  await harness.recorder.waitUntilRestored();
  return harness;
}

async function finishDay(name) {
  const harness = await openFixture(name);
  await harness.services.location.replayFixes(
    DAY.fixes.filter(({ timestamp }) => timestamp > FIXTURES[name].nowMs),
    60,
  );
  await harness.recorder.endRecording();
  return harness.readLoggedFlights();
}

describe('a recording of format version 1', () => {
  const expectedFlights = replayFixes(DAY.fixes, SCENARIO_CONTEXT).flights.map(summarizeFlight);

  it.each([
    'parked',
    'taxiing',
    'in the initial climb',
    'on final',
    'in a hold with a logged leg',
    'airborne again in that leg',
    'on block with a logged leg',
    'airborne in the next leg',
    'airborne with unlogged legs',
    'on block with unlogged legs',
  ])('that was stored %s finishes with the flights of the whole day', async (name) => {
    const flights = await finishDay(name);

    expect(flights.map(summarizeFlight)).toEqual(expectedFlights);
    expect(flights.map(({ reviewReasons }) => reviewReasons)).toEqual([[], ['aircraft-unconfirmed']]);
  });

  it('keeps the separate flights of a leg whose arrival the pilot had edited', async () => {
    expect(await finishDay('after an edited arrival')).toMatchObject([
      { arrName: 'Home', landingCount: 2 },
      { arrIdent: 'EDMQ', landingCount: 1, reviewReasons: [] },
      { arrIdent: 'EDMA', landingCount: 1 },
    ]);
  });

  it('keeps a landing that a gap has hidden blank', async () => {
    expect(await finishDay('after a gap')).toMatchObject([
      {
        arrIdent: 'EDMQ',
        landing: null,
        landingCount: 3,
        reviewReasons: ['landing-unobserved', 'block-on-unobserved'],
      },
      { depIdent: 'EDMQ', landingCount: 1 },
    ]);
  });

  it('continues tapped times', async () => {
    const harness = await openFixture('after a tapped take-off');
    for (const tapType of ['landing', 'block-on']) {
      await harness.advanceTime(600_000);
      await harness.recorder.recordTap(tapType);
    }

    expect((await harness.recorder.endRecording()).map(summarizeFlight)).toEqual([
      [null, null, '09:00', '09:10', '09:20', '09:30', 1, 0],
    ]);
  });
});
