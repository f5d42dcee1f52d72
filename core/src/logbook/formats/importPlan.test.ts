import { aircraftSchema } from '@chockmark/core/aircraft/aircraft';
import { findTemplate } from '@chockmark/core/checklists/templates';
import { mergeFlights } from '@chockmark/core/logbook/editing/mergeFlights';
import { NO_MANUAL_NIGHT } from '@chockmark/core/logbook/logbookDetails';
import { getNightValues } from '@chockmark/core/logbook/logbookDetailsValues';
import { addStartingTotals, hasStartingTotals, reduceStartingTotals } from '@chockmark/core/logbook/totals';
import { DEFAULT_SETTINGS } from '@chockmark/core/settings/settings';
import { planCsvImport } from '@chockmark/test/logbook/importCsv';
import { AIRFIELD_POSITIONS, createDuskCircuits } from '@chockmark/test/logbook/testFlights';

import { matchFlights } from './duplicates';
import { selectNewFlights, supplementFlight } from './importPlan';

const HEADER = 'Date,Tail number,From,To,Block time';
const ROW = '2026-05-02,D-EABC,EDMA,EDMA,0.5';
const findByIdent = (ident) => AIRFIELD_POSITIONS[ident] ?? null;

describe('duplicates', () => {
  it.each(['Off block,On block', 'Take-off,Landing'])('recognises merged legs by %s', async (timeColumns) => {
    const csv = [`${HEADER},Landings,${timeColumns}`, `${ROW},1,09:00,09:30`, `${ROW},1,10:00,10:30`].join(
      '\n',
    );
    const [first, second] = (await planCsvImport(csv)).newFlights;
    const existingFlights = [mergeFlights(first, second, [], { includesStop: false })];
    expect(await planCsvImport(`${csv}\n${ROW},1,10:30,11:00`, { existingFlights })).toMatchObject({
      duplicateLineNumbers: [2, 3],
      totals: { entryCount: 1 },
    });
  });

  it('imports identical rows as separate flights, and only once', async () => {
    const csv = [HEADER, ROW, ROW].join('\n');
    const { newFlights: existingFlights, totals } = await planCsvImport(csv);
    expect(totals).toMatchObject({ entryCount: 2, blockMinutes: 60 });
    expect(await planCsvImport(csv, { existingFlights })).toMatchObject({
      newFlights: [],
      newAircraft: [],
      duplicateLineNumbers: [2, 3],
    });
    expect((await planCsvImport(`${csv}\n${ROW}`, { existingFlights })).newFlights).toHaveLength(1);
  });

  it.each([
    ['an equal off-block time and a corrected duration', 'deabc,1:45,16:00,,3', 'duplicate'],
    ['no clock times and an equal duration', 'D-EABC,1:40,,,3', 'duplicate'],
    ['no clock times and a duration in tenths', 'D-EABC,1.7,,,3', 'duplicate'],
    ['clock times one minute later', 'D-EABC,,16:01,17:41,3', 'likely duplicate'],
    ['the same times in another zone', 'D-EABC,,18:00,19:40,3', 'likely duplicate'],
    ['no clock times and other landings', 'D-EABC,1:40,,,1', 'likely duplicate'],
    ['the same times in another aircraft', 'D-EXYZ,,16:00,17:40,3', 'likely duplicate'],
    ['an off-block time equal to its on-block time', 'D-EABC,,17:40,18:10,3', 'new'],
    ['no clock times and another duration', 'D-EABC,0:40,,,3', 'new'],
  ])('compares a recorded flight with a row that has %s', async (_description, cells, expectedResult) => {
    const csv = `Date,From,To,Tail number,Block time,Off block,On block,Landings\n2026-10-17,EDDM,EDDM,${cells}`;
    const plan = await planCsvImport(csv, { existingFlights: [createDuskCircuits()] });
    expect(plan.newFlights).toHaveLength(Number(expectedResult === 'new'));
    expect(selectNewFlights(plan, new Set([2]))).toHaveLength(Number(expectedResult !== 'duplicate'));
  });

  it('recognises an imported flight after any edit, in an import and in a restore', async () => {
    const csv = `${HEADER}\n2025-06-25,N1TS,KUKI,KPAO,1.1`;
    const [imported] = (await planCsvImport(csv)).newFlights;
    const edited = { ...imported, id: 'edited', date: '2025-06-26', manualBlockMinutes: 70 };
    expect(await planCsvImport(csv, { existingFlights: [edited] })).toMatchObject({
      rows: [],
      supplements: [],
    });
    expect((await matchFlights([imported], [edited])).get(imported)).toBe(edited);
  });

  it('supplements a duplicate with the values that it lacks, once, and replaces none', async () => {
    const csv = `${HEADER},Landings,XC,Dual,Remarks,Lesson\n2026-10-17,D-EABC,EDDM,EDDM,1:40,3,1:00,1:30,Theirs,Stalls`;
    const stored = createDuskCircuits({ remarks: 'Mine' });
    const [{ importedFlight }] = (await planCsvImport(csv, { existingFlights: [stored] })).supplements;
    const supplemented = supplementFlight(stored, importedFlight);
    expect(supplemented).toMatchObject({
      remarks: 'Mine',
      details: { crossCountryMinutes: 60, pilotFunction: 'dual', manualFunctionMinutes: { dual: 90 } },
      extraFields: [{ name: 'Lesson', value: 'Stalls' }],
    });
    expect(await planCsvImport(csv, { existingFlights: [supplemented] })).toMatchObject({
      rows: [],
      supplements: [],
    });
  });
});

describe('aircraft', () => {
  const createCsv = (...rows) =>
    [
      'Date,Total Flight Time,Tail Number,Category/Class,Tailwheel,Complex,Turbine',
      ...rows.map((row) => `2026-05-02,1,${row}`),
    ].join('\n');

  it.each([
    ['ASEL', 'single-engine'],
    ['ASEL,Yes', 'tailwheel'],
    ['ASEL,,Yes', 'complex-single'],
    ['ASEL,,Yes,Turboprop', 'turboprop'],
    ['AMEL', 'multi-engine'],
  ])('creates an aircraft described as %j once, in the category %s', async (cells, category) => {
    const { newAircraft, newFlights } = await planCsvImport(createCsv(`d-eabc,${cells}`, `DEABC,${cells}`));
    expect(newAircraft.map((aircraft) => aircraftSchema.parse(aircraft))).toMatchObject([
      { tailNumber: 'D-EABC', category },
    ]);
    const snapshot = {
      aircraftId: newAircraft[0].id,
      tailNumber: 'D-EABC',
      aircraftClass: findTemplate(category).aircraftClass,
    };
    expect(newFlights).toMatchObject([snapshot, snapshot]);
  });

  it('takes an unstated class from an existing aircraft, and never from a default', async () => {
    const existingAircraft = (await planCsvImport(createCsv('D-GABC,AMEL'))).newAircraft;
    const { newAircraft, newFlights } = await planCsvImport(createCsv('dgabc', 'D-EXYZ'), {
      existingAircraft,
    });
    expect(newAircraft).toMatchObject([{ tailNumber: 'D-EXYZ' }]);
    expect(newFlights.map((flight) => flight.aircraftClass)).toEqual(['multi-engine-piston', null]);
  });

  it('takes an unstated class from a common type, else from the pilot', async () => {
    const csv = 'Date,Reg,Type,Total\n2026-05-02,G-AAAA,PA-34,1:00\n2026-05-02,G-BBBB,C42,1:00';
    const getClasses = ({ newFlights }) => newFlights.map((flight) => flight.aircraftClass);
    const plan = await planCsvImport(csv);
    expect([getClasses(plan), plan.unclassifiedTypes]).toEqual([['multi-engine-piston', null], ['C42']]);
    expect(getClasses(await planCsvImport(csv, { classesByType: new Map([['C42', 'microlight']]) }))[1]).toBe(
      'microlight',
    );
  });

  it('creates no aircraft and no flight time for a simulator session', async () => {
    expect(
      await planCsvImport('Date,Reg,Total,Simulator,Landings\n2026-05-02,FNPT1,1:30,1:30,4'),
    ).toMatchObject({
      newAircraft: [],
      totals: { entryCount: 1, blockMinutes: 0, landingCount: 0, simulatorMinutes: 90 },
    });
  });

  it('imports a glider flight without an aircraft or a class', async () => {
    expect(await planCsvImport(createCsv('D-1234,Glider'))).toMatchObject({
      newAircraft: [],
      newFlights: [{ tailNumber: 'D-1234', aircraftId: null, aircraftClass: null }],
    });
  });
});

describe('night', () => {
  it('computes night where a Chockmark file states none', async () => {
    const csv =
      'Date,Tail number,From,To,Off block,On block,Landings,Take-offs\n2026-10-17,D-EABC,EDDM,EDDM,16:00,17:40,1,1';
    const [flight] = (await planCsvImport(csv, { findByIdent })).newFlights;
    expect(getNightValues(flight)).toMatchObject({ minutes: 48, landingCount: 1 });
    expect(flight.details).toMatchObject({ manualNight: NO_MANUAL_NIGHT, manualTakeOffCount: null });
  });

  it('adds no night to a ForeFlight row, whose clock times may be local', async () => {
    const csv =
      'Date,AircraftID,From,To,TimeOut,TimeIn,Night,AllLandings\n2026-03-14,N18CB,KPAE,KPAE,09:00,10:00,,3';
    expect(getNightValues((await planCsvImport(csv, { findByIdent })).newFlights[0])).toMatchObject({
      minutes: 0,
      landingCount: 0,
    });
  });
});

describe('starting totals', () => {
  let totals;
  beforeAll(async () => {
    ({ totals } = await planCsvImport(`${HEADER},Landings\n${ROW},2`));
  });

  it('keeps the grand totals when they already include the imported flights', () => {
    const reduced = reduceStartingTotals(
      { ...DEFAULT_SETTINGS, baseBlockMinutes: 600, baseFlightMinutes: 500, baseLandingCount: 40 },
      totals,
    );
    expect(hasStartingTotals(reduced)).toBe(true);
    expect(addStartingTotals(totals, reduced)).toMatchObject({
      blockMinutes: 600,
      flightMinutes: 500,
      landingCount: 40,
    });
  });

  it('never becomes negative', () => {
    const reduced = reduceStartingTotals(
      { ...DEFAULT_SETTINGS, baseBlockMinutes: 10, baseFlightMinutes: 0, baseLandingCount: 1 },
      totals,
    );
    expect(new Set(Object.values(reduced))).toEqual(new Set([0]));
    expect(hasStartingTotals(reduced)).toBe(false);
  });
});
