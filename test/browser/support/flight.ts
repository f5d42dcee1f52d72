import { createManualClock, DEFAULT_START_TIME_MS } from '@chockmark/test/fakes/manualClock';
import { createMemoryKeyValueStore } from '@chockmark/test/fakes/memoryKeyValueStore';
import type { Scenario } from '@chockmark/test/scenarios/flightBuilder';
import { createTestAircraft, type SeedData } from '@chockmark/test/storage/seedDatabase';
import type { Page } from '@playwright/test';

import { readFlights } from '@/storage/flightRepository';
import { createDatabase } from '@/storage/openDatabase';
import { expect, getButton, launchApp, pressButton } from './app';
import { callSimulator } from './simulator';

/** The simulator starts a track at the next whole second, so with this start a scenario's times are the app's. */
export const SCENARIO_OPTIONS = { startTimeMs: DEFAULT_START_TIME_MS + 1000 };

/** Launches the app, by default with D-ABCD, starts a flight, and loads the track of `scenario`. */
export async function launchFlight(
  page: Page,
  { scenario, ...seedData }: SeedData & { scenario?: Scenario } = {},
) {
  await launchApp(page, { aircraft: [createTestAircraft()], ...seedData });
  if (scenario) await callSimulator(page, 'loadFixes', scenario.fixes);
  await pressButton(page, /^Start flight/);
  await expect(getButton(page, 'End flight')).toBeVisible();
}

/** Plays the track until the simulated clock reads `timeMs`. */
export async function advanceTo(page: Page, timeMs: number) {
  const { nowMs } = await callSimulator(page, 'getState');
  await callSimulator(page, 'advance', timeMs - nowMs);
}

export function getChecklist(page: Page, title: string) {
  return page.getByRole('region', { name: title, exact: true });
}

export async function chooseChecklist(page: Page, title: string) {
  await pressButton(page, /choose another checklist$/);
  await page.getByRole('radio', { name: title, exact: true }).click();
}

/** Returns the log as the next launch would read it, newest entry first. */
export async function readStoredFlights(page: Page) {
  const entries = await page.evaluate(() => Object.entries<string>(localStorage));
  const database = createDatabase(createMemoryKeyValueStore(entries), createManualClock());
  await database.loadManifest();
  return readFlights(database);
}
