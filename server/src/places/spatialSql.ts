import type { Coordinates } from '@bavn/protocol';
import { sql } from 'kysely';

const METERS_PER_DEGREE = 111_195;

/** Must equal the expression of the GiST indexes, or PostgreSQL does not use them. */
const ROW_POINT = sql`point(lng * 0.56, lat)`;

function toPoint({ lat, lng }: Coordinates) {
  return sql`point(${lng}::float8 * 0.56, ${lat})`;
}

/** An ORDER BY expression that puts the row nearest to `origin` first. */
export function getDistanceOrder(origin: Coordinates) {
  return sql`${ROW_POINT} <-> ${toPoint(origin)}`;
}

/** Accurate to 5% in Denmark. */
export function isWithinRadius(origin: Coordinates, radiusM: number) {
  return sql<boolean>`${ROW_POINT} <@ circle(${toPoint(origin)}, ${radiusM / METERS_PER_DEGREE})`;
}
