import { MS_PER_HOUR } from '@chockmark/core/time/units';
import type { BackendOptions } from '@chockmark/dev/backend/startFakeBackend';
import type { RateLimitName } from '@chockmark/server/limits/rateLimits';

/** Returns options that lower each of `limitNames` to two per hour. */
export function createLowLimitOptions(...limitNames: RateLimitName[]): BackendOptions {
  const rateLimits = Object.fromEntries(
    limitNames.map((name) => [name, { maxCount: 2, windowMs: MS_PER_HOUR }]),
  );
  return { rateLimits };
}
