import { getDestination } from '@chockmark/core/geo/position';
import { MS_PER_DAY, MS_PER_MINUTE } from '@chockmark/core/time/units';
import { EDMA, EDMQ } from '@chockmark/test/scenarios/scenarioAirfields';
import {
  createCrossCountryScenario,
  createParkedAircraft,
  driveTo,
  flyLeg,
} from '@chockmark/test/scenarios/scenarios';
import { createTestAircraft } from '@chockmark/test/storage/seedDatabase';

import {
  expect,
  getButton,
  getHeading,
  launchApp,
  openTab,
  pressButton,
  relaunchApp,
  test,
} from './support/app';
import { advanceTo, launchFlight, readStoredFlights, SCENARIO_OPTIONS } from './support/flight';
import { callSimulator } from './support/simulator';

const CROSS_COUNTRY = createCrossCountryScenario({ ...SCENARIO_OPTIONS, arrival: EDMQ });
const TAKE_OFF_MS = CROSS_COUNTRY.events[0]!.timeMs;

test('without location access, taps log the flight, and a slip can be undone', async ({ page }) => {
  await launchFlight(page);
  await callSimulator(page, 'setSwitches', { locationAccess: 'denied' });
  await pressButton(page, 'Open settings');
  expect((await callSimulator(page, 'getState')).openedLinks).toEqual(['app-settings:']);
  for (const name of ['Off block', 'Take-off', 'Landing', 'Undo 09:30Z', 'Landing', 'On block']) {
    await callSimulator(page, 'skipTime', 10 * MS_PER_MINUTE);
    // The second click hits the button that replaces this one, and must be ignored.
    await getButton(page, name).dblclick({ delay: 50 });
  }
  await pressButton(page, 'End flight');
  await expect(getButton(page, /^Copy/)).toBeVisible();
  expect(await readStoredFlights(page)).toMatchObject([
    { blockOff: '2026-05-02T09:10:00.000Z', landing: '2026-05-02T09:50:00.000Z', landingCount: 1 },
  ]);
});

test('a take-off closes the End flight dialog, and a short dropout offers no Landing button', async ({
  page,
}) => {
  await launchFlight(page, { scenario: CROSS_COUNTRY });
  await advanceTo(page, TAKE_OFF_MS - 30_000);
  await pressButton(page, 'End flight');
  await expect(getButton(page, 'Discard')).toBeVisible();
  await advanceTo(page, TAKE_OFF_MS + 30_000);
  await expect(getButton(page, 'Discard')).toBeHidden();

  await callSimulator(page, 'setSwitches', { isAccuracyPoor: true });
  await callSimulator(page, 'advance', 10_000);
  await expect(getButton(page, 'Landing')).toBeHidden();
  await callSimulator(page, 'advance', 15_000);
  await pressButton(page, 'Landing');
  await callSimulator(page, 'setSwitches', { isAccuracyPoor: false });
  await callSimulator(page, 'advance', 10_000);
  await pressButton(page, /^Undo landing/);
  await callSimulator(page, 'advanceToEnd');
  await expect.poll(() => readStoredFlights(page)).toMatchObject([{ landingCount: 1, reviewReasons: [] }]);
});

test('a fuel stop gives two flights, and recording continues on the drive home', async ({ page }) => {
  const day = flyLeg(flyLeg(createParkedAircraft(SCENARIO_OPTIONS), EDMQ, 480), EDMA, 480);
  await launchFlight(page, { scenario: driveTo(day, getDestination(EDMA, 180, 3), 25).buildScenario() });
  await callSimulator(page, 'advanceToEnd');
  await expect(page.getByText('Still recording')).toBeVisible();
  await pressButton(page, 'End flight');
  await expect(page.getByText(/EDMA → EDMQ/)).toBeVisible();
  await expect(page.getByText(/EDMQ → EDMA/)).toBeVisible();
});

test('a recording left open for days stops at the first fixes on the ground, and every tab says so', async ({
  page,
}) => {
  await launchFlight(page, { scenario: CROSS_COUNTRY });
  await advanceTo(page, TAKE_OFF_MS + 5 * MS_PER_MINUTE);
  await callSimulator(page, 'skipTime', 3 * MS_PER_DAY);
  await relaunchApp(page);
  await pressButton(page, 'Leave flight view');
  await openTab(page, 'Log');
  await callSimulator(page, 'advance', 10_000);
  const notice = page.getByRole('status').filter({ hasText: 'Recording stopped' });
  await expect(notice).toContainText('Your flight is in the log. Please check the times.');
  expect(await readStoredFlights(page)).toMatchObject([{ depIdent: 'EDMA', landing: null, blockOn: null }]);
  await pressButton(notice, 'Dismiss');
  await expect(notice).toBeHidden();
});

test('Nav offers to record a flight from the fixes that it has seen', async ({ page }) => {
  await launchApp(page, { aircraft: [createTestAircraft()] });
  await callSimulator(page, 'loadFixes', CROSS_COUNTRY.fixes);
  await openTab(page, 'Nav');
  await advanceTo(page, TAKE_OFF_MS + 3 * MS_PER_MINUTE);
  await pressButton(page, 'Record');
  await expect(getButton(page, /^Flight in progress: 0:03/)).toBeVisible();
  await expect(getHeading(page, 'Nav')).toBeVisible();
  await callSimulator(page, 'advanceToEnd');
  await expect.poll(() => readStoredFlights(page)).toMatchObject([{ depIdent: 'EDMA', reviewReasons: [] }]);
});
