import type { FailureMode } from '@chockmark/dev/backend/controlApi';
import type { BackendOptions } from '@chockmark/dev/backend/startFakeBackend';
import type { ServerConfig } from '@chockmark/server/config';
import type { MailMessage } from '@chockmark/server/mail/mailTransport';
import { startServer } from '@chockmark/server/startServer';

import { LOOPBACK_HOST } from './loopback';
import { type SmtpDelivery, SmtpListener, type SmtpRejection } from './smtpListener';
import { createTemporaryDatabase, type TemporaryDatabase } from './temporaryDatabase';
import type { TestBackend } from './testBackend';

const SMTP_REJECTIONS: Record<FailureMode, SmtpRejection | null> = {
  none: null,
  outage: { stage: 'CONNECT', responseCode: 421, text: 'Service not available' },
  'recipient-rejected': { stage: 'RCPT TO', responseCode: 550, text: '5.1.1 No such user' },
};

export interface RealBackend extends TestBackend {
  /** Starts further instances on the same database and SMTP listener when passed to `startServer`. */
  config: ServerConfig;
  database: TemporaryDatabase;
  smtpListener: SmtpListener;
}

/** Starts the production server and an SMTP listener on free loopback ports. Stopping it drops the database. */
export async function startRealBackend(
  { trustedProxies, ...options }: BackendOptions = {},
  existingDatabase?: TemporaryDatabase,
): Promise<RealBackend> {
  const database = existingDatabase ?? (await createTemporaryDatabase());
  const smtpListener = new SmtpListener();
  const config: ServerConfig = {
    databaseUrl: database.url,
    smtpUrl: await smtpListener.start(),
    mailFrom: 'Chockmark <log@chockmark.example>',
    host: LOOPBACK_HOST,
    port: 0,
    trustedProxies,
  };
  const releaseDependencies = (): Promise<unknown> => Promise.all([smtpListener.stop(), database.drop()]);
  const server = await startServer(config, options).catch(async (error: unknown) => {
    await releaseDependencies();
    throw error;
  });

  return {
    url: server.listeningOrigin,
    config,
    database,
    smtpListener,
    getReceivedMail: async () => smtpListener.deliveries.map(toMailMessage),
    async setFailureMode(failureMode) {
      smtpListener.rejection = SMTP_REJECTIONS[failureMode];
    },
    pauseNextDelivery: () => smtpListener.deliveryBarrier.pauseNextDelivery(),
    async stop() {
      // A browser keeps preconnected sockets open, which a graceful close would wait for.
      server.server.closeAllConnections();
      await server.close();
      await releaseDependencies();
    },
  };
}

function toMailMessage({ envelopeRecipients, mail }: SmtpDelivery): MailMessage {
  const [attachment] = mail.attachments;
  if (!attachment || mail.attachments.length > 1) {
    throw new Error(`Expected 1 attachment, got ${mail.attachments.length}`);
  }
  return {
    to: envelopeRecipients.join(', '),
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    attachment: {
      filename: attachment.filename ?? '',
      contentType: attachment.contentType,
      content: attachment.content.toString('utf8'),
    },
  };
}
