import { ERROR_STATUS_CODES, type ErrorCode } from '@chockmark/core/api/errorResponse';
import { type MailFailure, MailTransportError } from '@chockmark/server/mail/mailTransport';
import { StorageUnavailableError } from '@chockmark/server/storage/storage';

interface ApiErrorDetails {
  field?: string;
  retryAfterMs?: number;
}

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
    this.statusCode = ERROR_STATUS_CODES[code];
  }
}

const MAIL_FAILURES: Record<MailFailure, { message: string; field?: string }> = {
  recipient_rejected: { message: 'The mail server refused this address. Check its spelling.', field: 'to' },
  too_large: {
    message: 'The log is too large for the mail server. Send fewer flights at once.',
    field: 'csv',
  },
  message_rejected: { message: 'The mail server refused this message.' },
  mail_unavailable: { message: 'Mail cannot be sent right now. Try again later.' },
};

export function createFieldError(code: ErrorCode, field: string, reason: string): ApiError {
  return new ApiError(code, `${field}: ${reason}`, { field });
}

/** Classifies `error` without exposing its message, which may hold internal details. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof MailTransportError) {
    const { message, field } = MAIL_FAILURES[error.code];
    return new ApiError(error.code, message, { field });
  }
  if (error instanceof StorageUnavailableError) {
    return new ApiError('database_unavailable', 'The server is not available right now. Try again later.');
  }
  return new ApiError('internal_error', 'Something went wrong on the server. Try again later.');
}
