import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from './useLocale';
import { findNamedAdditive } from '../services/avoidedIngredients';

/** Returns a sentence that names the additive that `term` stands for, if there is one. */
export function useAdditiveNote(term: string): string | undefined {
  const { t } = useTranslation();
  const language = useLanguage();
  const additive = useMemo(() => findNamedAdditive(term), [term]);
  return (
    additive && t('profile.avoided.knownAdditive', { code: additive.code, name: additive.name[language] })
  );
}
