/** Logins for local development and tests. They are valid nowhere else. */

/** Used by tests and benchmarks unless `DATABASE_URL` is set. The role needs the CREATEDB privilege. */
export const DEFAULT_DATABASE_URL = 'postgres://chockmark:chockmark@127.0.0.1:5432/postgres';

/** The only login that the tests' SMTP listener accepts. */
export const TEST_SMTP_LOGIN = { username: 'chockmark', password: 'smtp-test-password' };
