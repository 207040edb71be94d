import type { Preparation } from '@pilas/core/api';
import type { LeafCategoryId } from '@pilas/core/categories';
import type { Quantity } from '@pilas/core/quantity';
import {
  drinkBaseCategories,
  liquidCategories,
  liquidOrSolidCategories,
  minPowderEnergyKcal,
} from './categories/category-profiles.ts';

export interface LiquidEvidence {
  categoryId: LeafCategoryId | null;
  name: string | null;
  categoryTags: string[];
  energyKcal: number | null;
  preparation: Preparation;
  isPerVolume: boolean;
  /** The unit of the net content, or else of the serving. */
  unit: Quantity['unit'] | null;
}

const drinkTags = ['en:beverages', 'en:dairy-drinks', 'en:drinkable-yogurts'];
const drinkNamePattern = /^bebida\b|\b(?:bebible|drink)$/i;

/** Decides whether the nutrients are per 100 ml, and whether they describe the prepared product. */
export function detectLiquid(evidence: LiquidEvidence): { isLiquid: boolean; preparation: Preparation } {
  const { categoryId, energyKcal, preparation, isPerVolume } = evidence;
  const isDry = energyKcal !== null && energyKcal >= minPowderEnergyKcal;
  if (drinkBaseCategories.has(categoryId) || isBrewed(evidence)) {
    const isDrink = preparation === 'prepared' || (isPerVolume && energyKcal !== null && !isDry);
    return { isLiquid: isDrink, preparation: isDrink ? 'prepared' : 'asSold' };
  }
  return { isLiquid: isLiquidProduct(evidence, isDry), preparation };
}

function isBrewed({ categoryId, unit }: LiquidEvidence): boolean {
  return (categoryId === 'coffee' || categoryId === 'tea') && unit !== 'ml';
}

function isLiquidProduct(evidence: LiquidEvidence, isDry: boolean): boolean {
  const { categoryId, unit } = evidence;
  if (liquidCategories.has(categoryId)) return true;
  if (categoryId !== null && !liquidOrSolidCategories.has(categoryId)) return false;
  if (unit === 'ml' || evidence.isPerVolume) return true;

  // The source also tags coffee beans and drink powders as beverages.
  const isCalledDrink =
    categoryId === 'kumis' ||
    evidence.categoryTags.some((tag) => drinkTags.includes(tag)) ||
    drinkNamePattern.test(evidence.name ?? '');
  return isCalledDrink && !isDry && (unit === null || evidence.preparation === 'prepared');
}
