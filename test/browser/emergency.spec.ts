import { createTestAircraft } from '@chockmark/test/storage/seedDatabase';

import {
  expect,
  getButton,
  getField,
  getHeading,
  launchApp,
  openTab,
  pressButton,
  test,
} from './support/app';

test('opens over a dialog with a generic checklist, and keeps the typed text', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, /^Home e-mail/);
  await getField(page, 'E-mail address').fill('pilot@exa');
  await pressButton(page, 'Emergency');
  await expect(page.getByText(/^Generic: Single-engine/)).toBeVisible();
  await pressButton(page, 'Forced landing');
  await page.getByRole('checkbox').first().click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);
  await pressButton(page, 'All emergencies');
  await pressButton(page, 'Forced landing');
  await expect(page.getByRole('checkbox').first()).not.toBeChecked();
  await pressButton(page, 'Back');
  await expect(getField(page, 'E-mail address')).toHaveValue('pilot@exa');
});

test("starts with the last used aircraft, and falls back to another one's category", async ({ page }) => {
  const twin = createTestAircraft({ tailNumber: 'D-GTWN', type: 'DA42', category: 'multi-engine' });
  const single = createTestAircraft();
  await launchApp(page, {
    aircraft: [{ ...twin, checklists: [] }, single],
    settings: { lastUsedAircraftId: single.id },
  });
  await openTab(page, 'Settings');
  await pressButton(page, 'Emergency');
  await expect(page.getByText('D-ABCD · Piper PA-28')).toBeVisible();
  await expect(page.getByText(/^Generic/)).toBeHidden();
  await pressButton(page, 'Change aircraft');
  await page.getByRole('radio', { name: 'D-GTWN' }).click();
  await expect(page.getByText(/^Generic: Multi-engine/)).toBeVisible();
});

test('a double tap that opens a checklist checks none of its items', async ({ page }) => {
  await page.clock.install();
  await launchApp(page, { aircraft: [createTestAircraft(), createTestAircraft({ tailNumber: 'D-EFGH' })] });
  // With timers paused, the second tap is immediate on a machine of any speed.
  await page.clock.pauseAt(Date.now() + 60_000);
  await getButton(page, 'Emergency').dblclick();
  await getButton(page, 'Engine fire').dblclick();
  await expect(getHeading(page, 'Engine fire')).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
});
