import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE recordings (
      alarm_id uuid NOT NULL REFERENCES alarms (id) ON DELETE CASCADE,
      seq integer NOT NULL,
      kind text NOT NULL CHECK (kind IN ('audio', 'video')),
      mime_type text NOT NULL,
      storage_key text NOT NULL,
      size_bytes integer NOT NULL,
      sha256 text NOT NULL,
      started_at timestamptz NOT NULL,
      duration_ms integer NOT NULL,
      uploaded_at timestamptz NOT NULL,
      delete_at timestamptz NOT NULL,
      PRIMARY KEY (alarm_id, seq)
    );
    CREATE INDEX ON recordings (delete_at);

    CREATE TABLE media_deletions (alarm_id uuid PRIMARY KEY);
    CREATE FUNCTION queue_media_deletions() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO media_deletions SELECT id FROM deleted_alarms ON CONFLICT DO NOTHING;
      RETURN NULL;
    END $$;
    CREATE TRIGGER queue_media_deletions AFTER DELETE ON alarms
      REFERENCING OLD TABLE AS deleted_alarms
      FOR EACH STATEMENT EXECUTE FUNCTION queue_media_deletions();
  `.execute(db);
}
