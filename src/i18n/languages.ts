export const LANGUAGES = ['en', 'de', 'es', 'fr'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each name is in its own language, so a runner can find it from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
};

/** Returns the first of the BCP 47 `tags` that has a translation, or English. */
export function resolveLanguage(...tags: string[]): Language {
  const languageCodes = tags.map((tag) => tag.toLowerCase().split('-')[0]);
  const [language = 'en'] = languageCodes.flatMap((code) =>
    LANGUAGES.filter((candidate) => candidate === code),
  );
  return language;
}
