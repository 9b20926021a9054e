import { MINUTE_MS } from '@bavn/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDate } from '../../i18n/formatTime';
import { getEntitlement } from '../../services/billing/entitlement';
import { type Coverage, selectCoverage } from '../../store/homeSelectors';
import { useAppSelector } from '../../store/hooks';
import { SlotCard, type SlotCardLayout } from './SlotCard';

const MORE_URGENT_COVERAGES: Coverage[] = ['noLocationPermission', 'offline'];

interface Props extends SlotCardLayout {
  /** Shown when no warning is due. */
  fallback: ReactNode;
}

/** Warns in the last week of access, and after it. */
export function SubscriptionWarning({ isNarrow, fallback }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useAppSelector(state => state.session.member);
  const coverage = useAppSelector(selectCoverage);
  const nowMs = useServerTime(MINUTE_MS);
  const entitlement = member && getEntitlement(member, nowMs);
  if (
    !entitlement?.needsAttention ||
    MORE_URGENT_COVERAGES.includes(coverage)
  ) {
    return fallback;
  }
  const warning = entitlement.status === 'expired' ? 'expired' : 'ending';
  const date = formatDate(t, entitlement.periodEndMs);
  return (
    <SlotCard
      icon="credit-card"
      tone="caution"
      title={t(`billing.warning.${warning}.title`, { date })}
      detail={t(`billing.warning.${warning}.detail`)}
      wrappingText="detail"
      isNarrow={isNarrow}
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}
