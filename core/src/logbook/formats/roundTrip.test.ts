import { flightSchema } from '@chockmark/core/logbook/flight';
import { getBlockMinutes, getFlightMinutes } from '@chockmark/core/logbook/flightTimes';
import { PILOT_FUNCTIONS } from '@chockmark/core/logbook/logbookDetails';
import {
  getFunctionMinutes,
  getNightValues,
  getPilotFullStopCount,
  getPilotLandingCount,
} from '@chockmark/core/logbook/logbookDetailsValues';
import { applyNightCalculation } from '@chockmark/core/logbook/night/nightCalculation';
import { getDateAt } from '@chockmark/core/time/calendarDate';
import { DURATION_FORMATS } from '@chockmark/core/time/duration';
import { exportCsv } from '@chockmark/test/logbook/exportCsv';
import { planCsvImport } from '@chockmark/test/logbook/importCsv';
import { AIRFIELD_POSITIONS, createTestFlight } from '@chockmark/test/logbook/testFlights';
import fc from 'fast-check';

import { LOGBOOK_FORMATS } from './logbookFormat';
import { sortOldestFirst } from './sortFlights';

const optionalMinutes = fc.option(fc.nat(1440), { freq: 2 });
const locations = fc.constantFrom(
  ...['EDMA', 'KPAE', '3O8', 'FR-0329'].map((ident) => ({ ident, name: null })),
  ...['North Farm', 'Mühle, "Süd"', '=Strip', null].map((name) => ({ ident: null, name })),
);

const clockTimes = fc
  .tuple(
    fc.nat(365 * 86_400),
    fc.array(fc.tuple(fc.nat(3 * 3600), fc.boolean()), { minLength: 4, maxLength: 4 }),
  )
  .map(([startSecond, steps]) => {
    let timestamp = Date.UTC(2026, 0, 1, 0, 0, startSecond);
    const instants = steps.map(([elapsedSeconds, isKnown]) => {
      timestamp += elapsedSeconds * 1000;
      return isKnown ? new Date(timestamp).toISOString() : null;
    });
    const [blockOff, takeOff, landing, blockOn] = instants;
    return { date: getDateAt(instants.find(Boolean) ?? timestamp), blockOff, takeOff, landing, blockOn };
  });

const aircraft = fc.constantFrom(
  { tailNumber: 'D-EABC' },
  { tailNumber: 'N18CB', tailwheel: true },
  { tailNumber: 'OE-FKA', aircraftClass: 'multi-engine-turbine' },
);

const otherFields = fc.record({
  viaIdents: fc.array(fc.constantFrom('EDMA', 'LOWI', 'FR-0329'), { maxLength: 2 }),
  manualBlockMinutes: optionalMinutes,
  manualFlightMinutes: optionalMinutes,
  landingCount: fc.nat(12),
  remarks: fc.string({ unit: fc.constantFrom(...'aé ,;"\'=-@\n\t') }).map((text) => text.trim()),
  utcOffsetMinutes: fc.constantFrom(-420, 0, 330),
  details: fc.record({
    pilotFunction: fc.constantFrom(null, ...PILOT_FUNCTIONS),
    picName: fc.constantFrom('', 'Instructor, chief'),
    otherPilotLandingCount: fc.nat(2),
    hobbsEnd: fc.constantFrom(null, 1752.6),
    ifrMinutes: optionalMinutes,
  }),
});

const logs = fc
  .array(
    fc
      .tuple(clockTimes, aircraft, locations, locations, otherFields)
      .map(([times, snapshot, departure, arrival, fields]) => {
        const route = {
          depIdent: departure.ident,
          depName: departure.name,
          arrIdent: arrival.ident,
          arrName: arrival.name,
        };
        const position = departure.ident ? AIRFIELD_POSITIONS.EDMA : null;
        return applyNightCalculation(
          createTestFlight({
            ...times,
            ...snapshot,
            ...route,
            ...fields,
            depPosition: position,
            arrPosition: position,
          }),
          null,
        );
      }),
    { maxLength: 6 },
  )
  .map(sortOldestFirst);

function getPreservedValues(flight, format) {
  const { date, tailNumber, aircraftType, aircraftClass, tailwheel, remarks, details } = flight;
  const night = getNightValues(flight);
  return {
    entry: [
      date,
      tailNumber,
      aircraftType,
      aircraftClass,
      tailwheel,
      remarks,
      details.picName,
      details.hobbsEnd,
    ],
    route: [flight.depIdent, flight.depName, flight.viaIdents, flight.arrIdent, flight.arrName],
    times: [flight.blockOff, flight.takeOff, flight.landing, flight.blockOn].map((time) =>
      time?.slice(0, 16),
    ),
    durations: [getBlockMinutes(flight), getFlightMinutes(flight), night.minutes ?? 0],
    functionMinutes: PILOT_FUNCTIONS.map((name) => getFunctionMinutes(flight, name) ?? 0),
    landings: [getPilotLandingCount(flight), getPilotFullStopCount(flight), night.faaFullStopCount ?? 0],
    chockmarkOnly: format === 'chockmark' && [
      night,
      flight.landingCount,
      flight.utcOffsetMinutes,
      details.ifrMinutes,
      details.pilotFunction,
    ],
  };
}

describe.each(LOGBOOK_FORMATS)('export then import as %s', (format) => {
  it('preserves dates, airfields, times, durations and landings', async () => {
    await fc.assert(
      fc.asyncProperty(logs, fc.constantFrom(...DURATION_FORMATS), async (flights, durationFormat) => {
        const plan = await planCsvImport(await exportCsv(flights, format, durationFormat));
        expect(plan).toMatchObject({ format, skippedRows: [] });
        expect(
          plan.newFlights.map((flight) => getPreservedValues(flightSchema.parse(flight), format)),
        ).toEqual(flights.map((flight) => getPreservedValues(flight, format)));
      }),
    );
  });

  it('adds nothing to the exported log', async () => {
    await fc.assert(
      fc.asyncProperty(logs, async (existingFlights) => {
        const plan = await planCsvImport(await exportCsv(existingFlights, format), { existingFlights });
        expect(plan.duplicateLineNumbers).toHaveLength(existingFlights.length);
      }),
    );
  });
});
