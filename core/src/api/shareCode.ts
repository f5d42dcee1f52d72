import { z } from 'zod';

/** Digits and capital letters without the look-alikes 0, O, 1, I and L. */
export const SHARE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const SHARE_CODE_LENGTH = 8;
const SHARE_LINK_PREFIX = 'chockmark://import/';

const SHARE_CODE_PATTERN = new RegExp(`^[${SHARE_CODE_ALPHABET}]{${SHARE_CODE_LENGTH}}$`);
/** Whitespace, hyphens and dashes, and the zero-width characters that messengers add to copied text. */
const SEPARATOR_PATTERN = /[\s\-\u200b-\u2015\u2212]/g;

export const shareCodeSchema = z.string().regex(SHARE_CODE_PATTERN);

/** Converts a typed or pasted code to upper case without separators. It does not validate, so it suits partial input. */
function normalizeShareCode(text: string): string {
  return text.replace(SEPARATOR_PATTERN, '').toUpperCase();
}

/** Returns the code in `text`, which is a typed code or a share link, or null if no share can have that code. */
export function parseShareCode(text: string): string | null {
  const normalizedText = normalizeShareCode(text);
  const isLink = normalizedText.startsWith(SHARE_LINK_PREFIX.toUpperCase());
  const code = isLink ? normalizedText.slice(SHARE_LINK_PREFIX.length) : normalizedText;
  return SHARE_CODE_PATTERN.test(code) ? code : null;
}

/** Returns the link that opens the import preview of `code`. */
export function createShareLink(code: string): string {
  return SHARE_LINK_PREFIX + code;
}
