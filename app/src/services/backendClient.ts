import type { ChecklistContent } from '@chockmark/core/checklists/checklist';

export interface BackendFailure {
  ok: false;
  /**
   * `refused` is a 4xx and `server-error` a 5xx without a more specific cause. `deferred` means that a limit or
   * the recipient delays a mail. `not-configured` means a build without a URL.
   */
  cause:
    | 'not-found'
    | 'refused'
    | 'server-error'
    | 'deferred'
    | 'timeout'
    | 'unreachable'
    | 'malformed-reply'
    | 'not-configured';
  /** The cause in the pilot's words. */
  message: string;
  /** The response's `Retry-After`. */
  retryAfterMs?: number;
}

export type BackendResult<Value> = { ok: true; value: Value } | BackendFailure;

export interface LogMail {
  to: string;
  csv: string;
  summary: string;
}

/** No method rejects: every failure is a `BackendFailure`. */
export interface BackendClient {
  /** Uploads a read-only copy of `checklists` and returns its share code. */
  createShare(checklists: readonly ChecklistContent[]): Promise<BackendResult<string>>;
  getShare(code: string): Promise<BackendResult<ChecklistContent[]>>;
  sendMail(mail: LogMail, idempotencyKey: string): Promise<BackendResult<null>>;
}
