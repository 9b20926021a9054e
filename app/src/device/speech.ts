import type { Language } from '@bavn/protocol';
import Tts from 'react-native-tts';
import type { Speech } from '../ports/feedback';

const VOICE_LOCALES: Record<Language, string> = { da: 'da-DK', en: 'en-GB' };

async function selectVoice(language: Language): Promise<void> {
  // Android rejects every call with not_ready until the engine has initialized.
  await Tts.getInitStatus();
  try {
    await Tts.setDefaultLanguage(VOICE_LOCALES[language]);
  } catch {
    // A bare language tag matches a voice of any region.
    await Tts.setDefaultLanguage(language);
  }
}

/**
 * Never call setDucking or setIgnoreSilentSwitch: on iOS both move the shared
 * audio session to a category without input, which ends the recording.
 */
export function createSpeech(): Speech {
  let stopCount = 0;
  return {
    async speak(text, language) {
      const initialStopCount = stopCount;
      await selectVoice(language);
      if (stopCount === initialStopCount) {
        // speak() is typed as returning an id, but returns a promise.
        await Promise.resolve(Tts.speak(text));
      }
    },
    stop() {
      stopCount += 1;
      // Rejects only without a ready engine, when nothing is being spoken.
      Tts.stop(false).catch(() => undefined);
    },
  };
}
