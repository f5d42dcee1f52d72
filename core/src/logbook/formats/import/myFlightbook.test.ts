import { getBlockMinutes } from '@chockmark/core/logbook/flightTimes';
import { readLogbookText } from '@chockmark/test/logbook/importCsv';

function readRow(cells) {
  const row = {
    Date: '2026-04-09',
    'Tail Number': 'N172AB',
    'Aircraft ID': '4711',
    'Total Flight Time': '1.0',
    ...cells,
  };
  return readLogbookText([Object.keys(row), Object.values(row)].join('\n'));
}

async function readFlight(cells) {
  return (await readRow(cells)).rows[0].flight;
}

describe('MyFlightbook preset', () => {
  it.each([
    ['KPAE', { depIdent: 'KPAE', arrIdent: 'KPAE', viaIdents: [] }],
    ['kpae - KAWO - KPAE', { depIdent: 'KPAE', arrIdent: 'KPAE', viaIdents: ['KAWO'] }],
    ['LFLG FR-0329', { depIdent: 'LFLG', arrIdent: 'FR-0329', viaIdents: [] }],
  ])('takes the airfields from the route %j', async (Route, expected) => {
    expect(await readFlight({ Route })).toMatchObject(expected);
  });

  it.each([
    '2026-04-10 02:30:00Z',
    '2026-04-10T02:30:00.000+00:00',
    '2026-04-09 19:30:00-07:00',
    '4/10/2026 2:30 AM',
    '10/04/2026 02:30',
  ])('reads the timestamp %j beside a local date', async (timestamp) => {
    expect(await readFlight({ 'Flight Start': timestamp })).toMatchObject({
      date: '2026-04-09',
      takeOff: '2026-04-10T02:30:00.000Z',
    });
  });

  it('does not turn engine time into a missing total', async () => {
    const flight = await readFlight({
      Route: 'KPAE',
      'Total Flight Time': '',
      'Engine Start': '2026-04-09 10:00:00Z',
      'Engine End': '2026-04-09 12:00:00Z',
    });
    expect(getBlockMinutes(flight)).toBeNull();
    expect(flight.reviewReasons).toEqual(['incomplete-import']);
  });

  it('treats Landings as the total that includes the full stops', async () => {
    const fullStops = { 'FS Day Landings': 1, 'FS Night Landings': 2 };
    expect(await readFlight({ Landings: 5, ...fullStops })).toMatchObject({
      landingCount: 5,
      details: { manualFullStopCount: 3 },
    });
    expect((await readFlight(fullStops)).landingCount).toBe(3);
  });

  it.each([
    [{ Landings: 3, 'Pilot Monitoring (Whole Flight)': 'Yes' }, { otherPilotLandingCount: 3 }],
    [
      { Landings: 4, 'FS Night Landings': 1, 'Landings - Touch and Go (Night)': 3 },
      { manualNight: { landingCount: 4 } },
    ],
    [{ Landings: 3, 'FS Day Landings': 3, Night: 0.3 }, { manualNight: { landingCount: 0 } }],
    [
      { SIC: '', 'Co-Pilot Time': 1, 'IFR Time': 0.5 },
      { pilotFunction: 'co-pilot', ifrMinutes: 30 },
    ],
    [{ SIC: 0.5, 'Co-Pilot Time': 0.5 }, { manualFunctionMinutes: { 'co-pilot': 30 } }],
    [
      { 'Tachometer Start': '812:24', 'Tachometer End': '81333E-2' },
      { tachStart: 812.4, tachEnd: 813.33 },
    ],
  ])('reads the properties %j', async (cells, details) => {
    expect(await readFlight(cells)).toMatchObject({ details });
  });
});
