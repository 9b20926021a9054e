import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE members ADD is_pin_attempts_reset_pending boolean NOT NULL DEFAULT false;
  `.execute(db);
}
