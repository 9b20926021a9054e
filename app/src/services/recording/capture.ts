import {
  CHUNK_DURATION_MS,
  type MediaKind,
  MINUTE_MS,
  SECOND_MS,
} from '@bavn/protocol';
import type { Unsubscribe } from '../../ports/common';
import type { Runtime } from '../../store/createRuntime';
import type { RootState } from '../../store/rootReducer';
import {
  selectCaptureStatus,
  selectOpenRecording,
} from '../../store/selectors/recordingSelectors';
import {
  callPauseTimedOut,
  captureInterrupted,
  capturePaused,
  captureStarted,
} from '../../store/slices/captureSlice';
import { chunkCaptured } from '../../store/slices/uploadsSlice';
import { retryUntilResolved } from '../retry';
import { combineUnsubscribes, startTimer, watchState } from '../subscriptions';
import { getRecordingDirectory } from './paths';

const RESTART_BACKOFF = {
  initialDelayMs: SECOND_MS,
  maxDelayMs: 5 * SECOND_MS,
};
/** Bounds the disk space and persisted state of a long alarm without a network. Video stops first. */
const MAX_QUEUE_LENGTH: Record<MediaKind, number> = {
  audio: 3000,
  video: 1500,
};
/** An app that is still in the foreground by then has started no call. */
const FOREGROUND_CALL_PAUSE_MS = 5 * SECOND_MS;
/** She may never return to the app after the call. */
const BACKGROUND_CALL_PAUSE_MS = 2 * MINUTE_MS;

function selectCapturedRecordingId(
  state: RootState,
  kind: MediaKind,
): string | null {
  const recording = selectOpenRecording(state);
  const shouldCapture =
    recording &&
    (kind === 'audio' || !recording.isConcealed) &&
    recording.queue.length < MAX_QUEUE_LENGTH[kind] &&
    !state.capture.isPausedForCall &&
    selectCaptureStatus(state, kind) !== 'denied';
  return shouldCapture ? recording.localId : null;
}

/** Resolves when `signal` has stopped the session. Rejects when it cannot start or is interrupted. */
async function runCaptureSession(
  { store, ports }: Runtime,
  kind: MediaKind,
  localId: string,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) {
    return;
  }
  let endSession = () => {};
  const sessionEnd = new Promise<void>(resolve => {
    endSession = resolve;
  });
  signal.addEventListener('abort', endSession);
  try {
    const session = await ports[`${kind}Capture`].start({
      directory: getRecordingDirectory(localId),
      chunkDurationMs: CHUNK_DURATION_MS,
      onChunk: chunk => store.dispatch(chunkCaptured({ localId, kind, chunk })),
      onInterrupted: endSession,
    });
    store.dispatch(captureStarted(kind));
    await sessionEnd;
    if (!signal.aborted) {
      store.dispatch(captureInterrupted(kind));
      throw new Error(`The ${kind} capture was interrupted`);
    }
    await session.stop();
  } finally {
    signal.removeEventListener('abort', endSession);
    store.dispatch(capturePaused(kind));
  }
}

/** Captures `kind` for as long as the SOS attempt runs, independently of the other kind. */
export function startCapture(runtime: Runtime, kind: MediaKind): Unsubscribe {
  let lastSession = Promise.resolve();

  /** The device has one owner, so a session starts after the previous one has released it. */
  function enqueueSession(localId: string, signal: AbortSignal): Promise<void> {
    const runSession = () => runCaptureSession(runtime, kind, localId, signal);
    lastSession = lastSession.then(runSession, runSession);
    return lastSession;
  }

  return watchState(
    runtime,
    state => selectCapturedRecordingId(state, kind),
    localId => {
      if (localId === null) {
        return;
      }
      const controller = new AbortController();
      return combineUnsubscribes(
        retryUntilResolved(runtime, RESTART_BACKOFF, () =>
          enqueueSession(localId, controller.signal),
        ),
        () => controller.abort(),
      );
    },
  );
}

function selectCallPauseTimeoutMs({
  capture,
  device,
}: RootState): number | null {
  if (!capture.isPausedForCall) {
    return null;
  }
  return device.isForeground
    ? FOREGROUND_CALL_PAUSE_MS
    : BACKGROUND_CALL_PAUSE_MS;
}

export function startCallPauseTimeout(runtime: Runtime): Unsubscribe {
  return watchState(runtime, selectCallPauseTimeoutMs, timeoutMs =>
    timeoutMs === null
      ? undefined
      : startTimer(timeoutMs, () =>
          runtime.store.dispatch(callPauseTimedOut()),
        ),
  );
}
