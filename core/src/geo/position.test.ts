import fc from 'fast-check';

import { getAngleDifferenceDeg, getDestination, getDistanceNm, getTrueBearingDeg } from './position';

const createNumberArbitrary = (min: number, max: number) => fc.double({ min, max, noNaN: true });

it('measures one degree of longitude at the equator as 60 nm across the antimeridian', () => {
  const [west, east] = [
    { lat: 0, lon: 179.5 },
    { lat: 0, lon: -179.5 },
  ];
  expect(getDistanceNm(west, east)).toBeCloseTo(60.04, 2);
  expect(getTrueBearingDeg(west, east)).toBeCloseTo(90);
});

it('recovers the bearing and distance that produced a destination', () => {
  const origin = fc.record({ lat: createNumberArbitrary(-85, 85), lon: createNumberArbitrary(-180, 180) });
  fc.assert(
    fc.property(
      origin,
      createNumberArbitrary(0, 360),
      createNumberArbitrary(0.01, 3000),
      (from, bearingDeg, distanceNm) => {
        const to = getDestination(from, bearingDeg, distanceNm);
        expect(getDistanceNm(from, to)).toBeCloseTo(distanceNm, 4);
        expect(getAngleDifferenceDeg(bearingDeg, getTrueBearingDeg(from, to))).toBeCloseTo(0, 3);
      },
    ),
  );
});
