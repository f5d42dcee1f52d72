import { CHECKLIST_PHASES } from '@chockmark/core/checklists/checklist';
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

/** The fields of the recording that the pilot's actions and the prompt events change. */
export const cockpitStateSchema = z.object({
  progress: checklistProgressSchema,
  tankTimer: tankTimerSchema.nullable(),
  /** The timer of the closed leg, which resumes if the leg reopens. */
  suspendedTankTimer: tankTimerSchema.nullable(),
});
export type CockpitState = z.infer<typeof cockpitStateSchema>;

export function createCockpitState(): CockpitState {
  return {
    progress: {
      position: { checklistId: null, phase: 'preflight-walkaround' },
      isSelectedByPilot: false,
      checkmarks: {},
      uncheckedCountBeforeReset: null,
      prompt: null,
    },
    tankTimer: null,
    suspendedTankTimer: null,
  };
}
