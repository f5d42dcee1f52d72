import type { DetectionContext } from '@chockmark/core/detection/transition';
import type { GpsFix } from '@chockmark/core/geo/fix';
import { MS_PER_MINUTE } from '@chockmark/core/time/units';

import { getLegs } from './legs';
import { createRecordingCore } from './recordingCore';
import { type RecordingResult, reduceRecording } from './recordingReducer';

/** After this time without fixes, what was seen may belong to another flight. */
const OBSERVATION_TIMEOUT_MS = 15 * MS_PER_MINUTE;

/** Follows the fixes that a screen receives without a recording, in memory, so that a recording can continue from them. */
export class UnrecordedFlightObserver {
  private result: RecordingResult | null = null;
  private lastDeliveryMs = -Infinity;

  addFixes(fixes: readonly GpsFix[], systemTimeMs: number, context: DetectionContext): void {
    const result = this.getCurrentResult(systemTimeMs) ?? {
      recording: createRecordingCore(),
      events: [],
      trackPoints: [],
    };
    const next = reduceRecording(result.recording, { type: 'fixes', fixes, systemTimeMs }, context);
    result.recording = next.recording;
    result.trackPoints.push(...next.trackPoints);
    // The lift-off starts the tank timer, and only the newest of the later prompts is still due.
    for (const event of next.events)
      result.events = event.type === 'lift-off' ? [event] : [...result.events.slice(0, 1), event];
    this.result = next.recording.isStopped ? null : result;
    this.lastDeliveryMs = systemTimeMs;
  }

  /** Returns what has been seen, or null if it contains no flight. */
  findFlight(systemTimeMs: number): RecordingResult | null {
    const result = this.getCurrentResult(systemTimeMs);
    return result && getLegs(result.recording).flownLegs.length > 0 ? result : null;
  }

  discardFixes(): void {
    this.result = null;
  }

  private getCurrentResult(systemTimeMs: number): RecordingResult | null {
    return Math.abs(systemTimeMs - this.lastDeliveryMs) <= OBSERVATION_TIMEOUT_MS ? this.result : null;
  }
}
