import { z } from 'zod';

/** A request that failed with 5xx can be repeated unchanged, and never contributes to a 429. */
export const ERROR_STATUS_CODES = {
  invalid_request: 400,
  not_found: 404,
  too_large: 413,
  unsupported_media_type: 415,
  recipient_rejected: 422,
  message_rejected: 422,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  mail_unavailable: 503,
  /** Its message states only the reason, because the app retries by itself. */
  mail_deferred: 503,
  mail_in_progress: 503,
  server_busy: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

export const errorResponseSchema = z.object({
  /** An `ErrorCode`. Any string is accepted, so that an installed app can read the errors of a newer server. */
  code: z.string(),
  /** A complete sentence that the app can display. */
  message: z.string(),
  /** Path of the rejected input, such as `items.3.challenge`, or the name of a header. */
  field: z.string().optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
