import { createTestAircraft } from '../storage/seedDatabase';
import { expect, getField, launchApp, openTab, pressButton, test } from './support/app';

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
