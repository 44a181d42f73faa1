import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { de } from '@/locales/de';
import { en } from '@/locales/en';
import type { Language } from '@/types/records';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Returns German when the device lists it before English, and English otherwise. */
export function getDeviceLanguage(): Language {
  const locale = getLocales().find(({ languageCode }) => languageCode === 'de' || languageCode === 'en');
  return locale?.languageCode === 'de' ? 'de' : 'en';
}

export const i18n = createInstance();

// Hermes lacks Intl.PluralRules. For a language code without a region, i18next then applies a one/other rule,
// which is correct for English and German.
void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, de: { translation: de } },
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export function getCurrentLanguage(): Language {
  return i18n.language === 'de' ? 'de' : 'en';
}
