import type { Speech } from '@bavn/app/src/ports/feedback';
import type { SimulatedDevice } from '../device/SimulatedDevice';

/** Never rejects: the caption shows the text when the browser has no voice. */
export function createSpeech(device: SimulatedDevice): Speech {
  return {
    speak(text, language) {
      device.recordOutput('speech', text);
      if (!device.getState().isMuted) {
        const utterance = new SpeechSynthesisUtterance(text);
        utterance.lang = language;
        speechSynthesis.speak(utterance);
      }
      return Promise.resolve();
    },
    stop: () => speechSynthesis.cancel(),
  };
}
