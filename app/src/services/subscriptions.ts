import type { Unsubscribe } from '../ports/common';
import type { Runtime } from '../store/createRuntime';
import type { RootState } from '../store/rootReducer';
import { foregroundChanged } from '../store/slices/deviceSlice';

export function combineUnsubscribes(
  ...unsubscribes: Unsubscribe[]
): Unsubscribe {
  return () => unsubscribes.forEach(unsubscribe => unsubscribe());
}

/** `setTimeout` in the form of a subscription. */
export function startTimer(delayMs: number, handler: () => void): Unsubscribe {
  const timer = setTimeout(handler, delayMs);
  return () => clearTimeout(timer);
}

/** `setInterval` in the form of a subscription. */
export function startInterval(
  intervalMs: number,
  handler: () => void,
): Unsubscribe {
  const timer = setInterval(handler, intervalMs);
  return () => clearInterval(timer);
}

/** Calls `handler` each time the app returns to the foreground. */
export function watchForegroundReturn(
  { startListening }: Runtime,
  handler: () => void,
): Unsubscribe {
  return startListening({
    predicate: action => foregroundChanged.match(action) && action.payload,
    effect: () => handler(),
  });
}

/**
 * Runs `effect` now and whenever the selected value changes by `isEqual`. Like a React
 * effect, it may return a cleanup. An error in either is reported, never thrown at the dispatcher.
 */
export function watchState<Value>(
  { store, ports }: Runtime,
  select: (state: RootState) => Value,
  effect: (value: Value) => Unsubscribe | void,
  isEqual: (first: Value, second: Value) => boolean = Object.is,
): Unsubscribe {
  let applied: { value: Value } | undefined;
  let cleanup: Unsubscribe | void;
  let isApplying = false;
  let isStopped = false;

  function runReportingErrors(callback: () => void): void {
    try {
      callback();
    } catch (error) {
      ports.crashReporter.reportError(error);
    }
  }

  function runCleanup(): void {
    const pendingCleanup = cleanup;
    cleanup = undefined;
    runReportingErrors(() => pendingCleanup?.());
  }

  function applyValue(value: Value): void {
    applied = { value };
    runCleanup();
    runReportingErrors(() => (cleanup = effect(value)));
    // A dispatch inside the effect may have stopped this watcher.
    if (isStopped) {
      runCleanup();
    }
  }

  function handleChange(): void {
    // An effect may dispatch; the loop applies the resulting value after it returns.
    if (isApplying) {
      return;
    }
    isApplying = true;
    let value = select(store.getState());
    // Redux still notifies a subscriber that was removed during the current dispatch.
    while (!isStopped && (!applied || !isEqual(value, applied.value))) {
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
  return () => {
    isStopped = true;
    unsubscribe();
    runCleanup();
  };
}
