import { sql } from 'kysely';
import { batchCalls } from '../db/batchCalls';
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

export interface ReportTargets {
  /** The trails that the caller may write, alarms first. */
  trails: TargetTrail[];
  /** The active alarms to which the caller is going or has arrived. */
  helpedAlarmIds: string[];
}

async function readTargetsByCaller(db: Database, callers: readonly Caller[]) {
  const { rows } = await sql<ReportTargets>`
    SELECT
      to_json(ARRAY(
        SELECT json_build_object(
          'parentId', parent_id, 'parentType', parent_type,
          'startedAt', started_at, 'isRunning', delete_at IS NULL
        )
        FROM trails
        WHERE member_key = caller.member_key AND (
          NOT caller.is_upload_only
          OR parent_id IN (SELECT id FROM alarms WHERE session_id = caller.session_id)
        )
        ORDER BY parent_type
      )) AS trails,
      ARRAY(
        SELECT alarm_id FROM alarm_responses WHERE helper_key = caller.member_key AND is_sharing_location
      ) AS helped_alarm_ids
    FROM unnest(
      ${callers.map(caller => caller.memberKey)}::integer[],
      ${callers.map(caller => caller.sessionId)}::uuid[],
      ${callers.map(caller => caller.isUploadOnly)}::boolean[]
    ) WITH ORDINALITY AS caller (member_key, session_id, is_upload_only)
    ORDER BY ordinality
  `.execute(db);
  return new Map(rows.map((row, index) => [callers[index], row]));
}

// Separate queues keep a burst of idle members' reports from delaying a sender's.
const readIdleTargets = batchCalls(readTargetsByCaller);
const readTrailTargets = batchCalls(readTargetsByCaller);

export async function findReportTargets(
  db: Database,
  caller: Caller,
  points: DatedPoint[],
): Promise<ReportTargets> {
  const readTargets = points.some(point => point.parentId)
    ? readTrailTargets
    : readIdleTargets;
  const targetsByCaller = await readTargets(db, caller);
  return targetsByCaller.get(caller)!;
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
