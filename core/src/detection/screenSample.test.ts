import { getDestination } from '@chockmark/core/geo/position';
import { METERS_PER_FOOT } from '@chockmark/core/geo/units';
import { replayFixes } from '@chockmark/core/recording/replayFixes';
import { getEventTypes, SCENARIO_CONTEXT, startReplay } from '@chockmark/test/scenarios/detectionResults';
import { FlightBuilder } from '@chockmark/test/scenarios/flightBuilder';
import { EDMA, EDMQ } from '@chockmark/test/scenarios/scenarioAirfields';
import { createCrossCountryScenario } from '@chockmark/test/scenarios/scenarios';

const startTimeMs = Date.parse('2026-05-02T10:00:00Z');
const { fixes } = createCrossCountryScenario({ startTimeMs });
const CRUISE_INDEX = 500;

function injectFault(durationS, getChanges) {
  return fixes.map((fix, index) =>
    index >= CRUISE_INDEX && index < CRUISE_INDEX + durationS
      ? { ...fix, ...getChanges(index - CRUISE_INDEX) }
      : fix,
  );
}

describe('a receiver fault in cruise', () => {
  const { lat, lon } = fixes[CRUISE_INDEX];
  const spoofedFix = {
    lat: EDMQ.lat,
    lon: EDMQ.lon,
    altitudeM: EDMQ.elevationFt * METERS_PER_FOOT,
    speedMps: 0,
  };

  it.each([
    ['freezes the position', 150, { lat, lon, speedMps: 0 }],
    ['shows an airfield 17 nm away', 60, spoofedFix],
    ['shows an airfield 17 nm away', 600, spoofedFix],
  ])('that %s for %d s causes no landing and stays out of the track', (_, durationS, changes) => {
    const replay = startReplay(injectFault(durationS, () => changes));
    const [{ flight, trackPoints }, ...otherFlights] = replay.endRecording();

    expect([getEventTypes(flight), otherFlights]).toEqual([['take-off', 'full-stop'], []]);
    expect(getEventTypes(replay).filter((type) => type === 'full-stop')).toHaveLength(1);
    expect(flight.distanceNm).toBeCloseTo(44, 0);
    expect(trackPoints.filter((point) => point.lat === EDMQ.lat)).toEqual([]);
  });

  it('that drifts like a taxiing aircraft is corrected once the aircraft reappears further on', () => {
    const faultyFixes = injectFault(200, (elapsedS) => ({
      ...getDestination({ lat, lon }, 0, (6 * elapsedS) / 3600),
      speedMps: 3,
    }));

    expect(replayFixes(faultyFixes, SCENARIO_CONTEXT).flights).toMatchObject([
      { landingCount: 1, reviewReasons: ['recording-gap'] },
    ]);
  });
});

it.each([1, 4])(
  'logs nothing for a parked receiver that jumps to 305 kt and 1,900 ft, with a fix every %d s',
  (intervalS) => {
    const track = new FlightBuilder({ startTimeMs, departure: EDMA })
      .stopFor(200)
      .moveFor(4, { speedKt: 305 })
      .moveFor(6)
      .moveFor(30, { speedKt: 20, altitudeFt: EDMA.elevationFt + 1900, courseDeg: 200 })
      .moveTo(EDMA, { speedKt: 200, altitudeFt: EDMA.elevationFt })
      .stopFor(300);
    const remainingFixes = track.fixes.filter((_, index) => index % intervalS === 0);

    expect(replayFixes(remainingFixes, SCENARIO_CONTEXT).flights).toEqual([]);
  },
);
