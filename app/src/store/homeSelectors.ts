import { createSelector } from '@reduxjs/toolkit';
import { selectReceivedAlarms, selectUnreadEndNotices } from './alarmSelectors';
import { selectSosResult } from './slices/sosSlice';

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
