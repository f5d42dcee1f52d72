import type { GpsFix } from '@chockmark/core/geo/fix';
import { MS_PER_MINUTE } from '@chockmark/core/time/units';

/** One sample of a stored track. */
export interface TrackPoint extends Pick<GpsFix, 'timestamp' | 'lat' | 'lon' | 'altitudeM'> {
  /** The receiver's own measurement, which is more exact than a speed derived from positions. */
  speedMps?: number | null;
}

/** Five decimal places resolve about 1 m. */
const COORDINATE_DECIMALS = 5;

/** The terminator exposes a line that an interrupted append cut short. */
const LINE_PATTERN = /^(\d+),(-?\d+\.\d+),(-?\d+\.\d+),(-?[\d.]+)?(?:,([\d.]+))?;$/;

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Encodes `points` as lines of `timestamp,lat,lon,altitudeM[,speedMps];`. Results can be appended to one file. */
export function encodeTrackPoints(points: readonly TrackPoint[]): Uint8Array {
  const lines = points.map(({ timestamp, lat, lon, altitudeM, speedMps }) => {
    const cells = [
      Math.round(timestamp),
      lat.toFixed(COORDINATE_DECIMALS),
      lon.toFixed(COORDINATE_DECIMALS),
      altitudeM === null ? '' : roundToTenth(altitudeM),
    ];
    if (typeof speedMps === 'number' && speedMps >= 0) cells.push(roundToTenth(speedMps));
    return `\n${cells.join(',')};`;
  });
  return new TextEncoder().encode(lines.join(''));
}

/** Skips damaged lines, and points that a repeated append wrote a second time. */
export function decodeTrackPoints(bytes: Uint8Array): TrackPoint[] {
  const points: TrackPoint[] = [];
  for (const line of new TextDecoder().decode(bytes).split('\n')) {
    const [, timestamp, lat, lon, altitudeM, speedMps] = LINE_PATTERN.exec(line) ?? [];
    if (timestamp === undefined || Number(timestamp) <= (points.at(-1)?.timestamp ?? -1)) continue;
    points.push({
      timestamp: Number(timestamp),
      lat: Number(lat),
      lon: Number(lon),
      altitudeM: altitudeM === undefined ? null : Number(altitudeM),
      ...(speedMps !== undefined && { speedMps: Number(speedMps) }),
    });
  }
  return points;
}

/** A longer interval between two points is a gap in the recording, across which no line is drawn. */
const MAX_POINT_INTERVAL_MS = 2 * MS_PER_MINUTE;

/** Splits chronological `points` at each gap in the recording. */
export function splitTrackSegments<Point extends TrackPoint>(points: readonly Point[]): Point[][] {
  const segments: Point[][] = [];
  for (const [index, point] of points.entries()) {
    if (point.timestamp - (points[index - 1]?.timestamp ?? -Infinity) > MAX_POINT_INTERVAL_MS)
      segments.push([]);
    segments.at(-1)?.push(point);
  }
  return segments;
}

/** Returns `points` with those `otherPoints` that lie before, after or between its segments. */
export function fillTrackGaps(
  points: readonly TrackPoint[],
  otherPoints: readonly TrackPoint[],
): TrackPoint[] {
  const segments = splitTrackSegments(points);
  const isInGap = ({ timestamp }: TrackPoint): boolean =>
    segments.every(
      (segment) => timestamp < (segment[0]?.timestamp ?? 0) || timestamp > (segment.at(-1)?.timestamp ?? 0),
    );
  return [...points, ...otherPoints.filter(isInGap)].sort(
    (first, second) => first.timestamp - second.timestamp,
  );
}
