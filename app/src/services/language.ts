import type { Unsubscribe } from '../ports/common';
import type { Runtime } from '../store/createRuntime';
import { selectLanguage } from '../store/slices/preferencesSlice';
import { watchState } from './subscriptions';

export function startLanguageSync(runtime: Runtime): Unsubscribe {
  return watchState(
    runtime,
    state => selectLanguage(state, runtime.ports.deviceInfo.locale),
    language => void runtime.i18n.changeLanguage(language),
  );
}
