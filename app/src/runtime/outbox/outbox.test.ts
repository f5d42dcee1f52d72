import { createFakeServices, type FakeServices } from '@chockmark/test/fakes/fakeServices';
import { flushPromises } from '@chockmark/test/fakes/flushPromises';
import { createTestFlight } from '@chockmark/test/logbook/testFlights';
import { createTestDraft, OutboxHarness } from '@chockmark/test/mail/outboxHarness';
import { createSeededStore } from '@chockmark/test/storage/seedDatabase';

import { createMailDraft } from '@/features/mail/services/mailDraft';
import { createFailure } from '@/services/backendFailures';
import { ALL_DATES, changeFlights } from '@/storage/flightRepository';
import { LAUNCH_DELAY_MS } from './outbox';
import { MAX_RETRY_DELAY_MS } from './outboxMail';
import { MAX_SENT_MAIL_COUNT } from './outboxRepository';

const TO = 'pilot@example.com';

async function launchOutbox(overrides: Partial<FakeServices> = {}) {
  const harness = new OutboxHarness(createFakeServices(overrides));
  await flushPromises();
  return harness;
}

async function queueMail(harness: OutboxHarness, draft = createTestDraft()) {
  await harness.outbox.queueMail(TO, draft);
  await flushPromises();
  return harness.getMails().at(-1)?.id ?? '';
}

function getRequestKeys(harness: OutboxHarness) {
  return harness.services.backend.mailRequests.map(({ idempotencyKey }) => idempotencyKey);
}

it('sends the stored content once and marks it as sent', async () => {
  const harness = await launchOutbox();
  await queueMail(harness, createTestDraft('\ufeffDate\r\nZürich ✈'));
  await harness.relaunchApp();
  expect(harness.services.backend.mailRequests.map(({ mail }) => mail)).toEqual([
    { to: TO, csv: '\ufeffDate\r\nZürich ✈', summary: 'Summary' },
  ]);
  expect(harness.getMails()).toMatchObject([{ status: 'sent', attemptCount: 0 }]);
});

it.each([
  ['timeout', 'queued', 2],
  ['unreachable', 'queued', 2],
  ['server-error', 'queued', 2],
  ['deferred', 'queued', 2],
  ['malformed-reply', 'queued', 2],
  ['refused', 'failed', 0],
  ['not-found', 'failed', 0],
  ['not-configured', 'failed', 0],
] as const)('maps the failure %s to the status %s', async (cause, status, attemptCount) => {
  const harness = await launchOutbox();
  harness.services.backend.failure = createFailure(cause);
  await queueMail(harness);
  await harness.advanceTime(MAX_RETRY_DELAY_MS);
  expect(harness.getMails()).toMatchObject([{ status, attemptCount, failureMessage: expect.any(String) }]);
  expect(getRequestKeys(harness)).toHaveLength(status === 'queued' ? 2 : 1);
});

it('doubles the retry delay up to 30 minutes, with one idempotency key', async () => {
  const harness = await launchOutbox();
  harness.services.backend.failure = createFailure('server-error');
  await queueMail(harness);
  for (const [index, delayS] of [15, 30, 60, 120, 240, 480, 960, 1800, 1800].entries()) {
    await harness.advanceTime(delayS * 1000 - 1);
    expect(getRequestKeys(harness)).toHaveLength(index + 1);
    await harness.advanceTime(1);
    expect(getRequestKeys(harness)).toHaveLength(index + 2);
  }
  expect(new Set(getRequestKeys(harness)).size).toBe(1);
});

it('retries at once on reconnect, on launch, and when the clock is set back', async () => {
  const harness = await launchOutbox();
  harness.services.backend.failure = createFailure('unreachable');
  await queueMail(harness);
  await harness.setConnected(false);
  await harness.setConnected(true);
  expect(getRequestKeys(harness)).toHaveLength(2);
  await harness.relaunchApp();
  expect(getRequestKeys(harness)).toHaveLength(3);
  await harness.advanceTime(-MAX_RETRY_DELAY_MS);
  expect(getRequestKeys(harness)).toHaveLength(4);
});

describe('after Retry-After', () => {
  const RETRY_AFTER_MS = 4 * MAX_RETRY_DELAY_MS;

  async function queueDeferredMail() {
    const harness = await launchOutbox();
    harness.services.backend.failure = {
      ...createFailure('deferred', 'Daily limit.'),
      retryAfterMs: RETRY_AFTER_MS,
    };
    const mailId = await queueMail(harness);
    harness.services.backend.failure = null;
    return { harness, mailId };
  }

  it('shows the reason and waits, also across a reconnect and a launch', async () => {
    const { harness } = await queueDeferredMail();
    await harness.setConnected(false);
    await harness.setConnected(true);
    await harness.relaunchApp();
    await harness.advanceTime(RETRY_AFTER_MS - 1);
    expect(harness.getMails()).toMatchObject([{ status: 'queued', failureMessage: 'Daily limit.' }]);
    await harness.advanceTime(1);
    expect(harness.getMails()).toMatchObject([{ status: 'sent' }]);
  });

  it.each([TO, 'club@example.com'])('attempts a resend to %s at once, and discards the delay', async (to) => {
    const { harness, mailId } = await queueDeferredMail();
    harness.services.backend.failure = createFailure('unreachable');
    await harness.outbox.resendMail(mailId, to);
    await flushPromises();
    expect(getRequestKeys(harness)).toHaveLength(2);
    await harness.advanceTime(MAX_RETRY_DELAY_MS);
    expect(getRequestKeys(harness)).toHaveLength(3);
  });
});

it('makes no attempt while offline, except on request', async () => {
  const harness = await launchOutbox();
  await harness.setConnected(false);
  const mailId = await queueMail(harness);
  await harness.relaunchApp();
  await harness.advanceTime(MAX_RETRY_DELAY_MS);
  expect(getRequestKeys(harness)).toEqual([]);
  await harness.outbox.resendMail(mailId);
  await flushPromises();
  expect(harness.getMails()).toMatchObject([{ status: 'sent' }]);
});

it('retains the key for a failed mail, and changes it for a new address or a second copy', async () => {
  const harness = await launchOutbox();
  harness.services.backend.failure = createFailure('refused');
  const mailId = await queueMail(harness);
  for (const to of [TO, 'club@example.com', 'club@example.com']) {
    await harness.outbox.resendMail(mailId, to);
    await flushPromises();
    harness.services.backend.failure = null;
  }
  const keys = getRequestKeys(harness);
  expect(keys.map((key) => keys.indexOf(key))).toEqual([0, 0, 2, 3]);
});

it('does not apply the result for an old address to a new one', async () => {
  const harness = await launchOutbox();
  harness.delaysResponses = true;
  const mailId = await queueMail(harness);
  await harness.outbox.resendMail(mailId, 'club@example.com');
  await harness.completeRequest();
  expect(harness.getMails()).toMatchObject([{ to: 'club@example.com', status: 'queued' }]);
  await harness.completeRequest();
  expect(harness.getMails()).toMatchObject([{ to: 'club@example.com', status: 'sent' }]);
});

it('sends entries as they were when queued, despite later edits and deletions', async () => {
  const editedFlight = createTestFlight({ id: 'edited', remarks: 'Original remark' });
  const deletedFlight = createTestFlight({ id: 'deleted', date: '2026-01-05' });
  const harness = await launchOutbox({
    keyValueStore: await createSeededStore({ flights: [editedFlight, deletedFlight] }),
  });
  await harness.setConnected(false);
  await queueMail(harness, await createMailDraft(harness.database, ALL_DATES));
  await harness.database.runTransaction((transaction) =>
    changeFlights(transaction, { removed: [deletedFlight], added: [{ ...editedFlight, remarks: 'Edited' }] }),
  );
  await harness.setConnected(true);
  expect([...harness.services.backend.sentMail.values()]).toMatchObject([
    {
      csv: expect.stringMatching(/2026-01-05.*Original remark/s),
      summary: expect.stringContaining('Flights: 2'),
    },
  ]);
  expect(harness.getMails()).toMatchObject([
    { flightCount: 2, firstDate: '2026-01-05', lastDate: editedFlight.date },
  ]);
});

it('writes a large log once, and does not read it during the launch', async () => {
  const harness = await launchOutbox();
  const { backend, fileStore, keyValueStore } = harness.services;
  backend.failure = createFailure('server-error');
  const writeFile = jest.spyOn(fileStore, 'writeFile');
  await queueMail(harness, { ...createTestDraft('row\r\n'.repeat(20_000)), flightCount: 20_000 });

  const readFile = jest.spyOn(fileStore, 'readFile');
  await harness.relaunchApp();
  expect(readFile).not.toHaveBeenCalled();
  await harness.advanceTime(LAUNCH_DELAY_MS);
  expect(backend.mailRequests).toHaveLength(2);
  expect(writeFile).toHaveBeenCalledTimes(1);
  expect([...keyValueStore.entries.values()].join('').length).toBeLessThan(1000);
});

it('retains only the latest sent mails and their files, and every failed one', async () => {
  const harness = await launchOutbox();
  harness.services.backend.failure = createFailure('refused');
  const failedId = await queueMail(harness);
  harness.services.backend.failure = null;
  const sentIds = [];
  for (let index = 0; index < MAX_SENT_MAIL_COUNT + 3; index++) sentIds.push(await queueMail(harness));
  expect(harness.getMails().map(({ id }) => id)).toEqual([failedId, ...sentIds.slice(3)]);
  expect(harness.services.fileStore.files.size).toBe(MAX_SENT_MAIL_COUNT + 1);
});

it('fails a mail whose file is missing, and removes a file that has no mail', async () => {
  const harness = await launchOutbox();
  const { files } = harness.services.fileStore;
  await harness.setConnected(false);
  await queueMail(harness);
  files.clear();
  files.set('outbox/orphan.json', new Uint8Array(1));
  await harness.relaunchApp();
  await harness.setConnected(true);
  expect(harness.getMails()).toMatchObject([
    { status: 'failed', failureMessage: expect.stringContaining('no longer on this phone') },
  ]);
  expect(files.size).toBe(0);
});

it('rejects a mail that cannot be stored, and neither sends nor retains it', async () => {
  const harness = await launchOutbox();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  harness.services.keyValueStore.beforeWrite = () => Promise.reject(new Error('ENOSPC'));
  await expect(queueMail(harness)).rejects.toThrow('could not save');
  await harness.advanceTime(MAX_RETRY_DELAY_MS);
  expect(getRequestKeys(harness)).toEqual([]);
  expect(harness.services.fileStore.files.size).toBe(0);
});
