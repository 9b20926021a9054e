import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

/**
 * Runs every statement as a named prepared statement, which Kysely does not.
 * The set of SQL texts must be bounded: no `IN` lists or multi-row `VALUES`.
 */
export function createPreparedPool(pool: pg.Pool): PostgresPool {
  const statementNamesByText = new Map<string, string>();

  function getStatementName(text: string): string {
    const name =
      statementNamesByText.get(text) ??
      `statement_${statementNamesByText.size}`;
    statementNamesByText.set(text, name);
    return name;
  }

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    let isBroken = false;
    async function runQuery(text: string, values: unknown[]) {
      try {
        return await client.query({
          name: getStatementName(text),
          text,
          values,
        });
      } catch (error) {
        // After a timeout the statement is still in flight, so the client cannot be reused.
        isBroken ||= !(error instanceof pg.DatabaseError);
        throw error;
      }
    }
    return {
      // Omits the cursor overload, which Kysely calls only for `stream()`.
      query: runQuery as unknown as PostgresPoolClient['query'],
      release: () => client.release(isBroken),
    };
  }

  return { connect, end: () => pool.end() };
}
