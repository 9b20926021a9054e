import { type Coordinates, offsetCoordinates } from '@bavn/protocol';
import { DISTRICT_CENTER } from '../../support/fixtures';
import type { Phone } from '../../support/Phone';

export { openTab, submitPin } from '../../support/duress';

export const LONG_NAME = 'Anne-Katrine Vestergaard Christoffersen-Møller';

export function createPosition(northM: number, eastM: number): Coordinates {
  return offsetCoordinates(DISTRICT_CENTER, { northM, eastM });
}

export function goBack(phone: Phone): Promise<void> {
  return phone.tapButton(/^Back$/);
}

export function closeSheet(phone: Phone): Promise<void> {
  return phone.tapButton(/^Close$/);
}

/**
 * Keeps a transient state on screen: timers started from now on with a delay of
 * at least `minDelayMs` never fire. `page.clock` would also stop layout and axe.
 */
export function disableTimers(phone: Phone, minDelayMs: number): Promise<void> {
  return phone.page.evaluate(limitMs => {
    for (const name of ['setTimeout', 'setInterval'] as const) {
      const startTimer: Window['setTimeout'] = window[name].bind(window);
      Object.assign(window, {
        [name]: (handler: TimerHandler, delayMs = 0, ...args: unknown[]) =>
          startTimer(delayMs < limitMs ? handler : () => {}, delayMs, ...args),
      });
    }
  }, minDelayMs);
}
