import { getDestination } from '@chockmark/core/geo/position';
import { getEventTypes, getOfferedPhases } from '@chockmark/test/scenarios/detectionResults';
import { EDMA, EDML, EDMQ } from '@chockmark/test/scenarios/scenarioAirfields';
import { createScenarioContext } from '@chockmark/test/scenarios/scenarioContext';
import {
  createCircuitScenario,
  createCrossCountryScenario,
  createDeparture,
  createGoAroundScenario,
} from '@chockmark/test/scenarios/scenarios';

import { replayFixes } from './replayFixes';

const startTimeMs = Date.parse('2026-05-02T10:00:00Z');
const context = createScenarioContext({ EDMA, EDML, EDMQ });

describe('phases', () => {
  it('follow in order on a cross-country flight, starting 20 s after lift-off', () => {
    const { fixes, events } = createCrossCountryScenario({ startTimeMs });
    const result = replayFixes(fixes, context);
    const delayMs = result.events.find(({ phase }) => phase === 'afterTakeoff').timeMs - events[0].timeMs;

    expect(getOfferedPhases(result)).toEqual(['afterTakeoff', 'cruise', 'approach', 'ground']);
    expect(Math.abs(delayMs - 20_000)).toBeLessThanOrEqual(3000);
  });

  it('restart on every circuit, with the approach at least a minute before each landing', () => {
    const { fixes, events } = createCircuitScenario({ startTimeMs, touchAndGoCount: 1 });
    const result = replayFixes(fixes, context);
    const offers = result.events.filter(({ phase }) => phase === 'approach');

    expect(getOfferedPhases(result)).toEqual([
      'afterTakeoff',
      'approach',
      'afterTakeoff',
      'approach',
      'ground',
    ]);
    offers.forEach(({ timeMs }, index) => expect(events[index + 1].timeMs - timeMs).toBeGreaterThan(60_000));
  });

  it('repeat the approach at a go-around and on the next descent', () => {
    const result = replayFixes(createGoAroundScenario({ startTimeMs }).fixes, context);

    expect(getOfferedPhases(result)).toEqual(['afterTakeoff', 'approach', 'approach', 'approach', 'ground']);
    expect(getEventTypes(result)).toContain('go-around');
  });

  it('offer no approach for a descent far above an airfield', () => {
    const { fixes } = createDeparture({ startTimeMs })
      .climbTo(7000)
      .moveFor(90)
      .moveTo(EDMA)
      .moveFor(240, { altitudeFt: EDMA.elevationFt + 4000 });

    expect(getOfferedPhases(replayFixes(fixes, context))).toEqual(['afterTakeoff', 'cruise', 'ground']);
  });

  it('offer no approach for a loss of height while leaving the airfield', () => {
    const { fixes } = createDeparture({ startTimeMs })
      .climbTo(1200)
      .moveTo(getDestination(EDMA, 70, 2.6))
      .moveFor(40, { altitudeFt: EDMA.elevationFt + 950 });

    expect(getOfferedPhases(replayFixes(fixes, context))).toEqual(['afterTakeoff', 'ground']);
  });

  it('report an abandoned approach, return to cruise and offer the real approach', () => {
    const { fixes } = createDeparture({ startTimeMs })
      .climbTo(2000)
      .moveTo(EDMA, { altitudeFt: EDMA.elevationFt + 800 })
      .flyTo(EDMQ)
      .flyFullStop()
      .taxiToParking();
    const result = replayFixes(fixes, context);

    expect(getOfferedPhases(result)).toEqual(['afterTakeoff', 'approach', 'cruise', 'approach', 'ground']);
    expect(getEventTypes(result)).toContain('approach-abandoned');
    expect(result.flights).toMatchObject([{ goAroundCount: 0 }]);
  });
});
