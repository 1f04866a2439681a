import { createInstance } from 'i18next';

import deAttributes from '../../../src/locales/de/attributes.json';
import deCommon from '../../../src/locales/de/common.json';
import deErrors from '../../../src/locales/de/errors.json';
import enAttributes from '../../../src/locales/en/attributes.json';
import enCommon from '../../../src/locales/en/common.json';
import enErrors from '../../../src/locales/en/errors.json';
import frAttributes from '../../../src/locales/fr/attributes.json';
import frCommon from '../../../src/locales/fr/common.json';
import frErrors from '../../../src/locales/fr/errors.json';
import type { InterfaceLanguage } from '../../../src/locales/languages';
import { config } from '../config';
import de from './de.json';
import en from './en.json';
import fr from './fr.json';

/** The type check fails when a language lacks one of the extension's English keys. */
const resources = {
  en: { extension: en, attributes: enAttributes, common: enCommon, errors: enErrors },
  fr: { extension: fr, attributes: frAttributes, common: frCommon, errors: frErrors },
  de: { extension: de, attributes: deAttributes, common: deCommon, errors: deErrors },
} satisfies Record<InterfaceLanguage, { extension: typeof en; [namespace: string]: object }>;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'extension';
    resources: typeof resources.en;
  }
}

export const i18n = createInstance();

void i18n.init({
  resources,
  lng: navigator.language,
  fallbackLng: 'en',
  defaultNS: 'extension',
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false, defaultVariables: { marketplace: config.marketplace.name } },
});
