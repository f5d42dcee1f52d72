import { MS_PER_MINUTE } from '@chockmark/core/time/units';
import { flushPromises } from '@chockmark/test/fakes/flushPromises';
import { DEFAULT_START_TIME_MS } from '@chockmark/test/fakes/manualClock';
import { startTestRecording } from '@chockmark/test/recording/recorderHarness';
import { EDMQ } from '@chockmark/test/scenarios/scenarioAirfields';
import { createCrossCountryScenario } from '@chockmark/test/scenarios/scenarios';

import { updateSettings } from '@/storage/settingsRepository';

const UTTERANCE_MS = 2000;

it('notifies of each checklist behind another app, silently by default, until the flight ends', async () => {
  const { services, recorder } = await startTestRecording();
  expect(services.wakeLock.isHeld()).toBe(true);
  services.appVisibility.setVisible(false);
  const { fixes } = createCrossCountryScenario({ startTimeMs: DEFAULT_START_TIME_MS, arrival: EDMQ });
  await services.location.replayFixes(fixes, 5);
  const { delivered, displayed, pending } = services.notifications;
  expect(delivered.map(({ title }) => title)).toEqual([
    'After take-off',
    'Cruise',
    'Before landing',
    'After landing',
  ]);
  expect(services.speech.spokenTexts).toEqual([]);

  services.appVisibility.setVisible(true);
  await recorder.restartTankTimer();
  await recorder.endRecording();
  expect([displayed.size, pending.size, services.wakeLock.isHeld()]).toEqual([0, 0, false]);
});

describe('tank reminder', () => {
  it('vibrates until acknowledged, also after a relaunch, but not during an emergency', async () => {
    const firstLaunch = await startTestRecording();
    await firstLaunch.recorder.restartTankTimer();
    await firstLaunch.advanceTime(30 * MS_PER_MINUTE - 1);
    expect(firstLaunch.services.haptics.vibrations.length).toBe(0);

    const harness = await firstLaunch.relaunchApp(1);
    await harness.advanceTime(3000);
    expect(harness.services.haptics.vibrations.length).toBe(2);
    harness.emergencyStore.setState({ isOpen: true });
    await harness.advanceTime(3000);
    harness.emergencyStore.setState({ isOpen: false });
    await harness.advanceTime(3000);
    await harness.recorder.acknowledgeTankReminder();
    await harness.advanceTime(3000);
    expect(harness.services.haptics.vibrations.length).toBe(3);
  });

  it('notifies once per interval without acknowledgement, until the timer is switched off', async () => {
    const harness = await startTestRecording();
    const { notifications, appVisibility } = harness.services;
    await harness.recorder.restartTankTimer();
    appVisibility.setVisible(false);
    for (let index = 0; index < 30; index++) await harness.advanceTime(10 * MS_PER_MINUTE);
    expect([notifications.delivered.length, notifications.displayed.size]).toEqual([10, 1]);

    await harness.runtime.database.runTransaction((transaction) =>
      updateSettings(transaction, { timerMode: 'off' }),
    );
    expect([notifications.pending.size, notifications.displayed.size]).toEqual([0, 0]);
  });
});

describe('read aloud', () => {
  async function startReading() {
    const harness = await startTestRecording({ settings: { readAloudEnabled: true } });
    const { speech } = harness.services;
    await flushPromises();
    expect(speech.spokenTexts.splice(0)[0]).toBe('Walkaround checklist');
    speech.utteranceDurationMs = UTTERANCE_MS;
    await harness.recorder.selectChecklist(harness.findChecklist('Before landing'));
    await harness.advanceTime(UTTERANCE_MS);
    expect(speech.spokenTexts.splice(0)).toEqual(['Before landing checklist', 'Seat belts: Fastened']);
    return harness;
  }

  it('pauses, resumes at the interrupted item, and repeats from the title', async () => {
    const harness = await startReading();
    const { reader } = harness.recorder;
    reader.pauseReading();
    await harness.advanceTime(UTTERANCE_MS);
    reader.resumeReading();
    reader.readChecklist(harness.findChecklist('Before landing'));
    await flushPromises();
    expect(harness.services.speech.spokenTexts).toEqual(['Seat belts: Fastened', 'Before landing checklist']);
  });

  it('is silent during an emergency, and then reads a checklist that came up meanwhile', async () => {
    const harness = await startReading();
    harness.emergencyStore.setState({ isOpen: true });
    await harness.recorder.recordManualEvent('take-off');
    await harness.advanceTime(UTTERANCE_MS);
    expect(harness.services.speech.spokenTexts).toEqual([]);
    harness.emergencyStore.setState({ isOpen: false });
    expect(harness.services.speech.spokenTexts).toEqual(['After take-off checklist']);
  });

  it('stops when the flight ends', async () => {
    const harness = await startReading();
    await harness.recorder.endRecording();
    await harness.advanceTime(UTTERANCE_MS);
    expect(harness.services.speech.spokenTexts).toEqual([]);
  });
});
