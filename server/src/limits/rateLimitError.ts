import { MS_PER_HOUR, MS_PER_MINUTE } from '@chockmark/core/time/units';
import { ApiError } from '@chockmark/server/http/apiError';

import type { RateLimitName } from './rateLimits';

const REASONS: Record<RateLimitName, string> = {
  uploadsPerClient: 'Too many requests came from your network.',
  sharesPerClient: 'Too many checklists were shared from your network.',
  sharesOverall: 'Too many checklists are being shared right now.',
  unknownCodesPerClient: 'Too many wrong codes were tried from your network.',
  mailPerClient: 'Too many logs were sent from your network.',
  mailPerRecipient: 'Too many logs were sent to this address.',
  mailOverall: 'Too many logs are being sent right now.',
};

export function createRateLimitError(limitName: RateLimitName, retryAfterMs: number): ApiError {
  const message = `${REASONS[limitName]} Try again ${formatDelay(retryAfterMs)}.`;
  return new ApiError('rate_limited', message, { retryAfterMs });
}

const relativeTimeFormat = new Intl.RelativeTimeFormat('en');

function formatDelay(delayMs: number): string {
  return delayMs > MS_PER_HOUR
    ? relativeTimeFormat.format(Math.ceil(delayMs / MS_PER_HOUR), 'hour')
    : relativeTimeFormat.format(Math.ceil(delayMs / MS_PER_MINUTE), 'minute');
}
