import { createTransport, type NodemailerError } from 'nodemailer';

import { classifySmtpError } from './classifySmtpError';
import { type MailTransport, MailTransportError } from './mailTransport';

/** Below the app's timeout of 10 s, so an unreachable mail server still yields a 503. */
const CONNECTION_TIMEOUT_MS = 8000;
const LOOPBACK_HOST_PATTERN = /^(?:localhost|127(?:\.\d{1,3}){3}|\[::1\])$/i;
/** Query parameters with which nodemailer connects to a host other than the URL's. */
const REDIRECTING_PARAMETERS = ['host', 'service', 'proxy'];

/** Returns whether `smtpUrl` has a login that would leave this host. */
export function isTlsRequired(smtpUrl: string): boolean {
  const { username, password, hostname, searchParams } = new URL(smtpUrl);
  const isLoopback =
    LOOPBACK_HOST_PATTERN.test(hostname) && !REDIRECTING_PARAMETERS.some((name) => searchParams.has(name));
  return Boolean(username || password) && !isLoopback;
}

export interface SmtpTransport extends MailTransport {
  close(): void;
}

export function createSmtpTransport(smtpUrl: string, mailFrom: string): SmtpTransport {
  const transporter = createTransport({
    url: smtpUrl,
    // The URL's parameters can enable this option, but cannot disable it.
    requireTLS: isTlsRequired(smtpUrl),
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
