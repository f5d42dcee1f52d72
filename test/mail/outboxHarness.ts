import { createFakeServices, type FakeServices } from '@chockmark/test/fakes/fakeServices';
import { flushPromises } from '@chockmark/test/fakes/flushPromises';
import { createManualClock } from '@chockmark/test/fakes/manualClock';

import { createBaseRuntime } from '@/runtime/baseRuntime';
import { createOutbox, type Outbox } from '@/runtime/outbox/outbox';
import type { OutboxMail } from '@/runtime/outbox/outboxMail';
import { type MailDraft, selectMails } from '@/runtime/outbox/outboxRepository';
import type { BackendClient, BackendFailure } from '@/services/backendClient';
import type { Database } from '@/storage/database';

export function createTestDraft(csv = 'Date\r\n'): MailDraft {
  return {
    flightCount: 1,
    firstDate: '2026-05-01',
    lastDate: '2026-05-01',
    content: { csv, summary: 'Summary' },
  };
}

/** An outbox on fakes, with control over when the backend's responses arrive. */
export class OutboxHarness {
  /** While true, the backend processes a request at once, but its response waits for `completeRequest`. */
  delaysResponses = false;
  pendingRequests: ((failure?: BackendFailure) => void)[] = [];
  private instance: { outbox: Outbox; database: Database };
  private isConnected = true;

  constructor(public services: FakeServices) {
    this.instance = this.createInstance();
  }

  get outbox(): Outbox {
    return this.instance.outbox;
  }

  get database(): Database {
    return this.instance.database;
  }

  getMails(): readonly OutboxMail[] {
    return selectMails(this.database.store.getState());
  }

  /** The previous instance receives no further tick, connectivity event or response. */
  relaunchApp(): Promise<void> {
    const { backend, clock, fileStore, keyValueStore } = this.services;
    this.services = createFakeServices({
      backend,
      fileStore,
      keyValueStore,
      clock: createManualClock(clock.getNowMs()),
    });
    this.services.connectivity.setConnected(this.isConnected);
    this.pendingRequests = [];
    this.instance = this.createInstance();
    return flushPromises();
  }

  setConnected(isConnected: boolean): Promise<void> {
    this.isConnected = isConnected;
    this.services.connectivity.setConnected(isConnected);
    return flushPromises();
  }

  advanceTime(durationMs: number): Promise<void> {
    this.services.clock.advanceTime(durationMs);
    return flushPromises();
  }

  /** Delivers the oldest pending response, or `failure` in its place. */
  completeRequest(failure?: BackendFailure): Promise<void> {
    this.pendingRequests.shift()?.(failure);
    return flushPromises();
  }

  private createInstance(): OutboxHarness['instance'] {
    const { backend } = this.services;
    const sendMail: BackendClient['sendMail'] = async (mail, idempotencyKey) => {
      const result = await backend.sendMail(mail, idempotencyKey);
      if (!this.delaysResponses) return result;
      return new Promise((resolve) => this.pendingRequests.push((failure) => resolve(failure ?? result)));
    };
    const runtime = createBaseRuntime({ ...this.services, backend: { ...backend, sendMail } });
    return { outbox: createOutbox(runtime), database: runtime.database };
  }
}
