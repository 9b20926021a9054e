import type { Language } from '@bavn/protocol';
import type { View } from 'react-native';

export interface Speech {
  /** Queues `text`. Rejects when the device has no voice for `language`. */
  speak(text: string, language: Language): Promise<void>;
  stop(): void;
}

export type HapticPattern =
  'tick' | 'holdCompleted' | 'sent' | 'notSent' | 'helperComing' | 'ended';

export interface Haptics {
  vibrate(pattern: HapticPattern): void;
}

export interface ScreenReader {
  isEnabled(): Promise<boolean>;
  announce(text: string): void;
  /** Moves the screen reader's focus to `view`, which it then reads. */
  focusView(view: View): void;
}
