import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE walks (
      id uuid PRIMARY KEY,
      walker_key integer NOT NULL REFERENCES members (key) ON DELETE CASCADE,
      state text NOT NULL CHECK (state IN ('active', 'overdue', 'arrived', 'ended')),
      arrival_method text CHECK (arrival_method IN ('geofence', 'pin')),
      started_at timestamptz NOT NULL,
      eta_at timestamptz NOT NULL,
      grace_min integer NOT NULL,
      overdue_at timestamptz NOT NULL,
      ended_at timestamptz,
      last_contact_at timestamptz NOT NULL,
      is_contact_lost boolean NOT NULL DEFAULT false,
      battery_level double precision,
      has_been_outside_geofence boolean NOT NULL DEFAULT false,
      geofence_fix_count integer NOT NULL DEFAULT 0,
      CHECK ((ended_at IS NULL) = (state IN ('active', 'overdue'))),
      CHECK ((arrival_method IS NOT NULL) = (state = 'arrived'))
    );
    CREATE UNIQUE INDEX ON walks (walker_key) WHERE ended_at IS NULL;
    CREATE INDEX ON walks (walker_key, started_at);

    CREATE TABLE walk_plans (
      walk_id uuid PRIMARY KEY REFERENCES trails ON DELETE CASCADE,
      plan jsonb NOT NULL
    );
  `.execute(db);
}
