import type { Circle } from '@bavn/protocol';
import { withdrawHelper } from '../alarms/removeRecipient';
import type { ServerContext } from '../context';
import type { Caller } from '../identity/sessions';
import { assertNoAlarmOrWalk } from '../members/assertNoAlarmOrWalk';
import { createUnknownLinkError, readCircle } from './readCircle';

/** Declines, withdraws or removes a link, from either side. Nobody is notified. */
export async function removeLink(
  context: ServerContext,
  { memberKey }: Caller,
  linkId: string,
): Promise<Circle> {
  const { db, hub } = context;
  const { ownerKey, contactKey, status } = await db
    .transaction()
    .execute(async transaction => {
      const link = await transaction
        .deleteFrom('circleLinks')
        .where('id', '=', linkId)
        .where(eb => eb.or({ ownerKey: memberKey, contactKey: memberKey }))
        .returningAll()
        .executeTakeFirstOrThrow(() => createUnknownLinkError(linkId));
      if (link.ownerKey === memberKey && link.status === 'accepted') {
        await assertNoAlarmOrWalk(transaction, memberKey);
      }
      // Undelivered notices about the owner would outlast the contact's access.
      await transaction
        .deleteFrom('notices')
        .where('recipientKey', '=', link.contactKey)
        .where('subjectKey', '=', link.ownerKey)
        .execute();
      return link;
    });
  hub.publish([ownerKey, contactKey], { type: 'circle.updated' });
  if (status === 'accepted') {
    await withdrawHelper(context, contactKey, ownerKey);
  }
  return readCircle(db, memberKey);
}
