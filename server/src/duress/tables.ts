import type { Selectable } from 'kysely';
import type { AlarmTables } from '../alarms/tables';
import type { LocationTables } from '../locations/tables';
import type { RecordingsTable } from '../recordings/tables';

/**
 * Read-only views for every query that shows a member her own alarms. In them, a concealed
 * alarm ended by PIN at `concealedAt`, and has no later rows.
 */
export interface SenderViews {
  senderAlarms: Pick<
    Selectable<AlarmTables['alarms']>,
    | 'id'
    | 'senderKey'
    | 'state'
    | 'startedAt'
    | 'endedAt'
    | 'duressAt'
    | 'resolvedByHelperKey'
  > & { alertedCount: number };
  senderAlarmResponses: Pick<
    AlarmTables['alarmResponses'],
    'alarmId' | 'helperKey' | 'state' | 'distanceKm' | 'goingAt' | 'arrivedAt'
  >;
  senderLocationPoints: LocationTables['locationPoints'];
  senderRecordings: RecordingsTable;
}
