import { IDEMPOTENCY_KEY_HEADER, MAIL_LIMITS, MAIL_PATH, mailResponseSchema } from '@chockmark/core/api/mail';
import { parseShareCode } from '@chockmark/core/api/shareCode';
import {
  createShare,
  createShareResponseSchema,
  getSharedChecklists,
  MAX_SHARE_BODY_BYTES,
  SHARES_PATH,
  shareSchema,
} from '@chockmark/core/api/shares';
import { getTransferTimeoutMs } from '@chockmark/core/api/transferTimeout';
import { MS_PER_DAY, MS_PER_SECOND } from '@chockmark/core/time/units';
import type { z } from 'zod';

import type { BackendClient, BackendResult } from './backendClient';
import { createFailure, createStatusFailure, TOO_LARGE_MESSAGE } from './backendFailures';

const BASE_TIMEOUT_MS = 10_000;
/** The server's longest rate limit window. */
const MAX_RETRY_AFTER_MS = MS_PER_DAY;

export interface HttpBackendOptions {
  /** Read at every request. */
  getBaseUrl(): string | undefined;
  fetch?(url: string, init: RequestInit): Promise<Response>;
}

interface BackendRequest<Value> {
  path: string;
  responseSchema: z.ZodType<Value>;
  /** Makes the request a POST. */
  upload?: { content: object; maxByteCount: number; headers?: Record<string, string> };
}

/** Returns undefined if `text` is not JSON. */
function parseJsonBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns 0 if the header is missing or is not a non-negative integer. */
function readIntegerHeader({ headers }: Response, name: string): number {
  const value = headers.get(name) ?? '';
  return /^\d+$/.test(value) ? Number(value) : 0;
}

async function readResponse<Value>(
  response: Response,
  schema: z.ZodType<Value>,
): Promise<BackendResult<Value>> {
  const body = parseJsonBody(await response.text());
  if (!response.ok) {
    const retryAfterMs = Math.min(
      readIntegerHeader(response, 'Retry-After') * MS_PER_SECOND,
      MAX_RETRY_AFTER_MS,
    );
    return { ...createStatusFailure(response.status, body), ...(retryAfterMs > 0 && { retryAfterMs }) };
  }
  const result = schema.safeParse(body);
  return result.success ? { ok: true, value: result.data } : createFailure('malformed-reply');
}

/** Resolves at `timeoutMs`, plus any extension, even if `operation` ignores its signal while it reads a stalled body. */
function runWithTimeout<Value>(
  timeoutMs: number,
  operation: (
    signal: AbortSignal,
    extendTimeout: (durationMs: number) => void,
  ) => Promise<BackendResult<Value>>,
): Promise<BackendResult<Value>> {
  return new Promise((resolve) => {
    const controller = new AbortController();
    const abortOperation = (): void => {
      resolve(createFailure('timeout'));
      controller.abort();
    };
    let extensionMs = 0;
    let timer = setTimeout(() => {
      if (extensionMs > 0) timer = setTimeout(abortOperation, extensionMs);
      else abortOperation();
    }, timeoutMs);
    operation(controller.signal, (durationMs) => (extensionMs += durationMs))
      .finally(() => clearTimeout(timer))
      .then(resolve, () => resolve(createFailure('unreachable')));
  });
}

async function sendRequest<Value>(
  options: HttpBackendOptions,
  { path, responseSchema, upload }: BackendRequest<Value>,
): Promise<BackendResult<Value>> {
  const baseUrl = options.getBaseUrl()?.trim().replace(/\/$/, '');
  if (!baseUrl) return createFailure('not-configured');

  const body = upload ? JSON.stringify(upload.content) : '';
  const byteCount = new TextEncoder().encode(body).length;
  // A server that closes the connection during an oversized upload would look unreachable, and be retried.
  if (upload && byteCount > upload.maxByteCount) return createFailure('refused', TOO_LARGE_MESSAGE);

  const init = upload && {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...upload.headers },
    body,
  };
  return runWithTimeout(BASE_TIMEOUT_MS + getTransferTimeoutMs(byteCount), async (signal, extendTimeout) => {
    const response = await (options.fetch ?? fetch)(baseUrl + path, { ...init, signal });
    const downloadByteCount = Math.min(readIntegerHeader(response, 'Content-Length'), MAX_SHARE_BODY_BYTES);
    extendTimeout(getTransferTimeoutMs(downloadByteCount));
    return readResponse(response, responseSchema);
  });
}

export function createHttpBackendClient(options: HttpBackendOptions): BackendClient {
  return {
    createShare: (checklists) =>
      sendRequest(options, {
        path: SHARES_PATH,
        upload: { content: createShare(checklists), maxByteCount: MAX_SHARE_BODY_BYTES },
        responseSchema: createShareResponseSchema.transform(({ code }) => code),
      }),

    async getShare(codeText) {
      const code = parseShareCode(codeText);
      if (code === null) return createFailure('not-found');
      return sendRequest(options, {
        path: `${SHARES_PATH}/${code}`,
        responseSchema: shareSchema.transform(getSharedChecklists),
      });
    },

    sendMail: ({ to, csv, summary }, idempotencyKey) =>
      sendRequest(options, {
        path: MAIL_PATH,
        upload: {
          content: { to, csv, summary },
          maxByteCount: MAIL_LIMITS.maxBodyBytes,
          headers: { [IDEMPOTENCY_KEY_HEADER]: idempotencyKey },
        },
        // A 2xx without this body comes from a proxy or a captive portal.
        responseSchema: mailResponseSchema.transform(() => null),
      }),
  };
}
