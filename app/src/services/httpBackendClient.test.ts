import { createHttpBackendClient } from './httpBackendClient';

const CODE = 'K7M2Q9XA';
const CHECKLIST = {
  title: 'Before landing',
  phase: 'before-landing',
  items: [{ kind: 'check', challenge: 'Fuel', response: 'Fullest tank' }],
};
const MAIL = { to: 'pilot@example.com', csv: 'Date\r\n', summary: '1 flight' };
const PENDING_PROMISE = new Promise(() => undefined);

function createResponse(status, body, headers = {}) {
  const text = typeof body === 'string' || body === PENDING_PROMISE ? body : JSON.stringify(body);
  return {
    status,
    ok: status >= 200 && status < 300,
    headers: new Map(Object.entries(headers)),
    text: async () => text,
  };
}

function createClient(response, baseUrl = 'https://api.test/') {
  const fetch = jest.fn().mockResolvedValue(response);
  return { fetch, client: createHttpBackendClient({ getBaseUrl: () => baseUrl, fetch }) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('shares', () => {
  it.each([
    ['one checklist by itself, without its id', [{ ...CHECKLIST, id: 'local' }], CHECKLIST],
    ['several checklists as a set', [CHECKLIST, CHECKLIST], { checklists: [CHECKLIST, CHECKLIST] }],
  ])('posts %s', async (_name, checklists, expectedBody) => {
    const { client, fetch } = createClient(createResponse(201, { code: CODE }));
    expect(await client.createShare(checklists)).toEqual({ ok: true, value: CODE });
    const [url, { method, body }] = fetch.mock.calls[0];
    expect([method, url, JSON.parse(body)]).toEqual(['POST', 'https://api.test/shares', expectedBody]);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('normalises the code and reads items without a kind as checks', async () => {
    const share = { ...CHECKLIST, items: [{ challenge: 'Fuel', response: 'Fullest tank' }] };
    const { client, fetch } = createClient(createResponse(200, share));
    expect(await client.getShare('k7m2-q9xa')).toEqual({ ok: true, value: [CHECKLIST] });
    expect(fetch.mock.calls[0][0]).toBe(`https://api.test/shares/${CODE}`);
  });

  it('sends no request for text that cannot be a code', async () => {
    const { client, fetch } = createClient(null);
    expect(await client.getShare('../health')).toMatchObject({ cause: 'not-found', message: 'Not found' });
    expect(fetch).not.toHaveBeenCalled();
  });

  it.each([
    [404, { code: 'not_found', message: 'No such share.' }, 'not-found', 'Not found'],
    [429, { code: 'rate_limited', message: 'Too many requests.' }, 'refused', 'Too many requests.'],
    [503, { code: 'database_unavailable', message: 'Unavailable.' }, 'server-error', 'Unavailable.'],
    [502, '<h1>Bad Gateway</h1>', 'server-error', 'Try again later'],
    [408, '', 'timeout', 'took too long'],
    [413, '<h1>Request Entity Too Large</h1>', 'refused', 'too much to send'],
    [200, '<h1>Log in to Wi-Fi</h1>', 'malformed-reply', 'Try again'],
    [200, { title: 'No items' }, 'malformed-reply', 'Try again'],
  ])('maps status %d with body %j to %s', async (status, body, cause, message) => {
    const { client } = createClient(createResponse(status, body));
    expect(await client.getShare(CODE)).toEqual({
      ok: false,
      cause,
      message: expect.stringContaining(message),
    });
  });
});

describe('mail', () => {
  it('posts the mail with its idempotency key', async () => {
    const { client, fetch } = createClient(createResponse(200, { status: 'sent' }));
    expect(await client.sendMail(MAIL, 'key-1')).toEqual({ ok: true, value: null });
    const [url, { headers, body }] = fetch.mock.calls[0];
    expect([url, headers['Idempotency-Key'], JSON.parse(body)]).toEqual([
      'https://api.test/mail',
      'key-1',
      MAIL,
    ]);
  });

  it.each([
    ['120', 120_000],
    ['99999999', 86_400_000],
    ['-5', undefined],
    ['soon', undefined],
  ])('reads Retry-After "%s" as %s ms', async (headerValue, expectedDelayMs) => {
    const { client } = createClient(createResponse(503, '', { 'Retry-After': headerValue }));
    expect((await client.sendMail(MAIL, 'key-1')).retryAfterMs).toBe(expectedDelayMs);
  });

  it.each([
    [200, ''],
    [204, ''],
    [200, { status: 'ok' }],
    [200, '<h1>Log in to Wi-Fi</h1>'],
  ])('does not treat status %d with body %j as a confirmation', async (status, body) => {
    const { client } = createClient(createResponse(status, body));
    expect(await client.sendMail(MAIL, 'key-1')).toMatchObject({ cause: 'malformed-reply' });
  });

  it('refuses a mail over the size limit without uploading it', async () => {
    const { client, fetch } = createClient(null);
    expect(await client.sendMail({ ...MAIL, csv: 'ü'.repeat(6e6) }, 'key-1')).toMatchObject({
      cause: 'refused',
    });
    expect(fetch).not.toHaveBeenCalled();
  });
});

describe('transport failures', () => {
  it.each([
    ['stalled headers', PENDING_PROMISE, 100, 10_000],
    ['a stalled body', createResponse(200, PENDING_PROMISE), 100, 10_000],
    ['a 400 kB download', createResponse(200, PENDING_PROMISE, { 'Content-Length': '400000' }), 100, 60_000],
    ['a 381 kB upload', PENDING_PROMISE, 381_000, 57_000],
    ['a 4 MB upload', PENDING_PROMISE, 4e6, 510_000],
  ])('times out and aborts %s', async (_name, response, csvLength, expectedTimeoutMs) => {
    const { client, fetch } = createClient(response);
    const result = client.sendMail({ ...MAIL, csv: 'x'.repeat(csvLength) }, 'key-1');
    await jest.advanceTimersByTimeAsync(expectedTimeoutMs - 1);
    const { signal } = fetch.mock.calls[0][1];
    expect(signal.aborted).toBe(false);
    await jest.advanceTimersByTimeAsync(1);
    expect(signal.aborted).toBe(true);
    expect(await result).toMatchObject({ cause: 'timeout' });
  });

  it('reports a network error as unreachable', async () => {
    const { client, fetch } = createClient(null);
    fetch.mockRejectedValue(new TypeError('Network request failed'));
    expect(await client.getShare(CODE)).toMatchObject({ cause: 'unreachable' });
  });

  it('reports a build without a URL', async () => {
    const { client } = createClient(null, '');
    expect(await client.getShare(CODE)).toMatchObject({ cause: 'not-configured' });
  });
});
