import { decodeTrackPoints, encodeTrackPoints, type TrackPoint } from '@chockmark/core/tracks/trackPoints';

import type { FileStore } from '@/services/fileStore';
import { logServiceFailure } from '@/utils/errors';

/** Separate from the flights' tracks, because a recording is untrimmed and must not be backed up or exported. */
const RECORDING_DIRECTORY = 'recordings';
/** Every third checkpoint appends, which keeps both kinds of write together below one per 10 s. */
const MIN_APPEND_DURATION_MS = 35_000;

function getRecordingPath(recordingId: string): string {
  return `${RECORDING_DIRECTORY}/${recordingId}.track`;
}

/** Appends the track points of a recording to a file. No method rejects, because a flight needs no track. */
export class TrackRecorder {
  private unwrittenPoints: TrackPoint[] = [];

  constructor(private readonly fileStore: FileStore) {}

  addPoints(points: readonly TrackPoint[]): void {
    this.unwrittenPoints = this.unwrittenPoints.concat(points);
  }

  /** After a failure, the points stay in memory for the next call. Calls must not overlap. */
  async flushPointsIfDue(recordingId: string): Promise<void> {
    const points = this.unwrittenPoints.slice();
    if ((points.at(-1)?.timestamp ?? 0) - (points[0]?.timestamp ?? 0) < MIN_APPEND_DURATION_MS) return;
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
