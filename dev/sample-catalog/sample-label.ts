import type { LeafCategoryId } from '@pilas/core/categories';
import type { ProductRecord } from '@pilas/server/products/product-record';

type Amount = number | null;

/** Amounts per 100 g or ml, in the order of core's `nutrientKeys`. */
type NutritionTable = [
  energyKcal: Amount,
  totalFatG: Amount,
  satFatG: Amount,
  transFatG: Amount,
  carbohydratesG: Amount,
  fiberG: Amount,
  sugarsG: Amount,
  addedSugarsG: Amount,
  proteinG: Amount,
  sodiumMg: Amount,
];

/** The label of an invented product. By default it is a curated solid with values as sold. */
export interface SampleLabel
  extends
    Pick<ProductRecord, 'barcode' | 'name' | 'brand' | 'quantity' | 'servingSize' | 'ingredientsText'>,
    Partial<Pick<ProductRecord, 'isLiquid' | 'preparation' | 'source' | 'attribution'>> {
  categoryId: LeafCategoryId | null;
  nutritionTable: NutritionTable;
}
