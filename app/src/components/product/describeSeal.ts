import type { Product } from '@pilas/core/api';
import { kcalPerGram, removeFloatError } from '@pilas/core/nutrients';
import type { SealComparison, SealType } from '@pilas/core/scoring';
import type { TFunction } from 'i18next';
import type { Formatters } from '../../i18n/formatters';
import { describeBasis, formatNutrientAmount } from '../../i18n/formatAmounts';

export function getSealStatus({ scoreResult }: Product, seal: SealType) {
  if (scoreResult.seals.includes(seal)) return 'applies';
  return scoreResult.unknownSeals.includes(seal) ? 'unknown' : 'absent';
}

export function describeSealArithmetic(
  t: TFunction,
  formatters: Formatters,
  { nutrients, isLiquid }: Product,
  { seal, nutrient, unit, value }: SealComparison,
): string {
  // Rounding down keeps a value below its threshold, such as 9.999, from displaying as 10.
  const truncatedValue = Math.floor(removeFloatError(value * 100)) / 100;
  // A comparison exists only for known amounts, so neither fallback to 0 is displayed.
  return t(`product.seals.arithmetic.${unit}`, {
    amount: formatNutrientAmount(formatters, nutrient, nutrients[nutrient] ?? 0),
    energy: formatNutrientAmount(formatters, 'energyKcal', nutrients.energyKcal ?? 0),
    density: seal === 'sugars' ? kcalPerGram.carbohydrate : kcalPerGram.fat,
    value: formatters.formatNumber(truncatedValue, 2),
    basis: describeBasis(t, isLiquid),
  });
}

/** Explains what the arithmetic does not: an unknown input, the sweeteners, or why there is no comparison. */
export function describeSealNote(t: TFunction, product: Product, seal: SealType): string | null {
  const status = getSealStatus(product, seal);
  if (status === 'unknown') return t('product.seals.unknownInput');
  if (seal === 'sweeteners') {
    return t(status === 'applies' ? 'product.seals.sweetenersFound' : 'product.seals.sweetenersNotFound');
  }

  const comparison = product.scoreDetails.sealComparisons.find((candidate) => candidate.seal === seal);
  if (!comparison) {
    return t(product.nutrients.energyKcal === null ? 'product.seals.zeroAmount' : 'product.seals.energyFree');
  }
  if (comparison.nutrient === 'addedSugarsG') return t('product.seals.addedSugarsUsed');
  return comparison.nutrient === 'sugarsG' ? t('product.seals.totalSugarsUsed') : null;
}
