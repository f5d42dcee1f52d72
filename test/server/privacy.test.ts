import { startServer } from '@chockmark/server/startServer';

import { ApiClient } from './apiClient';
import { type RealBackend, startRealBackend } from './realBackend';
import { createLogCsv, SAMPLE_CHECKLIST, UNKNOWN_CODE } from './sampleRequests';

const CLIENT_ADDRESS = '203.0.113.77';
const MAIL = {
  to: 'private-recipient@example.com',
  summary: 'private-summary',
  csv: createLogCsv(1, 'private-remark'),
};
const PRIVATE_DATA_PATTERN = /private-|203\.0\.113\.77/;
const EXPIRY_QUERY = 'select expires_at from rate_limits union all select expires_at from deliveries';

let backend: RealBackend;
let log: string;
let shareCode: string;

beforeEach(async () => {
  log = '';
  backend = await startRealBackend({ logStream: { write: (line) => (log += line) } });
  const client = new ApiClient(backend.url, CLIENT_ADDRESS);
  shareCode = String((await client.postShare(SAMPLE_CHECKLIST)).body.code);
  for (const path of [shareCode, UNKNOWN_CODE, `${shareCode}/unknown`, `${shareCode}%`])
    await client.getShare(path);
  await client.postMail(MAIL, 'private-key');
  await client.postBody('/mail', '{"to": private-malformed');
  backend.smtpListener.rejection = {
    stage: 'RCPT TO',
    responseCode: 450,
    text: `<${MAIL.to}> is greylisted`,
  };
  await client.postMail(MAIL);
});
afterEach(() => backend?.stop());

it('logs the cause of a failure, but no address, share code or content', () => {
  expect(log).toContain('"responseCode":450');
  expect(log).not.toMatch(PRIVATE_DATA_PATTERN);
  for (const text of [shareCode, UNKNOWN_CODE, SAMPLE_CHECKLIST.title]) expect(log).not.toContain(text);
});

it('stores no address or mail content', async () => {
  const rows = await backend.database.query(`select schema_to_xml('public', true, false, '')`);
  expect(JSON.stringify(rows)).toContain(shareCode);
  expect(JSON.stringify(rows)).not.toMatch(PRIVATE_DATA_PATTERN);
});

it('expires every hash within 24 hours, and then deletes it', async () => {
  const { query } = backend.database;
  expect(
    await query(
      `select max(expires_at) <= now() + interval '24 hours' as "isWithinLimit" from (${EXPIRY_QUERY}) as hashes`,
    ),
  ).toEqual([{ isWithinLimit: true }]);

  for (const table of ['rate_limits', 'deliveries']) {
    await query(`update ${table} set expires_at = expires_at - interval '24 hours'`);
  }
  // An instance runs the clean-up when it starts, and every minute thereafter.
  await (await startServer(backend.config)).close();
  expect(await query(EXPIRY_QUERY)).toEqual([]);
});
