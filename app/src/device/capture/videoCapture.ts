import type {
  CaptureOptions,
  CaptureSession,
  MediaCapture,
} from '../../ports/media';
import { openCamera } from './camera';
import { startVideoChunk } from './videoChunk';

async function startVideoCapture(
  options: CaptureOptions,
): Promise<CaptureSession> {
  const camera = await openCamera();
  let isStopRequested = false;
  let recording = await startVideoChunk(camera.output, options).catch(
    async (error: unknown) => {
      await camera.close();
      throw error;
    },
  );

  async function recordUntilEnded(): Promise<void> {
    try {
      while (
        (await recording.completion) === 'limitReached' &&
        !isStopRequested
      ) {
        recording = await startVideoChunk(camera.output, options);
        // stop() may have been called while this recorder was starting.
        if (isStopRequested) {
          recording.stop();
        }
      }
    } finally {
      await camera.close();
    }
  }

  function handleEnd(): void {
    if (!isStopRequested) {
      options.onInterrupted();
    }
  }

  const completion = recordUntilEnded().then(handleEnd, handleEnd);
  return {
    stop() {
      isStopRequested = true;
      recording.stop();
      return completion;
    },
  };
}

/** VisionCamera has no chunk mode, so single-use recorders are chained. */
export const videoCapture: MediaCapture = { start: startVideoCapture };
