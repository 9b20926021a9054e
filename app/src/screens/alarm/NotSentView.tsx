import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SenderLocationCard } from '../../components/alarm/EmergencyLocationCard';
import { TextPositionButton } from '../../components/alarm/TextPositionButton';
import { UnsentHeadline } from '../../components/alarm/UnsentHeadline';
import { Button } from '../../components/common/Button';
import { EmergencyCallButton } from '../../components/common/EmergencyCallButton';
import { ConfirmSheet } from '../../components/layout/ConfirmSheet';
import { Screen } from '../../components/layout/Screen';
import { UnsentRecordingOffer } from '../../components/recording/UnsentRecordingOffer';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { stopTrying } from '../../services/alarm/sosCommands';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsRecording } from '../../store/slices/captureSlice';

export function NotSentView() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isCompact = useIsCompactScreen();
  const [isStopSheetOpen, setIsStopSheetOpen] = useState(false);
  const localId = useAppSelector(state => state.sos.attempt?.localId);
  const isRecording = useAppSelector(selectIsRecording);
  const retryStatus = t(
    `alarm.notSent.${isRecording ? 'retryingAndRecording' : 'retrying'}`,
  );
  return (
    <Screen
      footer={
        <>
          <EmergencyCallButton size={isCompact ? 'regular' : 'large'} />
          <TextPositionButton />
          <Button
            variant="quiet"
            size="small"
            label={t('alarm.notSent.stop')}
            onPress={() => setIsStopSheetOpen(true)}
          />
        </>
      }
    >
      <UnsentHeadline
        icon="signal-cellular-off"
        title={t('alarm.notSent.title')}
        message={`${t('alarm.notSent.warning')}\n${retryStatus}`}
      />
      <SenderLocationCard />
      {isStopSheetOpen && (
        <ConfirmSheet
          title={t('alarm.notSent.stopTitle')}
          message={t('alarm.notSent.stopMessage')}
          confirmLabel={t('alarm.notSent.stopConfirm')}
          cancelLabel={t('alarm.notSent.keepTrying')}
          primaryAction="cancel"
          onConfirm={() => dispatch(stopTrying())}
          onClose={() => setIsStopSheetOpen(false)}
        >
          {localId && <UnsentRecordingOffer localId={localId} />}
        </ConfirmSheet>
      )}
    </Screen>
  );
}
