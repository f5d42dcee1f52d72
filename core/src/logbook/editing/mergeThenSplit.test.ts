import { compactFlight } from '@chockmark/core/logbook/compactFlight';
import { mapFields, setFieldValues } from '@chockmark/core/logbook/fields/fieldValues';
import { FIELD_NAMES, getField } from '@chockmark/core/logbook/fields/logbookFields';
import { flightSchema } from '@chockmark/core/logbook/flight';
import { getBlockMinutes } from '@chockmark/core/logbook/flightTimes';
import { applyNightCalculation } from '@chockmark/core/logbook/night/nightCalculation';
import { getFlightTotals, sumTotals } from '@chockmark/core/logbook/totals';
import { MS_PER_MINUTE } from '@chockmark/core/time/units';
import {
  createRecordedFlight,
  editFlight,
  intermediateTypesArbitrary,
  recordedFlightArbitrary,
} from '@chockmark/test/logbook/editedFlights';
import { createTestFlight } from '@chockmark/test/logbook/testFlights';
import fc from 'fast-check';

import { createIdentCorrection } from './corrections';
import { mergeFlights } from './mergeFlights';
import { canSplitAt, splitFlight } from './splitFlight';

const NO_TIMES = { blockOff: null, takeOff: null, landing: null, blockOn: null, date: '2026-05-01' };

/** Merges, and passes the result through its stored form. */
function mergePair(first, second, includesStop = false) {
  const trackPoints = [...first.trackPoints, ...second.trackPoints];
  const merged = mergeFlights(first.flight, second.flight, trackPoints, { includesStop });
  return { flight: flightSchema.parse(JSON.parse(JSON.stringify(compactFlight(merged)))), trackPoints };
}

function splitAt(source, eventIndex, options = {}) {
  return splitFlight(source, { eventIndex, secondId: 'new', airfieldPosition: null, ...options });
}

const VALUE_ARBITRARIES = {
  duration: fc.nat(60),
  count: fc.nat(3),
  meter: fc.nat(99_999).map((tenths) => tenths / 10),
  text: fc.string(),
  choice: fc.constant(null),
};

const valuesArbitrary = fc.record({
  isTyped: fc.boolean(),
  fieldValues: fc.record(
    mapFields(FIELD_NAMES, (name) => VALUE_ARBITRARIES[getField(name).kind]),
    { requiredKeys: [] },
  ),
  properties: fc.record(
    {
      remarks: fc.string(),
      landingCount: fc.nat(6),
      goAroundCount: fc.nat(2),
      distanceNm: fc.nat(300),
      manualBlockMinutes: fc.nat(300),
      manualFlightMinutes: fc.nat(300),
      arrIdent: fc.constantFrom('EDML', null),
      viaIdents: fc.subarray(['EDMQ', 'EDNY']),
      sourceKeys: fc.array(fc.string(), { maxLength: 2 }),
      extraFields: fc.array(fc.record({ name: fc.constantFrom('Fuel', 'Holds'), value: fc.string() }), {
        maxLength: 2,
      }),
      utcOffsetMinutes: fc.constantFrom(60, 120),
      editedByHand: fc.boolean(),
    },
    { requiredKeys: [] },
  ),
});

function applyValues(source, { isTyped, fieldValues, properties }, sharedProperties, pilotFunction) {
  const isRecorded = !isTyped && sharedProperties !== NO_TIMES;
  const trackPoints = isRecorded ? source.trackPoints : [];
  const flight = createTestFlight({
    ...source.flight,
    ...properties,
    ...sharedProperties,
    events: isRecorded ? source.flight.events : [],
    details: setFieldValues(source.flight.details, { ...fieldValues, pilotFunction, simulatorMinutes: null }),
  });
  return { flight: applyNightCalculation(flight, trackPoints), trackPoints };
}

/** Two consecutive flights, recorded, typed or without clock times, with any values in every field. */
const pairArbitrary = fc
  .tuple(
    recordedFlightArbitrary,
    fc.integer({ min: 1, max: 600 }),
    intermediateTypesArbitrary,
    fc.tuple(valuesArbitrary, valuesArbitrary),
    fc.constantFrom({}, {}, NO_TIMES),
    fc.constantFrom(null, 'pic', 'dual'),
  )
  .map(([first, stopMinutes, types, values, sharedProperties, pilotFunction]) => {
    const second = createRecordedFlight(
      Date.parse(first.flight.blockOn) + stopMinutes * MS_PER_MINUTE,
      types,
    );
    return [first, second].map((source, index) =>
      applyValues(source, values[index], sharedProperties, pilotFunction),
    );
  });

it('gives both flights and tracks back', () => {
  fc.assert(
    fc.property(pairArbitrary, fc.boolean(), ([first, second], includesStop) => {
      const merged = mergePair(first, second, includesStop);
      expect(splitAt(merged, null)).toEqual([first, second]);
      const eventIndex = merged.flight.events.findIndex(({ time }) => time === first.flight.landing);
      if (canSplitAt(merged.flight, eventIndex)) expect(splitAt(merged, eventIndex)).toEqual([first, second]);
    }),
  );
});

it('keeps the landings and the stated amounts when it splits at any other full stop', () => {
  fc.assert(
    fc.property(pairArbitrary, ([first, second]) => {
      const merged = mergePair(first, second);
      const { blockMinutes, ifrMinutes, approachCount } = getFlightTotals(merged.flight);
      for (const eventIndex of merged.flight.events.keys()) {
        if (!canSplitAt(merged.flight, eventIndex)) continue;
        const [earlier, later] = splitAt(merged, eventIndex).map(({ flight }) => flightSchema.parse(flight));
        expect(earlier.id).not.toBe(later.id);
        expect(earlier.landingCount + later.landingCount).toBe(merged.flight.landingCount);
        expect(sumTotals([earlier, later].map(getFlightTotals))).toMatchObject({
          blockMinutes,
          ifrMinutes,
          approachCount,
        });
      }
    }),
    { numRuns: 40 },
  );
});

describe('two typed legs', () => {
  function createLeg(depIdent, arrIdent, times, landingCount) {
    const [blockOff, takeOff, landing, blockOn] = times.split(' ');
    const blank = createTestFlight({
      id: blockOff,
      depIdent,
      arrIdent,
      landingCount,
      remarks: `To ${arrIdent}`,
    });
    return { flight: editFlight(blank, { blockOff, takeOff, landing, blockOn }).flight, trackPoints: [] };
  }
  const outbound = createLeg('EDMA', 'EDML', '0900 0910 1000 1010', 1);
  const inbound = createLeg('EDML', 'EDMA', '1700 1710 1820 1830', 4);
  const merged = mergePair(outbound, inbound);
  const splitMerged = (flight, options) =>
    splitAt({ flight, trackPoints: [] }, 1, options).map((part) => part.flight);

  it('come back with their block times and landings', () => {
    expect(splitAt(merged, 1)).toEqual([outbound, inbound]);
  });

  it('come back with the edits made since the merge', () => {
    const texts = {
      date: '20 Oct 2026',
      blockOn: '1840',
      manualBlockMinutes: '2:50',
      tailNumber: 'D-EFGH',
      hobbsEnd: '12.5',
    };
    const flight = createIdentCorrection('EDML', 'FARM')(editFlight(merged.flight, texts).flight);
    const shared = { date: '2026-10-20', tailNumber: 'D-EFGH', manualBlockMinutes: null, events: [] };
    expect(splitMerged(flight)).toMatchObject([
      {
        ...shared,
        arrIdent: 'FARM',
        blockOn: '2026-10-20T10:10:00.000Z',
        landingCount: 1,
        remarks: 'To EDML',
      },
      {
        ...shared,
        depIdent: 'FARM',
        blockOn: '2026-10-20T18:40:00.000Z',
        landingCount: 4,
        details: { hobbsEnd: 12.5 },
      },
    ]);
  });

  it('come back from a merge with a third, in either order', () => {
    const third = createLeg('EDMA', 'EDNY', '1900 1905 1950 2000', 2);
    const [first, remainder] = splitAt(mergePair(merged, third), 1);
    expect([first, ...splitAt(remainder, 1)]).toEqual([outbound, inbound, third]);
    expect(splitAt(mergePair(merged, third), 3)).toEqual([merged, third]);
  });

  it('keep their total block time if the merge did not store them, and take the landings as chosen', () => {
    const parts = splitMerged({ ...merged.flight, mergedFrom: null }, { firstLandingCount: 1 });
    expect(parts.map(getBlockMinutes)).toEqual([67, 93]);
    expect(parts).toMatchObject([{ landingCount: 1 }, { landingCount: 4 }]);
  });
});
