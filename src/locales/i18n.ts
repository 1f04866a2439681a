// Hermes has no Intl.PluralRules, which i18next needs for plurals.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';

import { de } from './de';
import { en } from './en';
import { fr } from './fr';
import { INTERFACE_LANGUAGES, type InterfaceLanguage } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

function findSupportedLanguage(languages: (string | null)[]): InterfaceLanguage {
  return (
    languages.find((language): language is InterfaceLanguage =>
      INTERFACE_LANGUAGES.some((supported) => supported === language),
    ) ?? 'en'
  );
}

export const i18n = createInstance();

void i18n.init({
  resources: { en, fr, de },
  lng: findSupportedLanguage(getLocales().map((locale) => locale.languageCode)),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities to the seller.
  interpolation: { escapeValue: false },
});

export function getInterfaceLanguage(): InterfaceLanguage {
  return findSupportedLanguage([i18n.language]);
}
