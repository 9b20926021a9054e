import type { ServerContext } from '../context';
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

export function findCaller(
  { db }: ServerContext,
  token: string,
): Promise<Caller | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('members', 'members.key', 'sessions.memberKey')
    .select([
      'members.id as memberId',
      'memberKey',
      'sessions.id as sessionId',
      'isUploadOnly',
    ])
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
}
