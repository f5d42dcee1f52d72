import { FAILURE_MODE_PATH, MAILBOX_PATH, type MailboxResponse } from '@chockmark/dev/backend/controlApi';
import { RecordingTransport } from '@chockmark/dev/backend/recordingTransport';
import { type BackendOptions, startFakeBackend } from '@chockmark/dev/backend/startFakeBackend';
import type { MailMessage } from '@chockmark/server/mail/mailTransport';

import { ApiClient } from './apiClient';
import { DeliveryBarrier } from './deliveryBarrier';
import type { TestBackend } from './testBackend';

class PausableTransport extends RecordingTransport {
  readonly deliveryBarrier = new DeliveryBarrier();

  override async sendMail(message: MailMessage): Promise<void> {
    await this.deliveryBarrier.waitIfPaused();
    await super.sendMail(message);
  }
}

/** Starts the fake on a free port, and controls it through the routes that the simulator panel uses. */
export async function startControlledFakeBackend(options: BackendOptions = {}): Promise<TestBackend> {
  const transport = new PausableTransport();
  const backend = await startFakeBackend(0, options, transport);
  const client = new ApiClient(backend.url);
  return {
    ...backend,
    pauseNextDelivery: () => transport.deliveryBarrier.pauseNextDelivery(),
    getReceivedMail: async () => (await client.sendRequest<MailboxResponse>(MAILBOX_PATH)).body.messages,
    async setFailureMode(failureMode) {
      await client.postJson(FAILURE_MODE_PATH, { failureMode });
    },
  };
}
