import type { Writable } from 'node:stream';
import { buildServer } from '@bavn/server/src/buildServer';
import type { Settings } from '@bavn/server/src/settings';
import { scheduleSweeps } from '@bavn/server/src/sweeps';
import { LocalStore } from '../billing/LocalStore';
import { registerStoreRoutes } from '../billing/storeRoutes';
import { mountBroker } from '../broker/mountBroker';
import { installDevMap } from '../maps/installDevMap';
import { PushRelay } from '../push/pushRelay';
import { registerBrowserBridge, type WebMiddleware } from './browserBridge';
import { seedTestMembers } from './devMembers';
import { registerDevRoutes } from './devRoutes';
import { createDevSettings } from './devSettings';
import { OffsetClock } from './offsetClock';

export const LOOPBACK_ADDRESS = '127.0.0.1';

interface DevServerOptions {
  port: number;
  databaseUrl: string;
  databasePoolSize?: number;
  mediaDirectory: string;
  /** An .osm.pbf file. Omitted: the sample district. */
  mapExtractPath?: string;
  logLevel: Settings['LOG_LEVEL'];
  logStream: Writable;
  minRoutingThreadCount?: number;
  /** Serves the simulator. Omitted: the API only. */
  webMiddleware?: WebMiddleware;
}

/** Starts the release server with stand-ins for its dependencies, plus the dev API. */
export async function startDevServer(options: DevServerOptions) {
  const url = `http://localhost:${options.port}`;
  const clock = new OffsetClock();
  const pushRelay = new PushRelay();
  const localStore = new LocalStore(clock);
  const { server, context } = await buildServer({
    settings: createDevSettings({
      DATABASE_URL: options.databaseUrl,
      DATABASE_POOL_SIZE: options.databasePoolSize?.toString(),
      MEDIA_DIRECTORY: options.mediaDirectory,
      LOG_LEVEL: options.logLevel,
      PUBLIC_URL: url,
    }),
    clock,
    pushSender: pushRelay,
    purchaseVerifier: localStore,
    logStream: options.logStream,
    minRoutingThreadCount: options.minRoutingThreadCount,
  });

  await clock.loadOffset(context.db);
  await localStore.loadSubscriptions(context.db);
  await seedTestMembers(context);
  await installDevMap(server, context, options.mapExtractPath);
  mountBroker(server, context.settings);
  pushRelay.registerRoute(server);
  registerStoreRoutes(server, context, localStore);
  registerDevRoutes(server, context, clock);
  if (options.webMiddleware) {
    registerBrowserBridge(server, url, options.webMiddleware);
  }
  scheduleSweeps(server, context);
  await server.listen({ host: LOOPBACK_ADDRESS, port: options.port });
  return { server, context, url };
}
