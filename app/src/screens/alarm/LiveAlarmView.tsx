import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AlarmHeader } from '../../components/alarm/AlarmHeader';
import { SenderLocationCard } from '../../components/alarm/EmergencyLocationCard';
import { HelperList } from '../../components/alarm/HelperList';
import { ResponseSummary } from '../../components/alarm/ResponseSummary';
import { SenderMap } from '../../components/alarm/SenderMap';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { EmergencyCallButton } from '../../components/common/EmergencyCallButton';
import { OfflineCallout } from '../../components/common/OfflineCallout';
import { MapSheetScreen } from '../../components/layout/MapSheetScreen';
import { OwnAlarmSignals } from '../../components/signals/OwnAlarmSignals';
import { SignalActionRow } from '../../components/signals/SignalActionRow';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { useTimeCondition } from '../../hooks/useTimeCondition';
import { useAppSelector } from '../../store/hooks';
import { selectCallAdviceTimeMs } from '../../store/selectors/senderSelectors';
import { selectIsSessionReplaced } from '../../store/slices/sosSlice';

/** One layout for `sending` and `active`, so that the map does not reload when the server answers. */
export function LiveAlarmView({ isSending }: { isSending: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactScreen();
  const alarmId = useAppSelector(state => state.sos.alarm?.id);
  const wasStopped = useAppSelector(state => state.sos.attempt?.wasStopped);
  const isSessionReplaced = useAppSelector(selectIsSessionReplaced);
  const callAdviceTimeMs = useAppSelector(selectCallAdviceTimeMs);
  const isCallAdvised = useTimeCondition(nowMs => nowMs >= callAdviceTimeMs);
  const layout = { header: <AlarmHeader />, map: <SenderMap /> };
  const callButton = (
    <EmergencyCallButton size={isCompact ? 'regular' : 'large'} />
  );

  if (isSending || isSessionReplaced) {
    return (
      <MapSheetScreen {...layout} footer={callButton}>
        {isSending ? (
          <Callout
            tone="info"
            icon="cell-tower"
            title={t('alarm.sending.title')}
            message={t('alarm.sending.detail')}
          />
        ) : (
          <Callout announced message={t('alarm.active.sessionReplaced')} />
        )}
        <SenderLocationCard />
      </MapSheetScreen>
    );
  }
  return (
    <MapSheetScreen
      {...layout}
      footer={
        <>
          {isCallAdvised && callButton}
          <SignalActionRow alarmId={alarmId}>
            <Button
              variant={isCallAdvised ? 'outlined' : 'inverse'}
              icon={isCompact ? undefined : 'dialpad'}
              label={t('alarm.active.cancel')}
              onPress={() => navigation.navigate('CancelAlarm')}
            />
          </SignalActionRow>
        </>
      }
    >
      <ResponseSummary isCallAdvised={isCallAdvised} />
      {wasStopped && (
        <Callout announced message={t('alarm.active.wasStopped')} />
      )}
      <OwnAlarmSignals />
      <OfflineCallout message={t('alarm.active.offline')} />
      <HelperList />
      <SenderLocationCard />
    </MapSheetScreen>
  );
}
