import { MS_PER_HOUR } from '@chockmark/core/time/units';
import type { FastifyBaseLogger, FastifyServerOptions } from 'fastify';
import { isNativeError } from 'node:util/types';

/** Properties of Node, pg and nodemailer errors that hold identifiers, never input. */
const LOGGED_ERROR_PROPERTIES = ['code', 'originalCode', 'syscall', 'command', 'responseCode'];
const WARNING_INTERVAL_MS = MS_PER_HOUR;

export interface LogStream {
  write(line: string): void;
}

interface SerializedError {
  [property: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

export function createLoggerOptions(stream: LogStream): FastifyServerOptions['logger'] {
  return { stream, serializers: { err: serializeError, req: ({ method }) => ({ method }) } };
}

/** Logs each distinct `message` at most once an hour. Messages are retained, so they must come from a fixed set. */
export type LogWarning = (message: string) => void;

export function createWarningLogger(logger: FastifyBaseLogger): LogWarning {
  const nextLogTimesMs = new Map<string, number>();
  return (message) => {
    const nowMs = performance.now();
    if (nowMs < (nextLogTimesMs.get(message) ?? 0)) return;
    nextLogTimesMs.set(message, nowMs + WARNING_INTERVAL_MS);
    logger.warn(message);
  };
}

/** Omits the message, because SMTP replies quote the recipient and database errors quote values. */
function serializeError(error: Error): SerializedError {
  const properties = Object.entries(error).filter(([name]) => LOGGED_ERROR_PROPERTIES.includes(name));
  return {
    type: error.name,
    message: '[redacted]',
    stack: (error.stack?.match(/^ {4}at .*/gm) ?? []).join('\n'),
    ...Object.fromEntries(properties),
    cause: isNativeError(error.cause) ? serializeError(error.cause) : undefined,
  };
}
