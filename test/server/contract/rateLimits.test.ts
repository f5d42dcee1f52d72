import type { BackendOptions } from '@chockmark/dev/backend/startFakeBackend';
import { ApiClient, collectConcurrentStatuses, collectStatuses } from '@chockmark/test/server/apiClient';
import { createLowLimitOptions } from '@chockmark/test/server/lowRateLimits';
import { createMailRequest, SAMPLE_CHECKLIST, UNKNOWN_CODE } from '@chockmark/test/server/sampleRequests';
import type { TestBackend } from '@chockmark/test/server/testBackend';

import { BACKENDS } from './backends';

describe.each(BACKENDS)('rate limits on $name', ({ startBackend }) => {
  let backend: TestBackend;
  const createClient = (address?: string) => new ApiClient(backend.url, address);

  function setUpBackend(options: BackendOptions) {
    beforeAll(async () => {
      backend = await startBackend(options);
    });
    afterAll(() => backend?.stop());
  }

  describe('per client and recipient', () => {
    setUpBackend(
      createLowLimitOptions('sharesPerClient', 'unknownCodesPerClient', 'mailPerClient', 'mailPerRecipient'),
    );

    it('limits concurrent share creation, says when to retry, and serves other clients', async () => {
      const client = createClient();
      expect(await collectConcurrentStatuses(5, () => client.postShare(SAMPLE_CHECKLIST))).toEqual([
        201, 201, 429, 429, 429,
      ]);

      const { headers, body } = await client.postShare(SAMPLE_CHECKLIST);
      expect(Number(headers['retry-after'])).toBeGreaterThan(0);
      expect(Number(headers['retry-after'])).toBeLessThanOrEqual(3600);
      expect(body).toEqual({
        code: 'rate_limited',
        message: expect.stringMatching(/Try again in \d+ minutes\.$/),
      });
      expect((await createClient().postShare(SAMPLE_CHECKLIST)).status).toBe(201);
    });

    it('counts only unknown codes, and then refuses existing codes too', async () => {
      const client = createClient();
      const { code } = (await client.postShare(SAMPLE_CHECKLIST)).body;
      expect(await collectStatuses(3, () => client.getShare(code))).toEqual([200, 200, 200]);
      expect(await collectConcurrentStatuses(4, () => client.getShare(UNKNOWN_CODE))).toEqual([
        404, 404, 429, 429,
      ]);
      expect((await client.getShare(code)).status).toBe(429);
      expect((await createClient().getShare(code)).status).toBe(200);
    });

    it.each([
      ['addresses in one IPv6 /48', ['2001:db8:1::1', '2001:DB8:1:ff00::2', '2001:db8:1:2:3:4:5:6']],
      ['an IPv4 address and its IPv6 mappings', ['192.0.2.1', '::ffff:192.0.2.1', '::ffff:c000:201']],
      ['forged hops before its address', ['192.0.2.2', '198.51.100.1, 192.0.2.2', '198.51.100.2, 192.0.2.2']],
    ])('limits mail from a client that uses %s', async (_description, addresses) => {
      const statuses = await collectStatuses(3, (index) =>
        createClient(addresses[index]).postMail(createMailRequest()),
      );
      expect(statuses).toEqual([200, 200, 429]);
    });

    it.each([
      [['club@example.com', 'CLUB@Example.com', 'club+3@example.com']],
      [['chockmarktest@gmail.com', 'chockmark.test@gmail.com', 'c.hockmarktest@googlemail.com']],
    ])('limits mail to one mailbox spelled %j, at no cost to the refused client', async (spellings) => {
      for (const to of spellings.slice(0, 2)) await createClient().postMail(createMailRequest({ to }));

      const client = createClient();
      expect(
        await collectStatuses(2, () => client.postMail(createMailRequest({ to: spellings[2] }))),
      ).toEqual([429, 429]);
      expect((await client.postMail(createMailRequest())).status).toBe(200);
    });

    it('confirms a recorded success after the limit is exhausted', async () => {
      const client = createClient();
      const request = createMailRequest();
      const keys = ['key-1', 'key-1', 'key-2', 'key-3', 'key-1'];
      expect(await collectStatuses(5, (index) => client.postMail(request, keys[index]))).toEqual([
        200, 200, 200, 429, 200,
      ]);
    });

    it('counts rejected recipients, so that addresses cannot be enumerated', async () => {
      await backend.setFailureMode('recipient-rejected');
      const client = createClient();
      const statuses = await collectStatuses(3, () => client.postMail(createMailRequest()));
      await backend.setFailureMode('none');
      expect(statuses).toEqual([422, 422, 429]);
    });
  });

  describe('overall', () => {
    setUpBackend(createLowLimitOptions('sharesOverall', 'mailOverall'));

    it('limits shares and mail across clients', async () => {
      expect(await collectStatuses(3, () => createClient().postShare(SAMPLE_CHECKLIST))).toEqual([
        201, 201, 429,
      ]);
      expect(await collectStatuses(3, () => createClient().postMail(createMailRequest()))).toEqual([
        200, 200, 429,
      ]);
    });
  });

  describe('for failed requests', () => {
    setUpBackend(
      createLowLimitOptions('uploadsPerClient', 'mailPerClient', 'mailPerRecipient', 'mailOverall'),
    );

    it('consumes no limit during an SMTP outage', async () => {
      const client = createClient();
      const request = createMailRequest();
      await backend.setFailureMode('outage');
      expect(await collectStatuses(4, () => client.postMail(request, 'key'))).toEqual([503, 503, 503, 503]);
      await backend.setFailureMode('none');
      expect((await client.postMail(request, 'key')).status).toBe(200);
    });

    it('stops parsing the bodies of a client that floods it with invalid ones', async () => {
      const client = createClient();
      expect(await collectStatuses(3, () => client.postBody('/mail', '{'))).toEqual([400, 400, 429]);
    });
  });

  describe('without a trusted proxy', () => {
    setUpBackend({ rateLimits: createLowLimitOptions('sharesPerClient').rateLimits });

    it('ignores X-Forwarded-For', async () => {
      expect(await collectStatuses(3, () => createClient().postShare(SAMPLE_CHECKLIST))).toEqual([
        201, 201, 429,
      ]);
    });
  });
});
