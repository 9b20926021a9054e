import { sql } from 'kysely';
import type { Database } from '../../db/database';

export async function dropStagingSchema(db: Database): Promise<void> {
  await sql`DROP SCHEMA IF EXISTS maps_staging CASCADE`.execute(db);
}

/** Empty copies of the live tables without indexes, and two tables for intermediate rows. */
export async function createStagingSchema(db: Database): Promise<void> {
  await sql`
    CREATE SCHEMA maps_staging;
    CREATE TABLE maps_staging.sources (LIKE maps.sources);
    CREATE TABLE maps_staging.addresses (LIKE maps.addresses);
    CREATE TABLE maps_staging.search_terms (LIKE maps.search_terms);
    CREATE TABLE maps_staging.network_tiles (LIKE maps.network_tiles);

    CREATE UNLOGGED TABLE maps_staging.edges (tile integer, edge json);
    CREATE UNLOGGED TABLE maps_staging.features (
      kind text, name text COLLATE "C", aliases text[], lat float8, lng float8
    );
  `.execute(db);
}

/** Copies the live table's indexes. Building them after the load is faster than updating them during it. */
export async function indexStagingTable(
  db: Database,
  table: string,
): Promise<void> {
  const { rows } = await sql<{ statement: string }>`
    SELECT replace(indexdef, ' ON maps.', ' ON maps_staging.') AS statement
    FROM pg_indexes WHERE schemaname = 'maps' AND tablename = ${table}
  `.execute(db);
  for (const { statement } of rows) {
    await sql.raw(statement).execute(db);
  }
  await sql`ANALYZE ${sql.id('maps_staging', table)}`.execute(db);
}

/** Replaces the live schema in one transaction. */
export async function publishStagingSchema(db: Database): Promise<void> {
  await db.transaction().execute(transaction =>
    sql`
      DROP TABLE maps_staging.edges, maps_staging.features;
      DROP SCHEMA maps CASCADE;
      ALTER SCHEMA maps_staging RENAME TO maps;
    `.execute(transaction),
  );
}
