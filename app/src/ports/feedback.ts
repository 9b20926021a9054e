import type { Language } from '@bavn/protocol';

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
}
