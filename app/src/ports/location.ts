import type { Coordinates, TrackingMode } from '@bavn/protocol';
import type { Unsubscribe } from './common';

export interface LocationFix extends Coordinates {
  accuracyM: number;
  /** Device time at which the fix was measured. */
  timestampMs: number;
}

export interface LocationProvider {
  /**
   * Starts the only native watch; stop the previous one first. A stationary
   * device keeps delivering fixes, at least once per interval of `mode`.
   */
  watchPosition(
    mode: TrackingMode,
    onFix: (fix: LocationFix) => void,
  ): Unsubscribe;
}
