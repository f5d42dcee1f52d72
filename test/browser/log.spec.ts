import { createSampleLog } from '@chockmark/test/logbook/sampleLog';
import { createTestFlight } from '@chockmark/test/logbook/testFlights';
import type { Page } from '@playwright/test';

import {
  expect,
  getButton,
  getField,
  getGroup,
  getHeading,
  launchApp,
  openTab,
  pressButton,
  test,
} from './support/app';
import { receiveSharedFile } from './support/files';
import { expectStats, fillFields, launchLog, saveOpenFlight } from './support/flightLog';

async function launchDemoLog(page: Page) {
  await launchApp(page);
  await Promise.all([page.waitForEvent('load'), page.evaluate('void window.simulator.loadDemoData()')]);
  await openTab(page, 'Log');
}

test('the log scrolls through months, searches old entries and filters by date', async ({ page }) => {
  const firstSolo = createTestFlight({
    date: '2019-06-01',
    tailNumber: 'D-KOLD',
    depIdent: 'EDNY',
    manualFlightMinutes: 12,
  });
  await launchLog(page, { flights: [firstSolo, ...createSampleLog(200, '2026-05-01')] });
  await expect(getHeading(page, 'May 2026')).toBeVisible();
  await expect(page.getByText('1 entry without block time')).toBeVisible();
  await expect(getGroup(page, 'Last 90 days').getByRole('img')).toHaveAccessibleName(
    /Dec 0:00, Jan \d\d:\d\d/,
  );

  await getField(page, /^Search/).pressSequentially('friedrichshafen');
  await expectStats(page, { Block: '–', Flight: '0:12' });
  await getField(page, /^Search/).fill('C172');
  await expect(page.getByText('68 entries of 201')).toBeVisible();
  await getField(page, /^Search/).fill('dkolx');
  await expect(getHeading(page, 'No matching entries')).toBeVisible();
  await pressButton(page, 'Clear search');

  await pressButton(page, 'Filter by date');
  await page.getByRole('radio', { name: 'This year' }).click();
  await expect(page.getByText('200 entries of 201')).toBeVisible();
  await pressButton(page, 'Filter by date');
  await page.getByRole('radio', { name: 'Last month' }).click();
  await expect(page.getByText(/^60 entries/)).toBeVisible();
  await pressButton(page, 'Filter by date');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await fillFields(page, { 'Last day': '2026-03-04' });
  await pressButton(page, 'Apply');
  await expect(page.getByRole('alert')).toHaveText('The last day is before the first day.');
  await fillFields(page, { 'First day': '3.3.2026' });
  await pressButton(page, 'Apply');
  await expect(page.getByText(/^4 entries/)).toBeVisible();
  await pressButton(page, 'Show all');

  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(getButton(page, /^1 Jun 2019/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test('send, export and import are reachable with and without a selection', async ({ page }) => {
  await launchLog(page, { flights: createSampleLog(3, '2026-04-20') });
  await pressButton(page, 'Send, export or import');
  await pressButton(page.getByRole('dialog'), /^Send/);
  await expect(page.getByRole('radio', { name: 'Last month' })).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, 'Select');
  await page.getByRole('checkbox', { name: /^19 Apr/ }).check();
  await pressButton(page, 'Export');
  const { content } = await receiveSharedFile(getButton(page, /^Spreadsheet/));
  expect(content.toString().match(/^2026-04-\d\d/gm)).toEqual(['2026-04-19']);
  await pressButton(page, 'Send');
  await expectStats(page, { Flight: '0:25' });
  await pressButton(page, 'Back');

  await pressButton(page, 'Select');
  await pressButton(page, 'Select all in April 2026');
  await pressButton(page, 'Merge');
  await expect(page.getByRole('dialog')).toContainText('Select two entries to merge.');
  await pressButton(page, 'OK');
  await pressButton(page, 'Delete');
  await pressButton(page.getByRole('dialog', { name: 'Delete 3 entries?' }), 'Delete');
  await pressButton(page, 'Import a logbook');
  await expect(getHeading(page, /^Import/).first()).toBeVisible();
});

test('export follows the search, and delete spares the selected entries that it hides', async ({ page }) => {
  await launchLog(page, { flights: createSampleLog(3, '2026-04-20') });
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all in April 2026');
  await getField(page, /^Search/).fill('d-eabc');
  await expect(page.getByText('1 selected · 2 hidden')).toBeVisible();

  await pressButton(page, 'Send, export or import');
  await pressButton(page.getByRole('dialog'), /^Export/);
  const { content } = await receiveSharedFile(getButton(page, /^Spreadsheet/));
  expect(content.toString().match(/^2026-04-\d\d/gm)).toEqual(['2026-04-19']);

  await pressButton(page, 'Delete');
  await pressButton(page.getByRole('dialog', { name: 'Delete 1 entry?' }), 'Delete');
  await pressButton(page, 'Clear search');
  await expect(getButton(page, /^\d+ Apr 2026/)).toHaveCount(2);
});

test('a recorded flight shows its track, takes a corrected event, and survives delete and undo', async ({
  page,
}) => {
  await launchDemoLog(page);
  await getButton(page, /D-ECUB · 5 landings/)
    .first()
    .click();
  await expect(page.getByRole('img', { name: 'Altitude profile' })).toBeVisible();
  await getButton(page, /^Change the touch-and-go/)
    .first()
    .click();
  await page.getByRole('radio', { name: 'Go-around' }).click();
  await expectStats(page, { Landings: '4' });
  await expect(getField(page, 'Go-arounds')).toHaveValue('1');
  await expect(page.getByText('3 touch-and-goes · 1 full stop · 1 go-around')).toBeVisible();
  await saveOpenFlight(page);

  await pressButton(page, /D-ECUB · 4 landings/);
  await pressButton(page, 'Delete entry');
  await expect(getHeading(page, 'Flight log')).toBeVisible();
  await expect(getButton(page, /D-ECUB · 4 landings/)).toBeHidden();
  await pressButton(page, 'Undo');
  await pressButton(page, /D-ECUB · 4 landings/);
  await expect(page.getByRole('img', { name: 'Ground track' })).toBeVisible();
  const { name, content } = await receiveSharedFile(getButton(page, 'Export track as GPX'));
  expect(name).toMatch(/^2026-04-\d\d-D-ECUB-EDMA-EDMA\.gpx$/);
  expect(content.toString().match(/<trkpt /g)?.length).toBeGreaterThan(100);
});

test('two legs merge without changing the totals, and split again at the stop', async ({ page }) => {
  await launchDemoLog(page);
  const legRows = getButton(page, /^30 Apr 2026/);
  await expect(legRows).toHaveCount(2);
  const flightTotal = await getGroup(page, 'Flight').textContent();
  await pressButton(page, 'Select');
  for (const leg of await page.getByRole('checkbox', { name: /^30 Apr 2026/ }).all()) await leg.check();
  await pressButton(page, 'Merge');
  await pressButton(page.getByRole('dialog'), 'Merge');
  await expect(legRows).toHaveCount(1);
  await expect(getGroup(page, 'Flight')).toHaveText(flightTotal!);

  await pressButton(page, /EDMA → EDMA, D-EKLM · 2 landings · via EDMS/);
  await pressButton(page, /^Split at the full stop/);
  await pressButton(page.getByRole('dialog'), 'Split');
  await expect(getButton(page, /^30 Apr 2026, EDMA → EDMS.*block \d:\d\d$/)).toBeVisible();
  await expect(getButton(page, /^30 Apr 2026, EDMS → EDMA.*block \d:\d\d$/)).toBeVisible();
  await expect(getGroup(page, 'Flight')).toHaveText(flightTotal!);
});
