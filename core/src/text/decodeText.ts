import { InputError } from '@chockmark/core/errors';

/** Decodes UTF-8, the only encoding of Expo's TextDecoder, and removes a byte order mark. */
export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new InputError(
      'This file is not UTF-8 text. Save it again as “CSV UTF-8” in a spreadsheet, or with the encoding UTF-8 in a text editor.',
      { cause },
    );
  }
}

/** Decodes a format that is defined as Latin-1, whose bytes equal their Unicode code points. */
export function decodeLatin1(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
}
