import { applyNightCalculation } from '@chockmark/core/logbook/night/nightCalculation';
import { createSampleLog } from '@chockmark/test/logbook/sampleLog';
import { createTestFlight } from '@chockmark/test/logbook/testFlights';

import { expect, getButton, getGroup, openTab, pressButton, relaunchApp, test } from './support/app';
import { chooseFile, receiveSharedFile } from './support/files';
import { expectStats, launchLog } from './support/flightLog';
import { callSimulator } from './support/simulator';

const SPREADSHEET_CSV = [
  'My flights',
  'Date;Tail number;From;To;Block time;Flight time;Landings',
  '03/04/2026;D-EABC;EDMA;EDDM;1,5;1:10;2',
  '03/04/2026;D-EABC;EDDM;EDMA;about one;0:40;1',
  '05/04/2026;D-EABC;EDMA;EDMA;0:30;0:20;3',
].join('\r\n');

async function openLogAction(page, name: RegExp) {
  await pressButton(page, 'Send, export or import');
  await pressButton(page.getByRole('dialog'), name);
}

test('imports after a preview, all or nothing, and never counts a flight twice', async ({ page }) => {
  await launchLog(page, {
    settings: { baseBlockMinutes: 600, baseFlightMinutes: 500, baseLandingCount: 20 },
  });
  await pressButton(page, 'Import a logbook');
  await chooseFile(getButton(page, 'Choose file'), 'scan.pdf', '%PDF-1.7');
  await expect(page.getByRole('alert')).toContainText('PDF');

  await chooseFile(getButton(page, 'Choose file'), 'flights.csv', SPREADSHEET_CSV);
  await pressButton(page, '3 Apr 2026');
  await expectStats(page, { 'New flights': '2', Block: '2:00', Landings: '5' });
  await expect(page.getByText('Line 4')).toBeVisible();
  await expect(page.getByText(/about one/)).toBeVisible();

  await callSimulator(page, 'setSwitches', { isStorageFailing: true });
  await pressButton(page, 'Import');
  await pressButton(page, /^Yes, they are included/);
  await expect(page.getByRole('alert')).toContainText('nothing was changed');
  await callSimulator(page, 'setSwitches', { isStorageFailing: false });
  await pressButton(page, 'Import');
  await pressButton(page, /^Yes, they are included/);
  await expect(getButton(page, /^[35] Apr 2026/)).toHaveCount(2);

  await relaunchApp(page);
  await expect(page.getByText('D-EABC')).toBeVisible();
  await openTab(page, 'Log');
  await expectStats(page, { Block: '10:00', Flight: '8:20', Landings: '20' });
  await openLogAction(page, /^Import/);
  await chooseFile(getButton(page, 'Choose file'), 'flights.csv', SPREADSHEET_CSV);
  await pressButton(page, '3 Apr 2026');
  await expect(page.getByText('2 duplicates')).toBeVisible();
  await expect(getButton(page, 'Import')).toBeHidden();
});

test("exports a date range in each format, and the printed total is the log's", async ({ page }) => {
  await launchLog(page, { flights: createSampleLog(64, '2026-04-30'), settings: { baseBlockMinutes: 6000 } });
  const [blockTotal] = (await getGroup(page, 'Block').innerText()).match(/\d+:\d\d/)!;
  for (const [format, expectedHeader] of [
    [/^ForeFlight/, 'ForeFlight Logbook Import'],
    [/^MyFlightbook/, 'Total Flight Time'],
  ] as const) {
    await openLogAction(page, /^Export/);
    await page.getByRole('radio', { name: 'Last month' }).click();
    const csv = (await receiveSharedFile(getButton(page, format))).content.toString();
    expect(csv).toContain(expectedHeader);
    expect(csv.match(/^2026-/gm)).toHaveLength(60);
  }

  await openLogAction(page, /^Export/);
  await page.getByRole('radio', { name: 'This month' }).click();
  await pressButton(page, /^Printable logbook/);
  await expect(page.getByRole('alert')).toContainText('no flights');
  await page.getByRole('radio', { name: 'Last month' }).click();
  await pressButton(page, /^Printable logbook/);
  await expect(page.getByRole('dialog')).toBeHidden();
  const [{ html }] = (await callSimulator(page, 'getState')).printedDocuments;
  expect(html.slice(html.lastIndexOf('<tr'))).toContain(`>${blockTotal}<`);
});

test('shows recency per class under either set of rules', async ({ page }) => {
  const tailwheelFlight = createTestFlight({ date: '2026-04-10', landingCount: 3, tailwheel: true });
  await launchLog(page, { flights: [applyNightCalculation(tailwheelFlight, null)] });
  await pressButton(page, /^Current until 9 Jul 2026/);
  await expect(getGroup(page, 'Day').getByRole('img')).toHaveAccessibleName('68 days left');
  await expect(getGroup(page, 'Night')).toContainText('Needs 1 take-off and 1 landing at night');
  await expect(page.getByText('Counts this log only')).toBeVisible();
  await page.getByRole('radio', { name: 'FAA' }).click();
  await expect(getGroup(page, 'Day')).toContainText(['Current until', 'Needs 2 full-stop landings']);
});
