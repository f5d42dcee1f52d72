import { MS_PER_DAY } from '@chockmark/core/time/units';
import { isTlsRequired } from '@chockmark/server/mail/smtpTransport';
import { startServer } from '@chockmark/server/startServer';
import { md, pki } from 'node-forge';
import { generateKeyPairSync } from 'node:crypto';
import { Resolver } from 'node:dns';

import { ApiClient } from './apiClient';
import { LOOPBACK_HOST } from './loopback';
import { type RealBackend, startRealBackend } from './realBackend';
import { createMailRequest } from './sampleRequests';
import { SmtpListener, type SmtpTlsOptions } from './smtpListener';

/** Not a loopback name. The mocked resolver maps it to the listener. */
const SMTP_HOST = 'smtp.chockmark.test';

function generateCertificate(hostname: string) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const name = [{ name: 'commonName', value: hostname }];
  const certificate = pki.createCertificate();
  certificate.publicKey = pki.publicKeyFromPem(publicKey);
  certificate.validity.notAfter = new Date(Date.now() + MS_PER_DAY);
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.sign(pki.privateKeyFromPem(privateKey), md.sha256.create());
  return { key: privateKey, cert: pki.certificateToPem(certificate) };
}

const CERTIFICATE = generateCertificate(SMTP_HOST);
const TRUST_PARAMETERS = { 'tls.ca': CERTIFICATE.cert };
const SENT_OVER_TLS = { status: 200, logins: [{ isEncrypted: true }], deliveryCount: 1 };
const DEFERRED_WITHOUT_LOGIN = { status: 503, logins: [], deliveryCount: 0 };

let backend: RealBackend;
beforeAll(async () => {
  jest
    .spyOn(Resolver.prototype, 'resolve4')
    .mockImplementation((_hostname, callback) => callback(null, [LOOPBACK_HOST]));
  jest.spyOn(Resolver.prototype, 'resolve6').mockImplementation((_hostname, callback) => callback(null, []));
  backend = await startRealBackend();
});
afterAll(async () => {
  jest.restoreAllMocks();
  await backend?.stop();
});

async function postMail(tlsOptions: SmtpTlsOptions | undefined, parameters = {}, hostname = SMTP_HOST) {
  const listener = new SmtpListener(tlsOptions);
  const url = new URL(await listener.start());
  url.protocol = tlsOptions?.secure ? 'smtps' : 'smtp';
  url.hostname = hostname;
  // Otherwise nodemailer skips the resolver on a host without an external network interface.
  url.search = new URLSearchParams({ allowInternalNetworkInterfaces: 'true', ...parameters }).toString();
  const server = await startServer({ ...backend.config, smtpUrl: url.href });
  const { status } = await new ApiClient(server.listeningOrigin).postMail(createMailRequest());
  await server.close();
  await listener.stop();
  return { status, logins: listener.logins, deliveryCount: listener.deliveries.length };
}

describe.each([
  ['STARTTLS', { ...CERTIFICATE, secure: false }],
  ['implicit TLS', { ...CERTIFICATE, secure: true }],
])('with %s', (_description, tlsOptions) => {
  it('logs in and sends over TLS', async () => {
    expect(await postMail(tlsOptions, TRUST_PARAMETERS)).toEqual(SENT_OVER_TLS);
  });

  it('sends no login if the certificate is untrusted or for another host', async () => {
    expect(await postMail(tlsOptions)).toEqual(DEFERRED_WITHOUT_LOGIN);
    expect(await postMail(tlsOptions, TRUST_PARAMETERS, 'other.chockmark.test')).toEqual(
      DEFERRED_WITHOUT_LOGIN,
    );
  });
});

describe('without TLS', () => {
  it.each([{}, { requireTLS: 'false', ignoreTLS: 'true', opportunisticTLS: 'true' }])(
    'sends no login with the parameters %j',
    async (parameters) => {
      expect(await postMail(undefined, parameters)).toEqual(DEFERRED_WITHOUT_LOGIN);
    },
  );

  it('logs in on loopback, unless the URL requires TLS', async () => {
    expect(await postMail(undefined, {}, LOOPBACK_HOST)).toMatchObject({
      status: 200,
      logins: [{ isEncrypted: false }],
    });
    expect(await postMail(undefined, { requireTLS: 'true' }, LOOPBACK_HOST)).toEqual(DEFERRED_WITHOUT_LOGIN);
  });
});

it.each([
  ['smtp://relay.example:25', false],
  ['smtp://user:password@LOCALHOST', false],
  ['smtp://user:password@[::1]:25', false],
  ['smtp://user:password@192.0.2.1', true],
  ['smtp://user:password@127.0.0.1.example', true],
  ['smtp://user:password@localhost?proxy=http://proxy.example', true],
])('returns whether %s requires TLS', (smtpUrl, isExpected) => {
  expect(isTlsRequired(smtpUrl)).toBe(isExpected);
});
