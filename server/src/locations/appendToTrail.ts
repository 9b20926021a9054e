import type { Position } from '@bavn/protocol';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { DatedPoint } from './datePoint';
import { applySpeedFilter } from './speedFilter';

/** The committed effect of one report on a running alarm or walk. */
export interface TrailUpdate {
  parentId: string;
  memberKey: number;
  /** Oldest first; the last is the new `lastLocation`. Omits replays, late points and outliers. */
  acceptedPositions: Position[];
  hasOutlier: boolean;
  batteryLevel: number | undefined;
}

/** Returns the points that were not stored before. */
async function insertPoints(
  transaction: Database,
  parentId: string,
  points: DatedPoint[],
): Promise<DatedPoint[]> {
  const records = points.map(({ position, deviceTimeMs }) => ({
    ...position,
    deviceTimeMs,
  }));
  const { rows } = await sql<{ deviceTimeMs: number }>`
    INSERT INTO location_points (parent_id, device_time_ms, lat, lng, accuracy_m, at)
    SELECT ${parentId}, point.*
    FROM json_to_recordset(${JSON.stringify(records)})
      AS point ("deviceTimeMs" float8, lat float8, lng float8, "accuracyM" float8, at timestamptz)
    ON CONFLICT DO NOTHING
    RETURNING device_time_ms
  `.execute(transaction);
  const insertedTimes = new Set(rows.map(row => row.deviceTimeMs));
  // `delete` is true once per value, which also drops a duplicate within `points`.
  return points.filter(point => insertedTimes.delete(point.deviceTimeMs));
}

/** Stores `points` (oldest first). Returns `null` if the trail has ended. */
export function appendToTrail(
  db: Database,
  parentId: string,
  points: DatedPoint[],
): Promise<TrailUpdate | null> {
  return db.transaction().execute(async transaction => {
    const trail = await transaction
      .selectFrom('trails')
      .select(['memberKey', 'lastLocation', 'outlier', 'deleteAt'])
      .where('parentId', '=', parentId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!trail) {
      return null;
    }
    const newPoints = await insertPoints(transaction, parentId, points);
    if (trail.deleteAt) {
      return null;
    }
    const { lastLocation, outlier, acceptedPositions } = applySpeedFilter(
      trail,
      newPoints.map(point => point.position),
    );
    await transaction
      .updateTable('trails')
      .set({ lastLocation, outlier })
      .where('parentId', '=', parentId)
      .execute();
    return {
      parentId,
      memberKey: trail.memberKey,
      acceptedPositions,
      hasOutlier: outlier !== null,
      batteryLevel: points.at(-1)?.batteryLevel,
    };
  });
}
