import { MAX_TAXI_SPEED_KT } from '@chockmark/core/detection/motion';
import { MIN_SAMPLE_INTERVAL_MS } from '@chockmark/core/detection/normalizeFix';
import { isReachable } from '@chockmark/core/detection/screenSample';
import { type GpsFix, isFixAccurate } from '@chockmark/core/geo/fix';
import type { DetectedFlight } from '@chockmark/core/logbook/flight';
import type { TrackPoint } from '@chockmark/core/tracks/trackPoints';

import type { Leg } from './legs';
import type { RecordingCore } from './recordingCore';

const POINT_INTERVAL_MS = 5000;
/** The review of a landing needs every fix below 500 ft. The height is looked up only every few seconds. */
const RUNWAY_POINT_INTERVAL_MS = 1000;
const MAX_RUNWAY_POINT_HEIGHT_FT = 700;

/** Returns true for the first usable fix of each interval. `recording` has already processed `fix`. */
export function isTrackPointDue({ detector, lastTrackPointMs }: RecordingCore, fix: GpsFix): boolean {
  const { airborne, samples, roadTravel } = detector;
  const sample = samples.at(-1);
  if (!sample || fix.timestamp - sample.timeMs >= MIN_SAMPLE_INTERVAL_MS) return false;
  if (!airborne && roadTravel === 'ongoing') return false;
  const isNearRunway = airborne
    ? (airborne.heightFt ?? Infinity) <= MAX_RUNWAY_POINT_HEIGHT_FT
    : sample.speedKt > MAX_TAXI_SPEED_KT;
  const intervalMs = isNearRunway ? RUNWAY_POINT_INTERVAL_MS : POINT_INTERVAL_MS;
  return (
    Math.floor(fix.timestamp / intervalMs) > Math.floor(lastTrackPointMs / intervalMs) &&
    isFixAccurate(fix) &&
    isReachable(sample, { ...fix, timeMs: fix.timestamp })
  );
}

/** Returns the recording's `points` from the start of `leg` on, converted from timeline time to its clock. */
export function selectLegTrack(
  points: readonly TrackPoint[],
  { trackStartMs, timeOffsetMs }: Leg,
): TrackPoint[] {
  return points
    .filter(({ timestamp }) => timestamp >= trackStartMs)
    .map((point) => ({ ...point, timestamp: point.timestamp - timeOffsetMs }));
}

/** Returns the `points` within the block times of `flight`. Without a block-on, they end at its last known time. */
export function trimTrack(points: readonly TrackPoint[], flight: DetectedFlight): TrackPoint[] {
  const { blockOff, blockOn, events, unobservedInterval } = flight;
  const times = [blockOn ?? unobservedInterval?.start, ...events.map(({ time }) => time)];
  const endMs = Math.max(...times.flatMap((time) => (time ? Date.parse(time) : [])));
  const startMs = blockOff ? Date.parse(blockOff) : -Infinity;
  return points.filter(({ timestamp }) => timestamp >= startMs && timestamp <= endMs);
}
