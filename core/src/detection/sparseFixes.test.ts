import { replayFixes } from '@chockmark/core/recording/replayFixes';
import { degradeFixes } from '@chockmark/test/scenarios/degradeFixes';
import { getTimeErrorS, SCENARIO_CONTEXT } from '@chockmark/test/scenarios/detectionResults';
import { EDMA, EDMQ } from '@chockmark/test/scenarios/scenarioAirfields';
import { createDeparture, createParkedAircraft } from '@chockmark/test/scenarios/scenarios';

const startTimeMs = Date.parse('2026-05-02T10:00:00Z');

const replaySparsely = (fixes, intervalS) =>
  replayFixes(degradeFixes(fixes, { seed: 1, intervalS }), SCENARIO_CONTEXT).flights;

it.each([16, 20])('logs a flight with its block times at one fix per %d s', (intervalS) => {
  const { fixes, blockOffMs, blockOnMs } = createDeparture({ startTimeMs })
    .flyTo(EDMQ)
    .flyFullStop()
    .taxiToParking()
    .buildScenario();
  const flights = replaySparsely(fixes, intervalS);

  expect(flights).toMatchObject([{ depIdent: 'EDMA', arrIdent: 'EDMQ', landingCount: 1 }]);
  expect(getTimeErrorS(flights[0].blockOff, blockOffMs)).toBeLessThan(30);
  expect(getTimeErrorS(flights[0].blockOn, blockOnMs)).toBeLessThan(30);
});

it('logs no flight for a parked receiver that drifts 1,900 ft up and back within 70 s', () => {
  const { fixes } = createParkedAircraft({ startTimeMs })
    .stopFor(300)
    .moveFor(8, { speedKt: 90, courseDeg: 70 })
    .moveFor(30, { altitudeFt: EDMA.elevationFt + 1900 })
    .moveTo(EDMA, { altitudeFt: EDMA.elevationFt })
    .stopFor(300);

  expect(replaySparsely(fixes, 7)).toEqual([]);
});

it('counts the landing of a track that ends on the runway before the speed has dropped', () => {
  const { fixes } = createDeparture({ startTimeMs })
    .flyTo(EDMQ)
    .moveFor(17, { altitudeFt: EDMQ.elevationFt })
    .moveFor(12, { speedKt: 58 });

  expect(replaySparsely(fixes, 5)).toMatchObject([{ arrIdent: 'EDMQ', landingCount: 1 }]);
});
