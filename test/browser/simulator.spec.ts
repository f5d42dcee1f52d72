import { expect, getButton, pressButton, test } from './support/app';
import { launchFlight } from './support/flight';
import { callSimulator } from './support/simulator';

test('the panel beside the app plays a scenario, pauses, and keeps its state across a reload', async ({
  page,
}) => {
  // No backend runs in this test.
  await page.route('**/dev/mail', (route) => route.abort());
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');
  await pressButton(page, 'Circuits');
  await pressButton(page, 'Play');
  await expect
    .poll(async () => (await callSimulator(page, 'getState')).playback.elapsedMs)
    .toBeGreaterThan(0);
  await pressButton(page, 'Pause');
  await expect(getButton(page, 'Play')).toBeVisible();
  await page.getByLabel('GPS lost').check();
  const { nowMs, playback } = await callSimulator(page, 'getState');

  await page.reload();
  await expect(page.getByLabel('GPS lost')).toBeChecked();
  await expect(getButton(page, 'Circuits')).toHaveAttribute('aria-pressed', 'true');
  expect(await callSimulator(page, 'getState')).toMatchObject({ nowMs, playback });
  expect(await page.frames()[1].evaluate(() => window.innerWidth)).toBe(390);
});

test('the panel presses the buttons of a notification', async ({ page }) => {
  await launchFlight(page);
  await page.route('**/dev/mail', (route) => route.abort());
  await page.evaluate(() => sessionStorage.clear());
  await page.goto('/');
  await pressButton(page, 'Show simulator');
  await page.getByLabel('App in front').uncheck();
  await pressButton(page.getByRole('article', { name: 'Walkaround · 0 of' }), 'Check');
  await expect(page.getByRole('article', { name: 'Walkaround · 1 of' })).toBeVisible();
});

test('a narrow window collapses the panel to a handle below the app', async ({ page }) => {
  await page.goto('/');
  const handleBox = await getButton(page, 'Show simulator').boundingBox();
  expect(await page.locator('#root').boundingBox()).toEqual({ x: 0, y: 0, width: 390, height: handleBox!.y });
  await expect(page.getByRole('complementary', { name: 'Simulator' })).toBeHidden();
});

test('simulator=hidden gives the app the whole window, also after the URL has lost the parameter', async ({
  page,
}) => {
  await page.goto('/?simulator=hidden');
  await page.goto('/');
  expect(await page.locator('#root').boundingBox()).toMatchObject(page.viewportSize()!);
});
