import { SECOND_MS } from '@bavn/protocol';
import { useEffect, useReducer } from 'react';
import { useAppSelector } from '../store/hooks';
import { usePorts } from './usePorts';

/** Server time in epoch milliseconds. It re-renders the caller, so use it in leaf components. */
export function useServerTime(intervalMs = SECOND_MS): number {
  const { clock } = usePorts();
  const serverOffsetMs = useAppSelector(state => state.serverClock.offsetMs);
  const [, rerender] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(rerender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return clock.now() + serverOffsetMs;
}
