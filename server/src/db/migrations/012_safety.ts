import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE members ADD identity_hash bytea NOT NULL UNIQUE;

    CREATE TABLE blocks (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      blocker_key integer NOT NULL REFERENCES members (key) ON DELETE CASCADE,
      identity_hash bytea NOT NULL,
      created_at timestamptz NOT NULL,
      UNIQUE (blocker_key, identity_hash)
    );
    CREATE INDEX ON blocks (identity_hash, blocker_key);

    CREATE TABLE former_links (
      member_key integer NOT NULL REFERENCES members (key) ON DELETE CASCADE,
      other_key integer NOT NULL REFERENCES members (key) ON DELETE CASCADE,
      removed_at timestamptz NOT NULL,
      PRIMARY KEY (member_key, other_key)
    );
    CREATE INDEX ON former_links (other_key);
    CREATE INDEX ON former_links (removed_at);

    CREATE TABLE suspensions (
      identity_hash bytea PRIMARY KEY,
      created_at timestamptz NOT NULL
    );

    CREATE TABLE misuse_reports (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      alarm_id uuid REFERENCES alarms ON DELETE SET NULL,
      reporter_key integer NOT NULL REFERENCES members (key) ON DELETE CASCADE,
      reported_key integer REFERENCES members (key) ON DELETE SET NULL,
      reported_identity_hash bytea NOT NULL,
      reported_role text NOT NULL,
      reason text NOT NULL,
      created_at timestamptz NOT NULL,
      UNIQUE (alarm_id, reporter_key, reported_key)
    );
    CREATE INDEX ON misuse_reports (reporter_key);
    CREATE INDEX ON misuse_reports (reported_key);
    CREATE INDEX ON misuse_reports (reported_identity_hash);

    CREATE TABLE signals (
      alarm_id uuid NOT NULL REFERENCES trails ON DELETE CASCADE,
      member_key integer NOT NULL REFERENCES members (key) ON DELETE CASCADE,
      kind text NOT NULL,
      sent_at timestamptz NOT NULL,
      send_count integer NOT NULL DEFAULT 1,
      is_retracted boolean NOT NULL DEFAULT false,
      PRIMARY KEY (member_key, alarm_id, kind)
    );
    CREATE INDEX ON signals (alarm_id, sent_at);

    CREATE TABLE signal_totals (
      alarm_id uuid NOT NULL REFERENCES trails ON DELETE CASCADE,
      kind text NOT NULL,
      count integer NOT NULL,
      sent_at timestamptz NOT NULL,
      PRIMARY KEY (alarm_id, kind)
    );
  `.execute(db);
}
