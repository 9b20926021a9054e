import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServerTime } from '../../hooks/useServerTime';
import { formatTimer } from '../../i18n/formatTime';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsDiscreet } from '../../store/slices/safetySlice';
import { muteToggled, selectIsMuted } from '../../store/slices/sosSlice';
import { space } from '../../theme/metrics';
import { brandColors } from '../../theme/palette';
import { IconButton } from '../common/IconButton';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { RecordingIndicator } from '../recording/RecordingIndicator';

function ElapsedTime({ startedAt }: { startedAt: string }) {
  return ` · ${formatTimer(useServerTime() - Date.parse(startedAt))}`;
}

export function AlarmHeader() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isMuted = useAppSelector(selectIsMuted);
  const isDiscreet = useAppSelector(selectIsDiscreet);
  const startedAt = useAppSelector(state => state.sos.alarm?.startedAt);
  const title = t(startedAt ? 'alarm.header.active' : 'alarm.header.sending');
  useAnnouncement(title);
  return (
    <View style={[styles.header, isDiscreet && styles.discreet]}>
      <View style={styles.texts}>
        <Text
          role="heading"
          variant="heading"
          color={brandColors.white}
          tabular
        >
          {title}
          {startedAt && <ElapsedTime startedAt={startedAt} />}
        </Text>
        <RecordingIndicator />
      </View>
      {isDiscreet ? (
        <Pill tone="neutral" icon="vibration" label={t('discreet.badge')} />
      ) : (
        <IconButton
          icon={isMuted ? 'volume-off' : 'volume-up'}
          label={t(isMuted ? 'alarm.header.unmute' : 'alarm.header.mute')}
          color={brandColors.white}
          onPress={() => dispatch(muteToggled())}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: 10,
    backgroundColor: brandColors.sos,
  },
  discreet: { paddingRight: space.lg, backgroundColor: brandColors.banner },
  texts: { flex: 1, gap: 2 },
});
