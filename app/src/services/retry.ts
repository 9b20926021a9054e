import type { Unsubscribe } from '../ports/common';
import { retryRequested } from '../store/actions';
import type { Runtime } from '../store/createRuntime';

export interface BackoffPolicy {
  initialDelayMs: number;
  maxDelayMs: number;
}

/** Doubles from `failureCount` 1. The jitter of up to 50% spreads out devices that failed together. */
export function getBackoffDelayMs(
  failureCount: number,
  { initialDelayMs, maxDelayMs }: BackoffPolicy,
): number {
  const delayMs = Math.min(
    maxDelayMs,
    initialDelayMs * 2 ** (failureCount - 1),
  );
  return Math.round(delayMs * (1 - Math.random() / 2));
}

/** Calls `retry` once: after `delayMs`, or earlier on `retryRequested`. */
export function scheduleRetry(
  { startListening }: Runtime,
  delayMs: number,
  retry: () => void,
): Unsubscribe {
  const timer = setTimeout(runRetry, delayMs);
  const stopListening = startListening({
    actionCreator: retryRequested,
    effect: runRetry,
  });
  function cancelRetry(): void {
    clearTimeout(timer);
    stopListening();
  }
  function runRetry(): void {
    cancelRetry();
    retry();
  }
  return cancelRetry;
}

/** Runs `operation` now, and again with back-off until it resolves or the caller unsubscribes. */
export function retryUntilResolved(
  runtime: Runtime,
  policy: BackoffPolicy,
  operation: () => Promise<unknown>,
): Unsubscribe {
  let isStopped = false;
  let cancelRetry: Unsubscribe | undefined;

  async function runAttempt(attemptNumber: number): Promise<void> {
    try {
      await operation();
    } catch {
      if (!isStopped) {
        cancelRetry = scheduleRetry(
          runtime,
          getBackoffDelayMs(attemptNumber, policy),
          () => void runAttempt(attemptNumber + 1),
        );
      }
    }
  }

  void runAttempt(1);
  return () => {
    isStopped = true;
    cancelRetry?.();
  };
}
