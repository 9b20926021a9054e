import { EMERGENCY_NUMBER } from '@bavn/protocol';
import { emergencyCallStarted } from '../store/actions';
import type { AppThunk } from '../store/createRuntime';
import { dialerFailed } from '../store/slices/deviceSlice';

export function dialEmergencyNumber(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports }) => {
    dispatch(emergencyCallStarted());
    try {
      await ports.externalApps.openDialer(EMERGENCY_NUMBER);
    } catch {
      dispatch(dialerFailed());
    }
  };
}
