import { getChunkUrlPath, MEDIA_KINDS } from '@bavn/protocol';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePorts } from '../../hooks/usePorts';
import {
  getActiveSegments,
  getLoadedSegments,
  getPresentSegment,
  type PlaybackAction,
  type PlaybackState,
} from '../../services/recording/playback';
import type { Timeline } from '../../services/recording/timeline';
import { useAppSelector } from '../../store/hooks';

interface Props {
  alarmId: string;
  timeline: Timeline;
  playback: PlaybackState;
  isPlaying: boolean;
  onAction: (action: PlaybackAction) => void;
}

/** One player per loaded segment. The next segment of each track waits, paused and off screen. */
export function SegmentPlayers({
  alarmId,
  timeline,
  playback,
  isPlaying,
  onAction,
}: Props) {
  const { MediaPlayer, network } = usePorts();
  const token = useAppSelector(state => state.credentials.token);
  const headers = useMemo(
    () => ({ authorization: `Bearer ${token}` }),
    [token],
  );
  const activeSegments = getActiveSegments(timeline, playback);
  const visibleSegment = getPresentSegment(timeline, playback, 'video');

  return MEDIA_KINDS.flatMap(kind =>
    getLoadedSegments(timeline, playback, kind),
  ).map(segment => (
    <View
      key={`${playback.seekCount}/${segment.seq}`}
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.player,
        segment !== visibleSegment && styles.offscreen,
      ]}
    >
      <MediaPlayer
        url={
          network.serverUrl + getChunkUrlPath({ id: alarmId, seq: segment.seq })
        }
        headers={headers}
        mimeType={segment.mimeType}
        isPlaying={isPlaying && activeSegments.includes(segment)}
        seekToMs={Math.max(playback.seekMs - segment.startMs, 0)}
        onProgress={offsetMs =>
          onAction({ type: 'progressed', segment, offsetMs })
        }
        onEnd={() => onAction({ type: 'ended', segment })}
        onError={() => onAction({ type: 'failed', segment })}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  player: { pointerEvents: 'none' },
  // Android's video surface ignores opacity and z-order.
  offscreen: { transform: [{ translateX: '200%' }] },
});
