import type { MailMessage } from '@chockmark/server/mail/mailTransport';

// The browser bundle imports this file, so it must import only types from the server.

export const FAKE_BACKEND_HOST = '127.0.0.1';
export const DEFAULT_FAKE_BACKEND_PORT = 8787;

/** `GET` returns a `MailboxResponse`. */
export const MAILBOX_PATH = '/dev/mail';
/** `POST` takes a `FailureModeRequest`, and returns 204. */
export const FAILURE_MODE_PATH = '/dev/failure-mode';

export const FAILURE_MODES = ['none', 'outage', 'recipient-rejected'] as const;
export type FailureMode = (typeof FAILURE_MODES)[number];

export interface RecordedMail extends MailMessage {
  id: number;
  /** ISO 8601 timestamp. */
  receivedAt: string;
}

export interface MailboxResponse {
  failureMode: FailureMode;
  /** Oldest first. */
  messages: RecordedMail[];
}

export interface FailureModeRequest {
  failureMode: FailureMode;
}
