import { createAircraftSnapshot } from '@chockmark/core/logbook/aircraftSnapshot';
import { FIELD_NAMES } from '@chockmark/core/logbook/fields/logbookFields';
import { flightSchema } from '@chockmark/core/logbook/flight';
import { getBlockMinutes, getFlightMinutes } from '@chockmark/core/logbook/flightTimes';
import { getFunctionMinutes } from '@chockmark/core/logbook/logbookDetailsValues';
import { getFlightTotals, sumTotals } from '@chockmark/core/logbook/totals';
import {
  createRecordedFlight,
  editFlight,
  recordedFlightArbitrary,
} from '@chockmark/test/logbook/editedFlights';
import { createTestFlight } from '@chockmark/test/logbook/testFlights';
import { createTestAircraft } from '@chockmark/test/storage/seedDatabase';
import fc from 'fast-check';

import { findTimeOrderError } from './timeOrder';

const { flight: RECORDED } = createRecordedFlight('2026-05-01T09:00:50Z', ['touch-and-go']);

describe('applyFlightForm', () => {
  it('reproduces an entry whose form is untouched, under every setting and time zone', () => {
    const offsetMinutes = fc.integer({ min: -48, max: 56 }).map((quarterCount) => quarterCount * 15);
    const settings = fc.record({
      timeReference: fc.constantFrom('utc', 'local'),
      durationFormat: fc.constantFrom('hoursMinutes', 'decimal'),
      getUtcOffsetMinutes: offsetMinutes.map((minutes) => () => minutes),
    });
    const fields = fc.record({
      utcOffsetMinutes: offsetMinutes,
      manualBlockMinutes: fc.option(fc.nat(1440)),
    });
    fc.assert(
      fc.property(recordedFlightArbitrary, fields, settings, (source, storedFields, context) => {
        const flight = { ...source.flight, ...storedFields };
        expect(editFlight(flight, {}, context)).toEqual({ flight, errors: {}, timeShiftMs: 0 });
      }),
    );
  });

  it('gives an error or a valid entry for any text', () => {
    const field = fc.constantFrom(
      'date',
      'blockOff',
      'takeOff',
      'landing',
      'blockOn',
      'manualBlockMinutes',
      'landingCount',
      ...FIELD_NAMES,
    );
    const text = fc.oneof(fc.string(), fc.stringMatching(/^\d{1,2}[:.,]?\d{0,2}$/));
    fc.assert(
      fc.property(recordedFlightArbitrary, fc.dictionary(field, text, { maxKeys: 2 }), (source, texts) => {
        const { flight, errors } = editFlight(source.flight, texts);
        const isValid = flightSchema.safeParse(flight).success && findTimeOrderError(flight) === null;
        expect(isValid || Object.keys(errors).length > 0).toBe(true);
      }),
      { numRuns: 500 },
    );
  });

  it.each(['1:30', '1.5', '1,5'])('overrides the block time with %s until it is cleared', (text) => {
    const { flight } = editFlight(RECORDED, { manualBlockMinutes: text });
    expect([getBlockMinutes(flight), getFlightMinutes(flight)]).toEqual([90, 12]);
    expect(getBlockMinutes(editFlight(flight, { manualBlockMinutes: '' }).flight)).toBe(24);
  });

  it.each([
    ['takeOff', '0930', 'Take-off must be before landing.'],
    ['landing', '0903', 'Take-off must be before landing.'],
    ['blockOn', '2561', 'Enter a time like 1342 or 13:42.'],
    ['manualFlightMinutes', '-1:00', 'A duration cannot be negative.'],
    ['manualFlightMinutes', '24:01', 'That is over 24 hours. Enter a duration like 1:30 or 1.5.'],
    ['landingCount', '1.5', 'Enter a whole number from 0 to 999.'],
    ['date', '30 Feb 2026', 'Enter a date like 3 Jan 2027.'],
    ['date', '3/1/2026', "Type the month's name: 3 Jan 2026 or 1 Mar 2026?"],
    ['tailNumber', ' ', 'Enter the tail number.'],
    ['ifrMinutes', '0:25', 'That is longer than the whole entry.'],
    ['otherPilotLandingCount', '3', 'That is more than the landings of this entry.'],
    ['nightLandingCount', '3', 'That is more than your own landings.'],
  ])('rejects %s = "%s" at that field', (field, text, expectedMessage) => {
    expect(editFlight(RECORDED, { [field]: text }).errors).toEqual({ [field]: expectedMessage });
  });

  it('rejects a meter that runs backwards', () => {
    expect(editFlight(RECORDED, { hobbsStart: '1752,6', hobbsEnd: '1751.9' }).errors).toHaveProperty(
      'hobbsEnd',
    );
  });

  it('accepts other corrections to an imported entry that is already inconsistent', () => {
    const imported = createTestFlight({ manualBlockMinutes: 76, details: { ifrMinutes: 78 } });
    expect(editFlight(imported, { remarks: 'ILS' })).toMatchObject({
      flight: { ...imported, remarks: 'ILS' },
    });
    expect(editFlight(imported, { remarks: 'ILS' }).errors).toEqual({});
    expect(editFlight(imported, { ifrMinutes: '1:19' }).errors).toHaveProperty('ifrMinutes');
  });

  it.each(['ifrMinutes', 'nightMinutes', 'soloMinutes'])(
    'rejects %s above a flight time without block time',
    (field) => {
      expect(
        editFlight(createTestFlight({ manualFlightMinutes: 50 }), { [field]: '5:00' }).errors,
      ).toHaveProperty(field);
    },
  );

  it('rejects a shorter block time that makes an imported inconsistency worse', () => {
    const imported = createTestFlight({ manualBlockMinutes: 76, details: { ifrMinutes: 78 } });
    expect(editFlight(imported, { manualBlockMinutes: '0:30' }).errors).toHaveProperty('ifrMinutes');
  });

  it('makes a simulator session that counts as no flight time', () => {
    const flight = createTestFlight({
      manualBlockMinutes: 60,
      details: { pilotFunction: 'dual', ifrMinutes: 60 },
    });
    expect(editFlight(flight, { kind: 'simulator' }).errors).toHaveProperty('simulatorMinutes');
    const result = editFlight(flight, { kind: 'simulator', simulatorMinutes: '1:30', tailNumber: '' });
    expect(result.errors).toEqual({});
    expect(getFlightTotals(result.flight)).toEqual({ ...sumTotals([]), entryCount: 1, simulatorMinutes: 90 });
  });

  it('discards imported function times when the function changes', () => {
    const imported = createTestFlight({
      manualBlockMinutes: 60,
      details: { pilotFunction: 'dual', manualFunctionMinutes: { pic: 20 } },
    });
    expect(getFunctionMinutes(editFlight(imported, { picName: 'Self' }).flight, 'pic')).toBe(20);
    expect(getFunctionMinutes(editFlight(imported, { pilotFunction: 'pic' }).flight, 'pic')).toBe(60);
  });
});

describe('the aircraft of an entry', () => {
  const cub = createTestAircraft({ tailNumber: 'D-ECUB', category: 'tailwheel', tailwheel: true });
  const context = { aircraftList: [cub] };

  it('links a typed tail number to the own aircraft, which confirms a further leg', () => {
    const leg = createTestFlight({ reviewReasons: ['aircraft-unconfirmed'] });
    expect(editFlight(leg, { tailNumber: 'decub' }, context).flight).toMatchObject({
      aircraftId: cub.id,
      tailNumber: 'D-ECUB',
      tailwheel: true,
      reviewReasons: [],
    });
  });

  it('keeps the snapshot of a deleted aircraft', () => {
    const snapshot = createAircraftSnapshot(cub);
    expect(editFlight(createTestFlight(snapshot), { landingCount: '4' }).flight).toMatchObject(snapshot);
  });

  it('passes nothing of the previous aircraft to another tail number', () => {
    const { flight } = editFlight(
      createTestFlight(createAircraftSnapshot(cub)),
      { tailNumber: 'n123ab' },
      context,
    );
    expect(flight).toMatchObject({
      aircraftId: null,
      tailNumber: 'N123AB',
      aircraftType: '',
      aircraftClass: null,
      tailwheel: false,
    });
  });
});
