import {
  type LocationReport,
  type ReportedPoint,
  SECOND_MS,
} from '@bavn/protocol';
import { locationsApi } from '../../api/locationsApi';
import { toRequestFailure } from '../../api/requestFailure';
import { sendRequest } from '../../api/sendRequest';
import { sessionEnded } from '../../store/actions';
import type { AppThunk, Runtime } from '../../store/createRuntime';
import { selectIsSocketOpen } from '../../store/slices/connectionSlice';
import {
  alarmEndedElsewhere,
  selectIsSessionReplaced,
} from '../../store/slices/sosSlice';
import {
  frameSendRequested,
  locationFrameAnswered,
} from '../realtime/socketActions';
import { combineUnsubscribes, startTimer } from '../subscriptions';

const SOCKET_ACK_TIMEOUT_MS = 4 * SECOND_MS;

/** Resolves with whether the server acknowledged the frame in time. */
function sendBySocket(
  { store, startListening }: Runtime,
  report: LocationReport,
  requestId: number,
): Promise<boolean> {
  return new Promise(resolve => {
    const stopWaiting = combineUnsubscribes(
      startTimer(SOCKET_ACK_TIMEOUT_MS, () => finishRequest(false)),
      startListening({
        actionCreator: locationFrameAnswered,
        effect({ payload }) {
          if (payload.requestId === requestId) {
            finishRequest(payload.isAccepted);
          }
        },
      }),
    );
    function finishRequest(isAccepted: boolean): void {
      stopWaiting();
      resolve(isAccepted);
    }
    store.dispatch(
      frameSendRequested({ type: 'location', requestId, ...report }),
    );
  });
}

/** An upload-only session can read nothing, so it learns from this response that it is over. */
function sendByHttp(report: LocationReport): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isUploadOnly = selectIsSessionReplaced(getState());
    try {
      const receipt = await dispatch(
        sendRequest(locationsApi.endpoints.putLocation, report),
      );
      if (isUploadOnly && !receipt.isAlarmActive) {
        dispatch(alarmEndedElsewhere());
      }
    } catch (error) {
      const isRevoked = toRequestFailure(error).code === 'unauthenticated';
      if (isRevoked && selectIsSessionReplaced(getState())) {
        dispatch(sessionEnded('revoked'));
      }
      throw error;
    }
  };
}

export type SendPoints = (points: ReportedPoint[]) => Promise<void>;

/** The returned function tries the socket, then HTTP, and rejects with a `RequestFailure`. */
export function createPointTransport(runtime: Runtime): SendPoints {
  const { store, ports } = runtime;
  let lastRequestId = 0;
  return async points => {
    // The server dates a point by `sentAt - at`, so each try needs its own `sentAt`.
    const createReport = () => ({
      sentAt: new Date(ports.clock.now()).toISOString(),
      points,
    });
    lastRequestId += 1;
    const isAcknowledged =
      selectIsSocketOpen(store.getState()) &&
      (await sendBySocket(runtime, createReport(), lastRequestId));
    if (!isAcknowledged) {
      await store.dispatch(sendByHttp(createReport()));
    }
  };
}
