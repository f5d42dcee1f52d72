import { CLUB_CHECKLISTS } from '@chockmark/test/checklists/clubChecklists';
import { listPromptEvents } from '@chockmark/test/scenarios/detectionResults';
import { EDMQ } from '@chockmark/test/scenarios/scenarioAirfields';
import { createDeparture } from '@chockmark/test/scenarios/scenarios';
import { createTestAircraft } from '@chockmark/test/storage/seedDatabase';

import { expect, test } from './support/app';
import { advanceTo, launchFlight, SCENARIO_OPTIONS } from './support/flight';
import { callSimulator } from './support/simulator';

/** Two circuits, with a go-around and a touch-and-go, and then a cross-country flight. */
const SCENARIO = createDeparture(SCENARIO_OPTIONS)
  .flyCircuit()
  .flyGoAround()
  .flyCircuit()
  .flyTouchAndGo()
  .flyTo(EDMQ)
  .flyFullStop()
  .taxiToParking()
  .buildScenario();
const REACTION_TIME_MS = 20_000;

const CLIMB = ['Initial climb', 'Climb'];
const ARRIVAL = ['Approach', 'Before landing', 'Final'];
const EXPECTED_CHECKLISTS = [
  'Run-up',
  'Line-up',
  CLIMB,
  ARRIVAL,
  'Go-around',
  ARRIVAL,
  CLIMB,
  'Cruise',
  'Descent',
  ARRIVAL,
  'After landing',
  'Shutdown',
]
  .flat()
  .map((title) => CLUB_CHECKLISTS.find((checklist) => checklist.title === title));
const EXPECTED_ITEMS = EXPECTED_CHECKLISTS.flatMap(({ items }) =>
  items.filter(({ kind }) => kind === 'check').map(({ challenge, response }) => `${challenge}: ${response}`),
);

/** Flies `SCENARIO`, and calls `runPilotActions` after each of its events. */
async function flyScenario(page, settings, runPilotActions) {
  await launchFlight(page, {
    scenario: SCENARIO,
    aircraft: [{ ...createTestAircraft(), checklists: CLUB_CHECKLISTS }],
    settings,
  });
  for (const { timeMs } of listPromptEvents(SCENARIO.fixes)) {
    await advanceTo(page, timeMs + REACTION_TIME_MS);
    await runPilotActions();
  }
  return callSimulator(page, 'getState');
}

const TIMER_SETTINGS = { timerForcedOn: true, timerIntervalMinutes: 20 };

test('with no touch, paced speech reads every checklist and checks nothing', async ({ page }) => {
  const warnings = [];
  const { spokenTexts } = await flyScenario(page, { readAloudEnabled: true, ...TIMER_SETTINGS }, async () =>
    warnings.push(...(await page.getByText('left unchecked').allTextContents())),
  );
  const countTexts = (expectedText) => spokenTexts.filter((text) => text === expectedText).length;
  const itemTexts = spokenTexts.filter(
    (text, index) => /^(?!Warning).*: /.test(text) && spokenTexts[index - 1] !== 'Gear is not checked',
  );
  expect(itemTexts).toEqual(EXPECTED_ITEMS);
  expect(
    ['End of Final', 'Warning: Below 110 knots only', 'Gear is not checked', 'Switch fuel tank'].map(
      countTexts,
    ),
  ).toEqual([3, 3, 3, 1]);
  expect(spokenTexts.join()).not.toContain('Lean above');
  expect(warnings).toEqual([]);
  await expect(page.getByRole('checkbox', { name: /, read$/, checked: false })).toHaveCount(2);
});

test('keys alone check every item', async ({ page }) => {
  const keys = ['PageDown', 'ArrowRight', 'Space', 'ArrowDown'];
  const checkedItems = [];
  const readCurrentItem = async () =>
    (await page.locator('[aria-current=step]').allInnerTexts())[0]?.replace(/\n\P{L}*/u, ': ');
  const { spokenTexts, vibrationCount } = await flyScenario(page, {}, async () => {
    for (let item = await readCurrentItem(); item; item = await readCurrentItem()) {
      await page.keyboard.press(keys[checkedItems.push(item) % keys.length]);
    }
  });
  expect(checkedItems).toEqual(EXPECTED_ITEMS);
  // The first checklist and six that follow one of their own phase come without a prompt.
  expect([spokenTexts, vibrationCount]).toEqual([[], EXPECTED_CHECKLISTS.length - 7]);
  await page.keyboard.press('PageUp');
  expect(await readCurrentItem()).toBe('Master: Off');
});

test('notification actions alone check every item while the app is hidden', async ({ page }) => {
  const checkedItems = [];
  let switchCount = 0;
  const findNotification = async () =>
    (await callSimulator(page, 'getState')).notifications.displayed.find(({ category }) => category);
  const { spokenTexts } = await flyScenario(page, TIMER_SETTINGS, async () => {
    await callSimulator(page, 'setSwitches', { isAppVisible: false });
    for (let notification = await findNotification(); notification; notification = await findNotification()) {
      const { id, title, body, category } = notification;
      const lines = body.split('\n').filter((line) => !line.startsWith('Warning'));
      const action =
        category === 'tank' ? 'switch-tank' : title.startsWith('Approach') ? 'all-done' : 'check';
      if (action === 'switch-tank') switchCount++;
      else checkedItems.push(...(action === 'check' ? [lines[0]] : lines));
      await callSimulator(page, 'pressNotificationAction', id, action);
    }
  });
  expect(checkedItems).toEqual(EXPECTED_ITEMS);
  expect([spokenTexts, switchCount]).toEqual([[], 1]);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
});
