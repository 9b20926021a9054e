import { MINUTE_MS, type Place, type Position } from '@bavn/protocol';
import type { TFunction } from 'i18next';
import { formatDistance } from './formatDistance';
import { formatNearestPlace } from './formatPlace';
import { formatAge, formatClockTime } from './formatTime';

/** Above it the text gives the age, since a time of day reads as current. */
const MAX_CURRENT_POSITION_AGE_MS = 2 * MINUTE_MS;

/** The coordinates have decimal points in every language, so that a map app accepts them. */
export function formatPositionSms(
  t: TFunction,
  position: Position | null,
  nearestPlace: Place | null,
  nowMs: number,
): string {
  if (!position) {
    return t('safety.sms.bodyWithoutPosition');
  }
  const { lat, lng, accuracyM, at } = position;
  const ageMs = nowMs - Date.parse(at);
  const bodyKey =
    ageMs > MAX_CURRENT_POSITION_AGE_MS ? 'bodyWithOldPosition' : 'body';
  const body = t(`safety.sms.${bodyKey}`, {
    age: formatAge(t, ageMs),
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
