// `npm run generate:screenshots`: flies a simulated flight and writes the README's pictures.
import { MS_PER_MINUTE } from '@chockmark/core/time/units';
import {
  expect,
  getButton,
  launchApp,
  openTab,
  pressButton,
  test,
} from '@chockmark/test/browser/support/app';
import { callSimulator } from '@chockmark/test/browser/support/simulator';
import type { Page } from '@playwright/test';

const RIPPLE_DURATION_MS = 600;

async function captureScreenshot(page: Page, name: string) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(RIPPLE_DURATION_MS);
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}

test('writes docs/screenshots', async ({ page }) => {
  await launchApp(page);
  await Promise.all([page.waitForEvent('load'), page.evaluate('void window.simulator.loadDemoData()')]);
  await expect(getButton(page, /^Start flight/)).toBeVisible();
  await captureScreenshot(page, 'aircraft');

  await openTab(page, 'Log');
  await captureScreenshot(page, 'log');
  await getButton(page, /^Day sheet/)
    .first()
    .click();
  await captureScreenshot(page, 'day-sheet');
  await pressButton(page, 'Back');

  await openTab(page, 'Aircraft');
  await callSimulator(page, 'loadScenario', 'cross-country');
  await pressButton(page, /^Start flight/);
  await expect(getButton(page, 'End flight')).toBeVisible();
  await callSimulator(page, 'advance', 21 * MS_PER_MINUTE);
  await pressButton(page, 'Dismiss');
  for (let count = 0; count < 2; count++) await pressButton(page, 'Check');
  await captureScreenshot(page, 'flight');

  await pressButton(page, 'Emergency');
  await pressButton(page, 'Engine failure in flight');
  await pressButton(page, 'Check');
  await captureScreenshot(page, 'emergency');
  await pressButton(page, 'Back');

  await page.emulateMedia({ colorScheme: 'dark' });
  await pressButton(page, /^Nearest airfield/);
  await captureScreenshot(page, 'nav-night');
});
