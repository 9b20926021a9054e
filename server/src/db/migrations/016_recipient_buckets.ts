import { type Kysely, sql } from 'kysely';

/** Merges each alarm's 32 buckets into 8. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    LOCK alarm_recipients;
    -- Keeps a large alarm's arrays in the row, uncompressed.
    ALTER TABLE alarm_recipients SET (toast_tuple_target = 8160);

    CREATE AGGREGATE concatenate_keys(anycompatiblearray) (sfunc = array_cat, stype = anycompatiblearray);
    CREATE TABLE merged_recipients AS
    SELECT alarm_id, bucket % 8 AS bucket, min(redeliver_at) AS redeliver_at,
      concatenate_keys(member_keys) AS member_keys,
      concatenate_keys(reached_keys) AS reached_keys,
      concatenate_keys(pushed_keys) AS pushed_keys,
      bool_and(is_archived) AS is_archived
    FROM alarm_recipients GROUP BY 1, 2;

    DELETE FROM alarm_recipients;
    INSERT INTO alarm_recipients TABLE merged_recipients;
    DROP TABLE merged_recipients;
    DROP AGGREGATE concatenate_keys(anycompatiblearray);
  `.execute(db);
}
