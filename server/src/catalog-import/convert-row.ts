import { findAdditive } from '@pilas/core/additives';
import { classifyBarcode, parseBarcode } from '@pilas/core/barcode';
import { analyzeIngredients, type IngredientAnalysis } from '@pilas/core/ingredients';
import { parseQuantity } from '@pilas/core/quantity';
import type { ProductRecord } from '../products/product-repository.ts';
import { compositeCategories } from './categories/category-profiles.ts';
import { detectCategory } from './categories/detect-category.ts';
import { detectLiquid } from './detect-liquid.ts';
import { colombiaTag, readCode, readNumber, readTags, type ExportRow } from './formats/export-row.ts';
import { readNutritionTable } from './formats/read-nutrition-table.ts';
import { convertNutrients } from './nutrients/convert-nutrients.ts';
import { discardAtypicalNutrients } from './nutrients/discard-atypical-nutrients.ts';
import { readDeclaredTags } from './read-declared-tags.ts';
import { readBrand, readIngredientsText, readName, readQuantityText } from './read-text.ts';

export type RowSkipReason = 'otherCountry' | 'invalidBarcode' | 'storeInternal' | 'notFood' | 'noData';

export type RowResult =
  { status: 'kept'; record: ProductRecord } | { status: 'skipped'; reason: RowSkipReason };

/** Longer lists are not analyzed a second time. */
const maxSingleFoodLength = 120;

const nonFoodTags = ['en:non-food-products', 'en:open-beauty-facts', 'en:open-pet-food-facts'];

/** Converts an exported row to a product record, or gives the reason for skipping it. */
export function convertRow(row: ExportRow, { allCountries }: { allCountries: boolean }): RowResult {
  const code = readCode(row);
  const barcode = findProductKey(code);
  const isColombian =
    /^77[01]/.test(barcode ?? code) || readTags(row, 'countries_tags').includes(colombiaTag);
  if (!allCountries && !isColombian) return { status: 'skipped', reason: 'otherCountry' };
  if (barcode === null) return { status: 'skipped', reason: 'invalidBarcode' };

  const kind = classifyBarcode(barcode);
  if (kind === 'storeInternal') return { status: 'skipped', reason: 'storeInternal' };
  if (kind === 'publication' || isNonFood(row)) return { status: 'skipped', reason: 'notFood' };

  const record = buildRecord(row, barcode);
  return hasData(record) ? { status: 'kept', record } : { status: 'skipped', reason: 'noData' };
}

/** The source stores UPC-E unexpanded. No retail EAN-8 begins with 0, so such a code is read as UPC-E. */
function findProductKey(code: string): string | null {
  const result = parseBarcode(code);
  if (result.status === 'invalid') return null;
  const [key, upcEKey = key] = result.keys;
  return key.startsWith('0') ? upcEKey : key;
}

function isNonFood(row: ExportRow): boolean {
  if (row.product_type && row.product_type !== 'food') return true;
  return readTags(row, 'categories_tags').some((tag) => nonFoodTags.includes(tag));
}

/** An empty product would use up a scan, and hide the invitation to contribute it. */
function hasData({ name, ingredientsText, nutrients, declaredTags }: ProductRecord): boolean {
  const hasAllergens = declaredTags.allergenTags.length + declaredTags.traceTags.length > 0;
  return hasAllergens || [name, ingredientsText, ...Object.values(nutrients)].some((value) => value !== null);
}

function readNetContent(row: ExportRow): string | null {
  const amount = readNumber(row.product_quantity);
  const unit = row.product_quantity_unit;
  const computedText = amount && (unit === 'g' || unit === 'ml') ? `${Math.round(amount)} ${unit}` : null;
  return readQuantityText(row, 'quantity') ?? computedText;
}

function buildRecord(row: ExportRow, barcode: string): ProductRecord {
  const name = readName(row);
  const brand = readBrand(row);
  const ingredientsText = readIngredientsText(row);
  const declaredTags = readDeclaredTags(row);
  const categoryTags = readTags(row, 'categories_tags');
  const quantity = readNetContent(row);
  const servingText = readQuantityText(row, 'serving_size') ?? '';
  const serving = parseQuantity(servingText);
  const packageUnit =
    parseQuantity(quantity ?? '')?.unit ?? (row.product_quantity_unit === 'ml' ? 'ml' : null);
  const unit = packageUnit ?? serving?.unit ?? null;

  let analysis: IngredientAnalysis | undefined;
  const getAnalysis = () =>
    ingredientsText === null ? null : (analysis ??= analyzeIngredients(ingredientsText));

  const table = readNutritionTable(row, servingText);
  const hasSweeteners =
    declaredTags.hasSweeteners || declaredTags.additiveCodes.some((code) => findAdditive(code)?.isSweetener);
  const nutrients = convertNutrients(table, hasSweeteners);
  const isSoldByVolume = packageUnit === 'ml';
  const categoryId = detectCategory({ name, brand, categoryTags, nutrients, isSoldByVolume, getAnalysis });
  const { isLiquid, preparation } = detectLiquid({
    preparation: table.preparation,
    isPerVolume: table.isPerVolume,
    categoryId,
    name,
    categoryTags,
    energyKcal: nutrients.energyKcal,
    unit,
  });

  // An unmarked value may be the source's estimate. Only a 0 can be confirmed, by the ingredient list.
  const isAddedSugarsTrusted =
    table.marksEstimates || (nutrients.addedSugarsG === 0 && namesNoSugar(getAnalysis()));
  if (!isAddedSugarsTrusted) nutrients.addedSugarsG = null;

  const record: ProductRecord = {
    barcode,
    name,
    brand,
    categoryId,
    quantity,
    servingSize: serving?.unit === (isLiquid ? 'ml' : 'g') ? serving.amount : null,
    imageUrl: null,
    isLiquid,
    preparation,
    nutrients: discardAtypicalNutrients(nutrients, { categoryId, isLiquid, preparation }),
    ingredientsText,
    hasUnmoderatedIngredients: false,
    declaredTags,
    source: 'curated',
    attribution: 'openFoodFacts',
    status: 'published',
    moderatedAt: null,
  };
  const isShortList = ingredientsText !== null && ingredientsText.length <= maxSingleFoodLength;
  return isShortList && compositeCategories.has(categoryId)
    ? discardListFragment(record, getAnalysis())
    : record;
}

/** "Leche" as the whole list of a fruit yogurt would exempt it from seals, and clear every other allergen. */
function discardListFragment(record: ProductRecord, analysis: IngredientAnalysis | null): ProductRecord {
  if (!analysis?.isSinglePlainFood) return record;
  const { allergenTags, traceTags } = record.declaredTags;
  const declaredTags = {
    ...record.declaredTags,
    allergenTags: [...new Set([...allergenTags, ...analysis.allergens.map(({ allergen }) => allergen)])],
    traceTags: [...new Set([...traceTags, ...analysis.traces.map(({ allergen }) => allergen)])],
  };
  return { ...record, ingredientsText: null, declaredTags };
}

function namesNoSugar(analysis: IngredientAnalysis | null): boolean {
  return analysis !== null && analysis.isUsable && analysis.addedSugar.length === 0;
}
