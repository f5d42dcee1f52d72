import { getDestination } from '@chockmark/core/geo/position';
import { replayFixes } from '@chockmark/core/recording/replayFixes';
import { getTimeErrorS } from '@chockmark/test/scenarios/detectionResults';
import { EDMA, EDMQ } from '@chockmark/test/scenarios/scenarioAirfields';
import { createScenarioContext } from '@chockmark/test/scenarios/scenarioContext';
import { createParkedAircraft, flyLeg } from '@chockmark/test/scenarios/scenarios';

const startTimeMs = Date.parse('2026-05-02T10:00:00Z');
const context = createScenarioContext({ EDMA, EDMQ });

const createParkedVehicle = () => createParkedAircraft({ startTimeMs });
const getAltitudeFt = (heightFt) => EDMA.elevationFt + heightFt;

describe('flight or road travel', () => {
  it('logs nothing for a car that stops for 12 s on a mountain road beside the runway', () => {
    const { fixes } = createParkedVehicle()
      .moveFor(20, { speedKt: 50, courseDeg: 270 })
      .moveFor(90, { altitudeFt: getAltitudeFt(380) })
      .moveFor(6, { speedKt: 0 })
      .stopFor(12)
      .moveFor(4, { speedKt: 50 })
      .moveFor(200, { altitudeFt: getAltitudeFt(1200) })
      .moveFor(200, { altitudeFt: getAltitudeFt(300) })
      .moveFor(10, { speedKt: 0 })
      .stopFor(200);

    expect(replayFixes(fixes, context).flights).toEqual([]);
  });

  it('logs a slow flight to an unlisted strip that climbs briskly, but only to 400 ft', () => {
    const { fixes } = createParkedVehicle()
      .taxiToRunway()
      .moveFor(18, { speedKt: 55, courseDeg: 70 })
      .moveFor(40, { altitudeFt: getAltitudeFt(400), speedKt: 65 })
      .moveFor(100, { speedKt: 25 })
      .moveFor(100)
      .moveFor(100, { speedKt: 65 })
      .moveFor(28, { altitudeFt: getAltitudeFt(150) })
      .flyFullStop()
      .taxiToParking();

    expect(replayFixes(fixes, context).flights).toMatchObject([
      { depIdent: 'EDMA', arrIdent: null, landingCount: 1 },
    ]);
  });

  const flyLow = () =>
    createParkedVehicle()
      .taxiToRunway()
      .moveFor(18, { speedKt: 55, courseDeg: 70 })
      .moveFor(20, { altitudeFt: getAltitudeFt(200), speedKt: 70 })
      .moveFor(420);

  it('logs a flight that spends its first 7 minutes at 70 kt and 200 ft', () => {
    expect(replayFixes(flyLow().flyTo(EDMQ).flyFullStop().taxiToParking().fixes, context)).toMatchObject({
      stoppedAtMs: null,
      flights: [{ depIdent: 'EDMA', arrIdent: 'EDMQ', reviewReasons: [] }],
    });
  });

  it('keeps that take-off if the fixes end at 200 ft', () => {
    expect(replayFixes(flyLow().fixes, context).flights).toMatchObject([{ depIdent: 'EDMA', landing: null }]);
  });

  it('takes the take-off time from the acceleration while the altitude is stale', () => {
    const { fixes, events } = flyLeg(createParkedVehicle(), EDMQ).buildScenario();
    const { flights } = replayFixes(
      fixes.map((fix, index) => (index < 400 ? { ...fix, altitudeM: fixes[0].altitudeM } : fix)),
      context,
    );

    expect(flights).toMatchObject([{ landingCount: 1, reviewReasons: ['doubtful-event'] }]);
    expect(getTimeErrorS(flights[0].takeOff, events[0].timeMs)).toBeLessThan(5);
  });

  it('keeps the departure of an aircraft that reappears at 25 kt and 1,500 ft after a gap', () => {
    const flight = createParkedVehicle().taxiToRunway();
    const gapStartMs = flight.current.timeMs;
    flight.flyTakeOff().climbTo(1500).moveFor(20, { speedKt: 25 });
    const gapEndMs = flight.current.timeMs;
    const { fixes, blockOffMs } = flight
      .moveFor(120)
      .setMotion({ speedKt: 90 })
      .moveTo(getDestination(EDMA, 250, 4))
      .flyTo(EDMA, 1500)
      .flyFullStop()
      .taxiToParking()
      .buildScenario();
    const { flights } = replayFixes(
      fixes.filter(({ timestamp }) => timestamp <= gapStartMs || timestamp >= gapEndMs),
      context,
    );

    expect(flights).toMatchObject([{ depIdent: 'EDMA', takeOff: null, landingCount: 1 }]);
    expect(getTimeErrorS(flights[0].blockOff, blockOffMs)).toBeLessThan(5);
  });
});
