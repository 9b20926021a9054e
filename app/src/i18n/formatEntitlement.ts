import type { TFunction } from 'i18next';
import type { Entitlement } from '../services/billing/entitlement';
import { formatDate } from './formatTime';

/** "Free until 22 March", "Yearly plan", "Ends 22 March", "No subscription". */
export function formatEntitlement(
  t: TFunction,
  { status, plan, periodEndMs }: Entitlement,
): string {
  return status === 'active'
    ? t(`billing.plans.${plan ?? 'monthly'}.name`)
    : t(`billing.summary.${status}`, { date: formatDate(t, periodEndMs) });
}
