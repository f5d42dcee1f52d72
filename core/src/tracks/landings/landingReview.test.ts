import type { Airfield } from '@chockmark/core/airfields/airfield';
import type { GpsFix } from '@chockmark/core/geo/fix';
import { decodeTrackPoints, encodeTrackPoints } from '@chockmark/core/tracks/trackPoints';
import { AIRCRAFT_PERFORMANCE } from '@chockmark/test/scenarios/aircraftPerformance';
import { degradeFixes } from '@chockmark/test/scenarios/degradeFixes';
import type { Scenario } from '@chockmark/test/scenarios/flightBuilder';
import { EDMA } from '@chockmark/test/scenarios/scenarioAirfields';
import { createCrossCountryScenario, createDeparture } from '@chockmark/test/scenarios/scenarios';
import fc from 'fast-check';

import { reviewLandings } from './landingReview';

const START_MS = Date.UTC(2026, 4, 2, 9);
/** The generated final descends 150 ft at 350 ft per 38 s, and then 50 ft at 130 ft per 14 s. */
const SINK_RATE_FPM = 554;

function createCircuits(options = {}) {
  return createDeparture({ startTimeMs: START_MS, ...options })
    .flyCircuit()
    .flyTouchAndGo()
    .flyCircuit()
    .flyGoAround()
    .flyCircuit()
    .flyFullStop()
    .taxiToParking()
    .buildScenario();
}

function reviewScenario({ events, fixes }: Scenario) {
  return reviewLandings(
    events.map(({ type, timeMs }) => ({
      type,
      time: new Date(timeMs).toISOString(),
      ident: 'EDMA',
      needsReview: false,
    })),
    decodeTrackPoints(encodeTrackPoints(fixes)),
    () => ({ ...EDMA, runway: { designator: '07L/25R' } }) as Airfield,
  );
}

/** Reviews the last landing after `editFix`, which receives the seconds to touchdown, has changed its fixes. */
function reviewLastLanding(editFix: (fix: GpsFix, remainingS: number) => GpsFix | []) {
  const scenario = createCircuits();
  const touchdownMs = scenario.events.at(-1)!.timeMs;
  const fixes = scenario.fixes.flatMap((fix) => editFix(fix, (touchdownMs - fix.timestamp) / 1000));
  return reviewScenario({ ...scenario, fixes }).at(-1)!;
}

function expectNear(actual: number | null | undefined, expected: number, tolerance: number) {
  expect(Math.abs((actual ?? Infinity) - expected)).toBeLessThanOrEqual(tolerance);
}

it('measures the generated height, speed and sink rate for any aircraft, runway and wind', () => {
  const { microlight, trainer, twin } = AIRCRAFT_PERFORMANCE;
  const options = fc.record({
    aircraft: fc.constantFrom(microlight, trainer, twin),
    runwayCourseDeg: fc.nat(359),
    headwindKt: fc.nat(12),
  });
  fc.assert(
    fc.property(options, (flightOptions) => {
      const reviews = reviewScenario(createCircuits(flightOptions));
      expect(reviews.map(({ eventIndex }) => eventIndex)).toEqual([1, 2, 3]);
      for (const { circuitHeightFt, final } of reviews) {
        expectNear(circuitHeightFt, 1000, 1);
        expectNear(
          final?.groundSpeedKt,
          flightOptions.aircraft.approachSpeedKt - flightOptions.headwindKt,
          0.2,
        );
        expectNear(final?.sinkRateFpm, SINK_RATE_FPM, 3);
      }
    }),
    { numRuns: 10 },
  );
});

it.each([1, 5])('stays close with a noisy, offset receiver without speeds, every %d s', (intervalS) => {
  const scenario = createCircuits();
  const fixes = degradeFixes(scenario.fixes, {
    seed: 7,
    intervalS,
    altitudeOffsetM: 47,
    reportsSpeed: false,
  });
  for (const { circuitHeightFt, final } of reviewScenario({ ...scenario, fixes })) {
    expectNear(circuitHeightFt, 1000, 45);
    expectNear(final?.groundSpeedKt, 65, 2);
    expectNear(final?.sinkRateFpm, SINK_RATE_FPM, 60);
  }
});

it.each([
  [74, '07'],
  [250, '25'],
  [160, null],
])('names the runway of a final course of %d°', (runwayCourseDeg, expectedNumber) => {
  expect(reviewScenario(createCircuits({ runwayCourseDeg }))[0]?.runwayNumber).toBe(expectedNumber);
});

it('ends the profile of a go-around at its height and distance from the touchdown', () => {
  const [touchAndGo, goAround] = reviewScenario(createCircuits());
  expect(touchAndGo?.profile[0]).toEqual({ distanceNm: 0, heightFt: 0 });
  expectNear(goAround?.profile[0]?.heightFt, 150, 1);
  expectNear(goAround?.profile[0]?.distanceNm, 0.32, 0.03);
});

it.each([-40, 120])('finds the touchdown of a landing time that was typed %d s off', (errorS) => {
  const scenario = createCircuits();
  const touchdownMs = scenario.events.at(-1)!.timeMs;
  scenario.events.at(-1)!.timeMs += errorS * 1000;
  const { path, final } = reviewScenario(scenario).at(-1)!;
  expectNear(path?.endPoint.timestamp, touchdownMs, 6000);
  expectNear(final?.sinkRateFpm, SINK_RATE_FPM, 3);
});

describe('a figure that the fixes cannot support is left out', () => {
  it('after a straight-in approach', () => {
    expect(reviewScenario(createCrossCountryScenario({ startTimeMs: START_MS }))).toMatchObject([
      { circuitHeightFt: null, final: { groundSpeedKt: expect.closeTo(65, 0) } },
    ]);
  });

  it('without altitudes', () => {
    expect(reviewLastLanding((fix) => ({ ...fix, altitudeM: null }))).toMatchObject({
      runwayNumber: '07',
      circuitHeightFt: null,
      final: null,
      profile: [],
    });
  });

  it('with a gap or an altitude jump on final', () => {
    const reviews = [
      reviewLastLanding((fix, remainingS) => (remainingS > 12 && remainingS < 28 ? [] : fix)),
      reviewLastLanding((fix, remainingS) => (remainingS === 20 ? { ...fix, altitudeM: 600 } : fix)),
    ];
    for (const review of reviews)
      expect(review).toMatchObject({ circuitHeightFt: expect.closeTo(1000, 0), final: null });
  });

  it('if the landing lies in a gap', () => {
    expect(reviewLastLanding((fix, remainingS) => (Math.abs(remainingS) < 100 ? [] : fix)).path).toBeNull();
  });
});
