import type { Unsubscribe } from '../ports/common';
import type { Runtime } from '../store/createRuntime';
import type { RootState } from '../store/rootReducer';

export function combineUnsubscribes(
  ...unsubscribes: Unsubscribe[]
): Unsubscribe {
  return () => unsubscribes.forEach(unsubscribe => unsubscribe());
}

/**
 * Runs `effect` now and whenever the selected value changes identity. Like a React
 * effect, it may return a cleanup. An error in it is reported, never thrown at the dispatcher.
 */
export function watchState<Value>(
  { store, ports }: Runtime,
  select: (state: RootState) => Value,
  effect: (value: Value) => Unsubscribe | void,
): Unsubscribe {
  let applied: { value: Value; cleanup?: Unsubscribe | void } | undefined;
  let isApplying = false;

  function applyValue(value: Value): void {
    const previous = applied;
    applied = { value };
    try {
      previous?.cleanup?.();
      applied.cleanup = effect(value);
    } catch (error) {
      ports.crashReporter.reportError(error);
    }
  }

  function handleChange(): void {
    // An effect may dispatch; the loop applies the resulting value after it returns.
    if (isApplying) {
      return;
    }
    isApplying = true;
    let value = select(store.getState());
    while (!applied || !Object.is(value, applied.value)) {
      const stateBefore = store.getState();
      applyValue(value);
      if (store.getState() !== stateBefore) {
        value = select(store.getState());
      }
    }
    isApplying = false;
  }

  const unsubscribe = store.subscribe(handleChange);
  handleChange();
  return combineUnsubscribes(unsubscribe, () => applied?.cleanup?.());
}
