import { createTransport, type NodemailerError } from 'nodemailer';

import { type MailFailure, type MailTransport, MailTransportError } from './mailTransport';

/**
 * Many servers defer their objections to our login, sender address or quota until RCPT TO or DATA.
 * These are reply codes 530 to 539, the enhanced codes for a bad sender and an exhausted sending quota,
 * and the texts of Postfix and Exim.
 */
const ACCOUNT_FAILURE_PATTERN =
  /^53\d|^\d{3}[ -]5\.(?:1\.[78]|4\.5)\b|sender (?:address rejected|verify failed)|relay(?:ing)? (?:access )?(?:denied|not permitted)|authentication (?:is )?required/i;
/** In reply to RCPT TO, the enhanced codes 5.7.x mean that we are not authorised to relay. */
const POLICY_FAILURE_PATTERN = /^\d{3}[ -]5\.7\./;
const SIZE_FAILURE_PATTERN = /^552[ -](?!5\.7\.)|^\d{3}[ -]5\.3\.4\b/;

/** Distinguishes permanent failures of this message from those that end with an outage or a configuration fix. */
function classifySmtpError({ code, command, response = '' }: NodemailerError): MailFailure {
  // nodemailer compares the size with the server's advertised limit, and then fails without a reply.
  if (code === 'EMESSAGE' && command === 'MAIL FROM') return 'too_large';
  if (!response.startsWith('5') || ACCOUNT_FAILURE_PATTERN.test(response)) return 'mail_unavailable';
  if (command === 'RCPT TO') {
    return POLICY_FAILURE_PATTERN.test(response) ? 'mail_unavailable' : 'recipient_rejected';
  }
  if (SIZE_FAILURE_PATTERN.test(response)) return 'too_large';
  return code === 'EMESSAGE' ? 'message_rejected' : 'mail_unavailable';
}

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
