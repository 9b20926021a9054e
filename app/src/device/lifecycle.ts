import { AppState } from 'react-native';
import type { AppLifecycle } from '../ports/system';

export const lifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState === 'active',
  onChange(handler) {
    const subscription = AppState.addEventListener('change', state =>
      handler(state === 'active'),
    );
    return () => subscription.remove();
  },
};
