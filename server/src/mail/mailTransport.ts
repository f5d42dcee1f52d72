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

/** Only `mail_unavailable` can succeed when the same message is sent again. */
export type MailFailure = 'recipient_rejected' | 'message_rejected' | 'too_large' | 'mail_unavailable';

export class MailTransportError extends Error {
  override name = 'MailTransportError';

  constructor(
    readonly code: MailFailure,
    options?: ErrorOptions,
  ) {
    super(`Mail was not accepted: ${code}`, options);
  }
}
