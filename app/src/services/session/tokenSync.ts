import { SECOND_MS } from '@bavn/protocol';
import type { Unsubscribe } from '../../ports/common';
import { sessionEnded } from '../../store/actions';
import type { Runtime } from '../../store/createRuntime';
import type { RootState } from '../../store/rootReducer';
import { tokenLoaded } from '../../store/slices/credentialsSlice';
import { retryUntilResolved } from '../retry';
import { combineUnsubscribes, watchState } from '../subscriptions';

const KEYCHAIN_BACKOFF = { initialDelayMs: 250, maxDelayMs: 2 * SECOND_MS };

export function selectIsTokenMissing({
  session,
  credentials,
}: RootState): boolean {
  return session.member !== null && credentials.token === null;
}

/** Keeps the keychain and the credentials slice equal. */
export function startTokenSync(runtime: Runtime): Unsubscribe {
  const { store, ports } = runtime;
  let loadedToken: string | null = null;

  const retryOperation = (operation: () => Promise<void>) =>
    retryUntilResolved(runtime, KEYCHAIN_BACKOFF, operation);

  async function loadToken(): Promise<void> {
    loadedToken = await ports.tokenStore.readToken();
    if (selectIsTokenMissing(store.getState())) {
      store.dispatch(
        loadedToken ? tokenLoaded(loadedToken) : sessionEnded('revoked'),
      );
    }
  }

  return combineUnsubscribes(
    // This also runs on a fresh install: the iOS keychain outlives an uninstall.
    watchState(
      runtime,
      state => state.session.member === null,
      isSignedOut =>
        isSignedOut
          ? retryOperation(() => ports.tokenStore.clearToken())
          : undefined,
    ),
    watchState(runtime, selectIsTokenMissing, isTokenMissing =>
      isTokenMissing ? retryOperation(loadToken) : undefined,
    ),
    watchState(
      runtime,
      state => state.credentials.token,
      token =>
        token && token !== loadedToken
          ? retryOperation(() => ports.tokenStore.writeToken(token))
          : undefined,
    ),
  );
}
