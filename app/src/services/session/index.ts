import type { Unsubscribe } from '../../ports/common';
import type { Runtime } from '../../store/createRuntime';
import { combineUnsubscribes } from '../subscriptions';
import { startMemberSync } from './memberSync';
import { resumeSignIn } from './signIn';
import { startTokenSync } from './tokenSync';

export function startSessionServices(runtime: Runtime): Unsubscribe {
  void runtime.store.dispatch(resumeSignIn());
  return combineUnsubscribes(startTokenSync(runtime), startMemberSync(runtime));
}
