import { useEffect, useRef, useState } from 'react';
import { type RequestFailure, toRequestFailure } from '../api/requestFailure';
import { type CopySource, saveCopy } from '../services/recording/saveCopy';
import { useAppDispatch } from '../store/hooks';

/** Runs one `saveCopy` at a time. Unmounting cancels it, so no share sheet opens over another screen. */
export function useSaveCopy(source: CopySource) {
  const dispatch = useAppDispatch();
  const controllerRef = useRef<AbortController>(null);
  const [percent, setPercent] = useState<number | null>(null);
  const [failure, setFailure] = useState<RequestFailure | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startSaving(): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    function onProgress(fraction: number): void {
      if (!signal.aborted) {
        setPercent(Math.floor(fraction * 100));
      }
    }

    setPercent(0);
    setFailure(null);
    const saveFailure = await dispatch(
      saveCopy(source, { signal, onProgress }),
    ).then(() => null, toRequestFailure);
    if (!signal.aborted) {
      setPercent(null);
      setFailure(saveFailure);
    }
  }

  function cancelSaving(): void {
    controllerRef.current?.abort();
    setPercent(null);
  }

  return { percent, failure, startSaving, cancelSaving };
}
