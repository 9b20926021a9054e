import type { Unsubscribe } from '../ports/common';
import { resyncRequested, retryRequested } from '../store/actions';
import type { Runtime } from '../store/createRuntime';

export interface BackoffPolicy {
  initialDelayMs: number;
  maxDelayMs: number;
  /** After a reconnect, retries only once the alarm and the newest point have been sent. */
  isLowPriority?: boolean;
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

/** Calls `retry` once: after `delayMs`, or earlier when the network may be back. */
export function scheduleRetry(
  { startListening }: Runtime,
  delayMs: number,
  retry: () => void,
  { isLowPriority }: Pick<BackoffPolicy, 'isLowPriority'> = {},
): Unsubscribe {
  let isPending = true;
  const timer = setTimeout(runRetry, delayMs);
  const stopListening = startListening({
    type: isLowPriority ? resyncRequested.type : retryRequested.type,
    effect: runRetry,
  });
  function cancelRetry(): void {
    isPending = false;
    clearTimeout(timer);
    stopListening();
  }
  function runRetry(): void {
    // A listener that is removed during a dispatch still runs for that action.
    if (isPending) {
      cancelRetry();
      retry();
    }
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
          policy,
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
