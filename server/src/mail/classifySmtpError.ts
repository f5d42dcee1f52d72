import type { NodemailerError } from 'nodemailer';

import type { MailFailure } from './mailTransport';

// Servers use the reply codes inconsistently, so each cause is recognised by its enhanced status code (RFC 3463)
// or its wording.

/** Many servers defer their objections to our login, host, sender address or quota until RCPT TO or DATA. */
const ACCOUNT_PATTERNS = [
  // Protocol state, login, sender address, sending quota, and SPF, DKIM or reverse DNS
  /^(?:421|50[234]|53\d)|^\d+ [45]\.(?:1\.[78]|4\.5|7\.(?:8|2[0-7]))\b/,
  /sender (?:address )?(?:is )?(?:rejected|denied|not allowed|verify failed)|from address|address is not verified/,
  /client host|helo command|unauthenticated|not authenticated|authentication (?:is )?required/,
  /relay(?:ing)? (?:access )?(?:denied|not permitted|not allowed)|to relay\b/,
  /(?:sending|sender|daily|hourly|rate) (?:limit|quota)|exceeded your|limit exceeded for sender/,
  // Exchange cannot store the message in the sender's own mailbox.
  /storedrv\.submission|sendasdenied/,
];
const MAILBOX_FULL_PATTERN =
  /^\d+ [45]\.2\.2\b|mailbox (?:is )?full|mailbox (?:size|quota|limit)|over ?quota|quota exceeded|storage allocation/;
const SIZE_PATTERN = /^\d+ 5\.(?:2\.3|3\.4)\b|^5.*(?:too (?:large|big)|message size|size limit)/;
/** Postfix defers these by default, but a mistyped address never becomes valid. */
const UNKNOWN_RECIPIENT_PATTERN =
  /^\d+ (?:4\.1\.[23]|5\.1\.(?:[1-36]|10)|5\.2\.1)\b|domain not found|user unknown|unknown user|no such user/;
const SYSTEM_FAILURE_PATTERN = /^\d+ 4\.[34]\.|local (?:error|problem)/;
const POLICY_PATTERN = /^\d+ 5\.7\./;

/** Returns `response` as one line in lower case, without the addresses that it quotes, which may hold any word. */
function normalizeReply(response: string): string {
  return response
    .replace(/\n\d{3}[ -](?:\d\.\d+\.\d+)?/g, ' ')
    .split(/\s+/)
    .filter((word) => !word.includes('@'))
    .join(' ')
    .replace(/^(\d{3})-/, '$1 ')
    .toLowerCase();
}

/** Distinguishes failures of this message or recipient from those that end with an outage or a configuration fix. */
export function classifySmtpError({ code, command, response = '' }: NodemailerError): MailFailure {
  const reply = normalizeReply(response);
  const isPermanent = reply.startsWith('5');
  // nodemailer compares the size with the server's advertised limit, and then fails without a reply.
  if (command === 'MAIL FROM' && (code === 'EMESSAGE' || SIZE_PATTERN.test(reply))) return 'too_large';

  const isMessageReply = reply !== '' && (command === 'RCPT TO' || command === 'DATA');
  if (!isMessageReply || ACCOUNT_PATTERNS.some((pattern) => pattern.test(reply))) return 'mail_unavailable';
  if (MAILBOX_FULL_PATTERN.test(reply)) return isPermanent ? 'mailbox_full' : 'mailbox_temporarily_full';
  if (SIZE_PATTERN.test(reply)) return 'too_large';
  if (UNKNOWN_RECIPIENT_PATTERN.test(reply)) return 'recipient_rejected';
  if (isPermanent && reply.includes('recipient')) return 'recipient_rejected';

  if (command === 'RCPT TO') {
    // A policy that does not name the recipient usually means that we are not authorised to relay.
    if (SYSTEM_FAILURE_PATTERN.test(reply) || POLICY_PATTERN.test(reply)) return 'mail_unavailable';
    return isPermanent ? 'recipient_rejected' : 'recipient_deferred';
  }
  // Any other `code` means that the DATA command failed before the content was sent.
  if (!isPermanent || code !== 'EMESSAGE') return 'mail_unavailable';
  return 'message_rejected';
}
