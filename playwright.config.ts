import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

import { getChromiumLaunchOptions } from './test/browser/support/chromium';

const MAX_WORKER_COUNT = 4;

const port = Number(process.env.BROWSER_TEST_PORT ?? 8090);
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  // `npm run test:browser` exports the dev entry to dev/dist first.
  webServer: {
    command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${port}`,
    cwd: __dirname,
    url: baseURL,
  },
});
