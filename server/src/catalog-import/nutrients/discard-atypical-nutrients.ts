import type { Preparation } from '@pilas/core/api';
import type { LeafCategoryId } from '@pilas/core/categories';
import { unknownNutrientAmounts, type NutrientAmounts } from '@pilas/core/nutrients';
import {
  concentratedCategories,
  energyFreeCategories,
  liquidCategories,
  minEnergyKcal,
  saltedCategories,
} from '../categories/category-profiles.ts';

interface ProductForm {
  categoryId: LeafCategoryId | null;
  isLiquid: boolean;
  preparation: Preparation;
}

const maxDrinkEnergyKcal = 150;
const sodiumLimitsMg = { minNonZero: 1, minSalted: 30, maxDrink: 1000, maxFood: 5000 };

/** Even partially hydrogenated fat rarely has more; milk fat has about 4%. */
const maxTransFatShare = 0.3;

/** Discards amounts that some food could have, but not this one: the usual cause is a wrong unit or basis. */
export function discardAtypicalNutrients(amounts: NutrientAmounts, form: ProductForm): NutrientAmounts {
  if (!isTypicalEnergy(amounts, form)) return unknownNutrientAmounts;

  const { sodiumMg, transFatG, totalFatG } = amounts;
  const isTypicalTransFat = (transFatG ?? 0) <= Math.max(1, (totalFatG ?? Infinity) * maxTransFatShare);
  return {
    ...amounts,
    sodiumMg: sodiumMg !== null && isTypicalSodium(sodiumMg, form) ? sodiumMg : null,
    transFatG: isTypicalTransFat ? transFatG : null,
  };
}

function isTypicalEnergy({ energyKcal }: NutrientAmounts, form: ProductForm): boolean {
  const { categoryId } = form;
  if (energyKcal === null || form.preparation === 'prepared' || categoryId === 'alcoholicDrinks') return true;
  // A table of zeros is how contributors fill in a form without the label.
  if (energyKcal === 0 && !form.isLiquid && !energyFreeCategories.has(categoryId)) return false;
  if (liquidCategories.has(categoryId) && energyKcal > maxDrinkEnergyKcal) return false;
  return energyKcal >= ((categoryId && minEnergyKcal[categoryId]) ?? 0);
}

function isTypicalSodium(sodiumMg: number, { categoryId }: ProductForm): boolean {
  if (saltedCategories.has(categoryId) && sodiumMg < sodiumLimitsMg.minSalted) return false;
  // Labels state whole mg, so a fraction results from a value in g that was entered as mg.
  if (sodiumMg > 0 && sodiumMg < sodiumLimitsMg.minNonZero) return categoryId === 'water';
  if (concentratedCategories.has(categoryId)) return true;
  return sodiumMg <= (liquidCategories.has(categoryId) ? sodiumLimitsMg.maxDrink : sodiumLimitsMg.maxFood);
}
