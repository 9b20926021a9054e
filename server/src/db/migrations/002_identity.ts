import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      member_key integer NOT NULL REFERENCES members (key) ON DELETE CASCADE,
      token_hash bytea NOT NULL UNIQUE,
      is_upload_only boolean NOT NULL DEFAULT false,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON sessions (member_key);
  `.execute(db);
}
