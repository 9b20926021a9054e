import type { ServerContext } from '../context';

/** A push token addresses a device, so it is removed from the device's previous member. */
export async function setPushToken(
  { db }: ServerContext,
  memberKey: number,
  pushToken: string,
): Promise<void> {
  await db
    .updateTable('members')
    .set({ pushToken: null })
    .where('pushToken', '=', pushToken)
    .where('key', '!=', memberKey)
    .execute();
  await db
    .updateTable('members')
    .set({ pushToken })
    .where('key', '=', memberKey)
    .execute();
}
