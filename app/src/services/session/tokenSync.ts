import { SECOND_MS } from '@bavn/protocol';
import type { Unsubscribe } from '../../ports/common';
import { sessionEnded } from '../../store/actions';
import type { Runtime } from '../../store/createRuntime';
import { tokenLoaded } from '../../store/slices/credentialsSlice';
import { combineUnsubscribes, watchState } from '../subscriptions';

const KEYCHAIN_RETRY_DELAY_MS = SECOND_MS;

/** Repeats `operation` until it resolves or is cancelled. Only the first failure is reported. */
function retryKeychainOperation(
  { ports }: Runtime,
  operation: (signal: AbortSignal) => Promise<void>,
): Unsubscribe {
  const controller = new AbortController();
  function runAttempt(attemptIndex: number): void {
    if (controller.signal.aborted) {
      return;
    }
    operation(controller.signal).catch((error: unknown) => {
      if (attemptIndex === 0) {
        ports.crashReporter.reportError(error);
      }
      setTimeout(() => runAttempt(attemptIndex + 1), KEYCHAIN_RETRY_DELAY_MS);
    });
  }
  runAttempt(0);
  return () => controller.abort();
}

/** Keeps the keychain and the credentials slice equal. */
export function startTokenSync(runtime: Runtime): Unsubscribe {
  const { store, ports } = runtime;
  let loadedToken: string | null = null;

  async function loadToken(signal: AbortSignal): Promise<void> {
    loadedToken = await ports.tokenStore.readToken();
    if (!signal.aborted) {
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
          ? retryKeychainOperation(runtime, () => ports.tokenStore.clearToken())
          : undefined,
    ),
    watchState(
      runtime,
      state => state.session.member !== null && !state.credentials.token,
      isTokenMissing =>
        isTokenMissing ? retryKeychainOperation(runtime, loadToken) : undefined,
    ),
    watchState(
      runtime,
      state => state.credentials.token,
      token =>
        token && token !== loadedToken
          ? retryKeychainOperation(runtime, () =>
              ports.tokenStore.writeToken(token),
            )
          : undefined,
    ),
  );
}
