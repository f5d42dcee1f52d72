import { type RealBackend, startRealBackend } from '@chockmark/test/server/realBackend';
import type { SeedData } from '@chockmark/test/storage/seedDatabase';
import type { Page } from '@playwright/test';

import { test as appTest, launchApp } from './app';
import { callSimulator } from './simulator';

/** Adds the `backend` fixture: the production server with its own database and SMTP listener. */
export const test = appTest.extend<{ backend: RealBackend }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern.
  backend: async ({}, runTest) => {
    const backend = await startRealBackend();
    await runTest(backend);
    await backend.stop();
  },
});

/** The backend URL survives a reload. */
export async function launchAppWithBackend(page: Page, backend: RealBackend, seedData?: SeedData) {
  await launchApp(page, seedData);
  await callSimulator(page, 'setBackendUrl', backend.url);
}

/** Unlike `context.setOffline`, this lets the page reload, as an installed app starts without a network. */
export function setAirplaneMode(page: Page, isEnabled: boolean) {
  return callSimulator(page, 'setSwitches', { isConnected: !isEnabled });
}

/** Refuses connections to `backend` while the phone stays online. Returns the function that restores them. */
export async function blockBackend(page: Page, backend: RealBackend) {
  const urlPattern = `${backend.url}/**`;
  await page.route(urlPattern, (route) => route.abort('connectionrefused'));
  return () => page.unroute(urlPattern);
}
