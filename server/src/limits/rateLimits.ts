import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@chockmark/core/time/units';

/** A client is a network, so its limits must fit a whole club on one Wi-Fi. */
export const DEFAULT_RATE_LIMITS = {
  uploadsPerClient: { maxCount: 120, windowMs: MS_PER_MINUTE },
  sharesPerClient: { maxCount: 100, windowMs: MS_PER_DAY },
  sharesOverall: { maxCount: 2000, windowMs: MS_PER_HOUR },
  unknownCodesPerClient: { maxCount: 20, windowMs: 10 * MS_PER_MINUTE },
  mailPerClient: { maxCount: 200, windowMs: MS_PER_DAY },
  /** Restricts one client to 5 % of `mailOverall`. */
  hourlyMailPerClient: { maxCount: 50, windowMs: MS_PER_HOUR },
  /** Restricts one client to half of `mailPerRecipient`. */
  mailPerClientAndRecipient: { maxCount: 75, windowMs: MS_PER_DAY },
  mailPerRecipient: { maxCount: 150, windowMs: MS_PER_DAY },
  mailOverall: { maxCount: 1000, windowMs: MS_PER_HOUR },
};
export type RateLimits = typeof DEFAULT_RATE_LIMITS;
export type RateLimitName = keyof RateLimits;
