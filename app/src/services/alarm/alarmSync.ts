import { alarmsApi } from '../../api/alarmsApi';
import { trySendRequest } from '../../api/sendRequest';
import type { Unsubscribe } from '../../ports/common';
import { resyncRequested, serverEventReceived } from '../../store/actions';
import { selectOpenAlarmIds } from '../../store/alarmSelectors';
import type { Runtime } from '../../store/createRuntime';
import { selectIsSocketOpen } from '../../store/slices/connectionSlice';
import { pointsAcknowledged } from '../../store/slices/trackingSlice';
import { frameSendRequested } from '../realtime/socketActions';
import { combineUnsubscribes } from '../subscriptions';
import { fetchOpenAlarms } from './alarmCommands';

/** Tells the sender that this device has the alarm. Each resync repeats a receipt that may be lost. */
function startAlarmReceipts({ startListening }: Runtime): Unsubscribe {
  const confirmedAlarmIds = new Set<string>();
  return startListening({
    actionCreator: serverEventReceived,
    async effect({ payload: event }, { dispatch, getState }) {
      if (event.type !== 'alarm.new' || confirmedAlarmIds.has(event.alarm.id)) {
        return;
      }
      const alarmId = event.alarm.id;
      if (selectIsSocketOpen(getState())) {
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

export function startAlarmSync(runtime: Runtime): Unsubscribe {
  return combineUnsubscribes(
    startAlarmReceipts(runtime),
    runtime.startListening({
      actionCreator: resyncRequested,
      effect: (_action, { dispatch }) => dispatch(fetchOpenAlarms()),
    }),
    // A new position may match a running alarm, and without a socket no event reports that.
    runtime.startListening({
      predicate: (action, state) =>
        pointsAcknowledged.match(action) &&
        !selectIsSocketOpen(state) &&
        selectOpenAlarmIds(state).length === 0,
      effect: (_action, { dispatch }) => dispatch(fetchOpenAlarms()),
    }),
  );
}
