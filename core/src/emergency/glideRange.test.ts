import { isNearestBeyondGlide } from './glideRange';

function createValues(fields) {
  const { altitudeFt = 3100, distanceNm = 6.6, elevationsFt = [1312], groundSpeedKt = 76 } = fields;
  return {
    isAccurate: true,
    magneticTrackDeg: null,
    altitudeFt,
    groundSpeedKt,
    nearestAirfields: elevationsFt.map((elevationFt) => ({ airfield: { elevationFt }, distanceNm })),
  };
}

// The range is (altitude - elevation) x ratio / 6,076.1 ft per nm.
it.each([
  { altitudeFt: 3100, elevationsFt: [1312], glideRatio: 9, rangeNm: 2.648 },
  { altitudeFt: 6076, elevationsFt: [0], glideRatio: 10, rangeNm: 10 },
  { altitudeFt: 9500, elevationsFt: [5885, 100], glideRatio: 12.5, rangeNm: 7.437 },
  { altitudeFt: 7000, elevationsFt: [null, 5400, 5000], glideRatio: 9, rangeNm: 2.962 },
  { altitudeFt: 3000, elevationsFt: [null], glideRatio: 9, rangeNm: 4.444 },
])('gives a still-air range of $rangeNm nm from $altitudeFt ft', ({ glideRatio, rangeNm, ...fields }) => {
  expect(isNearestBeyondGlide(createValues({ ...fields, distanceNm: rangeNm - 0.002 }), glideRatio)).toBe(
    false,
  );
  expect(isNearestBeyondGlide(createValues({ ...fields, distanceNm: rangeNm + 0.002 }), glideRatio)).toBe(
    true,
  );
});

it('warns below the elevation of the airfield, and at a low ground speed in a headwind', () => {
  expect(isNearestBeyondGlide(createValues({ altitudeFt: 1000 }), 9)).toBe(true);
  expect(isNearestBeyondGlide(createValues({ groundSpeedKt: 15 }), 9)).toBe(true);
});

it('does not warn on the ground, or without a ratio, an altitude or an airfield', () => {
  expect(isNearestBeyondGlide(createValues({ altitudeFt: 1320, groundSpeedKt: 0 }), 9)).toBe(false);
  expect(isNearestBeyondGlide(createValues({}), null)).toBe(false);
  expect(isNearestBeyondGlide(createValues({ altitudeFt: null }), 9)).toBe(false);
  expect(isNearestBeyondGlide(createValues({ elevationsFt: [] }), 9)).toBe(false);
});
