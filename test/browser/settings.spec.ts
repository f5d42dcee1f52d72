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
  test,
} from './support/app';

test('shows the introduction until it is finished', async ({ page }) => {
  await launchApp(page, { settings: { introductionCompleted: false } });
  await pressButton(page, 'Next');
  await expect(getHeading(page, 'It works from your location')).toBeVisible();
  await pressButton(page, 'Next');
  await expect(page.getByText('does not replace the manual or your primary navigation')).toBeVisible();
  await pressButton(page, 'Get started');
  await expect(getHeading(page, 'Aircraft')).toBeVisible();
  await relaunchApp(page);
  await expect(getHeading(page, 'Aircraft')).toBeVisible();
});

test('validates starting totals, asks before discarding them, and adds them to the log', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, /^Starting totals/);
  await getField(page, 'Flight time').fill('280,5');
  await getField(page, 'Block time').fill('310:75');
  await getField(page, 'Landings').fill('512');
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Enter hours and minutes');
  await getField(page, 'Block time').fill('310:15');
  await pressButton(page, 'Save');
  await expect(getButton(page, /^Starting totals/)).toContainText('280:30 · 512');

  await pressButton(page, /^Durations/);
  await page.getByRole('radio', { name: 'Decimal hours' }).click();
  await relaunchApp(page);
  await openTab(page, 'Log');
  await expect(getGroup(page, 'Block')).toContainText('310.25');
  await expect(getGroup(page, 'Landings')).toContainText('512');
});

test('follows the system appearance until the pilot chooses one', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await launchApp(page);
  await openTab(page, 'Settings');
  await expect(getHeading(page, 'Settings')).toHaveCSS('color', 'rgb(229, 231, 235)');
  await pressButton(page, /^Appearance/);
  await page.getByRole('radio', { name: 'Day' }).click();
  await expect(getHeading(page, 'Settings')).toHaveCSS('color', 'rgb(31, 41, 55)');
});
