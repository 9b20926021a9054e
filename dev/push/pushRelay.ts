import type { PushSender } from '@bavn/server/src/dependencies';
import type { HttpServer } from '@bavn/server/src/http/createHttpServer';
import type { WebSocket } from '@fastify/websocket';
import { PUSH_RELAY_PATH, type RelayedPush } from './localPushChannel';

const MAX_QUEUED_PUSHES = 20;

/** Stands in for a push vendor: it queues pushes until their device connects. */
export class PushRelay implements PushSender {
  private readonly socketByToken = new Map<string, WebSocket>();
  private readonly queueByToken = new Map<string, RelayedPush[]>();

  send: PushSender['send'] = messages => {
    for (const { pushToken, ...push } of messages) {
      const queue = [...(this.queueByToken.get(pushToken) ?? []), push];
      this.queueByToken.set(pushToken, queue.slice(-MAX_QUEUED_PUSHES));
      this.flushQueue(pushToken);
    }
    return Promise.resolve();
  };

  /** A device's first frame is its push token. */
  registerRoute(server: HttpServer): void {
    server.get(
      PUSH_RELAY_PATH,
      { websocket: true, config: { access: 'public' }, schema: { hide: true } },
      socket => {
        socket.once('message', (data: Buffer) => {
          const pushToken = data.toString();
          this.socketByToken.set(pushToken, socket);
          this.flushQueue(pushToken);
        });
      },
    );
  }

  private flushQueue(pushToken: string): void {
    const socket = this.socketByToken.get(pushToken);
    if (!socket || socket.readyState !== socket.OPEN) {
      return;
    }
    for (const push of this.queueByToken.get(pushToken) ?? []) {
      socket.send(JSON.stringify(push));
    }
    this.queueByToken.delete(pushToken);
  }
}
