import { type Position, toRadians } from '@chockmark/core/geo/position';
import { METERS_PER_FOOT, METERS_PER_NM } from '@chockmark/core/geo/units';
import { PROFILE_LENGTH_NM, type ProfilePoint } from '@chockmark/core/tracks/landings/approachFigures';
import { getCourseOffset } from '@chockmark/core/tracks/landings/trackSamples';

import { CHART_PADDING, type ChartPosition, type ChartSize, fitToChart } from './trackGeometry';

const GLIDE_PATH_FT_PER_NM = (Math.tan(toRadians(3)) * METERS_PER_NM) / METERS_PER_FOOT;

/** A 3° line that ends at the touchdown. */
export const GLIDE_PATH: readonly ProfilePoint[] = [0, PROFILE_LENGTH_NM].map((distanceNm) => ({
  distanceNm,
  heightFt: distanceNm * GLIDE_PATH_FT_PER_NM,
}));

/** Fits `positions` into the chart, turned so that `finalCourseDeg` points to the right. */
export function createCircuitProjection(
  positions: readonly Position[],
  origin: Position,
  finalCourseDeg: number,
  size: ChartSize,
): (position: Position) => ChartPosition {
  return fitToChart(positions, size, (position) => {
    const { alongNm, acrossNm } = getCourseOffset(origin, finalCourseDeg, position);
    return { x: alongNm, y: acrossNm };
  });
}

/** Maps the distance to x, with the touchdown at the right, and the height to y. */
export function createProfileProjection(
  points: readonly ProfilePoint[],
  { width, height }: ChartSize,
): (point: ProfilePoint) => ChartPosition {
  const maxHeightFt = [...GLIDE_PATH, ...points].reduce(
    (highest, { heightFt }) => Math.max(highest, heightFt),
    0,
  );
  return ({ distanceNm, heightFt }) => ({
    x: width - CHART_PADDING - (distanceNm / PROFILE_LENGTH_NM) * (width - 2 * CHART_PADDING),
    y: height - CHART_PADDING - (heightFt / maxHeightFt) * (height - 2 * CHART_PADDING),
  });
}
