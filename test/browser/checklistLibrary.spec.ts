import { expect, getGroup, pressButton, relaunchApp, test } from './support/app';
import {
  createContent,
  dragRowByTouch,
  expectTitles,
  launchLibrary,
  selectOption,
} from './support/checklists';
import { callSimulator } from './support/simulator';

test('reorders by touch and by menu, duplicates, deletes with undo, and prints', async ({ page }) => {
  await launchLibrary(page, [
    createContent('Start', 'before-start'),
    createContent('Cruise', 'cruise'),
    createContent('Parking', 'shutdown'),
    createContent('Fire', 'emergency'),
    createContent('Ditching', 'emergency', ['Life jackets']),
  ]);
  await dragRowByTouch(page, getGroup(page, 'Start'), getGroup(page, 'Parking'));
  await expectTitles(page, 'Normal', ['Cruise', 'Parking', 'Start']);
  await selectOption(page, 'Cruise', 'Move down');
  await selectOption(page, 'Ditching', 'Move up');
  await selectOption(page, 'Cruise', 'Duplicate');
  await selectOption(page, 'Cruise', 'Delete');
  await expectTitles(page, 'Normal', ['Parking', 'Cruise (copy)', 'Start']);
  await pressButton(page, 'Undo');
  await expect(getGroup(page, 'Cruise')).toBeVisible();

  await relaunchApp(page);
  await pressButton(page, 'Checklists');
  await expectTitles(page, 'Normal', ['Parking', 'Cruise', 'Cruise (copy)', 'Start']);
  await expectTitles(page, 'Emergency', ['Ditching', 'Fire']);

  await pressButton(page, 'Share or print');
  await pressButton(page, /^Print kneeboard card/);
  await expect
    .poll(async () => (await callSimulator(page, 'getState')).printedDocuments)
    .toMatchObject([{ name: 'D-ABCD-kneeboard-card.pdf', html: expect.stringContaining('Life jackets') }]);
});
