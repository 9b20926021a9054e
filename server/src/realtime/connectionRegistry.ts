import { sql } from 'kysely';
import { batchCalls } from '../db/batchCalls';
import type { Database } from '../db/database';
import type { Connection } from './localSockets';

/** Registers the connections that have a full session, and returns the others. */
export async function registerConnections(
  db: Database,
  serverId: string,
  connections: readonly Connection[],
): Promise<{ revokedConnections: Connection[] }> {
  const { rows } = await sql<{ id: string }>`
    INSERT INTO socket_connections (id, member_key, server_id)
    SELECT connection.id, sessions.member_key, ${serverId}
    FROM unnest(
      ${connections.map(({ id }) => id)}::uuid[],
      ${connections.map(({ sessionId }) => sessionId)}::uuid[]
    ) AS connection (id, session_id)
    JOIN sessions ON sessions.id = connection.session_id AND NOT sessions.is_upload_only
    ON CONFLICT (id) DO UPDATE SET server_id = excluded.server_id
    RETURNING id
  `.execute(db);
  const registeredIds = new Set(rows.map(({ id }) => id));
  return {
    revokedConnections: connections.filter(({ id }) => !registeredIds.has(id)),
  };
}

export const unregisterConnection = batchCalls(
  async (db: Database, ids: readonly string[]) => {
    await sql`DELETE FROM socket_connections WHERE id = ANY(${ids})`.execute(
      db,
    );
  },
);

export async function unregisterServer(
  db: Database,
  serverId: string,
): Promise<void> {
  await db
    .deleteFrom('socketConnections')
    .where('serverId', '=', serverId)
    .execute();
}

/** Deletes the rows of servers without a LISTEN connection. Returns the row count. */
export async function unregisterDisconnectedServers(
  db: Database,
): Promise<number> {
  const { numAffectedRows } = await sql`
    DELETE FROM socket_connections
    WHERE NOT EXISTS (SELECT FROM pg_stat_activity WHERE application_name = server_id)
  `.execute(db);
  return Number(numAffectedRows);
}
