import { getDestination } from '@chockmark/core/geo/position';
import { getLegs } from '@chockmark/core/recording/legs';
import { replayFixes } from '@chockmark/core/recording/replayFixes';
import { degradeFixes } from '@chockmark/test/scenarios/degradeFixes';
import { getEventTypes, getTimeErrorS, startReplay } from '@chockmark/test/scenarios/detectionResults';
import { EDMA, EDMQ } from '@chockmark/test/scenarios/scenarioAirfields';
import { createScenarioContext } from '@chockmark/test/scenarios/scenarioContext';
import { createDeparture, createParkedAircraft, driveOverHills } from '@chockmark/test/scenarios/scenarios';
import { TrackBuilder } from '@chockmark/test/scenarios/trackBuilder';
import fc from 'fast-check';

const startTimeMs = Date.parse('2026-05-02T10:00:00Z');
const context = createScenarioContext({ EDMA, EDMQ });

const createParkedVehicle = (departure) => createParkedAircraft({ startTimeMs, departure });
const finishCircuit = (flight, parkedDurationS) =>
  flight.flyCircuit().flyFullStop().taxiToParking(parkedDurationS);
const flyLocalFlight = (parkedDurationS) => finishCircuit(createDeparture({ startTimeMs }), parkedDurationS);

describe('take-off', () => {
  it.each([150, 500, 2000])('is recorded for a step to 60 kt and a climb at %d ft/min', (climbFpm) => {
    const track = createParkedVehicle().setMotion({ speedKt: 10 }).moveFor(30).setMotion({ speedKt: 60 });
    const liftOffMs = track.current.timeMs;
    track.moveFor(30, { altitudeFt: EDMA.elevationFt + climbFpm / 2 });
    const { recording } = startReplay(track.fixes, context);

    expect(recording.detector.phase).toBe('afterTakeoff');
    expect(getTimeErrorS(getLegs(recording).currentLeg.flight.takeOff, liftOffMs)).toBeLessThan(8);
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
    const flight = createParkedVehicle()
      .taxiToRunway()
      .moveFor(15, { speedKt: 55, courseDeg: 70 })
      .moveFor(10, { altitudeFt: EDMA.elevationFt + 70 })
      .moveFor(15, { speedKt: 0, altitudeFt: EDMA.elevationFt })
      .taxiToRunway()
      .flyTakeOff();
    const scenario = finishCircuit(flight).buildScenario();
    const result = replayFixes(scenario.fixes, context);

    expect(result.events).toContainEqual(
      expect.objectContaining({ type: 'take-off-retracted', isFirstTakeOff: true }),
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

  it('logs no flight for a car at 130 km/h on a hilly road beside an airfield', () => {
    fc.assert(
      fc.property(roads, fc.boolean(), fc.nat(), (road, endsParked, seed) => {
        const car = driveOverHills(createParkedVehicle({ ...EDMA, ...getDestination(EDMA, 0, 0.3) }), road);
        if (endsParked) car.moveFor(15, { speedKt: 0 }).stopFor(200);

        expect(replayFixes(degradeFixes(car.fixes, { seed }), context).flights).toEqual([]);
      }),
      { numRuns: 50 },
    );
  });

  it('leaves a real flight unchanged by the drive home, and keeps recording', () => {
    fc.assert(
      fc.property(roads, fc.constantFrom(150, 600, 1200), (road, parkedDurationS) => {
        const track = flyLocalFlight(parkedDurationS);
        const expectedFlights = replayFixes(track.fixes, context).flights;
        driveOverHills(track, road).moveFor(120).moveFor(15, { speedKt: 0 }).stopFor(200);
        const result = replayFixes(track.fixes, context);

        expect(result.flights).toEqual(expectedFlights);
        expect(result.stoppedAtMs).toBeNull();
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
    const staleFixes = createParkedVehicle(airfield)
      .stopFor(10)
      .fixes.slice(0, fixCount)
      .map((fix) => ({ ...fix, timestamp: fix.timestamp - (fixCount + ageS) * 1000 }));
    const result = replayFixes([...staleFixes, ...fixes], context);

    expect(result.flights).toMatchObject([{ depIdent: 'EDMA', landingCount: 1, reviewReasons: [] }]);
    expect(result.stoppedAtMs).toBeNull();
  });

  it('does not count the drive to the airfield as block time', () => {
    const flight = createParkedVehicle({ ...EDMA, ...getDestination(EDMA, 180, 6) })
      .setMotion({ speedKt: 28 })
      .moveTo(EDMA)
      .stopFor(300)
      .taxiToRunway()
      .flyTakeOff();
    const scenario = finishCircuit(flight).buildScenario();
    const result = replayFixes(scenario.fixes, context);

    expect(getTimeErrorS(result.flights[0].blockOff, scenario.blockOffMs)).toBeLessThan(5);
    expect(result.stoppedAtMs).toBeNull();
  });
});

describe('block times and legs', () => {
  it('excludes walking to and from the aircraft', () => {
    const walkBriskly = (flight) => flight.setMotion({ speedKt: 3.5 }).moveFor(120).stopFor(60);
    const flight = walkBriskly(createParkedVehicle()).taxiToRunway().flyTakeOff();
    const scenario = walkBriskly(finishCircuit(flight, 60)).buildScenario();
    const [{ blockOff, blockOn }] = replayFixes(scenario.fixes, context).flights;

    expect(getTimeErrorS(blockOff, scenario.blockOffMs)).toBeLessThan(5);
    expect(getTimeErrorS(blockOn, scenario.blockOnMs)).toBeLessThan(5);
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
      const { recording } = startReplay(fixes, context);

      expect(getLegs(recording).currentLeg.flightState).toBe('closed');
      expect(getLegs(recording).currentLeg.flight).toMatchObject({
        arrIdent: 'EDMQ',
        landingCount: 1,
        reviewReasons: [],
      });
    },
  );

  it('adds nothing for parked jitter', () => {
    const detectFlights = (durationS) =>
      replayFixes(degradeFixes(flyLocalFlight(durationS).fixes, { seed: 7, reportsSpeed: false }), context)
        .flights;

    expect(detectFlights(3600)).toEqual(detectFlights(200));
  });

  it('closes the leg by the clock when the receiver falls silent at rest', () => {
    const { fixes, blockOnMs } = flyLocalFlight(5).buildScenario();
    const replay = startReplay(fixes, context);
    const { recording } = replay;

    replay.applyAction({ type: 'tick' }, blockOnMs + 100_000);
    expect(replay.recording).toBe(recording);
    replay.applyAction({ type: 'tick' }, blockOnMs + 125_000);
    expect(getTimeErrorS(getLegs(replay.recording).currentLeg.flight.blockOn, blockOnMs)).toBeLessThan(5);
  });
});
