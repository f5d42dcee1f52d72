import type { FailureMode } from '@chockmark/dev/backend/controlApi';
import type { MailMessage } from '@chockmark/server/mail/mailTransport';

/** What the contract suite needs of the fake and the real backend. */
export interface TestBackend {
  url: string;
  /** Oldest first. An attachment's content retains its byte order mark. */
  getReceivedMail(): Promise<MailMessage[]>;
  setFailureMode(failureMode: FailureMode): Promise<void>;
  /** Resolves once the next mail awaits the mail server's reply, with the function that resumes it. */
  pauseNextDelivery(): Promise<() => void>;
  stop(): Promise<void>;
}
