import { isLandingEvent } from '@chockmark/core/logbook/logbookDetailsValues';
import { getFlightTotals, sumTotals } from '@chockmark/core/logbook/totals';
import { getLegs } from '@chockmark/core/recording/legs';
import { MS_PER_DAY, MS_PER_MINUTE } from '@chockmark/core/time/units';
import { startFakeBackend } from '@chockmark/dev/backend/startFakeBackend';
import { createManualClock } from '@chockmark/test/fakes/manualClock';
import { createMemoryKeyValueStore } from '@chockmark/test/fakes/memoryKeyValueStore';
import { createRecordedFlight } from '@chockmark/test/logbook/editedFlights';
import { createTestAircraft } from '@chockmark/test/storage/seedDatabase';
import type { Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';

import { recordingDocument } from '@/runtime/recorder/recordingPersistence';
import { readFlights, selectMonthlyTotals } from '@/storage/flightRepository';
import { createDatabase } from '@/storage/openDatabase';
import { expect, launchApp, pressButton, test } from './support/app';
import { generateActions, reloadApp } from './support/randomActions';
import { installTimerControl, settlePage } from './support/randomActionsTimers';
import { callSimulator } from './support/simulator';

/** For example `RANDOM_ACTIONS_SEED=2,3,4 RANDOM_ACTIONS_COUNT=300 npx playwright test randomActions`. */
const SEEDS = (process.env.RANDOM_ACTIONS_SEED ?? '1').split(',').map(Number);
const ACTION_COUNT = Number(process.env.RANDOM_ACTIONS_COUNT ?? 150);
const SEED_DATA = {
  aircraft: [createTestAircraft({ lowWing: true }), createTestAircraft({ tailNumber: 'D-EABC' })],
  flights: ['2026-04-30T23:40:00Z', '2026-05-01T08:00:00Z'].map(
    (blockOff) => createRecordedFlight(blockOff, ['touch-and-go', 'full-stop', 'take-off']).flight,
  ),
};
const FLIGHT_REMOVAL_PATTERN = /^tap (Delete|Merge|Undo)/;
const RECORDING_END_PATTERN = /^tap (End flight|Discard|Keep)$/;

function listLandingTimes({ events }) {
  return events.filter(isLandingEvent).flatMap(({ time }) => time ?? []);
}

/** Omits tapped landings, which the pilot can undo. */
function listRecordedLandingTimes({ detector }) {
  const timeline = detector.timeline.filter(({ type }) => type !== 'tap');
  return getLegs({ detector: { timeline } }).flownLegs.flatMap(({ flight }) => listLandingTimes(flight));
}

/** Returns what the next launch would read. */
async function readStoredState(page: Page) {
  const entries = await page.evaluate(() => Object.entries<string>(localStorage));
  const database = createDatabase(createMemoryKeyValueStore(entries), createManualClock());
  const [recording] = await database.readRecords(recordingDocument);
  const flights = await readFlights(database);
  return {
    recording,
    flights,
    totals: sumTotals(Object.values(selectMonthlyTotals(database.store.getState()))),
  };
}

/** Returns a function that checks the stored state against the one before `action`. */
function createStateChecker(page: Page) {
  const unloggedLandingTimes = new Set<string>();
  let previous = { recording: undefined, flights: [] };
  return async (action: string, mayEndRecording = RECORDING_END_PATTERN.test(action)) => {
    await settlePage(page);
    expect(await page.getByText(/Something went wrong|That did not work/).count(), 'error messages').toBe(0);
    const { recording, flights, totals } = await readStoredState(page);
    const ids = flights.map(({ id }) => id);
    expect(ids).toEqual([...new Set(ids)]);
    expect(totals).toEqual(sumTotals(flights.map(getFlightTotals)));
    if (!FLIGHT_REMOVAL_PATTERN.test(action))
      expect(
        previous.flights.filter(({ id }) => !ids.includes(id)),
        'lost flights',
      ).toEqual([]);
    if (previous.recording && !mayEndRecording)
      expect(recording?.id, 'running flight').toBe(previous.recording.id);

    const knownTimes = previous.recording ? listRecordedLandingTimes(previous.recording) : [];
    for (const time of recording ? listRecordedLandingTimes(recording) : []) {
      if (!knownTimes.includes(time)) unloggedLandingTimes.add(time);
    }
    for (const time of flights.flatMap(listLandingTimes)) unloggedLandingTimes.delete(time);
    if (!recording) expect([...unloggedLandingTimes], 'lost landings').toEqual([]);
    previous = { recording, flights };
    return recording;
  };
}

async function runRandomActions(page: Page, seed: number) {
  const backend = await startFakeBackend(0);
  const checkState = createStateChecker(page);
  const actionLog: string[] = [];
  // A listener keeps Chromium's file dialog closed.
  page.on('filechooser', () => undefined);
  try {
    await installTimerControl(page);
    await launchApp(page, SEED_DATA);
    await callSimulator(page, 'setBackendUrl', backend.url);
    await callSimulator(page, 'loadScenario', 'circuits');
    await pressButton(page, 'Start flight');
    await settlePage(page);
    await callSimulator(page, 'advance', 8 * MS_PER_MINUTE);
    expect(listRecordedLandingTimes(await checkState('start'))).toHaveLength(1);

    for (const [runAction, choice] of generateActions(seed, ACTION_COUNT)) {
      actionLog.push(await runAction(page, choice));
      await checkState(actionLog.at(-1));
    }

    // A recording that is still open stops after two minutes at rest, which logs its landings.
    await callSimulator(page, 'setSwitches', {
      isGpsLost: false,
      isAccuracyPoor: false,
      locationAccess: 'granted',
      isAppVisible: true,
    });
    // The timeout starts at the first fix.
    await callSimulator(page, 'advance', MS_PER_MINUTE);
    await callSimulator(page, 'skipTime', MS_PER_DAY);
    await reloadApp(page, 0);
    await callSimulator(page, 'advance', 3 * MS_PER_MINUTE);
    await expect.poll(() => checkState('expire', true)).toBeUndefined();
  } finally {
    const path = test.info().outputPath('actions.txt');
    await writeFile(path, actionLog.join('\n'));
    await test.info().attach('actions', { path });
    await backend.stop();
  }
}

for (const seed of SEEDS) {
  test(`random actions cause no error and lose no flight (seed ${seed})`, async ({ page }) => {
    test.slow();
    await runRandomActions(page, seed);
  });
}
