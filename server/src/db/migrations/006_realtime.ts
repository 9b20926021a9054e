import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Unlogged: each server registers its sockets again when it reconnects.
    CREATE UNLOGGED TABLE socket_connections (
      id uuid PRIMARY KEY,
      member_key integer NOT NULL REFERENCES members (key) ON DELETE CASCADE,
      server_id text NOT NULL
    );
    CREATE INDEX ON socket_connections (member_key);

    CREATE TABLE notices (
      recipient_key integer NOT NULL REFERENCES members (key) ON DELETE CASCADE,
      id uuid NOT NULL,
      sequence_number bigint GENERATED ALWAYS AS IDENTITY,
      subject_key integer NOT NULL REFERENCES members (key) ON DELETE CASCADE,
      event jsonb NOT NULL,
      created_at timestamptz NOT NULL,
      redeliver_at timestamptz,
      PRIMARY KEY (recipient_key, id)
    );
    CREATE INDEX ON notices (subject_key);
    CREATE INDEX ON notices (created_at);
    CREATE INDEX ON notices (redeliver_at) WHERE redeliver_at IS NOT NULL;
  `.execute(db);
}
