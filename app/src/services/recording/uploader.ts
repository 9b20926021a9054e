import { MEDIA_KINDS, SECOND_MS } from '@bavn/protocol';
import { createAction } from '@reduxjs/toolkit';
import type { Unsubscribe } from '../../ports/common';
import { retryRequested, sessionEnded } from '../../store/actions';
import type { Runtime } from '../../store/createRuntime';
import type { RootState } from '../../store/rootReducer';
import {
  selectHasPendingUploads,
  selectOwnRecordings,
} from '../../store/selectors/recordingSelectors';
import { selectRevocationReason } from '../../store/slices/sessionSlice';
import { selectIsSosUnsent } from '../../store/slices/sosSlice';
import { selectIsNewestPointPending } from '../../store/slices/trackingSlice';
import { chunkRefused, chunkStored } from '../../store/slices/uploadsSlice';
import { callPort } from '../callPort';
import { getBackoffDelayMs } from '../retry';
import { type Listener, waitUntilState } from '../waitUntilState';
import { type PendingUpload, sendChunk } from './sendChunk';

const UPLOAD_BACKOFF = {
  initialDelayMs: 2 * SECOND_MS,
  maxDelayMs: 30 * SECOND_MS,
};
/** A position that cannot be delivered must not block the queue. */
const POSITION_PRIORITY_TIMEOUT_MS = 3 * SECOND_MS;

const uploaderStarted = createAction('uploads/uploaderStarted');

/** An unsent alarm gets the whole uplink. */
function selectCanUpload(state: RootState): boolean {
  return (
    state.credentials.token !== null &&
    !selectIsSosUnsent(state) &&
    selectHasPendingUploads(state)
  );
}

/** In upload order: all audio before any video, and the newest alarm first. */
function listPendingUploads(state: RootState): PendingUpload[] {
  const uploads = selectOwnRecordings(state).flatMap(
    ({ localId, isConcealed, target, queue }) =>
      target
        ? queue.map(chunk => ({ localId, isConcealed, target, chunk }))
        : [],
  );
  return MEDIA_KINDS.flatMap(kind =>
    uploads.filter(({ chunk }) => chunk.kind === kind),
  );
}

/** Resolves whether the chunk has left the queue. */
async function processUpload(
  { store, ports, flushState }: Runtime,
  token: string,
  upload: PendingUpload,
): Promise<boolean> {
  const { localId, chunk } = upload;
  // The chunk's number must be on disk first, or a restart could reuse it for other bytes.
  await flushState();
  const result = await sendChunk(ports, token, upload);
  if (
    result.type === 'unauthenticated' &&
    token === store.getState().credentials.token
  ) {
    store.dispatch(sessionEnded(selectRevocationReason(store.getState())));
  }
  if (result.type === 'unauthenticated' || result.type === 'failed') {
    return false;
  }
  store.dispatch(
    result.type === 'stored'
      ? chunkStored({ localId, chunk, receipt: result.receipt })
      : chunkRefused({ localId, chunk }),
  );
  await flushState();
  callPort(ports, () => ports.files.remove(chunk.path));
  return true;
}

async function runUploadLoop(
  runtime: Runtime,
  listener: Listener,
): Promise<void> {
  // Skipped until another chunk succeeds, so that one unreadable file blocks no other.
  const failedPaths = new Set<string>();
  let failureCount = 0;

  while (!listener.signal.aborted) {
    await waitUntilState(listener, selectCanUpload);
    await waitUntilState(
      listener,
      state => !selectIsNewestPointPending(state),
      POSITION_PRIORITY_TIMEOUT_MS,
    );

    const { token } = listener.getState().credentials;
    const upload = listPendingUploads(listener.getState()).find(
      ({ chunk }) => !failedPaths.has(chunk.path),
    );
    if (!upload || !token) {
      failedPaths.clear();
      continue;
    }
    if (await processUpload(runtime, token, upload)) {
      failedPaths.clear();
      failureCount = 0;
      continue;
    }

    failedPaths.add(upload.chunk.path);
    failureCount += 1;
    const delayMs = getBackoffDelayMs(failureCount, UPLOAD_BACKOFF);
    const isNetworkRestored = await listener.condition(
      retryRequested.match,
      delayMs,
    );
    if (isNetworkRestored) {
      failedPaths.clear();
    }
  }
}

/** Uploads one chunk at a time, for as long as the app runs. */
export function startUploader(runtime: Runtime): Unsubscribe {
  const stopListening = runtime.startListening({
    actionCreator: uploaderStarted,
    effect: (_action, listener) => runUploadLoop(runtime, listener),
  });
  runtime.store.dispatch(uploaderStarted());
  return () => stopListening({ cancelActive: true });
}
