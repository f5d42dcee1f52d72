import type { FlightWithTrack } from '@chockmark/core/logbook/editing/splitFlight';
import { getNightValues } from '@chockmark/core/logbook/logbookDetailsValues';
import { createFakeServices } from '@chockmark/test/fakes/fakeServices';
import { createRecordedFlight, editFlight } from '@chockmark/test/logbook/editedFlights';
import { createDuskCircuits } from '@chockmark/test/logbook/testFlights';

import { createBaseRuntime } from '@/runtime/baseRuntime';
import { readFlights } from '@/storage/flightRepository';
import { createTrackFile, readTrack } from '@/storage/trackRepository';
import {
  deleteFlights,
  type LogbookRuntime,
  mergeStoredFlights,
  saveFlight,
  splitStoredFlight,
  undoFlightChange,
} from './flightOperations';

const FIRST = createRecordedFlight('2026-04-30T23:00:00Z', ['full-stop', 'take-off']);
const SECOND = createRecordedFlight('2026-05-01T00:10:00Z');
const THIRD = createRecordedFlight('2026-05-01T08:00:00Z');

async function createRuntimeWith(...flights: FlightWithTrack[]) {
  const runtime = createBaseRuntime(createFakeServices());
  await runtime.waitUntilDatabaseOpen();
  for (const { flight, trackPoints } of flights) {
    const trackPath = await createTrackFile(runtime.services, trackPoints);
    await saveFlight(runtime, { stored: null, flight: { ...flight, trackPath } });
  }
  return runtime;
}

async function readFlightsWithTracks({ database, services }: LogbookRuntime) {
  const flights = await readFlights(database);
  return Promise.all(
    flights.map(async (flight) => ({ flight, trackPoints: await readTrack(services, flight.trackPath) })),
  );
}

describe('saveFlight', () => {
  it('calculates night', async () => {
    const saved = await saveFlight(await createRuntimeWith(), { stored: null, flight: createDuskCircuits() });
    expect(getNightValues(saved)).toMatchObject({ minutes: 48, landingCount: 2 });
  });

  it('does not overwrite landings that were recorded after the editor last rendered', async () => {
    const extended = createRecordedFlight(THIRD.flight.blockOff!, ['full-stop', 'take-off']);
    const runtime = await createRuntimeWith(extended);
    await expect(saveFlight(runtime, { stored: THIRD.flight, flight: THIRD.flight })).rejects.toThrow(
      'save again',
    );
    expect(await readFlights(runtime.database)).toMatchObject([{ landingCount: 2 }]);
  });

  it('moves an entry and its track to another month', async () => {
    const runtime = await createRuntimeWith(THIRD);
    const [stored] = await readFlights(runtime.database);
    await saveFlight(runtime, { stored: stored!, ...editFlight(stored!, { date: '1 Mar 2026' }) });
    const [moved, ...others] = await readFlightsWithTracks(runtime);
    expect(others).toEqual([]);
    expect(moved?.flight.date).toBe('2026-03-01');
    expect(moved?.trackPoints?.[0]?.timestamp).toBe(Date.parse('2026-03-01T08:00:00Z'));
  });
});

describe('mergeStoredFlights', () => {
  it('joins entries and tracks across a month end', async () => {
    const runtime = await createRuntimeWith(FIRST, SECOND);
    await mergeStoredFlights(runtime, [SECOND.flight, FIRST.flight]);
    expect(await readFlightsWithTracks(runtime)).toMatchObject([
      {
        flight: { date: '2026-04-30', landingCount: 3 },
        trackPoints: [...FIRST.trackPoints, ...SECOND.trackPoints],
      },
    ]);
  });

  it('refuses entries that are not two consecutive ones', async () => {
    const runtime = await createRuntimeWith(FIRST, SECOND, THIRD);
    await expect(mergeStoredFlights(runtime, [FIRST.flight, THIRD.flight])).rejects.toThrow('lies between');
    await expect(mergeStoredFlights(runtime, [FIRST.flight])).rejects.toThrow('Select two');
    expect(await readFlightsWithTracks(runtime)).toHaveLength(3);
  });
});

describe('splitStoredFlight', () => {
  async function splitDraft(texts) {
    const runtime = await createRuntimeWith(FIRST);
    const [stored] = await readFlights(runtime.database);
    const outcome = await splitStoredFlight(runtime, stored, 1, { draft: editFlight(stored, texts) }).catch(
      (error) => error,
    );
    return { stored, outcome, flights: await readFlights(runtime.database) };
  }

  it('stores the draft with the split', async () => {
    expect((await splitDraft({ remarks: 'Gusty' })).flights).toMatchObject([
      { remarks: 'Gusty' },
      { remarks: 'Gusty' },
    ]);
  });

  it('stores nothing of the draft if the split is refused', async () => {
    const { stored, outcome, flights } = await splitDraft({ takeOff: '2315' });
    expect(outcome.message).toContain('outside the times');
    expect(flights).toEqual([stored]);
  });
});

describe('undoFlightChange', () => {
  it('keeps a merged entry that has changed since', async () => {
    const runtime = await createRuntimeWith(FIRST, SECOND);
    const change = await mergeStoredFlights(runtime, [FIRST.flight, SECOND.flight]);
    const merged = change.added[0]!;
    await saveFlight(runtime, { stored: merged, flight: { ...merged, landingCount: 5 } });
    await expect(undoFlightChange(runtime, change)).rejects.toThrow('has changed');
    expect(await readFlights(runtime.database)).toMatchObject([{ landingCount: 5 }]);
  });

  it('prevents an open editor from storing the second part of an undone split again', async () => {
    const runtime = await createRuntimeWith(FIRST);
    const change = await splitStoredFlight(runtime, FIRST.flight, 1);
    await undoFlightChange(runtime, change);
    const flight = change.added[1]!;
    await expect(saveFlight(runtime, { stored: flight, flight })).rejects.toThrow('no longer in the log');
    expect(await readFlights(runtime.database)).toMatchObject([{ landingCount: 2 }]);
  });

  it.each([
    ['delete', 0, (runtime: LogbookRuntime) => deleteFlights(runtime, [FIRST.flight, SECOND.flight])],
    ['merge', 1, (runtime: LogbookRuntime) => mergeStoredFlights(runtime, [FIRST.flight, SECOND.flight])],
    ['split', 3, (runtime: LogbookRuntime) => splitStoredFlight(runtime, FIRST.flight, 1)],
  ])('restores the entries and tracks after a %s', async (_name, expectedCount, runOperation) => {
    const runtime = await createRuntimeWith(FIRST, SECOND);
    const flightsBefore = await readFlightsWithTracks(runtime);
    const change = await runOperation(runtime);
    expect(await readFlightsWithTracks(runtime)).toHaveLength(expectedCount);
    await undoFlightChange(runtime, change);
    expect(await readFlightsWithTracks(runtime)).toEqual(flightsBefore);
  });
});
