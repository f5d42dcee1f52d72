// The product's 12 acceptance checks, one test each.
import { getTemplateOrDefault, getTemplates } from '@chockmark/core/checklists/templates';
import { getBlockMinutes, getFlightMinutes } from '@chockmark/core/logbook/flightTimes';
import { formatDuration, getElapsedMinutes } from '@chockmark/core/time/duration';
import { MS_PER_MINUTE } from '@chockmark/core/time/units';
import { createTestFlight } from '@chockmark/test/logbook/testFlights';
import { EDMQ } from '@chockmark/test/scenarios/scenarioAirfields';
import { createCrossCountryScenario, createGoAroundScenario } from '@chockmark/test/scenarios/scenarios';
import { createTestAircraft } from '@chockmark/test/storage/seedDatabase';

import {
  expect,
  getButton,
  getField,
  getGroup,
  getHeading,
  launchApp,
  openTab,
  pressButton,
  relaunchApp,
} from './support/app';
import { launchAppWithBackend, setAirplaneMode, test } from './support/backend';
import {
  advanceTo,
  chooseChecklist,
  getChecklist,
  launchFlight,
  readStoredFlights,
  SCENARIO_OPTIONS,
} from './support/flight';
import { expectStats, fillFields, launchLog } from './support/flightLog';
import { expectMailStatus, HOME_EMAIL, MAIL_FLIGHTS, openSendLog } from './support/mail';
import { flyEastOfAugsburg } from './support/navPanel';
import { callSimulator } from './support/simulator';

test('check 1: a new aircraft gets the checklists of the chosen template', async ({ page }) => {
  await launchApp(page);
  await expect(getHeading(page, 'Add your first aircraft')).toBeVisible();
  await pressButton(page, 'Add aircraft');
  await getField(page, 'Tail number').fill('D-ABCD');
  const choices = page.getByRole('radiogroup', { name: 'Start from template?' }).getByRole('radio');
  expect(getTemplates()).toHaveLength(6);
  await expect(choices).toContainText([...getTemplates().map(({ label }) => label), 'No template']);
  await page.getByRole('radio', { name: /^Single-engine Piston/ }).click();
  await pressButton(page, 'Save');

  await pressButton(getGroup(page, 'D-ABCD'), 'Checklists');
  const { checklists } = getTemplateOrDefault('single-engine');
  await expect(page.getByRole('region').getByRole('group')).toContainText(
    checklists.map(({ title }) => title),
  );
  await expect(
    getGroup(page.getByRole('region', { name: 'Emergency checklists' }), 'Engine fire'),
  ).toBeVisible();
});

test('check 2: without the walkaround, a flight starts at the before-start checklist', async ({ page }) => {
  await launchFlight(page, { aircraft: [createTestAircraft({ walkaroundEnabled: false })] });
  await expect(getChecklist(page, 'Before start')).toBeVisible();
  await expect(getButton(page, 'Previous')).toBeDisabled();
});

test('check 3: without checkmarks, items have no check boxes and next opens the next checklist', async ({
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

test('check 4: two taps from Settings open "Engine fire", and back returns to Settings', async ({ page }) => {
  await launchApp(page, { aircraft: [createTestAircraft()] });
  await openTab(page, 'Settings');
  await pressButton(page, 'Emergency');
  await pressButton(page, 'Engine fire');
  await expect(getHeading(page, 'Engine fire')).toBeVisible();
  await expect(page.getByRole('checkbox').first()).toContainText('Mixture');
  await pressButton(page, 'Back');
  await expect(getHeading(page, 'Settings')).toBeVisible();
});

test('check 5: a take-off is recorded with its airfield and brings up its checklist', async ({ page }) => {
  const scenario = createCrossCountryScenario(SCENARIO_OPTIONS);
  const takeOffMs = scenario.events[0]!.timeMs;
  await launchFlight(page, { scenario });
  await advanceTo(page, takeOffMs + 40_000);
  await expect(getChecklist(page, 'After take-off')).toBeVisible();

  await pressButton(page, 'End flight');
  await pressButton(page.getByRole('dialog', { name: 'End the flight in the air?' }), 'End flight');
  await expect(getButton(page, /^EDMA →/)).toBeVisible();
  const [entry] = await readStoredFlights(page);
  expect(Math.abs(Date.parse(entry!.takeOff!) - takeOffMs)).toBeLessThan(10_000);
});

test('check 6: a climb from the approach is a go-around and no landing', async ({ page }) => {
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
  await expect(getButton(page, /^EDMA →/)).toBeVisible();
  expect(await readStoredFlights(page)).toMatchObject([{ goAroundCount: 1, landingCount: 0 }]);
});

test('check 7: a flight closes after 120 s stationary and increases the totals', async ({ page }) => {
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

test('check 8: a take-off later than the landing blocks saving', async ({ page }) => {
  const times = { takeOff: '2026-05-01T09:12:00.000Z', landing: '2026-05-01T10:02:00.000Z' };
  await launchLog(page, { flights: [createTestFlight({ date: '2026-05-01', ...times })] });
  await pressButton(page, /^1 May 2026/);
  await fillFields(page, { 'Take-off': '1030' });
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Take-off must be before landing.');
  await expect(getField(page, 'Take-off')).toHaveValue('1030');
  await expect(getField(page, 'Take-off')).toBeFocused();

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await expectStats(page, { Flight: '0:50' });
});

test('check 9: kilometres give distance in km and speed in km/h', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Kilometres' }).click();
  await flyEastOfAugsburg(page);
  await expect(getGroup(page, 'Distance')).toContainText('3.7 km');
  await expect(getGroup(page, 'Ground speed')).toContainText('185 km/h');
});

test('check 10: after 30 minutes, the tank chip of a low-wing aircraft flashes until tapped', async ({
  page,
}) => {
  await launchFlight(page, { aircraft: [createTestAircraft({ lowWing: true })] });
  await pressButton(page, 'Start timer');
  await callSimulator(page, 'advance', 30 * MS_PER_MINUTE - 1000);
  const expectedBox = await getButton(page, 'Tank 0:01').boundingBox();
  await callSimulator(page, 'advance', 1000);
  expect(await getButton(page, 'Switch tank').boundingBox()).toEqual(expectedBox);

  const flash = page.getByTestId('reminder-flash');
  const readOpacity = () => flash.evaluate((element) => Number(getComputedStyle(element).opacity));
  await expect.poll(readOpacity, { intervals: [70] }).toBeGreaterThan(0.5);
  await expect.poll(readOpacity, { intervals: [70] }).toBeLessThan(0.25);

  await relaunchApp(page);
  await callSimulator(page, 'advance', 10_000);
  expect((await callSimulator(page, 'getState')).vibrationCount).toBeGreaterThan(1);
  await pressButton(page, 'Switch tank');
  await expect(getButton(page, 'Tank 29:50')).toBeVisible();
  await expect(flash).toBeHidden();
});

test('check 11: a log sent in airplane mode is queued, and sent on reconnect', async ({ page, backend }) => {
  await launchAppWithBackend(page, backend, { flights: MAIL_FLIGHTS, settings: { homeEmail: HOME_EMAIL } });
  await setAirplaneMode(page, true);
  await openSendLog(page);
  await expect(getField(page, 'E-mail address')).toHaveValue(HOME_EMAIL);
  await pressButton(page, 'Send');
  await expectMailStatus(page, HOME_EMAIL, 'Queued');

  await relaunchApp(page);
  await openTab(page, 'Log');
  await expect(page.getByText('1 e-mail queued')).toBeVisible();
  await pressButton(page, 'Outbox');
  // Hands over to the browser's offline state, so that NetInfo reports the reconnect.
  await page.context().setOffline(true);
  await setAirplaneMode(page, false);
  await expect(page.getByText('You are offline')).toBeVisible();
  await expectMailStatus(page, HOME_EMAIL, 'Queued');
  expect(await backend.getReceivedMail()).toEqual([]);

  await page.context().setOffline(false);
  await expectMailStatus(page, HOME_EMAIL, 'Sent');
  const receivedMail = await backend.getReceivedMail();
  expect(receivedMail).toMatchObject([{ to: HOME_EMAIL, text: expect.stringContaining('Flights: 2') }]);
  const csv = receivedMail[0]?.attachment.content ?? '';
  expect(
    csv
      .trimEnd()
      .split('\r\n')
      .map((line) => line.split(',', 11).join()),
  ).toEqual([
    '\ufeffDate,Tail number,From,To,Off block,Take-off,Landing,On block,Block time,Flight time,Landings',
    '2026-04-12,D-EABC,EDMA,LOWI,,,,,1:15,1:00,1',
    '2026-10-17,D-EABC,EDDM,EDDM,16:00,16:10,17:30,17:40,1:40,1:20,3',
  ]);
  expect(csv).toContain(`,"'=1+1, über ""Nord""",`);
});

test('check 12: after a force-quit, the timers show the correct elapsed time', async ({ page }) => {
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
