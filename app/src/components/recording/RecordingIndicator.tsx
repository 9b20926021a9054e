import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatFacts } from '../../i18n/formatList';
import { formatTimer } from '../../i18n/formatTime';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';
import {
  selectCaptureStatus,
  selectOpenRecording,
} from '../../store/selectors/recordingSelectors';
import { selectIsRecording } from '../../store/slices/captureSlice';
import type { LocalRecording } from '../../store/slices/uploadsSlice';
import { space } from '../../theme/metrics';
import { brandColors } from '../../theme/palette';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

function selectStatusKey(state: RootState) {
  const audio = selectCaptureStatus(state, 'audio');
  const video = selectCaptureStatus(state, 'video');
  if (!selectOpenRecording(state)) {
    return 'notHere';
  }
  if (audio === 'recording' && video === 'recording') {
    return 'audioAndVideo';
  }
  if (audio === 'recording') {
    return video === 'paused' ? 'videoPaused' : 'audioOnly';
  }
  if (video === 'recording') {
    return audio === 'paused' ? 'audioPaused' : 'videoOnly';
  }
  if (audio === 'starting' || video === 'starting') {
    return 'starting';
  }
  return audio === 'paused' || video === 'paused' ? 'paused' : 'denied';
}

function formatUploadProgress(
  t: TFunction,
  recording: LocalRecording,
): string | null {
  const { audio, video } = recording.storedDurationMs;
  if (audio === 0 && video === 0) {
    return recording.queue.length > 0
      ? t('recording.indicator.nothingSaved')
      : null;
  }
  // Video is uploaded after audio, so one queued video chunk is normal.
  const queuedVideoCount = recording.queue.filter(
    ({ kind }) => kind === 'video',
  ).length;
  const isVideoBehind = audio > video && queuedVideoCount > 1;
  return t(`recording.indicator.${isVideoBehind ? 'audioSaved' : 'saved'}`, {
    duration: formatTimer(Math.max(audio, video)),
  });
}

/** What is being captured, and how much of it the server has. For the red header of the sender's screen. */
export function RecordingIndicator() {
  const { t } = useTranslation();
  const statusKey = useAppSelector(selectStatusKey);
  const isRecording = useAppSelector(selectIsRecording);
  const recording = useAppSelector(selectOpenRecording);
  const parts = [
    t(`recording.indicator.${statusKey}`),
    recording && formatUploadProgress(t, recording),
    recording?.hasDroppedChunks && t('recording.indicator.incomplete'),
  ];
  const idleIcon = statusKey === 'paused' ? 'pause' : 'radio-button-unchecked';
  return (
    <View style={styles.row}>
      <Icon
        name={isRecording ? 'fiber-manual-record' : idleIcon}
        color={brandColors.white}
        size={14}
      />
      <Text variant="detail" color={brandColors.white} style={styles.text}>
        {formatFacts(...parts)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  text: { flexShrink: 1 },
});
