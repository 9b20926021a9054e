import type { ChunkParams, StoredChunk } from '@bavn/protocol';
import type { ServerContext } from '../context';
import { RequestError } from '../http/RequestError';
import type { Caller } from '../identity/sessions';
import type { RecordingsTable } from './tables';

export function toStoredChunk(row: RecordingsTable): StoredChunk {
  return {
    seq: row.seq,
    kind: row.kind,
    mimeType: row.mimeType,
    startedAt: row.startedAt.toISOString(),
    durationMs: row.durationMs,
    sizeBytes: row.sizeBytes,
    sha256: row.sha256,
    uploadedAt: row.uploadedAt.toISOString(),
    deleteAt: row.deleteAt.toISOString(),
  };
}

/** @throws `not_found` unless `caller` is the sender. An upload-only session must have raised the alarm itself. */
export async function getSenderAlarm(
  { db }: ServerContext,
  caller: Caller,
  alarmId: string,
) {
  return db
    .selectFrom('alarms')
    .select(['state', 'startedAt'])
    .where('id', '=', alarmId)
    .where('senderKey', '=', caller.memberKey)
    .$if(caller.isUploadOnly, query =>
      query.where('sessionId', '=', caller.sessionId),
    )
    .executeTakeFirstOrThrow(
      () => new RequestError('not_found', `The caller has no alarm ${alarmId}`),
    );
}

function selectUnexpiredChunks({ db, clock }: ServerContext, alarmId: string) {
  return db
    .selectFrom('senderRecordings')
    .selectAll()
    .where('alarmId', '=', alarmId)
    .where('deleteAt', '>', clock.now());
}

export async function listChunks(
  context: ServerContext,
  caller: Caller,
  alarmId: string,
): Promise<StoredChunk[]> {
  await getSenderAlarm(context, caller, alarmId);
  const rows = await selectUnexpiredChunks(context, alarmId)
    .orderBy('seq')
    .execute();
  return rows.map(toStoredChunk);
}

export async function getChunk(
  context: ServerContext,
  caller: Caller,
  { id, seq }: ChunkParams,
): Promise<RecordingsTable> {
  await getSenderAlarm(context, caller, id);
  return selectUnexpiredChunks(context, id)
    .where('seq', '=', seq)
    .executeTakeFirstOrThrow(
      () => new RequestError('not_found', `Alarm ${id} has no chunk ${seq}`),
    );
}
