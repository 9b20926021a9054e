import type { Database } from '@bavn/server/src/db/database';
import type { Clock } from '@bavn/server/src/dependencies';
import { sql } from 'kysely';

/**
 * The system clock plus the total of every `POST /dev/clock`. The offset is
 * stored with the data, so that no row lies in the future after a restart.
 */
export class OffsetClock implements Clock {
  offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  async loadOffset(db: Database): Promise<void> {
    await sql`
      CREATE TABLE IF NOT EXISTS dev_clock_advances (duration_ms bigint NOT NULL)
    `.execute(db);
    const { rows } = await sql<{ totalMs: string | null }>`
      SELECT sum(duration_ms) AS total_ms FROM dev_clock_advances
    `.execute(db);
    this.offsetMs = Number(rows[0]?.totalMs ?? 0);
  }

  async advanceTime(db: Database, durationMs: number): Promise<void> {
    await sql`INSERT INTO dev_clock_advances VALUES (${durationMs})`.execute(
      db,
    );
    this.offsetMs += durationMs;
  }
}
