import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from 'zod';

const MAX_PORT = 65_535;

export interface ServerConfig {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  host: string;
  port: number;
  trustedProxies?: string[];
}

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'must be a comma-separated list of IP addresses, CIDR ranges, loopback, linklocal or uniquelocal',
);
const requiredSchema = z.string('is not set');

const environmentSchema = z.object({
  DATABASE_URL: requiredSchema.regex(/^postgres(?:ql)?:\/\//, 'must be a postgres:// URL'),
  SMTP_URL: requiredSchema.pipe(
    z.url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp:// or smtps:// URL' }),
  ),
  MAIL_FROM: requiredSchema.refine(
    isSingleAddress,
    'must be one address, such as "Chockmark <log@example.com>"',
  ),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(`must be an integer in 0..${MAX_PORT}`).int().min(0).max(MAX_PORT).default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((proxy) => proxy.trim()))
    .pipe(z.array(proxySchema))
    .optional(),
});

/** Throws an error that names each missing or invalid variable. It omits the values, which may hold passwords. */
export function readConfig(environment: Record<string, string | undefined>): ServerConfig {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (error) {
    const errorMessages = error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
    throw new Error(`Invalid configuration (see .env.example): ${errorMessages.join('; ')}`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    host: data.HOST,
    port: data.PORT,
    trustedProxies: data.TRUSTED_PROXIES,
  };
}

function isSingleAddress(text: string): boolean {
  const addresses = parseAddresses(text, { flatten: true });
  return addresses.length === 1 && z.regexes.html5Email.test(addresses[0]?.address ?? '');
}
