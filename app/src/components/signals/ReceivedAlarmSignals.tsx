import { isSenderSignal } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatFacts } from '../../i18n/formatList';
import { formatFirstName } from '../../i18n/formatName';
import { formatClockTime } from '../../i18n/formatTime';
import { selectReceivedAlarm } from '../../store/alarmSelectors';
import { useAppSelector } from '../../store/hooks';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Callout } from '../common/Callout';
import { EmergencyCallStatus } from './EmergencyCallStatus';

export function ReceivedAlarmSignals({ alarmId }: { alarmId: string }) {
  const { t } = useTranslation();
  const alarm = useAppSelector(state => selectReceivedAlarm(state, alarmId));
  const signals =
    alarm?.signals?.filter(({ kind }) => isSenderSignal(kind)) ?? [];
  const [newestSignal] = signals;
  const text = formatFacts(
    ...signals.map(({ kind }) => t(`safety.signals.kinds.${kind}`)),
  );
  useAnnouncement(newestSignal ? text : null);
  if (!alarm) {
    return null;
  }
  return (
    <>
      {newestSignal && (
        <Callout
          tone="danger"
          icon="chat"
          title={text}
          message={formatFacts(
            formatFirstName(t, alarm.sender.displayName),
            formatClockTime(t, newestSignal.sentAt),
          )}
        />
      )}
      <View style={styles.status}>
        <EmergencyCallStatus alarm={alarm} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ status: { alignItems: 'flex-start' } });
