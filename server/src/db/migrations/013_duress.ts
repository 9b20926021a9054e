import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE members ADD duress_pin_hash text;
    ALTER TABLE walks ADD is_hidden_from_followers boolean NOT NULL DEFAULT false;
    ALTER TABLE alarm_responses ADD state_at_concealment text;
    ALTER TABLE alarms
      ADD duress_at timestamptz,
      ADD concealed_at timestamptz,
      ADD alerted_count_at_concealment integer,
      ADD is_unlisted boolean NOT NULL DEFAULT false,
      ADD is_pin_replaced boolean NOT NULL DEFAULT false,
      ADD reveal_request_id uuid,
      ADD retained_contact_keys integer[] NOT NULL DEFAULT '{}';

    CREATE VIEW sender_alarms AS
    SELECT id, sender_key, started_at, resolved_by_helper_key,
      CASE WHEN concealed_at IS NULL THEN state ELSE 'resolved_pin' END AS state,
      CASE WHEN concealed_at IS NULL THEN duress_at END AS duress_at,
      coalesce(concealed_at, ended_at) AS ended_at,
      coalesce(
        alerted_count_at_concealment,
        (SELECT sum(cardinality(member_keys))::integer FROM alarm_recipients WHERE alarm_id = alarms.id),
        0
      ) AS alerted_count
    FROM alarms WHERE NOT is_unlisted;

    CREATE VIEW sender_alarm_responses AS
    SELECT alarm_id, helper_key, distance_km, going_at,
      coalesce(state_at_concealment, alarm_responses.state) AS state,
      CASE WHEN concealed_at IS NULL OR arrived_at <= concealed_at THEN arrived_at END AS arrived_at
    FROM alarm_responses JOIN alarms ON alarms.id = alarm_id
    WHERE concealed_at IS NULL OR state_at_concealment IS NOT NULL;

    CREATE VIEW sender_location_points AS
    SELECT location_points.*
    FROM location_points LEFT JOIN alarms ON alarms.id = parent_id
    WHERE concealed_at IS NULL OR (at <= concealed_at AND NOT is_unlisted);

    -- 500000000 is CONCEALED_SEQ_OFFSET.
    CREATE VIEW sender_recordings AS
    SELECT recordings.*
    FROM recordings JOIN alarms ON alarms.id = alarm_id
    WHERE concealed_at IS NULL OR seq < 500000000;
  `.execute(db);
}
