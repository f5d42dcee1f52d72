import { startControlledFakeBackend } from '../fakeBackend';
import { startRealBackend } from '../realBackend';

/** Every test in this directory runs against each of these. */
export const BACKENDS = [
  { name: 'the fake', startBackend: startControlledFakeBackend },
  { name: 'PostgreSQL and SMTP', startBackend: startRealBackend },
];
