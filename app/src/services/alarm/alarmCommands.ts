import type { Alarm, ResponseRequest } from '@bavn/protocol';
import { alarmsApi } from '../../api/alarmsApi';
import { toRequestFailure } from '../../api/requestFailure';
import { safetyApi, type SignalChange } from '../../api/safetyApi';
import { sendRequest } from '../../api/sendRequest';
import {
  alarmFetched,
  alarmRemoved,
  serverEventReceived,
} from '../../store/actions';
import type { AppThunk } from '../../store/createRuntime';
import { selectOpenAlarmIds } from '../../store/selectors/alarmSelectors';

const { endpoints } = alarmsApi;

/** A fetch may be the first delivery of an alarm, so it is announced and acknowledged like the event. */
function storeAlarm(alarm: Alarm): AppThunk {
  return dispatch => {
    if (alarm.role !== 'sender' && alarm.state === 'active') {
      dispatch(serverEventReceived({ type: 'alarm.new', alarm }));
    } else {
      dispatch(alarmFetched(alarm));
    }
  };
}

/** Stores the alarm that `request` returns. Rejects with its `RequestFailure`. */
export function updateAlarm(
  alarmId: string,
  request: AppThunk<Promise<Alarm>>,
): AppThunk<Promise<void>> {
  return async dispatch => {
    try {
      dispatch(storeAlarm(await dispatch(request)));
    } catch (error) {
      const { code } = toRequestFailure(error);
      if (code === 'alarm_ended') {
        return dispatch(fetchAlarm(alarmId));
      }
      if (code === 'not_found') {
        dispatch(alarmRemoved(alarmId));
      }
      throw error;
    }
  };
}

export function fetchAlarm(alarmId: string): AppThunk<Promise<void>> {
  return updateAlarm(alarmId, sendRequest(endpoints.readAlarm, alarmId));
}

export function respondToAlarm(
  alarmId: string,
  state: ResponseRequest['state'],
): AppThunk<Promise<void>> {
  return updateAlarm(
    alarmId,
    sendRequest(endpoints.putAlarmResponse, { alarmId, state }),
  );
}

/** For either side. A helper passes her own id as `helperId`. */
export function confirmContact(
  alarmId: string,
  helperId: string,
): AppThunk<Promise<void>> {
  return updateAlarm(
    alarmId,
    sendRequest(endpoints.confirmAlarmContact, { alarmId, helperId }),
  );
}

/** No optimistic update: the store changes only with the server's snapshot. */
export function changeSignal(change: SignalChange): AppThunk<Promise<void>> {
  return updateAlarm(
    change.alarmId,
    sendRequest(safetyApi.endpoints.changeSignal, change),
  );
}

function ignoreNotFound(error: unknown): void {
  if (toRequestFailure(error).code !== 'not_found') {
    throw error;
  }
}

export function fetchOpenAlarms(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const list = await dispatch(
      sendRequest(endpoints.listOpenAlarms, undefined),
    );
    list.alarms.forEach(alarm => dispatch(storeAlarm(alarm)));
    // An unlisted alarm has ended, or is newer than the list. Only reading it tells which.
    const unlistedIds = selectOpenAlarmIds(getState()).filter(
      alarmId => !list.alarms.some(({ id }) => id === alarmId),
    );
    await Promise.all(
      unlistedIds.map(id => dispatch(fetchAlarm(id)).catch(ignoreNotFound)),
    );
  };
}
