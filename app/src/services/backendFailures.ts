import { type ErrorCode, errorResponseSchema } from '@chockmark/core/api/errorResponse';

import type { BackendFailure } from './backendClient';

export const TOO_LARGE_MESSAGE =
  'This is too much to send at once. Send it in smaller parts, or share it as a file.';

const DEFAULT_MESSAGES: Record<BackendFailure['cause'], string> = {
  'not-found': 'Not found',
  refused: 'The server refused the request.',
  'server-error': 'The server has a problem. Try again later.',
  deferred: 'The server cannot send this e-mail yet.',
  timeout: 'The server took too long to answer. Try again.',
  unreachable: 'The server could not be reached. Check your connection and try again.',
  'malformed-reply': 'The server’s answer could not be read. Try again.',
  'not-configured': 'This version of Chockmark has no server for share codes and e-mail.',
};

export function createFailure(
  cause: BackendFailure['cause'],
  message = DEFAULT_MESSAGES[cause],
): BackendFailure {
  return { ok: false, cause, message };
}

/** Uses the server's own message if `body` has one. A proxy's error page has none. */
export function createStatusFailure(statusCode: number, body: unknown): BackendFailure {
  if (statusCode < 400) return createFailure('malformed-reply');
  if (statusCode === 404) return createFailure('not-found');
  if (statusCode === 408) return createFailure('timeout');
  const error = errorResponseSchema.safeParse(body).data;
  const message = error?.message || (statusCode === 413 ? TOO_LARGE_MESSAGE : undefined);
  if (statusCode < 500) return createFailure('refused', message);
  return createFailure(
    error?.code === ('mail_deferred' satisfies ErrorCode) ? 'deferred' : 'server-error',
    message,
  );
}
