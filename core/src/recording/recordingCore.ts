import { createDetectorState, detectorStateSchema } from '@chockmark/core/detection/detectorState';
import { z } from 'zod';

import { fixClockSchema, INITIAL_FIX_CLOCK } from './fixClock';

/** The fields of a recording that its reducer changes. Their times are timeline times. */
export const recordingCoreSchema = z.object({
  clock: fixClockSchema,
  detector: detectorStateSchema,
  lastTrackPointMs: z.number(),
  /** The timeout of the automatic stop starts no earlier. */
  idleStartMs: z.number(),
  /** True after the automatic stop. */
  isStopped: z.boolean(),
});
export type RecordingCore = z.infer<typeof recordingCoreSchema>;

export function createRecordingCore(): RecordingCore {
  return {
    clock: INITIAL_FIX_CLOCK,
    detector: createDetectorState(),
    lastTrackPointMs: 0,
    idleStartMs: 0,
    isStopped: false,
  };
}
