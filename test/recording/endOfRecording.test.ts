import { getDestination } from '@chockmark/core/geo/position';
import { replayFixes } from '@chockmark/core/recording/replayFixes';
import { MS_PER_HOUR } from '@chockmark/core/time/units';
import { SCENARIO_CONTEXT } from '@chockmark/test/scenarios/detectionResults';
import { EDMA } from '@chockmark/test/scenarios/scenarioAirfields';
import { createParkedAircraft, flyLeg } from '@chockmark/test/scenarios/scenarios';

import { startTestRecording } from './recorderHarness';

/** Returns a recording, and a day whose first leg is flown but not yet replayed. */
async function startDay() {
  const harness = await startTestRecording();
  const day = createParkedAircraft({ startTimeMs: harness.services.clock.getNowMs() });
  day.taxiToRunway().flyTakeOff().flyCircuit().flyFullStop().taxiToParking(480);
  return { harness, day };
}

const selectSparseFixes = (fixes) => fixes.filter((_fix, index) => index % 4 === 0);

describe('a local flight that lies wholly in a gap', () => {
  /** Appends that flight to `day`, and returns the predicate of the fixes outside the gap. */
  function flyInGap(day) {
    const gapStartMs = day.taxiToRunway().current.timeMs;
    day.flyTakeOff().flyCircuit().flyTouchAndGo().flyCircuit().flyFullStop().stopFor(1800);
    const gapEndMs = day.current.timeMs;
    day.stopFor(200);
    return ({ timestamp }) => timestamp <= gapStartMs || timestamp >= gapEndMs;
  }

  it('marks the next flight', async () => {
    const { day } = await startDay();
    const isRecorded = flyInGap(day);

    expect(replayFixes(flyLeg(day, null).fixes.filter(isRecorded), SCENARIO_CONTEXT).flights).toMatchObject([
      { reviewReasons: [] },
      { reviewReasons: ['recording-gap'] },
    ]);
  });

  it.each([
    [undefined, [1, 0]],
    [false, [1]],
  ])(
    'raises a question, and with keepsUnflownLeg %s logs the landings %j',
    async (keepsUnflownLeg, expectedCounts) => {
      const { harness, day } = await startDay();
      const isRecorded = flyInGap(day);
      await harness.services.location.replayFixes(selectSparseFixes(day.fixes.filter(isRecorded)));

      expect(await harness.recorder.findEndQuestion()).toBe('unflown');
      const flights = await harness.recorder.endRecording({ keepsUnflownLeg });
      expect(flights.map(({ landingCount }) => landingCount)).toEqual(expectedCounts);
    },
  );
});

it('asks before it ends a second leg in the air, even if that could still be a drive', async () => {
  const { harness, day } = await startDay();
  day
    .taxiToRunway()
    .moveFor(18, { speedKt: 60, courseDeg: 70 })
    .moveFor(15, { altitudeFt: EDMA.elevationFt + 120 })
    .moveFor(180);
  await harness.services.location.replayFixes(selectSparseFixes(day.fixes));

  expect(await harness.recorder.findEndQuestion()).toBe('airborne');
});

it('does not stop an aircraft that is taxiing when the app is reopened after 4 hours', async () => {
  const { harness: firstLaunch, day } = await startDay();
  await firstLaunch.services.location.replayFixes(selectSparseFixes(day.fixes));
  const harness = await firstLaunch.relaunchApp(4 * MS_PER_HOUR);
  const { fixes } = createParkedAircraft({
    startTimeMs: harness.services.clock.getNowMs(),
    departure: { ...EDMA, ...getDestination(day.current, 0, 0.01) },
  }).taxiToRunway();
  await harness.services.location.replayFixes(fixes.slice(24));

  expect(harness.getRecording()).not.toBeNull();
});
