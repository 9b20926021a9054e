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
      const element: HTMLElement = view;
      // A control shows the screen reader's focus as keyboard focus. A text is read out.
      if (element.tabIndex < 0) {
        device.recordOutput('announcement', element.textContent);
      } else if (document.activeElement === document.body) {
        element.focus({ preventScroll: true });
      }
    },
  };
}
