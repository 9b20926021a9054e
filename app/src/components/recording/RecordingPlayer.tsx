import type { StoredChunk } from '@bavn/protocol';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatDuration } from '../../i18n/formatTime';
import {
  createPlaybackState,
  getActiveSegments,
  getPresentSegment,
  type PlaybackAction,
  type PlaybackState,
  reducePlayback,
} from '../../services/recording/playback';
import { buildTimeline } from '../../services/recording/timeline';
import { useAppSelector } from '../../store/hooks';
import { radii, space } from '../../theme/metrics';
import { brandColors, palettes } from '../../theme/palette';
import { ColorSchemeContext } from '../../theme/usePalette';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { PlayerOverlay } from './PlayerOverlay';
import { SeekBar } from './SeekBar';
import { SegmentPlayers } from './SegmentPlayers';

/** Leaves the seek bar in view on a small screen. */
const ENLARGED_HEIGHT_FRACTION = 0.52;

interface Props {
  alarmId: string;
  chunks: StoredChunk[];
}

/** Plays the audio and video chunks of an alarm as one recording. It is dark in both color schemes. */
export function RecordingPlayer({ alarmId, chunks }: Props) {
  const { t } = useTranslation();
  const timeline = useMemo(() => buildTimeline(chunks), [chunks]);
  const [playback, dispatch] = useReducer(
    (state: PlaybackState, action: PlaybackAction) =>
      reducePlayback(timeline, state, action),
    timeline.startMs,
    createPlaybackState,
  );
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { height: windowHeight } = useWindowDimensions();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(state => state.device.isForeground);

  useEffect(() => {
    if (!isFocused || !isForeground) {
      dispatch({ type: 'paused' });
    }
  }, [isFocused, isForeground]);

  const { positionMs } = playback;
  const failedSegment = getActiveSegments(timeline, playback).find(({ seq }) =>
    playback.failedSeqs.includes(seq),
  );
  const gapDurationMs = timeline.gaps.reduce(
    (sum, gap) => sum + gap.endMs - gap.startMs,
    0,
  );
  const seekTo = (targetMs: number) =>
    dispatch({ type: 'seeked', positionMs: targetMs });

  return (
    <ColorSchemeContext value="dark">
      <Card style={styles.card}>
        <View
          style={[
            styles.picture,
            isEnlarged
              ? { height: windowHeight * ENLARGED_HEIGHT_FRACTION }
              : styles.regularSize,
          ]}
        >
          <SegmentPlayers
            alarmId={alarmId}
            timeline={timeline}
            playback={playback}
            isPlaying={playback.isPlaying && !failedSegment}
            onAction={dispatch}
          />
          <PlayerOverlay
            isPlaying={playback.isPlaying}
            positionMs={positionMs}
            hasAudio={
              getPresentSegment(timeline, playback, 'audio') !== undefined
            }
            hasVideo={
              getPresentSegment(timeline, playback, 'video') !== undefined
            }
            onToggle={() =>
              dispatch({ type: playback.isPlaying ? 'paused' : 'played' })
            }
          />
          {timeline.tracks.video.length > 0 && (
            <View style={styles.sizeButton}>
              <IconButton
                icon={isEnlarged ? 'fullscreen-exit' : 'fullscreen'}
                label={t(
                  `recording.player.${isEnlarged ? 'shrink' : 'enlarge'}`,
                )}
                onPress={() => setIsEnlarged(!isEnlarged)}
              />
            </View>
          )}
        </View>
        <SeekBar
          timeline={timeline}
          positionMs={positionMs}
          onSeek={seekTo}
          onStep={deltaMs => dispatch({ type: 'stepped', deltaMs })}
        />
        {timeline.gaps.length > 0 && (
          <Text
            variant="caption"
            color={palettes.dark.caution.foreground}
            centered
            style={styles.footnote}
          >
            {t('recording.player.gaps', {
              count: timeline.gaps.length,
              duration: formatDuration(t, gapDurationMs),
            })}
          </Text>
        )}
        {failedSegment && (
          <View style={styles.footnote}>
            <Callout announced message={t('recording.player.failed')}>
              <View style={styles.actions}>
                <Button
                  size="small"
                  variant="inverse"
                  label={t('common.retry')}
                  onPress={() => seekTo(positionMs)}
                  style={styles.action}
                />
                <Button
                  size="small"
                  variant="outlined"
                  label={t('recording.player.skip')}
                  onPress={() =>
                    dispatch({ type: 'ended', segment: failedSegment })
                  }
                  style={styles.action}
                />
              </View>
            </Callout>
          </View>
        )}
      </Card>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  picture: { backgroundColor: brandColors.banner },
  regularSize: { aspectRatio: 16 / 9 },
  sizeButton: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    borderRadius: radii.round,
    backgroundColor: brandColors.scrim,
  },
  footnote: { paddingHorizontal: space.md, paddingBottom: space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
