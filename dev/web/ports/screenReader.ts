import type { ScreenReader } from '@bavn/app/src/ports/feedback';
import type { SimulatedDevice } from '../device/SimulatedDevice';

export function createScreenReader(device: SimulatedDevice): ScreenReader {
  return {
    isEnabled: () => Promise.resolve(device.getState().isScreenReaderEnabled),
    announce: text => device.recordOutput('announcement', text),
    focusView(view) {
      if (!(view instanceof HTMLElement)) {
        return;
      }
      device.recordOutput('announcement', view.ariaLabel ?? view.textContent);
      // The keyboard focus stands in for the screen reader's, unless the member has moved it.
      if (document.activeElement === document.body) {
        const element: HTMLElement = view;
        element.focus({ preventScroll: true });
      }
    },
  };
}
