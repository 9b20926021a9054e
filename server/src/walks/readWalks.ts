import type { Position, Walk, WalkList } from '@bavn/protocol';
import type { InferResult } from 'kysely';
import { listAcceptedContacts } from '../circle/readCircle';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { RequestError } from '../http/RequestError';
import type { Caller } from '../identity/sessions';
import { readTrail } from '../locations/trails';

const EMPTY_PLAN = { destination: null, path: [], isPathEstimated: false };

/** The reader's own walks, and those that ran while the reader was in the walker's circle. */
function selectReadableWalks(db: Database, readerKey: number) {
  const ownWalks = db
    .selectFrom('walks')
    .selectAll()
    .where('walkerKey', '=', readerKey);
  const followedWalks = db
    .selectFrom('circleLinks')
    .innerJoin('walks', 'walks.walkerKey', 'circleLinks.ownerKey')
    .selectAll('walks')
    .where('contactKey', '=', readerKey)
    .where('status', '=', 'accepted')
    .where('isHiddenFromFollowers', '=', false)
    .where(eb =>
      eb.or([
        eb('endedAt', 'is', null),
        eb('endedAt', '>=', eb.ref('circleLinks.createdAt')),
      ]),
    );
  return db
    .selectFrom(ownWalks.unionAll(followedWalks).as('walk'))
    .innerJoin('members', 'members.key', 'walk.walkerKey')
    .leftJoin('trails', 'trails.parentId', 'walk.id')
    .leftJoin('walkPlans', 'walkPlans.walkId', 'walk.id')
    .selectAll('walk')
    .select(['members.id as walkerId', 'displayName', 'lastLocation', 'plan']);
}

type ReadableWalk = InferResult<ReturnType<typeof selectReadableWalks>>[number];

/** Followers lose positions and the destination once the walker is confirmed safe. */
function canReadPositions(row: ReadableWalk, readerKey: number): boolean {
  return row.walkerKey === readerKey || row.state !== 'arrived';
}

async function toWalk(
  db: Database,
  row: ReadableWalk,
  readerKey: number,
  readAt: string,
): Promise<Walk> {
  const isWalker = row.walkerKey === readerKey;
  const followers =
    isWalker && !row.endedAt ? await listAcceptedContacts(db, readerKey) : [];
  const positions = canReadPositions(row, readerKey) ? row : null;
  return {
    id: row.id,
    role: isWalker ? 'walker' : 'follower',
    walker: { id: row.walkerId, displayName: row.displayName },
    state: row.state,
    arrivalMethod: row.arrivalMethod,
    ...(positions?.plan ?? EMPTY_PLAN),
    startedAt: row.startedAt.toISOString(),
    etaAt: row.etaAt.toISOString(),
    graceMin: row.graceMin,
    overdueAt: row.overdueAt.toISOString(),
    endedAt: row.endedAt?.toISOString() ?? null,
    lastLocation: positions?.lastLocation ?? null,
    batteryLevel: positions?.batteryLevel ?? null,
    isContactLost: row.isContactLost,
    followers: followers.map(({ id, displayName }) => ({ id, displayName })),
    readAt,
  };
}

async function getReadableWalk(
  db: Database,
  readerKey: number,
  walkId: string,
): Promise<ReadableWalk> {
  return selectReadableWalks(db, readerKey)
    .where('walk.id', '=', walkId)
    .executeTakeFirstOrThrow(
      () => new RequestError('not_found', `No readable walk has id ${walkId}`),
    );
}

export async function readWalk(
  { db, clock }: ServerContext,
  { memberKey }: Caller,
  walkId: string,
): Promise<Walk> {
  const readAt = clock.now().toISOString();
  return toWalk(
    db,
    await getReadableWalk(db, memberKey, walkId),
    memberKey,
    readAt,
  );
}

export async function readWalkTrail(
  { db }: ServerContext,
  { memberKey }: Caller,
  walkId: string,
): Promise<{ points: Position[] }> {
  const row = await getReadableWalk(db, memberKey, walkId);
  return {
    points: canReadPositions(row, memberKey) ? await readTrail(db, walkId) : [],
  };
}

/** Running walks, and those not confirmed safe whose trail is still stored. */
export async function listOpenWalks(
  { db, clock }: ServerContext,
  { memberKey }: Caller,
): Promise<WalkList> {
  const readAt = clock.now().toISOString();
  const rows = await selectReadableWalks(db, memberKey)
    .where('state', '<>', 'arrived')
    .where('plan', 'is not', null)
    .orderBy('walk.startedAt')
    .execute();
  return {
    walks: await Promise.all(
      rows.map(row => toWalk(db, row, memberKey, readAt)),
    ),
  };
}
