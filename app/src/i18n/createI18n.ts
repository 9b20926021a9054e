import type { Language } from '@bavn/protocol';
import { createInstance, type i18n as I18n } from 'i18next';
import { da } from './da';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function getLanguageForLocale(locale: string): Language {
  return /^da($|[-_])/i.test(locale) ? 'da' : 'en';
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { da: { translation: da }, en: { translation: en } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show entities.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
