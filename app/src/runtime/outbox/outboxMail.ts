import { MS_PER_MINUTE, MS_PER_SECOND } from '@chockmark/core/time/units';
import { z } from 'zod';

import type { BackendFailure, BackendResult } from '@/services/backendClient';

const FIRST_RETRY_DELAY_MS = 15 * MS_PER_SECOND;
export const MAX_RETRY_DELAY_MS = 30 * MS_PER_MINUTE;

const delaySchema = z.object({ startMs: z.number(), durationMs: z.number() });
export type Delay = z.infer<typeof delaySchema>;

/** The content is in a file of its own, so this record has the same size for any number of flights. */
export const outboxMailSchema = z.object({
  id: z.string().min(1),
  to: z.string(),
  flightCount: z.int().positive(),
  firstDate: z.iso.date(),
  lastDate: z.iso.date(),
  status: z.enum(['queued', 'sent', 'failed']),
  statusChangedAt: z.iso.datetime(),
  /** Transient failures since the mail was queued. */
  attemptCount: z.int().nonnegative(),
  /** Why the latest attempt failed, in the pilot's words. */
  failureMessage: z.string().nullable(),
  idempotencyKey: z.string().min(1),
  /** The latest attempt's `Retry-After`. Unlike the backoff, it also applies after a reconnect or a launch. */
  serverDelay: delaySchema.optional(),
});
export type OutboxMail = z.infer<typeof outboxMailSchema>;

type StatusFields = Pick<OutboxMail, 'status' | 'statusChangedAt' | 'failureMessage' | 'serverDelay'>;

/**
 * The failures, besides `deferred`, after which an unchanged request may succeed. These texts replace the
 * client's, which ask the pilot to retry. A malformed reply is typically a Wi-Fi login page.
 */
const TRANSIENT_FAILURE_MESSAGES: Partial<Record<BackendFailure['cause'], string>> = {
  timeout: 'The server took too long to answer.',
  unreachable: 'The server could not be reached.',
  'server-error': 'The server cannot send mail right now.',
  'malformed-reply': 'The server’s answer could not be read.',
};

function createStatus(status: OutboxMail['status'], nowMs: number): StatusFields {
  return {
    status,
    statusChangedAt: new Date(nowMs).toISOString(),
    failureMessage: null,
    serverDelay: undefined,
  };
}

export function createQueuedMail(
  fields: Omit<OutboxMail, keyof StatusFields | 'attemptCount'>,
  nowMs: number,
): OutboxMail {
  return { ...fields, ...createStatus('queued', nowMs), attemptCount: 0 };
}

export function applyAttemptResult(mail: OutboxMail, result: BackendResult<null>, nowMs: number): OutboxMail {
  if (result.ok) return { ...mail, ...createStatus('sent', nowMs) };
  const { cause, message, retryAfterMs } = result;
  const transientMessage = cause === 'deferred' ? message : TRANSIENT_FAILURE_MESSAGES[cause];
  const serverDelay = retryAfterMs ? { startMs: nowMs, durationMs: retryAfterMs } : undefined;
  return transientMessage
    ? { ...mail, attemptCount: mail.attemptCount + 1, failureMessage: transientMessage, serverDelay }
    : { ...mail, ...createStatus('failed', nowMs), failureMessage: message };
}

/**
 * Queues `mail` for `to`. A retry retains the key, because an attempt that timed out may have been
 * delivered. A second copy of a sent mail takes `newKey`, because the server would drop it otherwise.
 */
export function requeueMail(mail: OutboxMail, to: string, newKey: string, nowMs: number): OutboxMail {
  const isRetry = mail.status !== 'sent' && mail.to === to;
  if (isRetry && mail.status === 'queued') return mail;
  return createQueuedMail({ ...mail, to, idempotencyKey: isRetry ? mail.idempotencyKey : newKey }, nowMs);
}

/** Returns the delay after `attemptCount` (at least 1) consecutive transient failures. */
export function getRetryDelayMs(attemptCount: number): number {
  return Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1));
}

/** A clock that was set back ends `delay` instead of extending it. */
export function isDelayActive(delay: Delay | undefined, nowMs: number): boolean {
  return delay !== undefined && nowMs >= delay.startMs && nowMs < delay.startMs + delay.durationMs;
}
