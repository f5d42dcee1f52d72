import { getErrorMessage } from '@chockmark/core/errors';

import { DEFAULT_FAKE_BACKEND_PORT } from './controlApi';
import { startFakeBackend } from './startFakeBackend';

const port = Number(process.env.FAKE_BACKEND_PORT || DEFAULT_FAKE_BACKEND_PORT);

startFakeBackend(port).then(
  ({ url }) => console.log(`Fake backend listening at ${url}`),
  (error: unknown) => {
    console.error(`Cannot start the fake backend with FAKE_BACKEND_PORT=${port}: ${getErrorMessage(error)}`);
    process.exit(1);
  },
);
