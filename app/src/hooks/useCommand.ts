import { useCallback, useState } from 'react';
import { type RequestFailure, toRequestFailure } from '../api/requestFailure';
import type { AppThunk } from '../store/createRuntime';
import { useAppDispatch } from '../store/hooks';

/** Dispatches a thunk that sends a request, and tracks its progress and failure. */
export function useCommand() {
  const dispatch = useAppDispatch();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<RequestFailure | null>(null);

  const runCommand = useCallback(
    (command: AppThunk<Promise<void>>, onSuccess?: () => void) => {
      setIsPending(true);
      setFailure(null);
      void dispatch(command)
        .then(onSuccess, error => setFailure(toRequestFailure(error)))
        .finally(() => setIsPending(false));
    },
    [dispatch],
  );

  return { runCommand, isPending, failure };
}
