import { getLanguageForLocale } from '../i18n/createI18n';
import type { Unsubscribe } from '../ports/common';
import type { Runtime } from '../store/createRuntime';
import { watchState } from './subscriptions';

export function startLanguageSync(runtime: Runtime): Unsubscribe {
  const systemLanguage = getLanguageForLocale(runtime.ports.deviceInfo.locale);
  return watchState(
    runtime,
    state => state.preferences.language ?? systemLanguage,
    language => void runtime.i18n.changeLanguage(language),
  );
}
