import { toApiError } from '@chockmark/server/http/apiError';
import { computeKeyedHash } from '@chockmark/server/keyedHash';
import type { ServerContext } from '@chockmark/server/serverContext';
import type { RateLimitBucket } from '@chockmark/server/storage/storage';

import { createRateLimitError } from './rateLimitError';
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
 * Consumes one token of each of `limits` in order, then runs `operation`. The tokens are refunded if a later
 * limit is exhausted or the operation fails with 5xx, so retries during an outage never lead to a 429.
 */
export async function runWithRateLimits<Result>(
  context: ServerContext,
  limits: readonly (readonly [limitName: RateLimitName, subject: string])[],
  operation: () => Promise<Result>,
): Promise<Result> {
  const consumedBuckets: RateLimitBucket[] = [];
  try {
    for (const [limitName, subject] of limits) {
      const bucket = createBucket(context, limitName, subject);
      const retryAfterMs = await context.storage.rateLimits.consumeToken(bucket);
      if (retryAfterMs !== null) throw createRateLimitError(limitName, retryAfterMs);
      consumedBuckets.push(bucket);
    }
    return await operation();
  } catch (error) {
    const { code, statusCode } = toApiError(error);
    if (code === 'rate_limited' || statusCode >= 500) await refundTokens(context, consumedBuckets);
    throw error;
  }
}

async function refundTokens({ storage, logger }: ServerContext, buckets: RateLimitBucket[]): Promise<void> {
  await Promise.all(buckets.map((bucket) => storage.rateLimits.refundToken(bucket))).catch((error: unknown) =>
    logger.error({ err: error }, 'Cannot refund rate limit tokens'),
  );
}
