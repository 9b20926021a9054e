import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import type { MediaPlayerProps } from '../ports/media';

const PROGRESS_INTERVAL_MS = 250;

export function NativeMediaPlayer({
  url,
  headers,
  mimeType,
  isPlaying,
  seekToMs,
  onProgress,
  onEnd,
  onError,
}: MediaPlayerProps) {
  const videoRef = useRef<VideoRef>(null);
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const isVideo = mimeType.startsWith('video/');

  useEffect(() => {
    if (loadedUrl === url) {
      videoRef.current?.seek(seekToMs / 1000);
    }
  }, [loadedUrl, url, seekToMs]);

  return (
    <Video
      ref={videoRef}
      source={{ uri: url, headers }}
      paused={!isPlaying}
      // Video is silent, and must not take audio focus from the audio player.
      muted={isVideo}
      disableFocus={isVideo}
      ignoreSilentSwitch="ignore"
      resizeMode="contain"
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onLoad={() => setLoadedUrl(url)}
      onProgress={({ currentTime }) => onProgress(currentTime * 1000)}
      onEnd={onEnd}
      onError={() => onError()}
      style={StyleSheet.absoluteFill}
    />
  );
}
