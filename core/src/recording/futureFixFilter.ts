import type { GpsFix } from '@chockmark/core/geo/fix';
import { MS_PER_MINUTE } from '@chockmark/core/time/units';

const MAX_LEAD_MS = MS_PER_MINUTE;

/** Drops an isolated fix with a future timestamp, which would expire the recording or outdate all later fixes. */
export class FutureFixFilter {
  private previousTimestamp = -Infinity;

  /**
   * `referenceMs` is the latest time known to have passed. A later fix is accepted if it continues
   * the preceding one, because the system clock may be behind GPS time.
   */
  filterFixes(sortedFixes: readonly GpsFix[], referenceMs: number): GpsFix[] {
    return sortedFixes.filter(({ timestamp }) => {
      const intervalMs = timestamp - this.previousTimestamp;
      this.previousTimestamp = timestamp;
      return timestamp <= referenceMs + MAX_LEAD_MS || (intervalMs > 0 && intervalMs <= MAX_LEAD_MS);
    });
  }
}
