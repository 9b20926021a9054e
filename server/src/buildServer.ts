import { registerAccountRoutes } from './account/routes';
import { registerAlarmRoutes } from './alarms/routes';
import { registerBillingRoutes } from './billing/routes';
import { registerCircleRoutes } from './circle/routes';
import type { ServerContext } from './context';
import { connectDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import type { ServerDependencies } from './dependencies';
import { registerHistoryRoutes } from './history/routes';
import { registerAuthentication } from './http/authentication';
import { createHttpServer } from './http/createHttpServer';
import { registerHealthRoutes } from './http/healthRoutes';
import { registerIdentityRoutes } from './identity/routes';
import { registerLocationRoutes } from './locations/routes';
import { registerMemberRoutes } from './members/routes';
import { registerPlaceRoutes } from './places/routes';
import { Hub } from './realtime/hub';
import { registerRealtimeRoutes } from './realtime/routes';
import { registerRecordingRoutes } from './recordings/routes';
import { registerReportRoutes } from './reports/routes';
import { registerSafetyRoutes } from './safety/routes';
import { deriveKeys } from './secrets';
import { registerWalkRoutes } from './walks/routes';

/** Migrates the database and returns a server that is not yet listening. */
export async function buildServer(dependencies: ServerDependencies) {
  const server = await createHttpServer(dependencies);
  const { log } = server;
  const db = connectDatabase(dependencies.settings.DATABASE_URL, err =>
    log.warn({ err }, 'database connection lost'),
  );
  server.addHook('onClose', () => db.destroy());
  await migrateDatabase(db);

  const context: ServerContext = {
    ...dependencies,
    db,
    hub: new Hub(),
    keys: deriveKeys(dependencies.settings.SERVER_SECRET),
    log,
  };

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
  registerRealtimeRoutes(server, context);

  return { server, context };
}
