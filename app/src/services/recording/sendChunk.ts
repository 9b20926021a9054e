import {
  CHUNK_DURATION_HEADER,
  CHUNK_START_HEADER,
  type ChunkReceipt,
  chunkReceiptSchema,
  CONCEALED_SEQ_OFFSET,
  errorResponseSchema,
  getChunkUrlPath,
  MAX_CHUNK_DURATION_MS,
  MINUTE_MS,
} from '@bavn/protocol';
import type { Ports } from '../../ports';
import type {
  QueuedChunk,
  UploadTarget,
} from '../../store/slices/uploadsSlice';
import { getChunkSeq } from './sequence';

/** Enough for a video chunk at about 50 kbit/s. */
export const CHUNK_TRANSFER_TIMEOUT_MS = 1.5 * MINUTE_MS;

export interface PendingUpload {
  localId: string;
  isConcealed?: boolean;
  target: UploadTarget;
  chunk: QueuedChunk;
}

type UploadResult =
  | { type: 'stored'; receipt: ChunkReceipt }
  | { type: 'refused' | 'unauthenticated' | 'failed' };

/** Only our API's receipt or error counts: a captive portal or proxy can answer with any status. */
function classifyResponse(
  status: number,
  body: unknown,
  seq: number,
): UploadResult {
  const receipt = chunkReceiptSchema.safeParse(body).data;
  if (status === 200 && receipt?.seq === seq) {
    return { type: 'stored', receipt };
  }
  if (
    status >= 400 &&
    status < 500 &&
    errorResponseSchema.safeParse(body).success
  ) {
    return { type: status === 401 ? 'unauthenticated' : 'refused' };
  }
  return { type: 'failed' };
}

export async function sendChunk(
  { files, network }: Ports,
  token: string,
  { localId, isConcealed, target, chunk }: PendingUpload,
): Promise<UploadResult> {
  const seq =
    getChunkSeq(localId, target.alarmId, chunk.index) +
    (isConcealed ? CONCEALED_SEQ_OFFSET : 0);
  // A clock change during capture distorts the duration, and a 400 would cost the chunk.
  const durationMs = Math.min(
    Math.max(Math.round(chunk.durationMs), 0),
    MAX_CHUNK_DURATION_MS,
  );
  try {
    const { status, body } = await files.upload({
      path: chunk.path,
      url: network.serverUrl + getChunkUrlPath({ id: target.alarmId, seq }),
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': chunk.mimeType,
        [CHUNK_START_HEADER]: new Date(
          chunk.startedAtMs + target.clockOffsetMs,
        ).toISOString(),
        [CHUNK_DURATION_HEADER]: String(durationMs),
      },
      timeoutMs: CHUNK_TRANSFER_TIMEOUT_MS,
    });
    return classifyResponse(status, JSON.parse(body), seq);
  } catch {
    return { type: 'failed' };
  }
}
