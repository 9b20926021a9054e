import type { AlarmEntry } from '@bavn/protocol';
import type { TFunction } from 'i18next';

export function formatAlarmOutcome(
  t: TFunction,
  { state, resolvedBy }: AlarmEntry,
): string {
  return resolvedBy?.displayName
    ? t('history.safeWith', { name: resolvedBy.displayName })
    : t(`history.outcomes.${state}.title`);
}
