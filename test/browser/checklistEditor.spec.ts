import type { Page } from '@playwright/test';

import {
  expect,
  getButton,
  getField,
  getGroup,
  getHeading,
  pressButton,
  relaunchApp,
  test,
} from './support/app';
import {
  createContent,
  dragRowByTouch,
  expectTitles,
  launchLibrary,
  selectOption,
} from './support/checklists';

const CHECKLISTS = [
  createContent('Start', 'before-start', ['Brakes', 'Master', 'Beacon']),
  createContent('Parking', 'shutdown', ['Mixture', 'Magnetos']),
];

async function expectChallenges(page: Page, expectedChallenges: string[]) {
  const inputs = getField(page, /^Challenge/);
  await expect
    .poll(() => inputs.evaluateAll((elements: HTMLTextAreaElement[]) => elements.map(({ value }) => value)))
    .toEqual(expectedChallenges);
}

test('writes a checklist with the keyboard alone, and stores it at its phase', async ({ page }) => {
  await launchLibrary(page, CHECKLISTS);
  await pressButton(page, 'Add checklist');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a title.');
  await getField(page, 'Title').pressSequentially('Approach\nFuel\nBoth\n\nDown\nNo flaps in icing\n\n');
  await expectChallenges(page, ['Fuel', '', 'No flaps in icing', '']);
  await expect(getButton(page, /^Phase Before landing/)).toBeVisible();
  await selectOption(page, 'item 3', 'Change to warning');
  await selectOption(page, 'item 1', 'Add item above');
  await page.keyboard.type('Downwind');
  await selectOption(page, 'item 1', 'Change to heading');

  await pressButton(page, 'Save');
  await expect(getGroup(page, 'Item 3').getByRole('alert')).toContainText('Enter the challenge');
  await expect(getField(page, 'Challenge 3')).toBeFocused();
  await page.keyboard.type('Gear');
  await pressButton(page, 'Save');
  await expectTitles(page, 'Normal', ['Start', 'Approach', 'Parking']);

  await relaunchApp(page);
  await pressButton(page, 'Checklists');
  await pressButton(page, 'Approach Before landing · 4 items');
  await expectChallenges(page, ['Fuel', 'Gear']);
  await expect(getField(page, 'Heading 1')).toHaveValue('Downwind');
  await expect(getField(page, 'Response 3')).toHaveValue('Down');
  await expect(getField(page, 'Warning 4')).toHaveValue('No flaps in icing');
  await pressButton(page, /^Phase/);
  await page.getByRole('radio', { name: /^Emergency/ }).click();
  await pressButton(page, 'Save');
  await expectTitles(page, 'Emergency', ['Approach']);
});

test('keeps a dragged and edited draft under the emergency overlay, and asks before discarding it', async ({
  page,
}) => {
  await launchLibrary(page, CHECKLISTS);
  await pressButton(page, /^Start Before/);
  await dragRowByTouch(page, getGroup(page, 'Item 3'), getGroup(page, 'Item 1'));
  await expectChallenges(page, ['Beacon', 'Brakes', 'Master']);
  await selectOption(page, 'item 2', 'Move down');
  await getField(page, 'Challenge 1').fill('Strobes');

  await pressButton(page, 'Emergency');
  await pressButton(page, 'Engine fire');
  await expect(getHeading(page, 'Engine fire')).toBeVisible();
  await pressButton(page, 'Back');
  await expectChallenges(page, ['Strobes', 'Master', 'Brakes']);

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await pressButton(page, /^Start Before/);
  await expectChallenges(page, ['Brakes', 'Master', 'Beacon']);
});

test('undo restores an item at its index, and is not offered in another checklist', async ({ page }) => {
  await launchLibrary(page, CHECKLISTS);
  await pressButton(page, /^Start Before/);
  await selectOption(page, 'item 2', 'Delete');
  await expectChallenges(page, ['Brakes', 'Beacon']);
  await pressButton(page, 'Undo');
  await expectChallenges(page, ['Brakes', 'Master', 'Beacon']);

  await selectOption(page, 'item 2', 'Delete');
  await pressButton(page, 'Save');
  await pressButton(page, /^Parking/);
  await expectChallenges(page, ['Mixture', 'Magnetos']);
  // A retrying assertion would also pass once the snackbar times out.
  expect(await getButton(page, 'Undo').count()).toBe(0);
  await pressButton(page, 'Back');
  await pressButton(page, /^Start Before/);
  await expectChallenges(page, ['Brakes', 'Beacon']);
});

test('keeps a new item in view, across the pages of a checklist at the item limit', async ({ page }) => {
  const challenges = Array.from({ length: 498 }, (_, index) => `Switch ${index + 1}`);
  await launchLibrary(page, [createContent('Annual', 'shutdown', challenges)]);
  await pressButton(page, /^Annual/);
  for (const itemNumber of [30, 50]) {
    await getField(page, `Response ${itemNumber}`).press('Enter');
    await expect(getField(page, `Challenge ${itemNumber + 1}`)).toBeFocused();
    await expect(getField(page, `Challenge ${itemNumber + 1}`)).toBeInViewport();
    await page.keyboard.type('Added');
  }
  await expect(page.getByText('holds up to 500 items')).toBeVisible();
  await getButton(page, 'Previous items').first().click();
  await expect(getField(page, 'Challenge 31')).toHaveValue('Added');
  await pressButton(page, 'Save');
  await expect(getGroup(page, 'Annual')).toContainText('500 items');
});

test('stores a star, a speed and a link, which follows a rename', async ({ page }) => {
  await launchLibrary(page, [
    createContent('Fire', 'emergency', ['Airspeed']),
    createContent('Glide', 'emergency'),
  ]);
  await pressButton(page, /^Fire/);
  await selectOption(page, 'item 1', /^Add star/);
  await selectOption(page, 'item 1', 'Show a speed');
  await page.getByRole('radio', { name: /^Best glide/ }).click();
  await pressButton(page, 'Add item');
  await selectOption(page, 'item 2', 'Change to link');
  await page.getByRole('radio', { name: 'Glide' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, /^Glide/);
  await getField(page, 'Title').fill('Forced landing');
  await pressButton(page, 'Save');

  await pressButton(page, /^Fire/);
  await expect(getGroup(page, 'Item 1')).toContainText(/Starred.*Best glide: not set/);
  await expect(getField(page, 'Link 2')).toHaveValue('Continue with');
  await expect(getButton(page, 'Target 2: Forced landing')).toBeVisible();
});
