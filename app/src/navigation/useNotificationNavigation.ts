import { useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  notificationTargetHandled,
  selectPendingTarget,
} from '../store/slices/noticesSlice';
import { openNotificationTarget } from './notificationRoutes';
import type { StackParams } from './routes';
import { selectAppPhase } from './selectAppPhase';

/** A tap that launches the app arrives before the navigator is ready, so it waits in the store. */
export function useNotificationNavigation() {
  const dispatch = useAppDispatch();
  const navigationRef = useNavigationContainerRef<StackParams>();
  const [isReady, setIsReady] = useState(false);
  const target = useAppSelector(selectPendingTarget);
  const phase = useAppSelector(selectAppPhase);

  useEffect(() => {
    if (!isReady || !target) {
      return;
    }
    dispatch(notificationTargetHandled());
    // A notification never leads away from setup or from the member's own alarm.
    if (phase === 'main') {
      openNotificationTarget(navigationRef, target);
    }
  }, [dispatch, isReady, navigationRef, phase, target]);

  return { navigationRef, handleReady: () => setIsReady(true) };
}
