import { SECOND_MS } from '@bavn/protocol';
import pg from 'pg';
import { FragmentDecoder, encodeFragments } from './fragments';

const CHANNEL_NAME = 'bavn_hub';
const PROBE_INTERVAL_MS = SECOND_MS;
const QUERY_TIMEOUT_MS = 5 * SECOND_MS;

interface ChannelOptions<Message> {
  databaseUrl: string;
  /** The connection's `application_name`, by which other servers see that this one is alive. */
  serverId: string;
  onMessage(message: Message): void;
  /** Incoming messages may have been missed. A rejection causes another reconnect. */
  onReconnect(status: { hasUnsentMessages: boolean }): Promise<void>;
  onError(error: unknown): void;
}

/** Ordered, best-effort broadcast to the other servers, by LISTEN/NOTIFY on one connection. */
export class ClusterChannel<Message> {
  /** Whether a message from another server has arrived. A server that has sent none may exist. */
  hasKnownPeer = false;
  private client: pg.Client | null = null;
  private readonly outbox: Message[] = [];
  private hasUnsentMessages = false;
  private pendingFlush: Promise<void> | null = null;
  private probeTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(private readonly options: ChannelOptions<Message>) {}

  async open(): Promise<void> {
    await this.connect();
    // A connection that drops packets reports no error, so an empty flush probes it.
    this.probeTimer = setInterval(() => this.startFlush(), PROBE_INTERVAL_MS);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearInterval(this.probeTimer);
    await this.pendingFlush;
    await this.client?.end();
  }

  send(message: Message): void {
    this.outbox.push(message);
    this.startFlush();
  }

  private startFlush(): void {
    if (!this.isClosed) {
      this.pendingFlush ??= this.flushOutbox();
    }
  }

  /** One statement is in flight at a time; messages sent meanwhile share the next. */
  private async flushOutbox(): Promise<void> {
    do {
      const messages = this.outbox.splice(0);
      try {
        const client = this.client ?? (await this.reconnect());
        await client.query('SELECT pg_notify($1, unnest($2::text[]))', [
          CHANNEL_NAME,
          encodeFragments(this.options.serverId, messages),
        ]);
      } catch (error) {
        this.hasUnsentMessages ||= messages.length > 0;
        this.discardClient(this.client, error);
      }
    } while (this.outbox.length > 0);
    this.pendingFlush = null;
  }

  private async reconnect(): Promise<pg.Client> {
    const client = await this.connect();
    const { hasUnsentMessages } = this;
    this.hasUnsentMessages = false;
    this.options
      .onReconnect({ hasUnsentMessages })
      .catch((error: unknown) => this.discardClient(client, error));
    return client;
  }

  private async connect(): Promise<pg.Client> {
    const { databaseUrl, serverId } = this.options;
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: QUERY_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    const decoder = new FragmentDecoder(serverId);
    client.on('error', error => this.discardClient(client, error));
    client.on('notification', ({ payload = '' }) => {
      try {
        const messages = decoder.decode(payload) as Message[];
        this.hasKnownPeer ||= messages.length > 0;
        messages.forEach(message => this.options.onMessage(message));
      } catch (error) {
        this.discardClient(client, error);
      }
    });
    try {
      await client.connect();
      await client.query(
        `SET application_name = ${pg.escapeLiteral(serverId)}; LISTEN ${CHANNEL_NAME}`,
      );
    } catch (error) {
      void client.end();
      throw error;
    }
    this.client = client;
    return client;
  }

  private discardClient(client: pg.Client | null, error: unknown): void {
    this.options.onError(error);
    if (client && client === this.client) {
      this.client = null;
      void client.end();
    }
  }
}
