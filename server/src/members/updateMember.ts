import type { Member, MemberUpdate } from '@bavn/protocol';
import type { ServerContext } from '../context';
import { getMember } from './getMember';

export async function updateMember(
  context: ServerContext,
  memberKey: number,
  update: MemberUpdate,
): Promise<Member> {
  if (Object.keys(update).length > 0) {
    await context.db
      .updateTable('members')
      .set(update)
      .where('key', '=', memberKey)
      .execute();
  }
  return getMember(context, memberKey);
}
