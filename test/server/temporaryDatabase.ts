import { DEFAULT_DATABASE_URL } from '@chockmark/dev/testCredentials';
import { randomUUID } from 'node:crypto';
import { Client, type QueryResultRow } from 'pg';

export interface TemporaryDatabase {
  url: string;
  query<Row extends QueryResultRow>(statement: string, values?: unknown[]): Promise<Row[]>;
  drop(): Promise<void>;
}

/** Creates an empty database on the PostgreSQL server of `DATABASE_URL`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const adminUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  const name = `chockmark_test_${randomUUID().replaceAll('-', '')}`;
  const url = new URL(adminUrl);
  url.pathname = name;

  await runQuery(adminUrl, `create database ${name}`).catch((cause: unknown) => {
    throw new Error(
      `Cannot create a test database on ${url.host} (${String(cause)}). Start PostgreSQL, then set DATABASE_URL ` +
        'to a role with the CREATEDB privilege, or create the default role as described in docs/development.md.',
    );
  });

  return {
    url: url.href,
    query: (statement, values) => runQuery(url.href, statement, values),
    // `with (force)` is avoided: it fails for an unprivileged role while autovacuum is connected.
    async drop() {
      await runQuery(adminUrl, `drop database ${name}`);
    },
  };
}

async function runQuery<Row extends QueryResultRow>(
  url: string,
  statement: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(statement, values)).rows;
  } finally {
    await client.end();
  }
}
