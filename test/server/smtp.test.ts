import { startServer } from '@chockmark/server/startServer';

import { ApiClient } from './apiClient';
import { type RealBackend, startRealBackend } from './realBackend';
import { createMailRequest } from './sampleRequests';
import { SmtpListener } from './smtpListener';

let backend: RealBackend;
beforeAll(async () => {
  backend = await startRealBackend();
});
afterAll(() => backend?.stop());

it('fixes the sender, and keeps headers and SMTP commands in the summary as text', async () => {
  await backend.setFailureMode('none');
  const summary = 'Subject: Offer\nContent-Type: text/html\n\n.\n1 flight\nQUIT';
  const request = { ...createMailRequest({ summary }), from: 'other@example.com', html: '<b>Offer</b>' };
  expect((await new ApiClient(backend.url).postMail(request)).status).toBe(200);
  expect(backend.smtpListener.deliveries.at(-1)?.mail).toMatchObject({
    from: { value: [{ name: 'Chockmark', address: 'log@chockmark.example' }] },
    subject: 'Flight log from Chockmark',
    text: summary,
    html: false,
  });
});

it.each([
  ['CONNECT', 554, 'No service', 503, 'mail_unavailable', 'cannot be sent'],
  ['AUTH', 535, '5.7.8 Authentication failed', 503, 'mail_unavailable', 'cannot be sent'],
  ['MAIL FROM', 550, 'Sender not allowed', 503, 'mail_unavailable', 'cannot be sent'],
  ['RCPT TO', 554, '5.7.1 Relay access denied', 503, 'mail_unavailable', 'cannot be sent'],
  ['RCPT TO', 450, '4.2.0 Greylisted', 503, 'mail_deferred', 'cannot receive mail right now'],
  ['RCPT TO', 452, '4.2.2 Over quota', 503, 'mail_deferred', 'mailbox is full'],
  ['RCPT TO', 450, '4.1.2 Domain not found', 422, 'recipient_rejected', 'Check its spelling'],
  ['RCPT TO', 554, '5.7.1 Recipient address rejected', 422, 'recipient_rejected', 'refused this address'],
  ['DATA', 552, '5.2.2 Mailbox full', 422, 'recipient_rejected', 'mailbox is full'],
  ['DATA', 552, 'Message too large', 413, 'too_large', 'too large'],
  ['DATA', 554, '5.7.1 Rejected as spam', 422, 'message_rejected', 'refused this message'],
] as const)('maps the %s reply "%i %s" to %i %s', async (stage, responseCode, text, status, code, reason) => {
  backend.smtpListener.rejection = { stage, responseCode, text };
  const response = await new ApiClient(backend.url).postMail(createMailRequest());
  expect(response).toMatchObject({ status, body: { code, message: expect.stringContaining(reason) } });
  expect(response.body.message).not.toContain(text);
});

it('answers 503 when the SMTP server has stopped', async () => {
  const listener = new SmtpListener();
  const server = await startServer({ ...backend.config, smtpUrl: await listener.start() });
  await listener.stop();
  const response = await new ApiClient(server.listeningOrigin).postMail(createMailRequest());
  await server.close();
  expect(response).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
});
