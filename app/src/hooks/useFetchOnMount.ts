import { useCallback, useEffect, useState } from 'react';
import type { AppThunk } from '../store/createRuntime';
import { useCommand } from './useCommand';

/** Runs a thunk that fetches `id` into the store. The result fits `QueryStatus`. */
export function useFetchOnMount(
  fetchById: (id: string) => AppThunk<Promise<void>>,
  id: string,
) {
  const { runCommand, isPending, failure } = useCommand();
  const [isSuccess, setIsSuccess] = useState(false);
  const refetch = useCallback(
    () => runCommand(fetchById(id), () => setIsSuccess(true)),
    [fetchById, id, runCommand],
  );
  useEffect(refetch, [refetch]);
  return { error: failure, isFetching: isPending, isSuccess, refetch };
}
