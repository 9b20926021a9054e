import { SECOND_MS } from '@bavn/protocol';
import { useSyncExternalStore } from 'react';
import { startInterval } from '../services/subscriptions';
import { useAppSelector } from '../store/hooks';
import { selectServerOffsetMs } from '../store/slices/serverClockSlice';
import { usePorts } from './usePorts';

function subscribeToSeconds(onTick: () => void) {
  return startInterval(SECOND_MS, onTick);
}

/** Evaluates `predicate` against server time each second, and re-renders only when the result changes. */
export function useTimeCondition(
  predicate: (serverTimeMs: number) => boolean,
): boolean {
  const { clock } = usePorts();
  const serverOffsetMs = useAppSelector(selectServerOffsetMs);
  return useSyncExternalStore(subscribeToSeconds, () =>
    predicate(clock.now() + serverOffsetMs),
  );
}
