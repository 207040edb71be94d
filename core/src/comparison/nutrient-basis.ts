import type { Preparation, Product } from '../api/products.ts';

/** What the nutrient amounts of a product refer to. */
export interface NutrientBasis {
  unit: 'g' | 'ml';
  preparation: Preparation;
}

export function getNutrientBasis({ isLiquid, preparation }: Product): NutrientBasis {
  return { unit: isLiquid ? 'ml' : 'g', preparation };
}

export function hasMixedBases(products: readonly Product[]): boolean {
  const basisKeys = products.map(getNutrientBasis).map(({ unit, preparation }) => `${unit} ${preparation}`);
  return new Set(basisKeys).size > 1;
}
