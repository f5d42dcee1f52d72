import { resolveDetectionSettings } from '@chockmark/core/detection/detectionSettings';

import { selectSequence } from '@/features/flight/store/runSelectors';
import type { RunState } from '@/features/flight/store/runState';
import type { BaseRuntime } from '@/runtime/baseRuntime';
import { logServiceFailure } from '@/services/logServiceFailure';
import { selectSettings } from '@/storage/settingsRepository';
import type { RunContext } from './runReducer';

/** Waits for the airfield table. If it cannot be loaded, detection continues with every airfield unlisted. */
export async function loadRunContext(
  { airfields, database }: BaseRuntime,
  run: RunState,
): Promise<RunContext> {
  await airfields
    .loadIndex()
    .catch((error: unknown) => logServiceFailure('AirfieldCatalog.loadIndex', error));
  return {
    findNearestAirfields: airfields.getIndex()?.findNearest ?? (() => []),
    settings: resolveDetectionSettings(selectSettings(database.store.getState()).detectionOverrides),
    getSequence: () => selectSequence(database.store.getState(), run),
  };
}
