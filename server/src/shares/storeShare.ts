import { SHARE_CODE_ALPHABET, SHARE_CODE_LENGTH } from '@chockmark/core/api/shareCode';
import type { Share } from '@chockmark/core/api/shares';
import type { ShareRepository } from '@chockmark/server/storage/storage';
import { randomInt } from 'node:crypto';

/** With a million shares, about one attempt in a million collides. */
const MAX_ATTEMPT_COUNT = 5;

/** Stores `share` under a new random code, and returns the code. */
export async function storeShare(repository: ShareRepository, share: Share): Promise<string> {
  const contentJson = JSON.stringify(share);
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    const code = generateShareCode();
    if (await repository.insertShare(code, contentJson)) return code;
  }
  throw new Error(`No unused share code after ${MAX_ATTEMPT_COUNT} attempts`);
}

export function generateShareCode(): string {
  const pickCharacter = (): string => SHARE_CODE_ALPHABET.charAt(randomInt(SHARE_CODE_ALPHABET.length));
  return Array.from({ length: SHARE_CODE_LENGTH }, pickCharacter).join('');
}
