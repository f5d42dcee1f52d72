import { replayFixes } from '@chockmark/core/detection/replayFixes';
import type { DetectionContext } from '@chockmark/core/detection/transition';
import type { GpsFix } from '@chockmark/core/geo/fix';
import type { DetectedFlight } from '@chockmark/core/logbook/flight';
import type { ReportProgress } from '@chockmark/core/progress';
import type { TrackPoint } from '@chockmark/core/tracks/trackPoints';

import { trimTrack } from './recordedTrack';

export interface TrackedFlight {
  flight: DetectedFlight;
  trackPoints: TrackPoint[];
}

/** Returns every flight in the `fixes` of a track file, which may span days. */
export async function detectFlights(
  fixes: readonly GpsFix[],
  context: DetectionContext,
  reportProgress?: ReportProgress,
): Promise<TrackedFlight[]> {
  await reportProgress?.(0);
  return replayFixes(fixes, context).flights.map((flight) => ({
    flight,
    trackPoints: trimTrack(fixes, flight),
  }));
}
