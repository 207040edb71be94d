import { getAdditiveRisk } from '@pilas/core/additives';
import type { Product } from '@pilas/core/api';
import { getLevelBand, isBonusKey } from '@pilas/core/explanation';
import { scaleToPortion, type Portion } from '@pilas/core/portions';
import type { Factor } from '@pilas/core/scoring';
import type { TFunction } from 'i18next';
import type { Formatters } from '../../i18n/formatters';
import { describeEquivalent } from './describeNutrient';
import { formatPortionAmount } from '../../i18n/formatAmounts';
import { joinList } from '../../i18n/joinList';

const factorNutrients = {
  sugars: 'sugarsG',
  saturatedFat: 'satFatG',
  sodium: 'sodiumMg',
  fiber: 'fiberG',
  protein: 'proteinG',
} as const;

/** Returns the factor's amount in `portion`, and the line below its name. */
export function describeFactor(
  t: TFunction,
  formatters: Formatters,
  product: Product,
  factor: Factor,
  portion: Portion,
): { amount: string; description: string } {
  const { key, value } = factor;
  if (key === 'additives') return { amount: String(value), description: describeAdditives(t, product) };
  if (key === 'seals') {
    return { amount: String(value), description: describeSeals(t, formatters, factor) };
  }

  const nutrient = factorNutrients[key];
  const amount = scaleToPortion(value, portion);
  const equivalent = describeEquivalent(t, formatters, nutrient, amount);
  return {
    amount: formatPortionAmount(formatters, nutrient, amount),
    description: [describeLevel(t, product, factor), equivalent].filter(Boolean).join(' · '),
  };
}

function describeLevel(t: TFunction, { scoreResult }: Product, { key, value, level }: Factor): string {
  if (value === 0) return t('product.breakdown.zeroAmount');
  const band = getLevelBand(level);
  if (isBonusKey(key)) return t(`product.breakdown.bonusLevels.${band}`);

  // Seals compare with energy, so a small amount can have one; "low" would contradict it.
  const hasSeal = scoreResult.seals.some((seal) => seal === key);
  if (hasSeal && band === 'low') return t('product.breakdown.highForEnergy');
  return t(`product.breakdown.penaltyLevels.${band}`);
}

function describeSeals(t: TFunction, { formatNumber }: Formatters, { value, points }: Factor): string {
  if (value === 0) return t('product.breakdown.zeroAmount');
  return t('product.breakdown.pointsPerSeal', { points: formatNumber(-points / value) });
}

function describeAdditives(t: TFunction, { additiveCodes }: Product): string {
  if (additiveCodes.length === 0) return t('product.breakdown.zeroAmount');
  const riskCounts = (['high', 'moderate'] as const).flatMap((risk) => {
    const count = additiveCodes.filter((code) => getAdditiveRisk(code) === risk).length;
    return count > 0 ? [t(`product.breakdown.${risk}RiskCount`, { count })] : [];
  });
  return joinList(t, riskCounts) || t('product.breakdown.noPenalizedAdditives');
}
