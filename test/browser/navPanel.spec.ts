import { MS_PER_MINUTE } from '@chockmark/core/time/units';
import { createTestAircraft } from '@chockmark/test/storage/seedDatabase';

import {
  expect,
  getField,
  getGroup,
  launchApp,
  openTab,
  pressButton,
  relaunchApp,
  test,
} from './support/app';
import { expectUncovered, flyEastOfAugsburg, getLocationMode, SMALL_WINDOW_SIZES } from './support/navPanel';
import { callSimulator } from './support/simulator';

test('shows every value without a flight, and uses GPS only while visible', async ({ page }) => {
  await launchApp(page);
  await flyEastOfAugsburg(page);
  await expect(getGroup(page, 'Nearest airfield')).toContainText(
    /Augsburg\s*EDMA.*07\/25 · 1,594\sm asphalt · elev 1,516 ft/,
  );
  await expect(getGroup(page, 'Magnetic bearing')).toContainText('266°');
  await expect(getGroup(page, 'Distance')).toContainText('2.0 nm');
  await expect(getGroup(page, 'Ground speed')).toContainText('100 kt');
  await expect(getGroup(page, 'Magnetic track')).toContainText('086°');
  await expect(getGroup(page, 'GPS altitude')).toContainText('3,150 ft MSL');
  await expect(page.getByText('GPS ±5 m · vertical ±8 m')).toBeVisible();
  await expect(page.getByText("N 48°25.5' E 010°58.9' · 09:00 UTC")).toBeVisible();

  await openTab(page, 'Settings');
  await expect.poll(() => getLocationMode(page)).toBe('off');
  await page.getByRole('radio', { name: 'Statute' }).click();
  await openTab(page, 'Nav');
  await expect(getGroup(page, 'Distance')).toContainText('2.3 sm');
  await expect(getGroup(page, 'Ground speed')).toContainText('115 mph');
});

test('in flight, fits every window, derives a missing speed and track, and clears a reminder in place', async ({
  page,
}) => {
  await launchApp(page, { aircraft: [createTestAircraft({ lowWing: true })] });
  await pressButton(page, /^Start flight/);
  await pressButton(page, 'Start timer');
  await pressButton(page, 'Leave flight view');
  await flyEastOfAugsburg(page, { speedMps: null, courseDegTrue: null });
  await expect(getGroup(page, 'Ground speed')).toContainText('100 kt');
  await expect(getGroup(page, 'Magnetic track')).toContainText('086°');
  for (const windowSize of SMALL_WINDOW_SIZES) {
    await page.setViewportSize(windowSize);
    for (const name of ['Magnetic bearing', 'Distance', 'Ground speed', 'Magnetic track', 'GPS altitude'])
      await expectUncovered(getGroup(page, name));
    await expectUncovered(page.getByText('09:00 UTC'));
  }

  await callSimulator(page, 'advance', 30 * MS_PER_MINUTE);
  await expect(page.getByTestId('reminder-flash')).toBeVisible();
  await pressButton(page, /Switch tank/);
  await expect(page.getByTestId('reminder-flash')).toBeHidden();
  await expect(getGroup(page, 'Ground speed')).toBeVisible();
});

test('greys inaccurate values, drops stale ones, and explains missing access', async ({ page }) => {
  await launchApp(page);
  await flyEastOfAugsburg(page);
  await expect(page.getByText('100 kt')).toHaveCSS('color', 'rgb(31, 41, 55)');
  await callSimulator(page, 'setSwitches', { isAccuracyPoor: true });
  await callSimulator(page, 'advance', 1000);
  await expect(page.getByText('Poor GPS accuracy')).toBeVisible();
  await expect(page.getByText('100 kt')).toHaveCSS('color', 'rgb(107, 114, 128)');

  await callSimulator(page, 'setSwitches', { isGpsLost: true });
  await callSimulator(page, 'advance', 20_000);
  await expect(getGroup(page, 'Nearest airfield')).toContainText('Waiting for GPS');
  await expect(getGroup(page, 'Ground speed')).toContainText('– kt');

  await callSimulator(page, 'setSwitches', { locationAccess: 'approximate' });
  await expect(page.getByText('Precise location is off')).toBeVisible();
  await pressButton(page, 'Open settings');
  expect((await callSimulator(page, 'getState')).openedLinks).toEqual(['app-settings:']);
});

test('opens the chosen moving map without a route, and reports a missing app', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Nav');
  await pressButton(page, 'Open in moving map');
  await page.getByRole('radio', { name: 'ForeFlight' }).click();
  await pressButton(page, 'Back');
  await pressButton(page, 'Open in moving map');

  await callSimulator(page, 'setSwitches', { isMovingMapInstalled: false });
  await pressButton(page, 'Open in moving map');
  await expect(page.getByText('ForeFlight is not installed.')).toBeVisible();

  await callSimulator(page, 'setSwitches', { isMovingMapInstalled: true });
  await pressButton(page, 'Choose app');
  await page.getByRole('radio', { name: 'Custom link' }).click();
  await getField(page, 'Link').fill('my map');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Enter the link');
  await getField(page, 'Link').fill(' mymap:// ');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await pressButton(page, 'Open in moving map');
  expect((await callSimulator(page, 'getState')).openedLinks).toEqual(['foreflightmobile://', 'mymap://']);
});

test('validates, edits and restores a user airfield, which becomes the nearest one', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, 'My airfields');
  await pressButton(page, 'Add airfield');
  await getField(page, 'Code').fill('zzzz');
  await getField(page, 'Name').fill('Farm');
  await getField(page, 'Latitude').fill('91');
  await getField(page, 'Longitude').fill('10,99');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText(['ZZZZ is reserved', '90']);
  await getField(page, 'Code').fill('farm1');
  await getField(page, 'Latitude').fill('48 25 30 N');
  await pressButton(page, 'Save');

  await pressButton(page, 'Edit FARM1');
  await getField(page, 'Name').fill('North Farm');
  await pressButton(page, 'Save');
  await pressButton(page, 'Delete FARM1');
  await pressButton(page, 'Undo');
  await expect(page.getByText('FARM1 North Farm')).toBeVisible();

  await relaunchApp(page);
  await flyEastOfAugsburg(page);
  await expect(getGroup(page, 'Nearest airfield')).toContainText(/North Farm\s*FARM1.*No runway data/);
  await pressButton(page, 'Emergency');
  await expect(getGroup(page, 'Nearest airfield')).toContainText(/North Farm\s*No runway data/);
});
