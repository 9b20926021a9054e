import type { Circle } from '@bavn/protocol';
import { sql } from 'kysely';
import { withdrawHelper } from '../alarms/removeRecipient';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { Caller } from '../identity/sessions';
import { assertNoVisibleAlarmOrWalk } from '../members/assertNoAlarmOrWalk';
import { storeFormerLink } from '../safety/encounters';
import { createUnknownLinkError, readCircle } from './readCircle';

/** A refusal would reveal a concealed alarm, so the contact keeps that alarm. Returns `false` without one. */
async function retainContact(
  transaction: Database,
  { ownerKey, contactKey }: { ownerKey: number; contactKey: number },
): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('alarms')
    .set({
      retainedContactKeys: sql`array_append(retained_contact_keys, ${contactKey})`,
    })
    .where('senderKey', '=', ownerKey)
    .where('state', '=', 'active')
    .where('concealedAt', 'is not', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Declines, withdraws or removes a link, from either side. Nobody is notified. */
export async function removeLink(
  context: ServerContext,
  { memberKey }: Caller,
  linkId: string,
): Promise<Circle> {
  const { db, clock, hub } = context;
  const { ownerKey, contactKey, hasLostAccess } = await db
    .transaction()
    .execute(async transaction => {
      const link = await transaction
        .deleteFrom('circleLinks')
        .where('id', '=', linkId)
        .where(eb => eb.or({ ownerKey: memberKey, contactKey: memberKey }))
        .returningAll()
        .executeTakeFirstOrThrow(() => createUnknownLinkError(linkId));
      await storeFormerLink(transaction, link, clock.now());
      if (link.ownerKey === memberKey && link.status === 'accepted') {
        await assertNoVisibleAlarmOrWalk(transaction, memberKey);
        if (await retainContact(transaction, link)) {
          return { ...link, hasLostAccess: false };
        }
      }
      // Undelivered notices about the owner would outlast the contact's access.
      await transaction
        .deleteFrom('notices')
        .where('recipientKey', '=', link.contactKey)
        .where('subjectKey', '=', link.ownerKey)
        .execute();
      return { ...link, hasLostAccess: link.status === 'accepted' };
    });
  hub.publish([ownerKey, contactKey], { type: 'circle.updated' });
  if (hasLostAccess) {
    await withdrawHelper(context, contactKey, ownerKey);
  }
  return readCircle(db, memberKey);
}
