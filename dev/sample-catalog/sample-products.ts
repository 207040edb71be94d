import { mapNutrients } from '@pilas/core/contribution';
import { nutrientKeys } from '@pilas/core/nutrients';
import { emptyDeclaredTags } from '@pilas/core/product';
import type { ProductRecord } from '@pilas/server/products/product-record';
import { cookieSamples } from './cookies.ts';
import { dairySamples } from './dairy.ts';
import { drinkSamples } from './drinks.ts';
import { grocerySamples } from './groceries.ts';
import type { SampleLabel } from './sample-label.ts';
import { snackSamples } from './snacks.ts';

function convertLabel({ nutritionTable, ...label }: SampleLabel): ProductRecord {
  return {
    imageUrl: null,
    isLiquid: false,
    preparation: 'asSold',
    source: 'curated',
    attribution: null,
    status: 'published',
    moderatedAt: null,
    declaredTags: emptyDeclaredTags,
    hasUnmoderatedIngredients: label.source === 'community',
    nutrients: mapNutrients((key) => nutritionTable[nutrientKeys.indexOf(key)] ?? null),
    ...label,
  };
}

export const sampleProducts: ProductRecord[] = [
  ...cookieSamples,
  ...dairySamples,
  ...drinkSamples,
  ...grocerySamples,
  ...snackSamples,
].map(convertLabel);
