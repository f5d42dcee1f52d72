import { MS_PER_SECOND } from '@chockmark/core/time/units';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { BaseRuntime } from '@/runtime/baseRuntime';
import type { AppServices } from '@/services/appServices';
import type { BackendResult } from '@/services/backendClient';
import { createFailure } from '@/services/backendFailures';
import { putRecord } from '@/storage/records';
import { describeError, logServiceFailure } from '@/utils/errors';
import { memoizeSuccess } from '@/utils/memoizeSuccess';
import {
  applyAttemptResult,
  createQueuedMail,
  type Delay,
  getRetryDelayMs,
  isDelayActive,
  type OutboxMail,
  requeueMail,
} from './outboxMail';
import {
  getContentPath,
  type MailDraft,
  outboxDocument,
  readMailContent,
  removeOrphanedContent,
  selectMails,
  updateMail,
  writeMailContent,
} from './outboxRepository';

const MISSING_CONTENT_MESSAGE =
  'The attachment is no longer on this phone. Send these flights again from the log.';

/** Makes one attempt to send `mail`. Never rejects: unreadable content counts as a refusal, with its reason. */
async function deliverMail(
  { backend, fileStore }: Pick<AppServices, 'backend' | 'fileStore'>,
  { id, to, idempotencyKey }: OutboxMail,
): Promise<BackendResult<null>> {
  try {
    const content = await readMailContent(fileStore, id);
    if (!content) return createFailure('refused', MISSING_CONTENT_MESSAGE);
    return await backend.sendMail({ to, ...content }, idempotencyKey);
  } catch (error) {
    return createFailure('refused', describeError(error));
  }
}

/** Decoding a larger mail blocks the JavaScript thread noticeably, so it waits until the launch is over. */
const MAX_LAUNCH_FLIGHT_COUNT = 200;
export const LAUNCH_DELAY_MS = 10 * MS_PER_SECOND;

type OutboxRuntime = Pick<BaseRuntime, 'services' | 'database' | 'waitUntilDatabaseOpen'>;

export interface OutboxState {
  /** Null until the first report. */
  isConnected: boolean | null;
  sendingMailId: string | null;
}

/** Stores mail, and sends it one request at a time until the server accepts or refuses it. */
export class Outbox {
  readonly store = createStore<OutboxState>(() => ({ isConnected: null, sendingMailId: null }));
  private readonly flushMutex = new Mutex();
  private readonly waitUntilLoaded = memoizeSuccess(() => this.loadMails());
  /** By mail id. They are not stored, so a launch retries at once. */
  private readonly delays = new Map<string, Delay>();
  /** Idempotency keys that get one attempt despite a delay or an offline report, which can be stale. */
  private readonly forcedKeys = new Set<string>();
  private unsubscribeFromTicks: (() => void) | null = null;

  constructor(private readonly runtime: OutboxRuntime) {
    runtime.database.store.subscribe((state, previousState) => {
      if (selectMails(state) !== selectMails(previousState)) void this.flushQueue();
    });
    runtime.services.connectivity.subscribe((isConnected) => this.handleConnectivity(isConnected));
  }

  /** Resolves once the mail is stored, which is before it is sent. */
  async queueMail(to: string, { content, ...description }: MailDraft): Promise<void> {
    const { database, services } = this.runtime;
    await this.waitUntilLoaded();
    const mail = createQueuedMail(
      { ...description, to, id: services.createId(), idempotencyKey: services.createId() },
      services.clock.getNowMs(),
    );
    await writeMailContent(services.fileStore, mail.id, content);
    try {
      await database.runTransaction((transaction) => putRecord(transaction, outboxDocument, mail), {
        onWriteFailure: 'reject',
      });
    } catch (error) {
      await Promise.allSettled([services.fileStore.removeFile(getContentPath(mail.id))]);
      throw error;
    }
  }

  /** Queues a mail of any status for an immediate attempt. `to` defaults to its current recipient. */
  async resendMail(mailId: string, to?: string): Promise<void> {
    const { clock, createId } = this.runtime.services;
    await this.changeMail(mailId, (mail) => {
      const queuedMail = requeueMail(mail, to ?? mail.to, createId(), clock.getNowMs());
      this.forcedKeys.add(queuedMail.idempotencyKey);
      return queuedMail;
    });
  }

  deleteMail(mailId: string): Promise<void> {
    return this.changeMail(mailId, () => null);
  }

  /** Waits for a running flush, then attempts each mail that is due. Never rejects. */
  flushQueue(): Promise<void> {
    return this.flushMutex
      .runExclusive(async () => {
        await this.waitUntilLoaded();
        for (let mail = this.findDueMail(); mail; mail = this.findDueMail()) await this.attemptMail(mail);
      })
      .catch((error: unknown) => logServiceFailure('Outbox.flushQueue', error))
      .finally(() => this.updateTickSubscription());
  }

  private async loadMails(): Promise<void> {
    const { database, services, waitUntilDatabaseOpen } = this.runtime;
    await waitUntilDatabaseOpen();
    const mails = await database.readRecords(outboxDocument);
    for (const { id, flightCount } of mails) {
      if (flightCount > MAX_LAUNCH_FLIGHT_COUNT) this.delayMail(id, LAUNCH_DELAY_MS);
    }
    await removeOrphanedContent(services.fileStore, mails).catch((error: unknown) =>
      logServiceFailure('removeOrphanedContent', error),
    );
  }

  private handleConnectivity(isConnected: boolean): void {
    const wasConnected = this.store.getState().isConnected;
    if (isConnected === wasConnected) return;
    if (wasConnected === false) this.delays.clear();
    this.store.setState({ isConnected });
    void this.flushQueue();
  }

  private getQueuedMails(): OutboxMail[] {
    return selectMails(this.runtime.database.store.getState()).filter(({ status }) => status === 'queued');
  }

  private findDueMail(): OutboxMail | undefined {
    const { isConnected } = this.store.getState();
    return this.getQueuedMails().find(
      (mail) => this.forcedKeys.has(mail.idempotencyKey) || (isConnected && !this.isDelayed(mail)),
    );
  }

  private delayMail(mailId: string, durationMs: number): void {
    this.delays.set(mailId, { startMs: this.runtime.services.clock.getNowMs(), durationMs });
  }

  private isDelayed({ id, serverDelay }: OutboxMail): boolean {
    const nowMs = this.runtime.services.clock.getNowMs();
    return isDelayActive(this.delays.get(id), nowMs) || isDelayActive(serverDelay, nowMs);
  }

  private async attemptMail(mail: OutboxMail): Promise<void> {
    const { services } = this.runtime;
    const retryDelayMs = getRetryDelayMs(mail.attemptCount + 1);
    this.forcedKeys.delete(mail.idempotencyKey);
    this.delayMail(mail.id, retryDelayMs);
    this.store.setState({ sendingMailId: mail.id });
    try {
      const result = await deliverMail(services, mail);
      // The delay counts from the end of the request, unless a reconnect has cleared it meanwhile.
      if (this.delays.has(mail.id)) this.delayMail(mail.id, retryDelayMs);
      // A different key means that the address was changed during the request.
      await this.changeMail(mail.id, (stored) =>
        stored.idempotencyKey === mail.idempotencyKey
          ? applyAttemptResult(stored, result, services.clock.getNowMs())
          : stored,
      );
    } finally {
      this.store.setState({ sendingMailId: null });
    }
  }

  private async changeMail(mailId: string, update: (mail: OutboxMail) => OutboxMail | null): Promise<void> {
    const { database, services } = this.runtime;
    await this.waitUntilLoaded();
    await database.runTransaction((transaction) =>
      updateMail(transaction, services.fileStore, mailId, update),
    );
  }

  /** The clock ticks only for a subscriber, so an idle or offline outbox uses no timer. */
  private updateTickSubscription(): void {
    if (this.store.getState().isConnected && this.getQueuedMails().length > 0) {
      this.unsubscribeFromTicks ??= this.runtime.services.clock.subscribeToTicks(() => {
        if (!this.flushMutex.isLocked() && this.findDueMail()) void this.flushQueue();
      });
    } else {
      this.unsubscribeFromTicks?.();
      this.unsubscribeFromTicks = null;
    }
  }
}

/** Returns an outbox that starts sending by itself once the database is open. */
export function createOutbox(runtime: OutboxRuntime): Outbox {
  return new Outbox(runtime);
}
