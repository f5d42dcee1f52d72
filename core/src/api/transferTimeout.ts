import { MS_PER_SECOND } from '@chockmark/core/time/units';

/** 64 kbit/s, the slowest connection that the app and the server wait for. */
const MIN_BYTES_PER_SECOND = 8000;

/** Returns the whole seconds, in milliseconds, by which a body of `byteCount` bytes extends a request's timeout. */
export function getTransferTimeoutMs(byteCount: number): number {
  return Math.floor(byteCount / MIN_BYTES_PER_SECOND) * MS_PER_SECOND;
}
