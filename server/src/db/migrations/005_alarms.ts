import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE alarms (
      id uuid PRIMARY KEY,
      sender_key integer NOT NULL REFERENCES members (key) ON DELETE CASCADE,
      session_id uuid REFERENCES sessions ON DELETE SET NULL,
      state text NOT NULL DEFAULT 'active'
        CHECK (state IN ('active', 'resolved_pin', 'resolved_contact', 'expired')),
      circle_keys integer[] NOT NULL DEFAULT '{}',
      going_count integer NOT NULL DEFAULT 0,
      started_at timestamptz NOT NULL,
      expires_at timestamptz NOT NULL,
      ended_at timestamptz,
      resolved_by_helper_key integer REFERENCES members (key) ON DELETE SET NULL
    );
    CREATE UNIQUE INDEX alarms_one_active_per_sender ON alarms (sender_key) WHERE state = 'active';
    CREATE INDEX ON alarms (sender_key, started_at);
    CREATE INDEX ON alarms (session_id);
    CREATE INDEX ON alarms (resolved_by_helper_key) WHERE resolved_by_helper_key IS NOT NULL;

    CREATE TABLE alarm_recipients (
      alarm_id uuid NOT NULL REFERENCES alarms ON DELETE CASCADE,
      bucket integer NOT NULL,
      redeliver_at timestamptz,
      member_keys integer[] NOT NULL,
      reached_keys integer[] NOT NULL DEFAULT '{}',
      pushed_keys integer[] NOT NULL DEFAULT '{}',
      is_archived boolean NOT NULL DEFAULT false,
      PRIMARY KEY (alarm_id, bucket)
    );
    CREATE INDEX ON alarm_recipients (bucket) WHERE NOT is_archived;
    CREATE INDEX ON alarm_recipients USING gin (member_keys) WHERE is_archived;

    CREATE TABLE alarm_responses (
      alarm_id uuid NOT NULL REFERENCES alarms ON DELETE CASCADE,
      helper_key integer NOT NULL REFERENCES members (key) ON DELETE CASCADE,
      state text NOT NULL CHECK (state IN ('going', 'declined', 'arrived')),
      is_confirmed_by_sender boolean NOT NULL DEFAULT false,
      helper_code text,
      distance_km double precision,
      is_sharing_location boolean NOT NULL DEFAULT false,
      location jsonb,
      going_at timestamptz,
      arrived_at timestamptz,
      updated_at timestamptz NOT NULL,
      PRIMARY KEY (alarm_id, helper_key)
    );
    CREATE INDEX ON alarm_responses (helper_key);
  `.execute(db);
}
