import { getLocales } from 'expo-localization';

import { DEFAULT_LANGUAGE, isLanguage, type Language } from '@/i18n';

/** Returns the first of the phone's preferred languages that the app supports. */
export function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}
