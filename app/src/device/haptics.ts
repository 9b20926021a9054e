import { Platform, Vibration } from 'react-native';
import { triggerPattern } from 'react-native-haptic-feedback';
import type { HapticPattern, Haptics } from '../ports/feedback';
import type { AppLifecycle } from '../ports/system';

interface Pulses {
  count: number;
  durationMs: number;
}

const PULSE_GAP_MS = 120;
const IOS_SYSTEM_PULSE_MS = 400;

const PATTERNS: Record<HapticPattern, Pulses> = {
  tick: { count: 1, durationMs: 35 },
  holdCompleted: { count: 1, durationMs: 120 },
  sent: { count: 1, durationMs: 700 },
  notSent: { count: 5, durationMs: 120 },
  helperComing: { count: 2, durationMs: 250 },
  ended: { count: 3, durationMs: 80 },
};

function playHapticPattern({ count, durationMs }: Pulses): void {
  triggerPattern(
    Array.from({ length: count }, (_, index) => ({
      type: 'continuous',
      time: index * (durationMs + PULSE_GAP_MS),
      duration: durationMs,
      intensity: 1,
    })),
    { enableVibrateFallback: true, ignoreAndroidSystemSettings: true },
  );
}

function playSystemVibration({ count, durationMs }: Pulses): void {
  // Android alternates delays and durations. iOS takes start-to-start delays.
  const timingsMs = Array.from({ length: count }, (_, index) =>
    Platform.OS === 'android'
      ? [index === 0 ? 0 : PULSE_GAP_MS, durationMs]
      : [index === 0 ? 0 : IOS_SYSTEM_PULSE_MS + PULSE_GAP_MS],
  );
  Vibration.vibrate(timingsMs.flat());
}

export function createHaptics(lifecycle: AppLifecycle): Haptics {
  return {
    vibrate(pattern) {
      // Both platforms drop touch haptics from an app in the background.
      if (lifecycle.isForeground()) {
        playHapticPattern(PATTERNS[pattern]);
      } else {
        playSystemVibration(PATTERNS[pattern]);
      }
    },
  };
}
