import { Client, escapeIdentifier, escapeLiteral, type QueryResultRow } from 'pg';

/** Names the PostgreSQL server. Its own database is used only to create and drop others. */
export const ADMIN_DATABASE_URL =
  process.env.DATABASE_URL || 'postgresql://postgres:postgres@localhost:5432/postgres';

export async function runAdminQuery<Row extends QueryResultRow>(
  statement: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({
    connectionString: ADMIN_DATABASE_URL,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(ADMIN_DATABASE_URL);
  url.protocol = 'postgresql:';
  url.pathname = databaseName;
  return url.href;
}

export async function createDatabase(databaseName: string): Promise<void> {
  // A cluster initialised without a locale defaults to SQL_ASCII.
  await runAdminQuery(
    `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`);
}

/** Returns null when the database does not exist or has no comment. */
export async function getDatabaseComment(databaseName: string): Promise<string | null> {
  const [row] = await runAdminQuery<{ comment: string | null }>(
    "SELECT shobj_description(oid, 'pg_database') AS comment FROM pg_database WHERE datname = $1",
    [databaseName],
  );
  return row?.comment ?? null;
}

export async function setDatabaseComment(databaseName: string, comment: string): Promise<void> {
  await runAdminQuery(
    `COMMENT ON DATABASE ${escapeIdentifier(databaseName)} IS ${escapeLiteral(comment)}`,
  );
}
