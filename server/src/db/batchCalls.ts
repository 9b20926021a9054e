import { setTimeout as sleep } from 'node:timers/promises';
import DataLoader from 'dataloader';
import pg from 'pg';

const MAX_BATCH_SIZE = 500;
/** Lets the next batch fill while calls are concurrent. A lone call never waits for it. */
const MIN_BATCH_INTERVAL_MS = 20;
/** A batch that waits for a lock or a dead connection delays the next by at most this. */
const MAX_BATCH_INTERVAL_MS = 250;
/** SQLSTATE classes that one item can cause: data exception and constraint violation. */
const ITEM_ERROR_PATTERN = /^(22|23)/;

type RunBatch<Item, Result> = (items: readonly Item[]) => Promise<Result>;

function isItemError(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    ITEM_ERROR_PATTERN.test(error.code ?? '')
  );
}

/** Retries the items separately if PostgreSQL refuses the batch, so that one cannot fail the others. */
async function runWithIsolation<Item, Result>(
  runBatch: RunBatch<Item, Result>,
  items: readonly Item[],
): Promise<(Result | Error)[]> {
  try {
    const result = await runBatch(items);
    return items.map(() => result);
  } catch (error) {
    if (items.length === 1 || !isItemError(error)) {
      throw error;
    }
    return Promise.all(
      items.map(item => runBatch([item]).catch((reason: Error) => reason)),
    );
  }
}

function createLoader<Item, Result>(runBatch: RunBatch<Item, Result>) {
  let queue: Promise<unknown> = Promise.resolve();
  let interval: Promise<unknown> | undefined;
  return new DataLoader<Item, Result>(
    items => {
      const results = runWithIsolation(runBatch, items);
      const minInterval = items.length > 1 && sleep(MIN_BATCH_INTERVAL_MS);
      interval = Promise.race([
        Promise.allSettled([results, minInterval]),
        sleep(MAX_BATCH_INTERVAL_MS, undefined, { ref: false }),
      ]);
      return results;
    },
    {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn(dispatchBatch) {
        queue = queue.then(() => {
          dispatchBatch();
          return interval;
        });
      },
    },
  );
}

/**
 * Group commit: the calls with the same `scope` that arrive while a batch runs form the
 * next batch. Each resolves with the result of its batch. `runBatch` must be idempotent.
 */
export function batchCalls<Scope extends object, Item, Result>(
  runBatch: (scope: Scope, items: readonly Item[]) => Promise<Result>,
): (scope: Scope, item: Item) => Promise<Result> {
  const loadersByScope = new WeakMap<Scope, DataLoader<Item, Result>>();
  return (scope, item) => {
    const loader =
      loadersByScope.get(scope) ??
      createLoader<Item, Result>(items => runBatch(scope, items));
    loadersByScope.set(scope, loader);
    return loader.load(item);
  };
}
