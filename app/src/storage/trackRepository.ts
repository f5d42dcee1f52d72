import { decodeTrackPoints, encodeTrackPoints, type TrackPoint } from '@chockmark/core/tracks/trackPoints';

import { TRACK_DIRECTORY } from '@/constants/storageKeys';
import type { AppServices } from '@/services/appServices';

/** Returns null if `trackPath` is null or its file is missing. */
export async function readTrack(
  { fileStore }: Pick<AppServices, 'fileStore'>,
  trackPath: string | null,
): Promise<TrackPoint[] | null> {
  const bytes = trackPath === null ? null : await fileStore.readFile(trackPath);
  return bytes && decodeTrackPoints(bytes);
}

/**
 * Writes `points` to a new file and returns its path, or null if there are none. A file that an
 * entry refers to is never changed: write a new one, commit the entry, and remove the old one in a cleanup.
 */
export async function createTrackFile(
  { fileStore, createId }: Pick<AppServices, 'fileStore' | 'createId'>,
  points: readonly TrackPoint[],
): Promise<string | null> {
  if (points.length === 0) return null;
  const trackPath = `${TRACK_DIRECTORY}/${createId()}.track`;
  await fileStore.writeFile(trackPath, encodeTrackPoints(points));
  return trackPath;
}
