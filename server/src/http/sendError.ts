import type { ErrorResponse } from '@chockmark/core/api/errorResponse';
import { MS_PER_SECOND } from '@chockmark/core/time/units';
import { MailTransportError } from '@chockmark/server/mail/mailTransport';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError, createFieldError, toApiError } from './apiError';

/** Answers any error with an `ErrorResponse`, and logs defects and failures of the database or SMTP. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, statusCode, details } = convertFastifyError(error, request) ?? toApiError(error);
  if (error instanceof MailTransportError || (statusCode >= 500 && !(error instanceof ApiError))) {
    request.log.error({ err: error, route: request.routeOptions.url, statusCode }, 'Request failed');
  }
  if (details.retryAfterMs !== undefined) {
    reply.header('Retry-After', Math.ceil(details.retryAfterMs / MS_PER_SECOND));
  }
  // Fastify closes the connection after a rejected body. A client that is still uploading would then see a
  // network error instead of the 413, and retry forever. Node discards the remainder without buffering it.
  if (code === 'too_large') reply.removeHeader('Connection');
  reply.code(statusCode).send({ code, message, field: details.field } satisfies ErrorResponse);
}

/** Converts the 4xx errors that Fastify raises before a handler runs. Returns null for any other error. */
function convertFastifyError(error: FastifyError, request: FastifyRequest): ApiError | null {
  if (error instanceof ApiError || (error.statusCode ?? 500) >= 500) return null;
  switch (error.code) {
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return createFieldError(
        'too_large',
        'body',
        `Must have at most ${request.routeOptions.bodyLimit} bytes.`,
      );
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE':
      return createFieldError('unsupported_media_type', 'Content-Type', 'Must be application/json.');
    case 'FST_ERR_BAD_URL':
    case 'FST_ERR_MAX_PARAM_LENGTH':
      return createFieldError('invalid_request', 'url', 'Is malformed or too long.');
    default:
      return createFieldError('invalid_request', 'body', 'Must be valid JSON in UTF-8.');
  }
}
