import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { Caller } from '../identity/sessions';
import { type DatedPoint, isFreshAt } from './datePoint';
import type { ParentType } from './tables';

interface TargetTrail {
  parentId: string;
  parentType: ParentType;
  startedAt: string;
  isRunning: boolean;
}

interface ReportTargets {
  /** The trails that the caller may write, alarms first. */
  trails: TargetTrail[];
  /** The active alarms to which the caller is going or has arrived. */
  helpedAlarmIds: string[];
}

export async function findReportTargets(
  db: Database,
  { memberKey, sessionId, isUploadOnly }: Caller,
): Promise<ReportTargets> {
  const trails = sql<TargetTrail[]>`to_json(ARRAY(
    SELECT json_build_object(
      'parentId', parent_id, 'parentType', parent_type,
      'startedAt', started_at, 'isRunning', delete_at IS NULL
    )
    FROM trails
    WHERE member_key = ${memberKey} AND (
      NOT ${isUploadOnly} OR parent_id IN (SELECT id FROM alarms WHERE session_id = ${sessionId})
    )
    ORDER BY parent_type
  ))`;
  const helpedAlarmIds = sql<string[]>`ARRAY(
    SELECT alarm_id FROM alarm_responses WHERE helper_key = ${memberKey} AND is_sharing_location
  )`;
  return db
    .selectNoFrom([trails.as('trails'), helpedAlarmIds.as('helpedAlarmIds')])
    .executeTakeFirstOrThrow();
}

/**
 * A point belongs to the trail that it names. It also feeds a running trail, unless it
 * names another of the same type: an alarm raised on a walk thus moves both.
 */
export function isPointOfTrail(
  point: DatedPoint,
  trail: TargetTrail,
  trails: TargetTrail[],
): boolean {
  const namedTrail = trails.find(({ parentId }) => parentId === point.parentId);
  if (namedTrail?.parentType === trail.parentType) {
    return namedTrail === trail;
  }
  return (
    trail.isRunning && isFreshAt(point.position, new Date(trail.startedAt))
  );
}
