import { usePorts } from '@bavn/app/src/hooks/usePorts';
import type { MediaPlayerProps } from '@bavn/app/src/ports/media';
import { SECOND_MS } from '@bavn/protocol';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

const LOAD_TIMEOUT_MS = 20 * SECOND_MS;

/** A media element cannot send an Authorization header, so the chunk is fetched first. */
export function BrowserMediaPlayer({
  url,
  headers,
  mimeType,
  isPlaying,
  seekToMs,
  onProgress,
  onEnd,
  onError,
}: MediaPlayerProps) {
  const { network } = usePorts();
  const elementRef = useRef<HTMLVideoElement>(null);
  const [objectUrl, setObjectUrl] = useState<string>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    let createdUrl = '';
    async function loadChunk(): Promise<void> {
      const response = await network.fetch(
        new Request(url, {
          headers,
          signal: AbortSignal.timeout(LOAD_TIMEOUT_MS),
        }),
      );
      if (!response.ok) {
        throw new Error(`GET ${url} returned ${response.status}`);
      }
      const blob = await response.blob();
      if (isCurrent) {
        createdUrl = URL.createObjectURL(blob);
        setObjectUrl(createdUrl);
      }
    }
    loadChunk().catch(() => isCurrent && reportError());
    return () => {
      isCurrent = false;
      URL.revokeObjectURL(createdUrl);
    };
  }, [network, url, headers]);

  useEffect(() => {
    if (objectUrl) {
      elementRef.current!.currentTime = seekToMs / SECOND_MS;
    }
  }, [objectUrl, seekToMs]);

  useEffect(() => {
    if (!objectUrl || !isPlaying) {
      return;
    }
    const element = elementRef.current!;
    element.play().catch((error: DOMException) => {
      // `pause` rejects a pending `play` with AbortError.
      if (error.name !== 'AbortError') {
        reportError();
      }
    });
    return () => element.pause();
  }, [objectUrl, isPlaying]);

  const MediaElement = mimeType.startsWith('audio/') ? 'audio' : 'video';
  return (
    <MediaElement
      ref={elementRef}
      src={objectUrl}
      preload="auto"
      playsInline
      onTimeUpdate={({ currentTarget }) =>
        onProgress(currentTarget.currentTime * SECOND_MS)
      }
      onEnded={onEnd}
      onError={onError}
      style={{ width: '100%', height: '100%' }}
    />
  );
}
