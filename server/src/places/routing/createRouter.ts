import {
  MINUTE_MS,
  type WalkingRoute,
  type WalkingRouteRequest,
} from '@bavn/protocol';
import { Piscina } from 'piscina';
import type { ServerContext } from '../../context';
import { RequestError } from '../../http/RequestError';

const MAX_THREAD_COUNT = 2;
const MAX_QUEUE_LENGTH = 100;
const THREAD_IDLE_TIMEOUT_MS = 60 * MINUTE_MS;

/** Plans routes in worker threads, so that building a graph never blocks the event loop that sends alarms. */
export function createRouter({
  settings,
  log,
  minRoutingThreadCount = 1,
}: ServerContext) {
  const threadPool = new Piscina<WalkingRouteRequest, WalkingRoute | null>({
    filename: new URL('./routingWorker.cjs', import.meta.url).href,
    workerData: settings.DATABASE_URL,
    minThreads: minRoutingThreadCount,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: THREAD_IDLE_TIMEOUT_MS,
    // An idle worker must keep its event loop running to notice a closed connection.
    atomics: 'disabled',
  });
  // Without a listener, an error in an idle thread would end the process.
  threadPool.on('error', (err: unknown) =>
    log.error({ err }, 'routing thread failed'),
  );

  return {
    async planRoute(request: WalkingRouteRequest): Promise<WalkingRoute> {
      if (threadPool.queueSize >= MAX_QUEUE_LENGTH) {
        throw new RequestError(
          'unavailable',
          `The routing queue holds its maximum of ${MAX_QUEUE_LENGTH} requests`,
        );
      }
      const route = await threadPool.run(request);
      if (!route) {
        throw new RequestError(
          'unavailable',
          'The map database is unavailable',
        );
      }
      return route;
    },
    close: () => threadPool.destroy(),
  };
}
