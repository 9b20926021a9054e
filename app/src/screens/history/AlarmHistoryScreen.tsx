import {
  type AlarmHistory,
  RECORDING_RETENTION_MS,
  type StoredChunk,
} from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { useGetAlarmHistoryQuery } from '../../api/historyApi';
import { useGetChunksQuery } from '../../api/recordingsApi';
import { toRequestFailure } from '../../api/requestFailure';
import { Callout } from '../../components/common/Callout';
import { DoneButton } from '../../components/common/DoneButton';
import { QueryStatus } from '../../components/common/QueryStatus';
import { StatusMessage } from '../../components/common/StatusMessage';
import { AlarmEvents } from '../../components/history/AlarmEvents';
import { AlarmTrail } from '../../components/history/AlarmTrail';
import { RecordingSection } from '../../components/history/RecordingSection';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import { SaveCopyButton } from '../../components/recording/SaveCopyButton';
import { ReportButton } from '../../components/safety/ReportButton';
import { useTimeCondition } from '../../hooks/useTimeCondition';
import { formatDate } from '../../i18n/formatTime';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectAlarmRecordings } from '../../store/selectors/recordingSelectors';

const QUERY_OPTIONS = { refetchOnMountOrArgChange: true };

function LoadedAlarm({
  alarm,
  chunks,
}: {
  alarm: AlarmHistory;
  chunks: StoredChunk[];
}) {
  const { t } = useTranslation();
  const localRecordings = useAppSelector(state =>
    selectAlarmRecordings(state, alarm.id),
  );
  const deleteAtMs = Date.parse(alarm.startedAt) + RECORDING_RETENTION_MS;
  const isExpired = useTimeCondition(nowMs => nowMs >= deleteAtMs);
  const queuedCount = localRecordings.flatMap(({ queue }) => queue).length;
  const hasRecording = !isExpired && chunks.length + queuedCount > 0;

  return (
    <Screen
      header={
        <TitleBar
          title={t('history.alarmTitle', {
            time: formatDate(t, alarm.startedAt, 'dateTime'),
          })}
        />
      }
      footer={
        hasRecording && (
          <SaveCopyButton
            source={{ alarmId: alarm.id }}
            label={t('recording.copy.save')}
          />
        )
      }
    >
      {hasRecording ? (
        <RecordingSection
          alarmId={alarm.id}
          deleteAtMs={deleteAtMs}
          chunks={chunks}
          queuedCount={queuedCount}
          hasDroppedChunks={localRecordings.some(
            recording => recording.hasDroppedChunks,
          )}
        />
      ) : (
        <Callout
          tone="neutral"
          icon="videocam-off"
          message={t(isExpired ? 'recording.expired' : 'recording.none')}
        />
      )}
      <AlarmEvents alarm={alarm} />
      <AlarmTrail trail={alarm.trail} />
      {alarm.alertedCount > 0 && <ReportButton alarmId={alarm.id} />}
    </Screen>
  );
}

export function AlarmHistoryScreen({ route }: ScreenProps<'AlarmHistory'>) {
  const { t } = useTranslation();
  const { alarmId } = route.params;
  const alarmQuery = useGetAlarmHistoryQuery(alarmId, QUERY_OPTIONS);
  const chunksQuery = useGetChunksQuery(alarmId, QUERY_OPTIONS);

  if (alarmQuery.currentData && chunksQuery.currentData) {
    return (
      <LoadedAlarm
        key={alarmId}
        alarm={alarmQuery.currentData}
        chunks={chunksQuery.currentData}
      />
    );
  }
  const query = {
    error: alarmQuery.error ?? chunksQuery.error,
    isFetching: alarmQuery.isFetching || chunksQuery.isFetching,
    refetch: () => Promise.all([alarmQuery.refetch(), chunksQuery.refetch()]),
  };
  const isUnavailable = toRequestFailure(query.error).code === 'not_found';
  return (
    <Screen
      header={<TitleBar title={t('history.alarm')} />}
      footer={isUnavailable && <DoneButton />}
    >
      {isUnavailable ? (
        <StatusMessage
          icon="history"
          title={t('history.unavailable.title')}
          message={t('history.unavailable.message')}
        />
      ) : (
        <QueryStatus query={query} />
      )}
    </Screen>
  );
}
