import { randomBytes } from 'node:crypto';
import pg from 'pg';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/bavn_dev';

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function queryMaintenanceDatabase(
  databaseUrl: string,
  statement: string,
  values?: string[],
) {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await queryMaintenanceDatabase(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await queryMaintenanceDatabase(
      databaseUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)}`,
    );
  }
}

/** Creates a database with a random name beside the dev database, and returns its URL. */
export async function createTemporaryDatabase(
  templateUrl?: string,
): Promise<string> {
  const name = `bavn_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), name);
  const template = pg.escapeIdentifier(
    templateUrl ? getDatabaseName(templateUrl) : 'template0',
  );
  await queryMaintenanceDatabase(
    databaseUrl,
    `CREATE DATABASE ${name} TEMPLATE ${template} ENCODING 'UTF8'`,
  );
  return databaseUrl;
}

/** Avoids `WITH (FORCE)`, which fails for a non-superuser while autovacuum is connected. */
export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await queryMaintenanceDatabase(
    databaseUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = $1 AND usename = current_user`,
    [name],
  );
  await queryMaintenanceDatabase(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`,
  );
}
