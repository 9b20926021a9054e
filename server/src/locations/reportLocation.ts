import type { LocationReceipt, LocationReport } from '@bavn/protocol';
import { handleHelperReport } from '../alarms/helperLocation';
import { writePresenceAndRematch } from '../alarms/rematch';
import type { ServerContext } from '../context';
import type { Caller } from '../identity/sessions';
import { appendToTrail } from './appendToTrail';
import { datePoint } from './datePoint';
import { upsertPresence } from './presence';
import { findReportTargets, isPointOfTrail } from './reportTargets';
import { trailListeners } from './trailListeners';

/** The handler of `PUT /me/location` and of the socket's `location` frame. Idempotent. */
export async function reportLocation(
  context: ServerContext,
  caller: Caller,
  report: LocationReport,
): Promise<LocationReceipt> {
  const { locationDb, clock } = context;
  const now = clock.now();
  const points = report.points
    .map(point => datePoint(point, report.sentAt, now))
    .sort((first, second) => first.deviceTimeMs - second.deviceTimeMs);
  const { trails, helpedAlarmIds } = await findReportTargets(
    locationDb,
    caller,
  );

  let hasOutlier = false;
  for (const trail of trails) {
    const trailPoints = points.filter(point =>
      isPointOfTrail(point, trail, trails),
    );
    if (trailPoints.length === 0) {
      continue;
    }
    const update = await appendToTrail(locationDb, trail.parentId, trailPoints);
    if (update) {
      hasOutlier ||= update.hasOutlier;
      await trailListeners[trail.parentType]?.(context, update);
    }
  }

  const position = points.at(-1)?.position;
  if (position && !hasOutlier && !caller.isUploadOnly) {
    const { memberKey } = caller;
    await writePresenceAndRematch(
      context,
      memberKey,
      upsertPresence(memberKey, position, now),
    );
    for (const alarmId of helpedAlarmIds) {
      await handleHelperReport(
        context,
        { alarmId, helperKey: memberKey },
        position,
      );
    }
  }
  return {
    isAlarmActive: trails.some(
      trail => trail.parentType === 'alarm' && trail.isRunning,
    ),
  };
}
