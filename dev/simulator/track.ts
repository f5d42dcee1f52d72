import type { GpsFix } from '@chockmark/core/geo/fix';
import { MS_PER_SECOND } from '@chockmark/core/time/units';

export interface Track {
  name: string;
  /** Not empty. Timestamps are milliseconds since the first fix, in ascending order. */
  fixes: GpsFix[];
}

/** Augsburg (EDMA), where the aircraft stands until a track is loaded. */
const DEFAULT_PARKING_FIX = { lat: 48.4253, lon: 10.9317, altitudeM: 462 };

export function createTrack(name: string, fixes: readonly GpsFix[]): Track {
  const sortedFixes = [...fixes].sort((first, second) => first.timestamp - second.timestamp);
  const firstTimestamp = sortedFixes[0]?.timestamp;
  if (firstTimestamp === undefined) throw new RangeError(`fixes of track ${name} must not be empty`);
  return { name, fixes: sortedFixes.map((fix) => ({ ...fix, timestamp: fix.timestamp - firstTimestamp })) };
}

export function getTrackDurationMs(track: Track | null): number {
  return track?.fixes.at(-1)?.timestamp ?? 0;
}

export function getNextWholeSecondMs(timeMs: number): number {
  return (Math.floor(timeMs / MS_PER_SECOND) + 1) * MS_PER_SECOND;
}

/** Returns one fix for each whole second in (`fromMs`, `toMs`]. */
function createStationaryFixes(parkingFix: GpsFix | undefined, fromMs: number, toMs: number): GpsFix[] {
  const { lat, lon, altitudeM } = parkingFix ?? DEFAULT_PARKING_FIX;
  const fixes: GpsFix[] = [];
  for (let timestamp = getNextWholeSecondMs(fromMs); timestamp <= toMs; timestamp += MS_PER_SECOND) {
    fixes.push({ lat, lon, altitudeM, speedMps: 0, courseDegTrue: null, hAccM: 4, vAccM: 6, timestamp });
  }
  return fixes;
}

/**
 * Returns the fixes in (`fromMs`, `toMs`] when `track` starts at `trackStartMs`. Before that, or if
 * it is null, the aircraft stands at the track's first position, and afterwards at its last.
 */
export function selectFixes(
  track: Track | null,
  trackStartMs: number | null,
  fromMs: number,
  toMs: number,
): GpsFix[] {
  if (track === null || trackStartMs === null) return createStationaryFixes(track?.fixes[0], fromMs, toMs);
  const trackEndMs = trackStartMs + getTrackDurationMs(track);
  return [
    ...createStationaryFixes(track.fixes[0], fromMs, Math.min(toMs, trackStartMs - 1)),
    ...track.fixes
      .filter(({ timestamp }) => trackStartMs + timestamp > fromMs && trackStartMs + timestamp <= toMs)
      .map((fix) => ({ ...fix, timestamp: trackStartMs + fix.timestamp })),
    ...createStationaryFixes(track.fixes.at(-1), Math.max(fromMs, trackEndMs), toMs),
  ];
}
