import { parseShareCode } from '@chockmark/core/api/shareCode';
import {
  type CreateShareResponse,
  MAX_SHARE_BODY_BYTES,
  selectShareSchema,
  SHARES_PATH,
} from '@chockmark/core/api/shares';
import { ApiError } from '@chockmark/server/http/apiError';
import { parseInput } from '@chockmark/server/http/parseInput';
import { createBucket, runWithRateLimits } from '@chockmark/server/limits/rateLimiter';
import { createRateLimitError } from '@chockmark/server/limits/rateLimitError';
import { ALL_CLIENTS, getClientNetwork } from '@chockmark/server/limits/subjects';
import type { UploadHooks } from '@chockmark/server/limits/uploadLimit';
import type { ServerContext } from '@chockmark/server/serverContext';
import type { FastifyInstance } from 'fastify';

import { storeShare } from './storeShare';

export function registerShareRoutes(
  server: FastifyInstance,
  context: ServerContext,
  uploadHooks: UploadHooks,
): void {
  server.post(SHARES_PATH, { ...uploadHooks, bodyLimit: MAX_SHARE_BODY_BYTES }, async (request, reply) => {
    const { shares } = context.storage;
    // Parsing puts the properties in the schema's order, so equal shares have equal JSON.
    const contentJson = JSON.stringify(parseInput(selectShareSchema(request.body), request.body, 'body'));
    const limits = [
      ['sharesPerClient', getClientNetwork(request)],
      ['sharesOverall', ALL_CLIENTS],
    ] as const;
    const code =
      (await shares.findCode(contentJson)) ??
      (await runWithRateLimits(context, limits, () => storeShare(shares, contentJson)));
    reply.code(201);
    return { code } satisfies CreateShareResponse;
  });

  server.get<{ Params: { code: string } }>(`${SHARES_PATH}/:code`, async (request, reply) => {
    const code = parseShareCode(request.params.code);
    const contentJson = code === null ? null : await readShare(context, code, getClientNetwork(request));
    if (contentJson === null) throw new ApiError('not_found', 'Not found');
    reply.type('application/json; charset=utf-8');
    return contentJson;
  });
}

async function readShare(
  context: ServerContext,
  code: string,
  clientNetwork: string,
): Promise<string | null> {
  const missBucket = createBucket(context, 'unknownCodesPerClient', clientNetwork);
  const { contentJson, retryAfterMs } = await context.storage.shares.findShare(code, missBucket);
  // Existing codes are refused too. Otherwise a limited client could continue guessing until it got a 200.
  if (retryAfterMs !== null) throw createRateLimitError('unknownCodesPerClient', retryAfterMs);
  return contentJson;
}
