import type { DetectedFlight } from '@chockmark/core/logbook/flight';
import type { TrackPoint } from '@chockmark/core/tracks/trackPoints';

/** Returns the `points` within the block times of `flight`, or else within its other known times. */
export function trimTrack(points: readonly TrackPoint[], flight: DetectedFlight): TrackPoint[] {
  const { blockOff, blockOn, events, unobservedInterval } = flight;
  const timesMs = [
    blockOff ?? unobservedInterval?.end,
    blockOn ?? unobservedInterval?.start,
    ...events.map(({ time }) => time),
  ].flatMap((time) => (time ? [Date.parse(time)] : []));
  const startMs = Math.min(...timesMs);
  const endMs = Math.max(...timesMs);
  return points.filter(({ timestamp }) => timestamp >= startMs && timestamp <= endMs);
}
