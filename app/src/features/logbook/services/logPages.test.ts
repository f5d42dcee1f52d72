import type { Flight } from '@chockmark/core/logbook/flight';
import { createFakeServices } from '@chockmark/test/fakes/fakeServices';
import { createSampleLog } from '@chockmark/test/logbook/sampleLog';
import { createTestFlight } from '@chockmark/test/logbook/testFlights';
import { createSeededStore } from '@chockmark/test/storage/seedDatabase';

import { createBaseRuntime } from '@/runtime/baseRuntime';
import { ALL_DATES } from '@/storage/flightRepository';
import { type LogFilter, readLogPage } from './logPages';

async function readFirstPage(flights: Flight[], filter: Partial<LogFilter> = {}) {
  const runtime = createBaseRuntime(
    createFakeServices({ keyValueStore: await createSeededStore({ flights }) }),
  );
  await runtime.waitUntilDatabaseOpen();
  const { months, isComplete } = await readLogPage(runtime, {
    filter: { query: '', range: ALL_DATES, timeReference: 'utc', ...filter },
    minFlightCount: 30,
  });
  return {
    isComplete,
    idsByMonth: months.map(({ month, entries }) => [month, ...entries.map(({ flight }) => flight.id)]),
    readDocumentNames: Object.keys(runtime.database.store.getState().contents).filter((name) =>
      name.startsWith('flights/'),
    ),
  };
}

describe('readLogPage', () => {
  it('reads only the months that the page needs', async () => {
    expect(await readFirstPage(createSampleLog(400))).toMatchObject({
      isComplete: false,
      readDocumentNames: ['flights/2026-10'],
    });
  });

  it.each([
    ['edma', 'coded'],
    ['AUGSBURG', 'coded'],
    ['landshut d-eabc', 'coded'],
    ['defgh', 'named'],
    ['grunwiese', 'named'],
  ])('finds "%s"', async (query, expectedId) => {
    const flights = [
      createTestFlight({ id: 'coded', depIdent: 'EDMA', viaIdents: ['EDML'] }),
      createTestFlight({ id: 'named', arrName: 'Grünwiese', tailNumber: 'D-EFGH' }),
    ];
    expect((await readFirstPage(flights, { query })).idsByMonth).toEqual([['2026-10', expectedId]]);
  });

  it('groups and filters by the displayed date', async () => {
    const flights = [
      createTestFlight({
        id: 'west',
        date: '2026-05-01',
        blockOff: '2026-05-01T02:30:00Z',
        utcOffsetMinutes: -300,
      }),
      createTestFlight({
        id: 'east',
        date: '2026-01-31',
        blockOff: '2026-01-31T22:00:00Z',
        utcOffsetMinutes: 540,
      }),
    ];
    expect((await readFirstPage(flights)).idsByMonth).toEqual([
      ['2026-05', 'west'],
      ['2026-01', 'east'],
    ]);
    expect((await readFirstPage(flights, { timeReference: 'local' })).idsByMonth).toEqual([
      ['2026-04', 'west'],
      ['2026-02', 'east'],
    ]);
    const range = { firstDate: '2026-02-01', lastDate: '2026-04-29' };
    expect((await readFirstPage(flights, { timeReference: 'local', range })).idsByMonth).toEqual([
      ['2026-02', 'east'],
    ]);
  });
});
