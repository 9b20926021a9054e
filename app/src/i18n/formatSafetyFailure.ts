import type { TFunction } from 'i18next';
import { toRequestFailure } from '../api/requestFailure';
import { formatFailure } from './formatFailure';

/** The message for a failed block or misuse report. */
export function formatSafetyFailure(t: TFunction, error: unknown): string {
  return toRequestFailure(error).code === 'not_found'
    ? t('safety.memberGone')
    : formatFailure(t, error);
}
