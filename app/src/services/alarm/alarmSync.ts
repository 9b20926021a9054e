import { SECOND_MS } from '@bavn/protocol';
import { alarmsApi } from '../../api/alarmsApi';
import { trySendRequest } from '../../api/sendRequest';
import type { Unsubscribe } from '../../ports/common';
import { serverEventReceived } from '../../store/actions';
import type { Runtime } from '../../store/createRuntime';
import type { RootState } from '../../store/rootReducer';
import { selectOpenAlarmIds } from '../../store/selectors/alarmSelectors';
import { selectIsSocketOpen } from '../../store/slices/connectionSlice';
import { pointsAcknowledged } from '../../store/slices/trackingSlice';
import { fetchOnResync } from '../realtime/fetchOnResync';
import { frameSendRequested } from '../realtime/socketActions';
import {
  combineUnsubscribes,
  startInterval,
  watchState,
} from '../subscriptions';
import { fetchAlarm, fetchOpenAlarms } from './alarmCommands';

const MIN_REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/** Tells the sender that this device has the alarm. Each resync repeats a receipt that may be lost. */
function startAlarmReceipts({ store, startListening }: Runtime): Unsubscribe {
  const confirmedAlarmIds = new Set<string>();
  return startListening({
    actionCreator: serverEventReceived,
    async effect({ payload: event }, { dispatch }) {
      if (event.type !== 'alarm.new' || confirmedAlarmIds.has(event.alarm.id)) {
        return;
      }
      const alarmId = event.alarm.id;
      if (selectIsSocketOpen(store.getState())) {
        dispatch(frameSendRequested({ type: 'alarm.ack', alarmId }));
        return;
      }
      const receipt = await dispatch(
        trySendRequest(alarmsApi.endpoints.putAlarmReceipt, alarmId),
      );
      if (receipt !== undefined) {
        confirmedAlarmIds.add(alarmId);
      }
    },
  });
}

/** `alarm.ended` does not name the helper of a safe contact; the alarm does. */
function selectResultIdWithoutHelper({
  sos: { result },
}: RootState): string | null {
  return result?.state === 'resolved_contact' && !result.helper
    ? result.alarmId
    : null;
}

/** Ignores a failure, since each caller repeats the fetch. */
function refreshOpenAlarms({ store }: Runtime): void {
  store.dispatch(fetchOpenAlarms()).catch(() => undefined);
}

/** A server that loses the result of a commit publishes no event, and no socket closes. */
function startPeriodicRefresh(runtime: Runtime): Unsubscribe {
  // The jitter spreads out the recipients of one alarm.
  const intervalMs = MIN_REFRESH_INTERVAL_MS * (1 + Math.random());
  return startInterval(intervalMs, () => refreshOpenAlarms(runtime));
}

export function startAlarmSync(runtime: Runtime): Unsubscribe {
  return combineUnsubscribes(
    startAlarmReceipts(runtime),
    watchState(runtime, selectResultIdWithoutHelper, alarmId => {
      if (alarmId) {
        // After a failure the result is shown without the name.
        runtime.store.dispatch(fetchAlarm(alarmId)).catch(() => undefined);
      }
    }),
    // A duress PIN also resets the helpers' pairings.
    fetchOnResync(
      runtime,
      fetchOpenAlarms(),
      ({ type }) => type === 'alarm.duress',
    ),
    watchState(
      runtime,
      state =>
        selectIsSocketOpen(state) && selectOpenAlarmIds(state).length > 0,
      shouldRefresh =>
        shouldRefresh ? startPeriodicRefresh(runtime) : undefined,
    ),
    // A new position may match a running alarm, and without a socket no event reports that.
    runtime.startListening({
      predicate: (action, state) =>
        pointsAcknowledged.match(action) &&
        !selectIsSocketOpen(state) &&
        selectOpenAlarmIds(state).length === 0,
      effect: () => refreshOpenAlarms(runtime),
    }),
  );
}
