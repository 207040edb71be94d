import type { ListedAdditive } from '@pilas/core/explanation';
import type { Language } from '@pilas/core/language';
import type { TFunction } from 'i18next';

export function describeAdditive(t: TFunction, language: Language, { code, entry }: ListedAdditive) {
  return {
    name: entry?.name[language] ?? t('product.additives.unlisted', { code }),
    subtitle: entry ? `${code} · ${entry.functionName[language]}` : code,
  };
}
