import type { Place, Position } from '@bavn/protocol';
import type { TFunction } from 'i18next';
import { formatDistance } from './formatDistance';
import { formatNearestPlace } from './formatPlace';
import { formatClockTime } from './formatTime';

/** The coordinates have decimal points in every language, so that a map app accepts them. */
export function formatPositionSms(
  t: TFunction,
  position: Position | null,
  nearestPlace: Place | null,
): string {
  if (!position) {
    return t('safety.sms.bodyWithoutPosition');
  }
  const { lat, lng, accuracyM, at } = position;
  const body = t('safety.sms.body', {
    time: formatClockTime(t, at),
    coordinates: `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
    accuracy: formatDistance(t, accuracyM),
  });
  const text = nearestPlace
    ? `${body} ${formatNearestPlace(t, nearestPlace, 'label')}.`
    : body;
  // U+00A0 is outside GSM-7, and would cut each SMS segment from 160 characters to 70.
  return text.replaceAll('\u00a0', ' ');
}
