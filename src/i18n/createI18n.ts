// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from './languages';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  de: { translation: de },
  es: { translation: es },
  fr: { translation: fr },
};

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // Initialization is synchronous, because the resources are bundled.
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
