import { getBlockMinutes, getFlightMinutes } from '@chockmark/core/logbook/flightTimes';
import { formatDuration, getElapsedMinutes } from '@chockmark/core/time/duration';
import { MS_PER_DAY, MS_PER_MINUTE } from '@chockmark/core/time/units';

import { EDMQ } from '../scenarios/scenarioAirfields';
import { createCrossCountryScenario, createGoAroundScenario } from '../scenarios/scenarios';
import { createTestAircraft } from '../storage/seedDatabase';
import {
  expect,
  getButton,
  getField,
  getGroup,
  getHeading,
  openTab,
  pressButton,
  relaunchApp,
  test,
} from './support/app';
import {
  advanceTo,
  chooseChecklist,
  getChecklist,
  launchFlight,
  readStoredFlights,
  SCENARIO_OPTIONS,
} from './support/flight';
import { expectStats } from './support/flightLog';
import { callSimulator } from './support/simulator';

test('acceptance check 2: without the walkaround, a flight starts at the before-start checklist', async ({
  page,
}) => {
  await launchFlight(page, { aircraft: [createTestAircraft({ walkaroundEnabled: false })] });
  await expect(getChecklist(page, 'Before start')).toBeVisible();
  await expect(getButton(page, 'Previous')).toBeDisabled();
});

test('acceptance check 3: without checkmarks, items have no check boxes and next opens the next checklist', async ({
  page,
}) => {
  await launchFlight(page);
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await pressButton(page, 'Leave flight view');
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Checkmarks' }).click();
  await pressButton(page, /^Flight in progress/);

  await chooseChecklist(page, 'Before landing');
  await expect(getChecklist(page, 'Before landing')).toContainText('Seat belts');
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await pressButton(page, 'Next: After landing');
  await expect(getChecklist(page, 'After landing')).toBeVisible();
});

test('acceptance check 5: a take-off is recorded with its airfield and brings up its checklist', async ({
  page,
}) => {
  const scenario = createCrossCountryScenario(SCENARIO_OPTIONS);
  const takeOffMs = scenario.events[0]!.timeMs;
  await launchFlight(page, { scenario });
  await advanceTo(page, takeOffMs + 40_000);
  await expect(getChecklist(page, 'After take-off')).toBeVisible();

  await pressButton(page, 'End flight');
  await pressButton(page.getByRole('dialog', { name: 'End the flight in the air?' }), 'End flight');
  await expect(getHeading(page, /^EDMA →/)).toBeVisible();
  const [entry] = await readStoredFlights(page);
  expect(Math.abs(Date.parse(entry!.takeOff!) - takeOffMs)).toBeLessThan(10_000);
});

test('acceptance check 6: a climb from the approach is a go-around and no landing', async ({ page }) => {
  const scenario = createGoAroundScenario(SCENARIO_OPTIONS);
  const goAroundMs = scenario.events[1]!.timeMs;
  await launchFlight(page, { scenario });
  await advanceTo(page, goAroundMs);
  const firstItem = getChecklist(page, 'Before landing').getByRole('checkbox').first();
  await firstItem.click();
  await expect(firstItem).toBeChecked();

  await advanceTo(page, goAroundMs + MS_PER_MINUTE);
  await expect(firstItem).not.toBeChecked();
  await pressButton(page, 'End flight');
  await pressButton(page.getByRole('dialog'), 'End flight');
  await expect(getField(page, 'Go-arounds')).toHaveValue('1');
  await expectStats(page, { Landings: '0' });
});

test('acceptance check 7: a flight closes after 120 s stationary and increases the totals', async ({
  page,
}) => {
  const scenario = createCrossCountryScenario({ ...SCENARIO_OPTIONS, arrival: EDMQ });
  await launchFlight(page, { scenario, settings: { baseFlightMinutes: 6000, baseLandingCount: 250 } });
  await advanceTo(page, scenario.blockOnMs + 100_000);
  await expect(getChecklist(page, 'After landing')).toBeVisible();
  expect(await readStoredFlights(page)).toEqual([]);

  await advanceTo(page, scenario.blockOnMs + 130_000);
  await expect(page.getByText('Flight logged')).toBeVisible();
  const [entry] = await readStoredFlights(page);
  expect(entry).toMatchObject({ depIdent: 'EDMA', arrIdent: 'EDMQ', landingCount: 1 });
  expect(getBlockMinutes(entry!)).toBeGreaterThanOrEqual(getFlightMinutes(entry!)!);

  await pressButton(page, 'Leave flight view');
  await openTab(page, 'Log');
  await expectStats(page, { Flight: formatDuration(6000 + getFlightMinutes(entry!)!), Landings: '251' });
});

test('acceptance check 12: after a force-quit, the timers show the correct elapsed time', async ({
  page,
}) => {
  const scenario = createCrossCountryScenario(SCENARIO_OPTIONS);
  const takeOffMs = scenario.events[0]!.timeMs;
  await launchFlight(page, { scenario });
  await advanceTo(page, takeOffMs + 10 * MS_PER_MINUTE);
  await expect(getGroup(page, 'Flight time')).toContainText('0:10');
  await getChecklist(page, 'Cruise').getByRole('checkbox').first().click();

  await callSimulator(page, 'skipTime', 7 * MS_PER_MINUTE);
  await relaunchApp(page);
  const blockMinutes = getElapsedMinutes(scenario.blockOffMs, takeOffMs + 17 * MS_PER_MINUTE);
  await expect(getGroup(page, 'Flight time')).toContainText('0:17');
  await expect(getGroup(page, 'Block time')).toContainText(formatDuration(blockMinutes));
  await expect(getChecklist(page, 'Cruise').getByRole('checkbox').first()).toBeChecked();

  await callSimulator(page, 'advanceToEnd');
  expect(await readStoredFlights(page)).toMatchObject([
    { depIdent: 'EDMA', arrIdent: 'EDML', landingCount: 1 },
  ]);
});

test('an automatic switch reports unchecked items, moves no control and leaves an emergency alone', async ({
  page,
}) => {
  const scenario = createCrossCountryScenario(SCENARIO_OPTIONS);
  await launchFlight(page, { scenario, settings: { readAloudEnabled: true } });
  const uncheckedItems = page.getByRole('checkbox', { checked: false });
  for (let index = 0; index < 10; index++) {
    await uncheckedItems.first().click();
    await expect(uncheckedItems.first()).toBeInViewport({ ratio: 0.95 });
  }
  const uncheckedCount = await uncheckedItems.count();
  const readControlBoxes = () =>
    Promise.all(['Emergency', /^Next/].map((name) => getButton(page, name).boundingBox()));
  const expectedBoxes = await readControlBoxes();

  await pressButton(page, 'Emergency');
  await pressButton(page, 'Engine fire');
  await advanceTo(page, scenario.events[0]!.timeMs + 40_000);
  await expect(getHeading(page, 'Engine fire')).toBeVisible();
  expect((await callSimulator(page, 'getState')).spokenTexts).toEqual(['Walkaround checklist']);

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

test('without location access, four taps log the flight and End flight shows its entry', async ({ page }) => {
  await launchFlight(page);
  await callSimulator(page, 'setSwitches', { locationAccess: 'denied' });
  await pressButton(page, 'Open settings');
  expect((await callSimulator(page, 'getState')).openedLinks).toEqual(['app-settings:']);
  for (const name of ['Off block', 'Take-off', 'Landing', 'On block']) {
    await callSimulator(page, 'skipTime', 10 * MS_PER_MINUTE);
    // The second click lands on the button of the next event, and must be ignored.
    await getButton(page, name).dblclick({ delay: 50 });
  }
  await pressButton(page, 'End flight');
  await expect(getField(page, 'Take-off')).toHaveValue('09:20');
  await expectStats(page, { Block: '0:30', Flight: '0:10', Landings: '1' });
});

test('a flight left open for days is closed on the next launch', async ({ page }) => {
  await launchFlight(page, { scenario: createCrossCountryScenario(SCENARIO_OPTIONS) });
  await callSimulator(page, 'advance', 10 * MS_PER_MINUTE);
  await callSimulator(page, 'skipTime', 3 * MS_PER_DAY);
  await relaunchApp(page);
  await expect(getHeading(page, 'Recording stopped')).toBeVisible();
  await expect(getButton(page, 'Show entry')).toBeVisible();
  expect(await readStoredFlights(page)).toMatchObject([{ depIdent: 'EDMA', landing: null, blockOn: null }]);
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
