import { DAY_MS, HOUR_MS, type Position } from '@bavn/protocol';
import type { Database } from '../db/database';
import { applySpeedFilter } from './speedFilter';

const SAFE_RETENTION_MS = 48 * HOUR_MS;
const UNCONFIRMED_RETENTION_MS = 30 * DAY_MS;

/** Freezes `lastLocation` and starts the retention period. */
export async function endTrail(
  transaction: Database,
  parentId: string,
  { endedAt, isConfirmedSafe }: { endedAt: Date; isConfirmedSafe: boolean },
): Promise<void> {
  const retentionMs = isConfirmedSafe
    ? SAFE_RETENTION_MS
    : UNCONFIRMED_RETENTION_MS;
  const deleteAt = new Date(endedAt.getTime() + retentionMs);
  await transaction
    .updateTable('trails')
    .set({ deleteAt, outlier: null })
    .where('parentId', '=', parentId)
    .execute();
}

/** The stored points without outliers, oldest first. The caller checks access. */
export async function readTrail(
  db: Database,
  parentId: string,
  source: 'senderLocationPoints' | 'locationPoints' = 'senderLocationPoints',
): Promise<Position[]> {
  const rows = await db
    .selectFrom(source)
    .select(['lat', 'lng', 'accuracyM', 'at'])
    .where('parentId', '=', parentId)
    .orderBy('at')
    .orderBy('deviceTimeMs')
    .execute();
  const positions = rows.map(row => ({ ...row, at: row.at.toISOString() }));
  return applySpeedFilter({ lastLocation: null, outlier: null }, positions)
    .acceptedPositions;
}
