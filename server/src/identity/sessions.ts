import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { batchCalls } from '../db/batchCalls';
import type { Database } from '../db/database';
import { createToken, hashToken } from './tokens';

/** The authenticated member and session behind a request or a socket. */
export interface Caller {
  memberId: string;
  memberKey: number;
  sessionId: string;
  isUploadOnly: boolean;
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
  { db, clock }: ServerContext,
  memberKey: number,
): Promise<string> {
  const token = createToken();
  await db
    .insertInto('sessions')
    .values({ memberKey, tokenHash: hashToken(token), createdAt: clock.now() })
    .execute();
  return token;
}

async function readCallersByToken(db: Database, tokens: readonly string[]) {
  const { rows } = await sql<Caller & { index: number }>`
    SELECT ordinality::integer - 1 AS index,
      members.id AS member_id, member_key, sessions.id AS session_id, is_upload_only
    FROM unnest(${tokens.map(hashToken)}::bytea[]) WITH ORDINALITY AS tokens (token_hash)
    JOIN sessions USING (token_hash)
    JOIN members ON key = member_key
  `.execute(db);
  return new Map(rows.map(({ index, ...caller }) => [tokens[index], caller]));
}

const readCallersInBatch = batchCalls(readCallersByToken);

export async function findCaller(
  { db }: Pick<ServerContext, 'db'>,
  token: string,
): Promise<Caller | undefined> {
  const callersByToken = await readCallersByToken(db, [token]);
  return callersByToken.get(token);
}

/** Cheaper than `findCaller` for concurrent requests, but may wait for the previous batch. */
export async function findCallerInBatch(
  { db }: Pick<ServerContext, 'db'>,
  token: string,
): Promise<Caller | undefined> {
  const callersByToken = await readCallersInBatch(db, token);
  return callersByToken.get(token);
}
