import { exists, stat } from '@dr.pogodin/react-native-fs';
import { AppState, Platform } from 'react-native';
import type { CameraVideoOutput } from 'react-native-vision-camera';
import type { CaptureOptions } from '../../ports/media';
import { prepareOutputFile, removePath } from '../files/privateDirectory';

/** The bit rate is only a target; this keeps a chunk below the server's limit. */
const MAX_FILE_BYTES = 4_000_000;
/** Without camera frames, Android's recorder neither starts nor finishes. */
const RECORDER_TIMEOUT_MS = 8000;

type ChunkOutcome = 'limitReached' | 'ended';

interface VideoChunkRecording {
  /** Resolves after the chunk, unless empty, has been passed to `onChunk`. */
  completion: Promise<ChunkOutcome>;
  stop(): void;
}

function raceTimeout<T>(
  promise: Promise<T>,
  timeoutMs: number,
): Promise<T | 'timeout'> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve('timeout'), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

async function hasContent(absolutePath: string): Promise<boolean> {
  return (await exists(absolutePath)) && (await stat(absolutePath)).size > 0;
}

/** Records one chunk. Resolves when the recorder has started. */
export async function startVideoChunk(
  output: CameraVideoOutput,
  { directory, chunkDurationMs, onChunk }: CaptureOptions,
): Promise<VideoChunkRecording> {
  const path = `${directory}/video-${Date.now()}.mp4`;
  const filePath = await prepareOutputFile(path);
  const recorder = await output.createRecorder({
    filePath,
    maxDuration: chunkDurationMs / 1000,
    maxFileSize: MAX_FILE_BYTES,
  });
  if (Platform.OS === 'ios' && AppState.currentState === 'background') {
    throw new Error('iOS provides no camera while AppState is background');
  }

  function stop(): void {
    // Android rejects when the recorder has already finished.
    recorder.stopRecording().catch(() => undefined);
  }

  let resolveOutcome: (outcome: ChunkOutcome) => void;
  const nativeOutcome = new Promise<ChunkOutcome>(resolve => {
    resolveOutcome = resolve;
  });
  const nativeStart = recorder.startRecording(
    // Android also reports a lost camera as 'stopped'.
    (_, reason) =>
      resolveOutcome(reason === 'stopped' ? 'ended' : 'limitReached'),
    // iOS reports an interruption as an error, often with a playable file.
    () => resolveOutcome('ended'),
  );
  if ((await raceTimeout(nativeStart, RECORDER_TIMEOUT_MS)) === 'timeout') {
    stop();
    await removePath(path);
    throw new Error(`Recorder did not start within ${RECORDER_TIMEOUT_MS} ms`);
  }
  const startedAtMs = Date.now();

  async function deliverChunk(): Promise<ChunkOutcome> {
    const outcome = await raceTimeout(
      nativeOutcome,
      chunkDurationMs + RECORDER_TIMEOUT_MS,
    );
    // recorder.recordedDuration is reset by stopRecording() on Android.
    const elapsedMs = Math.max(1, Date.now() - startedAtMs);
    const durationMs = Math.min(elapsedMs, chunkDurationMs);
    if (outcome === 'timeout') {
      stop();
      await raceTimeout(nativeOutcome, RECORDER_TIMEOUT_MS);
    }
    if (outcome === 'limitReached' || (await hasContent(filePath))) {
      onChunk({ path, mimeType: 'video/mp4', startedAtMs, durationMs });
    } else {
      await removePath(path);
    }
    return outcome === 'timeout' ? 'ended' : outcome;
  }

  return { completion: deliverChunk(), stop };
}
