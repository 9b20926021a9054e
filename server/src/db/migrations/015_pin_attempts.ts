import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE members ADD pin_attempts_reset_at timestamptz;
  `.execute(db);
}
