import type { ChecklistContent } from '@chockmark/core/checklists/checklist';

import type { BackendClient, BackendFailure, LogMail } from '@/services/backendClient';

export interface FakeBackendClient extends BackendClient {
  /** While set, every request returns it. */
  failure: BackendFailure | null;
  readonly shares: Map<string, ChecklistContent[]>;
  /** Every call of `sendMail`, including failed ones. */
  readonly mailRequests: { mail: LogMail; idempotencyKey: string }[];
  /** Accepted mail, by idempotency key. */
  readonly sentMail: Map<string, LogMail>;
}

/** Encodes `index` in the letters A to H, which are all in the share code alphabet. */
function createShareCode(index: number): string {
  return [...index.toString(8).padStart(8, '0')].map((digit) => 'ABCDEFGH'.charAt(Number(digit))).join('');
}

export function createFakeBackendClient(): FakeBackendClient {
  const client: FakeBackendClient = {
    failure: null,
    shares: new Map(),
    mailRequests: [],
    sentMail: new Map(),
    async createShare(checklists) {
      if (client.failure) return client.failure;
      const code = createShareCode(client.shares.size);
      client.shares.set(code, [...checklists]);
      return { ok: true, value: code };
    },
    async getShare(code) {
      if (client.failure) return client.failure;
      const value = client.shares.get(code);
      return value ? { ok: true, value } : { ok: false, cause: 'not-found', message: 'Not found' };
    },
    async sendMail(mail, idempotencyKey) {
      client.mailRequests.push({ mail, idempotencyKey });
      if (client.failure) return client.failure;
      client.sentMail.set(idempotencyKey, mail);
      return { ok: true, value: null };
    },
  };
  return client;
}
