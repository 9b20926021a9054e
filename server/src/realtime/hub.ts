import { randomUUID } from 'node:crypto';
import { HEARTBEAT_INTERVAL_MS, type ServerEvent } from '@bavn/protocol';
import type { FastifyBaseLogger } from 'fastify';
import { batchCalls } from '../db/batchCalls';
import type { Database } from '../db/database';
import { ClusterChannel } from './clusterChannel';
import {
  registerConnections,
  unregisterConnection,
  unregisterServer,
} from './connectionRegistry';
import {
  closeRevokedConnection,
  type Connection,
  LocalSockets,
} from './localSockets';

type HubEvent = ServerEvent | { type: 'resync' };

export interface Delivery<Event = HubEvent> {
  memberKeys: readonly number[];
  event: Event;
}

type HubMessage =
  | { type: 'deliver'; deliveries: Delivery[] }
  | { type: 'closeSessions'; sessionIds: readonly string[] }
  | { type: 'resync' };

/** Reaches the sockets of every server. Delivery is best-effort: call it after the commit. */
export class Hub {
  readonly sockets = new LocalSockets();
  private readonly serverId = `bavn-hub-${randomUUID()}`;
  private readonly channel: ClusterChannel<HubMessage>;
  private heartbeatTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(
    databaseUrl: string,
    private readonly db: Database,
    private readonly log: FastifyBaseLogger,
  ) {
    this.channel = new ClusterChannel({
      databaseUrl,
      serverId: this.serverId,
      onMessage: message => this.handleMessage(message),
      onReconnect: status => this.recoverFromOutage(status),
      onError: err => log.warn({ err }, 'LISTEN connection failed'),
    });
  }

  async open(): Promise<void> {
    await this.channel.open();
    this.heartbeatTimer = setInterval(
      () => this.sockets.checkHeartbeats(),
      HEARTBEAT_INTERVAL_MS,
    );
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearInterval(this.heartbeatTimer);
    await unregisterServer(this.db, this.serverId).catch(this.logRegistryError);
    await this.channel.close();
  }

  publish(memberKeys: readonly number[], event: HubEvent): void {
    this.publishAll([{ memberKeys, event }]);
  }

  /** Sends several events with one message to the other servers. */
  publishAll(allDeliveries: Delivery[]): void {
    const deliveries = allDeliveries.filter(
      ({ memberKeys }) => memberKeys.length > 0,
    );
    if (deliveries.length > 0) {
      this.broadcastMessage({ type: 'deliver', deliveries });
    }
  }

  /** Closes the sessions' sockets with `SESSION_REVOKED_CLOSE_CODE`. */
  closeSessions(sessionIds: readonly string[]): void {
    if (sessionIds.length > 0) {
      this.broadcastMessage({ type: 'closeSessions', sessionIds });
    }
  }

  /** Makes every connected client fetch what is open. */
  resyncAllClients(): void {
    this.broadcastMessage({ type: 'resync' });
  }

  /** The socket receives events at once. Resolves when the other servers know of it. */
  async addConnection(connection: Connection): Promise<void> {
    this.sockets.add(connection);
    const registration = this.registerInBatch(this, connection);
    connection.socket.once('close', () => {
      if (!this.isClosed) {
        registration
          .then(() => unregisterConnection(this.db, connection.id))
          .catch(this.logRegistryError);
      }
    });
    await registration;
  }

  private broadcastMessage(message: HubMessage): void {
    if (this.channel.hasKnownPeer) {
      // The other servers go first, so that all servers write to their sockets in parallel.
      this.channel.send(message);
      this.handleMessage(message);
    } else {
      this.handleMessage(message);
      this.channel.send(message);
    }
  }

  private handleMessage(message: HubMessage): void {
    switch (message.type) {
      case 'deliver':
        for (const { memberKeys, event } of message.deliveries) {
          this.sockets.send(memberKeys, event);
        }
        break;
      case 'closeSessions':
        this.sockets
          .listConnections()
          .filter(({ sessionId }) => message.sessionIds.includes(sessionId))
          .forEach(closeRevokedConnection);
        break;
      case 'resync':
        this.sockets.broadcast({ type: 'resync' });
    }
  }

  private async recoverFromOutage({
    hasUnsentMessages,
  }: {
    hasUnsentMessages: boolean;
  }): Promise<void> {
    if (hasUnsentMessages) {
      this.resyncAllClients();
    } else {
      this.sockets.broadcast({ type: 'resync' });
    }
    await unregisterServer(this.db, this.serverId);
    await this.registerOrClose(this.sockets.listConnections());
  }

  /** Also detects revocations that happened during the upgrade or a LISTEN outage. */
  private async registerOrClose(
    connections: readonly Connection[],
  ): Promise<void> {
    const { revokedConnections } = await registerConnections(
      this.db,
      this.serverId,
      connections,
    );
    revokedConnections.forEach(closeRevokedConnection);
  }

  private readonly registerInBatch = batchCalls(
    (hub: Hub, connections: readonly Connection[]) =>
      hub.registerOrClose(connections),
  );

  private readonly logRegistryError = (err: unknown): void => {
    this.log.warn({ err }, 'socket_connections update failed');
  };
}
