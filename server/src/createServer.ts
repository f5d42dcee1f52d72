import { IDEMPOTENCY_KEY_HEADER } from '@chockmark/core/api/mail';
import { MS_PER_MINUTE } from '@chockmark/core/time/units';
import cors from '@fastify/cors';
import Fastify, { type FastifyInstance, LogController } from 'fastify';

import { ApiError } from './http/apiError';
import { registerJsonParser } from './http/jsonParser';
import { sendError } from './http/sendError';
import { checkProxyTrust } from './limits/checkProxyTrust';
import { DEFAULT_RATE_LIMITS, type RateLimits } from './limits/rateLimits';
import { registerUploadLimit } from './limits/uploadLimit';
import { createLoggerOptions, createWarningLogger, type LogStream } from './logging';
import { registerMailRoute } from './mail/mailRoute';
import type { MailTransport } from './mail/mailTransport';
import type { ServerContext } from './serverContext';
import { registerShareRoutes } from './shares/shareRoutes';
import type { ServerStorage } from './storage/storage';
import { IDLE_TIMEOUT_MS, UPLOAD_TIMEOUT_MS } from './timeouts';

const HEALTH_PATH = '/health';
const CLEANUP_INTERVAL_MS = MS_PER_MINUTE;

export interface ServerOptions {
  storage: ServerStorage;
  mailTransport: MailTransport;
  /** Addresses or CIDR ranges of the proxies whose `X-Forwarded-For` identifies the client. Default: loopback. */
  trustedProxies?: string[];
  rateLimits?: Partial<RateLimits>;
  /** Receives the log as JSON lines. Default: no log. */
  logStream?: LogStream;
}

/** Returns the HTTP API, not yet listening. The caller remains the owner of `storage` and `mailTransport`. */
export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const { storage, mailTransport, trustedProxies = ['loopback'], logStream } = options;
  const server = Fastify({
    logger: logStream ? createLoggerOptions(logStream) : false,
    // Request logs would hold IP addresses and share codes.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    connectionTimeout: IDLE_TIMEOUT_MS,
    frameworkErrors: sendError,
  });
  const rateLimits = { ...DEFAULT_RATE_LIMITS, ...options.rateLimits };
  const logWarning = createWarningLogger(server.log);
  const context: ServerContext = { storage, mailTransport, rateLimits, logger: server.log, logWarning };

  registerJsonParser(server);
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'Not found');
  });
  // The API has no cookies or credentials, so any origin may call it.
  await server.register(cors, {
    methods: ['GET', 'POST'],
    allowedHeaders: ['Content-Type', IDEMPOTENCY_KEY_HEADER],
    exposedHeaders: 'Retry-After',
  });
  server.addHook('onRequest', async (request) => {
    // Health checks usually bypass the proxy.
    if (request.url !== HEALTH_PATH) checkProxyTrust(request, logWarning);
  });

  const uploadHooks = await registerUploadLimit(server, context);
  registerShareRoutes(server, context, uploadHooks);
  registerMailRoute(server, context, uploadHooks);
  server.get(HEALTH_PATH, async () => {
    await storage.checkConnection();
    return { status: 'ok' };
  });
  scheduleCleanup(server, storage);
  // close() ends only the connections that are idle at that moment, and waits for the others' keep-alive timeout.
  server.addHook('preClose', async () => {
    server.server.keepAliveTimeout = 1;
  });
  return server;
}

function scheduleCleanup(server: FastifyInstance, storage: ServerStorage): void {
  const deleteExpiredRecords = (): Promise<void> =>
    storage
      .deleteExpiredRecords()
      .catch((error: unknown) => server.log.error({ err: error }, 'Cannot delete expired records'));
  const timer = setInterval(deleteExpiredRecords, CLEANUP_INTERVAL_MS);
  server.addHook('onReady', deleteExpiredRecords);
  server.addHook('onClose', async () => clearInterval(timer));
}
