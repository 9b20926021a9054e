import type { LocationReceipt, LocationReport } from '@bavn/protocol';
import { handleSenderReport } from '../alarms/handleSenderReport';
import { handleHelperReport } from '../alarms/helperLocation';
import { writePresencesAndRematch } from '../alarms/rematch';
import type { ServerContext } from '../context';
import { batchCalls } from '../db/batchCalls';
import type { Caller } from '../identity/sessions';
import { handleWalkerReport } from '../walks/handleWalkerReport';
import { appendToTrail } from './appendToTrail';
import { type DatedPoint, datePoint } from './datePoint';
import { type PresenceReport, upsertPresences } from './presence';
import {
  findReportTargets,
  isPointOfTrail,
  type ReportTargets,
} from './reportTargets';

const reportPresence = batchCalls(
  (context: ServerContext, reports: readonly PresenceReport[]) =>
    writePresencesAndRematch(
      context,
      upsertPresences(reports, context.clock.now()),
    ),
);

async function storePoints(
  context: ServerContext,
  caller: Caller,
  points: DatedPoint[],
  { trails, helpedAlarmIds }: ReportTargets,
): Promise<void> {
  let hasOutlier = false;
  for (const trail of trails) {
    const trailPoints = points.filter(point =>
      isPointOfTrail(point, trail, trails),
    );
    if (trailPoints.length === 0) {
      continue;
    }
    const update = await appendToTrail(
      context.locationDb,
      trail.parentId,
      trailPoints,
    );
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
}

/** The handler of `PUT /me/location` and of the socket's `location` frame. Idempotent. */
export async function reportLocation(
  context: ServerContext,
  caller: Caller,
  report: LocationReport,
): Promise<LocationReceipt> {
  const { senderDb, clock } = context;
  const now = clock.now();
  const points = report.points
    .map(point => datePoint(point, report.sentAt, now))
    .sort((first, second) => first.deviceTimeMs - second.deviceTimeMs);
  const targets = await findReportTargets(senderDb, caller, points);
  const isAlarmActive = targets.trails.some(
    trail => trail.parentType === 'alarm' && trail.isRunning,
  );
  // Batches are scoped by context, so a sender shares neither the others' pool nor their batch.
  const reportContext = isAlarmActive
    ? { ...context, locationDb: senderDb }
    : context;
  await storePoints(reportContext, caller, points, targets);
  return { isAlarmActive };
}
