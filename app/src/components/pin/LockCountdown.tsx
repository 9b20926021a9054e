import { PIN_LOCKOUT_MS, SECOND_MS } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServerTime } from '../../hooks/useServerTime';
import { Callout } from '../common/Callout';

export function LockCountdown({ lockedUntil }: { lockedUntil: string }) {
  const { t } = useTranslation();
  const remainingMs = Math.min(
    Date.parse(lockedUntil) - useServerTime(),
    PIN_LOCKOUT_MS,
  );
  const remainingSeconds = Math.max(Math.ceil(remainingMs / SECOND_MS), 1);
  useAnnouncement(t('pin.locked.announcement'));
  return (
    <Callout
      icon="lock-clock"
      title={t('pin.locked.title')}
      message={t('pin.locked.countdown', { count: remainingSeconds })}
    />
  );
}
