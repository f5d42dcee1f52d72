import { MS_PER_HOUR } from '@chockmark/core/time/units';
import { type BackendOptions, startFakeBackend } from '@chockmark/dev/backend/startFakeBackend';
import { ApiClient, collectConcurrentStatuses, collectStatuses } from '@chockmark/test/server/apiClient';
import { createLowLimitOptions } from '@chockmark/test/server/lowRateLimits';
import {
  createMailRequest,
  createUniqueShare,
  SAMPLE_CHECKLIST,
  UNKNOWN_CODE,
} from '@chockmark/test/server/sampleRequests';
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
      const statuses = await collectConcurrentStatuses(5, () => client.postShare(createUniqueShare()));
      expect(statuses.filter((status) => status !== 429 && status !== 503)).toEqual([201, 201]);

      const { headers, body } = await client.postShare(createUniqueShare());
      expect(Number(headers['retry-after'])).toBeGreaterThan(0);
      expect(Number(headers['retry-after'])).toBeLessThanOrEqual(3600);
      expect(body).toEqual({
        code: 'rate_limited',
        message: expect.stringMatching(/Try again in \d+ minutes\.$/),
      });
      expect((await createClient().postShare(createUniqueShare())).status).toBe(201);
    });

    it('does not count a share that is already stored', async () => {
      const client = createClient();
      const share = createUniqueShare();
      expect(await collectStatuses(3, () => client.postShare(share))).toEqual([201, 201, 201]);
    });

    it('defers mail only briefly while hanging deliveries hold the quota, and releases it when they fail', async () => {
      const client = createClient();
      const request = createMailRequest();
      const deliveries = [];
      while (deliveries.length < 2) {
        const pausedDelivery = backend.pauseNextDelivery();
        deliveries.push({ response: client.postMail(request), resumeDelivery: await pausedDelivery });
      }
      const deferredResponses = [
        await client.postMail(createMailRequest()),
        await createClient().postMail(request),
      ];

      await backend.setFailureMode('outage');
      for (const { response, resumeDelivery } of deliveries) {
        resumeDelivery();
        expect((await response).status).toBe(503);
      }
      await backend.setFailureMode('none');
      expect(deferredResponses).toMatchObject(
        Array(2).fill({ status: 503, headers: { 'retry-after': '15' } }),
      );
      expect(await collectStatuses(2, () => client.postMail(request))).toEqual([200, 200]);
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
    ])('defers mail to one mailbox spelled %j, at no cost to the refused client', async (spellings) => {
      for (const to of spellings.slice(0, 2)) await createClient().postMail(createMailRequest({ to }));

      const client = createClient();
      expect(
        await collectStatuses(2, () => client.postMail(createMailRequest({ to: spellings[2] }))),
      ).toEqual([503, 503]);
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

    it.each([
      ['shares', () => createClient().postShare(createUniqueShare()), 201, 'server_busy'],
      ['mail', () => createClient().postMail(createMailRequest()), 200, 'mail_deferred'],
    ])('defers %s that other clients have exhausted', async (_description, sendRequest, status, code) => {
      expect(await collectStatuses(2, sendRequest)).toEqual([status, status]);
      const response = await sendRequest();
      expect(response).toMatchObject({ status: 503, body: { code } });
      expect(Number(response.headers['retry-after'])).toBeGreaterThan(3000);
    });
  });

  describe("for one client's part of a shared limit", () => {
    setUpBackend({
      rateLimits: {
        mailPerClientAndRecipient: { maxCount: 1, windowMs: MS_PER_HOUR },
        hourlyMailPerClient: { maxCount: 2, windowMs: MS_PER_HOUR },
      },
    });

    it('defers only that client', async () => {
      const client = createClient();
      const recipients = ['office', 'office', 'home', 'instructor'].map((name) => `${name}@example.com`);
      expect(
        await collectStatuses(4, (index) => client.postMail(createMailRequest({ to: recipients[index] }))),
      ).toEqual([200, 503, 200, 503]);
      expect((await createClient().postMail(createMailRequest({ to: recipients[0] }))).status).toBe(200);
    });
  });

  describe('for failed requests', () => {
    const { rateLimits } = createLowLimitOptions('mailPerClient', 'mailPerRecipient', 'mailOverall');
    setUpBackend({ rateLimits: { ...rateLimits, uploadsPerClient: { maxCount: 5, windowMs: MS_PER_HOUR } } });

    it('consumes no mail limit during an SMTP outage', async () => {
      const client = createClient();
      const request = createMailRequest();
      await backend.setFailureMode('outage');
      expect(await collectStatuses(4, () => client.postMail(request, 'key'))).toEqual([503, 503, 503, 503]);
      await backend.setFailureMode('none');
      expect((await client.postMail(request, 'key')).status).toBe(200);
    });

    it('stops parsing the bodies of a client that floods it with invalid ones', async () => {
      const client = createClient();
      expect(await collectStatuses(5, () => client.postBody('/mail', '{'))).toEqual(Array(5).fill(400));
      expect(await client.postBody('/mail', '{')).toMatchObject({
        status: 503,
        headers: { 'retry-after': expect.any(String) },
      });
    });
  });

  describe('by default', () => {
    const logLines: string[] = [];
    setUpBackend({ logStream: { write: (line) => logLines.push(line) } });

    it('delivers the logs of 25 pilots on one network to one office', async () => {
      const client = createClient();
      const request = createMailRequest();
      expect(
        await collectConcurrentStatuses(25, (index) => client.postMail(request, `key-${index}`)),
      ).toEqual(Array(25).fill(200));
      expect(await backend.getReceivedMail()).toHaveLength(25);
    });

    it('limits each client of a loopback proxy separately, and warns if the proxy identifies none', async () => {
      const client = createClient();
      const { code } = (await client.postShare(SAMPLE_CHECKLIST)).body;
      await collectStatuses(20, () => client.getShare(UNKNOWN_CODE));
      expect((await client.getShare(code)).status).toBe(429);
      expect((await createClient().getShare(code)).status).toBe(200);
      await (await fetch(`${backend.url}/health`)).text();
      expect(logLines.join('')).not.toContain('TRUSTED_PROXIES');

      await (await fetch(`${backend.url}/shares/${code}`)).text();
      expect(logLines.join('')).toMatch(/no X-Forwarded-For.*TRUSTED_PROXIES/);
    });
  });

  describe('behind an untrusted proxy', () => {
    const logLines: string[] = [];
    setUpBackend({
      ...createLowLimitOptions('sharesPerClient'),
      trustedProxies: ['192.0.2.0/24'],
      logStream: { write: (line) => logLines.push(line) },
    });

    it('ignores X-Forwarded-For, and logs the setting and the exhausted limit once', async () => {
      expect(await collectStatuses(4, () => createClient().postShare(createUniqueShare()))).toEqual([
        201, 201, 429, 429,
      ]);
      expect(logLines.filter((line) => !line.includes('listening'))).toEqual([
        expect.stringContaining('not listed in TRUSTED_PROXIES'),
        expect.stringContaining('sharesPerClient is exhausted'),
      ]);
    });
  });
});

it('serves the next pilot after ten clients have sent all the mail that the default limits allow', async () => {
  const backend = await startFakeBackend(0);
  const exhaustLimit = async (client: ApiClient) => {
    while ((await client.postMail(createMailRequest())).status === 200);
  };
  await Promise.all(Array.from({ length: 10 }, () => exhaustLimit(new ApiClient(backend.url))));
  const response = await new ApiClient(backend.url).postMail(createMailRequest()).finally(backend.stop);
  expect(response.status).toBe(200);
});
