import { createHash } from 'node:crypto';
import {
  type ChunkParams,
  type ChunkReceipt,
  MAX_CHUNK_BYTES,
  MAX_RECORDING_BYTES,
  MAX_RECORDING_CHUNKS,
  type MediaKind,
  RECORDING_RETENTION_MS,
} from '@bavn/protocol';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { clamp } from 'date-fns/clamp';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { sql } from 'kysely';
import { postponeAlarmExpiry } from '../alarms/postponeAlarmExpiry';
import type { ServerContext } from '../context';
import { RequestError } from '../http/RequestError';
import type { Caller } from '../identity/sessions';
import { createStorageKey, removeMedia, writeMediaFile } from './mediaFiles';
import { getSenderAlarm, toStoredChunk } from './readChunks';
import type { RecordingsTable } from './tables';

interface ChunkUpload extends ChunkParams {
  kind: MediaKind;
  mimeType: string;
  startedAt: string | undefined;
  durationMs: number;
  /** The Content-Length header; 0 when it is absent. */
  declaredBytes: number;
  body: AsyncIterable<Buffer>;
}

function assertChunkSize(sizeBytes: number): void {
  if (sizeBytes > MAX_CHUNK_BYTES) {
    throw new RequestError(
      'payload_too_large',
      `A chunk may have at most ${MAX_CHUNK_BYTES} bytes`,
    );
  }
}

function assertUnexpired({ clock }: ServerContext, deleteAt: Date): void {
  if (clock.now() >= deleteAt) {
    throw new RequestError(
      'recording_expired',
      `The recording expired at ${deleteAt.toISOString()}`,
    );
  }
}

/** Streams `body` into a new file, which is removed again on failure. */
async function writeChunkFile(
  context: ServerContext,
  { id, body }: ChunkUpload,
) {
  const storageKey = createStorageKey(id);
  const hash = createHash('sha256');
  let sizeBytes = 0;

  async function* measureBody() {
    for await (const buffer of body) {
      sizeBytes += buffer.length;
      assertChunkSize(sizeBytes);
      hash.update(buffer);
      yield buffer;
    }
    if (sizeBytes === 0) {
      throw new RequestError('invalid_request', 'The request body is empty');
    }
  }

  try {
    await writeMediaFile(context, storageKey, measureBody());
  } catch (error) {
    await removeMedia(context, storageKey);
    throw error;
  }
  return { storageKey, sizeBytes, sha256: hash.digest('hex') };
}

/** Resolves `false` if `row.seq` is already stored, or `row` exceeds the quota. */
async function insertChunkRow(
  { db }: ServerContext,
  row: RecordingsTable,
): Promise<boolean> {
  const { numAffectedRows } = await sql`
    INSERT INTO recordings (
      alarm_id, seq, kind, mime_type, storage_key, size_bytes, sha256,
      started_at, duration_ms, uploaded_at, delete_at
    )
    SELECT
      ${row.alarmId}, ${row.seq}, ${row.kind}, ${row.mimeType}, ${row.storageKey},
      ${row.sizeBytes}, ${row.sha256}, ${row.startedAt}, ${row.durationMs},
      ${row.uploadedAt}, ${row.deleteAt}
    FROM recordings WHERE alarm_id = ${row.alarmId}
    HAVING count(*) < ${MAX_RECORDING_CHUNKS}
      AND coalesce(sum(size_bytes), 0) <= ${MAX_RECORDING_BYTES - row.sizeBytes}
    ON CONFLICT (alarm_id, seq) DO NOTHING
  `.execute(db);
  return numAffectedRows === 1n;
}

/** Returns the stored row: `row`, or an earlier one with the same bytes. */
async function commitChunk(
  context: ServerContext,
  row: RecordingsTable,
): Promise<RecordingsTable> {
  // If the insert throws, it may still have committed, so the file stays until `deleteAt`.
  if (await insertChunkRow(context, row)) {
    return row;
  }
  await removeMedia(context, row.storageKey);
  const storedRow = await context.db
    .selectFrom('recordings')
    .selectAll()
    .where('alarmId', '=', row.alarmId)
    .where('seq', '=', row.seq)
    .executeTakeFirst();
  if (!storedRow) {
    throw new RequestError(
      'recording_quota_exceeded',
      `An alarm may have at most ${MAX_RECORDING_BYTES} bytes in ${MAX_RECORDING_CHUNKS} chunks`,
    );
  }
  if (storedRow.sha256 !== row.sha256) {
    throw new RequestError(
      'chunk_conflict',
      `Chunk ${row.seq} is already stored with other bytes`,
    );
  }
  return storedRow;
}

/** Idempotent. Holds no database connection while the body arrives. */
export async function storeChunk(
  context: ServerContext,
  caller: Caller,
  upload: ChunkUpload,
): Promise<ChunkReceipt> {
  const { id: alarmId, seq, kind, mimeType, durationMs } = upload;
  const alarm = await getSenderAlarm(context, caller, alarmId);
  const deleteAt = addMilliseconds(alarm.startedAt, RECORDING_RETENTION_MS);
  assertUnexpired(context, deleteAt);
  assertChunkSize(upload.declaredBytes);

  const file = await writeChunkFile(context, upload);
  assertUnexpired(context, deleteAt);

  const uploadedAt = context.clock.now();
  // Capture precedes an alarm that was raised offline. A wrong clock must not cost the chunk.
  const startedAt = clamp(
    upload.startedAt ?? subMilliseconds(uploadedAt, durationMs),
    {
      start: subMilliseconds(alarm.startedAt, RECORDING_RETENTION_MS),
      end: uploadedAt,
    },
  );
  const row = await commitChunk(context, {
    ...file,
    alarmId,
    seq,
    kind,
    mimeType,
    startedAt,
    durationMs,
    uploadedAt,
    deleteAt,
  });
  await postponeAlarmExpiry(context, alarmId);
  return { ...toStoredChunk(row), isAlarmActive: alarm.state === 'active' };
}
