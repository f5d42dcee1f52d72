import { MAIL_LIMITS } from '@chockmark/core/api/mail';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { createBusyError } from './rateLimitError';
import { getClientNetwork } from './subjects';

const MAX_RESERVED_BYTES_PER_CLIENT = 4 * MAIL_LIMITS.maxBodyBytes;

/**
 * Returns a function that reserves a request's body size until its response closes, or throws a 503.
 * Bodies are buffered, so slow parallel uploads could exhaust the memory within any request rate.
 */
export function createBodyMemoryLimit(): (request: FastifyRequest, reply: FastifyReply) => void {
  const reservedBytesByClient = new Map<string, number>();

  return (request, reply) => {
    // The client has disconnected, so no 'close' event would release the reservation.
    if (reply.raw.closed) return;

    const clientNetwork = getClientNetwork(request);
    const getReservedBytes = (): number => reservedBytesByClient.get(clientNetwork) ?? 0;
    const { bodyLimit } = request.routeOptions;
    const bodyBytes = Math.min(Number(request.headers['content-length'] ?? bodyLimit), bodyLimit);
    if (getReservedBytes() + bodyBytes > MAX_RESERVED_BYTES_PER_CLIENT) throw createBusyError();

    reservedBytesByClient.set(clientNetwork, getReservedBytes() + bodyBytes);
    reply.raw.once('close', () => {
      const remainingBytes = getReservedBytes() - bodyBytes;
      if (remainingBytes > 0) reservedBytesByClient.set(clientNetwork, remainingBytes);
      else reservedBytesByClient.delete(clientNetwork);
    });
  };
}
