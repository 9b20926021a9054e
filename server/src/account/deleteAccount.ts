import { eraseRecipientKey } from '../alarms/recipients';
import { removeRecipient } from '../alarms/removeRecipient';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { assertNoAlarmOrWalk } from '../members/assertNoAlarmOrWalk';
import { verifyPin } from '../members/verifyPin';
import { removeDeletedAlarmMedia } from '../recordings/mediaCleanup';

/** Locks alarms, then sessions, then the member: the order of raising and ending an alarm. */
async function deleteMemberRows(transaction: Database, memberKey: number) {
  // Covers an alarm that has alerted the member since `removeRecipient`.
  await eraseRecipientKey(transaction, memberKey);
  const sessions = await transaction
    .deleteFrom('sessions')
    .where('memberKey', '=', memberKey)
    .returning('id')
    .execute();
  const identity = await transaction
    .selectFrom('members')
    .select(['issuer', 'pseudonymId'])
    .where('key', '=', memberKey)
    .forUpdate()
    .executeTakeFirst();
  await assertNoAlarmOrWalk(transaction, memberKey);

  const links = await transaction
    .deleteFrom('circleLinks')
    .where(eb => eb.or({ ownerKey: memberKey, contactKey: memberKey }))
    .returning(['ownerKey', 'contactKey'])
    .execute();
  if (identity) {
    // An unredeemed sign-in holds the name, and has no foreign key.
    await transaction
      .deleteFrom('assertions')
      .where(eb => eb.and(identity))
      .execute();
  }
  await transaction
    .deleteFrom('members')
    .where('key', '=', memberKey)
    .execute();

  const linkedKeys = links.map(({ ownerKey, contactKey }) =>
    ownerKey === memberKey ? contactKey : ownerKey,
  );
  return {
    sessionIds: sessions.map(({ id }) => id),
    linkedKeys: [...new Set(linkedKeys)],
  };
}

/**
 * One transaction deletes every row. After a crash before its commit the account
 * still works; after a later one, the media sweep removes the files.
 */
export async function deleteAccount(
  context: ServerContext,
  memberKey: number,
  pin: string,
): Promise<void> {
  const { db, hub, log } = context;
  await verifyPin(context, memberKey, pin);
  // Also checked here, so that a refused deletion does not withdraw a helper.
  await assertNoAlarmOrWalk(db, memberKey);
  await removeRecipient(context, memberKey);

  const { sessionIds, linkedKeys } = await db
    .transaction()
    .execute(transaction => deleteMemberRows(transaction, memberKey));
  hub.closeSessions(sessionIds);
  hub.publish(linkedKeys, { type: 'circle.updated' });
  await removeDeletedAlarmMedia(context).catch((err: unknown) =>
    log.error({ err }, 'media removal is left to the sweep'),
  );
}
