import { randomUUID } from 'node:crypto';
import { type Circle, MAX_CIRCLE_SIZE } from '@bavn/protocol';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { RequestError } from '../http/RequestError';
import type { Caller } from '../identity/sessions';
import { deliverNotice, type Notice, storeNotice } from '../realtime/notices';
import {
  assertNoBlock,
  createInvalidCodeError,
  resolveInviteCode,
} from './inviteCodes';
import { createUnknownLinkError, readCircle } from './readCircle';

/** Returns the stored notice for the contact. */
async function insertPendingLink(
  transaction: Database,
  ownerKey: number,
  contactKey: number,
  createdAt: Date,
): Promise<Notice> {
  // The lock serializes the owner's requests and blocks, so the checks below hold.
  const owner = await transaction
    .selectFrom('members')
    .select(['id', 'displayName'])
    .where('key', '=', ownerKey)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  await assertNoBlock(transaction, ownerKey, contactKey);
  const links = await transaction
    .selectFrom('circleLinks')
    .select('contactKey')
    .where('ownerKey', '=', ownerKey)
    .execute();
  if (links.some(link => link.contactKey === contactKey)) {
    throw new RequestError(
      'circle_link_exists',
      'The member is already a contact or has a pending request',
    );
  }
  if (links.length >= MAX_CIRCLE_SIZE) {
    throw new RequestError(
      'circle_full',
      `A circle holds at most ${MAX_CIRCLE_SIZE} contacts`,
    );
  }
  await transaction
    .insertInto('circleLinks')
    .values({ ownerKey, contactKey, status: 'pending', createdAt })
    .execute();
  const notice: Notice = {
    recipientKeys: [contactKey],
    subjectKey: ownerKey,
    event: { type: 'circle.requested', noticeId: randomUUID(), owner },
  };
  await storeNotice(transaction, notice, createdAt);
  return notice;
}

/** Consumes `code`, unless the request is refused. */
export async function requestLinkByCode(
  context: ServerContext,
  caller: Caller,
  code: string,
): Promise<Circle> {
  const { db, clock } = context;
  const contact = await resolveInviteCode(context, caller, code);
  const notice = await db.transaction().execute(async transaction => {
    await transaction
      .deleteFrom('inviteCodes')
      .where('code', '=', code)
      .returning('code')
      .executeTakeFirstOrThrow(createInvalidCodeError);
    return insertPendingLink(
      transaction,
      caller.memberKey,
      contact.key,
      clock.now(),
    );
  });
  await deliverNotice(context, notice);
  return readCircle(db, caller.memberKey);
}

/** Asks the owner of an accepted link to become the caller's contact too. */
export async function requestReverseLink(
  context: ServerContext,
  { memberKey }: Caller,
  linkId: string,
): Promise<Circle> {
  const { db, clock } = context;
  const { ownerKey } = await db
    .selectFrom('circleLinks')
    .select('ownerKey')
    .where('id', '=', linkId)
    .where('contactKey', '=', memberKey)
    .where('status', '=', 'accepted')
    .executeTakeFirstOrThrow(() => createUnknownLinkError(linkId));
  const notice = await db
    .transaction()
    .execute(transaction =>
      insertPendingLink(transaction, memberKey, ownerKey, clock.now()),
    );
  await deliverNotice(context, notice);
  return readCircle(db, memberKey);
}
