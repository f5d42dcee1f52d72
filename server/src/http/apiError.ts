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

const MAIL_ERRORS: Record<MailFailure, [code: ErrorCode, message: string, field?: string]> = {
  recipient_rejected: [
    'recipient_rejected',
    'The mail server refused this address. Check its spelling.',
    'to',
  ],
  mailbox_full: [
    'recipient_rejected',
    'The recipient’s mailbox is full. Send the log again later, or use another address.',
    'to',
  ],
  too_large: ['too_large', 'The log is too large for the mail server. Send fewer flights at once.', 'csv'],
  message_rejected: ['message_rejected', 'The mail server refused this message.'],
  recipient_deferred: ['mail_deferred', 'This address cannot receive mail right now.', 'to'],
  mailbox_temporarily_full: ['mail_deferred', 'The recipient’s mailbox is full.', 'to'],
  mail_unavailable: ['mail_unavailable', 'Mail cannot be sent right now. Try again later.'],
};

export function createFieldError(code: ErrorCode, field: string, reason: string): ApiError {
  return new ApiError(code, `${field}: ${reason}`, { field });
}

/** Classifies `error` without exposing its message, which may hold internal details. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof MailTransportError) {
    const [code, message, field] = MAIL_ERRORS[error.code];
    return new ApiError(code, message, { field });
  }
  if (error instanceof StorageUnavailableError) {
    return new ApiError('database_unavailable', 'The server is not available right now. Try again later.');
  }
  return new ApiError('internal_error', 'Something went wrong on the server. Try again later.');
}
