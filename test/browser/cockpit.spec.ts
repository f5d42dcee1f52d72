import { MS_PER_HOUR, MS_PER_MINUTE } from '@chockmark/core/time/units';
import { CLUB_CHECKLISTS } from '@chockmark/test/checklists/clubChecklists';
import { createCircuitScenario } from '@chockmark/test/scenarios/scenarios';
import { createTestAircraft } from '@chockmark/test/storage/seedDatabase';

import { expect, getButton, launchApp, pressButton, relaunchApp, test } from './support/app';
import { advanceTo, chooseChecklist, getChecklist, launchFlight, SCENARIO_OPTIONS } from './support/flight';
import { callSimulator } from './support/simulator';

const CLUB_AIRCRAFT = [{ ...createTestAircraft({ lowWing: true }), checklists: CLUB_CHECKLISTS }];

function getCurrentItem(page) {
  return page.locator('[aria-current=step]');
}

test('Check stays in place, acts once on a double tap, and becomes Next; All done spares a star', async ({
  page,
}) => {
  await launchFlight(page, { aircraft: CLUB_AIRCRAFT });
  const expectedBox = await getButton(page, 'Check').boundingBox();
  await chooseChecklist(page, 'Approach');
  await getButton(page, 'Check').dblclick();
  await expect(getCurrentItem(page)).toContainText('Fuel pump');

  await getButton(page, 'All done').dblclick();
  await expect(getChecklist(page, 'Before landing')).toContainText('0 of 2');
  await pressButton(page, 'Undo');
  await expect(getChecklist(page, 'Approach')).toContainText('1 of 2');
  await pressButton(page, 'Check');
  await pressButton(page, 'All done');
  await relaunchApp(page);
  await expect(getCurrentItem(page)).toContainText('Gear');
  await pressButton(page, 'Check');
  expect(await getButton(page, 'Next, Final').boundingBox()).toEqual(expectedBox);
});

test('quick taps on different rows all count, and the list follows the keys, also from Nav', async ({
  page,
}) => {
  await launchFlight(page);
  const rows = page.getByRole('checkbox');
  await rows.first().click({ trial: true });
  const boxes = await Promise.all([0, 1, 2].map((index) => rows.nth(index).boundingBox()));
  for (const { y, height } of boxes) await page.touchscreen.tap(200, y + height / 2);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await pressButton(page, /^Nearest airfield/);
  for (let index = 0; index < 7; index++) await page.keyboard.press('PageDown');
  await pressButton(page, 'Back');
  await expect(getChecklist(page, 'Walkaround')).toContainText('10 of');
  await page.keyboard.press('PageDown');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(11);
  await expect(getCurrentItem(page)).toBeInViewport({ ratio: 1 });
});

test('with checkmarks off, the large button pages to the end of the list', async ({ page }) => {
  await launchFlight(page, { settings: { checkmarksEnabled: false } });
  await expect(getChecklist(page, 'Walkaround')).toContainText(/\d+ more below/);
  while (await getButton(page, 'More').isVisible()) await pressButton(page, 'More');
  await expect(getChecklist(page, 'Walkaround')).not.toContainText('more below');
  await pressButton(page, 'Next, Before start');
  await expect(getChecklist(page, 'Before start')).toBeVisible();
});

test('every window shows the last call, its item and all controls in full', async ({ page }) => {
  const scenario = createCircuitScenario(SCENARIO_OPTIONS);
  await launchFlight(page, { scenario, aircraft: CLUB_AIRCRAFT });
  await advanceTo(page, scenario.events[1].timeMs - 15_000);
  const banner = page.getByRole('alert').filter({ hasText: 'Gear is not checked' });
  const controls = ['Check', 'Emergency', /^Tank/, /^Previous/, /^Next/].map((name) => getButton(page, name));
  for (const [width, height, minFontSize] of [
    [320, 568, 18],
    [740, 360, 18],
    [390, 420, 18],
    [744, 1133, 26],
  ]) {
    await page.setViewportSize({ width, height });
    for (const element of [banner, getCurrentItem(page), ...controls])
      await expect(element).toBeInViewport({ ratio: 0.99 });
    await expect
      .poll(() => page.getByText('Mixture').evaluate((text) => parseFloat(getComputedStyle(text).fontSize)))
      .toBeGreaterThanOrEqual(minFontSize);
  }
  await pressButton(page, 'Check');
  await expect(banner).toBeHidden();
});

test('automatic appearance turns to night at the end of civil twilight', async ({ page }) => {
  await launchApp(page, { aircraft: [createTestAircraft()] });
  // On 2 May, the sun sets at Augsburg at 18:31 UTC, and civil twilight ends at 19:06.
  await callSimulator(page, 'skipTime', 10 * MS_PER_HOUR);
  await pressButton(page, /^Start flight/);
  for (const expectedColor of ['rgb(255, 255, 255)', 'rgb(31, 31, 31)']) {
    await callSimulator(page, 'advance', 5 * MS_PER_MINUTE);
    await expect(getChecklist(page, 'Walkaround')).toHaveCSS('background-color', expectedColor);
  }
});
