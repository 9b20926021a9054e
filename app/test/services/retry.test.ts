import fc from 'fast-check';
import { createInMemoryPorts } from '../../../dev/inMemory/createInMemoryPorts';
import {
  getBackoffDelayMs,
  retryUntilResolved,
} from '../../src/services/retry';
import { resyncRequested, retryRequested } from '../../src/store/actions';
import { createRuntime } from '../../src/store/createRuntime';

const POLICY = { initialDelayMs: 1000, maxDelayMs: 8000 };

let runtime;
let operation;

beforeEach(() => {
  runtime = createRuntime(createInMemoryPorts().ports);
  operation = jest.fn().mockRejectedValue(new Error('Offline'));
});

test('the delay stays between half the initial delay and the maximum', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 5000 }), failureCount => {
      const delayMs = getBackoffDelayMs(failureCount, POLICY);

      expect(delayMs).toBeGreaterThanOrEqual(500);
      expect(delayMs).toBeLessThanOrEqual(8000);
    }),
  );
});

test('retries end at the first success', async () => {
  retryUntilResolved(runtime, POLICY, operation);
  operation.mockResolvedValue(undefined);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(operation).toHaveBeenCalledTimes(2);
});

test('retryRequested skips the delay', async () => {
  retryUntilResolved(runtime, POLICY, operation);
  await jest.advanceTimersByTimeAsync(0);

  runtime.store.dispatch(retryRequested());

  expect(operation).toHaveBeenCalledTimes(2);
});

test('a low-priority retry waits for resyncRequested', async () => {
  retryUntilResolved(runtime, { ...POLICY, isLowPriority: true }, operation);
  await jest.advanceTimersByTimeAsync(0);

  runtime.store.dispatch(retryRequested());
  expect(operation).toHaveBeenCalledTimes(1);
  runtime.store.dispatch(resyncRequested());
  expect(operation).toHaveBeenCalledTimes(2);
});

test('unsubscribing during an attempt prevents the next one', async () => {
  const unsubscribe = retryUntilResolved(runtime, POLICY, operation);

  unsubscribe();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(operation).toHaveBeenCalledTimes(1);
});
