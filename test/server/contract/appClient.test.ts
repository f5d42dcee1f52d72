import { createLowLimitOptions } from '@chockmark/test/server/lowRateLimits';
import { createMailRequest } from '@chockmark/test/server/sampleRequests';
import type { TestBackend } from '@chockmark/test/server/testBackend';

import { createHttpBackendClient } from '@/services/httpBackendClient';
import { BACKENDS } from './backends';

describe.each(BACKENDS)("the app's client on $name", ({ startBackend }) => {
  let backend: TestBackend;
  const client = createHttpBackendClient({ getBaseUrl: () => backend.url });
  beforeAll(async () => {
    backend = await startBackend(createLowLimitOptions('mailOverall'));
  });
  afterAll(() => backend?.stop());

  it('reads the confirmation of a mail, and the reason and delay of a deferral', async () => {
    const mail = createMailRequest();
    for (const key of ['key-1', 'key-2'])
      expect(await client.sendMail(mail, key)).toEqual({ ok: true, value: null });
    const failure = await client.sendMail(mail, 'key-3');
    expect(failure).toMatchObject({ cause: 'deferred', message: 'Too many logs are being sent right now.' });
    expect(failure.retryAfterMs).toBeGreaterThan(3_000_000);
  });
});
