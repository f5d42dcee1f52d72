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
export function containsLink(text: string): boolean {
  const normalizedText = text
    .normalize('NFKD')
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(IDEOGRAPHIC_FULL_STOP_PATTERN, '.')
    .toLowerCase();
  return LINK_PATTERNS.some((pattern) => pattern.test(normalizedText));
}
