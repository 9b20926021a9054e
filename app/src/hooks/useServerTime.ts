import { SECOND_MS } from '@bavn/protocol';
import { useEffect, useReducer } from 'react';
import { startInterval } from '../services/subscriptions';
import { useAppSelector } from '../store/hooks';
import { selectServerOffsetMs } from '../store/slices/serverClockSlice';
import { usePorts } from './usePorts';

/** Server time in epoch milliseconds. It re-renders the caller, so use it in leaf components. */
export function useServerTime(intervalMs = SECOND_MS): number {
  const { clock } = usePorts();
  const serverOffsetMs = useAppSelector(selectServerOffsetMs);
  const [, rerender] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => startInterval(intervalMs, rerender), [intervalMs]);
  return clock.now() + serverOffsetMs;
}
