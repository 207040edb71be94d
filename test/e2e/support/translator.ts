import { en } from '@pilas/app/src/i18n/en/index.ts';
import { es } from '@pilas/app/src/i18n/es/index.ts';
import type { Language } from '@pilas/core/language';
import { createInstance } from 'i18next';

export type Translator = (key: string, values?: Record<string, string | number>) => string;

/** Translates with the app's own resources, and throws on a missing key. */
export async function createTranslator(language: Language): Promise<Translator> {
  const i18n = createInstance();
  await i18n.init({
    resources: { es: { translation: es }, en: { translation: en } },
    lng: language,
    interpolation: { escapeValue: false },
    parseMissingKeyHandler(key) {
      throw new Error(`The translation key "${key}" does not exist in language "${language}".`);
    },
  });
  return i18n.t.bind(i18n) as Translator;
}
