import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

/** One subscriber can hold a whole /48, and could otherwise use a new address for each request. */
const IPV6_PREFIX_LENGTH = 48;
const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** Subject of the limits that count all clients together. */
export const ALL_CLIENTS = '*';

/** Returns the client's IPv4 address or IPv6 prefix. */
export function getClientNetwork(request: FastifyRequest): string {
  // Despite its type, `ip` is undefined once the client has disconnected.
  return normalizeIP(request.ip ?? '', IPV6_PREFIX_LENGTH);
}

/** Returns one spelling for the addresses that reach one mailbox: any case, any `+tag`, and any dots at Gmail. */
export function normalizeMailbox(address: string): string {
  const [localPart = '', domain = ''] = address.toLowerCase().split('@');
  const [userName = ''] = localPart.split('+');
  return GMAIL_DOMAINS.includes(domain)
    ? `${userName.replaceAll('.', '')}@gmail.com`
    : `${userName}@${domain}`;
}
