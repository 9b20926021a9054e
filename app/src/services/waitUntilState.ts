import type { ListenerEffectAPI } from '@reduxjs/toolkit';
import type { AppDispatch } from '../store/createRuntime';
import type { RootState } from '../store/rootReducer';

export type Listener = ListenerEffectAPI<RootState, AppDispatch>;

/** Unlike `listener.condition`, it resolves at once when `predicate` already holds. */
export async function waitUntilState(
  listener: Listener,
  predicate: (state: RootState) => boolean,
  timeoutMs?: number,
): Promise<void> {
  if (!predicate(listener.getState())) {
    await listener.condition((_action, state) => predicate(state), timeoutMs);
  }
}
