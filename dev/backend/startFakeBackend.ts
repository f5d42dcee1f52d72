import { createServer, type ServerOptions } from '@chockmark/server/createServer';
import { parseInput } from '@chockmark/server/http/parseInput';
import { z } from 'zod';

import {
  FAILURE_MODE_PATH,
  FAILURE_MODES,
  FAKE_BACKEND_HOST,
  type FailureModeRequest,
  MAILBOX_PATH,
  type MailboxResponse,
} from './controlApi';
import { createMemoryStorage } from './memoryStorage';
import { RecordingTransport } from './recordingTransport';

const failureModeRequestSchema: z.ZodType<FailureModeRequest> = z.object({
  failureMode: z.enum(FAILURE_MODES),
});

export type BackendOptions = Omit<ServerOptions, 'storage' | 'mailTransport'>;

export interface FakeBackend {
  url: string;
  stop(): Promise<void>;
}

/** Serves the real API from memory on loopback, together with the control routes. Port 0 selects a free port. */
export async function startFakeBackend(
  port: number,
  options: BackendOptions = {},
  mailTransport = new RecordingTransport(),
): Promise<FakeBackend> {
  const server = await createServer({ ...options, storage: createMemoryStorage(), mailTransport });

  server.get(MAILBOX_PATH, async (): Promise<MailboxResponse> => {
    const { failureMode, messages } = mailTransport;
    return { failureMode, messages };
  });
  server.post(FAILURE_MODE_PATH, async (request, reply) => {
    mailTransport.failureMode = parseInput(failureModeRequestSchema, request.body, 'body').failureMode;
    return reply.code(204).send();
  });

  const url = await server.listen({ host: FAKE_BACKEND_HOST, port });
  return { url, stop: () => server.close() };
}
