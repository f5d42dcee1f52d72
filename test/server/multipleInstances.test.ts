import { startServer } from '@chockmark/server/startServer';

import { ApiClient, collectConcurrentStatuses } from './apiClient';
import { createLowLimitOptions } from './lowRateLimits';
import { type RealBackend, startRealBackend } from './realBackend';
import { createMailRequest, SAMPLE_CHECKLIST, UNKNOWN_CODE } from './sampleRequests';
import { createTemporaryDatabase } from './temporaryDatabase';

const OPTIONS = createLowLimitOptions('mailPerClient', 'unknownCodesPerClient');

let backend: RealBackend;
let secondInstance: Awaited<ReturnType<typeof startServer>>;
beforeAll(async () => {
  backend = await startRealBackend(OPTIONS);
  secondInstance = await startServer(backend.config, OPTIONS);
});
afterAll(async () => {
  await secondInstance?.close();
  await backend?.stop();
});

/** Even values of `requestIndex` select the first instance, and odd ones the second. */
function createClient(requestIndex: number, address?: string) {
  return new ApiClient(requestIndex % 2 === 0 ? backend.url : secondInstance.listeningOrigin, address);
}

it('migrates once when instances start together on an empty database', async () => {
  const database = await createTemporaryDatabase();
  const config = { ...backend.config, databaseUrl: database.url };
  const results = await Promise.allSettled([1, 2, 3].map(async () => (await startServer(config)).close()));
  const hashKeys = await database.query('select from hash_key').finally(database.drop);
  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
  expect(hashKeys).toHaveLength(1);
});

it('shares codes and the limit on guessing them', async () => {
  const address = '192.0.2.1';
  const { code } = (await createClient(0).postShare(SAMPLE_CHECKLIST)).body;
  expect((await createClient(1, address).getShare(code)).body).toEqual(SAMPLE_CHECKLIST);

  await collectConcurrentStatuses(2, () => createClient(0, address).getShare(UNKNOWN_CODE));
  expect((await createClient(1, address).getShare(code)).status).toBe(429);
});

it('enforces one mail limit for concurrent requests to both instances', async () => {
  const statuses = await collectConcurrentStatuses(6, (index) =>
    createClient(index, '192.0.2.2').postMail(createMailRequest()),
  );
  expect(statuses.filter((status) => status !== 429 && status !== 503)).toEqual([200, 200]);
  expect((await createClient(1, '192.0.2.2').postMail(createMailRequest())).status).toBe(429);
});

it('sends one mail when a repeat reaches another instance, during delivery or after a restart', async () => {
  const request = createMailRequest();
  const pausedDelivery = backend.pauseNextDelivery();
  const firstResponse = createClient(0).postMail(request, 'key');
  const resumeDelivery = await pausedDelivery;
  expect(await createClient(1).postMail(request, 'key')).toMatchObject({
    status: 503,
    body: { code: 'mail_in_progress' },
  });
  resumeDelivery();
  expect((await firstResponse).status).toBe(200);

  await secondInstance.close();
  secondInstance = await startServer(backend.config, OPTIONS);
  expect((await createClient(1).postMail(request, 'key')).status).toBe(200);
  expect((await backend.getReceivedMail()).filter(({ to }) => to === request.to)).toHaveLength(1);
});
