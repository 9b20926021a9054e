import {
  isPositionStale,
  type Position,
  type TrackingMode,
} from '@bavn/protocol';
import { useTimeCondition } from './useTimeCondition';

/** `position.at` is server time. A missing position counts as stale. */
export function useIsPositionStale(
  position: Position | null,
  mode: TrackingMode,
): boolean {
  return useTimeCondition(
    nowMs =>
      position === null ||
      isPositionStale(nowMs - Date.parse(position.at), mode),
  );
}
