// `npm run dev`: starts the fake backend, then Expo for web. Arguments are passed to `expo start`.
import { getErrorMessage } from '@chockmark/core/errors';
import { fork } from 'node:child_process';

import { DEFAULT_FAKE_BACKEND_PORT } from './backend/controlApi';
import { type FakeBackend, startFakeBackend } from './backend/startFakeBackend';

const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Expo would otherwise rewrite the tsconfig.json in this directory.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // Disables Bonjour and the download of the DevTools shell.
  EXPO_UNSTABLE_HEADLESS: '1',
};

async function startBackendOnFreePort(): Promise<FakeBackend> {
  try {
    return await startFakeBackend(DEFAULT_FAKE_BACKEND_PORT);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    return startFakeBackend(0);
  }
}

async function startDevelopmentServers(extraArguments: string[]): Promise<void> {
  const backend = await startBackendOnFreePort();
  console.log(`Fake backend listening at ${backend.url}`);

  // With port 0, Expo takes the first free port from 8081.
  const expoArguments = ['start', '--web', '--localhost', '--port', '0', ...extraArguments];
  const expoProcess = fork(require.resolve('expo/bin/cli'), expoArguments, {
    cwd: __dirname,
    env: { ...EXPO_ENVIRONMENT, ...process.env, EXPO_PUBLIC_FAKE_BACKEND_URL: backend.url },
    execArgv: [],
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expoProcess.kill(signal));
  expoProcess.on('exit', (exitCode) => process.exit(exitCode ?? 1));
}

startDevelopmentServers(process.argv.slice(2)).catch((error: unknown) => {
  console.error(`Cannot start the development servers: ${getErrorMessage(error)}`);
  process.exit(1);
});
