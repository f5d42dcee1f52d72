import { MS_PER_MINUTE } from '@chockmark/core/time/units';
import { z } from 'zod';

import type { MigrationStep } from './migrationStep';

const timerSchema = z.object({ startMs: z.number(), acknowledgedMs: z.number() }).nullable();

const recordingSchema = z.looseObject({
  progress: z.object({
    position: z.object({ checklistId: z.string().nullable(), phase: z.string() }),
    isSelectedByPilot: z.boolean(),
    checkmarks: z.record(z.string(), z.object({ itemIds: z.array(z.string()) })),
    prompt: z.unknown(),
  }),
  tankTimer: timerSchema,
  suspendedTankTimer: timerSchema,
});

const timerSettingsSchema = z
  .object({ timerMode: z.string(), timerIntervalMinutes: z.int().positive(), firstSwitchMinutes: z.int() })
  .catch({ timerMode: 'interval', timerIntervalMinutes: 30, firstSwitchMinutes: 15 });

/** Keeps the time of the next reminder. */
function migrateTimer(timer: z.infer<typeof timerSchema>, storedSettings: unknown): unknown {
  if (!timer) return null;
  const { timerMode, timerIntervalMinutes, firstSwitchMinutes } = timerSettingsSchema.parse(storedSettings);
  const { startMs, acknowledgedMs } = timer;
  const intervalMs = timerIntervalMinutes * MS_PER_MINUTE;
  const firstDelayMs = timerMode === 'alternating' ? firstSwitchMinutes * MS_PER_MINUTE : intervalMs;
  const elapsedMs = acknowledgedMs - startMs - firstDelayMs;
  return {
    startMs,
    lastSwitch:
      elapsedMs < 0 ? null : { timeMs: acknowledgedMs, delayMs: elapsedMs % intervalMs, intervalMs },
  };
}

/** Moves the open checklist and checkmarks of a running recording into the runner, and converts its tank timer. */
export const convertCockpitState: MigrationStep<z.infer<typeof recordingSchema>> = {
  formatVersion: 2,
  documentKind: 'run',
  schema: recordingSchema,
  migrateRecord(recording, { documents }) {
    const { position, isSelectedByPilot, checkmarks, prompt } = recording.progress;
    const settings = documents.get('settings')?.[0];
    const marks = Object.fromEntries(
      Object.entries(checkmarks).map(([checklistId, { itemIds }]) => [
        checklistId,
        { checked: itemIds, read: [] },
      ]),
    );
    return [
      {
        ...recording,
        progress: {
          runner: { ...position, openCount: 0, marks, recalledItems: [], undoSteps: [] },
          isSelectedByPilot,
          offeredPhases: isSelectedByPilot ? [] : [position.phase],
          standby: null,
          prompt,
          isFinalDeferred: false,
          lastCallDueMs: null,
          lastCallItems: [],
        },
        tankTimer: migrateTimer(recording.tankTimer, settings),
        suspendedTankTimer: migrateTimer(recording.suspendedTankTimer, settings),
      },
    ];
  },
};
