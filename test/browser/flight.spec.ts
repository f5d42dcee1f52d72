import { createCrossCountryScenario } from '@chockmark/test/scenarios/scenarios';

import { expect, getButton, getGroup, getHeading, openTab, pressButton, test } from './support/app';
import { advanceTo, launchFlight, readStoredFlights, SCENARIO_OPTIONS } from './support/flight';
import { callSimulator } from './support/simulator';

test('an automatic switch reports unchecked items, moves no control and leaves an emergency alone', async ({
  page,
}) => {
  const scenario = createCrossCountryScenario(SCENARIO_OPTIONS);
  await launchFlight(page, { scenario, settings: { readAloudEnabled: true } });
  await pressButton(page, 'Check');
  const uncheckedCount = await page.getByRole('checkbox', { checked: false }).count();
  const readControlBoxes = () =>
    Promise.all(['Check', 'Emergency', /^Next/].map((name) => getButton(page, name).boundingBox()));
  const expectedBoxes = await readControlBoxes();

  await pressButton(page, 'Emergency');
  await pressButton(page, 'Engine fire');
  await advanceTo(page, scenario.events[0]!.timeMs + 40_000);
  await expect(getHeading(page, 'Engine fire')).toBeVisible();
  expect((await callSimulator(page, 'getState')).spokenTexts).not.toContain('After take-off checklist');

  await pressButton(page, 'Back');
  await expect(page.getByText(`${uncheckedCount} items left unchecked in Walkaround`)).toBeVisible();
  expect((await callSimulator(page, 'getState')).spokenTexts.at(-1)).toBe('After take-off checklist');
  expect(await readControlBoxes()).toEqual(expectedBoxes);
  await pressButton(page, 'Pause reading');
  await expect(getButton(page, 'Resume reading')).toBeVisible();

  await pressButton(page, /^Nearest airfield: EDMA/);
  await expect(getHeading(page, 'Nav')).toBeVisible();
});

test('permissions are requested with a reason, and a flight without a take-off can be discarded', async ({
  page,
}) => {
  await launchFlight(page);
  await callSimulator(page, 'setSwitches', {
    locationAccess: 'undetermined',
    notificationAccess: 'undetermined',
  });
  for (const reason of ['It logs your flight', 'They reach you']) {
    await pressButton(page.getByRole('status').filter({ hasText: reason }), 'Allow');
  }
  await expect(page.getByText('Waiting for GPS')).toBeVisible();
  await callSimulator(page, 'advance', 2000);
  await expect(page.getByText('Ready to record')).toBeVisible();
  await expect(getButton(page, 'Off block')).toBeHidden();

  await pressButton(page, 'End flight');
  await pressButton(page, 'Discard');
  await expect(getButton(page, /^Start flight/)).toBeVisible();
  expect(await readStoredFlights(page)).toEqual([]);
  expect(await callSimulator(page, 'getState')).toMatchObject({ locationMode: 'off', isWakeLockHeld: false });
});

test('detection thresholds can be changed and reset', async ({ page }) => {
  await launchFlight(page);
  await pressButton(page, 'Leave flight view');
  await openTab(page, 'Settings');
  await pressButton(page, /^Flight detection/);
  await pressButton(page, 'Decrease: Take-off above');
  await expect(getGroup(page, 'Take-off above')).toContainText('35 kt');
  await expect(getButton(page, 'Increase: Landed below')).toBeDisabled();
  await pressButton(page, 'Reset to defaults');
  await expect(getGroup(page, 'Take-off above')).not.toContainText('35 kt');
  await expect(getButton(page, 'Reset to defaults')).toBeDisabled();
});
