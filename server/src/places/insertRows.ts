import { sql } from 'kysely';
import type { Database } from '../db/database';

/** Bulk insert with one JSON parameter. The keys of `rows` are column names in snake case. */
export async function insertRows(
  db: Database,
  table: string,
  rows: object[],
): Promise<void> {
  await sql`
    INSERT INTO ${sql.table(table)}
    SELECT * FROM json_populate_recordset(NULL::${sql.table(table)}, ${JSON.stringify(rows)})
    ON CONFLICT DO NOTHING
  `.execute(db);
}
