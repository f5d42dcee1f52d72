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
    this.messages.push({ ...message, id: this.messages.length + 1, receivedAt: new Date().toISOString() });
  }
}
