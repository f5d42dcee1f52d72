import {
  type MailMessage,
  type MailTransport,
  MailTransportError,
} from '@chockmark/server/mail/mailTransport';

import type { FailureMode, RecordedMail } from './controlApi';

/** Records mail instead of sending it, or fails as `failureMode` specifies. */
export class RecordingTransport implements MailTransport {
  readonly messages: RecordedMail[] = [];
  failureMode: FailureMode = 'none';

  async sendMail(message: MailMessage): Promise<void> {
    if (this.failureMode === 'outage') throw new MailTransportError('mail_unavailable');
    if (this.failureMode === 'recipient-rejected') throw new MailTransportError('recipient_rejected');
    // Encoding replaces lone surrogates, as it does in a real attachment.
    const attachment = { ...message.attachment, content: Buffer.from(message.attachment.content).toString() };
    this.messages.push({
      ...message,
      attachment,
      id: this.messages.length + 1,
      receivedAt: new Date().toISOString(),
    });
  }
}
