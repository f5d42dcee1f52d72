import { getPilotLandingCount } from '@chockmark/core/logbook/logbookDetailsValues';
import { applyNightCalculation } from '@chockmark/core/logbook/night/nightCalculation';
import { addDays } from '@chockmark/core/time/calendarDate';
import { createDuskCircuits, createTestFlight } from '@chockmark/test/logbook/testFlights';
import fc from 'fast-check';

import { getRecency } from './recency';
import { describeRecencyClass, describeRecencyStatus } from './recencyText';

const TODAY = '2026-10-20';

function describeRecency(flights, rules, today = TODAY) {
  return getRecency(flights, rules, today).classes.map((result) => ({
    title: describeRecencyClass(result),
    day: describeRecencyStatus(result.day),
    night: describeRecencyStatus(result.night),
  }));
}

/** Returns a flight that departs EDDM in daylight and has `eventTypes` later than one hour after sunset. */
function createLateCircuits(eventTypes, fields = {}) {
  const events = eventTypes.map((type, index) => ({ type, time: `2026-10-17T17:${25 + index * 5}:00Z` }));
  const flight = createDuskCircuits({
    landing: events.at(-1).time,
    blockOn: '2026-10-17T18:00:00Z',
    events: [{ type: 'take-off', time: '2026-10-17T16:10:00Z' }, ...events],
    ...fields,
  });
  return applyNightCalculation(flight, null);
}

describe('getRecency', () => {
  it('is valid through the 90th day after the oldest required landing', () => {
    const flights = ['2026-03-01', '2026-01-10', '2026-01-02', '2026-02-01'].map((date) =>
      createTestFlight({ date }),
    );
    expect(getRecency(flights, 'easa', '2026-04-10').classes[0].day).toMatchObject({
      validUntil: '2026-04-10',
      remainingDayCount: 0,
    });
    expect(describeRecency(flights, 'easa', '2026-04-11')[0].day).toBe('Needs 1 take-off and 1 landing');
  });

  it('does not credit a landing flown by the other pilot', () => {
    const flight = createDuskCircuits({ details: { otherPilotLandingCount: 1 } });
    expect([flight.landingCount, getPilotLandingCount(flight)]).toEqual([3, 2]);
    expect(getRecency([flight], 'easa', TODAY).classes[0].day).toMatchObject({
      validUntil: null,
      missingLandingCount: 1,
    });
  });

  it('reports a missing night take-off, not a missing landing', () => {
    const flight = createLateCircuits(['full-stop', 'take-off', 'full-stop', 'take-off', 'full-stop']);
    expect(describeRecency([flight], 'faa')).toEqual([
      { title: 'Single-engine piston', day: 'Current until 15 Jan 2027', night: 'Needs 1 take-off at night' },
    ]);
  });

  it('counts touch-and-goes except under the FAA night and tailwheel rules', () => {
    const flight = createLateCircuits(['touch-and-go', 'touch-and-go', 'touch-and-go', 'full-stop'], {
      landingCount: 4,
      tailwheel: true,
    });
    const current = 'Current until 15 Jan 2027';
    const night = 'Needs 2 full-stop landings at night';
    expect(describeRecency([flight], 'easa')).toEqual([
      { title: 'Single-engine piston', day: current, night: current },
    ]);
    expect(describeRecency([flight], 'faa')).toEqual([
      { title: 'Single-engine piston', day: current, night },
      { title: 'Single-engine piston, tailwheel', day: 'Needs 2 full-stop landings', night },
    ]);
  });

  it('requires day recency at night too', () => {
    const flight = createTestFlight({ details: { manualNight: { takeOffCount: 1, landingCount: 1 } } });
    expect(describeRecency([flight], 'easa')[0].night).toBe('Needs day recency first');
  });

  it('keeps classes apart and lists the last flown first', () => {
    const flights = [
      createTestFlight({ date: '2025-01-01', landingCount: 9 }),
      createTestFlight({ aircraftClass: 'multi-engine-piston', landingCount: 3 }),
    ];
    expect(describeRecency(flights, 'easa')).toMatchObject([
      { title: 'Multi-engine piston', day: 'Current until 15 Jan 2027' },
      { title: 'Single-engine piston', day: 'Needs 3 take-offs and 3 landings' },
    ]);
  });

  it('does not count future flights, unknown classes or unconfirmed aircraft', () => {
    const flights = [
      { date: '2026-10-21' },
      { aircraftClass: null },
      { reviewReasons: ['aircraft-unconfirmed'] },
    ].map(createTestFlight);
    expect(getRecency(flights, 'easa', TODAY)).toMatchObject({
      classes: [{ day: { missingLandingCount: 3 } }],
      uncountedFlightCount: 2,
    });
  });

  it('does not count a doubtful touch-and-go', () => {
    const flight = createLateCircuits(['touch-and-go', 'touch-and-go', 'full-stop'], {
      reviewReasons: ['doubtful-event'],
    });
    flight.events[1].needsReview = true;
    expect(describeRecency([flight], 'easa')[0].day).toBe('Needs 1 take-off and 1 landing');
  });

  it('is met on validUntil and lapses on the next day', () => {
    const flightArbitrary = fc
      .tuple(fc.nat(120), fc.nat(3))
      .map(([ageDays, landingCount]) => createTestFlight({ date: addDays(TODAY, -ageDays), landingCount }));
    fc.assert(
      fc.property(fc.array(flightArbitrary, { minLength: 3 }), (flights) => {
        const getValidUntil = (today) => getRecency(flights, 'faa', today).classes[0].day.validUntil;
        const validUntil = getValidUntil(TODAY);
        fc.pre(validUntil !== null);
        expect([getValidUntil(validUntil), getValidUntil(addDays(validUntil, 1))]).toEqual([
          validUntil,
          null,
        ]);
      }),
    );
  });
});
