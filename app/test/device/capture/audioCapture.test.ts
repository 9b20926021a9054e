import { toByteArray } from 'base64-js';
import {
  type AudioBuffer,
  AudioManager,
  type AudioRecorder,
} from 'react-native-audio-api';
import { WaveFile } from 'wavefile';
import { audioCapture } from '../../../src/device/capture/audioCapture';
import { createCaptureOptions } from '../support/captureOptions';
import { fileSystem, ROOT, storedFiles } from '../support/fileSystem';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('../support/fileSystem').fileSystem,
);
jest.mock('react-native-audio-api', () => ({
  AudioRecorder: jest.fn(() => mockRecorder),
  AudioManager: {
    checkRecordingPermissions: jest.fn(),
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(),
    observeAudioInterruptions: jest.fn(),
    addSystemEventListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
  } satisfies Partial<typeof AudioManager>,
}));

const mockRecorder: jest.Mocked<
  Pick<
    AudioRecorder,
    | 'start'
    | 'stop'
    | 'onError'
    | 'onAudioReady'
    | 'clearOnError'
    | 'clearOnAudioReady'
  >
> = {
  start: jest.fn(),
  stop: jest.fn(),
  onError: jest.fn(),
  onAudioReady: jest.fn(),
  clearOnError: jest.fn(),
  clearOnAudioReady: jest.fn(),
};
const audioManager = jest.mocked(AudioManager);

async function emitAudio(seconds: number, sampleRate = 16_000, level = 0.5) {
  const buffer: Partial<AudioBuffer> = {
    sampleRate,
    getChannelData: () => new Float32Array(sampleRate).fill(level),
  };
  for (let second = 0; second < seconds; second += 1) {
    await jest.advanceTimersByTimeAsync(1000);
    mockRecorder.onAudioReady.mock.lastCall![1]({
      buffer: buffer as AudioBuffer,
      numFrames: sampleRate,
      when: second,
    });
  }
}

async function startCapture() {
  const options = createCaptureOptions();
  return { ...options, session: await audioCapture.start(options) };
}

function readWav(path: string) {
  return new WaveFile(toByteArray(storedFiles.get(`${ROOT}/${path}`)!));
}

beforeEach(() => {
  jest.clearAllMocks();
  mockRecorder.start.mockResolvedValue({ status: 'success' });
  audioManager.checkRecordingPermissions.mockResolvedValue('Granted');
});

test('splits the stream into contiguous chunks and a final partial chunk', async () => {
  const startMs = Date.now();
  const { session, chunks } = await startCapture();

  await emitAudio(23);
  await session.stop();

  expect(chunks).toMatchObject([
    { startedAtMs: startMs, durationMs: 10_000 },
    { startedAtMs: startMs + 10_000, durationMs: 10_000 },
    { startedAtMs: startMs + 20_000, durationMs: 3000 },
  ]);
});

test("writes a WAV file at the buffer's actual sample rate", async () => {
  const { session, chunks } = await startCapture();

  await emitAudio(1, 8000);
  await session.stop();

  const wav = readWav(chunks[0]!.path);
  expect(wav.fmt).toMatchObject({
    audioFormat: 1,
    numChannels: 1,
    sampleRate: 8000,
    byteRate: 16_000,
    bitsPerSample: 16,
  });
  expect([...wav.getSamples()]).toEqual(Array(8000).fill(16_383));
});

test('clamps samples above full scale', async () => {
  const { session, chunks } = await startCapture();

  await emitAudio(1, 8000, 1.5);
  await session.stop();

  expect(readWav(chunks[0]!.path).getSamples()[0]).toBe(32_767);
});

test('keeps haptics and the loudspeaker available on iOS', async () => {
  await startCapture();

  expect(audioManager.setAudioSessionOptions.mock.lastCall![0]).toMatchObject({
    iosCategory: 'playAndRecord',
    iosAllowHaptics: true,
    iosOptions: expect.arrayContaining(['defaultToSpeaker']),
  });
});

test('rejects when the recorder resolves with an error status', async () => {
  mockRecorder.start.mockResolvedValue({ status: 'error', message: 'busy' });

  await expect(startCapture()).rejects.toThrow('busy');
});

test('rejects instead of prompting for an undetermined permission', async () => {
  audioManager.checkRecordingPermissions.mockResolvedValue('Undetermined');

  await expect(startCapture()).rejects.toThrow('Undetermined');
});

test('delivers the partial chunk and reports an interruption when buffers stop', async () => {
  const { chunks, onInterrupted } = await startCapture();
  await emitAudio(4);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(chunks).toMatchObject([{ durationMs: 4000 }]);
  expect(onInterrupted).toHaveBeenCalledTimes(1);
});

test('reports a system interruption', async () => {
  const { onInterrupted } = await startCapture();

  audioManager.addSystemEventListener.mock.lastCall![1]({
    type: 'began',
    shouldResume: false,
  });
  await jest.advanceTimersByTimeAsync(500);

  expect(onInterrupted).toHaveBeenCalledTimes(1);
});

test('reports an interruption when a chunk cannot be written', async () => {
  fileSystem.mkdir.mockRejectedValueOnce(new Error('ENOSPC'));
  const { onInterrupted } = await startCapture();

  await emitAudio(11);

  expect(onInterrupted).toHaveBeenCalledTimes(1);
});

test('reports no interruption after stop', async () => {
  const { session, onInterrupted } = await startCapture();

  await session.stop();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(onInterrupted).not.toHaveBeenCalled();
});
