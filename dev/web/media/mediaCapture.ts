import type { CaptureOptions, MediaCapture } from '@bavn/app/src/ports/media';
import type { MediaKind } from '@bavn/protocol';
import type { DeviceState } from '../device/deviceState';
import type { SimulatedDevice } from '../device/SimulatedDevice';
import { openCaptureSource } from './mediaSources';
import type { PrivateDirectory } from './privateDirectory';

const BIT_RATES = { audioBitsPerSecond: 24_000, videoBitsPerSecond: 400_000 };

/** As on an iPhone: a call takes both devices, and the background takes the camera. */
function isDeviceAvailable(
  { permissions, dialog, appState }: DeviceState,
  kind: MediaKind,
): boolean {
  if (dialog?.kind === 'incomingCall' || dialog?.kind === 'dialer') {
    return false;
  }
  return kind === 'audio'
    ? permissions.microphone === 'granted'
    : permissions.camera === 'granted' && appState === 'foreground';
}

/** Only a recorder's first time slice plays on its own, so each chunk gets a recorder. */
function recordBlob(
  stream: MediaStream,
  mimeType: string,
  signal: AbortSignal,
  durationMs: number,
): Promise<Blob> {
  const recorder = new MediaRecorder(stream, { mimeType, ...BIT_RATES });
  const stopRecorder = () => recorder.stop();
  recorder.start();
  const timer = setTimeout(stopRecorder, durationMs);
  signal.addEventListener('abort', stopRecorder);
  return new Promise(resolve => {
    recorder.ondataavailable = ({ data }) => {
      clearTimeout(timer);
      signal.removeEventListener('abort', stopRecorder);
      resolve(data);
    };
  });
}

export function createMediaCapture(
  device: SimulatedDevice,
  directory: PrivateDirectory,
  kind: MediaKind,
): MediaCapture {
  const mimeType = `${kind}/webm`;

  async function recordChunks(
    stream: MediaStream,
    options: CaptureOptions,
    signal: AbortSignal,
  ): Promise<void> {
    while (!signal.aborted) {
      const startedAtMs = device.getTimeMs();
      const startMark = performance.now();
      const blob = await recordBlob(
        stream,
        mimeType,
        signal,
        options.chunkDurationMs,
      );
      const durationMs = Math.round(performance.now() - startMark);
      if (blob.size > 0) {
        const path = `${options.directory}/${kind}-${startedAtMs}.webm`;
        await directory.writeFile(path, blob);
        options.onChunk({ path, mimeType, startedAtMs, durationMs });
      }
    }
  }

  return {
    async start(options) {
      if (!isDeviceAvailable(device.getState(), kind)) {
        throw new Error(`The ${kind} device is denied or busy`);
      }
      const { stream, release } = await openCaptureSource(device, kind);
      const controller = new AbortController();
      const stopWatching = device.watchState(
        state => [isDeviceAvailable(state, kind), state.usesRealCamera],
        () => controller.abort(),
      );
      let isStopRequested = false;
      const completion = recordChunks(
        stream,
        options,
        controller.signal,
      ).finally(() => {
        stopWatching();
        stream.getTracks().forEach(track => track.stop());
        release?.();
        if (!isStopRequested) {
          options.onInterrupted();
        }
      });
      return {
        stop() {
          isStopRequested = true;
          controller.abort();
          return completion;
        },
      };
    },
  };
}
