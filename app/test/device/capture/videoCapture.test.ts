import { AppState } from 'react-native';
import {
  type CameraSession,
  type CameraVideoOutput,
  type Recorder,
  type RecorderSettings,
  type RecordingFinishedReason,
  VisionCamera,
} from 'react-native-vision-camera';
import { videoCapture } from '../../../src/device/capture/videoCapture';
import { createCaptureOptions } from '../support/captureOptions';
import { storedFiles } from '../support/fileSystem';
import { flushPromises } from '../support/platform';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('../support/fileSystem').fileSystem,
);
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {
    createVideoOutput: jest.fn(),
    createCameraSession: jest.fn(),
  } satisfies Partial<typeof VisionCamera>,
}));

const recorder: jest.Mocked<
  Pick<Recorder, 'startRecording' | 'stopRecording'>
> = {
  startRecording: jest.fn(),
  stopRecording: jest.fn(),
};
const cameraSession: Partial<CameraSession> = {
  configure: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
  dispose: jest.fn(),
};
let recorderSettings: RecorderSettings;
const output: Partial<CameraVideoOutput> = {
  setOutputSettings: jest.fn(),
  async createRecorder(settings) {
    recorderSettings = settings;
    return recorder as Partial<Recorder> as Recorder;
  },
};

async function startCapture() {
  const options = createCaptureOptions();
  return { ...options, session: await videoCapture.start(options) };
}

async function finishChunk(
  elapsedMs: number,
  result: RecordingFinishedReason | Error,
  content = 'frames',
) {
  await jest.advanceTimersByTimeAsync(elapsedMs);
  storedFiles.set(recorderSettings.filePath!, content);
  const [onFinished, onError] = recorder.startRecording.mock.lastCall!;
  if (result instanceof Error) {
    onError(result);
  } else {
    onFinished(recorderSettings.filePath!, result);
  }
  await flushPromises();
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  recorder.startRecording.mockResolvedValue();
  recorder.stopRecording.mockResolvedValue();
  jest
    .mocked(VisionCamera.createVideoOutput)
    .mockReturnValue(output as CameraVideoOutput);
  jest
    .mocked(VisionCamera.createCameraSession)
    .mockResolvedValue(cameraSession as CameraSession);
});

test('records H.264 in MP4 without sound', async () => {
  await startCapture();

  expect(VisionCamera.createVideoOutput).toHaveBeenCalledWith(
    expect.objectContaining({ enableAudio: false, fileType: 'mp4' }),
  );
  expect(output.setOutputSettings).toHaveBeenCalledWith({ codec: 'h264' });
});

test('limits a chunk natively, in seconds and bytes', async () => {
  await startCapture();

  expect(recorderSettings).toMatchObject({
    maxDuration: 10,
    maxFileSize: 4_000_000,
  });
});

test('starts the next recorder when a chunk reaches a limit', async () => {
  const startMs = Date.now();
  const { chunks } = await startCapture();

  await finishChunk(7000, 'max-file-size-reached');
  await finishChunk(10_200, 'max-duration-reached');

  expect(chunks).toMatchObject([
    { startedAtMs: startMs, durationMs: 7000 },
    { startedAtMs: startMs + 7000, durationMs: 10_000 },
  ]);
});

test('stop resolves only after the final chunk is delivered', async () => {
  const { session, chunks } = await startCapture();

  const chunkCountAtStop = session.stop().then(() => chunks.length);
  await finishChunk(300, 'stopped');

  expect(await chunkCountAtStop).toBe(1);
});

test('stop also ends a recorder that is still starting', async () => {
  const { session } = await startCapture();
  recorder.startRecording.mockImplementationOnce(
    () => new Promise(resolve => setTimeout(resolve, 500)),
  );
  await finishChunk(10_000, 'max-duration-reached');
  recorder.stopRecording.mockRejectedValueOnce(new Error('Not recording'));

  void session.stop();
  await jest.advanceTimersByTimeAsync(500);

  expect(recorder.stopRecording).toHaveBeenCalledTimes(2);
});

test.each(['stopped' as const, new Error('camera lost')])(
  'keeps the partial chunk and reports an interruption after "%s"',
  async result => {
    const { chunks, onInterrupted } = await startCapture();

    await finishChunk(4000, result);

    expect(chunks).toMatchObject([{ durationMs: 4000 }]);
    expect(onInterrupted).toHaveBeenCalledTimes(1);
  },
);

test('discards an empty file', async () => {
  const { chunks } = await startCapture();

  await finishChunk(10, new Error('no frames'), '');

  expect(chunks).toEqual([]);
});

test('reports an interruption when the recorder never finishes', async () => {
  const { onInterrupted } = await startCapture();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(onInterrupted).toHaveBeenCalledTimes(1);
});

test('rejects and releases the camera when the recorder never starts', async () => {
  recorder.startRecording.mockReturnValue(new Promise(() => undefined));

  const rejection = expect(startCapture()).rejects.toThrow('did not start');
  await jest.advanceTimersByTimeAsync(8000);

  await rejection;
  expect(cameraSession.dispose).toHaveBeenCalled();
});

test('rejects in the background on iOS', async () => {
  AppState.currentState = 'background';

  await expect(startCapture()).rejects.toThrow('background');
});
