import type { Database } from '../db/database';

export function findRunningWalk(db: Database, walkerKey: number) {
  return db
    .selectFrom('walks')
    .selectAll()
    .where('walkerKey', '=', walkerKey)
    .where('endedAt', 'is', null)
    .executeTakeFirst();
}
