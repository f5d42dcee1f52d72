import { errorResponseSchema } from '@chockmark/core/api/errorResponse';
import { MAIL_LIMITS } from '@chockmark/core/api/mail';
import { MAX_SHARE_BODY_BYTES } from '@chockmark/core/api/shares';
import { ApiClient } from '@chockmark/test/server/apiClient';
import type { TestBackend } from '@chockmark/test/server/testBackend';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

import { BACKENDS } from './backends';

/** Sends the headers of a request with `byteCount` body bytes, but no body. */
function startUpload(url: string, byteCount: number) {
  const headers = { 'Content-Type': 'application/json', 'Content-Length': byteCount };
  const request = createRequest(url, { method: 'POST', headers });
  request.flushHeaders();
  return request;
}

describe.each(BACKENDS)('HTTP on $name', ({ startBackend }) => {
  let backend: TestBackend;
  let client: ApiClient;
  beforeAll(async () => {
    backend = await startBackend();
    client = new ApiClient(backend.url);
  });
  afterAll(() => backend?.stop());

  it('reports its health', async () => {
    expect(await client.sendRequest('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
  });

  it.each([
    [404, '/unknown'],
    [400, '/shares/%E0%A4%A'],
    [400, `/shares/${'A'.repeat(2000)}`],
  ])('answers %i in the error format for an invalid URL (case %#)', async (expectedStatus, path) => {
    const { status, body } = await client.sendRequest(path);
    expect(status).toBe(expectedStatus);
    expect(errorResponseSchema.parse(body)).toEqual(body);
  });

  it('refuses a fifth concurrent upload of the maximum size until the others have ended', async () => {
    const requests = Array.from({ length: 5 }, () =>
      startUpload(`${backend.url}/mail`, MAIL_LIMITS.maxBodyBytes),
    );
    const responses = requests.map((request) => once(request, 'response'));
    const [firstResponse] = await Promise.race(responses);
    expect(await readJson(firstResponse)).toMatchObject({ code: 'server_busy' });

    for (const request of requests) request.socket?.end();
    await Promise.allSettled(responses);
    await client.sendRequest('/health');
    expect((await client.postMail({})).status).toBe(400);
  });

  describe.each([
    ['/shares', MAX_SHARE_BODY_BYTES],
    ['/mail', MAIL_LIMITS.maxBodyBytes],
  ])('POST %s', (path, maxBodyBytes) => {
    it.each([
      ['malformed JSON', '{"title":'],
      ['an empty body', ''],
      ['invalid UTF-8', new Uint8Array([0x22, 0xff, 0xfe, 0x22])],
      ['a prototype key', '{"__proto__":{"title":"x"}}'],
      ['deep nesting', '['.repeat(20_000) + ']'.repeat(20_000)],
    ])('answers 400 for %s', async (_description, body) => {
      expect(await client.postBody(path, body)).toMatchObject({ status: 400, body: { field: 'body' } });
    });

    it.each(['text/plain', 'application/x-www-form-urlencoded', ';'])(
      'answers 415 for "%s"',
      async (contentType) => {
        const response = await client.postBody(path, '{}', { 'Content-Type': contentType });
        expect(response).toMatchObject({ status: 415, body: { field: 'Content-Type' } });
      },
    );

    it('answers 413 without waiting for an oversized body', async () => {
      const request = startUpload(backend.url + path, maxBodyBytes + 1);
      const [response] = await once(request, 'response');
      expect(response.statusCode).toBe(413);
      expect(await readJson(response)).toMatchObject({
        field: 'body',
        message: expect.stringContaining(`${maxBodyBytes} bytes`),
      });
      request.destroy();
    });

    it('delivers the 413 to a client that uploads the whole body', async () => {
      expect((await client.postJson(path, 'x'.repeat(2 * maxBodyBytes))).status).toBe(413);
    });

    it('answers 413 for too many JSON values', async () => {
      expect(await client.postJson(path, Array(60_000).fill(0))).toMatchObject({
        status: 413,
        body: { field: 'body', message: expect.stringContaining('JSON values') },
      });
    });

    it('lets a browser send the idempotency key and read errors', async () => {
      const headers = { Origin: 'http://localhost:8081', 'Access-Control-Request-Method': 'POST' };
      expect(await client.sendRequest(path, { method: 'OPTIONS', headers })).toMatchObject({
        status: 204,
        headers: {
          'access-control-allow-origin': '*',
          'access-control-allow-headers': 'Content-Type, Idempotency-Key',
        },
      });
      expect(await client.postJson(path, {}, headers)).toMatchObject({
        status: 400,
        headers: { 'access-control-allow-origin': '*', 'access-control-expose-headers': 'Retry-After' },
      });
    });
  });
});
