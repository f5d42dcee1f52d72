import { toApiError } from '@chockmark/server/http/apiError';
import { computeKeyedHash } from '@chockmark/server/keyedHash';
import type { ServerContext } from '@chockmark/server/serverContext';
import type { RateLimitBucket } from '@chockmark/server/storage/storage';
import { REQUEST_LEASE_MS } from '@chockmark/server/timeouts';

import { createBusyError, createRateLimitError } from './rateLimitError';
import type { RateLimitName } from './rateLimits';

export function createBucket(
  context: ServerContext,
  limitName: RateLimitName,
  subject: string,
): RateLimitBucket {
  return {
    key: computeKeyedHash(context.storage.hashKey, [limitName, subject]),
    ...context.rateLimits[limitName],
  };
}

/**
 * Reserves one token of each of `limits` in order, then runs `operation`. The tokens are consumed only when it
 * succeeds or fails with 4xx, so neither an outage nor a request that hangs can exhaust a limit.
 */
export async function runWithRateLimits<Result>(
  context: ServerContext,
  limits: readonly (readonly [limitName: RateLimitName, subject: string])[],
  operation: () => Promise<Result>,
): Promise<Result> {
  const { storage, logger } = context;
  const reservedBuckets: RateLimitBucket[] = [];
  let isConsumed = true;
  try {
    for (const [limitName, subject] of limits)
      reservedBuckets.push(await reserveToken(context, limitName, subject));
    return await operation();
  } catch (error) {
    isConsumed = reservedBuckets.length === limits.length && toApiError(error).statusCode < 500;
    throw error;
  } finally {
    await Promise.all(
      reservedBuckets.map((bucket) => storage.rateLimits.endReservation(bucket, isConsumed)),
    ).catch((error: unknown) => logger.error({ err: error }, 'Cannot end the rate limit reservations'));
  }
}

async function reserveToken(
  context: ServerContext,
  limitName: RateLimitName,
  subject: string,
): Promise<RateLimitBucket> {
  const bucket = createBucket(context, limitName, subject);
  const { status, remainingWindowMs } = await context.storage.rateLimits.reserveToken(
    bucket,
    REQUEST_LEASE_MS,
  );
  if (status === 'reserved') return bucket;
  if (status === 'contended') throw createBusyError();
  context.logWarning(`The rate limit ${limitName} is exhausted.`);
  throw createRateLimitError(limitName, remainingWindowMs);
}
