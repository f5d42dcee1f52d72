import { createTransport, type NodemailerError } from 'nodemailer';

import { classifySmtpError } from './classifySmtpError';
import { type MailTransport, MailTransportError } from './mailTransport';

/** Below the app's timeout of 10 s, so an unreachable mail server still yields a 503. */
const CONNECTION_TIMEOUT_MS = 8000;

export interface SmtpTransport extends MailTransport {
  close(): void;
}

export function createSmtpTransport(smtpUrl: string, mailFrom: string): SmtpTransport {
  const transporter = createTransport({
    url: smtpUrl,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  return {
    async sendMail({ to, subject, text, attachment }, signal) {
      await transporter
        .sendMail({
          from: mailFrom,
          to,
          subject,
          text,
          // Base64 preserves the CSV's line endings byte for byte.
          attachments: [{ ...attachment, contentTransferEncoding: 'base64' }],
          headers: { 'Auto-Submitted': 'auto-generated' },
          signal,
        })
        .catch((cause: NodemailerError) => {
          throw new MailTransportError(classifySmtpError(cause), { cause });
        });
    },
    close: () => transporter.close(),
  };
}
