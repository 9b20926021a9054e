import { isSenderSignal, SENDER_SIGNAL_KINDS } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatFacts } from '../../i18n/formatList';
import { formatFirstName } from '../../i18n/formatName';
import { formatClockTime } from '../../i18n/formatTime';
import { useAppSelector } from '../../store/hooks';
import { selectReceivedAlarm } from '../../store/selectors/alarmSelectors';
import { Callout } from '../common/Callout';
import { EmergencyCallStatus } from './EmergencyCallStatus';

/** Lists the sender's signals by urgency, with the time of the newest. */
export function SenderSignals({ alarmId }: { alarmId: string }) {
  const { t } = useTranslation();
  const alarm = useAppSelector(state => selectReceivedAlarm(state, alarmId));
  const signals = alarm?.signals ?? [];
  const newestSignal = signals.find(({ kind }) => isSenderSignal(kind));
  const kinds = SENDER_SIGNAL_KINDS.filter(kind =>
    signals.some(signal => signal.kind === kind),
  );
  const text = formatFacts(
    ...kinds.map(kind => t(`safety.signals.kinds.${kind}`)),
  );
  useAnnouncement(newestSignal ? text : null);
  if (!alarm || !newestSignal) {
    return null;
  }
  return (
    <Callout
      tone="danger"
      icon="chat"
      title={text}
      message={formatFacts(
        formatFirstName(t, alarm.sender.displayName),
        formatClockTime(t, newestSignal.sentAt),
      )}
    />
  );
}

export function ReceivedCallStatus({ alarmId }: { alarmId: string }) {
  const alarm = useAppSelector(state => selectReceivedAlarm(state, alarmId));
  return (
    alarm && (
      <View style={styles.status}>
        <EmergencyCallStatus alarm={alarm} />
      </View>
    )
  );
}

const styles = StyleSheet.create({ status: { alignItems: 'flex-start' } });
