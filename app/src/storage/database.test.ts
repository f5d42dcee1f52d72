import { sumTotals } from '@chockmark/core/logbook/totals';
import { createManualClock } from '@chockmark/test/fakes/manualClock';
import { createMemoryKeyValueStore } from '@chockmark/test/fakes/memoryKeyValueStore';
import { createTestFlight } from '@chockmark/test/logbook/testFlights';
import fc from 'fast-check';

import { MANIFEST_KEY } from '@/constants/storageKeys';
import { WRITE_RETRY_INTERVAL_MS } from './database';
import { MAX_CHUNK_LENGTH } from './documentStore';
import {
  changeFlights,
  findFlight,
  getFlightsDocument,
  readFlights,
  selectMonthlyTotals,
} from './flightRepository';
import { createDatabase, openDatabase } from './openDatabase';
import { selectSettings, updateSettings } from './settingsRepository';

const januaryFlight = createTestFlight({ id: 'january', date: '2026-01-10', manualFlightMinutes: 50 });
const secondJanuaryFlight = createTestFlight({ id: 'second', date: '2026-01-05' });
const marchFlight = createTestFlight({ id: 'march', date: '2026-03-01', manualFlightMinutes: 70 });

async function launchDatabase(entries: Iterable<[string, string]> = []) {
  const keyValueStore = createMemoryKeyValueStore(entries);
  const clock = createManualClock();
  const database = createDatabase(keyValueStore, clock);
  await openDatabase(database);
  const addFlights = (added, options?) =>
    database.runTransaction((transaction) => changeFlights(transaction, { added }), options);
  return {
    database,
    keyValueStore,
    clock,
    addFlights,
    relaunchDatabase: () => launchDatabase(keyValueStore.entries),
  };
}

function rejectWrite() {
  throw new Error('database or disk is full');
}

beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));

it('keeps flights and monthly subtotals consistent through any sequence of edits', async () => {
  const editArbitrary = fc.record({
    id: fc.constantFrom('a', 'b', 'c'),
    date: fc.option(fc.constantFrom('2025-12-31', '2026-01-01', '2026-01-31')),
    remarks: fc.string({ unit: 'binary' }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(editArbitrary), async (edits) => {
      const { database, relaunchDatabase } = await launchDatabase();
      const expectedFlights = new Map();
      for (const { id, date, remarks } of edits) {
        const removed = expectedFlights.get(id) ?? [];
        const added = date ? [createTestFlight({ id, date, remarks })] : [];
        await database.runTransaction((transaction) => changeFlights(transaction, { removed, added }));
        expectedFlights.set(id, added);
      }
      const relaunched = (await relaunchDatabase()).database;
      const flights = await readFlights(relaunched);
      expect(new Set(flights)).toEqual(new Set([...expectedFlights.values()].flat()));
      const { summaries } = relaunched.store.getState();
      expect(summaries).toEqual(selectMonthlyTotals(database.store.getState()));
      expect(sumTotals(Object.values(summaries)).landingCount).toBe(flights.length);
    }),
  );
});

it('serialises concurrent transactions', async () => {
  const { addFlights, relaunchDatabase } = await launchDatabase();
  await Promise.all([addFlights([januaryFlight]), addFlights([secondJanuaryFlight])]);
  expect(await readFlights((await relaunchDatabase()).database)).toEqual([
    januaryFlight,
    secondJanuaryFlight,
  ]);
});

it('applies nothing if the operation throws', async () => {
  const { database } = await launchDatabase();
  const result = database.runTransaction(async (transaction) => {
    await changeFlights(transaction, { added: [januaryFlight] });
    throw new Error('aborted');
  });
  await expect(result).rejects.toThrow('aborted');
  expect(await readFlights(database)).toEqual([]);
});

it('reads no month at launch', async () => {
  const { addFlights, relaunchDatabase } = await launchDatabase();
  await addFlights([januaryFlight, marchFlight]);
  const { contents, summaries } = (await relaunchDatabase()).database.store.getState();
  expect(Object.keys(contents).sort()).toEqual(['aircraft', 'airfields', 'settings']);
  expect(summaries).toMatchObject({
    'flights/2026-01': { flightMinutes: 50 },
    'flights/2026-03': { flightMinutes: 70 },
  });
});

it('changes a single small document with one write', async () => {
  const { database, keyValueStore, relaunchDatabase } = await launchDatabase();
  await database.runTransaction((transaction) => updateSettings(transaction, { units: 'sm' }));
  keyValueStore.beforeWrite = jest.fn();
  await database.runTransaction((transaction) => updateSettings(transaction, { units: 'km' }));
  expect(keyValueStore.beforeWrite).toHaveBeenCalledTimes(1);
  expect(selectSettings((await relaunchDatabase()).database.store.getState()).units).toBe('km');
});

it('finds a flight whose date moved to another month', async () => {
  const { database, addFlights } = await launchDatabase();
  await addFlights([marchFlight]);
  expect(await findFlight(database, { id: 'march', date: '2026-01-10' })).toEqual(marchFlight);
});

it.each(['', 'x'])(
  'splits a large month into rows below 2 MB without splitting a surrogate pair (prefix "%s")',
  async (prefix) => {
    const { keyValueStore, addFlights, relaunchDatabase } = await launchDatabase();
    const flight = createTestFlight({ remarks: prefix + '🛩'.repeat(MAX_CHUNK_LENGTH) });
    await addFlights([flight]);
    for (const [key, value] of keyValueStore.entries) {
      expect(Buffer.byteLength(value)).toBeLessThan(2_000_000);
      keyValueStore.entries.set(key, Buffer.from(value).toString());
    }
    const [storedFlight] = await readFlights((await relaunchDatabase()).database);
    expect(storedFlight.remarks === flight.remarks).toBe(true);
  },
);

it('refuses reads and writes while the manifest cannot be read, and loses nothing', async () => {
  const { keyValueStore, clock, addFlights, relaunchDatabase } = await launchDatabase();
  await addFlights([januaryFlight]);
  const getItem = jest.spyOn(keyValueStore, 'getItem').mockRejectedValue(new Error('device is locked'));
  const database = createDatabase(keyValueStore, clock);
  const addMarchFlight = () =>
    database.runTransaction((transaction) => changeFlights(transaction, { added: [marchFlight] }));
  await expect(openDatabase(database)).rejects.toThrow('locked');
  await expect(findFlight(database, januaryFlight)).rejects.toThrow('locked');
  await expect(addMarchFlight()).rejects.toThrow('locked');

  getItem.mockRestore();
  await addMarchFlight();
  expect(await readFlights((await relaunchDatabase()).database)).toEqual([marchFlight, januaryFlight]);
});

describe('write failure', () => {
  it('rolls back a rejected change whose manifest write failed after reaching the disk', async () => {
    const { keyValueStore, addFlights } = await launchDatabase();
    await addFlights([januaryFlight]);
    const expectedEntries = new Map(keyValueStore.entries);
    keyValueStore.beforeWrite = (key, value) => {
      if (key !== MANIFEST_KEY || !value.includes('2026-03')) return;
      keyValueStore.entries.set(key, value);
      rejectWrite();
    };
    await expect(addFlights([marchFlight], { onWriteFailure: 'reject' })).rejects.toThrow(
      'nothing was changed',
    );
    expect(keyValueStore.entries).toEqual(expectedEntries);
  });

  it('refuses a change whose manifest would exceed a row', async () => {
    const { database, keyValueStore } = await launchDatabase();
    const document = getFlightsDocument('x'.repeat(MAX_CHUNK_LENGTH));
    await expect(
      database.runTransaction((transaction) => transaction.writeRecords(document, [marchFlight]), {
        onWriteFailure: 'reject',
      }),
    ).rejects.toThrow('nothing was changed');
    expect([...keyValueStore.entries.keys()]).toEqual([MANIFEST_KEY]);
  });

  it('keeps the change, reports it, and defers its cleanup until a retry succeeds', async () => {
    const { database, keyValueStore, clock, relaunchDatabase } = await launchDatabase();
    const cleanup = jest.fn();
    keyValueStore.beforeWrite = rejectWrite;
    await database.runTransaction(async (transaction) => {
      await changeFlights(transaction, { added: [januaryFlight] });
      transaction.addCleanup(cleanup);
    });
    expect(database.store.getState().hasUnsavedChanges).toBe(true);
    expect(await readFlights(database)).toEqual([januaryFlight]);
    expect(cleanup).not.toHaveBeenCalled();

    keyValueStore.beforeWrite = null;
    clock.advanceTime(WRITE_RETRY_INTERVAL_MS);
    await new Promise((resolve) => cleanup.mockImplementation(resolve));
    expect(database.store.getState().hasUnsavedChanges).toBe(false);
    expect(cleanup).toHaveBeenCalledTimes(1);
    expect(await readFlights((await relaunchDatabase()).database)).toEqual([januaryFlight]);
  });

  it('drops a rejected bulk change and its partial keys', async () => {
    const { database, keyValueStore, addFlights } = await launchDatabase();
    keyValueStore.beforeWrite = (key, value) =>
      value && key.includes('2026-03') ? rejectWrite() : undefined;
    await expect(addFlights([januaryFlight, marchFlight], { onWriteFailure: 'reject' })).rejects.toThrow(
      'nothing was changed',
    );
    expect(await readFlights(database)).toEqual([]);
    expect([...keyValueStore.entries.keys()]).toEqual([MANIFEST_KEY]);
    expect(database.store.getState().hasUnsavedChanges).toBe(false);
  });
});

describe('corruption', () => {
  it.each(['{"id":"truncated","da', '{"id":"invalid","date":"soon"}'])(
    'preserves and reports the record %s, and shows the others',
    async (corruptLine) => {
      const first = await launchDatabase();
      await first.addFlights([januaryFlight]);
      const [key, value] = [...first.keyValueStore.entries].find(([storedKey]) =>
        storedKey.includes('2026-01'),
      );
      first.keyValueStore.entries.set(key, `${corruptLine}\n${value}`);

      const second = await first.relaunchDatabase();
      await second.addFlights([secondJanuaryFlight]);
      const { database } = await second.relaunchDatabase();
      expect(await readFlights(database)).toEqual([januaryFlight, secondJanuaryFlight]);
      expect(database.store.getState().contents['flights/2026-01'].unreadableLines).toEqual([corruptLine]);
    },
  );

  it('rebuilds a corrupt manifest with its subtotals', async () => {
    const { keyValueStore, addFlights, relaunchDatabase } = await launchDatabase();
    await addFlights([januaryFlight, marchFlight]);
    keyValueStore.entries.set(MANIFEST_KEY, '{"formatVer');
    const { database } = await relaunchDatabase();
    expect(Object.values(selectMonthlyTotals(database.store.getState()))).toHaveLength(2);
    expect(await readFlights(database)).toEqual([marchFlight, januaryFlight]);
  });

  it('keeps the only copy of a document when the manifest is older than the keys', async () => {
    const { keyValueStore, addFlights, relaunchDatabase } = await launchDatabase();
    await addFlights([januaryFlight]);
    const staleManifest = keyValueStore.entries.get(MANIFEST_KEY);
    await addFlights([secondJanuaryFlight]);
    keyValueStore.entries.set(MANIFEST_KEY, staleManifest);
    const { database } = await (await relaunchDatabase()).relaunchDatabase();
    expect(await readFlights(database)).toEqual([januaryFlight, secondJanuaryFlight]);
    expect(Object.values(selectMonthlyTotals(database.store.getState()))).toMatchObject([{ entryCount: 2 }]);
  });

  it('refuses the data of a newer format version', async () => {
    await expect(launchDatabase([[MANIFEST_KEY, '{"formatVersion":99}']])).rejects.toThrow('newer version');
  });
});
