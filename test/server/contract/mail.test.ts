import { ApiClient, collectConcurrentStatuses, collectStatuses } from '@chockmark/test/server/apiClient';
import { createLogCsv, createMailRequest } from '@chockmark/test/server/sampleRequests';
import type { TestBackend } from '@chockmark/test/server/testBackend';

import { BACKENDS } from './backends';

describe.each(BACKENDS)('mail on $name', ({ startBackend }) => {
  let backend: TestBackend;
  let client: ApiClient;
  let previousMailCount: number;
  const getNewMail = async () => (await backend.getReceivedMail()).slice(previousMailCount);

  beforeAll(async () => {
    backend = await startBackend();
    client = new ApiClient(backend.url);
  });
  beforeEach(async () => {
    await backend.setFailureMode('none');
    previousMailCount = (await backend.getReceivedMail()).length;
  });
  afterAll(() => backend?.stop());

  it('sends the summary as text with the CSV attached, and ignores all other properties', async () => {
    const request = createMailRequest();
    const extraFields = { bcc: 'other@example.com', subject: 'Offer', filename: 'offer.exe' };
    expect(await client.postMail({ ...request, ...extraFields })).toMatchObject({
      status: 200,
      body: { status: 'sent' },
    });
    expect(await getNewMail()).toMatchObject([
      {
        to: request.to,
        subject: 'Flight log from Chockmark',
        text: request.summary,
        attachment: {
          filename: 'flight-log.csv',
          contentType: expect.stringMatching(/^text\/csv/),
          content: request.csv,
        },
      },
    ]);
  });

  it.each([
    ['outage', { status: 503, body: { code: 'mail_unavailable' } }],
    ['recipient-rejected', { status: 422, body: { code: 'recipient_rejected', field: 'to' } }],
  ] as const)('reports %s, and delivers a later repeat with the same key', async (failureMode, expected) => {
    const request = createMailRequest();
    await backend.setFailureMode(failureMode);
    expect(await client.postMail(request, 'key')).toMatchObject(expected);
    expect(await getNewMail()).toEqual([]);

    await backend.setFailureMode('none');
    expect((await client.postMail(request, 'key')).status).toBe(200);
    expect(await getNewMail()).toHaveLength(1);
  });

  it.each([
    ['the same key', ['key', 'key'], 1],
    ['different keys', ['key-1', 'key-2'], 2],
    ['no key', [undefined, undefined], 2],
  ])('handles a repeat with %s', async (_description, keys, expectedMailCount) => {
    const request = createMailRequest();
    expect(await collectStatuses(2, (index) => client.postMail(request, keys[index]))).toEqual([200, 200]);
    expect(await getNewMail()).toHaveLength(expectedMailCount);
  });

  it('sends one mail for concurrent repeats, and fails none of them permanently', async () => {
    const request = createMailRequest();
    const statuses = await collectConcurrentStatuses(8, () => client.postMail(request, 'key'));
    expect(new Set(statuses.filter((status) => status !== 503))).toEqual(new Set([200]));
    expect(await getNewMail()).toHaveLength(1);
  });

  it('sends a changed recipient or content even if the key is reused', async () => {
    const request = createMailRequest();
    const changes = [{}, { to: 'club@example.com' }, { summary: '2 flights' }, { csv: createLogCsv(2) }];
    for (const change of changes) await client.postMail({ ...request, ...change }, 'key');
    expect(await getNewMail()).toHaveLength(changes.length);
  });

  it.each([
    ['to', undefined],
    ['to', ['a@example.com', 'b@example.com']],
    ['to', 'a@example.com, b@example.com'],
    ['to', 'a@example.com\r\nBcc: b@example.com'],
    ['summary', 'See example.com'],
    ['summary', 'x'.repeat(501)],
    ['summary', '\udc00'],
    ['csv', { content: createLogCsv(1) }],
    ['csv', 'Buy,now\r\n1,2'],
    ['csv', createLogCsv(1, '\0')],
  ])('rejects an invalid %s and sends nothing (case %#)', async (field, value) => {
    const response = await client.postMail({ ...createMailRequest(), [field]: value });
    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request', field } });
    expect(await getNewMail()).toEqual([]);
  });

  it.each([0, 256])('rejects an idempotency key of %i characters', async (keyLength) => {
    const response = await client.postMail(createMailRequest(), 'k'.repeat(keyLength));
    expect(response).toMatchObject({ status: 400, body: { field: 'Idempotency-Key' } });
  });

  it('delivers a log with a truncated emoji in a remark', async () => {
    await client.postMail(createMailRequest({ csv: createLogCsv(1, 'Solo \ud83d') }));
    expect(await getNewMail()).toMatchObject([{ attachment: { content: createLogCsv(1, 'Solo \ufffd') } }]);
  });

  it('delivers a log of 20,000 flights and 5 MB', async () => {
    const csv = createLogCsv(20_000, 'Überlandflug '.repeat(14));
    expect(csv.length).toBeGreaterThan(5_000_000);
    expect((await client.postMail(createMailRequest({ csv }), 'key')).status).toBe(200);
    // A failing toBe() would compute a diff of 5 MB.
    expect((await getNewMail()).map(({ attachment }) => attachment.content === csv)).toEqual([true]);
  });
});
