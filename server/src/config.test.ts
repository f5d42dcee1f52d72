import { readConfig } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://database.example/chockmark',
  SMTP_URL: 'smtps://mail.example:465',
  MAIL_FROM: 'Chockmark <log@example.com>',
};

it('treats empty optional variables as unset', () => {
  const config = readConfig({ ...REQUIRED_VARIABLES, PORT: '', TRUSTED_PROXIES: '' });
  expect(config).toMatchObject({ host: '127.0.0.1', port: 3000, trustedProxies: undefined });
});

it('reads the optional variables', () => {
  const config = readConfig({
    ...REQUIRED_VARIABLES,
    HOST: '::',
    PORT: '8080',
    TRUSTED_PROXIES: 'loopback, 10.0.0.0/8',
  });
  expect(config).toMatchObject({ host: '::', port: 8080, trustedProxies: ['loopback', '10.0.0.0/8'] });
});

it('names every missing or empty variable', () => {
  expect(() => readConfig({ SMTP_URL: '' })).toThrow(
    'DATABASE_URL is not set; SMTP_URL is not set; MAIL_FROM is not set',
  );
});

it.each([
  ['DATABASE_URL', 'mysql://database.example'],
  ['SMTP_URL', 'mail.example:587'],
  ['SMTP_URL', 'smtp:///inbox'],
  ['MAIL_FROM', 'Flight log'],
  ['MAIL_FROM', 'a@example.com, b@example.com'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'true'],
])('names %s but not its invalid value %s', (name, value) => {
  const readInvalidConfig = () => readConfig({ ...REQUIRED_VARIABLES, [name]: value });
  expect(readInvalidConfig).toThrow(`${name} must be`);
  expect(readInvalidConfig).not.toThrow(value);
});
