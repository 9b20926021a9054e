import type { Circle } from '@bavn/protocol';
import { findActiveAlarm } from '../alarms/findActiveAlarm';
import { rematchAlarm } from '../alarms/rematch';
import type { ServerContext } from '../context';
import type { Caller } from '../identity/sessions';
import { createUnknownLinkError, readCircle } from './readCircle';

/** Idempotent. The new contact is alerted to an alarm that is already active. */
export async function acceptLink(
  context: ServerContext,
  { memberKey }: Caller,
  linkId: string,
): Promise<Circle> {
  const { db, clock, hub } = context;
  const { ownerKey } = await db
    .updateTable('circleLinks')
    .set(eb => ({
      status: 'accepted',
      createdAt: eb
        .case()
        .when('status', '=', 'pending')
        .then(clock.now())
        .else(eb.ref('createdAt'))
        .end(),
    }))
    .where('id', '=', linkId)
    .where('contactKey', '=', memberKey)
    .returning('ownerKey')
    .executeTakeFirstOrThrow(() => createUnknownLinkError(linkId));
  hub.publish([ownerKey, memberKey], { type: 'circle.updated' });

  const activeAlarm = await findActiveAlarm(db, ownerKey);
  if (activeAlarm) {
    await rematchAlarm(context, activeAlarm.id);
  }
  return readCircle(db, memberKey);
}
