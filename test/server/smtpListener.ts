import { TEST_SMTP_LOGIN } from '@chockmark/dev/testCredentials';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { DeliveryBarrier } from './deliveryBarrier';
import { listenOnLoopback, LOOPBACK_HOST } from './loopback';

export type SmtpStage = 'CONNECT' | 'AUTH' | 'MAIL FROM' | 'RCPT TO' | 'DATA';

export interface SmtpRejection {
  stage: SmtpStage;
  responseCode: number;
  text: string;
}

export interface SmtpTlsOptions {
  key: string;
  cert: string;
  /** True for implicit TLS, false for STARTTLS. */
  secure: boolean;
}

export interface SmtpDelivery {
  envelopeRecipients: string[];
  mail: ParsedMail;
}

/** An SMTP server on loopback that requires a login and records the mail that it accepts. */
export class SmtpListener {
  readonly deliveries: SmtpDelivery[] = [];
  rejection: SmtpRejection | null = null;
  readonly deliveryBarrier = new DeliveryBarrier();
  readonly logins: { isEncrypted: boolean }[] = [];
  private readonly smtpServer: SMTPServer;

  /** Without `tlsOptions`, the listener offers no TLS. */
  constructor(tlsOptions?: SmtpTlsOptions) {
    this.smtpServer = new SMTPServer({
      ...(tlsOptions ?? { disabledCommands: ['STARTTLS'] }),
      allowInsecureAuth: true,
      disableReverseLookup: true,
      onConnect: (_session, callback) => callback(this.createRejectionError('CONNECT')),
      onAuth: ({ username, password }, session, callback) => {
        this.logins.push({ isEncrypted: session.secure });
        const isValid = username === TEST_SMTP_LOGIN.username && password === TEST_SMTP_LOGIN.password;
        callback(this.createRejectionError('AUTH'), isValid ? { user: username } : undefined);
      },
      onMailFrom: (_address, _session, callback) => callback(this.createRejectionError('MAIL FROM')),
      onRcptTo: (_address, _session, callback) => callback(this.createRejectionError('RCPT TO')),
      onData: (stream, session, callback) => {
        const envelopeRecipients = session.envelope.rcptTo.map(({ address }) => address);
        simpleParser(stream)
          .then((mail) => this.acceptDelivery({ envelopeRecipients, mail }))
          .then(() => callback(), callback);
      },
    });
    // A client that rejects the certificate resets the connection.
    this.smtpServer.on('error', () => undefined);
  }

  /** Starts listening, and returns the value for `SMTP_URL`. */
  async start(): Promise<string> {
    const port = await listenOnLoopback(this.smtpServer.server);
    return `smtp://${TEST_SMTP_LOGIN.username}:${TEST_SMTP_LOGIN.password}@${LOOPBACK_HOST}:${port}`;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.smtpServer.close(() => resolve()));
  }

  private async acceptDelivery(delivery: SmtpDelivery): Promise<void> {
    await this.deliveryBarrier.waitIfPaused();
    // An outage that began during the pause also ends this session.
    const error = this.createRejectionError('DATA') ?? this.createRejectionError('CONNECT');
    if (error) throw error;
    this.deliveries.push(delivery);
  }

  private createRejectionError(stage: SmtpStage): Error | null {
    if (this.rejection?.stage !== stage) return null;
    return Object.assign(new Error(this.rejection.text), { responseCode: this.rejection.responseCode });
  }
}
