// Runs in a worker thread, which has its own database connection.
import { workerData } from 'node:worker_threads';
import type { WalkingRoute, WalkingRouteRequest } from '@bavn/protocol';
import { connectLimitedDatabase } from '../../db/database';
import { DatabaseUnavailableError } from '../../db/DatabaseUnavailableError';
import { planRoute } from './planRoute';

// A connection that is lost during a query rejects the task; the pool replaces an idle one.
const db = connectLimitedDatabase(workerData as string, () => {});

/** Resolves `null` if the database is unavailable: an error loses its class between threads. */
export default async function runRoutingTask(
  request: WalkingRouteRequest,
): Promise<WalkingRoute | null> {
  try {
    return await planRoute(db, request);
  } catch (error) {
    if (error instanceof DatabaseUnavailableError) {
      return null;
    }
    throw error;
  }
}
