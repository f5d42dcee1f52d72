import type { ServerContext } from '@chockmark/server/serverContext';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, RouteShorthandOptions } from 'fastify';

import { createBodyMemoryLimit } from './bodyMemoryLimit';
import { createBucket } from './rateLimiter';
import { createRateLimitError } from './rateLimitError';
import { getClientNetwork } from './subjects';

export type UploadHooks = Pick<RouteShorthandOptions, 'onRequest'>;

/**
 * Returns route hooks that limit a client's requests, valid or not, before their bodies are read.
 * The limit protects this instance's CPU and memory, so it is counted in the process.
 */
export async function registerUploadLimit(
  server: FastifyInstance,
  context: ServerContext,
): Promise<UploadHooks> {
  await server.register(rateLimit, { global: false });
  const { maxCount, windowMs } = context.rateLimits.uploadsPerClient;
  const applyLimit = server.createRateLimit({
    max: maxCount,
    timeWindow: windowMs,
    keyGenerator: (request) => createBucket(context, 'uploadsPerClient', getClientNetwork(request)).key,
  });
  const reserveBodyBytes = createBodyMemoryLimit();

  return {
    async onRequest(request, reply) {
      const result = await applyLimit(request);
      if (!result.isAllowed && result.isExceeded) throw createRateLimitError('uploadsPerClient', result.ttl);
      reserveBodyBytes(request, reply);
    },
  };
}
