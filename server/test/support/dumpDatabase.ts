import { sql } from 'kysely';
import type { Database } from '../../src/db/database';

/** Every row of every table as one text, to search for a value that must not be stored. */
export async function dumpDatabase(db: Database): Promise<string> {
  const { rows } =
    await sql`SELECT schema_to_xml('public', true, false, '')`.execute(db);
  return JSON.stringify(rows);
}
