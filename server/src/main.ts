import { getErrorMessage } from '@chockmark/core/errors';
import closeWithGrace from 'close-with-grace';
import { existsSync } from 'node:fs';

import { readConfig } from './config';
import { startServer } from './startServer';
import { SHUTDOWN_TIMEOUT_MS } from './timeouts';

const ENV_FILE_PATH = '.env';

async function main(): Promise<void> {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  const server = await startServer(readConfig(process.env), { logStream: process.stdout });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ signal, err }) => {
    if (err) server.log.fatal({ err }, 'Shutting down after an uncaught error');
    else server.log.info({ signal }, 'Shutting down');
    await server.close();
  });
}

/** No request has been served at this stage, so the messages hold no user data. */
function describeStartupError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeStartupError).join('; ');
  if (error instanceof Error && error.cause) return `${error.message}: ${describeStartupError(error.cause)}`;
  return getErrorMessage(error);
}

main().catch((error: unknown) => {
  console.error(describeStartupError(error));
  process.exit(1);
});
