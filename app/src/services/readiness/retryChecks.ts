import { SECOND_MS } from '@bavn/protocol';
import { positionRequested, retryRequested } from '../../store/actions';
import type { AppThunk } from '../../store/createRuntime';

/** A retry that fails changes no state, so its progress is shown for a fixed time. */
const PROGRESS_DURATION_MS = 2 * SECOND_MS;

/** Reconnects and restarts the location watch. */
export function retryChecks(): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(retryRequested());
    dispatch(positionRequested());
    return new Promise(resolve => setTimeout(resolve, PROGRESS_DURATION_MS));
  };
}
