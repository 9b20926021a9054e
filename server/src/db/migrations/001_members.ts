import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE members (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      key integer GENERATED ALWAYS AS IDENTITY UNIQUE,
      issuer text NOT NULL,
      pseudonym_id text NOT NULL,
      display_name text,
      pin_hash text,
      pin_attempt_count integer NOT NULL DEFAULT 0,
      pin_locked_until timestamptz,
      alert_radius_km double precision CHECK (alert_radius_km BETWEEN 0.5 AND 10),
      language text NOT NULL CHECK (language IN ('da', 'en')),
      push_token text,
      trial_ends_at timestamptz NOT NULL,
      subscription_plan text CHECK (subscription_plan IN ('monthly', 'yearly')),
      subscription_renews_at timestamptz,
      subscription_will_renew boolean NOT NULL DEFAULT false,
      access_ends_at timestamptz NOT NULL,
      created_at timestamptz NOT NULL,
      UNIQUE (issuer, pseudonym_id)
    );
    CREATE INDEX ON members USING hash (push_token);
  `.execute(db);
}
