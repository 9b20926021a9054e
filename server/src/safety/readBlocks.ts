import type { Block, BlockList } from '@bavn/protocol';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { listBlockCandidates } from './encounters';

async function listBlocks(db: Database, blockerKey: number): Promise<Block[]> {
  const rows = await db
    .selectFrom('blocks')
    // A later account stays unnamed, so that a block cannot be used to trace its owner.
    .leftJoin('members', join =>
      join
        .onRef('members.identityHash', '=', 'blocks.identityHash')
        .onRef('members.createdAt', '<=', 'blocks.createdAt'),
    )
    .select([
      'blocks.id',
      'blocks.createdAt',
      'members.id as memberId',
      'displayName',
    ])
    .where('blockerKey', '=', blockerKey)
    .orderBy('blocks.createdAt', 'desc')
    .execute();
  return rows.map(({ id, createdAt, memberId, displayName }) => ({
    id,
    member: memberId ? { id: memberId, displayName } : null,
    createdAt: createdAt.toISOString(),
  }));
}

export async function readBlockList(
  context: ServerContext,
  memberKey: number,
): Promise<BlockList> {
  return {
    blocks: await listBlocks(context.db, memberKey),
    candidates: await listBlockCandidates(context, memberKey),
  };
}

export async function hasBlocked(
  db: Database,
  blockerKey: number,
  blockedKey: number,
): Promise<boolean> {
  const block = await db
    .selectFrom('blocks')
    .innerJoin('members', 'members.identityHash', 'blocks.identityHash')
    .select('blocks.id')
    .where('blockerKey', '=', blockerKey)
    .where('members.key', '=', blockedKey)
    .executeTakeFirst();
  return block !== undefined;
}
