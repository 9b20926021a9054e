import type { Member, MemberUpdate } from '@bavn/protocol';
import type { ServerContext } from '../context';
import { applyRadiusChange } from '../locations/applyRadiusChange';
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
  if (update.alertRadiusKm !== undefined) {
    await applyRadiusChange(context, memberKey);
  }
  return getMember(context, memberKey);
}
