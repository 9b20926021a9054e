import type { TFunction } from 'i18next';
import { toRequestFailure } from '../api/requestFailure';

/** The general message for a failed request. Screens handle their own error codes first. */
export function formatFailure(t: TFunction, error: unknown): string {
  switch (toRequestFailure(error).code) {
    case 'network':
      return t('common.failure.network');
    case 'rate_limited':
      return t('common.failure.rateLimited');
    default:
      return t('common.failure.unknown');
  }
}
