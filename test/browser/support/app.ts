import { DEFAULT_START_TIME_MS } from '@chockmark/test/fakes/manualClock';
import { createSeededStore, type SeedData } from '@chockmark/test/storage/seedDatabase';
import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

export { expect };

/** Fails a test during which the page throws an uncaught error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await runTest(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

/**
 * Opens the app without the simulator panel, with the clock paused at `DEFAULT_START_TIME_MS`.
 * `seedData` is stored once, so a reload keeps later changes.
 */
export async function launchApp(page: Page, seedData: SeedData = {}) {
  const { entries } = await createSeededStore(seedData);
  await page.addInitScript(
    (seedEntries) => {
      if (window.origin === 'null' || localStorage.length > 0) return;
      for (const [key, value] of seedEntries) localStorage.setItem(key, value);
    },
    [...entries],
  );
  await relaunchApp(page);
}

/** Simulates a force-quit and a new launch. */
export async function relaunchApp(page: Page) {
  await page.goto(`/?simulator=hidden&startTime=${new Date(DEFAULT_START_TIME_MS).toISOString()}`);
  await expect(getButton(page, 'Emergency')).toBeVisible();
}

/** A string `name` must match exactly. */
export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getHeading(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('heading', { name, exact: true });
}

/** Returns a stat card or another labelled group of values. */
export function getGroup(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('group', { name, exact: true });
}

export function getField(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('textbox', { name, exact: true });
}

export async function pressButton(scope: Page | Locator, name: string | RegExp) {
  await getButton(scope, name).click();
}

export async function openTab(page: Page, name: 'Aircraft' | 'Nav' | 'Log' | 'Settings') {
  await page.getByRole('tab', { name }).click();
}
