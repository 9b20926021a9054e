import type { Unsubscribe } from '../../ports/common';
import { getLanguageForLocale } from '../../i18n/createI18n';
import type { Runtime } from '../../store/createRuntime';
import type { RootState } from '../../store/rootReducer';
import { callPort } from '../callPort';
import { combineUnsubscribes, watchState } from '../subscriptions';
import { type FeedbackCue, getFeedbackCues } from './getFeedbackCues';

function selectIsSpeechSuppressed({
  sos,
  safety,
  device,
  capture,
  practice,
}: RootState): boolean {
  // Both flags outlast their alarm, and must not silence a later practice.
  const isAlarmSilenced =
    practice.step === null && (sos.isMuted || capture.isAudioInterrupted);
  return safety.isDiscreet || device.isDialerOpen || isAlarmSilenced;
}

async function speakPrompt(
  { ports, store, i18n }: Runtime,
  prompt: string,
): Promise<void> {
  // With a screen reader on, the screens announce the same changes through it.
  const isScreenReaderEnabled = await ports.screenReader.isEnabled();
  if (!isScreenReaderEnabled && !selectIsSpeechSuppressed(store.getState())) {
    await ports.speech.speak(prompt, getLanguageForLocale(i18n.language));
  }
}

export function playCue(
  runtime: Runtime,
  { haptic, prompt }: FeedbackCue,
): void {
  const { ports } = runtime;
  callPort(ports, () => ports.haptics.vibrate(haptic));
  if (prompt) {
    callPort(ports, () => speakPrompt(runtime, prompt));
  }
}

export function startSosFeedback(runtime: Runtime): Unsubscribe {
  const { ports, store, i18n } = runtime;
  let previousSos = store.getState().sos;
  return combineUnsubscribes(
    watchState(
      runtime,
      state => state.sos,
      sos => {
        const cues = getFeedbackCues(i18n.t, previousSos, sos);
        previousSos = sos;
        cues.forEach(cue => playCue(runtime, cue));
      },
    ),
    watchState(runtime, selectIsSpeechSuppressed, isSuppressed => {
      if (isSuppressed) {
        callPort(ports, () => ports.speech.stop());
      }
    }),
  );
}
