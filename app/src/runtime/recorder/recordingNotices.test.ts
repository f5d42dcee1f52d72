import { getDestination } from '@chockmark/core/geo/position';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@chockmark/core/time/units';
import { flushPromises } from '@chockmark/test/fakes/flushPromises';
import { DEFAULT_START_TIME_MS } from '@chockmark/test/fakes/manualClock';
import { startTestRecording } from '@chockmark/test/recording/recorderHarness';
import { EDMA, EDMQ } from '@chockmark/test/scenarios/scenarioAirfields';
import { createParkedAircraft, driveTo, flyLeg } from '@chockmark/test/scenarios/scenarios';

const CRUISE_FIX_INDEX = 440;

const flyToEdmq = () => flyLeg(createParkedAircraft({ startTimeMs: DEFAULT_START_TIME_MS }), EDMQ, 480);
const listRecordingNotifications = (notifications) =>
  [...notifications].filter(({ id }) => id.startsWith('recording-'));

async function recordInBackground(fixes) {
  const harness = await startTestRecording();
  harness.services.appVisibility.setVisible(false);
  await harness.services.location.replayFixes(fixes, 20);
  await flushPromises();
  return harness;
}

/** Relaunches the app `delayMs` later, and delivers `fixes` from then on. */
async function relaunchWithFixes(harness, delayMs, fixes) {
  const relaunched = await harness.relaunchApp(delayMs);
  await relaunched.advanceTime(5000);
  const offsetMs = relaunched.services.clock.getNowMs() - fixes[0].timestamp;
  await relaunched.services.location.replayFixes(
    fixes.map((fix) => ({ ...fix, timestamp: fix.timestamp + offsetMs })),
    3,
  );
  return relaunched;
}

describe('the watchdog', () => {
  it('is due within 3 minutes of any moment in flight, and never fires while fixes arrive', async () => {
    const { fixes, events } = flyToEdmq().buildScenario();
    const { services } = await recordInBackground([]);
    for (let index = 0; index < fixes.length; index += 10) {
      await services.location.replayFixes(fixes.slice(index, index + 10), 10);
      const nowMs = services.clock.getNowMs();
      if (nowMs < events[0].timeMs || nowMs > events[1].timeMs) continue;
      expect(services.notifications.pending.get('recording-watchdog').timeMs - nowMs).toBeLessThan(
        3 * MS_PER_MINUTE,
      );
    }

    const { pending, delivered } = services.notifications;
    expect(listRecordingNotifications([...pending.values(), ...delivered])).toEqual([]);
  });
});

describe('road travel after a flight', () => {
  it('gives one notification, whose action ends the recording', async () => {
    const day = driveTo(flyToEdmq(), getDestination(EDMQ, 0, 3), 25).stopFor(300);
    const harness = await recordInBackground(driveTo(day, getDestination(EDMQ, 0, 6), 25).fixes);
    const { notifications } = harness.services;
    expect(listRecordingNotifications(notifications.delivered)).toMatchObject([{ title: 'Still recording' }]);
    expect(harness.getRecording()).not.toBeNull();

    notifications.pressAction('recording-on-road', 'end-flight');
    await flushPromises();
    expect(harness.getRecording()).toBeNull();
    expect(await harness.readLoggedFlights()).toMatchObject([{ reviewReasons: [] }]);
  });
});

describe('the automatic stop', () => {
  it('notifies the pilot and releases GPS', async () => {
    const { services } = await recordInBackground(
      flyToEdmq()
        .stopFor(10_500)
        .fixes.filter((_, index) => index % 5 === 0),
    );

    expect(services.location.getMode()).toBe('off');
    expect(services.notifications.pending.size).toBe(0);
    expect([...services.notifications.displayed.values()]).toMatchObject([{ title: 'Recording stopped' }]);
  });

  it('closes a flight that was left open for days at the first fixes on the ground', async () => {
    const { fixes } = flyToEdmq();
    const harness = await relaunchWithFixes(
      await recordInBackground(fixes.slice(0, CRUISE_FIX_INDEX)),
      3 * MS_PER_DAY,
      fixes.slice(-10),
    );

    expect(harness.recorder.store.getState()).toMatchObject({
      recording: null,
      automaticStop: { flights: [{ depIdent: 'EDMA', landing: null, blockOn: null, landingCount: 1 }] },
    });
  });

  it.each([{}, { speedMps: null }, { speedMps: 0 }])(
    'spares a relaunch in cruise 4 hours after block-on, with %j',
    async (changes) => {
      const day = flyToEdmq();
      const harness = await recordInBackground(day.fixes.slice());
      const cruiseIndex = day.fixes.length + CRUISE_FIX_INDEX;
      const fixes = flyLeg(day, EDMA)
        .fixes.slice(cruiseIndex)
        .map((fix) => ({ ...fix, ...changes }));
      const relaunched = await relaunchWithFixes(harness, 4 * MS_PER_HOUR, fixes);

      expect(await relaunched.readLoggedFlights()).toMatchObject([
        { arrIdent: 'EDMQ' },
        { depIdent: 'EDMQ', arrIdent: 'EDMA', takeOff: null },
      ]);
    },
  );
});
