import { getDestination } from '@chockmark/core/geo/position';
import { METERS_PER_FOOT } from '@chockmark/core/geo/units';
import { replayFixes } from '@chockmark/core/recording/replayFixes';
import { getEventTypes, getOfferedPhases } from '@chockmark/test/scenarios/detectionResults';
import { EDMA, EDML, EDMQ } from '@chockmark/test/scenarios/scenarioAirfields';
import { createScenarioContext } from '@chockmark/test/scenarios/scenarioContext';
import {
  createCircuitScenario,
  createCrossCountryScenario,
  createDeparture,
  createGoAroundScenario,
} from '@chockmark/test/scenarios/scenarios';

const startTimeMs = Date.parse('2026-05-02T10:00:00Z');
const context = createScenarioContext({ EDMA, EDML, EDMQ });

describe('phases', () => {
  it('follow in order on a cross-country flight, starting 20 s after lift-off', () => {
    const { fixes, events } = createCrossCountryScenario({ startTimeMs });
    const result = replayFixes(fixes, context);
    const delayMs = result.events.find(({ phase }) => phase === 'afterTakeoff').timeMs - events[0].timeMs;

    expect(getOfferedPhases(result)).toEqual(['afterTakeoff', 'cruise', 'descent', 'approach', 'final']);
    expect(Math.abs(delayMs - 20_000)).toBeLessThanOrEqual(3000);
  });

  it('restart on every circuit, with the approach on the downwind leg', () => {
    const { fixes, events } = createCircuitScenario({ startTimeMs, touchAndGoCount: 1 });
    const result = replayFixes(fixes, context);
    const offers = result.events.filter(({ phase }) => phase === 'approach');

    expect(getOfferedPhases(result)).toEqual([
      'afterTakeoff',
      'approach',
      'final',
      'afterTakeoff',
      'approach',
      'final',
    ]);
    offers.forEach(({ timeMs }, index) => expect(events[index + 1].timeMs - timeMs).toBeGreaterThan(120_000));
  });

  it('offer approach and final again after a go-around', () => {
    const result = replayFixes(createGoAroundScenario({ startTimeMs }).fixes, context);

    expect(getOfferedPhases(result)).toEqual(['afterTakeoff', 'approach', 'final', 'approach', 'final']);
    expect(getEventTypes(result)).toContain('go-around');
  });

  it('offer a descent and no approach far above an airfield', () => {
    const { fixes } = createDeparture({ startTimeMs })
      .climbTo(7000)
      .moveFor(90)
      .moveTo(EDMA)
      .moveFor(240, { altitudeFt: EDMA.elevationFt + 4000 });

    expect(getOfferedPhases(replayFixes(fixes, context))).toEqual(['afterTakeoff', 'cruise', 'descent']);
  });

  it('offer no approach for a loss of height while leaving the airfield', () => {
    const { fixes } = createDeparture({ startTimeMs })
      .climbTo(1200)
      .moveTo(getDestination(EDMA, 70, 2.6))
      .moveFor(40, { altitudeFt: EDMA.elevationFt + 950 });

    expect(getOfferedPhases(replayFixes(fixes, context))).toEqual(['afterTakeoff']);
  });

  it('offer the final at about 500 ft', () => {
    const { fixes } = createCrossCountryScenario({ startTimeMs });
    const { timeMs } = replayFixes(fixes, context).events.find(({ phase }) => phase === 'final');
    const { altitudeM } = fixes.find(({ timestamp }) => timestamp === timeMs);

    expect(Math.abs(altitudeM / METERS_PER_FOOT - EDML.elevationFt - 500)).toBeLessThanOrEqual(60);
  });

  it('keep an approach through a climb to circuit height and a wide downwind leg', () => {
    const { fixes } = createDeparture({ startTimeMs })
      .climbTo(2000)
      .moveTo(EDMA, { altitudeFt: EDMA.elevationFt + 800 })
      .climbTo(1300)
      .moveTo(getDestination(EDMA, 250, 4.5))
      .moveTo(getDestination(EDMA, 220, 4));
    const result = replayFixes(fixes, context);

    expect(result.events.at(-1)).toMatchObject({ phase: 'approach' });
    expect(getEventTypes(result)).not.toContain('approach-abandoned');
  });

  it('offer no approach for a loss of 300 ft in low-level cruise over an airfield', () => {
    const { fixes } = createDeparture({ startTimeMs })
      .climbTo(1200)
      .moveTo(getDestination(EDMQ, 120, 1.5), { speedKt: 105 })
      .moveFor(40, { altitudeFt: EDMA.elevationFt + 900 })
      .moveFor(120);

    expect(getOfferedPhases(replayFixes(fixes, context))).not.toContain('approach');
  });

  it('report an abandoned approach, return to cruise and offer the real approach', () => {
    const { fixes } = createDeparture({ startTimeMs })
      .climbTo(2000)
      .moveTo(EDMA, { altitudeFt: EDMA.elevationFt + 800 })
      .flyTo(EDMQ)
      .flyFullStop()
      .taxiToParking();
    const result = replayFixes(fixes, context);

    expect(getOfferedPhases(result)).toEqual([
      'afterTakeoff',
      'approach',
      'cruise',
      'descent',
      'approach',
      'final',
    ]);
    expect(getEventTypes(result)).toContain('approach-abandoned');
    expect(result.flights).toMatchObject([{ goAroundCount: 0 }]);
  });
});
