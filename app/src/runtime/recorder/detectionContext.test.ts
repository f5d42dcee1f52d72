import { DEFAULT_START_TIME_MS } from '@chockmark/test/fakes/manualClock';
import { startTestRecording } from '@chockmark/test/recording/recorderHarness';
import { createDeparture } from '@chockmark/test/scenarios/scenarios';

it.each([
  [{}, 0],
  [{ blockOnDurationS: 60 }, 1],
])('with the detection settings %j, 80 s at rest log %d flights', async (detectionOverrides, flightCount) => {
  const harness = await startTestRecording({ settings: { detectionOverrides } });
  const flight = createDeparture({ startTimeMs: DEFAULT_START_TIME_MS }).flyCircuit().flyFullStop();
  await harness.services.location.replayFixes(flight.taxiToParking(80).fixes, 30);

  expect(await harness.readLoggedFlights()).toHaveLength(flightCount);
});
