import type { NutrientKey } from '@pilas/core/nutrients';
import type { Quantity } from '@pilas/core/quantity';
import type { TFunction } from 'i18next';
import type { Formatters } from './formatters';

const nonGramUnits: Partial<Record<NutrientKey, string>> = { energyKcal: 'kcal', sodiumMg: 'mg' };

/** Keeps more decimals for a small `value`, so that a trace amount does not display as 0. */
function formatAmount({ formatNumber }: Formatters, value: number): string {
  if (value < 0.1) return formatNumber(value, 3);
  return formatNumber(value, value < 1 ? 2 : 1);
}

export function formatNutrientAmount(formatters: Formatters, nutrient: NutrientKey, value: number): string {
  return `${formatAmount(formatters, value)}\u00a0${nonGramUnits[nutrient] ?? 'g'}`;
}

/** Drops the decimals of a large `value`, since scaling to a portion adds false precision. */
export function formatPortionAmount(formatters: Formatters, nutrient: NutrientKey, value: number): string {
  return formatNutrientAmount(formatters, nutrient, value < 100 ? value : Math.round(value));
}

export function formatQuantity(formatters: Formatters, { amount, unit }: Quantity): string {
  return `${formatAmount(formatters, amount)}\u00a0${unit}`;
}

/** Writes the sign of nonzero `points`, with a typographic minus. */
export function formatPoints({ formatNumber }: Formatters, points: number): string {
  if (points === 0) return '0';
  return (points < 0 ? '−' : '+') + formatNumber(Math.abs(points));
}

export function describeBasis(t: TFunction, isLiquid: boolean): string {
  return t(isLiquid ? 'common.per100ml' : 'common.per100g');
}
