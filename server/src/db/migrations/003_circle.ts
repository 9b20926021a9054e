import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE circle_links (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      owner_key integer NOT NULL REFERENCES members (key) ON DELETE CASCADE,
      contact_key integer NOT NULL REFERENCES members (key) ON DELETE CASCADE,
      status text NOT NULL CHECK (status IN ('pending', 'accepted')),
      created_at timestamptz NOT NULL,
      UNIQUE (owner_key, contact_key),
      CHECK (owner_key <> contact_key)
    );
    CREATE INDEX ON circle_links (contact_key);

    CREATE TABLE invite_codes (
      member_key integer PRIMARY KEY REFERENCES members (key) ON DELETE CASCADE,
      code text NOT NULL UNIQUE,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON invite_codes (expires_at);

    CREATE TABLE invite_code_guesses (
      member_key integer PRIMARY KEY REFERENCES members (key) ON DELETE CASCADE,
      guess_count integer NOT NULL,
      resets_at timestamptz NOT NULL
    );
  `.execute(db);
}
