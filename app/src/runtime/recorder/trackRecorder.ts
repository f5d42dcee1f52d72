import { type GpsFix, isFixAccurate } from '@chockmark/core/geo/fix';
import { decodeTrackPoints, encodeTrackPoints, type TrackPoint } from '@chockmark/core/tracks/trackPoints';

import type { FileStore } from '@/services/fileStore';
import { logServiceFailure } from '@/utils/errors';

/** Separate from the flights' tracks, because a recording is untrimmed and must not be backed up or exported. */
const RECORDING_DIRECTORY = 'recordings';
const POINT_INTERVAL_MS = 5000;
/** Every third checkpoint appends, which keeps both kinds of write together below one per 10 s. */
const MIN_APPEND_POINT_COUNT = 8;

function getRecordingPath(recordingId: string): string {
  return `${RECORDING_DIRECTORY}/${recordingId}.track`;
}

/** Thins the fixes of a recording and appends them to a file. No method rejects, because a flight needs no track. */
export class TrackRecorder {
  private unwrittenPoints: TrackPoint[] = [];
  private lastIntervalIndex = -Infinity;

  constructor(private readonly fileStore: FileStore) {}

  /** Keeps the first accurate fix of each interval, so the result does not depend on batch boundaries. */
  addFixes(fixes: readonly GpsFix[]): void {
    for (const fix of fixes) {
      const intervalIndex = Math.floor(fix.timestamp / POINT_INTERVAL_MS);
      if (!(intervalIndex > this.lastIntervalIndex && isFixAccurate(fix))) continue;
      this.lastIntervalIndex = intervalIndex;
      this.unwrittenPoints.push(fix);
    }
  }

  /** After a failure, the points stay in memory for the next call. Calls must not overlap. */
  async flushPointsIfDue(recordingId: string): Promise<void> {
    const points = this.unwrittenPoints.slice();
    if (points.length < MIN_APPEND_POINT_COUNT) return;
    try {
      await this.fileStore.appendFile(getRecordingPath(recordingId), encodeTrackPoints(points));
      this.unwrittenPoints.splice(0, points.length);
    } catch (error) {
      logServiceFailure('FileStore.appendFile', error);
    }
  }

  async readPoints(recordingId: string): Promise<TrackPoint[]> {
    try {
      const bytes = await this.fileStore.readFile(getRecordingPath(recordingId));
      return [...(bytes ? decodeTrackPoints(bytes) : []), ...this.unwrittenPoints];
    } catch (error) {
      logServiceFailure('FileStore.readFile', error);
      return [];
    }
  }

  discardUnwrittenPoints(): void {
    this.unwrittenPoints = [];
    this.lastIntervalIndex = -Infinity;
  }

  /** Removes the file of every recording except `activeRecordingId`. */
  async removeRecordings(activeRecordingId: string | undefined): Promise<void> {
    const activePath = activeRecordingId && getRecordingPath(activeRecordingId);
    try {
      for (const path of await this.fileStore.listFiles(RECORDING_DIRECTORY)) {
        if (path !== activePath) await this.fileStore.removeFile(path);
      }
    } catch (error) {
      logServiceFailure('FileStore.removeFile', error);
    }
  }
}
