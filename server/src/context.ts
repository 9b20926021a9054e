import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './db/database';
import type { ServerDependencies } from './dependencies';
import type { Metrics } from './metrics/createMetrics';
import type { BackgroundTasks } from './realtime/backgroundTasks';
import type { Hub } from './realtime/hub';
import type { Keys } from './secrets';

/** The first argument of every subject function. */
export interface ServerContext extends ServerDependencies {
  db: Database;
  /** Reserved for `POST /alarms`, so that an SOS never waits behind other work. */
  sosDb: Database;
  /** Reserved for the positions of members with an active alarm, and for the batched reads that identify them. */
  senderDb: Database;
  /** Reserved for all other position reports, so that their volume delays no other request. */
  locationDb: Database;
  /** Reserved for the requests that thousands of recipients send at once, so that they delay no PIN. */
  recipientDb: Database;
  backgroundTasks: BackgroundTasks;
  hub: Hub;
  keys: Keys;
  log: FastifyBaseLogger;
  metrics: Metrics;
}
