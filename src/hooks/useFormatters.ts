import { getLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from '../domain/formatters';

/** Formats for the interface language, in the device's regional variant of it when there is one. */
export function useFormatters(): Formatters {
  const { language } = useTranslation().i18n;
  return useMemo(() => {
    const deviceLocale = getLocales().find((locale) => locale.languageCode === language);
    return createFormatters(deviceLocale?.languageTag ?? language);
  }, [language]);
}
