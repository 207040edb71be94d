import { kcalPerGram, removeFloatError, type NutrientKey, type Nutrients } from '../nutrients/index.ts';
import type { ScoringRules } from './rules.ts';
import { sealTypes, type SealComparison, type SealType } from './types.ts';

type SealThresholds = ScoringRules['sealThresholds'];

interface SealInput {
  nutrients: Nutrients;
  isLiquid: boolean;
}

interface SealCheck {
  /** Null when an input of the seal is unknown. */
  applies: boolean | null;
  comparisons: SealComparison[];
}

export interface SealResult {
  seals: SealType[];
  unknownSeals: SealType[];
  comparisons: SealComparison[];
}

/** Applies the thresholds of Resolución 810. The caller applies exemptions. */
export function checkSeals(input: SealInput, thresholds: SealThresholds): SealResult {
  const { nutrients } = input;

  function checkEnergyShare(
    seal: SealType,
    nutrient: NutrientKey,
    density: number,
    threshold: number,
  ): SealCheck {
    const grams = nutrients[nutrient];
    const { energyKcal } = nutrients;
    if (energyKcal === null) return { applies: grams === 0 ? false : null, comparisons: [] };
    if (energyKcal <= thresholds.energyFreeMaxKcal) return { applies: false, comparisons: [] };
    if (grams === null) return { applies: null, comparisons: [] };

    const value = removeFloatError((grams * density * 100) / energyKcal);
    return {
      applies: value >= threshold,
      comparisons: [{ seal, nutrient, unit: 'percentOfEnergy', value, threshold }],
    };
  }

  const sugarsKey = nutrients.addedSugarsG === null ? 'sugarsG' : 'addedSugarsG';
  const checks: Record<SealType, SealCheck> = {
    sodium: checkSodium(input, thresholds),
    sugars: checkEnergyShare('sugars', sugarsKey, kcalPerGram.carbohydrate, thresholds.sugarsPercentOfEnergy),
    saturatedFat: checkEnergyShare(
      'saturatedFat',
      'satFatG',
      kcalPerGram.fat,
      thresholds.saturatedFatPercentOfEnergy,
    ),
    transFat: checkEnergyShare('transFat', 'transFatG', kcalPerGram.fat, thresholds.transFatPercentOfEnergy),
    sweeteners: { applies: nutrients.hasSweeteners, comparisons: [] },
  };
  return {
    seals: sealTypes.filter((seal) => checks[seal].applies === true),
    unknownSeals: sealTypes.filter((seal) => checks[seal].applies === null),
    comparisons: sealTypes.flatMap((seal) => checks[seal].comparisons),
  };
}

function checkSodium({ nutrients, isLiquid }: SealInput, thresholds: SealThresholds): SealCheck {
  const { sodiumMg, energyKcal } = nutrients;
  if (sodiumMg === null) return { applies: null, comparisons: [] };

  const comparisons: SealComparison[] = [];
  function addComparison(unit: SealComparison['unit'], value: number, threshold: number) {
    comparisons.push({
      seal: 'sodium',
      nutrient: 'sodiumMg',
      unit,
      value: removeFloatError(value),
      threshold,
    });
  }

  if (energyKcal !== null && energyKcal > thresholds.energyFreeMaxKcal) {
    addComparison('mgPerKcal', sodiumMg / energyKcal, thresholds.sodiumMgPerKcal);
  } else if (energyKcal !== null && isLiquid) {
    addComparison('mgPer100', sodiumMg, thresholds.energyFreeLiquidSodiumMg);
  }
  if (!isLiquid) addComparison('mgPer100', sodiumMg, thresholds.solidSodiumMg);

  if (comparisons.some(({ value, threshold }) => value >= threshold)) return { applies: true, comparisons };
  return { applies: energyKcal === null && sodiumMg > 0 ? null : false, comparisons };
}
