import { mailRequestSchema, summarySchema } from '@chockmark/core/api/mail';
import { applyNightCalculation } from '@chockmark/core/logbook/night/nightCalculation';
import { DURATION_FORMATS } from '@chockmark/core/time/duration';
import { exportCsv } from '@chockmark/test/logbook/exportCsv';
import { createSampleLog } from '@chockmark/test/logbook/sampleLog';
import { createDuskCircuits, createTestFlight } from '@chockmark/test/logbook/testFlights';
import Papa from 'papaparse';

import { LOGBOOK_FORMATS } from './logbookFormat';
import { REQUIRED_LOG_COLUMNS } from './logColumns';
import { writeMailSummary } from './mailSummary';

async function writeCells(flight, format) {
  const [header, row] = Papa.parse(await exportCsv([flight], format), {
    delimiter: ',',
    skipEmptyLines: true,
  }).data.slice(-2);
  return Object.fromEntries(header.map((column, index) => [column, row[index]]));
}

describe('writeLogbook', () => {
  it('starts with the required columns and states the time zone', async () => {
    const cells = await writeCells(createTestFlight(), 'chockmark');
    expect(Object.keys(cells).slice(0, REQUIRED_LOG_COLUMNS.length)).toEqual(REQUIRED_LOG_COLUMNS);
    expect(cells).toMatchObject({
      'Time zone': 'UTC',
      'Block time': '',
      'Night time': '',
      'Night landings': '',
    });
  });

  it.each([
    ['chockmark', { 'Off block': '10:00', 'On block': '10:45', 'Block time': '0:45', 'PIC time': '0:45' }],
    ['foreflight', { TimeOut: '10:00', TimeIn: '10:45', TotalTime: '0.75', PIC: '0.75' }],
    ['myflightbook', { 'Block Out Time': '2026-10-17 10:00:00Z', 'Total Flight Time': '0:45', PIC: '0:45' }],
  ])('writes a block time that agrees with the truncated clock times as %s', async (format, expected) => {
    const flight = createTestFlight({
      blockOff: '2026-10-17T10:00:50Z',
      blockOn: '2026-10-17T10:45:10Z',
      details: { pilotFunction: 'pic' },
    });
    expect(await writeCells(flight, format)).toMatchObject(expected);
  });

  it.each(LOGBOOK_FORMATS)('writes location names, and no formula, as %s', async (format) => {
    const cells = await writeCells(
      createTestFlight({ depName: 'North Farm', arrName: 'South Farm', remarks: '=1+1' }),
      format,
    );
    expect(cells).toMatchObject({ From: 'North Farm', To: 'South Farm' });
    expect(Object.values(cells)).toContain("'=1+1");
  });

  it.each([
    [
      'foreflight',
      {
        Night: '0.80',
        AllLandings: '3',
        DayLandingsFullStop: '2',
        NightLandingsFullStop: '1',
        NightTakeoffs: '0',
      },
    ],
    [
      'myflightbook',
      {
        Night: '0:48',
        Landings: '3',
        'FS Day Landings': '2',
        'FS Night Landings': '1',
        'Takeoffs - Night': '0',
      },
    ],
  ])('creates no false FAA night recency in %s', async (format, expected) => {
    expect(await writeCells(applyNightCalculation(createDuskCircuits(), null), format)).toMatchObject({
      ...expected,
    });
  });

  it('writes no decimal separator for MyFlightbook, and its names for the tach columns', async () => {
    const flight = createTestFlight({
      manualBlockMinutes: 90,
      details: { tachStart: 812.4, tachEnd: 813.33 },
    });
    expect(await writeCells(flight, 'myflightbook')).toMatchObject({
      'Total Flight Time': '1:30',
      'Tachometer Start': '812:24',
      'Tachometer End': '81333E-2',
    });
  });

  it('starts a ForeFlight file with its marker and lists each aircraft once', async () => {
    const firstCells = (await exportCsv(createSampleLog(4), 'foreflight'))
      .split('\r\n')
      .map((line) => line.split(',')[0]);
    expect(firstCells.slice(0, 10).join('|')).toBe(
      'ForeFlight Logbook Import||Aircraft Table|AircraftID|D-EABC|D-ECUB|D-GMWM||Flights Table|Date',
    );
  });
});

describe('writeMailSummary', () => {
  const flights = [
    createDuskCircuits({ remarks: 'example.com' }),
    createTestFlight({ date: '2026-09-03', tailNumber: 'www.example.com' }),
  ];

  it('states the period and the totals', () => {
    expect(writeMailSummary(flights)).toContain(
      'Flight log 3 Sep 2026 to 17 Oct 2026\n\nFlights: 2\nBlock time: 1:40 (missing for 1 flight)\nFlight time: 1:20 (missing for 1 flight)\nLandings: 4\n',
    );
  });

  it.each([
    ['A.Pilot', 'Pilot: A. Pilot\nFlights'],
    ['pilot@example.com', '2026\n\nFlights'],
  ])('includes the name %j as far as the server accepts it', (pilotName, expectedText) => {
    const summary = writeMailSummary(flights, 'decimal', pilotName);
    expect(summarySchema.parse(summary)).toContain(expectedText);
  });

  it.each(DURATION_FORMATS)(
    'forms a mail request that the server accepts, in the format %s',
    async (format) => {
      const request = {
        to: 'pilot@example.com',
        csv: await exportCsv(flights, 'chockmark', format),
        summary: writeMailSummary(flights, format),
      };
      expect(mailRequestSchema.safeParse(request).error).toBeUndefined();
    },
  );
});
