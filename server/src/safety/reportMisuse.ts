import type { MisuseReportRequest } from '@bavn/protocol';
import { sql } from 'kysely';
import { wasAlerted } from '../alarms/recipients';
import type { ServerContext } from '../context';
import { RequestError } from '../http/RequestError';
import type { Caller } from '../identity/sessions';

/**
 * A recipient reports the sender, or the sender reports a helper. A repeat replaces the reason.
 * Blocks are ignored, so that blocking a member does not prevent her report.
 */
export async function reportMisuse(
  { db, clock }: ServerContext,
  { memberKey: reporterKey }: Caller,
  alarmId: string,
  { memberId, reason }: MisuseReportRequest,
): Promise<void> {
  const reported = await db
    .selectFrom(['alarms', 'members'])
    .select(['members.key', 'members.identityHash', 'alarms.senderKey'])
    .where('alarms.id', '=', alarmId)
    .where('members.id', '=', memberId)
    .where(
      sql<boolean>`CASE WHEN sender_key = ${reporterKey}
        THEN EXISTS (
          SELECT FROM sender_alarm_responses
          WHERE alarm_id = alarms.id AND helper_key = members.key AND going_at IS NOT NULL
        )
        ELSE sender_key = members.key AND ${wasAlerted(reporterKey)}
      END`,
    )
    .executeTakeFirstOrThrow(
      () =>
        new RequestError(
          'not_found',
          'The caller and memberId were not on opposite sides of this alarm',
        ),
    );
  await db
    .insertInto('misuseReports')
    .values({
      alarmId,
      reporterKey,
      reportedKey: reported.key,
      reportedIdentityHash: reported.identityHash,
      reportedRole: reported.key === reported.senderKey ? 'sender' : 'helper',
      reason,
      createdAt: clock.now(),
    })
    .onConflict(conflict =>
      conflict
        .columns(['alarmId', 'reporterKey', 'reportedKey'])
        .doUpdateSet({ reason }),
    )
    .execute();
}
