export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  attachment: { filename: string; contentType: string; content: string };
}

export interface MailTransport {
  /** Resolves once the mail server has accepted `message`, or rejects with `MailTransportError`. */
  sendMail(message: MailMessage, signal: AbortSignal): Promise<void>;
}

type PermanentFailure = 'recipient_rejected' | 'mailbox_full' | 'message_rejected' | 'too_large';
type TransientFailure = 'recipient_deferred' | 'mailbox_temporarily_full' | 'mail_unavailable';
export type MailFailure = PermanentFailure | TransientFailure;

export class MailTransportError extends Error {
  override name = 'MailTransportError';

  constructor(
    readonly code: MailFailure,
    options?: ErrorOptions,
  ) {
    super(`Mail was not accepted: ${code}`, options);
  }
}
