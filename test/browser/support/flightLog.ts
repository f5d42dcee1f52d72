import type { SeedData } from '@chockmark/test/storage/seedDatabase';
import type { Page } from '@playwright/test';

import { expect, getField, getGroup, getHeading, launchApp, openTab, pressButton } from './app';

export async function launchLog(page: Page, seedData: SeedData = {}) {
  await launchApp(page, seedData);
  await openTab(page, 'Log');
}

export async function fillFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) await getField(page, label).fill(text);
}

/** Checks the stat cards of the log or of an entry, such as `{ Block: '1:10' }`. */
export async function expectStats(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await expect(getGroup(page, label)).toHaveText(label + value);
}

/** Saves the open entry and waits for the log. */
export async function saveOpenFlight(page: Page) {
  await pressButton(page, 'Save');
  await expect(getHeading(page, 'Flight log')).toBeVisible();
}
