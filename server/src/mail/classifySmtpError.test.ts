import { classifySmtpError } from './classifySmtpError';

/** By expected failure and command. */
const REPLIES = {
  recipient_rejected: {
    'RCPT TO': [
      '450 4.1.2 <a@example.invalid>: Recipient address rejected: Domain not found',
      '450 4.1.1 <a@example.com>: Recipient address rejected: User unknown in local recipient table',
      '501 5.1.3 Bad recipient address syntax',
      '550 5.1.1 User unknown in relay recipient table',
      '550 5.1.1 <overquota.unauthenticated@example.com> does not exist',
      '550 5.2.1 The account is disabled',
      '550 5.4.1 Recipient address rejected: Access denied',
      '550 5.7.1 No such user',
      '550 Unrouteable address',
      '553 Mailbox name not allowed',
      '554 5.7.1 <a@example.com>: Recipient address rejected: Access denied',
      '556 5.1.10 Domain does not accept mail',
    ],
    DATA: ['550 5.1.1 Address does not exist', '554 5.7.1 Recipient is on the suppression list'],
  },
  recipient_deferred: {
    'RCPT TO': [
      '450 4.2.0 <a@example.com>: Recipient address rejected: Greylisted',
      '450 4.1.1 Recipient address rejected: unverified address: Address verification in progress',
      '450 4.2.1 The user is receiving mail too quickly',
      '451 4.7.1 Try again later',
    ],
  },
  mailbox_full: {
    'RCPT TO': ['552 5.2.2 Mailbox full', '550-5.0.0 The account is over\n550 5.0.0 quota'],
    DATA: [
      '552 5.2.2 Mailbox full',
      '552 Requested mail action aborted: exceeded storage allocation',
      '552 Mailbox size limit exceeded',
    ],
  },
  mailbox_temporarily_full: { 'RCPT TO': ['452-4.2.2 The inbox is out of\n452 4.2.2 storage space'] },
  too_large: {
    'MAIL FROM': ['552 5.3.4 Message size exceeds fixed limit'],
    'RCPT TO': ['552 5.2.3 Message length exceeds the limit of this recipient'],
    DATA: [
      '552 5.3.4 Error: message file too big',
      '552 Message size exceeds maximum permitted',
      '554 Message too large',
    ],
  },
  message_rejected: {
    DATA: ['554 5.7.1 Rejected as spam', '552 5.7.0 Blocked attachment', '550 Malware found'],
  },
  mail_unavailable: {
    CONN: ['', '554 No service'],
    'AUTH PLAIN': ['535 5.7.8 User unknown'],
    'MAIL FROM': [
      '550 5.1.1 User unknown',
      '552 5.2.2 Mailbox full',
      '452 4.3.1 Message too large for the queue',
    ],
    'RCPT TO': [
      '421 4.7.0 Closing connection',
      '450 4.1.8 <log@example.invalid>: Sender address rejected: Domain not found',
      '451 4.3.0 <a@example.com>: Temporary lookup failure',
      '451 Temporary local problem',
      '454 4.7.1 <a@example.com>: Relay access denied',
      '503 Bad sequence of commands',
      '530 Log in first',
      '550 relay not permitted',
      '550 5.7.1 Unable to relay for this recipient',
      '550 5.1.0 Sender address rejected: User unknown in virtual mailbox table',
      '550-Verification failed for <log@example.com>\n550-No such user\n550 Sender verify failed',
      '554 5.7.1 Access denied',
      '554 5.7.1 Client host rejected: Access denied',
      '554 5.7.1 Recipient address rejected: You have exceeded your quota',
    ],
    DATA: [
      '',
      '451 Local error',
      '550 5.4.5 Daily sending quota exceeded',
      '550 5.7.26 Rejected by the DMARC policy',
      '550 The from address does not match a verified identity',
      '554 Message rejected: Email address is not verified',
      '554 5.2.2 mailbox full; STOREDRV.Submission.Exception:QuotaExceededException',
    ],
  },
};

describe.each(Object.entries(REPLIES))('%s', (expectedFailure, repliesByCommand) => {
  const cases = Object.entries(repliesByCommand).flatMap(([command, replies]) =>
    replies.map((reply) => [command, reply]),
  );

  it.each(cases)('is the failure for %s with the reply %j', (command, response) => {
    const code = command === 'DATA' ? 'EMESSAGE' : 'EENVELOPE';
    expect(classifySmtpError(Object.assign(new Error(), { code, command, response }))).toBe(expectedFailure);
  });
});

it.each([
  ['a message above the advertised size limit', { code: 'EMESSAGE', command: 'MAIL FROM' }, 'too_large'],
  [
    'a refusal before the content',
    { code: 'EENVELOPE', command: 'DATA', response: '554 Failed' },
    'mail_unavailable',
  ],
])('classifies %s', (_description, properties, expectedFailure) => {
  expect(classifySmtpError(Object.assign(new Error(), properties))).toBe(expectedFailure);
});
