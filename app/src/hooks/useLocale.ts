import type { Language } from '@pilas/core/language';
import { useTranslation } from 'react-i18next';
import { formattersByLanguage, type Formatters } from '../i18n/formatters';

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'en' ? 'en' : 'es';
}

export function useFormatters(): Formatters {
  return formattersByLanguage[useLanguage()];
}
