import type { DetectionContext } from '@chockmark/core/detection/transition';
import type { GpsFix } from '@chockmark/core/geo/fix';
import type { DetectedFlight } from '@chockmark/core/logbook/flight';
import { forEachInBatches, type ReportProgress } from '@chockmark/core/progress';
import type { TrackPoint } from '@chockmark/core/tracks/trackPoints';

import { getLegs } from './legs';
import type { PromptEvent } from './promptEvents';
import { selectLegTrack, trimTrack } from './recordedTrack';
import { createRecordingCore } from './recordingCore';
import { type RecordingAction, reduceRecording } from './recordingReducer';

export interface TrackedFlight {
  flight: DetectedFlight;
  trackPoints: TrackPoint[];
}

export interface ReplayResult {
  flights: DetectedFlight[];
  events: PromptEvent[];
  /** The time of the automatic stop, or null. */
  stoppedAtMs: number | null;
}

const TICK_INTERVAL_MS = 10_000;
/** Covers the longest adjustable duration that a tick can complete. */
const MAX_TICK_COUNT = 64;

/** One recording in memory, on a system clock that follows the fixes. */
export class Replay {
  recording = createRecordingCore();
  readonly events: PromptEvent[] = [];
  private readonly trackPoints: TrackPoint[] = [];
  private systemTimeMs = 0;

  constructor(private readonly context: DetectionContext) {}

  applyAction(action: RecordingAction, systemTimeMs = this.systemTimeMs): void {
    const result = reduceRecording(this.recording, { ...action, systemTimeMs }, this.context);
    this.systemTimeMs = systemTimeMs;
    this.recording = result.recording;
    this.events.push(...result.events);
    this.trackPoints.push(...result.trackPoints);
  }

  /** Applies the clock ticks since the previous fix, and then `fix`. */
  addFix(fix: GpsFix): void {
    if (!Number.isFinite(fix.timestamp)) return;
    for (
      let count = 0;
      count < MAX_TICK_COUNT && this.systemTimeMs + TICK_INTERVAL_MS < fix.timestamp;
      count++
    )
      this.applyAction({ type: 'tick' }, this.systemTimeMs + TICK_INTERVAL_MS);
    this.applyAction({ type: 'fixes', fixes: [fix] }, fix.timestamp);
  }

  endRecording(systemTimeMs = this.systemTimeMs): TrackedFlight[] {
    this.applyAction({ type: 'end' }, systemTimeMs);
    return getLegs(this.recording).flownLegs.map((leg) => ({
      flight: leg.flight,
      trackPoints: trimTrack(selectLegTrack(this.trackPoints, leg), leg.flight),
    }));
  }
}

/** Records `fixes` from "Start flight" before the first to "End flight" after the last, or to the automatic stop. */
export function replayFixes(fixes: readonly GpsFix[], context: DetectionContext): ReplayResult {
  const replay = new Replay(context);
  const stoppingFix = fixes.find((fix) => {
    replay.addFix(fix);
    return replay.recording.isStopped;
  });
  const events = replay.events.slice();
  const flights = replay.endRecording().map(({ flight }) => flight);
  return { flights, events, stoppedAtMs: stoppingFix?.timestamp ?? null };
}

/** Returns every flight in the `fixes` of a track file. A new recording follows each automatic stop. */
export async function detectFlights(
  fixes: readonly GpsFix[],
  context: DetectionContext,
  reportProgress?: ReportProgress,
): Promise<TrackedFlight[]> {
  const flights: TrackedFlight[] = [];
  let replay = new Replay(context);
  await forEachInBatches(fixes, reportProgress, (fix) => {
    replay.addFix(fix);
    if (!replay.recording.isStopped) return;
    flights.push(...replay.endRecording());
    replay = new Replay(context);
  });
  return [...flights, ...replay.endRecording()];
}
