import { SECOND_MS } from '@bavn/protocol';
import { useCallback, useEffect, useRef, useState } from 'react';
import { callPort } from '../services/callPort';
import { usePorts } from './usePorts';

const HOLD_SECOND_COUNT = 3;
export const HOLD_DURATION_MS = HOLD_SECOND_COUNT * SECOND_MS;

/** Lifting cancels a `touch` hold; a second activation cancels an `assistive` one. */
export type HoldSource = 'touch' | 'assistive';

interface Hold {
  source: HoldSource;
  secondsLeft: number;
}

/** The SOS countdown and its haptics. Leaving the foreground cancels it. */
export function useSosHold(onCompleted: () => void) {
  const ports = usePorts();
  const { haptics, lifecycle } = ports;
  const [hold, setHold] = useState<Hold | null>(null);
  const tickTimer = useRef<ReturnType<typeof setInterval> | null>(null);

  const cancelHold = useCallback(() => {
    if (tickTimer.current !== null) {
      clearInterval(tickTimer.current);
      tickTimer.current = null;
    }
    setHold(null);
  }, []);

  function completeHold() {
    cancelHold();
    onCompleted();
    callPort(ports, () => haptics.vibrate('holdCompleted'));
  }

  function startHold(source: HoldSource) {
    cancelHold();
    let secondsLeft = HOLD_SECOND_COUNT;
    function advanceCountdown() {
      if (secondsLeft > 0) {
        setHold({ source, secondsLeft });
        callPort(ports, () => haptics.vibrate('tick'));
        secondsLeft -= 1;
      } else {
        completeHold();
      }
    }
    tickTimer.current = setInterval(advanceCountdown, SECOND_MS);
    advanceCountdown();
  }

  useEffect(() => {
    const unsubscribe = lifecycle.onChange(isForeground => {
      if (!isForeground) {
        cancelHold();
      }
    });
    return () => {
      unsubscribe();
      cancelHold();
    };
  }, [lifecycle, cancelHold]);

  return { hold, startHold, cancelHold };
}
