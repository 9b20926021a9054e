import type { TFunction } from 'i18next';
import type { RequestFailure } from '../api/requestFailure';
import { formatFailure } from './formatFailure';

/** The message for a failed sign-out or account deletion. */
export function formatAccountFailure(
  t: TFunction,
  failure: RequestFailure,
): string {
  return failure.code === 'alarm_active' || failure.code === 'walk_active'
    ? t(`settings.failure.${failure.code}`)
    : formatFailure(t, failure);
}
