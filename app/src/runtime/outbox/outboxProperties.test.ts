import { createFakeServices } from '@chockmark/test/fakes/fakeServices';
import { flushPromises } from '@chockmark/test/fakes/flushPromises';
import { createTestDraft, OutboxHarness } from '@chockmark/test/mail/outboxHarness';
import fc from 'fast-check';

import { createFailure } from '@/services/backendFailures';
import { MAX_RETRY_DELAY_MS } from './outboxMail';
import { getContentPath } from './outboxRepository';

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    'queue',
    'resend',
    'delete',
    'respond',
    'respond',
    'time-out',
    'set-failure',
    'set-connected',
    'advance',
    'relaunch',
  ),
  mailIndex: fc.nat(5),
  to: fc.constantFrom('first@example.com', 'second@example.com'),
  cause: fc.constantFrom(null, 'server-error', 'refused'),
  isConnected: fc.boolean(),
  durationMs: fc.nat(MAX_RETRY_DELAY_MS),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Returns the number of additional deliveries that the step requests. */
async function runStep(harness: OutboxHarness, step: Step) {
  const mails = harness.getMails();
  const mail = mails[step.mailIndex % mails.length];
  const operations = {
    queue: () => harness.outbox.queueMail(step.to, createTestDraft(harness.services.createId())),
    resend: () => mail && harness.outbox.resendMail(mail.id, step.to),
    delete: () => mail && harness.outbox.deleteMail(mail.id),
    respond: () => harness.completeRequest(),
    'time-out': () => harness.completeRequest(createFailure('timeout')),
    'set-failure': () => (harness.services.backend.failure = step.cause && createFailure(step.cause)),
    'set-connected': () => harness.setConnected(step.isConnected),
    advance: () => harness.advanceTime(step.durationMs),
    relaunch: () => harness.relaunchApp(),
  };
  await operations[step.type]();
  await flushPromises();

  const deletedMail = step.type === 'delete' ? mail : undefined;
  const expectedIds = mails
    .filter((storedMail) => storedMail.status !== 'sent' && storedMail !== deletedMail)
    .map(({ id }) => id);
  expect(harness.getMails().map(({ id }) => id)).toEqual(expect.arrayContaining(expectedIds));

  const requestsCopy = step.type === 'resend' && mail && (mail.status === 'sent' || mail.to !== step.to);
  return step.type === 'queue' || requestsCopy ? 1 : 0;
}

function assertInvariants(harness: OutboxHarness) {
  const { backend, fileStore } = harness.services;
  const mails = harness.getMails();
  expect(harness.pendingRequests.length).toBeLessThanOrEqual(1);
  expect([...fileStore.files.keys()]).toEqual(mails.map(({ id }) => getContentPath(id)));
  for (const { idempotencyKey, to } of mails.filter(({ status }) => status === 'sent')) {
    expect(backend.sentMail.get(idempotencyKey)?.to).toBe(to);
  }
  const keys = new Set(backend.mailRequests.map(({ idempotencyKey }) => idempotencyKey));
  expect(new Set(backend.mailRequests.map((request) => JSON.stringify(request))).size).toBe(keys.size);
}

it('loses no mail, sends no duplicate, and makes one request at a time, in any order of events', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' }),
      async (steps) => {
        const harness = new OutboxHarness(createFakeServices());
        harness.delaysResponses = true;
        let maxDeliveryCount = 0;
        for (const step of steps) {
          maxDeliveryCount += await runStep(harness, step);
          assertInvariants(harness);
        }

        harness.services.backend.failure = null;
        harness.delaysResponses = false;
        await harness.completeRequest();
        await harness.setConnected(true);
        await harness.advanceTime(MAX_RETRY_DELAY_MS);
        assertInvariants(harness);
        expect(harness.getMails().filter(({ status }) => status === 'queued')).toEqual([]);
        expect(harness.services.backend.sentMail.size).toBeLessThanOrEqual(maxDeliveryCount);
      },
    ),
  );
});
