// Runs in a worker thread, which has its own database connection.
import { workerData } from 'node:worker_threads';
import type { WalkingRoute, WalkingRouteRequest } from '@bavn/protocol';
import { connectLimitedDatabase } from '../../db/database';
import { planRoute } from './planRoute';

// A connection that is lost during a query rejects the task; the pool replaces an idle one.
const db = connectLimitedDatabase(workerData as string, () => {});

export default function runRoutingTask(
  request: WalkingRouteRequest,
): Promise<WalkingRoute> {
  return planRoute(db, request);
}
