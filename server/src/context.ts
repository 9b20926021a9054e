import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './db/database';
import type { ServerDependencies } from './dependencies';
import type { Hub } from './realtime/hub';
import type { Keys } from './secrets';

/** The first argument of every subject function. */
export interface ServerContext extends ServerDependencies {
  db: Database;
  hub: Hub;
  keys: Keys;
  log: FastifyBaseLogger;
}
