import {
  CHUNK_DURATION_HEADER,
  CHUNK_START_HEADER,
  type ErrorCode,
  RECORDING_RETENTION_MS,
  STATUS_BY_ERROR_CODE,
} from '@bavn/protocol';
import { createTimestamp, launchScenario } from './alarmScenario';
import { createFakeCapture, createFakeFileStore } from './fakeMedia';

export function createStoredChunk({
  seq = 1,
  kind = 'audio',
  offsetMs = 0,
  ...overrides
} = {}) {
  return {
    seq,
    kind,
    mimeType: kind === 'audio' ? 'audio/wav' : 'video/mp4',
    startedAt: createTimestamp(offsetMs),
    durationMs: 10_000,
    sizeBytes: 1000,
    sha256: '0'.repeat(64),
    uploadedAt: createTimestamp(),
    deleteAt: createTimestamp(RECORDING_RETENTION_MS),
    ...overrides,
  };
}

export function createAlarmHistory(id: string, overrides = {}) {
  return {
    kind: 'alarm',
    id,
    state: 'resolved_pin',
    startedAt: createTimestamp(),
    endedAt: createTimestamp(60_000),
    resolvedBy: null,
    recordingDeleteAt: createTimestamp(RECORDING_RETENTION_MS),
    alertedCount: 3,
    helperEvents: [],
    trail: [],
    ...overrides,
  };
}

export function createUploadError(code: ErrorCode) {
  return {
    status: STATUS_BY_ERROR_CODE[code],
    body: JSON.stringify({ error: { code, message: code } }),
  };
}

/** A signed-in device that captures, with a chunk server that stores everything unless `intercept` answers or throws. */
export async function launchRecordingScenario(ports = {}) {
  const { files, contents } = createFakeFileStore();
  const audioCapture = createFakeCapture(contents, 'audio/wav');
  const videoCapture = createFakeCapture(contents, 'video/mp4');
  const chunkServer = { chunks: [], isAlarmActive: true, intercept: jest.fn() };

  files.upload = async ({ path, url, headers }) => {
    const seq = Number(url.split('/').at(-1));
    const response = await chunkServer.intercept({ seq, url, headers });
    if (response) {
      return response;
    }
    const chunk = createStoredChunk({
      seq,
      kind: headers['content-type'].split('/')[0],
      startedAt: headers[CHUNK_START_HEADER],
      durationMs: Number(headers[CHUNK_DURATION_HEADER]),
      sha256: await files.computeSha256(path),
    });
    chunkServer.chunks.push({ ...chunk, url, text: contents.get(path) });
    return {
      status: 200,
      body: JSON.stringify({
        ...chunk,
        isAlarmActive: chunkServer.isAlarmActive,
      }),
    };
  };
  files.download = async ({ path, url }) => {
    contents.set(
      path,
      chunkServer.chunks.find(chunk => chunk.url === url).text,
    );
    return { status: 200 };
  };

  const scenario = await launchScenario({
    ports: { files, audioCapture, videoCapture, ...ports },
  });
  return {
    ...scenario,
    files,
    contents,
    audioCapture,
    videoCapture,
    chunkServer,
    getRecording: () =>
      Object.values(scenario.getState().uploads.recordings)[0],
    getStoredSeqs: () => chunkServer.chunks.map(({ seq }) => seq),
    failUploads: () =>
      chunkServer.intercept.mockRejectedValue(
        new Error('Network request failed'),
      ),
    restoreUploads() {
      chunkServer.intercept.mockReset();
      scenario.restoreNetwork();
    },
  };
}
