import {
  DAY_MS,
  type Position,
  PRESENCE_MAX_AGE_MS,
  type ReportedPoint,
} from '@bavn/protocol';

/** Keeps a point from a device clock that was reset within PostgreSQL's range. */
const MAX_POINT_AGE_MS = 365 * DAY_MS;
const MIN_NONZERO_DEGREES = 1e-9;

export interface DatedPoint extends Pick<
  ReportedPoint,
  'parentId' | 'batteryLevel'
> {
  /** Its `at` is server time. */
  position: Position;
  deviceTimeMs: number;
}

/** PostgreSQL raises an underflow error when it squares a value such as 1e-200. */
function flushToZero(degrees: number): number {
  return Math.abs(degrees) < MIN_NONZERO_DEGREES ? 0 : degrees;
}

/** Converts `point.at` to server time by its age at `sentAt`. The result is never after `now`. */
export function datePoint(
  { lat, lng, accuracyM, at, parentId, batteryLevel }: ReportedPoint,
  sentAt: string,
  now: Date,
): DatedPoint {
  const deviceTimeMs = Date.parse(at);
  const ageMs = Math.min(
    Math.max(Date.parse(sentAt) - deviceTimeMs, 0),
    MAX_POINT_AGE_MS,
  );
  return {
    position: {
      lat: flushToZero(lat),
      lng: flushToZero(lng),
      accuracyM,
      at: new Date(now.getTime() - ageMs).toISOString(),
    },
    deviceTimeMs,
    parentId,
    batteryLevel,
  };
}

/** A position is fresh at `time` if it is strictly newer than the result. */
export function getFreshnessCutoff(time: Date): Date {
  return new Date(time.getTime() - PRESENCE_MAX_AGE_MS);
}

export function isFreshAt(position: Position, time: Date): boolean {
  return new Date(position.at) > getFreshnessCutoff(time);
}
