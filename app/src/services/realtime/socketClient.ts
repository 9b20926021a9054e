import {
  SECOND_MS,
  type ServerFrame,
  SESSION_REVOKED_CLOSE_CODE,
} from '@bavn/protocol';
import type { Unsubscribe } from '../../ports/common';
import { retryRequested, serverEventReceived } from '../../store/actions';
import type { AppDispatch, Runtime } from '../../store/createRuntime';
import { handleRevokedToken } from '../../store/handleRevokedToken';
import { socketClosed, socketOpened } from '../../store/slices/connectionSlice';
import { getBackoffDelayMs, scheduleRetry } from '../retry';
import { combineUnsubscribes } from '../subscriptions';
import { watchConnectivity } from './connectivity';
import { type Connection, openConnection } from './openConnection';
import { frameSendRequested, locationFrameAnswered } from './socketActions';

const RECONNECT_BACKOFF = {
  initialDelayMs: SECOND_MS,
  maxDelayMs: 15 * SECOND_MS,
};

function dispatchFrame(dispatch: AppDispatch, frame: ServerFrame): void {
  switch (frame.type) {
    case 'pong':
      break;
    case 'resync':
      dispatch(retryRequested());
      break;
    case 'location.ack':
    case 'error':
      dispatch(
        locationFrameAnswered({
          requestId: frame.requestId,
          isAccepted: frame.type === 'location.ack',
        }),
      );
      break;
    default:
      dispatch(serverEventReceived(frame));
  }
}

/** Keeps one socket connected with `token`. */
export function startSocketClient(
  runtime: Runtime,
  token: string,
): Unsubscribe {
  const { dispatch } = runtime.store;
  let connection: Connection | undefined;
  let cancelReconnect: Unsubscribe | undefined;
  let failureCount = 0;

  function connectSocket(): void {
    connection = openConnection(runtime.ports, token, {
      onOpen: () => dispatch(socketOpened()),
      onFrame: handleFrame,
      onLost: handleLoss,
    });
  }

  function handleFrame(frame: ServerFrame): void {
    // Not reset on open: a server that accepts and closes at once must still cause back-off.
    failureCount = 0;
    dispatchFrame(dispatch, frame);
  }

  function handleLoss(closeCode?: number): void {
    if (closeCode === SESSION_REVOKED_CLOSE_CODE) {
      dispatch(handleRevokedToken());
      return;
    }
    failureCount += 1;
    cancelReconnect = scheduleRetry(
      runtime,
      getBackoffDelayMs(failureCount, RECONNECT_BACKOFF),
      connectSocket,
    );
    dispatch(socketClosed());
  }

  function disconnectSocket(): void {
    cancelReconnect?.();
    connection?.close();
    if (runtime.store.getState().connection.status === 'connected') {
      dispatch(socketClosed());
    }
  }

  connectSocket();
  return combineUnsubscribes(
    runtime.startListening({
      actionCreator: frameSendRequested,
      effect: action => connection?.send(action.payload),
    }),
    watchConnectivity(runtime, () => connection?.probe()),
    disconnectSocket,
  );
}
