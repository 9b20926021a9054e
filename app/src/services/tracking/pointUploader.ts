import {
  MAX_POINTS_PER_REPORT,
  type ReportedPoint,
  SECOND_MS,
} from '@bavn/protocol';
import {
  type RequestFailure,
  toRequestFailure,
} from '../../api/requestFailure';
import type { Unsubscribe } from '../../ports/common';
import type { Runtime } from '../../store/createRuntime';
import type { RootState } from '../../store/rootReducer';
import { selectIsSosUnsent } from '../../store/slices/sosSlice';
import {
  pointsAcknowledged,
  pointsDiscarded,
} from '../../store/slices/trackingSlice';
import { retryUntilResolved } from '../retry';
import { combineUnsubscribes, watchState } from '../subscriptions';
import { createPointTransport, type SendPoints } from './pointTransport';

const UPLOAD_BACKOFF = {
  initialDelayMs: SECOND_MS,
  maxDelayMs: 10 * SECOND_MS,
};

/** Retrying these cannot succeed, and would block the rest of the queue. */
const PERMANENT_FAILURE_CODES: RequestFailure['code'][] = [
  'invalid_request',
  'forbidden',
  'not_found',
];

/** The newest point alone, then the backlog. A batch has one parent, so a refusal affects no other trail. */
function selectNextBatch(state: RootState): ReportedPoint[] {
  const sendablePoints = state.tracking.queue.filter(point =>
    isSendable(state, point),
  );
  if (!state.tracking.isNewestPointSent) {
    return sendablePoints.slice(-1);
  }
  const parentId = sendablePoints.at(-1)?.parentId;
  return sendablePoints
    .filter(point => point.parentId === parentId)
    .slice(-MAX_POINTS_PER_REPORT);
}

/** The server knows an attempt's id only after acknowledging it. */
function isSendable({ sos }: RootState, point: ReportedPoint): boolean {
  return (
    sos.attempt?.alarmId !== null || point.parentId !== sos.attempt.localId
  );
}

function selectCanUpload(state: RootState): boolean {
  return (
    state.credentials.token !== null &&
    !selectIsSosUnsent(state) &&
    state.tracking.queue.some(point => isSendable(state, point))
  );
}

function drainQueue(runtime: Runtime, sendPoints: SendPoints): Unsubscribe {
  const { store } = runtime;
  let isStopped = false;

  async function uploadBatch(points: ReportedPoint[]): Promise<void> {
    try {
      await sendPoints(points);
      store.dispatch(pointsAcknowledged(points));
    } catch (error) {
      if (!PERMANENT_FAILURE_CODES.includes(toRequestFailure(error).code)) {
        throw error;
      }
      store.dispatch(pointsDiscarded(points));
    }
  }

  return combineUnsubscribes(
    retryUntilResolved(runtime, UPLOAD_BACKOFF, async () => {
      while (!isStopped) {
        await uploadBatch(selectNextBatch(store.getState()));
      }
    }),
    () => (isStopped = true),
  );
}

export function startPointUploader(runtime: Runtime): Unsubscribe {
  const sendPoints = createPointTransport(runtime);
  return watchState(
    runtime,
    // Restarting with the connection abandons a request that stalled on the previous network.
    state => (selectCanUpload(state) ? state.connection.status : null),
    status => (status ? drainQueue(runtime, sendPoints) : undefined),
  );
}
