import { applyNightCalculation } from '@chockmark/core/logbook/night/nightCalculation';
import { createSampleLog } from '@chockmark/test/logbook/sampleLog';
import { createTestFlight } from '@chockmark/test/logbook/testFlights';

import {
  expect,
  getButton,
  getField,
  getHeading,
  getGroup,
  openTab,
  pressButton,
  relaunchApp,
  test,
} from './support/app';
import { chooseFile, receiveSharedFile } from './support/files';
import { expectStats, launchLog } from './support/flightLog';
import { callSimulator } from './support/simulator';

const SPREADSHEET_CSV = [
  'My flights',
  'Date;Tail number;From;To;Block time;Flight time;Landings',
  '03/04/2026;D-EABC;EDMA;EDDM;1,5;1:10;2',
  'Easter;D-EABC;EDDM;EDMA;1:00;0:40;1',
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
  await expect(page.getByRole('radio', { name: '3 Apr 2026' })).toBeChecked();
  await expectStats(page, { 'New flights': '2', Block: '2:00', Landings: '5' });
  await pressButton(page, 'Show');
  await expect(page.getByText('Line 4')).toBeVisible();
  await expect(page.getByText(/“Easter” is not a calendar date/)).toBeVisible();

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
  await page.getByRole('radio', { name: 'Flights' }).click();
  await expect(page.getByText('2 duplicates')).toBeVisible();
  await expect(getButton(page, 'Import')).toBeHidden();
});

test('follows a corrected matching, offers a likely duplicate, and undoes the import', async ({ page }) => {
  const times = { date: '2026-04-20', blockOff: '2026-04-20T09:00:00Z', blockOn: '2026-04-20T09:30:00Z' };
  await launchLog(page, { flights: [createTestFlight(times)] });
  await openLogAction(page, /^Import/);
  const csv = [
    'Datum;Kennzeichen;Von;Nach;Off block;On block;Dauer;Runden;Wetter',
    '20.04.2026;D-EABC;EDMA;EDMA;09:01;09:31;;2;',
    '21.04.2026;D-EABC;EDMA;EDML;;;1.30;3;Föhn',
  ].join('\n');
  await chooseFile(getButton(page, 'Choose file'), 'flugbuch.csv', csv);
  await expectStats(page, { 'New flights': '1', Block: '1:18', Landings: '0' });
  await page.getByRole('radio', { name: '1:30 h' }).click();
  await pressButton(page, /^Runden/);
  await page.getByRole('radio', { name: 'Landings', exact: true }).click();
  await expectStats(page, { 'New flights': '1', Block: '1:30', Landings: '3' });
  await pressButton(page, 'Show');
  await page.getByRole('switch', { name: /^Add it anyway/ }).click();
  await expectStats(page, { 'New flights': '2', Block: '2:00', Landings: '5' });
  await getButton(page, 'Import').dblclick();
  await expectStats(page, { Block: '2:30' });
  await pressButton(page, 'Undo');
  await expectStats(page, { Block: '0:30' });
});

test("exports a date range in each format, and the printed total is the log's", async ({ page }) => {
  const flights = createSampleLog(64, '2026-04-30');
  flights[63].details.pilotFunction = null;
  await launchLog(page, { flights, settings: { baseBlockMinutes: 6000 } });
  const [blockTotal] = (await getGroup(page, 'Block').innerText()).match(/\d+:\d\d/)!;
  for (const [format, expectedHeader] of [
    [/^ForeFlight/, 'ForeFlight Logbook Import'],
    [/^MyFlightbook/, 'Total Flight Time'],
  ] as const) {
    await openLogAction(page, /^Export/);
    await page.getByRole('radio', { name: 'Last month' }).click();
    await expect(getHeading(page, 'Export 60 flights')).toBeVisible();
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
  await expect(page.getByText('The pilot function is missing for 1 flight.')).toBeVisible();
  await pressButton(page, /^Your name/);
  await getField(page, 'Your name').fill('Test Pilot');
  await pressButton(page, 'Save');
  await pressButton(page, 'Set the function for 1 entry');
  await page.getByRole('radio', { name: 'PIC' }).click();
  await expect(page.getByText('The pilot function is missing')).toBeHidden();
  await pressButton(page, 'Print anyway');
  await expect(page.getByRole('dialog')).toBeHidden();
  const [{ html }] = (await callSimulator(page, 'getState')).printedDocuments;
  expect(html).toContain('Test Pilot');
  expect(html.slice(html.lastIndexOf('<tr'))).toContain(`>${blockTotal}<`);
});

test('shows recency per class under either set of rules', async ({ page }) => {
  const tailwheelFlight = createTestFlight({ date: '2026-04-10', landingCount: 3, tailwheel: true });
  await launchLog(page, { flights: [applyNightCalculation(tailwheelFlight, null)] });
  await pressButton(page, /^Passengers by day until 9 Jul 2026/);
  await expect(getGroup(page, 'At night')).toContainText('needs 1 take-off and 1 landing');
  await pressButton(page, /^Rules/);
  await page.getByRole('radio', { name: 'FAA' }).click();
  await expect(getGroup(page, 'By day')).toContainText(['until 9 Jul', 'needs 2 full stops']);
});
