import { isEmergencyChecklist } from '@chockmark/core/checklists/checklist';
import { getTemplateOrDefault } from '@chockmark/core/checklists/templates';
import { createTestFlight } from '@chockmark/test/logbook/testFlights';
import { createTestAircraft } from '@chockmark/test/storage/seedDatabase';

import {
  expect,
  getButton,
  getField,
  getGroup,
  launchApp,
  pressButton,
  relaunchApp,
  test,
} from './support/app';
import { createContent, expectTitles } from './support/checklists';
import { chooseFile } from './support/files';
import { callSimulator } from './support/simulator';

const MANUAL_NOTICE = 'against the flight manual';

test('validates a new aircraft, copies the checklists of another, and shows the manual notice once', async ({
  page,
}) => {
  const tailwheelAircraft = createTestAircraft({
    category: 'tailwheel',
    tailwheel: true,
    lowWing: true,
    speeds: { bestGlide: 60 },
    manualNoticeAcknowledged: false,
  });
  await launchApp(page, {
    aircraft: [{ ...tailwheelAircraft, checklists: [createContent('Club rules', 'cruise')] }],
  });
  await expect(getGroup(page, 'D-ABCD')).toContainText(MANUAL_NOTICE);
  await pressButton(page, 'Got it');

  await pressButton(page, 'Add aircraft');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Enter the tail number');
  await getField(page, 'Tail number').fill('dabcd');
  await expect(page.getByRole('alert')).toHaveText('D-ABCD is already one of your aircraft.');
  await getField(page, 'Tail number').fill('d-efgh');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Choose a template');
  await page.getByRole('radio', { name: /^Copy from D-ABCD/ }).click();
  await getField(page, 'Type').fill('Piper Cub');
  await getField(page, 'Notes').fill('Key in locker 4');
  await getField(page, 'Glide ratio').fill('9,5');
  await page.getByRole('switch', { name: /^Preflight walkaround/ }).click();
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');
  await expect(page.getByText('D-EFGH added')).toBeVisible();

  await relaunchApp(page);
  await expect(getGroup(page, 'D-ABCD')).not.toContainText(MANUAL_NOTICE);
  await pressButton(page, 'D-EFGH Piper Cub');
  await expect(page.getByRole('dialog')).toContainText(MANUAL_NOTICE);
  await pressButton(page, 'Edit aircraft');
  await expect(getField(page, 'Notes')).toHaveValue('Key in locker 4');
  await expect(getField(page, 'Best glide')).toHaveValue('60');
  await expect(getField(page, 'Glide ratio')).toHaveValue('9.5');
  await expect(getButton(page, 'Category Tailwheel')).toBeVisible();
  await expect(page.getByRole('switch', { checked: true })).toHaveText([/Low wing/, /Tailwheel/]);
  await pressButton(page, 'Back');
  await pressButton(page, 'D-EFGH Piper Cub');
  await pressButton(page, 'Checklists');
  await expectTitles(page, 'Normal', ['Club rules']);
});

test('a corrected category brings its own template', async ({ page }) => {
  await launchApp(page, { aircraft: [createTestAircraft()] });
  await pressButton(page, 'Edit D-ABCD');
  await pressButton(page, /^Category/);
  await page.getByRole('radio', { name: /^Multi-engine piston/ }).click();
  await expect(page.getByRole('switch', { name: /^Use the Multi-engine piston template/ })).toBeChecked();
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');
  await pressButton(page, 'Checklists');
  const emergencies = getTemplateOrDefault('multi-engine').checklists.filter(isEmergencyChecklist);
  await expectTitles(
    page,
    'Emergency',
    emergencies.map(({ title }) => title),
  );
});

test('explains a denied camera, and stores and removes a downscaled photo', async ({ page }) => {
  await launchApp(page, { aircraft: [createTestAircraft()] });
  const photo = page.getByRole('img', { name: 'Aircraft photo' });
  await pressButton(page, 'Edit D-ABCD');
  await callSimulator(page, 'setSwitches', { hasPhotoAccess: false });
  await pressButton(page, 'Take photo');
  await expect(page.getByText('not allowed to use the camera')).toBeVisible();
  await expect(photo).toHaveCount(0);

  await callSimulator(page, 'setSwitches', { hasPhotoAccess: true });
  const dataUrl = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 2000, height: 1000 }).toDataURL(),
  );
  await chooseFile(
    getButton(page, 'Choose photo'),
    'aircraft.png',
    Buffer.from(dataUrl.split(',')[1]!, 'base64'),
    'image/png',
  );
  await expect(photo).toHaveJSProperty('naturalWidth', 1280);
  await pressButton(page, 'Save');
  await expect(page.getByText('D-ABCD saved')).toBeVisible();
  await relaunchApp(page);
  await expect(photo).toHaveJSProperty('naturalWidth', 1280);

  await pressButton(page, 'Edit D-ABCD');
  await pressButton(page, 'Remove photo');
  await pressButton(page, 'Save');
  await expect(getGroup(page, 'D-ABCD')).toBeVisible();
  await expect(photo).toHaveCount(0);
});

test('flies another aircraft in two taps, and deletes only an aircraft that is not flying', async ({
  page,
}) => {
  const aircraft = [createTestAircraft(), createTestAircraft({ tailNumber: 'D-EFGH' })];
  const flights = [createTestFlight({ aircraftId: aircraft[0]!.id, date: '2025-01-05', landingCount: 3 })];
  await launchApp(page, { aircraft, flights });
  await expect(getGroup(page, 'D-ABCD')).toContainText('Piper PA-28 · last flown 5 Jan 2025');
  await pressButton(page, /^D-EFGH/);
  await pressButton(page, 'Start flight');
  await pressButton(page, 'Leave flight view');

  await expect(getButton(getGroup(page, 'D-EFGH'), 'Open flight')).toBeVisible();
  await pressButton(page, 'Edit D-EFGH');
  await pressButton(page, 'Delete aircraft');
  await expect(page.getByRole('dialog')).toContainText('End the flight before you delete');
  await pressButton(page, 'OK');
  await pressButton(page, 'Back');

  await pressButton(page, /^D-ABCD/);
  await expect(getButton(page, 'Start flight')).toBeDisabled();
  await pressButton(page, 'Delete aircraft');
  await pressButton(page.getByRole('dialog', { name: 'Delete D-ABCD?' }), 'Delete');
  await expect(page.getByText('D-ABCD deleted')).toBeVisible();
  await expect(getButton(page, /^D-ABCD/)).toHaveCount(0);
  await expect(page.getByText('flight time · 3 landings')).toBeVisible();
});

test('finds an aircraft in a long list', async ({ page }) => {
  const aircraft = Array.from({ length: 300 }, (_, index) => ({
    ...createTestAircraft({ tailNumber: `N${100 + index}AB` }),
    checklists: index === 200 ? [createContent('Cruise', 'cruise')] : [],
  }));
  await launchApp(page, { aircraft });
  const rows = getButton(page, /^N\d+AB/);
  await expect(rows.first()).toContainText('N300AB');
  await getField(page, /^Search/).fill('n-399');
  await expect(rows).toHaveText([/N399AB/]);
});
