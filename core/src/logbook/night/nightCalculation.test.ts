import { getDestination } from '@chockmark/core/geo/position';
import { getDayValues, getNightValues } from '@chockmark/core/logbook/logbookDetailsValues';
import {
  AIRFIELD_POSITIONS,
  createDuskCircuits,
  createTestFlight,
} from '@chockmark/test/logbook/testFlights';
import fc from 'fast-check';

import { applyNightCalculation } from './nightCalculation';
import { isNight } from './sun';

const { EDDM, ENTC } = AIRFIELD_POSITIONS;

function calculateNight(flight, trackPoints = null) {
  return getNightValues(applyNightCalculation(flight, trackPoints));
}

function createLocalFlight(position, blockOff, blockOn, fields = {}) {
  return createTestFlight({ depPosition: position, arrPosition: position, blockOff, blockOn, ...fields });
}

describe('applyNightCalculation', () => {
  it('splits time and landings at the end of civil twilight', () => {
    const flight = applyNightCalculation(createDuskCircuits(), null);
    expect(getNightValues(flight)).toMatchObject({ minutes: 48, takeOffCount: 1, landingCount: 2 });
    expect(getDayValues(flight)).toEqual({ takeOffCount: 2, landingCount: 1 });
  });

  it('counts only the landing later than one hour after sunset for FAA recency', () => {
    expect(calculateNight(createDuskCircuits())).toMatchObject({ faaTakeOffCount: 0, faaFullStopCount: 1 });
  });

  it('finds no night in polar day', () => {
    const flight = createLocalFlight(ENTC, '2026-06-21T22:00:00Z', '2026-06-21T23:00:00Z');
    expect(calculateNight(flight)).toMatchObject({ minutes: 0, landingCount: 0 });
  });

  it('ends the twilight of a day without sunrise', () => {
    expect(
      calculateNight(createLocalFlight(ENTC, '2026-12-21T12:00:00Z', '2026-12-21T13:30:00Z')).minutes,
    ).toBe(37);
  });

  it.each([
    ['clock times', { blockOff: null, takeOff: null }],
    ['an arrival position', { arrPosition: null }],
  ])('resets every value to unknown without %s', (_description, fields) => {
    const flight = { ...applyNightCalculation(createDuskCircuits(), null), ...fields };
    expect(new Set(Object.values(calculateNight(flight)))).toEqual(new Set([null]));
  });

  it('follows the track: dusk is 8 minutes later 2° further west', () => {
    const trackPoints = ['16:45', '17:02'].map((time) => ({
      timestamp: Date.parse(`2026-10-17T${time}Z`),
      lat: EDDM.lat,
      lon: EDDM.lon - 2,
    }));
    expect(calculateNight(createDuskCircuits(), trackPoints).minutes).toBe(40);
  });

  it('takes the short way across the antimeridian', () => {
    const flight = createLocalFlight(
      { lat: -17, lon: 179, elevationFt: 0 },
      '2026-10-17T00:00:00Z',
      '2026-10-17T01:00:00Z',
      {
        arrPosition: { lat: -17, lon: -179, elevationFt: 0 },
      },
    );
    expect(calculateNight(flight).minutes).toBe(0);
  });

  it('counts every landing of a manual entry in full darkness, and the last as a full stop', () => {
    const flight = createLocalFlight(EDDM, '2026-10-17T19:00:00Z', '2026-10-17T20:00:00Z', {
      landingCount: 5,
    });
    expect(calculateNight(flight)).toEqual({
      minutes: 60,
      takeOffCount: 5,
      landingCount: 5,
      fullStopCount: 1,
      faaTakeOffCount: 5,
      faaFullStopCount: 1,
    });
  });

  it('counts only the last landing of a manual entry across dusk', () => {
    expect(calculateNight(createDuskCircuits({ events: [] }))).toMatchObject({
      takeOffCount: 0,
      landingCount: 1,
    });
  });

  it('does not infer a night landing from a block-on time just after dusk', () => {
    const flight = createLocalFlight(EDDM, '2026-10-17T16:00:00Z', '2026-10-17T16:57:00Z');
    expect(calculateNight(flight)).toMatchObject({ minutes: 5, landingCount: 0 });
  });

  it('ignores recorded events outside corrected times', () => {
    expect(calculateNight(createDuskCircuits({ landing: '2026-10-17T16:50:00Z' })).landingCount).toBe(0);
  });

  it('equals a minute-by-minute evaluation on any route', () => {
    const positions = fc.record({
      lat: fc.integer({ min: -85, max: 85 }),
      lon: fc.integer({ min: -180, max: 180 }),
    });
    fc.assert(
      fc.property(
        positions,
        fc.nat(359),
        fc.nat(9),
        fc.nat(525_600),
        fc.nat(600),
        (origin, bearingDeg, nmPerMinute, startMinute, minuteCount) => {
          const getTimestamp = (minute) => Date.UTC(2026, 0, 1) + (startMinute + minute) * 60_000;
          const getPosition = (minute) => ({
            ...getDestination(origin, bearingDeg, minute * nmPerMinute),
            elevationFt: 0,
          });
          const [blockOff, blockOn] = [0, minuteCount].map((minute) =>
            new Date(getTimestamp(minute)).toISOString(),
          );
          const flight = createLocalFlight(getPosition(0), blockOff, blockOn, {
            arrPosition: getPosition(minuteCount),
          });
          const midpoints = Array.from({ length: minuteCount }, (_, index) => index + 0.5);
          const expected = midpoints.filter((minute) =>
            isNight(getTimestamp(minute), getPosition(minute)),
          ).length;
          expect(calculateNight(flight).minutes).toBe(expected);
        },
      ),
    );
  });
});
