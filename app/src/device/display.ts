import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { Display } from '../ports/background';
import type { AppLifecycle } from '../ports/system';

export function createDisplay(lifecycle: AppLifecycle): Display {
  let isKeepAwakeEnabled = false;
  // Android stores the flag on the activity's window, so a new activity lacks it.
  lifecycle.onChange(isForeground => {
    if (isForeground && isKeepAwakeEnabled) {
      activateKeepAwake();
    }
  });
  return {
    setKeepAwake(isEnabled) {
      isKeepAwakeEnabled = isEnabled;
      if (isEnabled) {
        activateKeepAwake();
      } else {
        deactivateKeepAwake();
      }
    },
  };
}
