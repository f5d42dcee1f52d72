import { convertTrueToMagnetic, getDeclinationDeg, MAGNETIC_MODEL } from './declination';

describe('getDeclinationDeg', () => {
  // Published by NOAA as test values of WMM2025, for the epoch 2025.0.
  it.each([
    [89, -121, 28_000, -99.77],
    [82, 87, 54_000, 54.89],
    [43, 93, 65_000, 0.5],
    [-59, -8, 39_000, -15.75],
  ])('at %d, %d and %d m is %d°', (lat, lon, altitudeM, expectedDeg) => {
    expect(getDeclinationDeg({ lat, lon }, altitudeM, Date.UTC(2025, 0, 1))).toBeCloseTo(expectedDeg, 2);
  });

  it('follows the secular variation', () => {
    // NOAA gives a drift of 0.88° per year at this point.
    expect(getDeclinationDeg({ lat: 82, lon: 87 }, 54_000, Date.UTC(2026, 0, 1))).toBeCloseTo(
      54.89 + 0.88,
      1,
    );
  });

  it('names the bundled model', () => {
    expect(MAGNETIC_MODEL).toEqual({ name: 'WMM2025', lastValidYear: 2029 });
  });
});

it.each([
  [90, 15, 75],
  [90, -14, 104],
  [2, 4, 358],
  [355, -10, 5],
])('converts %d° true with a declination of %d° to %d° magnetic', (trueDeg, declinationDeg, expectedDeg) => {
  expect(convertTrueToMagnetic(trueDeg, declinationDeg)).toBe(expectedDeg);
});
