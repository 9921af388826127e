// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import { DEFAULT_LANGUAGE, type Language, LANGUAGES, LOCALES } from './languages';
import { resources } from './resources';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [LOCALES[language], resources[language]]),
  ),
  lng: LOCALES[DEFAULT_LANGUAGE],
  fallbackLng: LOCALES[DEFAULT_LANGUAGE],
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return findLanguage(i18n.language);
}

export async function changeLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(LOCALES[language]);
}

/** Returns the active language and re-renders when it changes. */
export function useLanguage(): Language {
  return findLanguage(useTranslation().i18n.language);
}

function findLanguage(locale: string): Language {
  return LANGUAGES.find((language) => LOCALES[language] === locale) ?? DEFAULT_LANGUAGE;
}
