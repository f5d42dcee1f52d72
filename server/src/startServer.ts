import type { FastifyInstance } from 'fastify';

import type { ServerConfig } from './config';
import { createServer, type ServerOptions } from './createServer';
import { createSmtpTransport } from './mail/smtpTransport';
import { openPostgresStorage } from './storage/postgres/openPostgresStorage';

/** Migrates the database and serves the API on PostgreSQL and SMTP. Closing the server releases both. */
export async function startServer(
  { databaseUrl, smtpUrl, mailFrom, host, port, trustedProxies }: ServerConfig,
  options: Pick<ServerOptions, 'rateLimits' | 'logStream'> = {},
): Promise<FastifyInstance> {
  const mailTransport = createSmtpTransport(smtpUrl, mailFrom);
  const storage = await openPostgresStorage(databaseUrl);
  const server = await createServer({ ...options, storage, mailTransport, trustedProxies });
  server.addHook('onClose', async () => {
    mailTransport.close();
    await storage.close();
  });
  await server.listen({ host, port });
  return server;
}
