import { getDestination } from '@chockmark/core/geo/position';
import { degradeFixes } from '@chockmark/test/scenarios/degradeFixes';
import { getEventTypes, getTimeErrorS } from '@chockmark/test/scenarios/detectionResults';
import { FlightBuilder } from '@chockmark/test/scenarios/flightBuilder';
import { EDMA, EDMQ } from '@chockmark/test/scenarios/scenarioAirfields';
import { createScenarioContext } from '@chockmark/test/scenarios/scenarioContext';
import { createDeparture, driveOverHills } from '@chockmark/test/scenarios/scenarios';
import { TrackBuilder } from '@chockmark/test/scenarios/trackBuilder';
import fc from 'fast-check';

import { reduceClockTick } from './detector';
import { createDetectorState } from './detectorState';
import { getCurrentFlight } from './leg';
import { reduceFixes, replayFixes } from './replayFixes';

const startTimeMs = Date.parse('2026-05-02T10:00:00Z');
const context = createScenarioContext({ EDMA, EDMQ });

const createParkedAircraft = (departure = EDMA) => new FlightBuilder({ startTimeMs, departure }).stopFor(20);
const finishCircuit = (flight, parkedDurationS) =>
  flight.flyCircuit().flyFullStop().taxiToParking(parkedDurationS);
const flyLocalFlight = (parkedDurationS) => finishCircuit(createDeparture({ startTimeMs }), parkedDurationS);
const getStopReasons = ({ events }) =>
  events.filter(({ type }) => type === 'stop-requested').map(({ reason }) => reason);

describe('take-off', () => {
  it.each([150, 500, 2000])('is recorded for a step to 60 kt and a climb at %d ft/min', (climbFpm) => {
    const track = createParkedAircraft().setMotion({ speedKt: 10 }).moveFor(30).setMotion({ speedKt: 60 });
    const liftOffMs = track.current.timeMs;
    track.moveFor(30, { altitudeFt: EDMA.elevationFt + climbFpm / 2 });
    const { state } = reduceFixes(createDetectorState(), track.fixes, context);

    expect(state).toMatchObject({ flightState: 'airborne', phase: 'afterTakeoff' });
    expect(getTimeErrorS(getCurrentFlight(state).takeOff, liftOffMs)).toBeLessThan(8);
    expect(replayFixes(track.fixes, context).flights).toMatchObject([{ depIdent: 'EDMA' }]);
  });

  it('is recorded at an unlisted strip, with its position and elevation', () => {
    const strip = { ...getDestination(EDMA, 180, 15), elevationFt: 2900 };
    const { fixes } = finishCircuit(
      createDeparture({ startTimeMs, departure: strip }).flyCircuit().flyTouchAndGo(),
    );

    expect(replayFixes(fixes, context).flights).toMatchObject([
      {
        depIdent: null,
        depPosition: { elevationFt: 2900 },
        landingCount: 2,
        reviewReasons: ['unlisted-airfield'],
      },
    ]);
  });

  it('is retracted after a rejected take-off with altitude drift, which keeps the block-off time', () => {
    const flight = createParkedAircraft()
      .taxiToRunway()
      .moveFor(15, { speedKt: 55, courseDeg: 70 })
      .moveFor(10, { altitudeFt: EDMA.elevationFt + 70 })
      .moveFor(15, { speedKt: 0, altitudeFt: EDMA.elevationFt })
      .taxiToRunway()
      .flyTakeOff();
    const scenario = finishCircuit(flight).buildScenario();
    const result = replayFixes(scenario.fixes, context);

    expect(result.events).toContainEqual(
      expect.objectContaining({ type: 'take-off-retracted', flight: null }),
    );
    expect(result.flights.map(getEventTypes)).toEqual([['take-off', 'full-stop']]);
    expect(getTimeErrorS(result.flights[0].blockOff, scenario.blockOffMs)).toBeLessThan(5);
    expect(getTimeErrorS(result.flights[0].takeOff, scenario.events[0].timeMs)).toBeLessThan(5);
  });
});

describe('road travel', () => {
  const roads = fc.record({
    hillHeightFt: fc.integer({ min: 100, max: 800 }),
    gradientPercent: fc.integer({ min: 2, max: 8 }),
    slopeCount: fc.integer({ min: 4, max: 9 }),
  });

  it('leaves no entry for a car at 130 km/h on a hilly road beside an airfield', () => {
    fc.assert(
      fc.property(roads, fc.boolean(), fc.nat(), (road, endsParked, seed) => {
        const car = driveOverHills(createParkedAircraft({ ...EDMA, ...getDestination(EDMA, 0, 0.3) }), road);
        if (endsParked) car.moveFor(15, { speedKt: 0 }).stopFor(200);

        expect(replayFixes(degradeFixes(car.fixes, { seed }), context).flights).toEqual([]);
      }),
      { numRuns: 50 },
    );
  });

  it('leaves the entry of a real flight unchanged by the drive home, and requests a stop', () => {
    fc.assert(
      fc.property(roads, fc.constantFrom(150, 600, 1200), (road, parkedDurationS) => {
        const track = flyLocalFlight(parkedDurationS);
        const expectedFlights = replayFixes(track.fixes, context).flights;
        driveOverHills(track, road).moveFor(120).moveFor(15, { speedKt: 0 }).stopFor(200);
        const result = replayFixes(track.fixes, context);

        expect(result.flights).toEqual(expectedFlights);
        expect(getStopReasons(result)).toEqual(['left-by-road']);
      }),
      { numRuns: 20 },
    );
  });

  it.each([
    ['a position jump', EDMQ, 30, 1],
    ['a drive during a gap', EDMQ, 30, 3600],
    ['a cached fix from another airfield', EDMQ, 1, 86_400],
    ['a cached fix from this airfield', EDMA, 1, 10_800],
  ])('keeps recording when the aircraft is first seen after %s', (_, airfield, fixCount, ageS) => {
    const { fixes } = flyLocalFlight();
    const staleFixes = createParkedAircraft(airfield)
      .stopFor(10)
      .fixes.slice(0, fixCount)
      .map((fix) => ({ ...fix, timestamp: fix.timestamp - (fixCount + ageS) * 1000 }));
    const result = replayFixes([...staleFixes, ...fixes], context);

    expect(result.flights).toMatchObject([{ depIdent: 'EDMA', landingCount: 1, reviewReasons: [] }]);
    expect(getStopReasons(result)).toEqual([]);
  });

  it('neither counts the drive to the airfield as block time nor requests a stop', () => {
    const flight = createParkedAircraft({ ...EDMA, ...getDestination(EDMA, 180, 6) })
      .setMotion({ speedKt: 28 })
      .moveTo(EDMA)
      .stopFor(300)
      .taxiToRunway()
      .flyTakeOff();
    const scenario = finishCircuit(flight).buildScenario();
    const result = replayFixes(scenario.fixes, context);

    expect(getTimeErrorS(result.flights[0].blockOff, scenario.blockOffMs)).toBeLessThan(5);
    expect(getStopReasons(result)).toEqual([]);
  });
});

describe('block times and legs', () => {
  it('excludes walking to and from the aircraft', () => {
    const walkBriskly = (flight) => flight.setMotion({ speedKt: 3.5 }).moveFor(120).stopFor(60);
    const flight = walkBriskly(createParkedAircraft()).taxiToRunway().flyTakeOff();
    const scenario = walkBriskly(finishCircuit(flight, 60)).buildScenario();
    const [{ blockOff, blockOn }] = replayFixes(scenario.fixes, context).flights;

    expect(getTimeErrorS(blockOff, scenario.blockOffMs)).toBeLessThan(5);
    expect(getTimeErrorS(blockOn, scenario.blockOnMs)).toBeLessThan(5);
  });

  it('closes a leg after 120 s at rest, but not during a hold before the first take-off', () => {
    const getFlightState = ({ fixes }) =>
      reduceFixes(createDetectorState(), fixes, context).state.flightState;

    expect(getFlightState(flyLocalFlight(110))).toBe('taxiIn');
    expect(getFlightState(flyLocalFlight(120))).toBe('closed');
    expect(getFlightState(createParkedAircraft().taxiToRunway(1200))).toBe('taxiOut');
  });

  it.each([0, 10, 25])(
    'closes an idealised flight whose speed steps from 60 to %d kt on landing',
    (speedKt) => {
      const { fixes } = new TrackBuilder({
        ...EDMA,
        timeMs: startTimeMs,
        altitudeFt: EDMA.elevationFt,
        speedKt: 4,
      })
        .moveFor(30)
        .setMotion({ speedKt: 60 })
        .moveFor(180, { altitudeFt: 3500 })
        .moveTo(EDMQ, { altitudeFt: EDMQ.elevationFt })
        .setMotion({ speedKt })
        .moveFor(15)
        .stopFor(120);
      const { state } = reduceFixes(createDetectorState(), fixes, context);

      expect(state.flightState).toBe('closed');
      expect(getCurrentFlight(state)).toMatchObject({ arrIdent: 'EDMQ', landingCount: 1, reviewReasons: [] });
    },
  );

  it('reopens the leg when the aircraft taxis on within 10 minutes of closing', () => {
    const scenario = flyLocalFlight(700).taxiToParking().buildScenario();
    const result = replayFixes(scenario.fixes, context);

    expect(getEventTypes(result).slice(-3)).toEqual(['leg-closed', 'leg-reopened', 'leg-closed']);
    expect(result.flights).toHaveLength(1);
    expect(getTimeErrorS(result.flights[0].blockOn, scenario.blockOnMs)).toBeLessThan(5);
  });

  it('starts a new entry after a longer stop, for the pilot to confirm its aircraft', () => {
    const { fixes } = flyLocalFlight(740)
      .taxiToRunway()
      .flyTakeOff()
      .flyTo(EDMQ)
      .flyFullStop()
      .taxiToParking();

    expect(replayFixes(fixes, context).flights).toMatchObject([
      { arrIdent: 'EDMA', landingCount: 1, reviewReasons: [] },
      { depIdent: 'EDMA', arrIdent: 'EDMQ', landingCount: 1, reviewReasons: ['aircraft-unconfirmed'] },
    ]);
  });

  it('adds nothing for parked jitter, and requests a stop once after 2 hours', () => {
    const replayParked = (durationS) =>
      replayFixes(degradeFixes(flyLocalFlight(durationS).fixes, { seed: 7, reportsSpeed: false }), context);
    const [briefResult, longResult] = [replayParked(200), replayParked(7400)];

    expect(longResult.flights).toEqual(briefResult.flights);
    expect([briefResult, longResult].map(getStopReasons)).toEqual([[], ['parked']]);
  });

  it('closes the leg by the clock when the source omits stationary fixes', () => {
    const { fixes, blockOnMs } = flyLocalFlight().buildScenario();
    const { state } = reduceFixes(
      createDetectorState(),
      fixes.filter(({ speedMps }) => speedMps > 0),
      context,
    );

    expect(reduceClockTick(state, blockOnMs + 100_000, context).state).toBe(state);
    const closed = reduceClockTick(state, blockOnMs + 125_000, context);
    expect(getEventTypes(closed)).toEqual(['leg-closed']);
    expect(getTimeErrorS(closed.events[0].flight.blockOn, blockOnMs)).toBeLessThan(5);
    expect(getStopReasons(reduceClockTick(closed.state, blockOnMs + 7_300_000, context))).toEqual(['parked']);
  });
});
