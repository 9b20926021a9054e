import type { Clock } from '@bavn/server/src/dependencies';

/** The system clock plus the total of every `POST /dev/clock`. */
export class OffsetClock implements Clock {
  offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }
}
