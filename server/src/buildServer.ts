import { registerAccountRoutes } from './account/routes';
import { registerAlarmRoutes } from './alarms/routes';
import { registerBillingRoutes } from './billing/routes';
import { registerCircleRoutes } from './circle/routes';
import type { ServerContext } from './context';
import {
  connectDatabase,
  connectReservedDatabase,
  runWithDatabase,
} from './db/database';
import { migrateDatabase } from './db/migrate';
import type { ServerDependencies } from './dependencies';
import { registerDuressRoutes } from './duress/routes';
import { registerHistoryRoutes } from './history/routes';
import { registerAuthentication } from './http/authentication';
import { createHttpServer } from './http/createHttpServer';
import { registerHealthRoutes } from './http/healthRoutes';
import { registerRateLimits } from './http/rateLimits';
import { registerIdentityRoutes } from './identity/routes';
import { registerLocationRoutes } from './locations/routes';
import { registerMemberRoutes } from './members/routes';
import { createMetrics } from './metrics/createMetrics';
import { registerPlaceRoutes } from './places/routes';
import { BackgroundTasks } from './realtime/backgroundTasks';
import { Hub } from './realtime/hub';
import {
  registerRealtimeRoutes,
  registerSocketSupport,
} from './realtime/routes';
import { registerRecordingRoutes } from './recordings/routes';
import { registerReportRoutes } from './reports/routes';
import { registerSafetyRoutes } from './safety/routes';
import { deriveKeys } from './secrets';
import { registerWalkRoutes } from './walks/routes';

/** The senders' share of the `DATABASE_POOL_SIZE` connections for positions. */
const SENDER_POOL_FRACTION = 0.4;

/** Migrates the database and returns a server that is not yet listening. */
export async function buildServer(dependencies: ServerDependencies) {
  const server = await createHttpServer(dependencies);
  const { log } = server;
  const { DATABASE_URL: databaseUrl, DATABASE_POOL_SIZE: poolSize } =
    dependencies.settings;
  await runWithDatabase(databaseUrl, migrateDatabase);

  const logConnectionError = (err: Error) =>
    log.warn({ err }, 'database connection lost');
  const db = connectDatabase(databaseUrl, logConnectionError, poolSize);
  const sosDb = connectReservedDatabase(databaseUrl, logConnectionError);
  const senderPoolSize = Math.ceil(poolSize * SENDER_POOL_FRACTION);
  const senderDb = connectReservedDatabase(
    databaseUrl,
    logConnectionError,
    senderPoolSize,
  );
  const locationDb = connectReservedDatabase(
    databaseUrl,
    logConnectionError,
    poolSize - senderPoolSize,
  );
  const recipientDb = connectReservedDatabase(databaseUrl, logConnectionError);
  const hub = new Hub(databaseUrl, db, log);
  const backgroundTasks = new BackgroundTasks(log);
  server.addHook('onClose', async () => {
    await backgroundTasks.close();
    await hub.close();
    await Promise.all(
      [db, sosDb, senderDb, locationDb, recipientDb].map(pool =>
        pool.destroy(),
      ),
    );
  });
  await hub.open();

  const context: ServerContext = {
    ...dependencies,
    db,
    sosDb,
    senderDb,
    locationDb,
    recipientDb,
    backgroundTasks,
    hub,
    keys: deriveKeys(dependencies.settings.SERVER_SECRET),
    log,
    metrics: createMetrics(),
  };

  await registerSocketSupport(server);
  await registerRateLimits(server);
  registerAuthentication(server, context);
  registerHealthRoutes(server, context);
  registerIdentityRoutes(server, context);
  registerMemberRoutes(server, context);
  registerLocationRoutes(server, context);
  registerAlarmRoutes(server, context);
  registerRecordingRoutes(server, context);
  registerHistoryRoutes(server, context);
  registerCircleRoutes(server, context);
  registerWalkRoutes(server, context);
  registerPlaceRoutes(server, context);
  registerBillingRoutes(server, context);
  registerReportRoutes(server, context);
  registerAccountRoutes(server, context);
  registerSafetyRoutes(server, context);
  registerDuressRoutes(server, context);
  registerRealtimeRoutes(server, context);

  return { server, context };
}
