import { SECOND_MS } from '@bavn/protocol';
import fastify from 'fastify';
import { collectDefaultMetrics } from 'prom-client';
import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';
import { registerGauges } from './gauges';

/**
 * Returns a separate server for `GET /metrics`, so that the public port cannot expose them.
 * Call it before `apiServer` listens. It closes with `apiServer`.
 */
export function buildMetricsServer(
  apiServer: HttpServer,
  context: ServerContext,
) {
  const { registry, requestDuration } = context.metrics;
  collectDefaultMetrics({ register: registry });
  registerGauges(context);
  apiServer.addHook('onResponse', (request, reply, done) => {
    const route = request.routeOptions.url;
    if (route) {
      requestDuration.observe(
        { method: request.method, route, status: reply.statusCode },
        reply.elapsedTime / SECOND_MS,
      );
    }
    done();
  });

  const metricsServer = fastify({ forceCloseConnections: true });
  metricsServer.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  apiServer.addHook('onClose', () => metricsServer.close());
  return metricsServer;
}
