import { hasColumn, indexColumns } from '@chockmark/core/csv/csvColumns';
import { CSV_DELIMITERS } from '@chockmark/core/csv/csvTable';
import { REQUIRED_LOG_COLUMNS } from '@chockmark/core/logbook/formats/logColumns';
import { z } from 'zod';

import { createTextSchema } from './fieldSchemas';

/** Combining marks and invisible characters, which hide a link from a pattern but not from a reader. */
const IGNORED_CHARACTER_PATTERN = /[\p{M}\p{Default_Ignorable_Code_Point}]/gu;
/** Host names treat the ideographic full stop as a dot, and normalisation retains it. */
const IDEOGRAPHIC_FULL_STOP_PATTERN = /\u3002/g;

const LINK_PATTERNS = [
  // URL authority, network path, e-mail address or handle, markup, encoded dot
  /\/\/|\\\\|@|<[a-z]|\]\(|%2e|&#|&period/,
  // Schemes that need no slashes
  /\b(?:https?|ftp|file|mailto|tel|sms|data|javascript|magnet|skype|whatsapp|bitcoin):\S/,
  // Host name. A dot that is followed by a digit or a space belongs to a date, number or sentence.
  /\S\.\p{L}{2}|\bwww\./u,
  // IPv4 address
  /\b\d{1,3}(?:\.\d{1,3}){3}\b/,
  // Obfuscated host name: "example[.]com", "example (dot) com", "example dot com", "example . com"
  /[[({] ?(?:\.|dot) ?[\])}]|\sdot\s|\s\.\s{0,3}\p{L}{2}|\.\s{1,3}(?:com|net|org)\b/u,
];

/** Returns whether `text` has a URL, host name, IP address or e-mail address, including common obfuscations. */
function containsLink(text: string): boolean {
  const normalizedText = text
    .normalize('NFKD')
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(IDEOGRAPHIC_FULL_STOP_PATTERN, '.')
    .toLowerCase();
  return LINK_PATTERNS.some((pattern) => pattern.test(normalizedText));
}

export const MAIL_PATH = '/mail';
export const IDEMPOTENCY_KEY_HEADER = 'Idempotency-Key';

export const MAIL_LIMITS = {
  /** Twice a career's log of 20,000 flights. */
  maxBodyBytes: 10 * 1024 * 1024,
  /** The longest address that an SMTP path can hold. */
  maxRecipientLength: 254,
  maxSummaryLength: 500,
  maxCsvHeaderLength: 4096,
  maxIdempotencyKeyLength: 255,
} as const;

/** Control characters other than tab and line breaks, and overrides that reverse the displayed text. */
const CONTROL_CHARACTER_PATTERN = /(?![\t\r\n])[\p{Cc}\u202a-\u202e\u2066-\u2069]/u;
const RECIPIENT_MESSAGE = 'Enter one e-mail address, such as pilot@example.com.';

/** Exactly one bare address: no display name, list, group, comment or line break. */
export const recipientSchema = z
  .string(RECIPIENT_MESSAGE)
  .trim()
  .max(MAIL_LIMITS.maxRecipientLength, RECIPIENT_MESSAGE)
  .pipe(z.email(RECIPIENT_MESSAGE));

export const summarySchema = createTextSchema(MAIL_LIMITS.maxSummaryLength)
  .refine((summary) => !CONTROL_CHARACTER_PATTERN.test(summary), 'Must not contain control characters.')
  .refine((summary) => !containsLink(summary), 'Must not contain a link or an address.');

const csvSchema = z
  .string()
  .refine((csv) => !csv.includes('\0'), 'Must not contain U+0000.')
  .refine(hasLogHeader, `The first line must have the columns ${REQUIRED_LOG_COLUMNS.join(', ')}.`);

export const mailRequestSchema = z.object({ to: recipientSchema, csv: csvSchema, summary: summarySchema });
export type MailRequest = z.infer<typeof mailRequestSchema>;

export const mailResponseSchema = z.object({ status: z.literal('sent') });
export type MailResponse = z.infer<typeof mailResponseSchema>;

export const idempotencyKeySchema = createTextSchema(MAIL_LIMITS.maxIdempotencyKeyLength)
  .min(1, 'Must not be empty.')
  .optional();

/** No required column name contains a delimiter, and `indexColumns` ignores quotes, so splitting suffices. */
function hasLogHeader(csv: string): boolean {
  const [headerLine = ''] = csv.slice(0, MAIL_LIMITS.maxCsvHeaderLength).split(/[\r\n]/, 1);
  return CSV_DELIMITERS.some((delimiter) => {
    const columns = indexColumns(headerLine.split(delimiter));
    return REQUIRED_LOG_COLUMNS.every((name) => hasColumn(columns, name));
  });
}
