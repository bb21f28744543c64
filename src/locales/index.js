// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './en';
import it from './it';

/** Each supported language under its own name. */
export const LANGUAGE_NAMES = { en: 'English', it: 'Italiano' };

const FALLBACK_LANGUAGE = 'en';

/** Returns the first of the phone's preferred languages that the app supports. */
export function getDeviceLanguage() {
  const locale = getLocales().find(({ languageCode }) => languageCode in LANGUAGE_NAMES);
  return locale?.languageCode ?? FALLBACK_LANGUAGE;
}

i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, it: { translation: it } },
  lng: getDeviceLanguage(),
  fallbackLng: FALLBACK_LANGUAGE,
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});

export default i18n;
