import { expect, getButton, launchApp, openTab, pressButton, test } from './support/app';

test('a double tap deletes one row, but counts twice on a stepper', async ({ page }) => {
  const fields = { lat: 48, lon: 11, elevationFt: null, country: '', town: '', size: 'small' };
  const userAirfields = ['FARM1', 'FARM2'].map((ident) => ({
    id: ident,
    ident,
    name: ident,
    ...fields,
    userAdded: true,
  }));
  await launchApp(page, { userAirfields });
  await openTab(page, 'Settings');
  await getButton(page, 'Increase: Pause').dblclick();
  await expect(page.getByText('5 s', { exact: true })).toBeVisible();

  await pressButton(page, /^My airfields/);
  await getButton(page, 'Delete FARM1').dblclick({ delay: 50 });
  await getButton(page, 'Undo').click({ trial: true });
  await expect(getButton(page, /^Delete FARM/)).toHaveCount(1);
});
