import { getDistanceNm, getTrueBearingDeg, type Position, toRadians } from '@chockmark/core/geo/position';
import { METERS_PER_FOOT, MPS_PER_KT } from '@chockmark/core/geo/units';
import { getQuantile } from '@chockmark/core/statistics';
import { MS_PER_HOUR } from '@chockmark/core/time/units';
import type { TrackPoint } from '@chockmark/core/tracks/trackPoints';

export interface TrackSample extends TrackPoint {
  altitudeFt: number | null;
  speedKt: number;
  courseDeg: number;
}

export interface HeightSample extends TrackSample {
  /** Above the runway. */
  heightFt: number;
}

/** Nothing is interpolated across a longer interval. Slow loggers write a point every 10 s. */
export const MAX_POINT_SPACING_MS = 12_000;
/** Motion is derived over this time to either side, which averages out the jitter of timestamps. */
const HALF_WINDOW_MS = 3000;

export function createTrackSamples(points: readonly TrackPoint[]): TrackSample[] {
  let [beforeIndex, afterIndex] = [0, 0];
  return points.map((point) => {
    const { timestamp, altitudeM, speedMps } = point;
    while ((points[beforeIndex + 1]?.timestamp ?? Infinity) <= timestamp - HALF_WINDOW_MS) beforeIndex++;
    while (
      afterIndex < points.length - 1 &&
      (points[afterIndex]?.timestamp ?? 0) < timestamp + HALF_WINDOW_MS
    )
      afterIndex++;
    const [before = point, after = point] = [points[beforeIndex], points[afterIndex]];
    const derivedKt =
      (getDistanceNm(before, after) * MS_PER_HOUR) / (after.timestamp - before.timestamp || 1);
    return {
      ...point,
      altitudeFt: altitudeM === null ? null : altitudeM / METERS_PER_FOOT,
      // Android reports a missing speed as 0.
      speedKt: speedMps ? speedMps / MPS_PER_KT : derivedKt,
      courseDeg: getTrueBearingDeg(before, after),
    };
  });
}

/** Returns how far `position` lies ahead and to the right of an aircraft at `origin` on `courseDeg`. */
export function getCourseOffset(
  origin: Position,
  courseDeg: number,
  position: Position,
): { alongNm: number; acrossNm: number } {
  const angle = toRadians(getTrueBearingDeg(origin, position) - courseDeg);
  const distanceNm = getDistanceNm(origin, position);
  return { alongNm: distanceNm * Math.cos(angle), acrossNm: distanceNm * Math.sin(angle) };
}

/** Both bounds are inclusive. */
export function selectPeriod<Point extends TrackPoint>(
  points: readonly Point[],
  startMs: number,
  endMs: number,
): Point[] {
  return points.filter(({ timestamp }) => timestamp >= startMs && timestamp <= endMs);
}

/** Returns the items after the last one that fails `predicate`. */
export function selectTrailing<Item>(items: readonly Item[], predicate: (item: Item) => boolean): Item[] {
  return items.slice(items.map(predicate).lastIndexOf(false) + 1);
}

/** Omits samples without an altitude, and all of them if `runwayAltitudeFt` is null. */
export function addHeights(samples: readonly TrackSample[], runwayAltitudeFt: number | null): HeightSample[] {
  return samples.flatMap((sample) =>
    sample.altitudeFt === null || runwayAltitudeFt === null
      ? []
      : { ...sample, heightFt: sample.altitudeFt - runwayAltitudeFt },
  );
}

/** Returns null if `values` is empty. */
export function findQuantile(values: readonly number[], fraction: number): number | null {
  return values.length > 0 ? getQuantile(values, fraction) : null;
}
