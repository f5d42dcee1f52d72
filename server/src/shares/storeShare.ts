import { SHARE_CODE_ALPHABET, SHARE_CODE_LENGTH } from '@chockmark/core/api/shareCode';
import type { ShareRepository } from '@chockmark/server/storage/storage';
import { randomInt } from 'node:crypto';

/** With a million shares, about one attempt in a million collides. */
const MAX_ATTEMPT_COUNT = 5;

/** Stores `contentJson` under a new random code and returns it, or returns the code that the content already has. */
export async function storeShare(repository: ShareRepository, contentJson: string): Promise<string> {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    const code = generateShareCode();
    if (await repository.insertShare(code, contentJson)) return code;
    const existingCode = await repository.findCode(contentJson);
    if (existingCode !== null) return existingCode;
  }
  throw new Error(`No unused share code after ${MAX_ATTEMPT_COUNT} attempts`);
}

export function generateShareCode(): string {
  const pickCharacter = (): string => SHARE_CODE_ALPHABET.charAt(randomInt(SHARE_CODE_ALPHABET.length));
  return Array.from({ length: SHARE_CODE_LENGTH }, pickCharacter).join('');
}
