import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { DatabaseUnavailableError } from './DatabaseUnavailableError';

/**
 * Connection failure (08), read-only standby (25006), idle transaction timeout (25P03),
 * deadlock (40), insufficient resources (53), and statement timeout or shutdown (57).
 */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|25006|25P03|40|53|57)/;

export interface ConnectionPoolOptions extends pg.PoolConfig {
  /**
   * Runs every statement as a named prepared statement, which Kysely does not.
   * The set of SQL texts must be bounded: no `IN` lists or multi-row `VALUES`.
   */
  shouldPrepareStatements?: boolean;
  onConnectionError: (error: Error) => void;
}

/** A `pg.Pool` that replaces broken connections and throws `DatabaseUnavailableError`. */
export class ConnectionPool implements PostgresPool {
  private readonly pool: pg.Pool;
  private readonly statementNamesByText = new Map<string, string>();
  /** The connections opened since the last failure. The older ones probably share its cause. */
  private reusableClients = new WeakSet<pg.PoolClient>();

  constructor(private readonly options: ConnectionPoolOptions) {
    this.pool = new pg.Pool(options);
    // An 'error' event without a listener ends the process. Checked-out clients emit their own.
    this.pool.on('error', options.onConnectionError);
    this.pool.on('connect', client => {
      client.on('error', options.onConnectionError);
      this.reusableClients.add(client);
    });
  }

  async connect(): Promise<PostgresPoolClient> {
    const client = await this.acquireClient();
    let connectionError: DatabaseUnavailableError | undefined;

    const runQuery = async (text: string, values: unknown[]) => {
      // A ROLLBACK on a broken connection would wait for a second timeout.
      if (connectionError) {
        throw connectionError;
      }
      const name = this.getStatementName(text);
      return client.query({ name, text, values }).catch((error: Error) => {
        if (error instanceof pg.DatabaseError) {
          throw TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '')
            ? new DatabaseUnavailableError(error)
            : error;
        }
        this.reusableClients = new WeakSet();
        connectionError = new DatabaseUnavailableError(error);
        throw connectionError;
      });
    };

    return {
      // Omits the cursor overload, which Kysely calls only for `stream()`.
      query: runQuery as unknown as PostgresPoolClient['query'],
      release: () => client.release(connectionError),
    };
  }

  end(): Promise<void> {
    return this.pool.end();
  }

  private async acquireClient(): Promise<pg.PoolClient> {
    const client = await this.pool.connect().catch((error: Error) => {
      throw new DatabaseUnavailableError(error);
    });
    if (this.reusableClients.has(client)) {
      return client;
    }
    const shouldDestroy = true;
    client.release(shouldDestroy);
    return this.acquireClient();
  }

  private getStatementName(text: string): string | undefined {
    if (!this.options.shouldPrepareStatements) {
      return undefined;
    }
    const name =
      this.statementNamesByText.get(text) ??
      `statement_${this.statementNamesByText.size}`;
    this.statementNamesByText.set(text, name);
    return name;
  }
}
