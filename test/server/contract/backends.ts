import { startControlledFakeBackend } from '@chockmark/test/server/fakeBackend';
import { startRealBackend } from '@chockmark/test/server/realBackend';

/** Every test in this directory runs against each of these. */
export const BACKENDS = [
  { name: 'the fake', startBackend: startControlledFakeBackend },
  { name: 'PostgreSQL and SMTP', startBackend: startRealBackend },
];
