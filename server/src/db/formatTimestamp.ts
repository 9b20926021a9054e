import { sql } from 'kysely';

/** SQL expression: `column` in the format of `Date.toISOString`, for a value inside JSON. */
export function formatTimestamp(column: string) {
  return sql<string>`to_char(${sql.ref(column)} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
