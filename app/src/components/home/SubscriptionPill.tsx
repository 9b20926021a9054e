import { DAY_MS, MINUTE_MS } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDate } from '../../i18n/formatTime';
import { useAppSelector } from '../../store/hooks';
import { Pill } from '../common/Pill';

const WARNING_DAY_COUNT = 7;

export function SubscriptionPill() {
  const { t } = useTranslation();
  const member = useAppSelector(state => state.session.member);
  const nowMs = useServerTime(MINUTE_MS);
  if (!member) {
    return null;
  }
  const { status, plan, renewsAt } = member.subscription;
  if (status === 'active') {
    return plan && <Pill label={t(`home.subscription.${plan}`)} />;
  }
  const endsAt = (status === 'cancelled' && renewsAt) || member.trialEndsAt;
  const daysLeft = Math.ceil((Date.parse(endsAt) - nowMs) / DAY_MS);
  if (status === 'expired' || daysLeft <= 0) {
    return <Pill tone="caution" label={t('home.subscription.expired')} />;
  }
  return (
    <Pill
      tone={daysLeft <= WARNING_DAY_COUNT ? 'caution' : 'info'}
      label={
        status === 'trial'
          ? t('home.subscription.trial', { count: daysLeft })
          : t('home.subscription.cancelled', { date: formatDate(t, endsAt) })
      }
    />
  );
}
