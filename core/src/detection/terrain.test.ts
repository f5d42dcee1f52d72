import { getDestination } from '@chockmark/core/geo/position';
import { replayFixes } from '@chockmark/core/recording/replayFixes';
import { getEventTypes, getTimeErrorS } from '@chockmark/test/scenarios/detectionResults';
import { createScenarioContext } from '@chockmark/test/scenarios/scenarioContext';
import { createDeparture, createParkedAircraft } from '@chockmark/test/scenarios/scenarios';

const startTimeMs = Date.parse('2026-05-02T10:00:00Z');
const CLIFF = { lat: 50.33, lon: -5.18, elevationFt: 330 };
const COAST = { ...getDestination(CLIFF, 70, 12), elevationFt: 20 };

const rollForTakeOff = () =>
  createParkedAircraft({ startTimeMs, departure: CLIFF })
    .taxiToRunway()
    .moveFor(18, { speedKt: 55, courseDeg: 70 });

/** Continues level, and touches down at `COAST` after a descent of one mile. */
const touchDownAtCoast = (flight) =>
  flight
    .moveTo(getDestination(COAST, 250, 1.2))
    .moveTo(getDestination(COAST, 250, 0.2), { altitudeFt: COAST.elevationFt, speedKt: 55 });

describe('a flight at 550 ft MSL from a cliff top at 330 ft', () => {
  const flight = rollForTakeOff();
  const liftOffMs = flight.current.timeMs;
  const { fixes } = touchDownAtCoast(flight.moveFor(35, { altitudeFt: 550, speedKt: 70 }))
    .moveFor(22, { speedKt: 0 })
    .taxiToParking();

  it.each([
    ['both airfields are listed', { CLIFF, COAST }, []],
    ['its destination is unlisted', { CLIFF }, ['unlisted-airfield']],
    ['its departure is unlisted', { COAST }, ['unlisted-airfield']],
  ])('is logged if %s', (_, airfields, reviewReasons) => {
    const result = replayFixes(fixes, createScenarioContext(airfields));

    expect(result).toMatchObject({ stoppedAtMs: null, flights: [{ landingCount: 1, reviewReasons }] });
    expect(getEventTypes(result)).not.toContain('take-off-retracted');
    expect(getTimeErrorS(result.flights[0].takeOff, liftOffMs)).toBeLessThan(10);
  });
});

it('logs a departure that descends from a mountain airfield without any climb', () => {
  const MOUNTAIN = { ...CLIFF, elevationFt: 2000 };
  const flight = createParkedAircraft({ startTimeMs, departure: MOUNTAIN })
    .taxiToRunway()
    .moveFor(15, { speedKt: 55, courseDeg: 70, altitudeFt: 1850 })
    .moveFor(200, { speedKt: 75, altitudeFt: 550 });
  const { fixes } = touchDownAtCoast(flight).moveFor(22, { speedKt: 0 }).taxiToParking();

  expect(replayFixes(fixes, createScenarioContext({ MOUNTAIN, COAST })).flights).toMatchObject([
    { depIdent: 'MOUNTAIN', arrIdent: 'COAST', landingCount: 1 },
  ]);
});

it('counts one landing on a runway that rises by 160 ft', () => {
  const { fixes } = touchDownAtCoast(rollForTakeOff().moveFor(35, { altitudeFt: 650, speedKt: 70 }))
    .moveFor(10, { speedKt: 22, altitudeFt: 40 })
    .moveFor(35, { speedKt: 12, altitudeFt: 180 })
    .taxiToParking();
  const context = createScenarioContext({ CLIFF, COAST: { ...COAST, elevationFt: 100 } });

  expect(replayFixes(fixes, context).flights.map(getEventTypes)).toEqual([['take-off', 'full-stop']]);
});

it('backdates a slow climb into the wind from an unlisted strip to its lift-off', () => {
  const aircraft = { liftOffSpeedKt: 38, approachSpeedKt: 48, cruiseSpeedKt: 62, climbFpm: 260 };
  const { fixes, events } = createDeparture({ startTimeMs, departure: CLIFF, aircraft, headwindKt: 15 })
    .flyCircuit()
    .flyFullStop()
    .taxiToParking()
    .buildScenario();
  const [flight] = replayFixes(fixes, createScenarioContext({ COAST })).flights;

  expect(getTimeErrorS(flight.takeOff, events[0].timeMs)).toBeLessThan(10);
});

describe('at an airfield without a usable elevation', () => {
  it.each([null, 180])(
    'counts a touch-and-go with 20 percent speed loss if %s ft is listed',
    (elevationFt) => {
      const { fixes } = createDeparture({ startTimeMs, departure: CLIFF })
        .flyTo(COAST)
        .moveFor(17, { altitudeFt: COAST.elevationFt })
        .moveFor(6, { speedKt: 52 })
        .moveFor(6, { speedKt: 65 })
        .climbTo(500)
        .flyCircuit()
        .flyFullStop();
      const context = createScenarioContext({ CLIFF, COAST: { ...COAST, elevationFt } });

      expect(replayFixes(fixes, context).flights).toMatchObject([
        { landingCount: 2, goAroundCount: 0, reviewReasons: ['doubtful-event'] },
      ]);
    },
  );
});

it('keeps a flight that never exceeds road speed and slows to 6 kt over the ground into the wind', () => {
  const flight = rollForTakeOff()
    .moveFor(50, { altitudeFt: 800, speedKt: 60 })
    .moveFor(200)
    .moveFor(20, { speedKt: 6 })
    .moveFor(30)
    .moveFor(20, { speedKt: 60 });
  const { fixes } = touchDownAtCoast(flight).moveFor(22, { speedKt: 0 }).taxiToParking();

  expect(replayFixes(fixes, createScenarioContext({ CLIFF, COAST })).flights).toMatchObject([
    { depIdent: 'CLIFF', landingCount: 1, reviewReasons: [] },
  ]);
});
