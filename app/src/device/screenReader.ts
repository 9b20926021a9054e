import { AccessibilityInfo } from 'react-native';
import type { ScreenReader } from '../ports/feedback';

export const screenReader: ScreenReader = {
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  announce: text =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {
      queue: true,
    }),
  focusView: view => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
