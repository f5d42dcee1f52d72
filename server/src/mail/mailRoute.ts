import {
  IDEMPOTENCY_KEY_HEADER,
  idempotencyKeySchema,
  MAIL_LIMITS,
  MAIL_PATH,
  type MailRequest,
  mailRequestSchema,
  type MailResponse,
} from '@chockmark/core/api/mail';
import { parseInput } from '@chockmark/server/http/parseInput';
import { computeKeyedHash } from '@chockmark/server/keyedHash';
import { runWithRateLimits } from '@chockmark/server/limits/rateLimiter';
import { ALL_CLIENTS, getClientNetwork, normalizeMailbox } from '@chockmark/server/limits/subjects';
import type { UploadHooks } from '@chockmark/server/limits/uploadLimit';
import type { ServerContext } from '@chockmark/server/serverContext';
import { SEND_TIMEOUT_MS } from '@chockmark/server/timeouts';
import type { FastifyInstance } from 'fastify';

import { deliverMailOnce } from './idempotentDelivery';
import type { MailMessage } from './mailTransport';

export function registerMailRoute(
  server: FastifyInstance,
  context: ServerContext,
  uploadHooks: UploadHooks,
): void {
  server.post(MAIL_PATH, { ...uploadHooks, bodyLimit: MAIL_LIMITS.maxBodyBytes }, async (request) => {
    const mail = parseInput(mailRequestSchema, request.body, 'body');
    const headerValue = request.headers[IDEMPOTENCY_KEY_HEADER.toLowerCase()];
    const idempotencyKey = parseInput(idempotencyKeySchema, headerValue, IDEMPOTENCY_KEY_HEADER);
    const clientNetwork = getClientNetwork(request);
    const deliverMail = (): Promise<void> => sendLog(context, mail, clientNetwork);

    if (idempotencyKey === undefined) {
      await deliverMail();
    } else {
      // The hash covers the content, so a reused key never suppresses a different mail.
      const parts = ['delivery', idempotencyKey, mail.to, mail.summary, mail.csv];
      await deliverMailOnce(context, computeKeyedHash(context.storage.hashKey, parts), deliverMail);
    }
    return { status: 'sent' } satisfies MailResponse;
  });
}

function sendLog(context: ServerContext, mail: MailRequest, clientNetwork: string): Promise<void> {
  const mailbox = normalizeMailbox(mail.to);
  const limits = [
    ['mailPerClient', clientNetwork],
    ['hourlyMailPerClient', clientNetwork],
    ['mailPerClientAndRecipient', `${clientNetwork} ${mailbox}`],
    ['mailPerRecipient', mailbox],
    ['mailOverall', ALL_CLIENTS],
  ] as const;
  return runWithRateLimits(context, limits, () =>
    context.mailTransport.sendMail(createMessage(mail), AbortSignal.timeout(SEND_TIMEOUT_MS)),
  );
}

function createMessage({ to, csv, summary }: MailRequest): MailMessage {
  return {
    to,
    subject: 'Flight log from Chockmark',
    text: summary,
    attachment: { filename: 'flight-log.csv', contentType: 'text/csv; charset=utf-8', content: csv },
  };
}
