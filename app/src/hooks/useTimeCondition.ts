import { SECOND_MS } from '@bavn/protocol';
import { useSyncExternalStore } from 'react';
import { useAppSelector } from '../store/hooks';
import { usePorts } from './usePorts';

function subscribeToSeconds(onTick: () => void) {
  const timer = setInterval(onTick, SECOND_MS);
  return () => clearInterval(timer);
}

/** Evaluates `predicate` against server time each second, and re-renders only when the result changes. */
export function useTimeCondition(
  predicate: (serverTimeMs: number) => boolean,
): boolean {
  const { clock } = usePorts();
  const serverOffsetMs = useAppSelector(state => state.serverClock.offsetMs);
  return useSyncExternalStore(subscribeToSeconds, () =>
    predicate(clock.now() + serverOffsetMs),
  );
}
