import { InputError } from '../errors';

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
