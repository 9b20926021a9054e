import { idParamsSchema, noticeListSchema, SOCKET_PATH } from '@bavn/protocol';
import websocket from '@fastify/websocket';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';
import { createFrameLimiter } from '../http/rateLimits';
import { acknowledgeNotice, listNotices } from './notices';
import { serveSocket } from './serveSocket';

const MAX_FRAME_BYTES = 64 * 1024;

/** Must precede authentication: the plugin's hooks close the connection of a refused upgrade. */
export async function registerSocketSupport(server: HttpServer): Promise<void> {
  await server.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    // `ws` has already begun to close the socket, with the matching close code.
    errorHandler: err => server.log.debug({ err }, 'socket failed'),
    // A close handshake with an unreachable device would delay the shutdown by 30 s.
    preClose(done) {
      server.websocketServer.clients.forEach(socket => socket.terminate());
      done();
    },
  });
}

export function registerRealtimeRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  const admitFrame = createFrameLimiter(server);
  server.get(
    SOCKET_PATH,
    { websocket: true, config: { pool: 'recipientDb' } },
    (socket, request) =>
      serveSocket(
        context,
        request.caller,
        { socket, stream: request.socket },
        () => admitFrame(request),
      ),
  );

  server.get(
    '/notices',
    {
      schema: {
        summary: 'List the unacknowledged notices, oldest first',
        response: { 200: noticeListSchema },
      },
    },
    ({ caller }) => listNotices(context, caller.memberKey),
  );

  server.delete(
    '/notices/:id',
    {
      schema: {
        summary: 'Acknowledge a notice',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ caller, params }, reply) => {
      await acknowledgeNotice(context, caller.memberKey, params.id);
      return reply.status(204).send();
    },
  );
}
