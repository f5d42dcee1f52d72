import { ApiClient } from './apiClient';
import { DatabaseProxy } from './databaseProxy';
import { createMailRequest, SAMPLE_CHECKLIST } from './sampleRequests';
import { ServerProcess } from './serverProcess';
import { SmtpListener } from './smtpListener';
import { createTemporaryDatabase, type TemporaryDatabase } from './temporaryDatabase';

const DATABASE_UNAVAILABLE = { status: 503, body: { code: 'database_unavailable' } };

let database: TemporaryDatabase;
let proxy: DatabaseProxy;
let smtpListener: SmtpListener;
let environment: Record<string, string>;
let server: ServerProcess;

beforeAll(async () => {
  database = await createTemporaryDatabase();
});
beforeEach(async () => {
  proxy = new DatabaseProxy(database.url);
  smtpListener = new SmtpListener();
  environment = {
    DATABASE_URL: await proxy.start(),
    SMTP_URL: await smtpListener.start(),
    MAIL_FROM: 'log@chockmark.example',
  };
});
afterEach(async () => {
  await server?.terminate();
  proxy?.stop();
  await smtpListener?.stop();
});
afterAll(() => database?.drop());

async function startProcess() {
  server = new ServerProcess(environment);
  return new ApiClient(await server.waitForUrl());
}

function startDatabaseOutage() {
  proxy.isAcceptingConnections = false;
  proxy.closeConnections();
}

/** Posts a mail, and runs `action` while the server awaits the SMTP listener's reply. */
async function postMailDuring(client: ApiClient, action: () => unknown) {
  const pausedDelivery = smtpListener.deliveryBarrier.pauseNextDelivery();
  const response = client.postMail(createMailRequest(), 'key');
  const resumeDelivery = await pausedDelivery;
  await action();
  resumeDelivery();
  return response;
}

it('names a missing setting and exits', async () => {
  delete environment.SMTP_URL;
  server = new ServerProcess(environment);
  expect(await server.exitCode).toBe(1);
  expect(server.output).toContain('SMTP_URL is not set');
});

it('names DATABASE_URL and exits if the database is unreachable at start', async () => {
  startDatabaseOutage();
  server = new ServerProcess(environment);
  expect(await server.exitCode).toBe(1);
  expect(server.output).toContain('Cannot open the database at DATABASE_URL');
});

it('completes a delivery in progress on SIGTERM, then exits with 0', async () => {
  const response = await postMailDuring(await startProcess(), () => {
    void server.terminate();
    return server.waitForOutput(/Shutting down/);
  });
  expect(response.status).toBe(200);
  expect(await server.exitCode).toBe(0);
  expect(smtpListener.deliveries).toHaveLength(1);
  expect(await database.query('select status from deliveries')).toContainEqual({ status: 'sent' });
});

it('answers 503 during a database outage that interrupts a query, and recovers', async () => {
  const client = await startProcess();
  const { code } = (await client.postShare(SAMPLE_CHECKLIST)).body;

  const queryDiscarded = proxy.discardTraffic();
  const interruptedResponse = client.getShare(code);
  await queryDiscarded;
  startDatabaseOutage();
  expect(await interruptedResponse).toMatchObject(DATABASE_UNAVAILABLE);
  expect(await client.sendRequest('/health')).toMatchObject(DATABASE_UNAVAILABLE);
  expect(await client.postShare(SAMPLE_CHECKLIST)).toMatchObject(DATABASE_UNAVAILABLE);
  expect(await client.postMail(createMailRequest())).toMatchObject(DATABASE_UNAVAILABLE);
  expect(smtpListener.deliveries).toEqual([]);

  proxy.isAcceptingConnections = true;
  expect((await client.sendRequest('/health')).status).toBe(200);
  expect((await client.getShare(code)).body).toEqual(SAMPLE_CHECKLIST);
  expect(server.output).not.toContain(code);
});

it('replaces a database connection that stops responding', async () => {
  const client = await startProcess();
  void proxy.discardTraffic();
  expect(await client.sendRequest('/health')).toMatchObject(DATABASE_UNAVAILABLE);
  expect((await client.sendRequest('/health')).status).toBe(200);
});

it('reports success for an accepted mail even if the database fails before it is recorded', async () => {
  const response = await postMailDuring(await startProcess(), startDatabaseOutage);
  expect(response.status).toBe(200);
  expect(smtpListener.deliveries).toHaveLength(1);
});
