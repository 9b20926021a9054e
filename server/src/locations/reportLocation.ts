import type { LocationReceipt, LocationReport } from '@bavn/protocol';
import { handleSenderReport } from '../alarms/handleSenderReport';
import { handleHelperReport } from '../alarms/helperLocation';
import { writePresencesAndRematch } from '../alarms/rematch';
import type { ServerContext } from '../context';
import { batchCalls } from '../db/batchCalls';
import type { Caller } from '../identity/sessions';
import { handleWalkerReport } from '../walks/handleWalkerReport';
import { appendToTrail } from './appendToTrail';
import { datePoint } from './datePoint';
import { type PresenceReport, upsertPresences } from './presence';
import { findReportTargets, isPointOfTrail } from './reportTargets';

const reportPresence = batchCalls(
  (context: ServerContext, reports: readonly PresenceReport[]) =>
    writePresencesAndRematch(
      context,
      upsertPresences(reports, context.clock.now()),
    ),
);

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
      const handleReport =
        trail.parentType === 'alarm' ? handleSenderReport : handleWalkerReport;
      await handleReport(context, update);
    }
  }

  const position = points.at(-1)?.position;
  if (position && !hasOutlier && !caller.isUploadOnly) {
    const { memberKey } = caller;
    await reportPresence(context, { memberKey, ...position });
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
