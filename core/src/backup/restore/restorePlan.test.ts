import { createChecklist } from '@chockmark/core/checklists/checklist';
import { getTemplateOrDefault } from '@chockmark/core/checklists/templates';
import { mergeFlights } from '@chockmark/core/logbook/editing/mergeFlights';
import { completeJob } from '@chockmark/core/logbook/formats/batchJob';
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

function createPlan(phone, backup, choices = {}) {
  const plan = planRestore(completeJob(compareBackup(createData(phone), createData(backup))), choices);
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
  const phone = {
    aircraft: [createTestAircraft({ id: 'new', tailNumber: 'DEABC' })],
    checklists: copyTemplate(),
    flights: [newFlight],
    userAirfields: [{ ...airfield, id: 'farm-again' }],
    settings: { appearance: 'night' },
  };

  it('ends with one aircraft, its own checklists, both flights and the settings of both', () => {
    const { result, sources } = createPlan(phone, backup);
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

  it('does not count flights twice that were typed in as starting totals', () => {
    const { result } = createPlan({ ...phone, settings: { baseLandingCount: 503 } }, backup);
    expect(getLogTotals(result).landingCount).toBe(504);
  });

  it('keeps zero starting totals if the phone has the earlier flights', () => {
    const earlierFlight = createTestFlight({ id: 'imported', date: '2010-01-01', landingCount: 500 });
    expect(getLogTotals(createPlan({ ...phone, flights: [earlierFlight] }, backup).result).landingCount).toBe(
      503,
    );
  });

  it('keeps a checklist that was edited on the phone, and one that was written there under either choice', () => {
    const ownChecklist = copyChecklist({ title: 'Night', phase: 'before-start', items: [] });
    const checklists = [shortenChecklist(phone.checklists[0], 2), ownChecklist];
    const getChecklists = (choices) =>
      createPlan({ ...phone, checklists }, backup, choices).result.checklistsByAircraftId.get('new');
    expect(getChecklists({})).toEqual([...checklists, ...laterChecklists]);
    expect(getChecklists({ 'checklists/new': 'backup' })).toEqual([...backup.checklists, ownChecklist]);
  });

  it('recognises a flight that was imported from a CSV file, and adds its track', () => {
    const importedFlight = { ...oldFlight, id: 'imported', aircraftId: 'new', events: [], trackPath: null };
    const getFlights = (choices) =>
      createPlan({ ...phone, flights: [importedFlight] }, backup, choices).result.flights;
    expect(getFlights({})).toEqual([importedFlight]);
    expect(getFlights({ flights: 'backup' })).toEqual([{ ...oldFlight, id: 'imported', aircraftId: 'new' }]);
  });
});

describe('an older backup over newer edits', () => {
  const phone = {
    aircraft: [{ ...oldAircraft, photoPath: null }],
    checklists: [firstChecklist, ...laterChecklists],
    flights: [{ ...oldFlight, date: '2026-09-17', landingCount: 4 }],
    userAirfields: [{ ...airfield, elevationFt: 1520 }],
    settings: { lastUsedAircraftId: 'old' },
  };
  const KEYS = ['flights', 'aircraft/old', 'checklists/old', 'airfields', 'starting-totals', 'settings'];
  const chooseAll = (source) => Object.fromEntries(KEYS.map((key) => [key, source]));

  it('lists every difference and changes nothing by default', () => {
    const { result, sources, differences, hasChanges } = createPlan(phone, backup);
    expect(sources).toEqual(chooseAll('phone'));
    expect(differences[0].details).toEqual(['17 Sep 2026 · EDDM → EDDM: date, landings']);
    expect(result).toEqual(createData(phone));
    expect(hasChanges).toBe(false);
  });

  it('returns to the backup where the pilot chooses it', () => {
    expect(createPlan(phone, backup, chooseAll('backup')).result).toEqual(createData(backup));
    expect(createPlan(phone, backup, { flights: 'backup' }).result).toEqual(
      createData({ ...phone, flights: backup.flights }),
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
  ])('compares an entry with a flight that %s', (_description, flight, expectedAddedCount) => {
    const { counts } = createPlan({ flights: [createLeg('a', 0, 60)] }, { flights: [flight] });
    expect(counts.flights.addedCount).toBe(expectedAddedCount);
  });

  it('never removes an entry, and accounts for every flight of the backup', () => {
    const logArbitrary = fc.uniqueArray(
      fc
        .tuple(fc.constantFrom(...'abcdefgh'), fc.nat(12), fc.nat(4))
        .map(([id, start, duration]) => createLeg(id, start * 20, duration * 20)),
      { selector: ({ id }) => id },
    );
    fc.assert(
      fc.property(
        logArbitrary,
        logArbitrary,
        fc.constantFrom('phone', 'backup'),
        (phoneFlights, backupFlights, source) => {
          const { result, counts, flightChanges } = createPlan(
            { flights: phoneFlights },
            { flights: backupFlights },
            { flights: source },
          );
          const ids = result.flights.map(({ id }) => id);
          expect(new Set(ids).size).toBe(ids.length);
          expect(ids).toEqual(expect.arrayContaining(phoneFlights.map(({ id }) => id)));
          if (source === 'phone') expect(result.flights).toEqual(expect.arrayContaining(phoneFlights));
          const skippedCount = flightChanges.skipped.filter(({ id }) => !ids.includes(id)).length;
          expect(counts.flights.addedCount + counts.flights.matchedCount + skippedCount).toBe(
            backupFlights.length,
          );
        },
      ),
    );
  });
});

it.each(['phone', 'backup'])(
  'counts merged entries without clock times once if the %s version is chosen',
  (source) => {
    const separate = ['first', 'second'].map((id) => createTestFlight({ id, manualBlockMinutes: 30 }));
    const merged = [mergeFlights(separate[0], separate[1], [], { includesStop: false })];
    for (const [phoneFlights, backupFlights] of [
      [merged, separate],
      [separate, merged],
    ]) {
      const plan = createPlan({ flights: phoneFlights }, { flights: backupFlights }, { flights: source });
      expect(getLogTotals(plan.result)).toMatchObject({ blockMinutes: 60, landingCount: 2 });
    }
  },
);
