import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DirectionsCard } from '../../components/alarm/DirectionsCard';
import { HelperMap } from '../../components/alarm/HelperMap';
import { ResponseActions } from '../../components/alarm/ResponseActions';
import { SenderRow } from '../../components/alarm/SenderRow';
import { Callout } from '../../components/common/Callout';
import { Icon } from '../../components/common/Icon';
import { OfflineCallout } from '../../components/common/OfflineCallout';
import { Text } from '../../components/common/Text';
import { MapSheetScreen } from '../../components/layout/MapSheetScreen';
import { TitleBar } from '../../components/layout/TitleBar';
import { DuressWarning } from '../../components/safety/DuressWarning';
import { ReportButton } from '../../components/safety/ReportButton';
import {
  ReceivedCallStatus,
  SenderSignals,
} from '../../components/signals/ReceivedAlarmSignals';
import { formatFirstName } from '../../i18n/formatName';
import { useAppSelector } from '../../store/hooks';
import type { AlarmSummary } from '../../store/selectors/alarmSelectors';
import { selectLatestFix } from '../../store/slices/ownPositionSlice';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';

const APPEARANCE_BY_STATUS = {
  going: { tone: 'info', icon: 'directions-run' },
  confirmedBySender: { tone: 'safe', icon: 'check-circle' },
  arrived: { tone: 'info', icon: 'hourglass-top' },
  declined: { tone: 'neutral', icon: 'info' },
} as const;

function ResponseStatus({
  alarm: { response, sender },
}: {
  alarm: AlarmSummary;
}) {
  const { t } = useTranslation();
  const hasFix = useAppSelector(state => selectLatestFix(state) !== null);
  if (response.state === 'notified') {
    return null;
  }
  const status = response.isConfirmedBySender
    ? 'confirmedBySender'
    : response.state;
  const messageKey =
    status === 'going' && !hasFix ? 'goingWithoutPosition' : status;
  return (
    <>
      <Callout
        announced
        {...APPEARANCE_BY_STATUS[status]}
        message={t(`alarm.detail.response.${messageKey}`, {
          name: formatFirstName(t, sender.displayName),
        })}
      />
      {response.helperCode !== null && status !== 'declined' && (
        <Callout
          tone="info"
          icon="password"
          title={t('alarm.detail.codeTitle', { code: response.helperCode })}
          message={t('alarm.detail.codeMessage')}
        />
      )}
    </>
  );
}

export function ReceivedAlarmView({ alarm }: { alarm: AlarmSummary }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const responseState = alarm.response.state;
  // A short screen shows only the first card: the directions until the two have met.
  const isConfirming =
    responseState === 'arrived' || alarm.response.isConfirmedBySender;
  return (
    <MapSheetScreen
      header={<TitleBar title={t(`alarm.detail.titles.${alarm.role}`)} />}
      map={<HelperMap alarm={alarm} />}
      footer={
        // The key clears a failure from the previous state.
        <ResponseActions
          key={responseState}
          alarmId={alarm.id}
          responseState={responseState}
        />
      }
    >
      <DuressWarning alarm={alarm} />
      <SenderRow alarm={alarm} />
      <SenderSignals alarmId={alarm.id} />
      <OfflineCallout message={t('alarm.detail.offline')} />
      {isConfirming && <ResponseStatus alarm={alarm} />}
      <DirectionsCard alarm={alarm} />
      <ReceivedCallStatus alarmId={alarm.id} />
      {!isConfirming && <ResponseStatus alarm={alarm} />}
      <View style={styles.advice}>
        <Icon name="info" color={palette.quietText} size={20} />
        <Text variant="detail" style={styles.adviceText}>
          {t('alarm.detail.safetyAdvice')}
        </Text>
      </View>
      {responseState === 'declined' && (
        <ReportButton alarmId={alarm.id} sender={alarm.sender} />
      )}
    </MapSheetScreen>
  );
}

const styles = StyleSheet.create({
  advice: { flexDirection: 'row', gap: space.md },
  adviceText: { flex: 1 },
});
