import { IDEMPOTENCY_KEY_HEADER, MAIL_LIMITS, MAIL_PATH } from '@chockmark/core/api/mail';
import { parseShareCode } from '@chockmark/core/api/shareCode';
import {
  createShare,
  createShareResponseSchema,
  getSharedChecklists,
  MAX_SHARE_BODY_BYTES,
  SHARES_PATH,
  shareSchema,
} from '@chockmark/core/api/shares';
import { z } from 'zod';

import type { BackendClient, BackendResult } from './backendClient';
import { createFailure, createStatusFailure } from './backendFailures';

const BASE_TIMEOUT_MS = 10_000;
/** Each full multiple adds `BASE_TIMEOUT_MS`, so that a career's log uploads at 400 kbit/s. */
const UPLOAD_BYTES_PER_TIMEOUT = 500_000;
const TOO_LARGE_MESSAGE =
  'This is too much to send at once. Send it in smaller parts, or share it as a file.';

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

/** Returns null for an empty `text`, and undefined if it is not JSON. */
function parseJsonBody(text: string): unknown {
  try {
    return text === '' ? null : JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function readResponse<Value>(
  response: Response,
  schema: z.ZodType<Value>,
): Promise<BackendResult<Value>> {
  const body = parseJsonBody(await response.text());
  if (!response.ok) return createStatusFailure(response.status, body);
  const result = schema.safeParse(body);
  return result.success ? { ok: true, value: result.data } : createFailure('malformed-reply');
}

/** Resolves at `timeoutMs` even if `operation` ignores its signal while it reads a stalled body. */
function runWithTimeout<Value>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<BackendResult<Value>>,
): Promise<BackendResult<Value>> {
  return new Promise((resolve) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      resolve(createFailure('timeout'));
      controller.abort();
    }, timeoutMs);
    operation(controller.signal)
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
  const timeoutMs = BASE_TIMEOUT_MS * (1 + Math.floor(byteCount / UPLOAD_BYTES_PER_TIMEOUT));
  return runWithTimeout(timeoutMs, async (signal) =>
    readResponse(await (options.fetch ?? fetch)(baseUrl + path, { ...init, signal }), responseSchema),
  );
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
        // Any 2xx with a JSON or empty body means sent. A Wi-Fi login page has an HTML body.
        responseSchema: z.json().transform(() => null),
      }),
  };
}
