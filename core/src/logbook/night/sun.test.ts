import { AIRFIELD_POSITIONS } from '@chockmark/test/logbook/testFlights';
import fc from 'fast-check';
import { getTimes } from 'suncalc';

import { isFaaRecencyNight, isNight } from './sun';

const TOLERANCE_MS = 10_000;

function evaluateAround(predicate, timestamp, position) {
  return [predicate(timestamp - TOLERANCE_MS, position), predicate(timestamp + TOLERANCE_MS, position)];
}

describe('night boundaries', () => {
  it.each([
    ['EDDM', '2026-10-17T16:51:52Z', '2026-10-17T17:20:17Z'],
    ['KPAE', '2026-03-15T02:44:16Z', '2026-03-15T03:13:24Z'],
  ])('agree with reference times at %s', (ident, dusk, hourAfterSunset) => {
    const position = AIRFIELD_POSITIONS[ident];
    expect(evaluateAround(isNight, Date.parse(dusk), position)).toEqual([false, true]);
    expect(evaluateAround(isFaaRecencyNight, Date.parse(hourAfterSunset), position)).toEqual([false, true]);
  });

  it("agree with suncalc's times of dawn, dusk and sunrise", () => {
    const positions = fc.record({
      lat: fc.integer({ min: -52, max: 52 }),
      lon: fc.integer({ min: -180, max: 180 }),
    });
    fc.assert(
      fc.property(positions, fc.nat(3650), (position, dayIndex) => {
        const { dawn, dusk, sunrise } = getTimes(
          new Date(Date.UTC(2020, 0, dayIndex)),
          position.lat,
          position.lon,
        );
        expect(evaluateAround(isNight, Number(dawn), position)).toEqual([true, false]);
        expect(evaluateAround(isNight, Number(dusk), position)).toEqual([false, true]);
        expect(evaluateAround(isFaaRecencyNight, Number(sunrise) - 3_600_000, position)).toEqual([
          true,
          false,
        ]);
      }),
    );
  });
});
