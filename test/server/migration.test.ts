import { REQUIRED_LOG_COLUMNS } from '@chockmark/core/logbook/formats/logColumns';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ApiClient, collectStatuses } from './apiClient';
import { createLowLimitOptions } from './lowRateLimits';
import { type RealBackend, startRealBackend } from './realBackend';
import { createMailRequest, SAMPLE_CHECKLIST } from './sampleRequests';
import { createTemporaryDatabase } from './temporaryDatabase';

// In the fixture, CLIENT_ADDRESS has posted SHARES, tried two unknown codes, and sent MAIL with the key "key".
const CLIENT_ADDRESS = '192.0.2.1';
const MAIL = { to: 'office@example.com', summary: 'No flights', csv: REQUIRED_LOG_COLUMNS.join(',') };
const ESCAPED_ITEM = { kind: 'warning', challenge: 'Öl "grün" \\ 🛩\nit\'s', response: '' };
const SHARES = {
  UMVZ6A5Q: SAMPLE_CHECKLIST,
  EHR8H896: SAMPLE_CHECKLIST,
  M7ZY8HU9: {
    checklists: [
      { title: 'Vor dem Start', phase: 'before-take-off', items: [ESCAPED_ITEM] },
      SAMPLE_CHECKLIST,
    ],
  },
};

let backend: RealBackend;
beforeAll(async () => {
  const database = await createTemporaryDatabase();
  await database.query(`
    ${readFileSync(join(__dirname, 'fixtures/schema1.sql'), 'utf8')}
    update rate_limits set expires_at = now() + interval '10 minutes';
    update deliveries set expires_at = now() + interval '10 minutes';`);
  backend = await startRealBackend(createLowLimitOptions('unknownCodesPerClient', 'mailPerClient'), database);
});
afterAll(() => backend?.stop());

it.each(Object.entries(SHARES))('serves the code %s of schema 1', async (code, share) => {
  expect((await new ApiClient(backend.url).getShare(code)).body).toEqual(share);
});

it('reuses the codes of schema 1 for identical shares', async () => {
  const client = new ApiClient(backend.url);
  expect((await client.postShare(SAMPLE_CHECKLIST)).body).toEqual({ code: 'EHR8H896' });
  expect((await client.postShare(SHARES.M7ZY8HU9)).body).toEqual({ code: 'M7ZY8HU9' });
  expect(await backend.database.query('select from shares')).toHaveLength(3);
});

it('retains the deliveries and rate limit counts of schema 1', async () => {
  const client = new ApiClient(backend.url, CLIENT_ADDRESS);
  expect((await client.postMail(MAIL, 'key')).status).toBe(200);
  expect(await backend.getReceivedMail()).toEqual([]);
  expect(await collectStatuses(2, () => client.postMail(createMailRequest()))).toEqual([200, 429]);
  expect((await client.getShare('EHR8H896')).status).toBe(429);
});
