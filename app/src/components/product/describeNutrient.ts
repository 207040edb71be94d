import type { NutrientKey } from '@pilas/core/nutrients';
import { computeDailySodiumPercent, convertSugarsToTeaspoons, type Portion } from '@pilas/core/portions';
import type { TFunction } from 'i18next';
import type { Formatters } from '../../i18n/formatters';
import { formatQuantity } from '../../i18n/formatAmounts';

export function describePortion(t: TFunction, formatters: Formatters, portion: Portion): string {
  return t('product.portions.basis', { amount: formatQuantity(formatters, portion) });
}

/** Restates sugars in teaspoons and sodium as a share of the daily limit. Null when that would round to 0. */
export function describeEquivalent(
  t: TFunction,
  { formatNumber }: Formatters,
  nutrient: NutrientKey,
  amount: number,
): string | null {
  if (nutrient === 'sugarsG') {
    const count = Math.round(convertSugarsToTeaspoons(amount) * 10) / 10;
    return count > 0 ? t('product.portions.teaspoons', { count, amount: formatNumber(count) }) : null;
  }
  if (nutrient === 'sodiumMg') {
    const percent = Math.round(computeDailySodiumPercent(amount));
    return percent > 0 ? t('product.portions.dailySodium', { percent: formatNumber(percent) }) : null;
  }
  return null;
}
