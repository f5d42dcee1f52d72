import fc from 'fast-check';

import { createMotionEstimator } from './motionEstimator';
import { getAngleDifferenceDeg, getDestination } from './position';
import { MPS_PER_KT } from './units';

/** Returns the last estimate of a straight track whose fixes report `reportedValues`. */
function estimateTrack({ speedKt = 100, courseDeg = 90, intervalS = 1 }, reportedValues = {}) {
  const fixes = Array.from({ length: 6 }, (_, index) => ({
    ...getDestination({ lat: 48, lon: 11 }, courseDeg, (speedKt * index * intervalS) / 3600),
    timestamp: index * intervalS * 1000,
    altitudeM: 900,
    speedMps: null,
    courseDegTrue: null,
    hAccM: 5,
    vAccM: 8,
    ...reportedValues,
  }));
  return fixes.map(createMotionEstimator()).at(-1)!;
}

it.each([{}, { speedMps: 0 }])('derives speed and course of fixes that report %j', (reportedValues) => {
  const trackArbitrary = fc.record({
    speedKt: fc.integer({ min: 20, max: 300 }),
    courseDeg: fc.nat(359),
    intervalS: fc.integer({ min: 1, max: 15 }),
  });
  fc.assert(
    fc.property(trackArbitrary, (track) => {
      const { speedMps, courseDegTrue } = estimateTrack(track, reportedValues);
      expect(speedMps! / MPS_PER_KT).toBeCloseTo(track.speedKt, 1);
      expect(getAngleDifferenceDeg(track.courseDeg, courseDegTrue!)).toBeCloseTo(0, 0);
    }),
  );
});

it('keeps reported values, except a course of 0 that the positions contradict', () => {
  expect(estimateTrack({}, { speedMps: 40, courseDegTrue: 120 })).toMatchObject({
    speedMps: 40,
    courseDegTrue: 120,
  });
  expect(estimateTrack({ courseDeg: 3 }, { speedMps: 51, courseDegTrue: 0 }).courseDegTrue).toBe(0);
  expect(estimateTrack({}, { speedMps: 51, courseDegTrue: 0 }).courseDegTrue).toBeCloseTo(90, 0);
});

it('reports a standstill for a drift within the accuracy', () => {
  expect(estimateTrack({ speedKt: 2 })).toMatchObject({ speedMps: 0, courseDegTrue: null });
});

it('derives nothing across a gap or from inaccurate fixes', () => {
  expect(estimateTrack({ intervalS: 60 }).speedMps).toBeNull();
  expect(estimateTrack({}, { hAccM: 200 }).speedMps).toBeNull();
});
