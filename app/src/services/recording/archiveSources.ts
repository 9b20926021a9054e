import { getChunkUrlPath, type StoredChunk } from '@bavn/protocol';
import { historyApi } from '../../api/historyApi';
import { recordingsApi } from '../../api/recordingsApi';
import { createRequestError } from '../../api/requestFailure';
import { sendRequest } from '../../api/sendRequest';
import type { FileStore, FileTransferRequest } from '../../ports/files';
import type { AppThunk } from '../../store/createRuntime';
import {
  selectAlarmRecordings,
  selectUnsentTrail,
} from '../../store/selectors/recordingSelectors';
import type { LocalRecording } from '../../store/slices/uploadsSlice';
import {
  type ArchiveContents,
  type ArchivedChunk,
  getChunkFileName,
} from './archiveFormat';
import { CHUNK_TRANSFER_TIMEOUT_MS } from './sendChunk';
import { getChunkSeq } from './sequence';

const MAX_DOWNLOAD_ATTEMPTS = 3;

export interface Staging {
  directory: string;
  /** Throws once the member has cancelled. */
  reportProgress: (fraction: number) => void;
}

async function copyQueuedChunks(
  files: FileStore,
  { localId, target, queue }: LocalRecording,
  directory: string,
): Promise<ArchivedChunk[]> {
  const chunks: ArchivedChunk[] = [];
  for (const {
    index,
    kind,
    mimeType,
    path,
    startedAtMs,
    durationMs,
  } of queue) {
    const seq = getChunkSeq(localId, target?.alarmId ?? localId, index);
    const startedAt = new Date(
      startedAtMs + (target?.clockOffsetMs ?? 0),
    ).toISOString();
    const name = getChunkFileName({ seq, kind, mimeType, startedAt });
    try {
      await files.copy(path, `${directory}/${name}`);
    } catch (error) {
      // The uploader removes a file once the server has it; that chunk is downloaded instead.
      if (await isFilePresent(files, path)) {
        throw error;
      }
      continue;
    }
    const sha256 = await files.computeSha256(`${directory}/${name}`);
    chunks.push({
      name,
      sha256,
      seq,
      kind,
      startedAt,
      durationMs,
      uploadedAt: null,
    });
  }
  return chunks;
}

async function isFilePresent(files: FileStore, path: string): Promise<boolean> {
  const separatorIndex = path.lastIndexOf('/');
  const names = await files.listFiles(path.slice(0, separatorIndex));
  return names.includes(path.slice(separatorIndex + 1));
}

/** The digest also exposes an error page or a truncated response. */
async function downloadVerified(
  files: FileStore,
  request: FileTransferRequest,
  sha256: string,
): Promise<void> {
  for (let attempt = 1; attempt <= MAX_DOWNLOAD_ATTEMPTS; attempt += 1) {
    const response = await files.download(request).catch(() => null);
    if (
      response?.status === 200 &&
      (await files.computeSha256(request.path)) === sha256
    ) {
      return;
    }
  }
  throw createRequestError(
    'network',
    `A chunk download failed ${MAX_DOWNLOAD_ATTEMPTS} times`,
  );
}

function downloadChunk(
  alarmId: string,
  chunk: StoredChunk,
  directory: string,
): AppThunk<Promise<ArchivedChunk>> {
  return async (_dispatch, getState, { ports }) => {
    const { sha256, seq, kind, startedAt, durationMs, uploadedAt } = chunk;
    const name = getChunkFileName(chunk);
    const request = {
      path: `${directory}/${name}`,
      url: ports.network.serverUrl + getChunkUrlPath({ id: alarmId, seq }),
      headers: { authorization: `Bearer ${getState().credentials.token}` },
      timeoutMs: CHUNK_TRANSFER_TIMEOUT_MS,
    };
    await downloadVerified(ports.files, request, sha256);
    return { name, sha256, seq, kind, startedAt, durationMs, uploadedAt };
  };
}

/** Stages the chunks of an ended alarm: those on the server and those still queued here. */
export function stageAlarm(
  alarmId: string,
  { directory, reportProgress }: Staging,
): AppThunk<Promise<ArchiveContents>> {
  return async (dispatch, getState, { ports }) => {
    // The queue is read before the server's list, so a chunk that is uploaded meanwhile is in one of them.
    const chunks: ArchivedChunk[] = [];
    for (const recording of selectAlarmRecordings(getState(), alarmId)) {
      chunks.push(
        ...(await copyQueuedChunks(ports.files, recording, directory)),
      );
    }
    const { trail, ...alarm } = await dispatch(
      historyApi.endpoints.getAlarmHistory.initiate(alarmId, {
        subscribe: false,
        forceRefetch: true,
      }),
    ).unwrap();
    const storedChunks = await dispatch(
      sendRequest(recordingsApi.endpoints.fetchChunks, alarmId),
    );

    const copiedSeqs = new Set(chunks.map(({ seq }) => seq));
    const remoteChunks = storedChunks.filter(({ seq }) => !copiedSeqs.has(seq));
    for (const [index, chunk] of remoteChunks.entries()) {
      reportProgress(index / remoteChunks.length);
      chunks.push(await dispatch(downloadChunk(alarmId, chunk, directory)));
    }
    return { alarm, trail, chunks };
  };
}

/** Stages a recording whose alarm never reached the server. It needs no network. */
export function stageUnsentRecording(
  recording: LocalRecording,
  { directory }: Staging,
): AppThunk<Promise<ArchiveContents>> {
  return async (_dispatch, getState, { ports }) => ({
    alarm: {
      id: recording.localId,
      startedAt: new Date(recording.startedAtMs).toISOString(),
      state: 'not_sent',
    },
    trail: selectUnsentTrail(getState(), recording.localId),
    chunks: await copyQueuedChunks(ports.files, recording, directory),
  });
}
