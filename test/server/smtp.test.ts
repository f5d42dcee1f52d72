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
  ['CONNECT', 554, 'No service', 503, 'mail_unavailable'],
  ['AUTH', 535, '5.7.8 Authentication failed', 503, 'mail_unavailable'],
  ['MAIL FROM', 550, 'Sender not allowed', 503, 'mail_unavailable'],
  ['RCPT TO', 450, '4.2.0 Greylisted', 503, 'mail_unavailable'],
  ['RCPT TO', 530, 'Log in first', 503, 'mail_unavailable'],
  ['RCPT TO', 554, '5.7.1 Client host rejected: Access denied', 503, 'mail_unavailable'],
  ['RCPT TO', 550, 'relay not permitted', 503, 'mail_unavailable'],
  ['RCPT TO', 550, '5.1.0 Sender address rejected', 503, 'mail_unavailable'],
  ['RCPT TO', 550, '5.1.1 User unknown in relay recipient table', 422, 'recipient_rejected'],
  ['RCPT TO', 552, '5.2.2 Mailbox full', 422, 'recipient_rejected'],
  ['RCPT TO', 553, 'Mailbox name not allowed', 422, 'recipient_rejected'],
  ['DATA', 451, 'Local error', 503, 'mail_unavailable'],
  ['DATA', 550, '5.4.5 Daily sending quota exceeded', 503, 'mail_unavailable'],
  ['DATA', 552, 'Message too large', 413, 'too_large'],
  ['DATA', 554, '5.7.1 Rejected as spam', 422, 'message_rejected'],
] as const)('maps the %s reply "%i %s" to %i %s', async (stage, responseCode, text, status, code) => {
  backend.smtpListener.rejection = { stage, responseCode, text };
  const response = await new ApiClient(backend.url).postMail(createMailRequest());
  expect(response).toMatchObject({ status, body: { code, message: expect.not.stringContaining(text) } });
});

it('answers 503 when the SMTP server has stopped', async () => {
  const listener = new SmtpListener();
  const server = await startServer({ ...backend.config, smtpUrl: await listener.start() });
  await listener.stop();
  const response = await new ApiClient(server.listeningOrigin).postMail(createMailRequest());
  await server.close();
  expect(response).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
});
