import { SECOND_MS } from '@bavn/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { formatTimer } from '../../i18n/formatTime';
import type { Timeline } from '../../services/recording/timeline';
import { radii, sizes, space } from '../../theme/metrics';
import { brandColors } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';
import { Text } from '../common/Text';

const ACCESSIBILITY_STEP_MS = 10 * SECOND_MS;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const THUMB_SIZE = 14;
const TRACK_HEIGHT = 4;

interface Props {
  timeline: Timeline;
  positionMs: number;
  onSeek: (positionMs: number) => void;
  onStep: (deltaMs: number) => void;
}

/** Drawn here because the platform sliders cannot mark gaps on their track. */
export function SeekBar({ timeline, positionMs, onSeek, onStep }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [width, setWidth] = useState(1);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const { startMs, endMs, gaps } = timeline;
  const durationMs = endMs - startMs;
  const elapsedMs = (draggedMs ?? positionMs) - startMs;

  const getTimeAt = (x: number) =>
    startMs + Math.min(Math.max(x / width, 0), 1) * durationMs;
  const toPercentage = (lengthMs: number): DimensionValue =>
    `${(100 * lengthMs) / Math.max(durationMs, 1)}%`;

  const pan = usePanGesture({
    runOnJS: true,
    // A vertical drag belongs to the scroll view.
    activeOffsetX: [-space.xs, space.xs],
    onUpdate: ({ x }) => setDraggedMs(getTimeAt(x)),
    onDeactivate: ({ x }) => {
      setDraggedMs(null);
      onSeek(getTimeAt(x));
    },
  });
  const tap = useTapGesture({
    runOnJS: true,
    onActivate: ({ x }) => onSeek(getTimeAt(x)),
  });
  const gesture = useCompetingGestures(pan, tap);

  return (
    <View style={styles.row}>
      <Text aria-hidden variant="caption" tabular>
        {formatTimer(elapsedMs)}
      </Text>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          // On iOS, role="slider" sets no trait, so VoiceOver could not adjust it.
          accessibilityRole="adjustable"
          aria-label={t('recording.player.position')}
          aria-valuemin={0}
          aria-valuemax={Math.floor(durationMs / SECOND_MS)}
          aria-valuenow={Math.floor(elapsedMs / SECOND_MS)}
          aria-valuetext={t('recording.player.positionValue', {
            position: formatTimer(elapsedMs),
            duration: formatTimer(durationMs),
          })}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) => {
            const direction = actionName === 'increment' ? 1 : -1;
            onStep(direction * ACCESSIBILITY_STEP_MS);
          }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.slider}
        >
          <View style={[styles.track, styles.fullTrack]} />
          <View
            style={[
              styles.track,
              {
                width: toPercentage(elapsedMs),
                backgroundColor: palette.action,
              },
            ]}
          />
          {gaps.map(gap => (
            <View
              key={gap.startMs}
              style={[
                styles.track,
                styles.gap,
                {
                  left: toPercentage(gap.startMs - startMs),
                  width: toPercentage(gap.endMs - gap.startMs),
                  backgroundColor: palette.caution.foreground,
                },
              ]}
            />
          ))}
          <View style={[styles.thumb, { left: toPercentage(elapsedMs) }]} />
        </View>
      </GestureDetector>
      <Text aria-hidden variant="caption" tabular>
        {formatTimer(durationMs)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
  },
  slider: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  track: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    borderRadius: radii.round,
  },
  fullTrack: { width: '100%', backgroundColor: brandColors.staleMarker },
  gap: { minWidth: TRACK_HEIGHT },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.round,
    backgroundColor: brandColors.white,
  },
});
