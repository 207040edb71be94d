import {
  findPlausibilityWarnings,
  mapNutrients,
  type PlausibilityWarningCode,
} from '@pilas/core/contribution';
import {
  convertKilojoulesToKcal,
  convertSaltGramsToSodiumMg,
  maxNutrientAmounts,
  removeFloatError,
  unknownNutrientAmounts,
  type NutrientAmounts,
  type NutrientKey,
} from '@pilas/core/nutrients';
import type { NutritionTable } from '../formats/export-row.ts';

const nutrientIds: Record<NutrientKey, string> = {
  energyKcal: 'energy-kcal',
  totalFatG: 'fat',
  satFatG: 'saturated-fat',
  transFatG: 'trans-fat',
  carbohydratesG: 'carbohydrates',
  fiberG: 'fiber',
  sugarsG: 'sugars',
  addedSugarsG: 'added-sugars',
  proteinG: 'proteins',
  sodiumMg: 'sodium',
};

/** A contradiction does not show which value is wrong, so it also discards the totals that are involved. */
const contradictedKeys: Partial<Record<PlausibilityWarningCode, NutrientKey[]>> = {
  exceedsCarbohydrates: ['carbohydratesG', 'addedSugarsG'],
  exceedsTotalFat: ['totalFatG'],
  macronutrientsExceedMass: ['energyKcal', 'totalFatG', 'carbohydratesG', 'proteinG'],
};

/** Label rounding can put a part this far above its total. */
const roundingToleranceG = 0.5;
const saltToleranceRatio = 0.25;

/**
 * Converts `table` to our units. An impossible amount becomes unknown, and so do amounts that contradict
 * each other. `hasSweeteners` allows less energy than the carbohydrates give, since these include polyols.
 */
export function convertNutrients(table: NutritionTable, hasSweeteners: boolean): NutrientAmounts {
  const amounts = mapNutrients((key) =>
    keepPossible(key, key === 'sodiumMg' ? readSodiumMg(table) : table.getAmount(nutrientIds[key])),
  );

  const kilojoules = table.getAmount('energy-kj') ?? table.getAmount('energy');
  const convertedKcal = keepPossible('energyKcal', kilojoules && convertKilojoulesToKcal(kilojoules));
  const statedEnergies = [amounts.energyKcal, convertedKcal].filter((kcal) => kcal !== null);
  const hasAlcohol = (table.getAmount('alcohol') ?? 0) > 0;
  amounts.energyKcal =
    statedEnergies.find((kcal) => hasAlcohol || matchesMacronutrients(kcal, amounts, hasSweeteners)) ?? null;

  const discardedKeys = findContradictedKeys(amounts);
  if (amounts.energyKcal === null && statedEnergies.length > 0) {
    discardedKeys.push('totalFatG', 'carbohydratesG', 'proteinG');
  }
  for (const key of discardedKeys) amounts[key] = null;
  return amounts;
}

function keepPossible(key: NutrientKey, amount: number | null): number | null {
  return amount !== null && amount >= 0 && amount <= maxNutrientAmounts[key]
    ? removeFloatError(amount)
    : null;
}

/** The export states both sodium and salt in g. */
function readSodiumMg(table: NutritionTable): number | null {
  const sodiumG = table.getAmount('sodium');
  const saltG = table.getAmount('salt');
  const saltSodiumMg = saltG === null ? null : convertSaltGramsToSodiumMg(saltG);
  if (sodiumG === null) return saltSodiumMg;

  const sodiumMg = sodiumG * 1000;
  // A salt value of 0 beside a sodium value is a form field that was not filled in.
  const differenceMg = Math.abs(sodiumMg - (saltSodiumMg || sodiumMg));
  return differenceMg <= Math.max(sodiumMg * saltToleranceRatio, 20) ? sodiumMg : null;
}

/** Compares `energyKcal` with the least and the most energy that the known macronutrients allow. */
function matchesMacronutrients(
  energyKcal: number,
  amounts: NutrientAmounts,
  hasSweeteners: boolean,
): boolean {
  const { totalFatG, satFatG, carbohydratesG, sugarsG, proteinG } = amounts;
  const fiberG = amounts.fiberG ?? 0;
  const digestibleG = hasSweeteners || carbohydratesG === null ? (sugarsG ?? 0) : carbohydratesG - fiberG;
  const minKcal = findExpectedKcal(energyKcal, {
    totalFatG: totalFatG ?? satFatG ?? 0,
    carbohydratesG: Math.max(0, digestibleG),
    proteinG: proteinG ?? 0,
  });
  // European labels exclude fiber, which has 2 kcal/g, from the carbohydrates.
  const maxKcal = findExpectedKcal(energyKcal, {
    totalFatG,
    proteinG,
    carbohydratesG: carbohydratesG === null ? null : carbohydratesG + fiberG / 2,
  });
  return minKcal <= energyKcal && energyKcal <= maxKcal;
}

/** Returns `energyKcal` if it is within the tolerance of `macronutrients`, and their energy otherwise. */
function findExpectedKcal(
  energyKcal: number,
  macronutrients: Pick<NutrientAmounts, 'totalFatG' | 'carbohydratesG' | 'proteinG'>,
): number {
  const { totalFatG, carbohydratesG, proteinG } = macronutrients;
  const warnings = findPlausibilityWarnings({
    ...unknownNutrientAmounts,
    energyKcal,
    totalFatG,
    carbohydratesG,
    proteinG,
  });
  return warnings.find(({ code }) => code === 'energyMismatch')?.referenceAmount ?? energyKcal;
}

function findContradictedKeys(amounts: NutrientAmounts): NutrientKey[] {
  return findPlausibilityWarnings(amounts).flatMap(({ field, code, referenceAmount }) => {
    if (code === 'energyMismatch') return [];
    const partG = (amounts[field] ?? 0) + (field === 'transFatG' ? (amounts.satFatG ?? 0) : 0);
    const isRounding = code !== 'macronutrientsExceedMass' && partG <= referenceAmount + roundingToleranceG;
    // Trans fat is printed in mg and often typed as g, so an excess there does not question the total.
    if (field === 'transFatG') return isRounding && referenceAmount > 0 ? [] : [field];
    return isRounding ? [] : [field, ...(contradictedKeys[code] ?? [])];
  });
}
