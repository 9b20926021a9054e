import { MINUTE_MS, RECORDING_RETENTION_MS } from '@bavn/protocol';
import type { Unsubscribe } from '../../ports/common';
import { sessionEnded } from '../../store/actions';
import type { Runtime } from '../../store/createRuntime';
import { selectOwnRecordings } from '../../store/selectors/recordingSelectors';
import { selectServerOffsetMs } from '../../store/slices/serverClockSlice';
import {
  type LocalRecording,
  recordingPurged,
} from '../../store/slices/uploadsSlice';
import { callPort } from '../callPort';
import {
  combineUnsubscribes,
  startInterval,
  watchState,
} from '../subscriptions';
import {
  ARCHIVES_DIRECTORY,
  getRecordingDirectory,
  RECORDINGS_DIRECTORY,
} from './paths';

const PURGE_INTERVAL_MS = MINUTE_MS;

function isExpired(
  { store, ports }: Runtime,
  { target, startedAtMs }: LocalRecording,
): boolean {
  const deviceTimeMs = ports.clock.now();
  return target
    ? deviceTimeMs + selectServerOffsetMs(store.getState()) >= target.deleteAtMs
    : deviceTimeMs >= startedAtMs + RECORDING_RETENTION_MS;
}

async function removeOrphanedDirectories({
  store,
  ports,
}: Runtime): Promise<void> {
  for (const localId of await ports.files.listFiles(RECORDINGS_DIRECTORY)) {
    if (!store.getState().uploads.recordings[localId]) {
      await ports.files.remove(getRecordingDirectory(localId));
    }
  }
}

/** Removes media from the device at the retention deadline, and when its owner's account is deleted. */
export function startPurge(runtime: Runtime): Unsubscribe {
  const { store, ports } = runtime;

  function purgeRecordings(recordings: LocalRecording[]): void {
    recordings.forEach(({ localId }) =>
      store.dispatch(recordingPurged(localId)),
    );
    callPort(ports, () => removeOrphanedDirectories(runtime));
  }
  function purgeExpiredRecordings(): void {
    const recordings = Object.values(store.getState().uploads.recordings);
    purgeRecordings(
      recordings.filter(recording => isExpired(runtime, recording)),
    );
  }
  function removeArchives(): void {
    callPort(ports, () => ports.files.remove(ARCHIVES_DIRECTORY));
  }

  purgeExpiredRecordings();
  removeArchives();
  return combineUnsubscribes(
    watchState(
      runtime,
      state => Object.keys(state.uploads.recordings).length > 0,
      hasRecordings =>
        hasRecordings
          ? startInterval(PURGE_INTERVAL_MS, purgeExpiredRecordings)
          : undefined,
    ),
    runtime.startListening({
      actionCreator: sessionEnded,
      effect({ payload: reason }, { getOriginalState }) {
        removeArchives();
        if (reason === 'deleted') {
          purgeRecordings(selectOwnRecordings(getOriginalState()));
        }
      },
    }),
  );
}
