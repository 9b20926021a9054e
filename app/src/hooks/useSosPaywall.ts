import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectOwnRunningWalkId } from '../store/selectors/walkSelectors';
import {
  paywallOpened,
  selectIsExpiryConfirmed,
  selectIsPaywallRequested,
} from '../store/slices/sosSlice';

/**
 * Opens the paywall when the server refuses an alarm. Returns the handler that replaces the
 * SOS hold while the server is known to refuse, and `undefined` while SOS must be sent.
 */
export function useSosPaywall(): (() => void) | undefined {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isRequested = useAppSelector(selectIsPaywallRequested);
  const isExpired = useAppSelector(selectIsExpiryConfirmed);
  const isWalking = useAppSelector(selectOwnRunningWalkId) !== undefined;
  const openPaywall = useCallback(
    () => navigation.navigate('Paywall', { isAfterSos: true }),
    [navigation],
  );

  useEffect(() => {
    if (isRequested) {
      dispatch(paywallOpened());
      openPaywall();
    }
  }, [dispatch, isRequested, openPaywall]);

  return isExpired && !isWalking ? openPaywall : undefined;
}
