import {
  DAY_MS,
  HOUR_MS,
  MAX_ROUTED_DISTANCE_M,
  MINUTE_MS,
  SECOND_MS,
  WALKING_SPEED_M_PER_S,
} from '@bavn/protocol';
import { format } from 'date-fns/format';
import { da } from 'date-fns/locale/da';
import { enGB } from 'date-fns/locale/en-GB';
import type { TFunction } from 'i18next';
import type { units } from './en/units';

/** An ISO 8601 timestamp or epoch milliseconds. */
type Instant = string | number;

const JUST_NOW_MAX_AGE_MS = 2 * SECOND_MS;
const MINUTE_PRECISION_LIMIT_MS = 10 * HOUR_MS;
/** Above the 48-hour retention period, so that its countdown stays in hours. */
const HOUR_PRECISION_LIMIT_MS = 3 * DAY_MS;

/** In the device's time zone. */
export function formatDate(
  t: TFunction,
  instant: Instant,
  pattern: keyof typeof units.patterns = 'date',
): string {
  const locale = t('units.language') === 'da' ? da : enGB;
  return format(instant, t(`units.patterns.${pattern}`), { locale });
}

export function formatClockTime(t: TFunction, instant: Instant): string {
  return formatDate(t, instant, 'clockTime');
}

/** Rounds down: "40 seconds", "16 min", "1 h 5 min", "41 hours", "30 days". */
export function formatDuration(t: TFunction, durationMs: number): string {
  if (durationMs < MINUTE_MS) {
    const count = Math.max(0, Math.floor(durationMs / SECOND_MS));
    return t('units.seconds', { count });
  }
  if (durationMs >= HOUR_PRECISION_LIMIT_MS) {
    return t('units.days', { count: Math.floor(durationMs / DAY_MS) });
  }
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (hours === 0) {
    return t('units.minutes', { count: minutes });
  }
  return minutes === 0 || durationMs >= MINUTE_PRECISION_LIMIT_MS
    ? t('units.hours', { count: hours })
    : t('units.hoursAndMinutes', { hours, minutes });
}

/** A travel time or a time left: rounded up to whole minutes, and at least one. */
export function formatEstimate(t: TFunction, durationMs: number): string {
  const minuteCount = Math.max(1, Math.ceil(durationMs / MINUTE_MS));
  return formatDuration(t, minuteCount * MINUTE_MS);
}

/** `null` beyond walking distance. `durationS` defaults to that of a straight line. */
export function formatTravelTime(
  t: TFunction,
  distanceM: number,
  durationS = distanceM / WALKING_SPEED_M_PER_S,
): string | null {
  return distanceM > MAX_ROUTED_DISTANCE_M
    ? null
    : t('alarm.travelTime', {
        duration: formatEstimate(t, durationS * SECOND_MS),
      });
}

export function formatAge(t: TFunction, ageMs: number): string {
  return ageMs < JUST_NOW_MAX_AGE_MS
    ? t('units.justNow')
    : t('units.ago', { duration: formatDuration(t, ageMs) });
}

/** An age without seconds, for a line with little room. */
export function formatShortAge(t: TFunction, ageMs: number): string {
  return ageMs < MINUTE_MS
    ? t('units.justNow')
    : t('units.shortAgo', { duration: formatDuration(t, ageMs) });
}

/** "01:24", or "1:01:24" from one hour. */
export function formatTimer(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}
