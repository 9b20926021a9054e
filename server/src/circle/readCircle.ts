import type { Circle, CircleLink } from '@bavn/protocol';
import type { Database } from '../db/database';
import { RequestError } from '../http/RequestError';

const KEY_COLUMNS_BY_ROLE = {
  owner: { own: 'ownerKey', other: 'circleLinks.contactKey' },
  contact: { own: 'contactKey', other: 'circleLinks.ownerKey' },
} as const;

/** The member's links in `role`, each joined to the member on its other side. */
function selectLinks(
  db: Database,
  memberKey: number,
  role: CircleLink['role'],
) {
  const { own, other } = KEY_COLUMNS_BY_ROLE[role];
  return db
    .selectFrom('circleLinks')
    .innerJoin('members', 'members.key', other)
    .where(own, '=', memberKey)
    .orderBy('circleLinks.createdAt')
    .orderBy('members.key');
}

async function listLinks(
  db: Database,
  memberKey: number,
  role: CircleLink['role'],
): Promise<CircleLink[]> {
  const rows = await selectLinks(db, memberKey, role)
    .select([
      'circleLinks.id',
      'status',
      'circleLinks.createdAt',
      'members.id as memberId',
      'displayName',
    ])
    .execute();
  return rows.map(row => ({
    id: row.id,
    role,
    member: { id: row.memberId, displayName: row.displayName },
    status: row.status,
    createdAt: row.createdAt.toISOString(),
  }));
}

export async function readCircle(
  db: Database,
  memberKey: number,
): Promise<Circle> {
  return {
    links: [
      ...(await listLinks(db, memberKey, 'owner')),
      ...(await listLinks(db, memberKey, 'contact')),
    ],
  };
}

/** The members who receive the owner's alarms and walks. */
export function listAcceptedContacts(db: Database, ownerKey: number) {
  return selectLinks(db, ownerKey, 'owner')
    .select(['members.key', 'members.id', 'displayName'])
    .where('status', '=', 'accepted')
    .execute();
}

export function createUnknownLinkError(linkId: string): RequestError {
  return new RequestError(
    'not_found',
    `The caller has no such circle link: ${linkId}`,
  );
}
