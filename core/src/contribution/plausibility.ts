import {
  kcalPerGram,
  nutrientKeys,
  removeFloatError,
  type NutrientAmounts,
  type NutrientKey,
} from '../nutrients/index.ts';
import type { ServingColumn } from './draft.ts';
import { convertServingToPer100, convertToLabelUnit } from './label-units.ts';

export const plausibilityWarningCodes = [
  'servingColumnMismatch',
  'exceedsSugars',
  'exceedsCarbohydrates',
  'exceedsTotalFat',
  'macronutrientsExceedMass',
  'energyMismatch',
] as const;
export type PlausibilityWarningCode = (typeof plausibilityWarningCodes)[number];

/** A warning asks the user to check a field. It never blocks a submission. */
export interface PlausibilityWarning {
  field: NutrientKey;
  code: PlausibilityWarningCode;
  /**
   * The per-100 figure to quote: what the serving column gives (in the field's label unit), the exceeded
   * total or the sum of the macronutrients (in g), or the energy of the macronutrients (in kcal).
   */
  referenceAmount: number;
}

const maxMacronutrientsG = 105;
const energyTolerance = { ratio: 0.3, minimumKcal: 15 };
const servingToleranceRatio = 0.15;

/** How far a label's rounding can move a per-serving amount, in stored units. */
const servingRoundingErrors: Partial<Record<NutrientKey, number>> = {
  energyKcal: 5,
  transFatG: 0.1,
  sodiumMg: 5,
};
const defaultServingRoundingErrorG = 0.5;

/** Returns at most one warning for each field, in label row order. */
export function findPlausibilityWarnings(
  amounts: NutrientAmounts,
  servingColumn: ServingColumn | null = null,
): PlausibilityWarning[] {
  const warnings = [
    ...(servingColumn ? checkServingColumn(amounts, servingColumn) : []),
    ...checkTotals(amounts),
    ...checkMacronutrientMass(amounts),
    ...checkEnergy(amounts),
  ];
  return nutrientKeys.flatMap((key) => warnings.find(({ field }) => field === key) ?? []);
}

function checkServingColumn(amounts: NutrientAmounts, column: ServingColumn): PlausibilityWarning[] {
  return nutrientKeys.flatMap((field) => {
    const amount = amounts[field];
    const servingAmount = column.amounts[field];
    if (amount === null || servingAmount === null) return [];

    const expectedAmount = convertServingToPer100(servingAmount, column.servingSize);
    const roundingError = servingRoundingErrors[field] ?? defaultServingRoundingErrorG;
    const tolerance = Math.max(
      expectedAmount * servingToleranceRatio,
      convertServingToPer100(roundingError, column.servingSize),
    );
    if (Math.abs(amount - expectedAmount) <= tolerance) return [];
    const referenceAmount = roundForDisplay(convertToLabelUnit(field, expectedAmount));
    return { field, code: 'servingColumnMismatch', referenceAmount };
  });
}

function checkTotals(amounts: NutrientAmounts): PlausibilityWarning[] {
  const { addedSugarsG, sugarsG, carbohydratesG, satFatG, transFatG, totalFatG } = amounts;
  const isSatFatWithinTotal = (satFatG ?? 0) <= (totalFatG ?? Infinity);
  const satAndTransFatG = transFatG && removeFloatError((satFatG ?? 0) + transFatG);
  return [
    ...checkPart('addedSugarsG', addedSugarsG, sugarsG, 'exceedsSugars'),
    ...checkPart('sugarsG', sugarsG, carbohydratesG, 'exceedsCarbohydrates'),
    ...checkPart('satFatG', satFatG, totalFatG, 'exceedsTotalFat'),
    ...(isSatFatWithinTotal ? checkPart('transFatG', satAndTransFatG, totalFatG, 'exceedsTotalFat') : []),
  ];
}

function checkPart(
  field: NutrientKey,
  part: number | null,
  total: number | null,
  code: PlausibilityWarningCode,
): PlausibilityWarning[] {
  if (part === null || total === null || part <= total) return [];
  return [{ field, code, referenceAmount: roundForDisplay(total) }];
}

function checkMacronutrientMass(amounts: NutrientAmounts): PlausibilityWarning[] {
  const keys = ['totalFatG', 'carbohydratesG', 'proteinG'] as const;
  const massG = keys.reduce((sum, key) => sum + (amounts[key] ?? 0), 0);
  if (removeFloatError(massG) <= maxMacronutrientsG) return [];
  const field = keys.reduce((largest, key) =>
    (amounts[key] ?? 0) > (amounts[largest] ?? 0) ? key : largest,
  );
  return [{ field, code: 'macronutrientsExceedMass', referenceAmount: roundForDisplay(massG) }];
}

function checkEnergy(amounts: NutrientAmounts): PlausibilityWarning[] {
  const { energyKcal, totalFatG, carbohydratesG, proteinG } = amounts;
  if (energyKcal === null || totalFatG === null || carbohydratesG === null || proteinG === null) return [];
  const expectedKcal =
    totalFatG * kcalPerGram.fat + carbohydratesG * kcalPerGram.carbohydrate + proteinG * kcalPerGram.protein;
  const toleranceKcal = Math.max(expectedKcal * energyTolerance.ratio, energyTolerance.minimumKcal);
  if (Math.abs(energyKcal - expectedKcal) <= toleranceKcal) return [];
  return [{ field: 'energyKcal', code: 'energyMismatch', referenceAmount: Math.round(expectedKcal) }];
}

function roundForDisplay(amount: number): number {
  return amount >= 100 ? Math.round(amount) : Math.round(amount * 10) / 10;
}
