import type { GpsFix } from '@chockmark/core/geo/fix';

/** Only `granted` delivers fixes that detection can use. */
export type LocationAccess = 'undetermined' | 'denied' | 'approximate' | 'services-disabled' | 'granted';

/** `foreground` delivers fixes while the app is visible; `background` also while it is not. */
export type LocationMode = 'off' | 'foreground' | 'background';

/** The operating system may suspend the app once the returned promise settles. */
export type FixListener = (fixes: readonly GpsFix[]) => Promise<void>;

export interface LocationSource {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's permission prompt, unless the pilot has already answered it for good. */
  requestAccess(): Promise<LocationAccess>;
  /** Sets the single receiver of fixes. A headless start delivers fixes without a call to `setMode`. */
  setFixListener(listener: FixListener): void;
  /**
   * Switches to `mode`, with at most one system source active, and returns the mode in effect:
   * `foreground` if background updates are unavailable, and `off` without access. Calls are
   * applied in order, repeating the current mode is harmless, and none rejects.
   */
  setMode(mode: LocationMode): Promise<LocationMode>;
}
