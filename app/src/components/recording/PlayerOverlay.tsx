import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatClockTime } from '../../i18n/formatTime';
import { radii, space } from '../../theme/metrics';
import { brandColors } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../common/Icon';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';

interface Props {
  isPlaying: boolean;
  positionMs: number;
  hasAudio: boolean;
  hasVideo: boolean;
  onToggle: () => void;
}

/** Covers the picture; a tap anywhere plays or pauses. */
export function PlayerOverlay({
  isPlaying,
  positionMs,
  hasAudio,
  hasVideo,
  onToggle,
}: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Touchable
      aria-label={t(`recording.player.${isPlaying ? 'pause' : 'play'}`)}
      onPress={onToggle}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <View style={styles.labels}>
        <Pill
          tone="neutral"
          icon="schedule"
          label={formatClockTime(t, positionMs)}
        />
        {hasAudio && !hasVideo && (
          <Pill
            tone="neutral"
            icon="mic"
            label={t('recording.player.audioOnly')}
          />
        )}
        {hasVideo && !hasAudio && (
          <Pill
            tone="neutral"
            icon="mic-off"
            label={t('recording.player.videoOnly')}
          />
        )}
      </View>
      {isPlaying && hasVideo ? (
        <View style={styles.cornerButton}>
          <Icon name="pause" color={brandColors.white} size={24} />
        </View>
      ) : (
        <View style={styles.centerButton}>
          <Icon
            name={isPlaying ? 'pause' : 'play-arrow'}
            color={palette.card}
            size={36}
          />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center' },
  labels: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    flexDirection: 'row',
    gap: space.sm,
  },
  centerButton: {
    padding: 10,
    borderRadius: radii.round,
    backgroundColor: brandColors.white,
  },
  cornerButton: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    padding: 10,
    borderRadius: radii.round,
    backgroundColor: brandColors.scrim,
  },
});
