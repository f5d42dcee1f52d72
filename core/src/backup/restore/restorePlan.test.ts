import { createChecklist } from '@chockmark/core/checklists/checklist';
import { getTemplateOrDefault } from '@chockmark/core/checklists/templates';
import { mergeFlights } from '@chockmark/core/logbook/editing/mergeFlights';
import { DEFAULT_SETTINGS } from '@chockmark/core/settings/settings';
import { createDuskCircuits, createTestFlight } from '@chockmark/test/logbook/testFlights';
import { createTestAircraft } from '@chockmark/test/storage/seedDatabase';
import fc from 'fast-check';

import { compareBackup, getLogTotals, planRestore } from './restorePlan';

let idCount = 0;
const copyChecklist = (content) => createChecklist(content, () => `id-${++idCount}`, 0);
const copyTemplate = () => getTemplateOrDefault().checklists.map(copyChecklist);
const shortenChecklist = (checklist, itemCount = 1) => ({
  ...checklist,
  items: checklist.items.slice(0, itemCount),
});

function createData({ aircraft = [], checklists = [], flights = [], userAirfields = [], settings = {} }) {
  return {
    aircraft,
    checklistsByAircraftId: new Map(aircraft.map(({ id }) => [id, checklists])),
    flights,
    userAirfields,
    settings: { ...DEFAULT_SETTINGS, ...settings },
    unreadableLinesByDocument: new Map(),
  };
}

async function createPlan(local, backup, choices = {}) {
  const plan = planRestore(await compareBackup(createData(local), createData(backup)), choices);
  return { ...plan, sources: Object.fromEntries(plan.differences.map(({ key, source }) => [key, source])) };
}

const oldAircraft = createTestAircraft({ id: 'old', tailNumber: 'D-EABC', photoPath: 'photos/a.jpg' });
const oldFlight = createDuskCircuits({ id: 'old-flight', aircraftId: 'old', trackPath: 'tracks/a.track' });
const airfield = {
  id: 'farm',
  ident: 'FARM',
  name: 'Farm strip',
  town: '',
  lat: 48,
  lon: 11,
  elevationFt: 1500,
};
const [firstChecklist, , ...laterChecklists] = copyTemplate();
const backup = {
  aircraft: [oldAircraft],
  checklists: [shortenChecklist(firstChecklist), ...laterChecklists],
  flights: [oldFlight],
  userAirfields: [airfield],
  settings: { units: 'km', homeEmail: 'pilot@example.com', baseLandingCount: 500, lastUsedAircraftId: 'old' },
};

describe('a new phone with the same aircraft and a first flight', () => {
  const newFlight = createTestFlight({ id: 'new-flight', date: '2026-11-01', aircraftId: 'new' });
  const local = {
    aircraft: [createTestAircraft({ id: 'new', tailNumber: 'DEABC' })],
    checklists: copyTemplate(),
    flights: [newFlight],
    userAirfields: [{ ...airfield, id: 'farm-again' }],
    settings: { appearance: 'night' },
  };

  it('ends with one aircraft, its own checklists, both flights and the settings of both', async () => {
    const { result, sources } = await createPlan(local, backup);
    expect(sources).toEqual({
      'aircraft/new': 'backup',
      'checklists/new': 'backup',
      'starting-totals': 'backup',
    });
    expect(result.aircraft).toEqual([{ ...oldAircraft, id: 'new' }]);
    expect([...result.checklistsByAircraftId]).toEqual([['new', backup.checklists]]);
    expect(result.flights).toEqual([newFlight, { ...oldFlight, aircraftId: 'new' }]);
    expect(result.userAirfields).toHaveLength(1);
    expect(result.settings).toMatchObject({
      ...backup.settings,
      appearance: 'night',
      lastUsedAircraftId: 'new',
    });
  });

  it('does not count flights twice that were typed in as starting totals', async () => {
    const { result } = await createPlan({ ...local, settings: { baseLandingCount: 503 } }, backup);
    expect(getLogTotals(result).landingCount).toBe(504);
  });

  it('keeps zero starting totals if the phone has the earlier flights', async () => {
    const earlierFlight = createTestFlight({ id: 'imported', date: '2010-01-01', landingCount: 500 });
    expect(
      getLogTotals((await createPlan({ ...local, flights: [earlierFlight] }, backup)).result).landingCount,
    ).toBe(503);
  });

  it('keeps a checklist that was edited on the phone, and one that was written there under either choice', async () => {
    const ownChecklist = copyChecklist({ title: 'Night', phase: 'before-start', items: [] });
    const checklists = [shortenChecklist(local.checklists[0], 2), ownChecklist];
    const getChecklists = async (choices) =>
      (await createPlan({ ...local, checklists }, backup, choices)).result.checklistsByAircraftId.get('new');
    expect(await getChecklists({})).toEqual([...checklists, ...laterChecklists]);
    expect(await getChecklists({ 'checklists/new': 'backup' })).toEqual([...backup.checklists, ownChecklist]);
  });

  it('recognises a flight that was imported from a CSV file, and adds its track', async () => {
    const importedFlight = { ...oldFlight, id: 'imported', aircraftId: 'new', events: [], trackPath: null };
    const getFlights = async (choices) =>
      (await createPlan({ ...local, flights: [importedFlight] }, backup, choices)).result.flights;
    expect(await getFlights({})).toEqual([importedFlight]);
    expect(await getFlights({ flights: 'backup' })).toEqual([
      { ...oldFlight, id: 'imported', aircraftId: 'new' },
    ]);
  });
});

describe('an older backup over newer edits', () => {
  const local = {
    aircraft: [{ ...oldAircraft, photoPath: null }],
    checklists: [firstChecklist, ...laterChecklists],
    flights: [{ ...oldFlight, date: '2026-09-17', landingCount: 4 }],
    userAirfields: [{ ...airfield, elevationFt: 1520 }],
    settings: { lastUsedAircraftId: 'old' },
  };
  const KEYS = ['flights', 'aircraft/old', 'checklists/old', 'airfields', 'starting-totals', 'settings'];
  const chooseAll = (source) => Object.fromEntries(KEYS.map((key) => [key, source]));

  it('lists every difference and changes nothing by default', async () => {
    const { result, sources, differences, hasChanges } = await createPlan(local, backup);
    expect(sources).toEqual(chooseAll('local'));
    expect(differences[0].details).toEqual(['17 Sep 2026 · EDDM → EDDM: date, landings']);
    expect(result).toEqual(createData(local));
    expect(hasChanges).toBe(false);
  });

  it('returns to the backup where the pilot chooses it', async () => {
    expect((await createPlan(local, backup, chooseAll('backup'))).result).toEqual(createData(backup));
    expect((await createPlan(local, backup, { flights: 'backup' })).result).toEqual(
      createData({ ...local, flights: backup.flights }),
    );
  });
});

describe('flights with overlapping times', () => {
  const createInstant = (minute) => new Date(Date.UTC(2026, 9, 17, 8, minute)).toISOString();
  const createLeg = (id, startMinute, durationMinutes, tailNumber = 'D-EABC') =>
    createTestFlight({
      id,
      tailNumber,
      blockOff: createInstant(startMinute),
      blockOn: createInstant(startMinute + durationMinutes),
    });

  it.each([
    ['overlaps only by rounding', createLeg('b', 55, 30), 1],
    ['uses another aircraft', createLeg('b', 10, 30, 'N18CB'), 1],
    ['lies within the entry', createLeg('b', 10, 30), 0],
    ['contains the entry', createLeg('b', -10, 90), 0],
  ])('compares an entry with a flight that %s', async (_description, flight, expectedAddedCount) => {
    const { counts } = await createPlan({ flights: [createLeg('a', 0, 60)] }, { flights: [flight] });
    expect(counts.flights.addedCount).toBe(expectedAddedCount);
  });

  it('never removes an entry, and accounts for every flight of the backup', async () => {
    const logArbitrary = fc.uniqueArray(
      fc
        .tuple(fc.constantFrom(...'abcdefgh'), fc.nat(12), fc.nat(4))
        .map(([id, start, duration]) => createLeg(id, start * 20, duration * 20)),
      { selector: ({ id }) => id },
    );
    await fc.assert(
      fc.asyncProperty(
        logArbitrary,
        logArbitrary,
        fc.constantFrom('local', 'backup'),
        async (localFlights, backupFlights, source) => {
          const { result, counts, flightChanges } = await createPlan(
            { flights: localFlights },
            { flights: backupFlights },
            { flights: source },
          );
          const ids = result.flights.map(({ id }) => id);
          expect(new Set(ids).size).toBe(ids.length);
          expect(ids).toEqual(expect.arrayContaining(localFlights.map(({ id }) => id)));
          if (source === 'local') expect(result.flights).toEqual(expect.arrayContaining(localFlights));
          const skippedCount = flightChanges.skipped.filter(({ id }) => !ids.includes(id)).length;
          expect(counts.flights.addedCount + counts.flights.matchedCount + skippedCount).toBe(
            backupFlights.length,
          );
        },
      ),
    );
  });
});

it.each(['local', 'backup'])(
  'counts merged entries without clock times once if the %s version is chosen',
  async (source) => {
    const separate = ['first', 'second'].map((id) => createTestFlight({ id, manualBlockMinutes: 30 }));
    const merged = [mergeFlights(separate[0], separate[1], [], { includesStop: false })];
    for (const [localFlights, backupFlights] of [
      [merged, separate],
      [separate, merged],
    ]) {
      const plan = await createPlan(
        { flights: localFlights },
        { flights: backupFlights },
        { flights: source },
      );
      expect(getLogTotals(plan.result)).toMatchObject({ blockMinutes: 60, landingCount: 2 });
    }
  },
);
