import type { Position } from '@bavn/protocol';
import type { TFunction } from 'i18next';
import { formatCoordinates, formatDistance } from './formatDistance';
import { formatClockTime } from './formatTime';

/** The link opens on any phone, and the coordinates can be read to 112 without it. */
export function formatPositionSms(
  t: TFunction,
  position: Position | null,
): string {
  if (!position) {
    return t('safety.sms.bodyWithoutPosition');
  }
  const { lat, lng, accuracyM, at } = position;
  return t('safety.sms.body', {
    time: formatClockTime(t, at),
    coordinates: formatCoordinates(t, position),
    accuracy: formatDistance(t, accuracyM),
    url: `https://maps.google.com/?q=${lat.toFixed(5)},${lng.toFixed(5)}`,
  });
}
