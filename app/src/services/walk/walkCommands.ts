import type { Walk, WalkRequest } from '@bavn/protocol';
import { toRequestFailure } from '../../api/requestFailure';
import { sendRequest } from '../../api/sendRequest';
import { type WalkPinAction, walksApi } from '../../api/walksApi';
import { resyncRequested } from '../../store/actions';
import type { AppThunk } from '../../store/createRuntime';
import { selectWalks } from '../../store/selectors/walkSelectors';
import { walkFetched, walkRemoved } from '../../store/slices/walksSlice';

const { endpoints } = walksApi;

/** Stores the walk that `request` returns. Rejects with its `RequestFailure`. */
function changeWalk(request: AppThunk<Promise<Walk>>): AppThunk<Promise<void>> {
  return async dispatch => {
    try {
      dispatch(walkFetched(await dispatch(request)));
    } catch (error) {
      // The change may have been applied with its response lost, or the stored walk is outdated.
      if (
        ['network', 'walk_active', 'walk_ended'].includes(
          toRequestFailure(error).code,
        )
      ) {
        dispatch(resyncRequested());
      }
      throw error;
    }
  };
}

export function startWalk(request: WalkRequest): AppThunk<Promise<void>> {
  return changeWalk(sendRequest(endpoints.createWalk, request));
}

export function submitWalkPin(
  walkId: string,
  action: WalkPinAction,
  pin: string,
): AppThunk<Promise<void>> {
  return changeWalk(
    sendRequest(endpoints.postWalkPinAction, { walkId, action, pin }),
  );
}

/** Resolves without a stored walk when the member may no longer read it. */
export function fetchWalk(walkId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    try {
      dispatch(
        walkFetched(await dispatch(sendRequest(endpoints.readWalk, walkId))),
      );
    } catch (error) {
      if (toRequestFailure(error).code !== 'not_found') {
        throw error;
      }
      dispatch(walkRemoved(walkId));
    }
  };
}

export function fetchOpenWalks(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { walks } = await dispatch(
      sendRequest(endpoints.listOpenWalks, undefined),
    );
    walks.forEach(walk => dispatch(walkFetched(walk)));
    // An unlisted walk has arrived, is no longer readable, or is newer than the list.
    const unlistedWalks = selectWalks(getState()).filter(
      stored =>
        stored.state !== 'arrived' && !walks.some(({ id }) => id === stored.id),
    );
    await Promise.all(unlistedWalks.map(({ id }) => dispatch(fetchWalk(id))));
  };
}
