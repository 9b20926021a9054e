import type { TFunction } from 'i18next';
import { toRequestFailure } from '../api/requestFailure';
import { formatFailure } from './formatFailure';

/** `first` is PIN Setup; the others require a PIN grant. */
export type NewPinKind = 'first' | 'replacement' | 'duress';

export function formatNewPinFailure(
  t: TFunction,
  kind: NewPinKind,
  error: unknown,
): string {
  switch (toRequestFailure(error).code) {
    case 'pin_already_set':
    case 'forbidden':
      return t(`pin.${kind}.refused`);
    case 'pin_not_distinct':
      return t('pin.duress.notDistinct');
    default:
      return formatFailure(t, error);
  }
}
