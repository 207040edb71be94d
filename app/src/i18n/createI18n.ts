// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { languages, type Language } from '@pilas/core/language';
import { getLocales, type Locale } from 'expo-localization';
import { createInstance, type i18n } from 'i18next';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof es };
  }
}

/** Returns the first of the phone's `locales` that the app supports, or Spanish. */
export function selectLanguage(locales: Pick<Locale, 'languageCode'>[]): Language {
  const supportedLanguages = locales.flatMap(({ languageCode }) =>
    languages.filter((code) => code === languageCode),
  );
  return supportedLanguages[0] ?? 'es';
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    resources: { es: { translation: es }, en: { translation: en } },
    lng: selectLanguage(getLocales()),
    fallbackLng: 'es',
    initAsync: false,
    // React Native renders text literally, so HTML escaping would show entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
