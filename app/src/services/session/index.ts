import type { Unsubscribe } from '../../ports/common';
import type { Runtime } from '../../store/createRuntime';
import { combineUnsubscribes, watchState } from '../subscriptions';
import { startMemberSync } from './memberSync';
import { resumeSignIn } from './signIn';
import { selectIsTokenMissing, startTokenSync } from './tokenSync';

export function startSessionServices(runtime: Runtime): Unsubscribe {
  return combineUnsubscribes(
    startTokenSync(runtime),
    startMemberSync(runtime),
    // The token is missing only at launch, and a resumed PIN reset needs it.
    watchState(runtime, selectIsTokenMissing, isTokenMissing => {
      if (!isTokenMissing) {
        void runtime.store.dispatch(resumeSignIn());
      }
    }),
  );
}
