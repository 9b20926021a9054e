import { type AlarmEntry, MINUTE_MS } from '@bavn/protocol';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../hooks/useServerTime';
import { formatAlarmOutcome } from '../../i18n/formatAlarmOutcome';
import { formatDate, formatDuration } from '../../i18n/formatTime';
import { usePalette } from '../../theme/usePalette';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

function RecordingTimeLeft({ deleteAt }: { deleteAt: string }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const remainingMs = Date.parse(deleteAt) - useServerTime(MINUTE_MS);
  return remainingMs > 0 ? (
    <Text variant="detail" color={palette.caution.foreground}>
      {t('history.recordingLeft', { duration: formatDuration(t, remainingMs) })}
    </Text>
  ) : null;
}

export function AlarmEntryRow({ entry }: { entry: AlarmEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon="campaign" tone="danger" />}
      title={
        <>
          <Text variant="label">
            {t('history.alarmTitle', {
              time: formatDate(t, entry.startedAt, 'dateTime'),
            })}
          </Text>
          <Text variant="detail">{formatAlarmOutcome(t, entry)}</Text>
          {entry.recordingDeleteAt && (
            <RecordingTimeLeft deleteAt={entry.recordingDeleteAt} />
          )}
        </>
      }
      onPress={() => navigation.navigate('AlarmHistory', { alarmId: entry.id })}
    />
  );
}
