import type { AssertionRequest, Session } from '@bavn/protocol';
import { findConcealedAlarm } from '../alarms/findActiveAlarm';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { assertNoVisibleAlarmOrWalk } from '../members/assertNoAlarmOrWalk';
import { getMember } from '../members/getMember';
import { upsertMember } from '../members/upsertMember';
import { redeemAssertion } from './assertions';
import { type Caller, createSession } from './sessions';
import { hasOpenUploads } from './uploadSessions';

/** The token addresses the device whose session ends. */
async function clearPushToken(db: Database, memberKey: number) {
  await db
    .updateTable('members')
    .set({ pushToken: null })
    .where('key', '=', memberKey)
    .execute();
}

/** A signed-out member must not count as alerted. The row stays for its travel limit. */
async function clearPosition(db: Database, memberKey: number) {
  await db
    .updateTable('presences')
    .set({
      lat: null,
      lng: null,
      accuracyM: null,
      locatedAt: null,
      radiusM: null,
    })
    .where('memberKey', '=', memberKey)
    .execute();
}

/** Returns the ids of the sessions whose sockets must close. */
async function revokeSessions(
  { db, clock }: ServerContext,
  memberKey: number,
): Promise<string[]> {
  await db
    .updateTable('sessions')
    .set({ isUploadOnly: true })
    .where('memberKey', '=', memberKey)
    .execute();
  // Unlike the update, this lock waits for an alarm being inserted, so the delete sees that alarm.
  const sessions = await db
    .selectFrom('sessions')
    .select('id')
    .where('memberKey', '=', memberKey)
    .forUpdate()
    .execute();
  await db
    .deleteFrom('sessions')
    .where('memberKey', '=', memberKey)
    .where(expression => expression.not(hasOpenUploads(clock.now())))
    .execute();
  return sessions.map(({ id }) => id);
}

export async function startSession(
  context: ServerContext,
  request: AssertionRequest,
): Promise<Session> {
  const { revokedIds, ...session } = await context.db
    .transaction()
    .execute(async db => {
      const transactionContext = { ...context, db };
      const { identity, language } = await redeemAssertion(
        transactionContext,
        request,
      );
      // The upsert locks the member's row, which serializes concurrent sign-ins.
      const { key } = await upsertMember(
        transactionContext,
        identity,
        language,
      );
      await clearPushToken(db, key);
      return {
        revokedIds: await revokeSessions(transactionContext, key),
        token: await createSession(transactionContext, key),
        member: await getMember(transactionContext, key),
      };
    });
  context.hub.closeSessions(revokedIds);
  return session;
}

export async function endSession(
  context: ServerContext,
  { memberKey, sessionId }: Caller,
): Promise<void> {
  await context.db.transaction().execute(async db => {
    await clearPushToken(db, memberKey);
    await clearPosition(db, memberKey);
    if (await findConcealedAlarm(db, memberKey)) {
      // A refusal would reveal the alarm, so its session becomes upload-only.
      await revokeSessions({ ...context, db }, memberKey);
    } else {
      await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
    }
    // Checked last: the delete waits for an alarm that this session is inserting.
    await assertNoVisibleAlarmOrWalk(db, memberKey);
  });
  context.hub.closeSessions([sessionId]);
}
