import soundUrl from '@bavn/app/src/assets/sounds/bavn_alarm.wav';
import type { SimulatedDevice } from './SimulatedDevice';

export function playNotificationSound(device: SimulatedDevice): void {
  if (!device.getState().isMuted) {
    // The browser refuses to play before the first click on the page.
    new Audio(soundUrl).play().catch(() => undefined);
  }
}
