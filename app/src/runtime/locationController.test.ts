import { flushPromises } from '@chockmark/test/fakes/flushPromises';
import { DEFAULT_START_TIME_MS } from '@chockmark/test/fakes/manualClock';
import { startTestRecording } from '@chockmark/test/recording/recorderHarness';
import { createCircuitScenario } from '@chockmark/test/scenarios/scenarios';

it('records again on return to the foreground after access was granted in the system settings', async () => {
  const harness = await startTestRecording();
  const { appVisibility, location } = harness.services;
  location.access = 'denied';
  await harness.runtime.location.setRecording(true);

  appVisibility.setVisible(false);
  location.access = 'granted';
  appVisibility.setVisible(true);
  await flushPromises();
  const { fixes } = createCircuitScenario({ startTimeMs: DEFAULT_START_TIME_MS, touchAndGoCount: 0 });
  await location.replayFixes(fixes, 30);

  expect(await harness.readLoggedFlights()).toMatchObject([{ landingCount: 1 }]);
});
