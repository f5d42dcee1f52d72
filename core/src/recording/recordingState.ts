import { type Aircraft, aircraftSchema } from '@chockmark/core/aircraft/aircraft';
import { CHECKLIST_PHASES } from '@chockmark/core/checklists/checklist';
import { createDetectorState, detectorStateSchema } from '@chockmark/core/detection/detectorState';
import { detectedFlightSchema } from '@chockmark/core/logbook/flight';
import { tankTimerSchema } from '@chockmark/core/timer/tankTimer';
import { z } from 'zod';

/** A checklist that came up automatically. */
const checklistPromptSchema = z.object({
  title: z.string(),
  timeMs: z.number(),
  /** The checklist that it replaced, if that had unchecked items. */
  unfinished: z.object({ title: z.string(), uncheckedCount: z.int() }).nullable(),
});
export type ChecklistPrompt = z.infer<typeof checklistPromptSchema>;

const checklistProgressSchema = z.object({
  position: z.object({ checklistId: z.string().nullable(), phase: z.enum(CHECKLIST_PHASES) }),
  /** True if the pilot chose `position` during the current circuit. */
  isSelectedByPilot: z.boolean(),
  /** By checklist id. `sinceMs` is the time of the first checkmark. */
  checkmarks: z.record(z.string(), z.object({ sinceMs: z.number(), itemIds: z.array(z.string()) })),
  /** What the pilot had left unchecked in the current checklist when its checkmarks were cleared. */
  uncheckedCountBeforeReset: z.int().nullable(),
  prompt: checklistPromptSchema.nullable(),
});
export type ChecklistProgress = z.infer<typeof checklistProgressSchema>;

const closedLegSchema = z.object({
  legNumber: z.int(),
  flight: detectedFlightSchema,
  /** Start of the movement that last reopened a leg. */
  reopenedMs: z.number().nullable(),
});
export type ClosedLeg = z.infer<typeof closedLegSchema>;

const loggedLegSchema = z.object({
  legNumber: z.int(),
  /** The whole leg as detected when it was logged. A difference from the stored entry is the pilot's edit. */
  flight: detectedFlightSchema,
  entry: z.object({ id: z.string(), date: z.iso.date() }),
  /** Non-null if `entry` covers only the part of the leg after `earlierFlight`. */
  split: z.object({ earlierFlight: detectedFlightSchema, blockOffMs: z.number().nullable() }).nullable(),
});
export type LoggedLeg = z.infer<typeof loggedLegSchema>;

const automaticStopReasonSchema = z.enum(['parked', 'left-by-road', 'expired']);
export type AutomaticStopReason = z.infer<typeof automaticStopReasonSchema>;

/** Everything from "Start flight" to the end of recording, which can span several legs. */
export const recordingStateSchema = z.object({
  id: z.string().min(1),
  startMs: z.number(),
  /** Replaces the stored aircraft if that is deleted during the recording. */
  aircraft: aircraftSchema,
  detector: detectorStateSchema,
  progress: checklistProgressSchema,
  tankTimer: tankTimerSchema.nullable(),
  /** The timer of the closed leg, which resumes if the leg reopens. */
  suspendedTankTimer: tankTimerSchema.nullable(),
  reopenedMs: closedLegSchema.shape.reopenedMs,
  /** A leg stays here until the transaction that writes its entry. */
  unloggedLegs: z.array(closedLegSchema),
  loggedLeg: loggedLegSchema.nullable(),
  stopReason: automaticStopReasonSchema.nullable(),
});
export type RecordingState = z.infer<typeof recordingStateSchema>;

export function createRecordingState(id: string, aircraft: Aircraft, startMs: number): RecordingState {
  return {
    id,
    startMs,
    aircraft: { ...aircraft, notes: '' },
    detector: createDetectorState(),
    progress: {
      position: { checklistId: null, phase: 'preflight-walkaround' },
      isSelectedByPilot: false,
      checkmarks: {},
      uncheckedCountBeforeReset: null,
      prompt: null,
    },
    tankTimer: null,
    suspendedTankTimer: null,
    reopenedMs: null,
    unloggedLegs: [],
    loggedLeg: null,
    stopReason: null,
  };
}
