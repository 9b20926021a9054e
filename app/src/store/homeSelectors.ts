import { createSelector } from '@reduxjs/toolkit';
import { selectReceivedAlarms, selectUnreadEndNotices } from './alarmSelectors';
import type { RootState } from './rootReducer';
import { selectConnectionStatus } from './slices/connectionSlice';
import {
  selectIsPresenceStale,
  selectLatestFix,
} from './slices/ownPositionSlice';
import { selectSosResult } from './slices/sosSlice';
import type { PermissionName } from '../ports/permissions';

/** The alarms that have a card on Home, most urgent first. */
export const selectHomeAlarmIds = createSelector(
  [selectReceivedAlarms, selectSosResult, selectUnreadEndNotices],
  (activeAlarms, ownResult, endNotices) =>
    [
      ...activeAlarms.filter(({ response }) => response.state !== 'declined'),
      ...endNotices.filter(({ state }) => state === 'expired'),
      ...(ownResult ? [{ id: ownResult.alarmId }] : []),
      ...endNotices.filter(({ state }) => state !== 'expired'),
      ...activeAlarms.filter(({ response }) => response.state === 'declined'),
    ].map(({ id }) => id),
);

/** The most serious reason that alarms may not reach the member, or `ready`. */
export function selectCoverage(state: RootState) {
  const { statuses } = state.permissions;
  const isDenied = (name: PermissionName) =>
    statuses !== null && statuses[name] !== 'granted';
  const connectionStatus = selectConnectionStatus(state);
  const checks = [
    ['noLocationPermission', isDenied('location')],
    ['offline', connectionStatus === 'disconnected'],
    ['noNotificationPermission', isDenied('notifications')],
    ['radiusOff', state.session.member?.alertRadiusKm === null],
    ['stalePosition', selectIsPresenceStale(state)],
    ['noBackgroundPermission', isDenied('backgroundLocation')],
    ['connecting', connectionStatus === 'connecting'],
    ['locating', selectLatestFix(state) === null],
  ] as const;
  return checks.find(([, hasFailed]) => hasFailed)?.[0] ?? 'ready';
}

export type Coverage = ReturnType<typeof selectCoverage>;
