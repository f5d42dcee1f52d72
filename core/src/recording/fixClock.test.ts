import { MS_PER_DAY, MS_PER_HOUR } from '@chockmark/core/time/units';
import { SCENARIO_CONTEXT, startReplay } from '@chockmark/test/scenarios/detectionResults';
import { EDMA, EDMQ } from '@chockmark/test/scenarios/scenarioAirfields';
import { createParkedAircraft, flyLeg } from '@chockmark/test/scenarios/scenarios';

import { formatTimer, getFlightTimerBounds } from './legTimers';
import { replayFixes } from './replayFixes';

const startTimeMs = Date.parse('2026-05-02T10:00:00Z');
const { fixes } = flyLeg(flyLeg(createParkedAircraft({ startTimeMs }), EDMQ, 600), EDMA);
const HOLD_INDEX = 100;
const CRUISE_INDEX = 440;

const detectFlights = (input) => replayFixes(input, SCENARIO_CONTEXT).flights;
const EXPECTED_FLIGHTS = detectFlights(fixes);

function shiftFixes(offsetMs, startIndex, count = Infinity) {
  return fixes.map((fix, index) =>
    index >= startIndex && index < startIndex + count ? { ...fix, timestamp: fix.timestamp + offsetMs } : fix,
  );
}

describe.each([-MS_PER_DAY, -2 * MS_PER_HOUR, 5 * MS_PER_HOUR, MS_PER_DAY])(
  'an error of %d ms',
  (offsetMs) => {
    it.each([0, HOLD_INDEX, CRUISE_INDEX])('in two fixes from index %d changes nothing', (startIndex) => {
      const getTimes = ({ blockOff, blockOn, landingCount, reviewReasons }) => [
        blockOff.slice(0, 16),
        blockOn.slice(0, 16),
        landingCount,
        reviewReasons,
      ];

      expect(detectFlights(shiftFixes(offsetMs, startIndex, 2)).map(getTimes)).toEqual(
        EXPECTED_FLIGHTS.map(getTimes),
      );
    });

    it('that begins in flight marks that leg, and dates the next one by the new clock', () => {
      const [firstFlight, secondFlight] = detectFlights(shiftFixes(offsetMs, CRUISE_INDEX));

      expect(firstFlight).toEqual({ ...EXPECTED_FLIGHTS[0], reviewReasons: ['clock-changed'] });
      expect(Date.parse(secondFlight.takeOff) - Date.parse(EXPECTED_FLIGHTS[1].takeOff)).toBe(offsetMs);
      expect(secondFlight.reviewReasons).toEqual([]);
    });

    it('that begins at the holding point loses no flight, and marks the first', () => {
      expect(detectFlights(shiftFixes(offsetMs, HOLD_INDEX))).toMatchObject([
        { landingCount: 1, reviewReasons: [expect.any(String)] },
        { landingCount: 1, reviewReasons: [] },
      ]);
    });

    it('of the system clock alone leaves the timers running, and is reported once', () => {
      const replay = startReplay(fixes.slice(0, CRUISE_INDEX - 10));
      for (const fix of fixes.slice(CRUISE_INDEX - 10, CRUISE_INDEX))
        replay.applyAction({ type: 'fixes', fixes: [fix] }, fix.timestamp + offsetMs);

      expect(
        formatTimer(getFlightTimerBounds(replay.recording), fixes[CRUISE_INDEX].timestamp + offsetMs),
      ).toBe('0:05');
      expect(replay.events.filter(({ type }) => type === 'clock-changed')).toMatchObject([
        { shiftMs: offsetMs },
      ]);
    });
  },
);

it.each([{ lat: NaN }, { lat: 0, lon: 0 }, { timestamp: 1e18 }, { hAccM: NaN }])(
  'ignores fixes with %j',
  (changes) => {
    const invalidFixes = fixes.slice(CRUISE_INDEX, CRUISE_INDEX + 10).map((fix) => ({ ...fix, ...changes }));

    expect(
      detectFlights([...fixes.slice(0, CRUISE_INDEX), ...invalidFixes, ...fixes.slice(CRUISE_INDEX)]),
    ).toEqual(EXPECTED_FLIGHTS);
  },
);

it('ignores an earlier minute that is delivered again', () => {
  expect(
    detectFlights([...fixes.slice(0, CRUISE_INDEX), ...fixes.slice(120, 180), ...fixes.slice(CRUISE_INDEX)]),
  ).toEqual(EXPECTED_FLIGHTS);
});
