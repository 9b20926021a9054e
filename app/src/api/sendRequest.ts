import type { AppThunk } from '../store/createRuntime';
import { selectMemberId } from '../store/slices/sessionSlice';
import { createRequestError } from './requestFailure';

interface MutationEndpoint<Argument, Result> {
  initiate(
    argument: Argument,
    options: { track: boolean },
  ): AppThunk<{ unwrap(): Promise<Result> }>;
}

/**
 * Runs a mutation from a service, without a cache entry. Rejects with a `RequestFailure`,
 * also when the member signed out meanwhile, so that her data cannot re-enter the store.
 */
export function sendRequest<Argument, Result>(
  endpoint: MutationEndpoint<Argument, Result>,
  argument: NoInfer<Argument>,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    const memberId = selectMemberId(getState());
    const result = await dispatch(
      endpoint.initiate(argument, { track: false }),
    ).unwrap();
    if (selectMemberId(getState()) !== memberId) {
      throw createRequestError(
        'unauthenticated',
        'Session ended during the request',
      );
    }
    return result;
  };
}

/** For requests that the next resync repeats. Resolves with `undefined` on any failure. */
export function trySendRequest<Argument, Result>(
  endpoint: MutationEndpoint<Argument, Result>,
  argument: NoInfer<Argument>,
): AppThunk<Promise<Result | undefined>> {
  return dispatch =>
    dispatch(sendRequest(endpoint, argument)).catch(() => undefined);
}
