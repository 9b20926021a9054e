import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { batchCalls } from '../../src/db/batchCalls';
import type { Database } from '../../src/db/database';
import { startTestServer } from '../support/testServer';

const { db } = (await startTestServer()).context;

const listBatch = batchCalls(
  async (_scope: object, items: readonly number[]) => items,
);

test('concurrent calls share one batch', async () => {
  const batches = await Promise.all([listBatch(db, 1), listBatch(db, 2)]);

  expect(batches).toEqual([
    [1, 2],
    [1, 2],
  ]);
});

test('calls with different scopes do not share a batch', async () => {
  const batches = await Promise.all([listBatch({}, 1), listBatch({}, 2)]);

  expect(batches).toEqual([[1], [2]]);
});

test('an item that PostgreSQL refuses fails only its own call', async () => {
  const divideTen = batchCalls(
    async (db: Database, divisors: readonly number[]) => {
      const { rows } =
        await sql`SELECT 10 / unnest(${divisors}::integer[]) AS quotient`.execute(
          db,
        );
      return rows;
    },
  );

  const outcomes = await Promise.allSettled([
    divideTen(db, 0),
    divideTen(db, 5),
  ]);

  expect(outcomes).toMatchObject([
    { status: 'rejected', reason: { code: '22012' } },
    { status: 'fulfilled', value: [{ quotient: 2 }] },
  ]);
});

test('a connection failure is not retried per item', async () => {
  const runBatch = vi
    .fn()
    .mockRejectedValue(new Error('Connection terminated'));
  const storeItem = batchCalls(runBatch);

  await Promise.allSettled([storeItem(db, 1), storeItem(db, 2)]);

  expect(runBatch).toHaveBeenCalledOnce();
});

test('a batch that never finishes does not block the next', async () => {
  const runBatch = vi
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue('stored');
  const storeItem = batchCalls(runBatch);
  void storeItem(db, 1);
  await expect.poll(() => runBatch).toHaveBeenCalled();

  await expect(storeItem(db, 2)).resolves.toBe('stored');
});
