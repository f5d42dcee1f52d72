import type { ErrorCode } from '@chockmark/core/api/errorResponse';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@chockmark/core/time/units';
import { ApiError } from '@chockmark/server/http/apiError';

import type { RateLimitName } from './rateLimits';

/** The app marks a mail as failed after a 429, so a limit that other pilots' ordinary use can exhaust is a 503. */
const LIMIT_ERRORS: Record<RateLimitName, [code: ErrorCode, reason: string]> = {
  uploadsPerClient: ['server_busy', 'Too many requests came from your network.'],
  sharesPerClient: ['rate_limited', 'Too many checklists were shared from your network.'],
  sharesOverall: ['server_busy', 'Too many checklists are being shared right now.'],
  unknownCodesPerClient: ['rate_limited', 'Too many wrong codes were tried from your network.'],
  mailPerClient: ['rate_limited', 'Too many logs were sent from your network.'],
  hourlyMailPerClient: ['mail_deferred', 'Your network has reached its hourly limit for logs.'],
  mailPerClientAndRecipient: ['mail_deferred', 'Your network has reached its daily limit for this address.'],
  mailPerRecipient: ['mail_deferred', 'This address has reached its daily limit for logs.'],
  mailOverall: ['mail_deferred', 'Too many logs are being sent right now.'],
};

export function createRateLimitError(limitName: RateLimitName, retryAfterMs: number): ApiError {
  const [code, reason] = LIMIT_ERRORS[limitName];
  const message = code === 'mail_deferred' ? reason : `${reason} Try again ${formatDelay(retryAfterMs)}.`;
  return new ApiError(code, message, { retryAfterMs });
}

const BUSY_RETRY_DELAY_MS = 15 * MS_PER_SECOND;

/** For capacity that other requests hold only while they are in progress. */
export function createBusyError(): ApiError {
  return new ApiError('server_busy', 'The server is busy. Try again later.', {
    retryAfterMs: BUSY_RETRY_DELAY_MS,
  });
}

const relativeTimeFormat = new Intl.RelativeTimeFormat('en');

function formatDelay(delayMs: number): string {
  return delayMs > MS_PER_HOUR
    ? relativeTimeFormat.format(Math.ceil(delayMs / MS_PER_HOUR), 'hour')
    : relativeTimeFormat.format(Math.ceil(delayMs / MS_PER_MINUTE), 'minute');
}
