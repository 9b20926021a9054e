import { type Position, SECOND_MS } from '@bavn/protocol';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';
import { selectLatestFix } from '../slices/ownPositionSlice';
import { selectServerOffsetMs } from '../slices/serverClockSlice';

const RESPONSE_TIMEOUT_MS = 30 * SECOND_MS;

/** This device's fix in server time, or else the position that the server holds. */
export const selectSenderPosition = createSelector(
  [
    selectLatestFix,
    selectServerOffsetMs,
    (state: RootState) => state.sos.alarm?.lastLocation ?? null,
  ],
  (fix, serverOffsetMs, storedPosition): Position | null => {
    if (!fix) {
      return storedPosition;
    }
    const { timestampMs, ...measurement } = fix;
    const at = new Date(timestampMs + serverOffsetMs).toISOString();
    return { ...measurement, at };
  },
);

/** The server time from which the screen leads with "Call 112"; `Infinity` while a helper is coming. */
export function selectCallAdviceTimeMs({ sos: { alarm } }: RootState): number {
  if (!alarm || alarm.goingCount > 0) {
    return Infinity;
  }
  return alarm.alertedCount === 0
    ? 0
    : Date.parse(alarm.startedAt) + RESPONSE_TIMEOUT_MS;
}
