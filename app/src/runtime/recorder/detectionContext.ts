import { resolveDetectionSettings } from '@chockmark/core/detection/detectionSettings';
import type { DetectionContext } from '@chockmark/core/detection/transition';

import type { BaseRuntime } from '@/runtime/baseRuntime';
import { selectSettings } from '@/storage/settingsRepository';
import { logServiceFailure } from '@/utils/errors';

/** Waits for the airfield table. If it cannot be loaded, detection continues with every airfield unlisted. */
export async function loadDetectionContext({ airfields, database }: BaseRuntime): Promise<DetectionContext> {
  await airfields
    .loadIndex()
    .catch((error: unknown) => logServiceFailure('AirfieldCatalog.loadIndex', error));
  return {
    findNearestAirfields: airfields.getIndex()?.findNearest ?? (() => []),
    settings: resolveDetectionSettings(selectSettings(database.store.getState()).detectionOverrides),
  };
}
