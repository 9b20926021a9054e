import { RECORDING_RETENTION_MS } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../i18n/formatTime';
import type { LocalRecording } from '../../store/slices/uploadsSlice';
import { Text } from '../common/Text';

export function UnsentRecordingNotice({
  recording,
}: {
  recording: LocalRecording;
}) {
  const { t } = useTranslation();
  const deleteAtMs = recording.startedAtMs + RECORDING_RETENTION_MS;
  return (
    <Text>
      {t('recording.unsent.explanation', {
        time: formatDate(t, deleteAtMs, 'dateTime'),
      })}
    </Text>
  );
}
