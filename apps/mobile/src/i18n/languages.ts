export const LANGUAGES = ['en', 'fr', 'sw', 'pt'] as const;

export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  sw: 'Kiswahili',
  pt: 'Português',
};

/** African English puts the day first; African Portuguese follows Portugal, where 0 is plural. */
export const LOCALES: Record<Language, string> = {
  en: 'en-GB',
  fr: 'fr',
  sw: 'sw',
  pt: 'pt-PT',
};

export function isLanguage(value: unknown): value is Language {
  return LANGUAGES.some((language) => language === value);
}
