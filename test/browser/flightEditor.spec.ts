import { mergeFlights } from '@chockmark/core/logbook/editing/mergeFlights';
import { createRecordedFlight, editFlight } from '@chockmark/test/logbook/editedFlights';
import { createDuskCircuits, createTestFlight } from '@chockmark/test/logbook/testFlights';
import { createTestAircraft } from '@chockmark/test/storage/seedDatabase';
import type { Page } from '@playwright/test';

import {
  expect,
  getButton,
  getField,
  getGroup,
  getHeading,
  openTab,
  pressButton,
  relaunchApp,
  test,
} from './support/app';
import { receiveSharedFile } from './support/files';
import { expectStats, fillFields, launchLog, saveOpenFlight } from './support/flightLog';
import { callSimulator } from './support/simulator';

const PIC_FLIGHT = createTestFlight({
  date: '2026-05-01',
  depIdent: 'EDMA',
  arrIdent: 'EDML',
  blockOff: '2026-05-01T09:00:50.000Z',
  takeOff: '2026-05-01T09:12:00.000Z',
  landing: '2026-05-01T10:02:00.000Z',
  blockOn: '2026-05-01T10:06:10.000Z',
  details: { pilotFunction: 'pic', picName: 'Self', ifrMinutes: 20 },
});

async function exportCsv(page: Page) {
  await pressButton(page, 'Send, export or import');
  await pressButton(page, /^Export/);
  const { content } = await receiveSharedFile(getButton(page, /^Spreadsheet/));
  const [header = [], ...rows] = content
    .toString()
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  return rows.map((cells) => Object.fromEntries(header.map((column, index) => [column, cells[index]])));
}

async function pickLocation(page: Page, end: 'From' | 'To', query: string, resultName: RegExp) {
  await pressButton(page, new RegExp(`^${end} `));
  await getField(page, 'Code, name or town').fill(query);
  await pressButton(page.getByRole('dialog'), resultName);
}

async function addField(page: Page, label: string) {
  await pressButton(page, 'Add a field');
  await pressButton(page, label);
}

test('a corrected time changes block time, PIC time, totals and export alike', async ({ page }) => {
  await launchLog(page, { flights: [PIC_FLIGHT], settings: { baseBlockMinutes: 6000 } });
  // 09:00:50 to 10:06:10 is displayed as 09:00 to 10:06, so it is 1:06 and never 1:05.
  await expectStats(page, { Block: '101:06' });
  expect(await exportCsv(page)).toMatchObject([
    { 'Off block': '09:00', 'On block': '10:06', 'Block time': '1:06' },
  ]);

  await pressButton(page, /^1 May 2026.*block 1:06/);
  await expect(getField(page, 'Off block')).toHaveValue('09:00');
  await fillFields(page, { 'On block': '1010', 'Flight time': '25' });
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('over 24 hours');
  await fillFields(page, { 'Flight time': '0,75' });
  await expectStats(page, { Flight: '0:45' });
  await pressButton(page, 'Clear flight time');
  await expectStats(page, { Block: '1:10', Flight: '0:50' });
  await expect(getButton(page, /^Logbook details/)).toContainText('PIC 1:10');
  await saveOpenFlight(page);

  await relaunchApp(page);
  await openTab(page, 'Log');
  await expectStats(page, { Block: '101:10', Flight: '0:50' });
  expect(await exportCsv(page)).toMatchObject([
    { 'Block time': '1:10', 'PIC time': '1:10', 'Flight time': '0:50' },
  ]);
});

test('a flight across midnight is one entry, with the function of the last flight', async ({ page }) => {
  await launchLog(page, { flights: [PIC_FLIGHT], aircraft: [createTestAircraft({ tailNumber: 'D-EABC' })] });
  await pressButton(page, 'Add entry');
  await pressButton(page, 'Date: open calendar');
  await getButton(page, 'Next month').dblclick();
  await page.getByRole('radio', { name: '29 Jul 2026' }).click();
  await fillFields(page, { 'Off block': '2340', 'Take-off': '23:50', Landing: '115', 'On block': '0120' });
  await expect(getField(page, 'Landing')).toHaveValue('01:15');
  await expect(page.getByText('+1', { exact: true })).toHaveCount(2);
  await pickLocation(page, 'From', 'augsburg', /^EDMA/);
  await pickLocation(page, 'To', 'eddm', /^EDDM/);
  await saveOpenFlight(page);

  await expect(getButton(page, /^29 Jul 2026, EDMA → EDDM.*flight 1:25, block 1:40$/)).toBeVisible();
  expect((await exportCsv(page))[1]).toMatchObject({
    Date: '2026-07-29',
    'On block': '01:20',
    'PIC name': 'Self',
    'PIC time': '1:40',
    'Night time': '1:40',
    'IFR time': '',
  });
});

test('a pilot without aircraft logs durations to places that have no code', async ({ page }) => {
  await launchLog(page);
  await pressButton(page, 'Add entry');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText(['Enter the tail number.', 'Enter the times']);
  await pickLocation(page, 'To', '', /^Add unknown airfield/);
  await fillFields(page, { Code: 'ZZZZ', Name: 'Farm', Latitude: '48', Longitude: '11' });
  await pressButton(page.getByRole('dialog'), 'Save');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('ZZZZ');
  await pressButton(page, 'Cancel');
  await fillFields(page, { 'Code, name or town': 'North Farm' });
  await pressButton(page, /without a code$/);
  await fillFields(page, { Aircraft: 'g-cubb', 'Block time': '1.5' });
  await saveOpenFlight(page);

  await pressButton(page, 'Add entry');
  await pickLocation(page, 'To', 'South Farm', /without a code$/);
  await fillFields(page, { Date: '1.5.2026', Aircraft: 'G-CUBB', 'Block time': '0:30' });
  await saveOpenFlight(page);
  await expect(page.getByText('2 entries without flight time')).toBeVisible();
  expect(await exportCsv(page)).toMatchObject([
    { To: 'South Farm', 'Block time': '0:30' },
    { To: 'North Farm', 'Block time': '1:30', 'Tail number': 'G-CUBB' },
  ]);
});

test('review reasons clear as the pilot supplies what is missing', async ({ page }) => {
  const { flight } = createRecordedFlight('2026-05-01T09:00:00Z', [], {
    blockOn: null,
    arrIdent: null,
    arrPosition: { lat: 48.1234, lon: 10.5678, elevationFt: 1890 },
    reviewReasons: ['block-on-unobserved', 'unlisted-airfield', 'aircraft-unconfirmed'],
  });
  await launchLog(page, { flights: [flight], aircraft: [createTestAircraft({ tailNumber: 'D-EABC' })] });
  await pressButton(page, /Add on-block time, Name the airfield, Confirm aircraft$/);
  await pressButton(page, /^Add on-block time/);
  await page.keyboard.type('0920');
  await pressButton(page, /^Name the airfield/);
  await pressButton(page, 'Add unknown airfield');
  await expect(getField(page, 'Latitude')).toHaveValue('48.1234');
  await fillFields(page, { Code: 'FARM1', Name: 'Home strip' });
  await pressButton(page.getByRole('dialog'), 'Save');
  await pressButton(page, /^Confirm aircraft/);
  await page.getByRole('radio', { name: 'D-EABC' }).click();
  await saveOpenFlight(page);
  await expect(getButton(page, /EDMA → FARM1.*block 0:20$/)).toBeVisible();
});

test('logbook details show calculated night values, and take overrides', async ({ page }) => {
  await launchLog(page, { flights: [createDuskCircuits()], settings: { recencyRules: 'faa' } });
  await pressButton(page, /^17 Oct 2026/);
  await expect(getField(page, 'Night time')).toBeHidden();
  await pressButton(page, /^Logbook details/);
  await expect(getField(page, 'Night time')).toHaveAttribute('placeholder', '0:48');
  await expect(getField(page, 'FAA night full stops')).toHaveAttribute('placeholder', '1');
  await pressButton(page, /^Function/);
  await page.getByRole('radio', { name: 'Dual' }).click();
  await addField(page, 'Hobbs start');
  await fillFields(page, {
    'Night time': '1:05',
    'Landings by other pilot': '1',
    'Hobbs start': '1752,6',
    'Hobbs end': '1751',
  });
  await pressButton(page, /^Logbook details/);
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('The end reading is below the start reading.');
  await fillFields(page, { 'Hobbs end': '1754.3' });
  await saveOpenFlight(page);
  await expectStats(page, { Landings: '2' });
  expect(await exportCsv(page)).toMatchObject([
    { Landings: '3', 'Dual time': '1:40', 'Night time': '1:05', 'Hobbs start': '1752.6' },
  ]);
});

test('a day flight shows only the fields in use, and keeps an added and an extra one', async ({ page }) => {
  await launchLog(page, { flights: [PIC_FLIGHT], settings: { recencyRules: 'faa' } });
  await pressButton(page, /^1 May 2026/);
  await pressButton(page, /^Logbook details/);
  await expect(getField(page, 'IFR time')).toHaveValue('0:20');
  await expect(getField(page, /night|Hobbs|Solo/i)).toHaveCount(0);
  await addField(page, 'Approaches');
  await addField(page, 'A field of your own…');
  await fillFields(page, { 'Field name': 'Fuel' });
  await pressButton(page.getByRole('dialog'), 'Save');
  await fillFields(page, { Approaches: '2', Fuel: '40 l' });
  await pressButton(page, /^Via /);
  await fillFields(page, { 'Code, name or town': 'edmq' });
  await pressButton(page, /^EDMQ/);

  await callSimulator(page, 'setSwitches', { isStorageFailing: true });
  await saveOpenFlight(page);
  await expect(page.getByRole('alert').filter({ hasText: 'Not saved yet' })).toBeVisible();
  expect(await page.getByText('Entry saved').count()).toBe(0);
  await callSimulator(page, 'setSwitches', { isStorageFailing: false });
  expect(await exportCsv(page)).toMatchObject([{ Approaches: '2', 'Extra: Fuel': '40 l', Via: 'EDMQ' }]);
});

test('a split shows its figures, and gives two merged entries back', async ({ page }) => {
  const times = { blockOff: '1700', takeOff: '1710', landing: '1820', blockOn: '1830', landingCount: '4' };
  const inbound = editFlight(
    { ...PIC_FLIGHT, id: 'inbound', depIdent: 'EDML', arrIdent: 'EDMA' },
    times,
  ).flight;
  await launchLog(page, { flights: [mergeFlights(PIC_FLIGHT, inbound, [], { includesStop: false })] });
  await pressButton(page, /^1 May 2026/);
  await pressButton(page, 'Split at the full stop at 10:02');
  await expect(getGroup(page, 'First entry')).toContainText('Block 1:06 · flight 0:50 · 1 landing');
  await expect(getGroup(page, 'Second entry')).toContainText('Block 1:30 · flight 1:10 · 4 landings');
  await getButton(page, 'Split').dblclick();
  await expect(getButton(page, /EDML → EDMA.*4 landings.*block 1:30/)).toBeVisible();
  await expectStats(page, { Block: '2:36', Landings: '5' });
});

test('recency follows a corrected aircraft and confirmed landings, and ignores a simulator', async ({
  page,
}) => {
  const flight = createTestFlight({
    ...PIC_FLIGHT,
    landingCount: 4,
    details: { pilotFunction: 'instructor' },
  });
  await launchLog(page, { flights: [flight], aircraft: [createTestAircraft({ tailNumber: 'D-EABC' })] });
  await pressButton(page, 'Add entry');
  await page.getByRole('radio', { name: 'Simulator' }).click();
  await fillFields(page, { 'Simulator time': '2:00' });
  await saveOpenFlight(page);
  await expectStats(page, { Block: '1:06', Landings: '4' });
  await expect(getButton(page, /^No passengers: needs 3 take-offs/)).toBeVisible();

  await pressButton(page, /^1 May 2026/);
  await pressButton(page, /^Flown by you/);
  await page.getByRole('radio', { name: '3 of 4' }).click();
  await saveOpenFlight(page);
  await openTab(page, 'Aircraft');
  await pressButton(page, /^Edit/);
  await pressButton(page, /^Category/);
  await page
    .getByRole('radio', { name: /^(Multi|Twin)/ })
    .first()
    .click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('Single-engine piston → Multi-engine piston');
  await pressButton(page, 'Update');
  await openTab(page, 'Log');
  await expect(getButton(page, /^Passengers by day until 30 Jul 2026/)).toContainText('Multi-engine piston');
});

test('a typed Hobbs end starts at the last reading, and gives the logged total', async ({ page }) => {
  const aircraft = createTestAircraft({ tailNumber: 'D-EABC', meter: 'hobbs', isMeterLoggedTotal: true });
  const flight = createTestFlight({
    date: '2026-05-02',
    manualBlockMinutes: 60,
    details: { hobbsEnd: 812.4 },
  });
  await launchLog(page, { flights: [flight], aircraft: [aircraft] });
  await pressButton(page, 'Add entry');
  await pressButton(page, /^Logbook details/);
  await fillFields(page, { 'Hobbs end': '813.7' });
  await expect(getField(page, 'Hobbs start')).toHaveValue('812.4');
  await saveOpenFlight(page);
  await expectStats(page, { Block: '2:18' });
});

test.describe('in another time zone than that of the flight', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('dates and times stay the same through opening and saving', async ({ page }) => {
    const entries = [
      {
        blockOff: '2026-01-23T18:00:00.000Z',
        utcOffsetMinutes: -480,
        utc: ['23 Jan 2026', '18:00'],
        local: ['23 Jan 2026', '10:00'],
      },
      {
        blockOff: '2026-04-10T02:30:00.000Z',
        utcOffsetMinutes: -300,
        utc: ['10 Apr 2026', '02:30'],
        local: ['9 Apr 2026', '21:30'],
      },
      {
        blockOff: '2026-05-01T00:07:00.000Z',
        utcOffsetMinutes: -420,
        utc: ['1 May 2026', '00:07'],
        local: ['30 Apr 2026', '17:07'],
      },
    ];
    const reopenEntries = async (timeReference: 'utc' | 'local', heading: string | RegExp) => {
      for (const [date = '', time = ''] of entries.map((entry) => entry[timeReference])) {
        await pressButton(page, new RegExp(`^${date}`));
        await expect(getHeading(page, heading)).toBeVisible();
        await expect(getField(page, 'Date')).toHaveValue(date);
        await expect(getField(page, 'Off block')).toHaveValue(time);
        await saveOpenFlight(page);
      }
    };
    await launchLog(page, {
      flights: entries.map(({ blockOff, utcOffsetMinutes }) =>
        createTestFlight({ id: blockOff, date: blockOff.slice(0, 10), blockOff, utcOffsetMinutes }),
      ),
    });
    await reopenEntries('utc', 'Times (UTC)');
    await openTab(page, 'Settings');
    await pressButton(page, /UTC$/);
    await page.getByRole('radio', { name: /^Local/ }).click();
    await openTab(page, 'Log');
    await reopenEntries('local', /^Times \(local, UTC-[578]\)$/);
    expect(await exportCsv(page)).toMatchObject(
      entries.map(({ blockOff, utc }) => ({ Date: blockOff.slice(0, 10), 'Off block': utc[1] })),
    );
  });
});
