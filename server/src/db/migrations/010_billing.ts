import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE purchases (
      purchase_id text PRIMARY KEY,
      member_key integer NOT NULL REFERENCES members (key) ON DELETE CASCADE,
      proof text NOT NULL,
      plan text NOT NULL CHECK (plan IN ('monthly', 'yearly')),
      period_ends_at timestamptz NOT NULL,
      will_renew boolean NOT NULL,
      access_ends_at timestamptz NOT NULL,
      verified_at timestamptz NOT NULL,
      reverify_at timestamptz
    );
    CREATE INDEX ON purchases (member_key);
    CREATE INDEX ON purchases (reverify_at);
  `.execute(db);
}
