import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      member_key integer NOT NULL REFERENCES members (key) ON DELETE CASCADE,
      token_hash bytea NOT NULL UNIQUE,
      is_upload_only boolean NOT NULL DEFAULT false,
      pin_grant_expires_at timestamptz,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON sessions (member_key);
    CREATE INDEX ON sessions (id) WHERE is_upload_only;

    CREATE TABLE assertions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      instance_secret_hash bytea NOT NULL,
      issuer text NOT NULL,
      pseudonym_id text NOT NULL,
      display_name text,
      language text NOT NULL,
      expires_at timestamptz NOT NULL
    );
  `.execute(db);
}
