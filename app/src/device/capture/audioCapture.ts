import { writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import type {
  CaptureOptions,
  CaptureSession,
  MediaCapture,
} from '../../ports/media';
import { prepareOutputFile } from '../files/privateDirectory';
import { encodeWav } from './encodeWav';
import { openMicrophone } from './microphone';
import { createSampleChunker, type SampleChunk } from './sampleChunker';

const HEALTH_CHECK_INTERVAL_MS = 500;
/** The iOS engine can stop delivering buffers without reporting an error. */
const MAX_CHECKS_WITHOUT_SAMPLES = 6;

async function saveChunk(
  { samples, sampleRateHz, startedAtMs, durationMs }: SampleChunk,
  options: CaptureOptions,
): Promise<void> {
  const path = `${options.directory}/audio-${startedAtMs}.wav`;
  await writeFile(
    await prepareOutputFile(path),
    fromByteArray(encodeWav(samples, sampleRateHz)),
    'base64',
  );
  options.onChunk({ path, mimeType: 'audio/wav', startedAtMs, durationMs });
}

async function startAudioCapture(
  options: CaptureOptions,
): Promise<CaptureSession> {
  let hasFailed = false;
  let isStopRequested = false;
  let checksWithoutSamples = 0;
  let lastSave = Promise.resolve();
  let shutdown: Promise<void> | undefined;

  function markFailed(): void {
    hasFailed = true;
  }

  const chunker = createSampleChunker(options.chunkDurationMs, chunk => {
    lastSave = lastSave.then(() => saveChunk(chunk, options)).catch(markFailed);
  });
  const microphone = await openMicrophone({
    onSamples(samples, sampleRateHz) {
      checksWithoutSamples = 0;
      chunker.append(samples, sampleRateHz, Date.now());
    },
    onFailure: markFailed,
  });

  const healthCheckTimer = setInterval(() => {
    checksWithoutSamples += 1;
    if (hasFailed || checksWithoutSamples >= MAX_CHECKS_WITHOUT_SAMPLES) {
      shutdown = closeCapture().then(() => {
        if (!isStopRequested) {
          options.onInterrupted();
        }
      });
    }
  }, HEALTH_CHECK_INTERVAL_MS);

  async function closeCapture(): Promise<void> {
    clearInterval(healthCheckTimer);
    await microphone.close();
    chunker.flush();
    await lastSave;
  }

  return {
    stop() {
      isStopRequested = true;
      shutdown ??= closeCapture();
      return shutdown;
    },
  };
}

/** One recorder stays open and its samples are split in JS, so chunks have no gaps. */
export const audioCapture: MediaCapture = { start: startAudioCapture };
