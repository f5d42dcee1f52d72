import type { LogWarning } from '@chockmark/server/logging';
import type { FastifyRequest } from 'fastify';

const MISSING_HEADER_WARNING =
  'A request had no X-Forwarded-For header. All clients of a proxy share one rate limit unless it sets ' +
  'that header and is listed in TRUSTED_PROXIES.';
const UNTRUSTED_PROXY_WARNING =
  'X-Forwarded-For was ignored because its sender is not listed in TRUSTED_PROXIES. If the sender is your ' +
  'proxy, add its address; until then, all its clients share one rate limit.';

/** Warns if the address that identifies the client of `request` may be that of a proxy. */
export function checkProxyTrust(request: FastifyRequest, logWarning: LogWarning): void {
  const forwardedAddresses = request.headers['x-forwarded-for']?.toString().split(',');
  // `ips` holds the peer's address, and one further address for each trusted proxy.
  const trustedProxyCount = (request.ips?.length ?? 1) - 1;
  if (!forwardedAddresses) logWarning(MISSING_HEADER_WARNING);
  else if (forwardedAddresses.length > trustedProxyCount) logWarning(UNTRUSTED_PROXY_WARNING);
}
