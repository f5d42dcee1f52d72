import type { FlightWithTrack } from '@chockmark/core/logbook/editing/splitFlight';
import { getNightValues } from '@chockmark/core/logbook/logbookDetailsValues';
import { createFakeServices } from '@chockmark/test/fakes/fakeServices';
import { createRecordedEntry, editFlight } from '@chockmark/test/logbook/editedFlights';
import { createDuskCircuits } from '@chockmark/test/logbook/testFlights';

import { createBaseRuntime } from '@/runtime/baseRuntime';
import { readFlights } from '@/storage/flightRepository';
import { createTrackFile, readTrack } from '@/storage/trackRepository';
import {
  deleteEntries,
  type EntryRuntime,
  mergeEntries,
  saveEntry,
  splitEntry,
  undoEntryChange,
} from './entryOperations';

const FIRST = createRecordedEntry('2026-04-30T23:00:00Z', ['full-stop', 'take-off']);
const SECOND = createRecordedEntry('2026-05-01T00:10:00Z');
const THIRD = createRecordedEntry('2026-05-01T08:00:00Z');

async function createRuntimeWith(...entries: FlightWithTrack[]) {
  const runtime = createBaseRuntime(createFakeServices());
  await runtime.waitUntilDatabaseOpen();
  for (const { flight, trackPoints } of entries) {
    const trackPath = await createTrackFile(runtime.services, trackPoints);
    await saveEntry(runtime, { stored: null, flight: { ...flight, trackPath } });
  }
  return runtime;
}

async function readEntries({ database, services }: EntryRuntime) {
  const flights = await readFlights(database);
  return Promise.all(
    flights.map(async (flight) => ({ flight, trackPoints: await readTrack(services, flight.trackPath) })),
  );
}

describe('saveEntry', () => {
  it('calculates night', async () => {
    const saved = await saveEntry(await createRuntimeWith(), { stored: null, flight: createDuskCircuits() });
    expect(getNightValues(saved)).toMatchObject({ minutes: 48, landingCount: 2 });
  });

  it('does not overwrite landings that were recorded after the editor last rendered', async () => {
    const extended = createRecordedEntry(THIRD.flight.blockOff!, ['full-stop', 'take-off']);
    const runtime = await createRuntimeWith(extended);
    await expect(saveEntry(runtime, { stored: THIRD.flight, flight: THIRD.flight })).rejects.toThrow(
      'save again',
    );
    expect(await readFlights(runtime.database)).toMatchObject([{ landingCount: 2 }]);
  });

  it('moves an entry and its track to another month', async () => {
    const runtime = await createRuntimeWith(THIRD);
    const [stored] = await readFlights(runtime.database);
    await saveEntry(runtime, { stored: stored!, ...editFlight(stored!, { date: '1 Mar 2026' }) });
    const [moved, ...others] = await readEntries(runtime);
    expect(others).toEqual([]);
    expect(moved?.flight.date).toBe('2026-03-01');
    expect(moved?.trackPoints?.[0]?.timestamp).toBe(Date.parse('2026-03-01T08:00:00Z'));
  });
});

describe('mergeEntries', () => {
  it('joins entries and tracks across a month end', async () => {
    const runtime = await createRuntimeWith(FIRST, SECOND);
    await mergeEntries(runtime, [SECOND.flight, FIRST.flight]);
    expect(await readEntries(runtime)).toMatchObject([
      {
        flight: { date: '2026-04-30', landingCount: 3 },
        trackPoints: [...FIRST.trackPoints, ...SECOND.trackPoints],
      },
    ]);
  });

  it('refuses entries that are not two consecutive ones', async () => {
    const runtime = await createRuntimeWith(FIRST, SECOND, THIRD);
    await expect(mergeEntries(runtime, [FIRST.flight, THIRD.flight])).rejects.toThrow('lies between');
    await expect(mergeEntries(runtime, [FIRST.flight])).rejects.toThrow('Select two');
    expect(await readEntries(runtime)).toHaveLength(3);
  });
});

describe('undoEntryChange', () => {
  it('keeps a merged entry that has changed since', async () => {
    const runtime = await createRuntimeWith(FIRST, SECOND);
    const change = await mergeEntries(runtime, [FIRST.flight, SECOND.flight]);
    const merged = change.added[0]!;
    await saveEntry(runtime, { stored: merged, flight: { ...merged, landingCount: 5 } });
    await expect(undoEntryChange(runtime, change)).rejects.toThrow('has changed');
    expect(await readFlights(runtime.database)).toMatchObject([{ landingCount: 5 }]);
  });

  it('prevents an open editor from storing the second part of an undone split again', async () => {
    const runtime = await createRuntimeWith(FIRST);
    const change = await splitEntry(runtime, FIRST.flight, 1);
    await undoEntryChange(runtime, change);
    const flight = change.added[1]!;
    await expect(saveEntry(runtime, { stored: flight, flight })).rejects.toThrow('no longer in the log');
    expect(await readFlights(runtime.database)).toMatchObject([{ landingCount: 2 }]);
  });

  it.each([
    ['delete', 0, (runtime: EntryRuntime) => deleteEntries(runtime, [FIRST.flight, SECOND.flight])],
    ['merge', 1, (runtime: EntryRuntime) => mergeEntries(runtime, [FIRST.flight, SECOND.flight])],
    ['split', 3, (runtime: EntryRuntime) => splitEntry(runtime, FIRST.flight, 1)],
  ])('restores the entries and tracks after a %s', async (_name, expectedCount, runOperation) => {
    const runtime = await createRuntimeWith(FIRST, SECOND);
    const entriesBefore = await readEntries(runtime);
    const change = await runOperation(runtime);
    expect(await readEntries(runtime)).toHaveLength(expectedCount);
    await undoEntryChange(runtime, change);
    expect(await readEntries(runtime)).toEqual(entriesBefore);
  });
});
