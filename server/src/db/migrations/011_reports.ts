import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE problem_reports (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      member_key integer NOT NULL REFERENCES members (key) ON DELETE CASCADE,
      text text NOT NULL,
      app_version text NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON problem_reports (member_key, created_at);
  `.execute(db);
}
