import { FAILURE_MODE_PATH, MAILBOX_PATH, type MailboxResponse } from '@chockmark/dev/backend/controlApi';
import { type BackendOptions, startFakeBackend } from '@chockmark/dev/backend/startFakeBackend';

import { ApiClient } from './apiClient';
import type { TestBackend } from './testBackend';

/** Starts the fake on a free port, and controls it through the routes that the simulator panel uses. */
export async function startControlledFakeBackend(options: BackendOptions = {}): Promise<TestBackend> {
  const backend = await startFakeBackend(0, options);
  const client = new ApiClient(backend.url);
  return {
    ...backend,
    getReceivedMail: async () => (await client.sendRequest<MailboxResponse>(MAILBOX_PATH)).body.messages,
    async setFailureMode(failureMode) {
      await client.postJson(FAILURE_MODE_PATH, { failureMode });
    },
  };
}
