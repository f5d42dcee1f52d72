import { getSampleAgeMs } from '@chockmark/core/recording/recordingState';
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

it.each([30_000, 3_600_000])(
  'takes live fixes as current with a system clock %d ms ahead',
  async (offsetMs) => {
    const harness = await startTestRecording();
    const { clock, location } = harness.services;
    for (const fix of createCircuitScenario({ startTimeMs: DEFAULT_START_TIME_MS }).fixes.slice(0, 5)) {
      clock.setNowMs(fix.timestamp + offsetMs);
      await location.deliverFixes([fix]);
    }

    expect(harness.runtime.location.store.getState().latestFix.timestamp).toBe(clock.getNowMs());
    expect(getSampleAgeMs(harness.getRecording(), clock.getNowMs())).toBe(0);
  },
);
