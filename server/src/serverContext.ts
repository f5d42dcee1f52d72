import type { FastifyBaseLogger } from 'fastify';

import type { RateLimits } from './limits/rateLimits';
import type { LogWarning } from './logging';
import type { MailTransport } from './mail/mailTransport';
import type { ServerStorage } from './storage/storage';

/** The dependencies of the routes. */
export interface ServerContext {
  storage: ServerStorage;
  mailTransport: MailTransport;
  rateLimits: RateLimits;
  logger: FastifyBaseLogger;
  logWarning: LogWarning;
}
