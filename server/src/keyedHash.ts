import { createHmac } from 'node:crypto';

/** Returns the HMAC of `parts`. Each part is prefixed with its length, so that their boundaries are unambiguous. */
export function computeKeyedHash(hashKey: Buffer, parts: readonly string[]): string {
  const hmac = createHmac('sha256', hashKey);
  for (const part of parts) hmac.update(`${part.length}:${part}`);
  return hmac.digest('base64url');
}
