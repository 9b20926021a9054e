import { safetyApi, type SignalChange } from '../../api/safetyApi';
import { sendRequest } from '../../api/sendRequest';
import type { AppThunk } from '../../store/createRuntime';
import { updateAlarm } from './alarmCommands';

/** No optimistic update: the store changes only with the server's snapshot. */
export function changeSignal(change: SignalChange): AppThunk<Promise<void>> {
  return updateAlarm(
    change.alarmId,
    sendRequest(safetyApi.endpoints.changeSignal, change),
  );
}
