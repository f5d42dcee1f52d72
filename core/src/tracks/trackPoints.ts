import type { GpsFix } from '@chockmark/core/geo/fix';

/** One sample of a stored track. */
export type TrackPoint = Pick<GpsFix, 'timestamp' | 'lat' | 'lon' | 'altitudeM'>;

/** Five decimal places resolve about 1 m. */
const COORDINATE_DECIMALS = 5;

/** The terminator exposes a line that an interrupted append cut short. */
const LINE_PATTERN = /^(\d+),(-?\d+\.\d+),(-?\d+\.\d+),(-?\d+)?;$/;

/** Encodes `points` as lines of `timestamp,lat,lon,altitudeM;`. Results can be appended to one file. */
export function encodeTrackPoints(points: readonly TrackPoint[]): Uint8Array {
  const lines = points.map(({ timestamp, lat, lon, altitudeM }) => {
    const cells = [
      Math.round(timestamp),
      lat.toFixed(COORDINATE_DECIMALS),
      lon.toFixed(COORDINATE_DECIMALS),
      altitudeM === null ? '' : Math.round(altitudeM),
    ];
    return `\n${cells.join(',')};`;
  });
  return new TextEncoder().encode(lines.join(''));
}

/** Skips damaged lines, and points that a repeated append wrote a second time. */
export function decodeTrackPoints(bytes: Uint8Array): TrackPoint[] {
  const points: TrackPoint[] = [];
  for (const line of new TextDecoder().decode(bytes).split('\n')) {
    const [, timestamp, lat, lon, altitudeM] = LINE_PATTERN.exec(line) ?? [];
    if (timestamp === undefined || Number(timestamp) <= (points.at(-1)?.timestamp ?? -1)) continue;
    points.push({
      timestamp: Number(timestamp),
      lat: Number(lat),
      lon: Number(lon),
      altitudeM: altitudeM === undefined ? null : Number(altitudeM),
    });
  }
  return points;
}
