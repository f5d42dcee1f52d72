import type { GpsFix } from '@chockmark/core/geo/fix';

import type { AppVisibility } from '@/services/appVisibility';
import type { FixListener, LocationAccess, LocationMode, LocationSource } from '@/services/locationSource';
import type { ManualClock } from './manualClock';

export interface ReplayLocationSource extends LocationSource {
  /** `requestAccess` changes `undetermined` to `granted`. */
  access: LocationAccess;
  hasBackgroundAccess: boolean;
  /** Returns the mode in effect. */
  getMode(): LocationMode;
  /** Passes `fixes` to the listener as one batch, or discards them if the mode in effect delivers none. */
  deliverFixes(fixes: readonly GpsFix[]): Promise<void>;
  /** Delivers `fixes` in batches of `batchSize`, moving the clock to the last timestamp of each batch. */
  replayFixes(fixes: readonly GpsFix[], batchSize?: number): Promise<void>;
}

/** An `initialMode` of `background` represents a headless start, which delivers fixes without `setMode`. */
export function createReplayLocationSource(
  clock: ManualClock,
  appVisibility: AppVisibility,
  initialMode: LocationMode = 'off',
): ReplayLocationSource {
  let fixListener: FixListener | null = null;
  let startedMode = initialMode;

  function limitModeToAccess(mode: LocationMode): LocationMode {
    if (source.access !== 'granted') return 'off';
    return mode === 'background' && !source.hasBackgroundAccess ? 'foreground' : mode;
  }

  const source: ReplayLocationSource = {
    access: 'granted',
    hasBackgroundAccess: true,
    getAccess: async () => source.access,
    async requestAccess() {
      if (source.access === 'undetermined') source.access = 'granted';
      return source.access;
    },
    setFixListener(listener) {
      fixListener = listener;
    },
    getMode: () => limitModeToAccess(startedMode),
    async setMode(mode) {
      startedMode = limitModeToAccess(mode);
      return startedMode;
    },
    async deliverFixes(fixes) {
      const mode = source.getMode();
      const isDelivering = mode === 'background' || (mode === 'foreground' && appVisibility.isVisible());
      if (isDelivering && fixes.length > 0) await fixListener?.(fixes);
    },
    async replayFixes(fixes, batchSize = 1) {
      for (let index = 0; index < fixes.length; index += batchSize) {
        const batch = fixes.slice(index, index + batchSize);
        clock.setNowMs(batch.at(-1)?.timestamp ?? clock.getNowMs());
        await source.deliverFixes(batch);
        clock.emitTick();
      }
    },
  };
  return source;
}
