export const INTERFACE_LANGUAGES = ['en', 'fr', 'de'] as const;
export type InterfaceLanguage = (typeof INTERFACE_LANGUAGES)[number];

/** Hermes has no Intl.DisplayNames. */
const LANGUAGE_NAMES: Record<string, string | undefined> = {
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  nl: 'Nederlands',
  pl: 'Polski',
  pt: 'Português',
};

/** Returns a language's name for itself. */
function getLanguageName(language: string): string {
  return LANGUAGE_NAMES[language] ?? language.toUpperCase();
}

export function getLanguageChoices<Language extends string>(
  languages: readonly Language[],
): { value: Language; label: string }[] {
  return languages.map((language) => ({ value: language, label: getLanguageName(language) }));
}
